import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { i18n } from '../i18n';
import { shelf } from './shelf';

export interface PickedFile {
  uri: string;
  fileName: string;
}

/** Offers every file: a filter would grey out allowed ones whose type the system does not know. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }));
}

// An A4 page at about 200 dots an inch, at which small print stays legible.
const LONG_SIDE = 2400;
const JPEG_QUALITY = 0.75;

async function shrink({ uri }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once it is upright: a camera reports a turned photo's sides the other way round.
  const upright = await context.renderAsync();
  if (Math.max(upright.width, upright.height) > LONG_SIDE)
    context.resize(upright.width > upright.height ? { width: LONG_SIDE } : { height: LONG_SIDE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const held of [upright, image, context]) held.release();
  shelf.dropPicked(uri);
  return saved.uri;
}

function scanName(now: Date): string {
  const local = new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString();
  const time = `${local.slice(0, 10)} ${local.slice(11, 19).replace(/:/g, '.')}`;
  return `${i18n.t('files:scanName', { time })}.jpg`;
}

export async function scanPage(): Promise<PickedFile[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  const [photo] =
    (await launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.back })).assets ?? [];
  if (!photo) return [];
  const fileName = scanName(new Date());
  // A photo that this device cannot decode is still worth sending as it is.
  return shrink(photo).then(
    (uri) => [{ uri, fileName }],
    () => [{ uri: photo.uri, fileName: photo.fileName ?? fileName }],
  );
}

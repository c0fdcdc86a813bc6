import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import WebViewPages from '@/components/files/pdf/web-view-pages';
import { device } from '@/lib/sync/device';
import { draft, route, toUser } from '../../../server/test/support/office';
import { addFile, fileOnDevice, leaveApp, newOffice, openAs, press, reconnect } from './support/app';
import { network } from './support/network';

const pdf = Buffer.from('%PDF-1.4\n%%EOF\n');
const rtf = Buffer.from('{\\rtf1 Dear Sir}');
const jpeg = Buffer.from('\xff\xd8\xff\xe0\0\x10JFIF\0\x01\x01', 'latin1');
const uploads = () => network.sent.filter((call) => /^POST .*attachments$/.test(call));
const uploaded = (name: string | RegExp) => screen.findByRole('button', { name });

async function openDraft() {
  const office = await newOffice();
  const document = await draft(office.clerk);
  await openAs(office.clerk, `/documents/${document.id}`);
  const onServer = async () => (await office.clerk.get(`/documents/${document.id}`)).attachments;
  return { ...office, document, onServer };
}

function cameraAnswers(granted: boolean) {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
}

function filesOnDevice(directory: Directory): string[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry.uri : filesOnDevice(entry)));
}

test('a camera denial explains how to re-enable it, and keeps the file picker', async () => {
  const { onServer } = await openDraft();
  cameraAnswers(false);
  await press('Scan');
  expect(await screen.findByText(/open Settings and allow the camera/)).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await addFile('Đề nghị (1).pdf', pdf);
  await uploaded('Open Đề nghị (1).pdf');
  expect(await onServer()).toMatchObject([{ fileName: 'Đề nghị (1).pdf', sizeBytes: pdf.length }]);
});

test('a 30 MB file shows a size error, and nothing is uploaded', async () => {
  await openDraft();
  await addFile('plans.pdf', new Uint8Array(30 * 1024 * 1024));
  expect(await screen.findByText('File is too large: the size limit is 25 MB')).toBeOnTheScreen();
  expect(uploads()).toEqual([]);
});

test('a letter scanned with no signal is shrunk and kept, and goes with Retry', async () => {
  const { onServer } = await openDraft();
  const image = {
    width: 3024,
    height: 4032,
    release() {},
    saveAsync: async () => ({ uri: fileOnDevice(jpeg) }),
  };
  const editing = { resize: jest.fn(), release() {}, renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(editing as never);
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValue({ assets: [{ uri: fileOnDevice(new Uint8Array(9)) }] } as never);
  cameraAnswers(true);
  await screen.findByText('No files attached');

  network.disconnect();
  await press('Scan');
  expect(await screen.findByText("You're offline — try again when connected")).toBeOnTheScreen();
  expect(editing.resize).toHaveBeenCalledWith({ height: 2400 });

  reconnect();
  await waitFor(() => expect(device.stores.status.getState().online).toBe(true));
  expect(uploads()).toEqual([]);
  await press(/^Retry Scan /);
  await uploaded(/^Open Scan /);
  expect(await onServer()).toMatchObject([{ mimeType: 'image/jpeg', sizeBytes: jpeg.length }]);
});

test('files that arrive are fetched ahead, open offline under any name, and leave at sign-out', async () => {
  const longName = `${'ệ'.repeat(200)}.rtf`;
  const { clerk, manager, document } = await openDraft();
  for (const [name, content] of [
    [longName, rtf],
    ['letter.pdf', pdf],
  ] as const) {
    await addFile(name, content);
    await uploaded(`Open ${name}`);
  }
  await route(clerk, document, [toUser(manager)]);
  await leaveApp();

  await openAs(manager, `/documents/${document.id}`);
  await waitFor(() => expect(screen.getAllByText('Available offline')).toHaveLength(2));
  network.disconnect();

  await press(`Open ${longName}`);
  await press('Open in another app');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(Buffer.from(new File(uri).bytesSync())).toEqual(rtf);
  expect(options).toMatchObject({ mimeType: 'application/rtf' });
  expect(new File(uri).name).toBe(`${'ệ'.repeat(60)}.rtf`);
  await press('Close');

  await press('Open letter.pdf');
  await waitFor(() => expect(WebViewPages).toHaveBeenCalled());
  const [{ readPiece }] = jest.mocked(WebViewPages).mock.lastCall!;
  const pieces = await Promise.all([0, 9, 18].map((position) => readPiece('document', position, 9)));
  expect(Buffer.from(pieces.join(''), 'base64')).toEqual(pdf);

  await leaveApp();
  expect([Paths.cache, Paths.document].flatMap(filesOnDevice)).toEqual([]);
});

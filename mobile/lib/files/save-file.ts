import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newSharedCopy } from './shared-copies';

export interface FileToSave {
  fileName: string;
  mimeType: string;
  /** Text, bytes, or a file that is on the device already. */
  data: string | Uint8Array | { uri: string };
}

/** Hands a file to the share sheet, where it can be saved or opened in another app. */
export async function saveFile({ fileName, mimeType, data }: FileToSave): Promise<void> {
  const copy = newSharedCopy(fileName);
  if (typeof data === 'object' && 'uri' in data) await new File(data.uri).copy(copy);
  else copy.write(data);
  await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
}

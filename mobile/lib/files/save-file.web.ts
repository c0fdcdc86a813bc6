import type { FileToSave } from './save-file';

// Safari reads the address some time after the click.
const RELEASE_MS = 60_000;

/** Hands a file to the browser as a download. */
export async function saveFile({ fileName, mimeType, data }: FileToSave): Promise<void> {
  const content = typeof data === 'object' && 'uri' in data ? await (await fetch(data.uri)).blob() : data;
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_MS);
}

// Attachments that are on this device.
import type { Attachment } from '@docflow/domain';
import { create } from 'zustand';
import { device } from '../sync/device';
import { shelf } from './shelf';
import type { OpenFile } from './shelf-types';
import { myFolder } from './unsent';

/** `version` rises whenever files come or go; `progress` is by attachment id, for downloads under way. */
export const useCachedFiles = create(() => ({
  version: 0,
  progress: {} as Record<string, number | undefined>,
}));

export const noteArrival = (): void => useCachedFiles.setState(({ version }) => ({ version: version + 1 }));

export const isCached = async (id: string): Promise<boolean> => shelf.has(myFolder('cached'), id);

const downloads = new Map<string, Promise<void>>();

async function download(attachment: Attachment): Promise<void> {
  if (await isCached(attachment.id)) return;
  const onProgress = (fraction: number): void =>
    useCachedFiles.setState(({ progress }) => ({ progress: { ...progress, [attachment.id]: fraction } }));
  try {
    await shelf.download(myFolder('cached'), attachment, { onProgress, signal: device.signedIn().signal });
    noteArrival();
  } finally {
    useCachedFiles.setState(({ progress: { [attachment.id]: _ended, ...progress } }) => ({ progress }));
  }
}

/** The viewer and the prefetch share one download of a file. */
export function ensureCached(attachment: Attachment): Promise<void> {
  const { id } = attachment;
  const running = downloads.get(id) ?? download(attachment).finally(() => downloads.delete(id));
  downloads.set(id, running);
  return running;
}

/** Files opened since the app started, which are the last to be evicted. */
export const openedIds = new Set<string>();

export async function openAttachment(attachment: Attachment): Promise<OpenFile> {
  openedIds.add(attachment.id);
  await ensureCached(attachment);
  return shelf.open(myFolder('cached'), attachment.id);
}

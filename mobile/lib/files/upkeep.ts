// Keeps the device's files in step with its documents and tasks. Importing this module starts it.
import type { Attachment } from '@docflow/domain';
import { isOffline } from '../api/errors';
import { device } from '../sync/device';
import { cachedAttachments } from '../sync/relevance';
import { coalesce } from '../sync/timing';
import { filesToKeep } from './budget';
import { ensureCached, noteArrival, openedIds } from './cached';
import { shelf } from './shelf';
import { myFolder, unsentFiles } from './unsent';
import { discardKeptFiles } from './uploads';

/** The most relevant first. Each review replaces it, so a new letter overtakes a long backlog. */
let missing: Attachment[] = [];

const isBeingUploaded = ({ documentId, taskId, fileName }: Attachment): boolean =>
  unsentFiles(documentId ?? taskId ?? '').some((file) => file.fileName === fileName);

const review = coalesce(async () => {
  const folder = myFolder('cached');
  const [ids, freeBytes] = await Promise.all([shelf.list(folder), shelf.freeBytes()]);
  if (device.owner() !== folder.owner) return;
  const stored = new Set(ids);
  const kept = filesToKeep(cachedAttachments(device.cache.getState()), {
    freeBytes,
    stored,
    opened: openedIds,
  });
  missing = kept.filter(({ id }) => !stored.delete(id));
  await shelf.remove(folder, [...stored]);
  noteArrival();
});

const prefetch = coalesce(async () => {
  for (let next = missing.shift(); next; next = missing.shift()) {
    try {
      if (!isBeingUploaded(next)) await ensureCached(next);
    } catch (error) {
      // The next sync starts it again.
      if (isOffline(error)) missing = [];
    }
  }
});

device.events.on('synced', async () => {
  await review();
  await prefetch();
});

device.events.on('dropped', async (ids) => {
  const dropped = new Set(ids);
  const targets = new Set(unsentFiles().map(({ target }) => target.id));
  await Promise.all([...targets].filter((id) => dropped.has(id)).map(discardKeptFiles));
  await review();
});

device.events.on('wiped', (owner) => {
  missing = [];
  openedIds.clear();
  return shelf.wipe(owner);
});

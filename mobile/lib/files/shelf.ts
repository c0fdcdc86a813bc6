import { Directory, File, Paths } from 'expo-file-system';
import { unreachable } from '../api/errors';
import { authorizedRequest } from '../api/transfers';
import { ignore } from '../sync/timing';
import { clearShared } from './shared-copies';
import type { Folder, Shelf } from './shelf-types';

// What the server also has stays out of the device's backups, and the system may reclaim it.
const directoryOf = ({ owner, area }: Folder): Directory =>
  new Directory(area === 'cached' ? Paths.cache : Paths.document, area, owner);

const fileIn = (folder: Folder, id: string): File => new File(directoryOf(folder), id);

function newFileIn(folder: Folder, id: string): File {
  directoryOf(folder).create({ intermediates: true, idempotent: true });
  return fileIn(folder, id);
}

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const shelf: Shelf = {
  async list(folder) {
    const directory = directoryOf(folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  has: async (folder, id) => fileIn(folder, id).exists,

  open: async (folder, id) => ({ uri: fileIn(folder, id).uri, close: ignore }),

  uploadPart: async (folder, { id, fileName, mimeType }) => ({
    uri: fileIn(folder, id).uri,
    name: fileName,
    type: mimeType,
  }),

  async download(folder, { id, sizeBytes }, { onProgress, signal }) {
    const { url, headers } = await authorizedRequest(`/attachments/${id}/content`);
    const partial = new File(Paths.cache, `${id}.part`);
    try {
      await File.downloadFileAsync(url, partial, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten / sizeBytes),
      });
      // A captive portal answers 200 too.
      if (partial.size !== sizeBytes || signal?.aborted) throw unreachable();
    } catch {
      discard(partial);
      throw unreachable();
    }
    await partial.move(newFileIn(folder, id), { overwrite: true });
  },

  move: (from, id, to, newId) => fileIn(from, id).move(newFileIn(to, newId), { overwrite: true }),

  remove: async (folder, ids) => ids.forEach((id) => discard(fileIn(folder, id))),

  async wipe(owner) {
    discard(directoryOf({ owner, area: 'cached' }));
    discard(directoryOf({ owner, area: 'unsent' }));
    clearShared();
  },

  freeBytes: async () => Paths.availableDiskSpace,

  measurePicked: async (uri) => new File(uri).size,
  keepPicked: (uri, folder, id) => new File(uri).move(newFileIn(folder, id)),
  dropPicked: (uri) => discard(new File(uri)),
};

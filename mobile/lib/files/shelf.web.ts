import { createStore, del, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { unreachable } from '../api/errors';
import { downloadBlob } from '../api/transfers';
import type { Folder, Shelf } from './shelf-types';

const store = createStore('docflow-files', 'files');

const keyOf = ({ owner, area }: Folder, id = ''): string => `${owner}/${area}/${id}`;

const keysIn = (range: IDBKeyRange | string): Promise<string[]> =>
  store('readonly', (files) => promisifyRequest(files.getAllKeys(range))) as Promise<string[]>;

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

async function read(folder: Folder, id: string): Promise<Blob> {
  const blob = await get<Blob>(keyOf(folder, id), store);
  if (!blob) throw new Error('The file is not on this device');
  return blob;
}

const readPicked = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const shelf: Shelf = {
  list: async (folder) =>
    (await keysIn(startingWith(keyOf(folder)))).map((key) => key.slice(keyOf(folder).length)),

  has: async (folder, id) => (await keysIn(keyOf(folder, id))).length > 0,

  async open(folder, id) {
    // An object URL shares the app's origin, so it gets a type that a browser never runs.
    const uri = URL.createObjectURL(new Blob([await read(folder, id)], { type: 'application/octet-stream' }));
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },

  uploadPart: (folder, { id }) => read(folder, id),

  async download(folder, { id, sizeBytes }, options) {
    const blob = await downloadBlob(id, options);
    if (blob.size !== sizeBytes || options.signal?.aborted) throw unreachable();
    await set(keyOf(folder, id), blob, store);
  },

  async move(from, id, to, newId) {
    await set(keyOf(to, newId), await read(from, id), store);
    await del(keyOf(from, id), store);
  },

  remove: (folder, ids) =>
    delMany(
      ids.map((id) => keyOf(folder, id)),
      store,
    ),

  wipe: async (owner) => delMany(await keysIn(startingWith(`${owner}/`)), store),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
    return quota - usage;
  },

  measurePicked: async (uri) => (await readPicked(uri)).size,

  // The bytes are copied, since a picked file is only a reference to one that may move or change.
  keepPicked: async (uri, folder, id) =>
    set(keyOf(folder, id), new Blob([await (await readPicked(uri)).arrayBuffer()]), store),

  dropPicked: (uri) => URL.revokeObjectURL(uri),
};

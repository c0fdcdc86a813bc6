// AsyncStorage's web version has about 5 MB, which is half of a full cache.
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { KeyValue } from '../sync/ports';

const store = createStore('docflow', 'values');

export const keyValue: KeyValue = {
  keys: () => keys<string>(store),
  read: async (wanted) => (await getMany<string | undefined>(wanted, store)).map((value) => value ?? null),
  write: (key, value) => set(key, value, store),
  remove: (unwanted) => delMany(unwanted, store),
};

// A browser has no keychain. IndexedDB, unlike localStorage, shows every tab a rotated token at once.
import type { Vault } from '../sync/ports';
import { keyValue } from './key-value';

const KEY = 'docflow/session';

export const vault: Vault = {
  read: async () => (await keyValue.read([KEY]))[0] ?? null,
  write: (value) => (value === null ? keyValue.remove([KEY]) : keyValue.write(KEY, value)),
};

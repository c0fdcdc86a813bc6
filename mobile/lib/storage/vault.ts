import * as SecureStore from 'expo-secure-store';
import type { Vault } from '../sync/ports';

const KEY = 'docflow.session';

// The background task runs while the tablet is locked, and a backup must not carry the sign-in away.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value) =>
    value === null
      ? SecureStore.deleteItemAsync(KEY, options)
      : SecureStore.setItemAsync(KEY, value, options),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValue } from '../sync/ports';

export const keyValue: KeyValue = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  read: async (keys) => {
    const values = new Map(keys.length ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => values.get(key) ?? null);
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: async (keys) => {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },
};

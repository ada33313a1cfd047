import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { MAX_STORED_LENGTH } from '@/lib/model/limits';
import type { KeyValueStore, StoredEntry } from '@/services/ports';

import { safeOnIos } from './iosStorage';

export function createStorage(): KeyValueStore {
  const storage: KeyValueStore = {
    keys: () => AsyncStorage.getAllKeys(),

    async multiGet(keys) {
      const pairs = await AsyncStorage.multiGet(keys);
      return pairs.flatMap(([key, value]): StoredEntry[] =>
        typeof value === 'string' ? [[key, value]] : [],
      );
    },

    async multiSet(entries) {
      if (entries.some(([, value]) => value.length > MAX_STORED_LENGTH)) {
        throw new Error('The value is too long to be read back');
      }
      // Phones refuse an empty list.
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },

    remove: (key) => AsyncStorage.removeItem(key),
  };
  return Platform.OS === 'ios' ? safeOnIos(storage) : storage;
}

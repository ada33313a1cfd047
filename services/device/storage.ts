import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore, StoredEntry } from '@/services/ports';

import { safeOnIos } from './iosStorage';

/**
 * Android stores a row over 2 MB but cannot read it back. At up to three bytes a character this
 * stays below that, and above the longest sequence that the app can make.
 */
const MAX_VALUE_LENGTH = 640_000;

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
      if (entries.some(([, value]) => value.length > MAX_VALUE_LENGTH)) {
        throw new Error('The value is too long to be read back');
      }
      // Phones refuse an empty list.
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },

    remove: (key) => AsyncStorage.removeItem(key),
  };
  return Platform.OS === 'ios' ? safeOnIos(storage) : storage;
}

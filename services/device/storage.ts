import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { MAX_STORED_LENGTH } from '@/lib/model/limits';
import type { KeyValueStore, StoredEntry } from '@/services/ports';

/** AsyncStorage keeps values up to this length in one manifest, and each longer one in a file. */
const MANIFEST_VALUE_LENGTH = 1024;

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

/** On iOS a `multiSet` changes files first and the manifest last. An app can be killed in between. */
function safeOnIos(storage: KeyValueStore): KeyValueStore {
  return {
    ...storage,

    async multiGet(keys) {
      return (await storage.multiGet(keys)).map(([key, value]) => [key, value.trimEnd()]);
    },

    async multiSet(entries) {
      // New patterns must be in the manifest before the file of a sequence points to them.
      for (const prefix of new Set(entries.map(([key]) => prefixOf(key)))) {
        await storage.multiSet(
          entries
            .filter(([key]) => prefixOf(key) === prefix)
            // Padded, each value has a file of its own. One that shrank into the manifest would lose
            // its file first, and every save would rewrite all the other short values.
            .map(([key, value]) => [key, value.padEnd(MANIFEST_VALUE_LENGTH + 1)]),
        );
      }
    },
  };
}

function prefixOf(key: string): string {
  return key.slice(0, key.indexOf(':') + 1);
}

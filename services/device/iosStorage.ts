import type { KeyValueStore } from '@/services/ports';

/** AsyncStorage keeps values up to this length in one manifest, and each longer one in a file. */
const MANIFEST_VALUE_LENGTH = 1024;

/** On iOS a `multiSet` changes files first and the manifest last. An app can be killed in between. */
export function safeOnIos(storage: KeyValueStore): KeyValueStore {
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
            // A value that shrank into the manifest would lose its file before it got there.
            // Padding also spares each save from rewriting every other short record.
            .map(([key, value]) => [key, value.padEnd(MANIFEST_VALUE_LENGTH + 1)]),
        );
      }
    },
  };
}

function prefixOf(key: string): string {
  return key.slice(0, key.indexOf(':') + 1);
}

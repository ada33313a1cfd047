import type { KeyValueStore, StoredEntry } from '@/services/ports';

/** Each call rejects if storage fails. Calls must not overlap. */
interface Writer {
  write(entries: readonly StoredEntry[]): Promise<void>;
  remove(key: string): Promise<void>;
  /** Undoes whatever failed writes have left behind. */
  repair(): Promise<void>;
}

/**
 * On iOS and the web, any of a failed write's entries may have landed, and reading back cannot tell
 * which: iOS caches values that never reached the disk. So those keys are set back to
 * `expectedAt`, at once if storage allows, and otherwise before anything is built on them.
 */
export function createWriter(
  storage: KeyValueStore,
  expectedAt: (key: string) => string | undefined,
): Writer {
  const inDoubt = new Set<string>();

  async function repair(): Promise<void> {
    const restored: StoredEntry[] = [];
    // Removals come first: they free the room that the rest may need.
    for (const key of inDoubt) {
      const text = expectedAt(key);
      if (text === undefined) await storage.remove(key);
      else restored.push([key, text]);
    }
    if (restored.length > 0) await storage.multiSet(restored);
    inDoubt.clear();
  }

  async function attempt(keys: readonly string[], change: () => Promise<void>): Promise<void> {
    try {
      await change();
    } catch (error) {
      keys.forEach((key) => inDoubt.add(key));
      await repair();
      throw error;
    }
  }

  return {
    repair,
    async write(entries) {
      if (entries.length === 0) return;
      await repair();
      const keys = entries.map(([key]) => key);
      await attempt(keys, () => storage.multiSet(entries));
    },
    // No repair comes first, so that a delete can still make room when storage is too full for one.
    remove: (key) => attempt([key], () => storage.remove(key)),
  };
}

import type { AudioSession, KeyValueStore, SessionEvent, StoredEntry } from '@/services/ports';

/** Lives in memory, so the real library is never touched. */
export function scratchStorage(
  entries: readonly StoredEntry[],
): KeyValueStore & { failWrites(failing: boolean): void } {
  const stored = new Map(entries);
  let failing = false;

  function write(change: () => void): void {
    if (failing) throw new Error('Writes are switched off');
    change();
  }

  return {
    keys: async () => [...stored.keys()],
    multiGet: async (keys) => [...stored].filter(([key]) => keys.includes(key)),
    multiSet: async (added) => write(() => added.forEach(([key, text]) => stored.set(key, text))),
    remove: async (key) => write(() => stored.delete(key)),
    failWrites: (on) => void (failing = on),
  };
}

/** The real session, which also passes on events that are made up. */
export function promptedSession(
  session: AudioSession,
): AudioSession & { emit(event: SessionEvent): void } {
  let notify: ((event: SessionEvent) => void) | undefined;
  return {
    ...session,
    subscribe: (listener) => session.subscribe((notify = listener)),
    emit: (event) => notify?.(event),
  };
}

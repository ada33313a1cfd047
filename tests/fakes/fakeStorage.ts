/**
 * Storage in a map. Like iOS and the web, it writes entry by entry and carries on past one that
 * fails. `initial` is an object or a map of stored texts.
 */
export function fakeStorage(initial = {}) {
  const data = new Map(initial instanceof Map ? initial : Object.entries(initial));
  let refusesRead = never;
  let refusesWrite = never;
  let room = Infinity;

  function change(key, value) {
    const growth = (value?.length ?? 0) - (data.get(key)?.length ?? 0);
    storage.written.push(key);
    if (refusesWrite(key) || growth > room) return false;
    room -= growth;
    if (value === undefined) data.delete(key);
    else data.set(key, value);
    return true;
  }

  const storage = {
    data,
    /** The key of every attempt to set or remove, in order. */
    written: [],

    async keys() {
      if (refusesRead()) throw new Error('Storage cannot be read');
      return [...data.keys()];
    },
    async multiGet(keys) {
      if (keys.some((key) => refusesRead(key))) throw new Error('Storage cannot be read');
      return keys.filter((key) => data.has(key)).map((key) => [key, data.get(key)]);
    },
    async multiSet(entries) {
      const landed = entries.map(([key, value]) => change(key, value));
      if (landed.includes(false)) throw new Error('Storage is full');
    },
    async remove(key) {
      if (!change(key, undefined)) throw new Error('Storage cannot be changed');
    },

    /** Fails every read and the listing of keys, or only the reads that include one of `keys`. */
    failReads(...keys) {
      refusesRead = (key) => keys.length === 0 || keys.includes(key);
    },
    /** Fails every set and removal, or those for whose key `when` holds. */
    failWrites(when = () => true) {
      refusesWrite = when;
    },
    /** Lets `count` more entries be set or removed, and then none, as if the app had been killed. */
    cutAfter(count) {
      let left = count;
      refusesWrite = () => left-- <= 0;
    },
    /** Lets the values grow by this many characters in all. */
    leaveRoom: (characters) => void (room = characters),
    recover() {
      [refusesRead, refusesWrite, room] = [never, never, Infinity];
    },
  };
  return storage;
}

function never() {
  return false;
}

import { createBackups } from '@/services/backups';
import { createLibraryStore } from '@/services/stores/libraryStore';

import { fakeMint } from './builders';
import { fakeFiles } from './fakes/fakeFiles';
import { fakeStorage } from './fakes/fakeStorage';

/** Shared by all launches, so that no id is minted twice. */
const mint = fakeMint('minted');

export const refTo = (record) => ({ kind: record.beats ? 'pattern' : 'sequence', id: record.id });
export const keyFor = (record) => `${refTo(record).kind}:${record.id}`;

export const bundled = (...records) => ({
  patterns: records.filter((record) => record.beats),
  sequences: records.filter((record) => record.steps),
});

export const storageWith = (...records) =>
  fakeStorage(new Map(records.map((record) => [keyFor(record), JSON.stringify(record)])));

/** What a copy shares with its original. */
export function musicOf({ name, createdAt, updatedAt, ...music }) {
  return JSON.parse(JSON.stringify(music, (key, value) => (key === 'id' ? undefined : value)));
}

/** The library and its backups, just after the app has started on this storage. */
export async function launchOn(storage = fakeStorage()) {
  const messages = [];
  const notices = { post: ({ message }) => messages.push(message) };
  const files = fakeFiles();
  const library = createLibraryStore({ storage, mint, notices });
  const backups = createBackups({ library, files, mint, notices });
  await library.load();

  return {
    storage,
    files,
    library,
    backups,
    messages,
    save: (...records) => library.save(bundled(...records)),
    remove: (record) => library.remove(refTo(record)),
    duplicate: (record) => library.duplicate(refTo(record)),
    importText(text) {
      files.offer(text);
      return backups.importFile();
    },
    /** Patterns and sequences together, by key. */
    records() {
      const { patterns, sequences } = library.state.getState();
      const all = [...patterns.values(), ...sequences.values()];
      return Object.fromEntries(all.map((record) => [keyFor(record), record]));
    },
    names() {
      return Object.values(this.records())
        .map((record) => record.name)
        .sort();
    },
    named(name) {
      return Object.values(this.records()).find((record) => record.name === name);
    },
    /** A new launch on what has reached storage so far. */
    restart: () => launchOn(fakeStorage(storage.data)),
  };
}

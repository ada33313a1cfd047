import { bundled, bundleOf, recordsIn, refTo } from '@/lib/model/library';
import { createServices } from '@/services/createServices';
import { entryOf, keyOf } from '@/services/storage/entries';

import { aBackup, fakeMint } from './builders';
import { fakeDevice } from './fakes/fakeDevice';
import { fakeStorage } from './fakes/fakeStorage';

// Drafts are written on a timer.
jest.useFakeTimers();

/** Shared by all launches, so that no id is minted twice. */
const mint = fakeMint('minted');

export const keyFor = (record) => keyOf(refTo(record));
export const storageWith = (...records) =>
  fakeStorage(new Map(recordsIn(bundled(records)).map(entryOf)));
export const backupOf = (...records) => aBackup(bundled(records));
export const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** What a copy shares with its original. */
export function musicOf({ name, createdAt, updatedAt, ...music }) {
  return JSON.parse(JSON.stringify(music, (key, value) => (key === 'id' ? undefined : value)));
}

/** The app's services, just after it has started on this storage. */
export async function launchOn(storage = fakeStorage()) {
  const device = fakeDevice({ storage, mint });
  const services = createServices(device);
  const { library, drafts, backups } = services;
  const messages = [];
  let showing = [];
  services.notices.showWith(
    (notice) => [messages.push(notice.message), showing.push(notice)],
    (topic) => (showing = showing.filter((notice) => notice.topic !== topic)),
  );
  await services.load();
  const saved = () => recordsIn(bundleOf(library.state.getState()));

  return {
    ...device,
    ...services,
    /** Every notice that was posted, and those that were not withdrawn. */
    messages,
    showing: () => showing,
    save: (...records) => library.save(bundled(records)),
    remove: (record) => library.remove(refTo(record)),
    restore: (record) => library.restore(refTo(record)),
    duplicate: (record) => library.duplicate(refTo(record)),
    importText: (text, onProgress = () => {}, signal = new AbortController().signal) =>
      backups.importBackup(new TextEncoder().encode(text), onProgress, signal),
    draftOf: (record) => drafts[refTo(record).kind].find(record.id),
    edit: (record, fields, amends) =>
      drafts[refTo(record).kind].edit(record.id, (draft) => ({ ...draft, ...fields }), amends),
    /** Patterns and sequences together, by key. */
    records: () => Object.fromEntries(saved().map((record) => [keyFor(record), record])),
    names: () =>
      saved()
        .map((record) => record.name)
        .sort(),
    named: (name) => saved().find((record) => record.name === name),
    /** Seconds from the first click to each click of the first minute. */
    async hear(record) {
      const before = device.clock.heard.length;
      await services.openMusic.play(refTo(record));
      device.clock.advance(61);
      services.transport.stop();
      const heard = device.clock.heard.slice(before);
      return heard.map(({ time }) => Number((time - heard[0].time).toFixed(6)));
    },
    /** A new launch on what has reached storage so far. */
    restart: () => launchOn(fakeStorage(storage.data)),
  };
}

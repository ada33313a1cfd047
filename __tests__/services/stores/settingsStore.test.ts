import { setImmediate as settled } from 'node:timers/promises';

import { DEFAULT_SETTINGS } from '@/lib/model/settings';
import { createSettingsStore } from '@/services/stores/settingsStore';
import { fakeStorage } from '@/tests/fakes/fakeStorage';

const saved = { ...DEFAULT_SETTINGS, defaultBpm: 90, countInBars: 2 };
const storageWith = (settings) => fakeStorage({ settings: JSON.stringify(settings) });
const storedIn = (storage) => JSON.parse(storage.data.get('settings'));

function storeOn(storage) {
  const messages = [];
  const notices = {
    post: ({ message }) => messages.push(message),
    withdraw: () => messages.splice(0),
  };
  return { ...createSettingsStore({ storage, notices }), messages };
}

async function loadedFrom(storage) {
  const store = storeOn(storage);
  await store.load();
  expect(storage.written).toEqual([]);
  return store;
}

function change(store, patch) {
  store.change(patch);
  return settled();
}

test('a fresh install has the defaults', async () => {
  const store = await loadedFrom(fakeStorage());
  expect(store.state.getState()).toEqual(DEFAULT_SETTINGS);
  expect(store.messages).toEqual([]);
});

test('a change applies at once and outlasts a restart', async () => {
  const storage = storageWith(saved);
  const store = await loadedFrom(storage);
  store.change({ flash: true });
  expect(store.state.getState().flash).toBe(true);
  await settled();
  const restarted = await loadedFrom(fakeStorage(storage.data));
  expect(restarted.state.getState()).toEqual({ ...saved, flash: true });
});

test('changes made during a slow write share one further write', async () => {
  const storage = fakeStorage();
  const store = await loadedFrom(storage);
  let finishWrite;
  const multiSet = jest
    .spyOn(storage, 'multiSet')
    .mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
  for (let move = 1; move <= 60; move++) await change(store, { volume: move / 100 });
  finishWrite();
  await settled();
  expect(multiSet).toHaveBeenCalledTimes(2);
  expect(storedIn(storage).volume).toBe(0.6);
});

test('a change made while loading joins the stored settings', async () => {
  const storage = storageWith(saved);
  const store = storeOn(storage);
  await Promise.all([store.load(), change(store, { countInBars: 1 })]);
  expect(storedIn(storage)).toEqual({ ...saved, countInBars: 1 });
});

test('every failed write is reported, until one that works makes up for them', async () => {
  const storage = storageWith(saved);
  const store = await loadedFrom(storage);
  storage.failWrites();
  for (const patch of [{ volume: 0.1 }, { volume: 0.2 }, { flash: true }]) {
    await change(store, patch);
  }
  expect(store.messages).toEqual(Array(3).fill("Couldn't save. Try again"));

  storage.recover();
  await change(store, { haptics: true });
  expect(storedIn(storage)).toEqual({ ...saved, volume: 0.2, flash: true, haptics: true });
  expect(store.messages).toEqual([]);
});

test('a damaged field costs no other, and the bytes are set aside before they are replaced', async () => {
  const storage = storageWith({ ...saved, volume: 'loud' });
  const damaged = storage.data.get('settings');
  const store = await loadedFrom(storage);
  expect(store.state.getState()).toEqual(saved);
  expect(store.messages).toEqual([expect.stringContaining("Couldn't read some settings")]);

  storage.failWrites((key) => key === 'settings:damaged');
  await change(store, { flash: true });
  expect(storage.data.get('settings')).toBe(damaged);

  storage.recover();
  await change(store, { flash: true });
  expect(storage.data.get('settings:damaged')).toBe(damaged);
  expect(storedIn(storage)).toEqual({ ...saved, flash: true });
});

test('newer settings are never replaced, and the user learns that a change will not last', async () => {
  const storage = storageWith({ ...saved, version: 2 });
  const store = await loadedFrom(storage);
  await change(store, { flash: true });
  expect(store.state.getState()).toEqual({ ...DEFAULT_SETTINGS, flash: true });
  expect(storage.written).toEqual([]);
  expect(store.messages).toEqual([
    expect.stringContaining('newer version'),
    expect.stringContaining('lasts until you close Aksak'),
  ]);
});

test('after a failed read, changes are written only once the stored settings could be read', async () => {
  const storage = storageWith(saved);
  storage.failReads();
  const store = await loadedFrom(storage);
  await change(store, { flash: true });
  expect(storage.written).toEqual([]);
  expect(store.messages).toEqual([
    expect.stringContaining("Couldn't read your settings"),
    "Couldn't save. Try again",
  ]);

  storage.recover();
  await change(store, { haptics: true });
  expect(storedIn(storage)).toEqual({ ...saved, flash: true, haptics: true });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { MAX_STORED_LENGTH } from '@/lib/model/limits';
import { createStorage } from '@/services/device/storage';
import { fakeStorage } from '@/tests/fakes/fakeStorage';

jest.mock('react-native', () => ({ Platform: {} }));

/** Outside a phone, AsyncStorage runs its own web implementation on `window.localStorage`. */
function adapterOnLocalStorage(OS = 'web') {
  Object.assign(Platform, { OS });
  const items = new Map();
  globalThis.window = {
    localStorage: {
      get length() {
        return items.size;
      },
      key: (index) => [...items.keys()][index] ?? null,
      getItem: (key) => items.get(key) ?? null,
      setItem: (key, value) => void items.set(key, value),
      removeItem: (key) => void items.delete(key),
    },
  };
  const failWrites = (when) => {
    window.localStorage.setItem = (key, value) => {
      if (when(key)) throw new Error('QuotaExceededError');
      items.set(key, value);
    };
  };
  return { ...createStorage(), failWrites };
}

describe.each([
  ['the fake', fakeStorage],
  ['the adapter', adapterOnLocalStorage],
  ['the adapter for iOS', () => adapterOnLocalStorage('ios')],
])('%s', (_, makeStorage) => {
  test('gives back the latest text of each key, and leaves out keys that hold nothing', async () => {
    const storage = makeStorage();
    await storage.multiSet(Object.entries({ a: 'old', b: '' }));
    await storage.multiSet([['a', 'ताल 🥁']]);
    expect(await storage.multiGet(['a', 'b', 'c'])).toEqual(Object.entries({ a: 'ताल 🥁', b: '' }));
  });

  test('lists the keys that were set and not removed, and removes twice without complaint', async () => {
    const storage = makeStorage();
    await storage.multiSet(Object.entries({ a: '1', b: '2' }));
    await storage.remove('a');
    await storage.remove('a');
    expect(await storage.keys()).toEqual(['b']);
  });

  test('takes empty lists', async () => {
    const storage = makeStorage();
    await storage.multiSet([]);
    expect(await storage.multiGet([])).toEqual([]);
  });

  test('rejects when one entry fails, though the others land', async () => {
    const storage = makeStorage();
    storage.failWrites((key) => key === 'b');
    await expect(storage.multiSet(Object.entries({ a: '1', b: '2', c: '3' }))).rejects.toThrow();
    expect(await storage.keys()).toEqual(['a', 'c']);
  });
});

test('the adapter takes the longest sequence, but no value that Android could not read back', async () => {
  const storage = adapterOnLocalStorage();
  await storage.multiSet([['longest', 'त'.repeat(MAX_STORED_LENGTH)]]);
  await expect(storage.multiSet([['huge', 'त'.repeat(700_000)]])).rejects.toThrow('too long');
  expect(await storage.keys()).toEqual(['longest']);
});

test('on iOS, patterns are committed before sequences, and no value fits the manifest', async () => {
  const multiSet = jest.spyOn(AsyncStorage, 'multiSet');
  const keys = ['pattern:a', 'pattern:b', 'sequence:c'];
  await adapterOnLocalStorage('ios').multiSet(keys.map((key) => [key, '{}']));
  const lengthsWritten = multiSet.mock.calls.map(([entries]) =>
    Object.fromEntries(entries.map(([key, value]) => [key, value.length])),
  );
  expect(lengthsWritten).toEqual([
    { 'pattern:a': 1025, 'pattern:b': 1025 },
    { 'sequence:c': 1025 },
  ]);
});

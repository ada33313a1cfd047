import { tombstoneText } from '@/services/storage/entries';
import { aPattern } from '@/tests/builders';
import { fakeStorage } from '@/tests/fakes/fakeStorage';
import { backupOf, keyFor, launchOn, storageWith } from '@/tests/storedLibrary';

const [seven, five] = ['Seven', 'Five'].map((name) => aPattern({ name }));

describe('at launch', () => {
  test("a key that only begins like a record's is not reported", async () => {
    expect((await launchOn(fakeStorage({ patternsSeen: '3' }))).messages).toEqual([]);
  });

  test("a tombstone under a sequence's key costs no pattern", async () => {
    const storage = storageWith(seven);
    storage.data.set(`sequence:${seven.id}`, tombstoneText(seven));
    const app = await launchOn(storage);
    expect((await app.restart()).names()).toEqual(['Seven']);
  });

  test('an update is not promised to help when some records are damaged', async () => {
    const app = await launchOn(fakeStorage({ 'pattern:a': '{"version":3}', 'pattern:b': '{' }));
    expect(app.messages).toEqual(["Couldn't read 2 saved items. Nothing was deleted"]);
  });
});

test('a record that cannot be read outlasts a delete of its id', async () => {
  const app = await launchOn(fakeStorage({ [keyFor(seven)]: '{' }));
  await app.remove(seven);
  expect(app.storage.data.get(keyFor(seven))).toBe('{');
});

test('a loaded record can still be saved after an import that could not read it', async () => {
  const app = await launchOn(storageWith(seven));
  app.storage.failReads(keyFor(seven));
  await app.importText(backupOf(five));
  expect(await app.save(seven)).toBe(true);
});

test('a failed write is repaired once, not at every later save', async () => {
  const app = await launchOn(storageWith(seven));
  jest.spyOn(app.storage, 'multiSet').mockRejectedValueOnce(new Error('Storage is full'));
  await app.save(seven);
  const before = app.storage.written.length;
  await app.save(five);
  expect(app.storage.written.slice(before)).toEqual([keyFor(five)]);
});

test('a delete that lands but reports failure is undone', async () => {
  const app = await launchOn(storageWith(seven));
  app.storage.remove = async (key) => {
    app.storage.data.delete(key);
    throw new Error('Storage cannot be changed');
  };
  expect(await app.remove(seven)).toBe(false);
  expect((await app.restart()).names()).toEqual(['Seven']);
});

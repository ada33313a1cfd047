import * as fc from 'fast-check';

import { writeBackup } from '@/lib/backup/backupFile';
import { bundleOf } from '@/lib/model/libraryEdits';
import { anyLibrary } from '@/tests/arbitraries';
import { aPattern, aSequence, aLink } from '@/tests/builders';
import { bundled, keyFor, launchOn, musicOf, refTo, storageWith } from '@/tests/storedLibrary';

const seven = aPattern({ name: 'Seven', beats: 7 });
const slowSeven = { ...seven, baseBpm: 60 };
const five = aPattern({ name: 'Five', beats: 5 });
const piece = aSequence([aLink(seven), aLink(seven)], { name: 'Tāla 7/8' });
const fileOf = (...records) => writeBackup(bundled(...records));
const NOTHING_NEW = 'Nothing added: everything in this backup is already in your library.';

describe('export', () => {
  test('export, wipe and import gives the same library', () =>
    fc.assert(
      fc.asyncProperty(anyLibrary, async ({ patterns, sequences }) => {
        const oldPhone = await launchOn(storageWith(...patterns.values(), ...sequences.values()));
        await oldPhone.backups.exportLibrary();
        const newPhone = await launchOn();
        await newPhone.importText(oldPhone.files.shared[0].text);
        const { library } = await newPhone.restart();
        expect(library.state.getState()).toEqual({ patterns, sequences, loaded: true });
      }),
    ));

  test.each([
    ['a pattern goes alone', five, [five], 'Aksak Five.json'],
    ['a sequence takes each of its patterns once', piece, [seven, piece], 'Aksak Tāla 7-8.json'],
  ])('%s', async (_, record, contents, fileName) => {
    const app = await launchOn(storageWith(seven, five, piece));
    await app.backups.exportRecord(refTo(record));
    expect(app.files.shared[0].fileName).toBe(fileName);
    expect(JSON.parse(app.files.shared[0].text)).toMatchObject(bundled(...contents));
  });

  test.each([
    ['an empty library', [], 'Nothing added: this backup holds no patterns or sequences.'],
    ['a sequence whose pattern is missing', [piece], 'Added 1 sequence.'],
  ])('the export of %s can be imported', async (_, records, summary) => {
    const app = await launchOn(storageWith(...records));
    await app.backups.exportLibrary();
    const [{ fileName, text }] = app.files.shared;
    expect(fileName).toMatch(/^Aksak library 2027-01-0\d\.json$/);
    expect((await (await launchOn()).importText(text)).value).toBe(summary);
  });

  test('a library too large to import again is not exported', async () => {
    const app = await launchOn();
    const bulky = aPattern({ beats: Array(20).fill({ id: 'त'.repeat(200) }) });
    const patterns = Array.from({ length: 1700 }, (_, index) => ({ ...bulky, id: `${index}` }));
    await app.library.save({ patterns, sequences: [] });
    await app.backups.exportLibrary();
    expect(app.files.shared).toHaveLength(0);
    expect(app.messages).toEqual([expect.stringContaining('20 MB')]);
  });

  test('a failed export says so', async () => {
    const app = await launchOn(storageWith(seven));
    app.files.failing = true;
    await app.backups.exportRecord(refTo(seven));
    expect(app.messages).toEqual(["Couldn't export. Try again"]);
  });
});

describe('import', () => {
  test('what is identical is skipped, whatever its order of keys or time of saving', async () => {
    const app = await launchOn();
    await app.save({ pulse: undefined, beats: [], ...seven });
    expect((await app.importText(fileOf(seven, five, piece))).value).toBe(
      'Added 1 pattern and 1 sequence. Skipped 1 item already in your library.',
    );
  });

  test('what differs arrives as a copy with its steps relinked', async () => {
    const app = await launchOn(storageWith(seven, piece));
    expect((await app.importText(fileOf(slowSeven, piece))).value).toBe(
      'Added 1 pattern and 1 sequence. 2 items came as copies, as yours differ.',
    );
    const copy = app.named('Seven copy');
    expect(musicOf(copy)).toEqual(musicOf(slowSeven));
    expect(app.named('Tāla 7/8 copy').steps).toMatchObject([
      { patternId: copy.id },
      { patternId: copy.id },
    ]);
    expect([app.named('Seven'), app.named('Tāla 7/8')]).toEqual([seven, piece]);
  });

  test('whatever was edited since the export, nothing is overwritten or added twice', () =>
    fc.assert(
      fc.asyncProperty(anyLibrary, fc.array(fc.boolean()), async (library, edited) => {
        const { patterns, sequences } = bundleOf(library);
        const exported = [...patterns, ...sequences];
        const own = exported
          .slice(0, edited.length)
          .map((record, index) => (edited[index] ? { ...record, name: 'Edited' } : record));
        const app = await launchOn(storageWith(...own));
        await app.importText(fileOf(...exported));

        const restarted = await app.restart();
        expect(own.map((record) => restarted.records()[keyFor(record)])).toEqual(own);
        expect((await restarted.importText(fileOf(...exported))).value).toBe(NOTHING_NEW);
        expect(restarted.storage.written).toEqual([]);
      }),
    ));

  test('equal copies from two phones do not make a file arrive again, in any loading order', async () => {
    const [app, other] = await Promise.all([1, 2].map(() => launchOn(storageWith(seven))));
    await Promise.all([app, other].map((phone) => phone.importText(fileOf(slowSeven))));
    const file = fileOf(slowSeven, other.named('Seven copy'), piece);
    await app.importText(file);
    expect(app.names()).toEqual(['Seven', 'Seven copy', 'Seven copy', 'Tāla 7/8']);
    const records = Object.values(app.records());
    for (const order of [records, records.toReversed()]) {
      const restarted = await launchOn(storageWith(...order));
      expect((await restarted.importText(file)).value).toBe(NOTHING_NEW);
    }
  });

  test('a copy that the file brings along is not made a second time', async () => {
    const other = await launchOn(storageWith(seven));
    await other.importText(fileOf(slowSeven));
    const app = await launchOn(storageWith(seven));
    await app.importText(fileOf(slowSeven, other.named('Seven copy')));
    expect(app.names()).toEqual(['Seven', 'Seven copy']);
  });

  test('records that are equal but for their ids share one copy', async () => {
    const app = await launchOn(storageWith(seven, { ...seven, id: 'twin' }));
    await app.importText(fileOf(slowSeven, { ...slowSeven, id: 'twin' }));
    expect(app.names()).toEqual(['Seven', 'Seven', 'Seven copy']);
  });

  test('a record whose id is held by an unreadable one arrives as a copy, once', async () => {
    const storage = storageWith();
    storage.data.set(keyFor(seven), '{"vers');
    const app = await launchOn(storage);
    await app.importText(fileOf(seven, piece));
    await app.importText(fileOf(seven, piece));
    expect(app.names()).toEqual(['Seven copy', 'Tāla 7/8']);
    expect(app.named('Tāla 7/8').steps[0].patternId).toBe(app.named('Seven copy').id);
    expect(storage.data.get(keyFor(seven))).toBe('{"vers');
    expect(app.messages).toHaveLength(1);
  });

  test('a library that could not be read at launch is not overwritten', async () => {
    const storage = storageWith(seven);
    storage.failReads();
    const app = await launchOn(storage);
    expect((await app.importText(fileOf(slowSeven))).ok).toBe(false);
    expect(storage.written).toEqual([]);

    storage.recover();
    await app.importText(fileOf(slowSeven));
    expect(app.names()).toEqual(['Seven', 'Seven copy']);
    expect(app.named('Seven')).toEqual(seven);
  });

  test('cancelling gives nothing, and only a picked file shows progress', async () => {
    const app = await launchOn();
    const onPicked = jest.fn();
    expect(await app.backups.importFile(onPicked)).toBeUndefined();
    app.files.offer(fileOf(seven));
    await app.backups.importFile(onPicked);
    expect(onPicked).toHaveBeenCalledTimes(1);
  });

  test.each([
    [20_000_001, /over 20 MB/],
    [20_000_000, /Couldn't open/],
  ])('the size of a file of %d bytes is judged before it is read', async (bytes, cause) => {
    const app = await launchOn();
    app.files.offer('', { bytes });
    app.files.failing = true;
    expect((await app.backups.importFile()).problem).toMatch(cause);
  });

  test('a file with one bad record changes nothing', async () => {
    const app = await launchOn();
    expect((await app.importText(fileOf(seven, { ...five, beats: [] }))).ok).toBe(false);
    expect(app.storage.written).toEqual([]);
  });
});

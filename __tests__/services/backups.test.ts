import * as fc from 'fast-check';

import { times } from '@/lib/lists';
import { refTo } from '@/lib/model/library';
import { linkedPatternIds } from '@/lib/model/sequence';
import { anyRecords } from '@/tests/arbitraries';
import { aPattern, aSequence, aLink } from '@/tests/builders';
import { backupOf, keyFor, launchOn, musicOf, storageWith, wait } from '@/tests/storedLibrary';

const seven = aPattern({ name: 'Seven', beats: 7 });
const slowSeven = { ...seven, baseBpm: 60 };
const five = aPattern({ name: 'Five', beats: 5 });
const piece = aSequence([aLink(seven), aLink(seven)], { name: 'Tāla 7/8' });
const NOTHING_NEW = 'Nothing added: everything in this backup is already in your library.';

const summaryOf = async (app, text) => (await app.importText(text)).value.summary;
const linksOf = ({ sections }) => [...linkedPatternIds(sections)];

async function exported(app) {
  await app.backups.exportLibrary();
  return app.files.shared.at(-1).text;
}

describe('export', () => {
  test.each([
    ['a pattern goes alone', five, { patterns: [five], sequences: [] }, 'Aksak Five.json'],
    [
      'a sequence takes each of its patterns once',
      piece,
      { patterns: [seven], sequences: [piece] },
      'Aksak Tāla 7-8.json',
    ],
  ])('%s', async (_, record, contents, fileName) => {
    const app = await launchOn(storageWith(seven, five, piece));
    await app.backups.exportRecord(refTo(record));
    expect(app.files.shared[0].fileName).toBe(fileName);
    expect(JSON.parse(app.files.shared[0].text)).toEqual({
      format: 'aksak',
      version: 2,
      ...contents,
    });
  });

  test('a record goes as it stands in its editor, and the library as it is saved', async () => {
    const app = await launchOn(storageWith(seven));
    app.edit(seven, { name: ' ', baseBpm: 60 });
    await app.backups.exportRecord(refTo(seven));
    expect(JSON.parse(app.files.shared[0].text).patterns).toEqual([{ ...slowSeven, name: '7/4' }]);
    expect(JSON.parse(await exported(app)).patterns).toEqual([seven]);
  });

  test.each([
    ['an empty library', [], 'Nothing added: this backup holds no patterns or sequences.'],
    ['a sequence whose pattern is missing', [piece], 'Added 1 sequence: “Tāla 7/8”.'],
  ])('the export of %s can be imported', async (_, records, summary) => {
    const app = await launchOn(storageWith(...records));
    expect(await summaryOf(await launchOn(), await exported(app))).toBe(summary);
    expect(app.files.shared[0].fileName).toMatch(/^Aksak library 2027-01-0\d\.json$/);
  });

  test('a library too large to import again is not exported', async () => {
    const app = await launchOn();
    const steps = times(2000, () => aLink({ id: 'त'.repeat(200) }));
    await app.save(...times(16, () => aSequence(steps)));
    await app.backups.exportLibrary();
    expect([app.files.shared, app.messages]).toEqual([[], [expect.stringContaining('20 MB')]]);
  });

  test('a failed export says so, until one works', async () => {
    const app = await launchOn(storageWith(seven));
    app.files.failing = true;
    await app.backups.exportRecord(refTo(seven));
    expect(app.messages).toEqual(["Couldn't export. Try again"]);
    app.files.failing = false;
    await app.backups.exportRecord(refTo(seven));
    expect(app.showing()).toEqual([]);
  });

  test('after a failed read at launch, nothing goes until all is read again', async () => {
    const storage = storageWith(seven, piece);
    storage.data.set('settings', '{"version":1,"defaultBpm":90}');
    storage.failReads();
    const app = await launchOn(storage);
    await app.backups.exportLibrary();
    expect([app.files.shared, app.messages.at(-1)]).toEqual([
      [],
      expect.stringContaining('nothing was exported'),
    ]);

    storage.recover();
    expect(JSON.parse(await exported(app))).toMatchObject({
      patterns: [{ name: 'Seven' }],
      sequences: [piece],
      settings: { defaultBpm: 90 },
    });
  });

  test('a sequence says that it lacks a pattern, until that can be read again', async () => {
    const storage = storageWith(seven, piece);
    storage.failReads(keyFor(seven));
    const app = await launchOn(storage);
    await app.backups.exportRecord(refTo(piece));
    expect(app.messages.at(-1)).toBe("This backup leaves out 1 pattern, which couldn't be read");
    storage.recover();
    await app.backups.exportRecord(refTo(piece));
    expect([JSON.parse(app.files.shared[1].text).patterns, app.showing()]).toEqual([[seven], []]);
  });

  test('on a slow phone, it pauses between records and tells how far it is', async () => {
    const app = await launchOn(storageWith(...times(4, () => aPattern())));
    const progress = [];
    let now = 0;
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 50));
    app.backups.exportLibrary((done) => progress.push(done));
    await wait(1);
    clock.mockRestore();
    expect([progress, app.files.shared.length]).toEqual([[0, 0.25, 0.5, 0.75], 1]);
  });

  test('whatever cannot be read is named', async () => {
    const storage = storageWith(five, piece);
    storage.data.set(keyFor(seven), JSON.stringify(seven).slice(0, 100));
    storage.failReads(keyFor(piece), 'settings');
    const app = await launchOn(storage);
    expect(JSON.parse(await exported(app)).patterns).toEqual([five]);
    expect(app.messages.at(-1)).toBe(
      "This backup leaves out the pattern “Seven”, a sequence and your settings, which couldn't be read",
    );
  });
});

describe('import', () => {
  test('settings are offered if they differ, and change nothing until they are taken', async () => {
    const [oldPhone, newPhone] = [await launchOn(), await launchOn()];
    oldPhone.settings.change({ countInBars: 2 });
    newPhone.settings.change({ quickClickBpm: 72 });
    const file = await exported(oldPhone);
    const { settings } = (await newPhone.importText(file)).value;
    expect(newPhone.settings.state.getState().countInBars).toBe(0);

    newPhone.settings.replace(settings);
    await wait(0);
    expect((await newPhone.restart()).settings.state.getState()).toEqual(
      oldPhone.settings.state.getState(),
    );
    expect((await newPhone.importText(file)).value.settings).toBeUndefined();
  });

  test('music that is held under its name is skipped, whatever its ids and dates', async () => {
    const own = aPattern({ name: 'Seven', beats: 7 });
    const app = await launchOn(storageWith(own));
    expect(await summaryOf(app, backupOf(seven, five, piece))).toBe(
      'Added 1 pattern and 1 sequence: “Tāla 7/8” and “Five”.\n\nSkipped 1 item already in your library.',
    );
    expect(linksOf(app.named(piece.name))).toEqual([own.id]);
    const retyped = aSequence([aLink(seven), aLink(seven)], { name: piece.name });
    expect(await summaryOf(app, backupOf(seven, retyped))).toBe(NOTHING_NEW);
  });

  test('the same music under another name is added', async () => {
    const app = await launchOn(storageWith(aPattern({ name: 'Rupak', beats: 7 })));
    await app.importText(backupOf(seven));
    expect(app.names()).toEqual(['Rupak', 'Seven']);
  });

  test('what differs arrives beside it, with its steps relinked', async () => {
    const app = await launchOn(storageWith(seven, piece));
    expect(await summaryOf(app, backupOf(slowSeven, piece))).toMatch(
      /“Tāla 7\/8 imported” and “Seven imported”\.\s+2 items came under a new name/,
    );
    const arrival = app.named('Seven imported');
    expect(musicOf(arrival)).toEqual(musicOf(slowSeven));
    expect(linksOf(app.named('Tāla 7/8 imported'))).toEqual([arrival.id]);
    expect([app.named('Seven'), app.named('Tāla 7/8')]).toEqual([seven, piece]);
  });

  test.each(['Wedding set', 'String Quartet No. 2, second movement II'])(
    'each update of %s arrives once, under a name of its own',
    async (name) => {
      const app = await launchOn();
      for (const baseBpm of [60, 70, 80, 80, 70, 60])
        await app.importText(backupOf({ ...seven, name, baseBpm }));
      expect([app.names().length, new Set(app.names()).size]).toEqual([3, 3]);
    },
  );

  test('whatever was edited since the export, nothing is overwritten or added twice', () =>
    fc.assert(
      fc.asyncProperty(anyRecords, fc.array(fc.nat(2)), async (records, choices) => {
        const own = records.slice(0, choices.length).map((record, index) => {
          const music = record.sections
            ? { loop: !record.loop }
            : { rampEnabled: !record.rampEnabled };
          return { ...record, ...[{}, { name: 'Edited' }, music][choices[index]] };
        });
        const app = await launchOn(storageWith(...own));
        await app.importText(backupOf(...records));

        const restarted = await app.restart();
        expect(own.map((record) => restarted.records()[keyFor(record)])).toEqual(own);
        expect(await summaryOf(restarted, backupOf(...records))).toBe(NOTHING_NEW);
        expect(restarted.storage.written).toEqual([]);
      }),
    ));

  test('equal patterns do not make a file arrive again, in any loading order', async () => {
    const twins = ['a', 'b'].map((id) => ({ ...seven, id }));
    const app = await launchOn(storageWith(...twins));
    await app.importText(backupOf(seven, piece));
    const reordered = await launchOn(storageWith(...twins.toReversed(), app.named(piece.name)));
    expect(await summaryOf(reordered, backupOf(seven, piece))).toBe(NOTHING_NEW);
  });

  test.each([seven, piece])(
    'a damaged $name is repaired, and its bytes set aside',
    async (record) => {
      const storage = storageWith(seven, piece);
      storage.data.set(keyFor(record), '{"vers');
      const app = await launchOn(storage);
      expect(await summaryOf(app, backupOf(seven, piece))).toContain(`Repaired “${record.name}”.`);
      const restarted = await app.restart();
      expect(Object.values(restarted.records())).toEqual([seven, piece]);
      expect([app.showing(), restarted.messages]).toEqual([[], []]);
      expect(storage.data.get(`damaged:${keyFor(record)}`)).toBe('{"vers');
    },
  );

  test('a newer record is never replaced, and its namesake arrives once', async () => {
    const app = await launchOn(storageWith({ ...seven, version: 3 }));
    await app.importText(backupOf(seven, piece));
    await app.importText(backupOf(seven, piece));
    expect(app.names()).toEqual(['Seven', 'Tāla 7/8']);
    expect(linksOf(app.named(piece.name))).toEqual([app.named('Seven').id]);
    expect(app.storage.written).not.toContain(keyFor(seven));
  });

  test('a library that could not be read at launch is not overwritten', async () => {
    const storage = storageWith(seven);
    storage.failReads();
    const app = await launchOn(storage);
    expect((await app.importText(backupOf(slowSeven))).ok).toBe(false);
    expect(storage.written).toEqual([]);

    storage.recover();
    await app.importText(backupOf(slowSeven));
    expect(app.names()).toEqual(['Seven', 'Seven imported']);
    expect(app.named('Seven')).toEqual(seven);
  });

  test('a Cancel that comes during the write is said to be too late', async () => {
    const [app, cancelling] = [await launchOn(), new AbortController()];
    app.storage.failWrites(() => cancelling.abort());
    await app.importText(backupOf(seven), undefined, cancelling.signal);
    expect([app.names(), app.messages]).toEqual([['Seven'], [expect.stringMatching(/too late/)]]);
  });

  test('a file over 20 MB is refused', async () => {
    const app = await launchOn();
    expect((await app.importText(backupOf(seven).padEnd(20_000_001))).problem).toMatch(
      /over 20 MB/,
    );
    expect((await app.importText(backupOf(seven).padEnd(20_000_000))).ok).toBe(true);
  });

  test('one bad record among 1,000 is named, and the rest arrive', async () => {
    const app = await launchOn();
    const good = times(999, (index) => aPattern({ name: `${index + 1}` }));
    expect(
      await summaryOf(app, backupOf(...good.toSpliced(500, 0, { ...five, beats: [] }))),
    ).toMatch(
      /^Added 999 patterns: “1”, “2”, “3”, “4”, “5” and 994 more\.\s+Couldn't import the pattern “Five”/,
    );
    expect(app.names()).toHaveLength(999);
  });
});

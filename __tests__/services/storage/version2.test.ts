import * as fc from 'fast-check';
import * as v from 'valibot';

import { refTo } from '@/lib/model/library';
import { settingsSchema } from '@/lib/model/settings';
import { readSettings } from '@/services/storage/storedSettings';
import { anyDamageTo, anyRecords } from '@/tests/arbitraries';
import { fakeStorage } from '@/tests/fakes/fakeStorage';
import version1 from '@/tests/fixtures/version1/storage.json';
import backup from '@/tests/fixtures/version2/backup.json';
import { keyFor, launchOn, musicOf, wait } from '@/tests/storedLibrary';

// Phones hold data like this fixture. When a test here fails, mend the reader, never the fixture.
const version2 = {
  ...Object.fromEntries([...backup.patterns, ...backup.sequences].map((one) => [keyFor(one), one])),
  settings: backup.settings,
};

const textsOf = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));

test('a library that uses every field opens, and is exported just as it was stored', async () => {
  const app = await launchOn(fakeStorage(textsOf(version2)));
  await app.backups.exportLibrary();
  expect(JSON.parse(app.files.shared[0].text)).toEqual(backup);
  expect([app.messages, app.storage.written]).toEqual([[], []]);
});

test('every field survives a kept draft, Undo, Save, a duplicate, export and import', () =>
  fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const first = await launchOn();
      for (const record of records) {
        first.drafts[refTo(record).kind].add({ ...record, name: '' });
        first.edit(record, record);
      }
      await wait(1);

      const second = await first.restart();
      for (const record of records) {
        second.edit(record, { name: '' });
        second.drafts[refTo(record).kind].undo(record.id);
        await second.drafts.save(refTo(record));
        await second.duplicate(record);
      }

      const [third, newPhone] = [await second.restart(), await launchOn()];
      await third.backups.exportLibrary();
      await newPhone.importText(third.files.shared[0].text);
      const arrived = Object.values((await newPhone.restart()).records());
      expect(arrived.map(musicOf)).toEqual(records.flatMap((one) => [one, one]).map(musicOf));
      expect(arrived.filter((_, index) => index % 2 === 0)).toEqual(
        records.map((record) => ({ ...record, updatedAt: expect.stringMatching(/^2027/) })),
      );
    }),
  ));

test.each([
  [1, version1],
  [2, version2],
])(
  'a record of version %d, damaged in any way, keeps its bytes and hides no other',
  async (_, values) => {
    const texts = textsOf(values);
    const keys = Object.keys(values).filter((key) => values[key].name);
    const whole = (await launchOn(fakeStorage(texts))).records();
    const damagedEntry = fc
      .constantFrom(...keys)
      .chain((key) => fc.tuple(fc.constant(key), anyDamageTo(texts[key])));
    await fc.assert(
      fc.asyncProperty(damagedEntry, async ([key, text]) => {
        const app = await launchOn(fakeStorage({ ...texts, [key]: text }));
        const loaded = app.records()[key];
        expect(app.records()).toEqual({ ...whole, [key]: loaded });
        expect(app.storage.data.get(key)).toBe(text);
        if (loaded) expect(await app.save(loaded)).toBe(true);
        else expect(app.messages).toEqual([expect.stringContaining("Couldn't read 1 saved item")]);
      }),
    );
  },
);

test('settings damaged in any way give valid settings', () =>
  fc.assert(
    fc.asyncProperty(anyDamageTo(JSON.stringify(backup.settings)), async (text) => {
      const { settings } = await readSettings(fakeStorage({ settings: text }));
      expect(v.parse(settingsSchema, settings)).toEqual(settings);
    }),
  ));

import * as fc from 'fast-check';

import { settingsSchema } from '@/lib/model/settings';
import { readSettings } from '@/services/storage/storedSettings';
import { anyDamageTo } from '@/tests/arbitraries';
import { fakeStorage } from '@/tests/fakes/fakeStorage';
import backup from '@/tests/fixtures/version1/backup.json';
import values from '@/tests/fixtures/version1/storage.json';
import { launchOn } from '@/tests/storedLibrary';

// Phones hold data like these fixtures. When a test here fails, mend the reader, never the fixture.
const entries = Object.entries(values);
const texts = Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
const records = Object.fromEntries(entries.filter(([, value]) => value.name));

test('a version 1 library opens whole', async () => {
  const app = await launchOn(fakeStorage(texts));
  expect(app.records()).toEqual(records);
  expect(app.messages).toEqual([]);
});

test('version 1 settings open whole', async () => {
  expect(await readSettings(fakeStorage(texts))).toMatchObject({
    condition: 'intact',
    settings: values.settings,
  });
});

test('a version 1 backup imports whole', async () => {
  const app = await launchOn();
  await app.importText(JSON.stringify(backup));
  expect(app.records()).toEqual(records);
});

test('a record damaged in any way is usable or reported, keeps its bytes and hides no other', () => {
  const damagedEntry = fc
    .constantFrom(...Object.keys(records))
    .chain((key) => fc.tuple(fc.constant(key), anyDamageTo(texts[key])));
  return fc.assert(
    fc.asyncProperty(damagedEntry, async ([key, text]) => {
      const app = await launchOn(fakeStorage({ ...texts, [key]: text }));
      const loaded = app.records()[key];
      expect(app.records()).toEqual({ ...records, [key]: loaded });
      expect(app.storage.data.get(key)).toBe(text);
      if (loaded) expect(await app.save(loaded)).toBe(true);
      else expect(app.messages).toEqual([expect.stringContaining("Couldn't read 1 saved item")]);
    }),
  );
});

test('settings damaged in any way give valid settings', () =>
  fc.assert(
    fc.asyncProperty(anyDamageTo(texts.settings), async (text) => {
      const { settings } = await readSettings(fakeStorage({ settings: text }));
      expect(settingsSchema.parse(settings)).toEqual(settings);
    }),
  ));

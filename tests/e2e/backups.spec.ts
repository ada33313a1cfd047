import { DEFAULT_SETTINGS } from '@/lib/model/settings';

import { aPattern, aSequence, aLink } from '../builders';
import { button, open, option, sheet } from './support/app';
import { downloaded, importFile, rowAction } from './support/libraryActions';
import { readRawStorage, readStorage } from './support/storage';
import { expect, test } from './support/test';

const seven = aPattern({ name: 'Seven', beats: 7 });
const unused = aPattern({ name: 'Tāla 🥁' });
const piece = aSequence([aLink(seven)], { name: 'Ръченица <7/8>' });
const stored = { patterns: [seven, unused], sequences: [piece] };
const settings = { ...DEFAULT_SETTINGS, countInBars: 2 };

async function expectImport(page, contents, outcome, answer = 'OK') {
  await importFile(page, contents, 'backup.txt');
  await expect(sheet(page)).toContainText(outcome);
  await button(page, answer).tap();
  await sheet(page).waitFor({ state: 'detached' });
}

test('exported files bring a wiped library and its settings back, and add nothing twice', async ({
  page,
}) => {
  await open(page, '/sequences', { ...stored, settings });
  const before = await readStorage(page);
  await rowAction(page, piece.name, 'Share');
  const one = await downloaded(page, () => button(page, 'Aksak file').tap());
  await button(page, 'Settings').tap();
  const all = await downloaded(page, () => button(page, 'Export library').tap());
  expect(one.name).toBe('Aksak Ръченица -7-8-.json');
  expect(all.name).toMatch(/^Aksak library \d{4}-\d\d-\d\d\.json$/);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  const resaved = `\ufeff${JSON.stringify(JSON.parse(all.text), null, 4).replaceAll('\n', '\r\n')}`;
  await expectImport(
    page,
    one.text,
    'Added 1 pattern and 1 sequence: “Ръченица <7/8>” and “Seven”.',
  );
  await expectImport(
    page,
    resaved,
    /Added 1 pattern: “Tāla 🥁”\.\s+Skipped 2 items/,
    'Use its settings',
  );
  await expect(option(page, '2 bars')).toBeChecked();
  await expectImport(page, all.text, 'Nothing added');
  expect(await readStorage(page)).toEqual(before);
});

test('a file that cannot be imported is refused with its cause', async ({ page }) => {
  const backup = { format: 'aksak', version: 2, ...stored };
  await open(page, '/settings');

  await expectImport(page, JSON.stringify(backup).slice(0, -40), 'cut short');
  await expectImport(page, '{"tempo":120}', "isn't an Aksak backup");
  await expectImport(page, JSON.stringify({ ...backup, version: 3 }), 'newer version');
  await expectImport(page, JSON.stringify(backup).padEnd(20_000_001), 'over 20 MB');
  expect(await readRawStorage(page)).toEqual({});
});

import { aPattern, aSequence, aLink } from '../builders';
import { button, open, sheet } from './support/app';
import { downloaded, importFile, rowAction } from './support/libraryActions';
import { readRawStorage, readStorage } from './support/storage';
import { expect, test } from './support/test';

const seven = aPattern({ name: 'Seven', beats: 7 });
const unused = aPattern({ name: 'Tāla 🥁' });
const piece = aSequence([aLink(seven)], { name: 'Ръченица <7/8>' });
const stored = { patterns: [seven, unused], sequences: [piece] };

async function expectImport(page, contents, outcome) {
  await importFile(page, contents, 'backup.txt');
  await expect(sheet(page)).toContainText(outcome);
  await button(page, 'OK').tap();
}

test('exported files bring a wiped library back, and add nothing twice', async ({ page }) => {
  await open(page, '/sequences', stored);
  const before = await readStorage(page);
  const one = await downloaded(page, () => rowAction(page, piece.name, 'Export'));
  await button(page, 'Settings').tap();
  const all = await downloaded(page, () => button(page, 'Export library').tap());
  expect(one.name).toBe('Aksak Ръченица -7-8-.json');
  expect(all.name).toMatch(/^Aksak library \d{4}-\d\d-\d\d\.json$/);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  const resaved = `\ufeff${JSON.stringify(JSON.parse(all.text), null, 4).replaceAll('\n', '\r\n')}`;
  await expectImport(page, one.text, 'Added 1 pattern and 1 sequence.');
  await expectImport(page, resaved, 'Added 1 pattern. Skipped 2 items');
  await expectImport(page, all.text, 'Nothing added');
  expect(await readStorage(page)).toEqual(before);
});

test('a file that cannot be imported is refused with its cause', async ({ page }) => {
  const backup = { format: 'aksak', version: 1, ...stored };
  await open(page, '/settings');

  await expectImport(page, JSON.stringify(backup).slice(0, -40), 'cut short');
  await expectImport(page, '{"tempo":120}', "isn't an Aksak backup");
  await expectImport(page, JSON.stringify({ ...backup, version: 2 }), 'newer version');
  await expectImport(page, JSON.stringify(backup).padEnd(20_000_001), 'over 20 MB');
  expect(await readRawStorage(page)).toEqual({});
});

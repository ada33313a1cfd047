import { aPattern, aSequence, aLink } from '../builders';
import { button, field, open, openPlayer, sheet } from './support/app';
import { answer, notice, openPattern, row } from './support/editors';
import { readRawStorage, readStorage } from './support/storage';
import { expect, test } from './support/test';

const pattern = aPattern({ name: 'Old' });
const sequence = aSequence([aLink(pattern)], { name: 'Old' });
const library = { patterns: [pattern], sequences: [sequence] };

const back = (page) => button(page, 'Back').tap();
const browserBack = (page, screens = 1) => page.evaluate((by) => history.go(-by), screens);

const WAYS_OUT = [
  ['the Grid Editor by Back', '/', back],
  ["the Grid Editor by the browser's back", '/', browserBack],
  ['a Sequence Editor that was opened cold', `/sequence/${sequence.id}`, back],
];

for (const [way, path, leave] of WAYS_OUT) {
  test(`leaving ${way} offers Cancel, Discard and Save`, async ({ page }) => {
    const cold = way.endsWith('cold');
    async function editAndLeave() {
      if (!cold) await row(page, 'Old ·').tap();
      await expect(field(page, 'Name')).toHaveValue('Old');
      await field(page, 'Name').fill('Changed');
      await leave(page);
    }

    await open(page, path, library);
    const stored = await readRawStorage(page);
    await editAndLeave();
    await answer(page, 'Cancel');
    await expect(field(page, 'Name')).toHaveValue('Changed');
    await expect(page).toHaveURL(/\/(pattern|sequence)\//);

    await leave(page);
    await answer(page, 'Discard');
    await expect(row(page, 'Old ·')).toBeVisible();
    expect(await readRawStorage(page)).toEqual(stored);

    if (cold) await page.goto(path);
    await editAndLeave();
    await answer(page, 'Save');
    await expect(row(page, 'Changed ·')).toBeVisible();
    await expect(page).toHaveURL(/\/(sequences)?$/);
  });
}

test('going back from the Player past its editor asks too', async ({ page }) => {
  await open(page, '/', library);
  await row(page, 'Old ·').tap();
  await field(page, 'Name').fill('Changed');
  await openPlayer(page);
  await browserBack(page, 2);
  await answer(page, 'Save');
  await expect(row(page, 'Changed ·')).toBeVisible();
});

test('a value that is still being typed counts as a change', async ({ page }) => {
  await open(page, '/', library);
  await row(page, 'Old ·').tap();
  await field(page, 'BPM').fill('93');
  await browserBack(page);
  await answer(page, 'Save');
  await expect(row(page, 'Old ·')).toContainText('93 BPM');

  for (const leave of [back, browserBack]) {
    await row(page, 'Old ·').tap();
    await field(page, 'BPM').fill('abc');
    await leave(page);
    await expect(row(page, 'Old ·'), 'nothing changed, so nothing is asked').toBeVisible();
    await expect(page).toHaveURL('/');
  }
});

test('a reload asks only while there are changes', async ({ page }) => {
  await openPattern(page);
  await button(page, 'Add beat').tap();
  const asked = [];
  page.on('dialog', (dialog) => dialog.dismiss().then(() => asked.push(dialog.type())));
  await page.evaluate(() => location.reload());
  await expect.poll(() => asked).toEqual(['beforeunload']);

  await button(page, 'Save').tap();
  await expect.poll(async () => (await readStorage(page)).patterns[0].beats).toHaveLength(5);
  await page.reload();
  await expect(field(page, 'Beats')).toHaveValue('5');
  expect(asked).toHaveLength(1);
});

test('a failed save says so, keeps the edits, and can be tried again', async ({ page }) => {
  await openPattern(page, { name: 'Old' });
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
      } catch {
        // Storage has less room than that, so half as much is tried.
      }
    }
  });
  await button(page, 'Add beat').tap();
  await back(page);
  await answer(page, 'Save');
  await expect(notice(page, "Couldn't save. Try again")).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await expect(field(page, 'Beats')).toHaveValue('5');

  await page.evaluate(() => localStorage.removeItem('ballast'));
  await back(page);
  await answer(page, 'Save');
  await expect(row(page, 'Old · 5 beats')).toBeVisible();
});

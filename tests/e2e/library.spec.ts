import { aPattern, aSequence, aLink } from '../builders';
import { button, field, open, sheet, tab } from './support/app';
import { controlsOf, measure } from './support/controls';
import { expectBriefNotice } from './support/editors';
import { longPress, mouseDrag, touchDrag } from './support/gestures';
import { numbered, row, rowAction, swipe } from './support/libraryActions';
import { readRawStorage, readStorage } from './support/storage';
import { expect, test } from './support/test';

const seven = aPattern({ name: 'Seven', beats: 7, bpm: 300, updatedAt: '2020-01-03T12:00:00Z' });
const piece = aSequence([aLink(seven, { repeats: 3 })], { updatedAt: '2020-12-28T12:00:00Z' });
const search = (page) => page.getByRole('searchbox', { name: 'Search' });

test('both tabs describe their rows, and a swipe, a hold or a button offers their actions', async ({
  page,
}) => {
  await open(page, '/', { patterns: [seven], sequences: [piece] });
  await expect(button(page, 'Seven · 7 beats 300 BPM · Edited 3 Jan 2020')).toBeVisible();
  await rowAction(page, 'Seven', 'Duplicate');
  await expect(row(page, 'Seven copy')).toContainText('Edited today');

  await tab(page, 'Sequences').tap();
  await expect(page).toHaveURL('/sequences');
  const uncovered = () => button(page, 'Duplicate').waitFor();
  await longPress(page, row(page, 'Piece'), { until: uncovered });
  await button(page, 'Delete').tap();
  await button(page, 'Cancel').tap();
  await expect(button(page, 'Piece · 3 bars 300 BPM · Edited 28 Dec 2020')).toBeVisible();
  await button(page, 'Actions for Piece').tap();
  await button(page, 'Delete').tap();
  await button(sheet(page, 'Delete “Piece”?'), 'Delete').tap();
  await button(page, 'Create a sequence').dblclick();
  await button(page, 'Back').tap();
  await expect(page).toHaveURL('/sequences');

  const { patterns, sequences } = await readStorage(page);
  expect(patterns.map(({ name }) => name).sort()).toEqual(['Seven', 'Seven copy']);
  expect(sequences).toEqual([]);
});

test('a delete names the sequences that it changes, and Undo puts all back', async ({ page }) => {
  await open(page, '/', { patterns: [seven], sequences: [piece] });
  await rowAction(page, 'Seven', 'Delete');
  await expect(sheet(page)).toContainText('Used in 1 sequence: “Piece”.');
  await button(sheet(page), 'Delete').tap();
  await button(page, 'Undo').tap();
  await expect(row(page, 'Seven')).toContainText('Edited 3 Jan 2020');
  await tab(page, 'Sequences').tap();
  await expect(row(page, 'Piece')).toContainText('3 bars');

  await tab(page, 'Patterns').tap();
  await rowAction(page, 'Seven', 'Delete');
  await button(sheet(page), 'Delete').tap();
  await tab(page, 'Sequences').tap();
  await expect(row(page, 'Piece')).toContainText('Empty sequence');
  await expect(button(page, 'Play Piece')).toBeDisabled();
});

test('a long name has the title to itself, and ends in an ellipsis in its editor', async ({
  page,
}) => {
  const name = 'String Quartet No. 2, II. Allegro molto';
  await open(page, '/', { patterns: [{ ...seven, name }] });
  await button(page, `${name} 7 beats · 300 BPM · Edited 3 Jan 2020`).tap();

  const shown = page.getByRole('main').locator('[aria-hidden]').getByText(name);
  await expect(shown).toHaveCSS('text-overflow', 'ellipsis');
  await field(page, 'Name').tap();
  await expect(field(page, 'Name')).toBeFocused();
  await expect(shown).toHaveCount(0);
});

test('"Edited today" ends at midnight', async ({ page }) => {
  await page.clock.install({ time: '2020-01-03T20:00:00Z' });
  await open(page, '/', { patterns: [seven] });
  await expect(row(page, 'Seven')).toContainText('Edited today');
  await page.clock.fastForward('05:00:00');
  await expect(row(page, 'Seven')).toContainText('Edited yesterday');
});

test('a long list keeps its place, draws few rows while hidden, and shows what was just saved', async ({
  page,
}) => {
  const drawn = page.locator('[aria-label^="Actions for"]');
  await open(page, '/', { patterns: numbered(300) });
  await row(page, 'Grid 1').hover();
  await page.mouse.wheel(0, 69 * 100);
  await row(page, 'Grid 104').hover({ trial: true });
  const place = await row(page, 'Grid 104').boundingBox();

  await tab(page, 'Sequences').tap();
  await tab(page, 'Patterns').tap();
  // A press that commits an entry must not come again when its list does.
  await page.getByRole('textbox').fill('96');
  await row(page, 'Grid 104').tap();
  await button(page, 'Back').hover({ trial: true });
  expect(await drawn.count()).toBeLessThan(40);
  await button(page, 'Back').tap();
  await expect.poll(() => row(page, 'Grid 104').boundingBox()).toEqual(place);

  await search(page).fill('12 grid');
  await row(page, 'Grid 112').tap();
  await field(page, 'Name').fill('Waltz');
  await expectBriefNotice(page, 'Saved', () => button(page, 'Save').tap());
  await button(page, 'Back').tap();
  await expect(row(page, 'Waltz')).toBeInViewport();
  await expect(search(page)).toHaveValue('');
});

test('a row that a search moves up as it is being measured breaks nothing', async ({ page }) => {
  await open(page, '/', { patterns: numbered(40) });
  await search(page).fill('grid 17');
  await search(page).evaluate(async (input) => {
    const type = (text) => (input.select(), document.execCommand('insertText', false, text));
    type('grid');
    // The new rows are noticed in the next frame, and their sizes are reported in a task after it.
    await new Promise((done) => new ResizeObserver(done).observe(input));
    type('grid 8');
  });
  await expect(page.getByText('4 beats')).toHaveCount(4);
  await button(page, 'Clear search').tap();
  await expect(row(page, 'Grid 1')).toBeVisible();
});

test('a row plays, and deleting it stops the sound', async ({ page, ear }) => {
  await open(page, '/', { patterns: [seven] });
  await button(page, 'Play Seven').tap();
  const [first, second] = await ear.waitForOnsets(2);
  expect(second.time - first.time).toBeCloseTo(0.2, 3);

  await rowAction(page, 'Seven', 'Delete');
  await button(sheet(page), 'Delete').tap();
  await expect(page.getByText('No patterns yet. Create your first grid.')).toBeVisible();
  await ear.waitForSilence();
  await expect(button(page, 'Stop')).toBeHidden();
});

test('a preset can be heard without being saved, and is added once', async ({ page, ear }) => {
  await open(page, '/presets');
  await button(page, 'Play Teental').tap();
  await ear.waitForOnsets(1);
  await button(page, 'Add Rupak').dblclick();
  await expect(page).toHaveTitle('Rupak · Aksak');
  await expect(button(page, 'Play')).toBeVisible();
  expect((await readStorage(page)).patterns).toMatchObject([{ name: 'Rupak' }]);
});

test('a mouse swipe opens nothing, and stays on its row as a finger scrolls', async ({ page }) => {
  await open(page, '/', { patterns: numbered(40) });
  await swipe(page, 'Grid 2', mouseDrag);
  await button(page, 'Duplicate').hover({ trial: true });
  await expect(page).toHaveURL('/');

  await expect(async () => {
    await touchDrag(page, [{ x: 150, y: 560 }, { dy: -520 }]);
    await expect(row(page, 'Grid 40')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  const swiped = (await measure(controlsOf(page))).filter(({ swipedAside }) => swipedAside);
  expect(swiped.filter(({ name }) => !/Grid 2\b/.test(name))).toEqual([]);

  await search(page).pressSequentially('grid 17', { delay: 30 });
  await expect(page.getByText('4 beats')).toHaveText(['Grid 17 · 4 beats']);
});

test('names in any script stay text, and search ignores case and marks', async ({ page }) => {
  const names = ['Ādi Tāla', '<img src=x onerror=alert(1)>', '👩‍👩‍👧 Ръченица', 'आदि ताल'];
  const patterns = [...numbered(5), ...[...names, 'سماعي'].map((name) => aPattern({ name }))];
  await open(page, '/', { patterns });
  for (const name of names) await expect(row(page, name)).toBeVisible();
  await expect(page.getByText('سماعي')).toHaveCSS('direction', 'ltr');

  await search(page).fill('tala');
  await expect(page.getByText('4 beats')).toHaveText(['Ādi Tāla · 4 beats']);
  await search(page).fill('waltz');
  await expect(page.getByText('No name matches your search.')).toBeVisible();
});

test('damaged and newer records are reported, hide nothing and keep their bytes', async ({
  page,
}) => {
  const raw = {
    'pattern:cut': '{"version":1,"id":"cu',
    'sequence:newer': JSON.stringify({ ...piece, id: 'newer', version: 99 }),
    settings: '{"version":1,"volume":"loud"}',
  };
  await open(page, '/', { patterns: [seven], raw });
  await expect(page.getByRole('alert')).toHaveText(
    /Couldn't read some settings[^]*Couldn't read 2 saved items/,
  );

  await rowAction(page, 'Seven', 'Duplicate');
  await expect(row(page, 'Seven copy')).toBeVisible();
  expect(await readRawStorage(page)).toMatchObject(raw);
});

test('rows follow a change of appearance that came while they were hidden', async ({ page }) => {
  const colourOf = (text) => text.evaluate((element) => getComputedStyle(element).color);
  await open(page, '/', { patterns: numbered(2) });
  await row(page, 'Grid 1').tap();
  await button(page, 'Save').waitFor();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => colourOf(field(page, 'Name'))).toBe('rgb(243, 241, 236)');

  await button(page, 'Back').tap();
  await expect.poll(() => colourOf(page.getByText(/^Grid 2 ·/))).toBe('rgb(243, 241, 236)');
});

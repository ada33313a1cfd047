import { aPattern } from '../builders';
import { button, enter, field, open, sheet, toggle } from './support/app';
import {
  answer,
  beat,
  expectBriefNotice,
  notice,
  openPattern,
  openPiece,
  openStep,
  row,
  screen,
  step,
  typePassage,
} from './support/editors';
import { readRawStorage, readStorage } from './support/storage';
import { expect, test } from './support/test';

const seven = aPattern({ name: 'Seven', beats: 7 });

async function leavePassageUnadded(page, text) {
  await button(page, 'Type a passage').tap();
  await field(page, 'Passage').fill(text);
  await page.keyboard.press('Escape');
  await sheet(page).waitFor({ state: 'detached' });
}

/** Each is an edit, and what shows that it was made. */
const EDITS = {
  '/': [
    [
      (page) => field(page, 'Name').fill('Mine'),
      (page) => expect(field(page, 'Name')).toHaveValue('Mine'),
    ],
    [(page) => button(page, 'Add beat').tap(), (page) => expect(beat(page, 5)).toBeVisible()],
    [(page) => beat(page, 2).tap(), (page) => expect(beat(page, 2)).toHaveAccessibleName(/strong/)],
    [(page) => enter(page, 'BPM', 93), (page) => expect(field(page, 'BPM')).toHaveValue('93')],
  ],
  '/sequences': [
    [
      (page) => typePassage(page, '7/8 5/8 3/4 '.repeat(100)),
      (page) => expect(screen(page)).toContainText('300 bars'),
    ],
    [
      (page) => openStep(page, 1).then(() => button(page, 'Remove step').tap()),
      (page) => expect(screen(page)).toContainText('299 bars'),
    ],
    [
      (page) => openStep(page, 1).then(() => button(page, 'Move down').tap()),
      (page) => expect(step(page, 1)).toContainText('3/4'),
    ],
    [
      (page) => toggle(page, 'Loop').tap(),
      (page) => expect(toggle(page, 'Loop')).not.toBeChecked(),
    ],
    [
      (page) => leavePassageUnadded(page, '9/8 11/'),
      async (page) => {
        await button(page, 'Type a passage').tap();
        await expect(field(page, 'Passage')).toHaveValue('9/8 11/');
      },
    ],
  ],
};

for (const [tab, edits] of Object.entries(EDITS)) {
  test(`a new record from ${tab} outlives a page that is ended after each kind of edit`, async ({
    context,
  }) => {
    let page = await context.newPage();
    await open(page, tab);
    await button(page, 'New').tap();
    for (const [edit, expectEdit] of edits) {
      const before = await readRawStorage(page);
      await edit(page);
      // It is kept before the page closes, so it owes nothing to a last moment's notice.
      await expect.poll(() => readRawStorage(page)).not.toEqual(before);
      const address = page.url();
      await page.close();
      page = await context.newPage();
      await page.goto(address);
      await expectEdit(page);
    }
    expect(await readStorage(page)).toMatchObject({ patterns: [], sequences: [] });
  });
}

test('the Library offers to continue or discard what a reload cut short', async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await open(page, `/pattern/${seven.id}`, { patterns: [seven] });
  const stored = await readRawStorage(page);
  await button(page, 'Add beat').tap();
  await page.goto('/');
  await expect(row(page, 'Seven · 7 beats')).toBeVisible();
  await button(page, 'Continue Seven').tap();
  await expect(field(page, 'Beats')).toHaveValue('8');
  await button(page, 'Back').tap();
  await answer(page, 'Cancel');

  await page.goto('/');
  await button(page, 'Discard Seven').tap();
  await button(sheet(page), 'Discard').tap();
  await expect.poll(() => readRawStorage(page)).toEqual(stored);
});

test('Save and Back both tell of a passage that is not added yet', async ({ page }) => {
  await openPiece(page, []);
  await leavePassageUnadded(page, '7/8 5/8');
  await button(page, 'Save').tap();
  await expect(notice(page, 'not added yet')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(sheet(page, 'Unsaved changes')).toContainText('keeps it for later');
  await answer(page, 'Save');
  await button(page, 'Continue Piece').tap();
  await button(page, 'Type a passage').tap();
  await button(page, 'Add 2 bars').tap();
  await expectBriefNotice(page, 'Saved', () => button(page, 'Save').tap());
});

test('Undo and Redo work by button and by key, across Save', async ({ page }) => {
  await openPattern(page, { name: 'Old' });
  await expect(button(page, 'Undo')).toBeDisabled();
  await field(page, 'Name').pressSequentially('Very ');
  await button(page, 'Add beat').tap();
  await enter(page, 'BPM', 93);
  await button(page, 'Save').tap();

  await button(page, 'Undo').tap();
  await expect(field(page, 'BPM')).toHaveValue('120');
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Meta+z');
  await expect(field(page, 'Name'), 'a typed name is one edit').toHaveValue('Old');
  await page.keyboard.press('Control+Shift+Z');
  await page.keyboard.press('Control+y');
  await expect(field(page, 'Beats')).toHaveValue('5');
  await button(page, 'Redo').tap();
  await expect(field(page, 'BPM')).toHaveValue('93');
  await expect(button(page, 'Redo')).toBeDisabled();
});

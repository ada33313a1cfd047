import { aLink, aPattern, aSequence } from '../builders';
import { button, closeSheet, enter, field, open, sheet, tab } from './support/app';
import {
  answer,
  expectFlash,
  notice,
  openSequence,
  openStep,
  play,
  row,
  screen,
  steps,
} from './support/editors';
import {
  expectChangeAtJoin,
  expectToHear,
  expectToHearOnly,
  repeated,
  steady,
} from './support/score';
import { readRawStorage, readStorage } from './support/storage';
import { expect, test } from './support/test';

test('"Add step" leads to making a pattern when there is none', async ({ page }) => {
  await open(page, '/sequences');
  await button(page, 'New').tap();
  await expect(screen(page)).toContainText('Empty sequence');
  await expect(button(page, 'Play')).toBeDisabled();

  await button(page, 'Add step').tap();
  await button(page, 'New pattern').tap();
  await enter(page, 'Beats', 5);
  await button(page, 'Back').tap();
  await answer(page, 'Save');
  await expect(steps(page)).toHaveText([/5\/4/]);
  await expect(button(page, 'Play')).toBeEnabled();

  await openStep(page, 1);
  await expectFlash(page, 'Repeats', '0', '1');
  await expectFlash(page, 'Repeats', '×100', '99');
  await closeSheet(page);
  await expect(screen(page)).toContainText('99 bars');
});

test("a step's pattern is edited while the sequence plays, and its draft is kept", async ({
  page,
  ear,
}) => {
  await openSequence(page, [aPattern({ beats: 3, bpm: 300 })], { loop: true });
  await field(page, 'Name').fill('Draft');
  await play(page);
  await openStep(page, 1);
  await row(page, 'Edit pattern').tap();
  await expectChangeAtJoin(ear, {
    before: steady(3, 300),
    edit: () => enter(page, 'BPM', 397),
    after: steady(3, 397),
  });

  await ear.clear();
  await button(page, 'Back').tap();
  await answer(page, 'Save');
  await expect(steps(page)).toContainText([/Playing.*397 BPM/]);
  await expect(field(page, 'Name')).toHaveValue('Draft');
  await expectToHear(ear, steady((await ear.onsets()).length + 2, 397));
});

test('a step whose pattern cannot be read is marked, skipped and kept', async ({ page, ear }) => {
  const [good, damaged] = [aPattern({ beats: 2, bpm: 400 }), aPattern()];
  const sequence = aSequence([good, damaged, good].map((pattern) => aLink(pattern)));
  const raw = { [`pattern:${damaged.id}`]: '{"version":1,"na' };
  await open(page, `/sequence/${sequence.id}`, { patterns: [good], sequences: [sequence], raw });
  await expect(steps(page)).toHaveText([/Bar of 2/, /Unreadable pattern/, /Bar of 2/]);
  await play(page);
  await expectToHearOnly(ear, steady(4, 400));

  await field(page, 'Name').fill('Kept');
  await button(page, 'Save').tap();
  const saved = async () => JSON.parse((await readRawStorage(page))[`sequence:${sequence.id}`]);
  await expect.poll(saved).toMatchObject({ name: 'Kept', sections: sequence.sections });
  expect(await readRawStorage(page)).toMatchObject(raw);
});

test('step 2,001 is refused, whether picked or typed', async ({ page }) => {
  await openSequence(page, repeated(1999, aPattern()));
  await button(page, 'Type a passage').tap();
  await field(page, 'Passage').fill('3/4 5/8');
  await expect(notice(page, 'A sequence holds up to 2,000 steps.')).toContainText('5/8');
  await field(page, 'Passage').fill('3/4');
  await button(page, 'Add 1 bar').tap();
  await expect(button(page, 'Reorder step 2000')).toBeInViewport();

  await button(page, 'Add step').tap();
  await expect(notice(page, 'A sequence holds up to 2,000 steps.')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await expect(screen(page)).toContainText('2,000 bars');
});

test('typed bars belong to their sequence, and Discard leaves nothing', async ({ page }) => {
  async function typeAndLeave(choice) {
    await tab(page, 'Sequences').tap();
    await button(page, 'New').tap();
    await button(page, 'Type a passage').tap();
    await field(page, 'Passage').fill('q=126 3/16 7/65');
    await expect(notice(page, '7/65')).toBeVisible();
    await expect(button(page, 'Add bars')).toBeDisabled();
    await field(page, 'Passage').fill('♩=126 3/16; 2/8 × 2 | 3/16');
    await button(page, 'Add 4 bars').tap();
    await button(page, 'Back').tap();
    await answer(page, choice);
    await tab(page, 'Patterns').tap();
    await expect(screen(page)).toContainText('No patterns yet');
  }

  await open(page, '/');
  await typeAndLeave('Discard');
  await expect.poll(() => readRawStorage(page)).toEqual({});

  await typeAndLeave('Save');
  const [{ sections }] = (await readStorage(page)).sequences;
  expect(sections).toMatchObject([{ steps: [{ repeats: 1 }, { repeats: 2 }, { repeats: 1 }] }]);
});

import { aLink, aMark, aPattern, aSequence, aStep } from '../builders';

import { button, closeSheet, enter, field, open, option, sheet, toggle } from './support/app';
import {
  expectBriefNotice,
  notice,
  openPiece,
  openStep,
  play,
  row,
  steps,
  typePassage,
} from './support/editors';
import { expectToHearOnly, ramped, steady } from './support/score';
import { expect, test } from './support/test';

const at = (start, fields) => ({ tempo: [aMark({ start, pulse: '1/4', ...fields })] });
const addBars = (page) => row(page, 'Add \\d+ bar').tap();
const back = (page) => button(sheet(page), 'Back').tap();

async function openPage(page, number, name) {
  await openStep(page, number);
  await row(sheet(page), name).tap();
}

test('a removed bar hands its tempo on, and a moved one takes the tempo where it lands', async ({
  page,
  ear,
}) => {
  await openPiece(page, []);
  await typePassage(page, 'q=60 2/4 q=160 5/8 4/4 3/4 q=100 4/4 1/4');
  await openPage(page, 2, 'Remove step');
  await openStep(page, 5);
  // On its way the bar passes into the first tempo, which must leave no trace.
  for (const way of ['up', 'up', 'up', 'up', 'down', 'down'])
    await button(page, `Move ${way}`).tap();
  await closeSheet(page);
  await play(page);
  await expectToHearOnly(ear, [...steady(2, 60), ...steady(8, 160), ...steady(4, 100)]);

  await button(page, 'Undo').tap();
  await expect(steps(page)).toHaveText([/2\/4/, /4\/4/, /3\/4/, /4\/4/, /1\/4.*100/]);
});

test('typed bars go on from the tempo and the note reached', async ({ page, ear }) => {
  await openPiece(page, []);
  for (const text of ['e=200 7/8', '5/8', '>320 2/8x4', '3/8']) await typePassage(page, text);
  await play(page);
  await expectToHearOnly(ear, [...steady(12, 200), ...ramped(8, [200, 320]), ...steady(3, 320)]);
});

test('bar 30 of 64 is replaced, and a bar inserted there, in four taps each', async ({ page }) => {
  await openPiece(page, [aStep('7/8', { repeats: 64, ...at(120) })]);
  await openPage(page, 1, 'Metre');
  await enter(page, 'Metre', '5/8');
  await enter(page, 'Bar', 30);
  await closeSheet(page);
  await expect(steps(page)).toHaveText([/7\/8.*×29/, /^30.*5\/8/, /^31.*7\/8.*×34/]);

  await openPage(page, 2, 'Insert before');
  await field(page, 'Passage').fill('3/4');
  await addBars(page);
  await expect(steps(page)).toHaveText([/7\/8/, /^30.*3\/4.*120/, /^31.*5\/8/, /^32.*7\/8/]);

  await openPage(page, 4, 'Metre');
  await field(page, 'Metre').fill('6/0');
  await button(page, 'Done').tap();
  await expect(notice(page, '6/0')).toBeVisible();
  await enter(page, 'Metre', '6/8');
  await back(page);
  await expect(row(page, 'Metre')).toContainText('6/8');
  await closeSheet(page);
  await expect(steps(page)).toHaveText([/7\/8/, /3\/4/, /5\/8/, /6\/8/]);
});

test('a bar goes into the middle of a repeating step in four taps', async ({ page }) => {
  await openPiece(page, [aStep('7/8', { repeats: 64, ...at(120) })]);
  await openPage(page, 1, 'Insert before');
  await enter(page, 'Before bar', 30);
  await enter(page, 'Passage', '3/4');
  await expect(steps(page)).toHaveText([/7\/8.*×29/, /^30.*3\/4.*120/, /^31.*7\/8.*×35/]);
  await expect(sheet(page)).toBeHidden();
});

test('inside a ritardando, the tempo page edits that ritardando', async ({ page, ear }) => {
  await openPiece(page, []);
  await typePassage(page, 'q=240>120 2/4 2/4 2/4 2/4 a tempo 2/4');
  await openPage(page, 3, 'Tempo');
  await button(page, 'Increase Start BPM').tap();
  await enter(page, 'From bar', 2);
  await enter(page, 'From beat', 2);
  await button(page, 'Decrease Until bar').tap();
  await toggle(page, 'Tempo change across bars').tap();
  await toggle(page, 'Tempo change across bars').tap();
  await expect(field(page, 'End BPM')).toHaveValue('120');
  await closeSheet(page);
  await play(page);
  const ritardando = [...ramped(3, [241, 120]), ...steady(2, 120)];
  await expectToHearOnly(ear, [...steady(3, 241), ...ritardando, ...steady(2, 241)]);
});

test('a ritardando keeps its speed when it is counted in another note', async ({ page }) => {
  await openPiece(page, [aStep('4/4', at(120)), aStep('6/8', { tempo: [aMark({ to: 60 })] })]);
  await openPage(page, 2, 'Tempo');
  await row(page, 'Note that BPM counts').tap();
  await option(page, 'eighth note').tap();
  await closeSheet(page);
  await expect(steps(page)).toHaveText([/120/, /♪ = 240 → 120/]);
});

test('a modulation is chosen by its notes, and refused where it leaves the limits', async ({
  page,
}) => {
  await openPiece(page, [aStep('4/4', at(120)), aStep('3/4')]);
  const note = (side, name) => option(page.getByRole('radiogroup', { name: side }), name);
  await openPage(page, 2, 'Tempo');
  await option(page, 'Modulation').tap();
  await note('Old note', 'sixteenth note').tap();
  await expect(notice(page, 'more than 400')).toBeVisible();
  await expect(sheet(page)).toContainText('= 120)');
  await note('New note', 'sixteenth note').tap();
  await enter(page, 'Old note tuplet', 5);
  await closeSheet(page);
  await expect(steps(page)).toHaveText([/120/, /150/]);
});

test('looking at a bar splits nothing, and each tap on a stepper is one Undo', async ({ page }) => {
  const tempo = [aMark({ start: 120 }), aMark({ bar: 3, start: 90 })];
  await openPiece(page, [aStep('4/4', { repeats: 4, tempo })]);
  await openPage(page, 1, 'Beats and accents');
  await row(page, 'This bar').tap();
  await back(page);
  for (const way of ['Decrease', 'Increase', 'Increase'])
    await button(page, `${way} Repeats`).tap();
  await closeSheet(page);
  await button(page, 'Undo').tap();
  await expect(steps(page)).toHaveText([/90 at bar 4.*×4/]);

  await openPage(page, 1, 'Beats and accents');
  await button(page, 'Increase Bar').tap();
  await row(page, 'This bar').tap();
  await enter(page, 'Beats', 6);
  await button(page, 'Remove beat').tap();
  await closeSheet(page);
  await openPage(page, 3, 'Mark, number');
  await button(page, 'Split the step').tap();
  await field(page, 'Rehearsal mark').fill('B');
  await closeSheet(page);
  await expect(steps(page)).toHaveText([/4\/4/, /5\/4/, /4\/4.*120/, /B.*90/]);
});

test('a link becomes the step’s own, which can be saved as a pattern', async ({ page }) => {
  const waltz = aPattern({ name: 'Waltz', beats: 3, bpm: 150 });
  const piece = aSequence([aLink(waltz), aLink(waltz, at(90))], { name: 'Dance' });
  const stored = { patterns: [waltz], sequences: [piece, aSequence([aLink(waltz)])] };
  await open(page, `/sequence/${piece.id}`, stored);
  await openPage(page, 1, 'Beats and accents');
  await expect(sheet(page)).toContainText('used in 2 sequences');
  await row(page, 'This step only').tap();
  await button(page, 'Add beat').tap();
  await row(page, 'Save as a pattern').tap();
  await expectBriefNotice(page, '“Four” is in the Library', () =>
    enter(page, 'Pattern name', 'Four'),
  );
  await back(page);
  await button(page, 'Insert after').tap();
  await row(page, 'A saved pattern').tap();
  await row(sheet(page), 'Four').tap();
  await expect(steps(page)).toHaveText([/4\/4.*150/, /Four.*150/, /Waltz.*90/]);

  await openPage(page, 3, 'Edit pattern');
  await expect(field(page, 'Beats')).toHaveValue('3');
  await expect(page.getByText('In “Dance”, a tempo mark overrides')).toBeVisible();
});

test('a piece gets a pickup, a number, a mark and a repeat with an ending', async ({ page }) => {
  await openPiece(page, [aStep('1/4', at(100)), aStep('4/4'), aStep('3/4')]);
  await openPage(page, 1, 'Mark, number');
  await toggle(page, 'Pickup').tap();
  await enter(page, 'Bar number', 142);
  await closeSheet(page);
  await openPage(page, 2, 'Mark, number');
  await field(page, 'Rehearsal mark').fill('K');
  await button(page, 'Start a section here').tap();
  await button(page, 'Increase Times played').tap();
  await closeSheet(page);
  await openPage(page, 3, 'Mark, number');
  await page.getByRole('checkbox', { name: 'Pass 2' }).tap();
  await closeSheet(page);
  await expect(steps(page)).toHaveText([/pickup/, /^142.*K/, /^143.*pass 1/]);
});

import { aMark, aSection, aStep } from '../builders';
import { button, enter, field, open, tab, toggle } from './support/app';
import {
  handle,
  listRows,
  openPiece,
  play,
  row,
  screen,
  steps,
  typePassage,
} from './support/editors';
import { touchDrag } from './support/gestures';
import { expectChangeAtJoin, expectToHear, loudest, steady } from './support/score';
import { expect, test } from './support/test';

const sectionHandle = (page, number) => button(page, `Reorder section ${number}`);
const at = (start) => ({ tempo: [aMark({ start, pulse: '1/4' })] });

test('a song with a vamp and endings takes one paste and five taps, and waits for Go', async ({
  page,
  ear,
}) => {
  const song = `Intro: q=397 (2/4 3/8)cue
    Verse: [A] |: 2/4 |1 3/8 :|2 1/2
    Chorus: bar 142 (1/4 2/8)x2
    Bridge: q=133.7 2/16
    Coda: Tempo I 3/4`;
  await open(page, '/');
  await tab(page, 'Sequences').tap();
  await button(page, 'New').tap();
  await button(page, 'Type a passage').tap();
  await expect(field(page, 'Passage')).toBeFocused();
  await page.keyboard.insertText(song);
  await button(page, 'Add 9 bars').tap();
  await play(page);

  await expect(row(page, 'Intro')).toContainText(/pass \d+, until Go/);
  await expect(row(page, '2/4, bar 3, rehearsal mark A')).toBeVisible();
  await expect(row(page, '1/2, bar 5, pass 2')).toBeVisible();
  await expect(row(page, '1/4, bar 142')).toBeVisible();

  const [halves, quarters, eighths] = [2, 4, 8].map(
    (unit) => (count) => steady(count, (397 * unit) / 4),
  );
  const verse = [quarters(2), eighths(3), quarters(2), halves(1)];
  const chorus = [quarters(1), eighths(2), quarters(1), eighths(2)];
  await expectChangeAtJoin(ear, {
    before: [quarters(2), eighths(3)].flat(),
    edit: () => button(page, 'Go').tap(),
    after: [...verse, ...chorus, steady(2, 4 * 133.7), quarters(3)].flat(),
  });
});

test('a count-in stops where the pickup enters, and the downbeat follows', async ({
  page,
  ear,
}) => {
  await openPiece(page, [], { settings: { countInBars: 1 } });
  await typePassage(page, 'q=100 pickup 1/8 3/4');
  await expect(steps(page)).toHaveText([/^1\/8pickup♩ = 100/, /^13\/4/]);
  await play(page);

  const onsets = await expectToHear(ear, [0.6, 0.6, 0.3, 0.3, 0.6]);
  expect(loudest(onsets.slice(3)), 'of the pickup and the two beats after it').toEqual([2]);
});

test('a section dragged by touch while another plays is heard next, whole and at its tempo', async ({
  page,
  ear,
}) => {
  await openPiece(
    page,
    [
      aSection([aStep('3/4', at(397))], { name: 'Vamp', plays: 'cue' }),
      aSection([aStep('2/4', at(300)), aStep('1/4')], { name: 'Verse' }),
      aSection([aStep('1/8', at(133.7)), aStep('2/16')], { name: 'Chorus', plays: 2 }),
    ],
    { loop: true },
  );
  await play(page);
  await touchDrag(page, [sectionHandle(page, 3), sectionHandle(page, 2)]);
  await expect(listRows(page)).toContainText([
    'Vamp',
    '3/4',
    'Chorus',
    '1/8',
    '2/16',
    'Verse',
    '2/4',
    '1/4',
  ]);

  const chorus = [...steady(1, 2 * 133.7), ...steady(2, 4 * 133.7)];
  await expectChangeAtJoin(ear, {
    before: steady(3, 397),
    edit: () => button(page, 'Go').tap(),
    after: [...chorus, ...chorus, ...steady(2, 300)],
  });
});

test('steps are dragged into folded and empty sections, and a sheet edits each section', async ({
  page,
}) => {
  const expectRows = (...texts) =>
    expect(listRows(page)).toHaveText(texts.map((text) => RegExp(text)));
  await openPiece(page, [aSection([aStep('3/4')]), aSection([aStep('5/8')], { name: 'Verse' })]);

  await button(page, 'Fold Verse').tap();
  await expectRows('Section 1', '3/4', 'Verse1 bar');
  await touchDrag(page, [handle(page, 1), sectionHandle(page, 2)]);
  await expectRows('Section 1empty', 'Verse', '5/8', '3/4');
  await touchDrag(page, [handle(page, 1), sectionHandle(page, 2)]);
  await expectRows('Section 1', '5/8', 'Verse', '3/4');

  await row(page, 'Section 1').tap();
  await field(page, 'Section name').pressSequentially('Last one');
  await enter(page, 'Times played', 3);
  await toggle(page, 'Repeat until Go').tap();
  await toggle(page, 'Repeat until Go').tap();
  await button(page, 'Move down').tap();
  await button(page, 'Duplicate').tap();
  await expectRows('Verse', '3/4', 'Last one3 times', '5/8', 'Last one3 times', '5/8');
  await expect(screen(page)).toContainText('3 bars · 0:09');

  await row(page, 'Last one').first().tap();
  await button(page, 'Join to above').tap();
  await row(page, 'Last one').tap();
  await button(page, 'Remove section').tap();
  await expectRows('Verse', '3/4', '5/8');
});

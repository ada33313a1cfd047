import { aGrid, aLayer, aMark, aPattern } from '../builders';
import { typed } from '../passages';
import { button, closeSheet, enter, field, option, sheet, toggle } from './support/app';
import {
  expectFlash,
  notice,
  openPattern,
  openPiece,
  openSequence,
  play,
  row,
  screen,
} from './support/editors';
import { watch } from './support/eye';
import {
  atSpeed,
  expectChangeAtJoin,
  expectToHear,
  expectToHearOnly,
  ramped,
  steady,
} from './support/score';
import { readRawStorage } from './support/storage';
import { expect, test } from './support/test';

const player = true;

/** Fills in the Practice sheet from the top: `true` turns a switch on. */
async function setAids(page, aids) {
  await button(page, 'Practice options').tap();
  for (const [name, value] of Object.entries(aids)) {
    await (value === true ? toggle(page, name).tap() : enter(sheet(page), name, value));
  }
  await closeSheet(page);
}

async function silence(page, ear) {
  await button(page, 'Stop').tap();
  await ear.waitForSilence(0.1);
  await ear.clear();
}

test('a practice speed or a typed tempo applies from the next beat, and saves nothing', async ({
  page,
  ear,
}) => {
  await openPattern(page, { beats: 20, bpm: 300 }, { player });
  const stored = await readRawStorage(page);
  await play(page);

  await expectChangeAtJoin(ear, {
    before: steady(1, 300),
    edit: () => enter(page, 'Practice speed', 165),
    after: steady(4, 495),
  });
  await expect(page.getByTestId('live-bpm')).toHaveText('495');

  await silence(page, ear);
  await play(page);
  await row(page, 'Tempo').tap();
  await expectChangeAtJoin(ear, {
    before: steady(1, 495),
    edit: () => enter(page, 'BPM', '233,7'),
    after: steady(3, 233.7),
  });
  await expectFlash(page, 'BPM', '5', '20');
  await expect(page.getByTestId('live-bpm')).toHaveText('20');
  await row(page, 'Back to 300').tap();
  await expect(page.getByTestId('live-bpm')).toHaveText('300');
  expect(await readRawStorage(page)).toEqual(stored);
});

test('Click on thins a rachenitsa out or divides it, and a tap mutes its layer', async ({
  page,
  ear,
}) => {
  const { beats, groups } = aGrid('2+2+3/8');
  await openPattern(page, { beats, groups, bpm: 397, layers: [aLayer({ hits: 5 })] }, { player });
  await toggle(page, 'Layer 1, 5 wood').tap();
  const levels = {
    Groups: [2, 2, 3],
    Bars: [7],
    '2 and 4': [7],
    Beats: [1, 1],
    3: [1 / 3, 1 / 3, 1 / 3],
  };

  for (const [level, gaps] of Object.entries(levels)) {
    await button(page, 'Practice options').tap();
    await option(page, level).tap();
    await closeSheet(page);
    await play(page);
    await expectToHear(
      ear,
      gaps.map((gap) => (gap * 60) / 397),
    );
    await silence(page, ear);
  }
  await button(page, 'Back').tap();
  await row(page, 'Play Bar of 7').tap();
  await expect(screen(page)).toContainText('Click on beats · Layer 1 muted');
});

test('a start at any bar plays what a run from the top would play there', async ({ page, ear }) => {
  const bar = aPattern({ beats: 2, ramp: [300, 380] });
  const slowing = { repeats: 4, tempo: [aMark({ to: 260, curveType: 'sCurve' })] };
  await openSequence(page, [bar, [bar, slowing], bar], { player, carryTempo: true });
  await setAids(page, { 'Start at bar': 4 });
  await expect(screen(page)).toContainText('From bar 4');
  await play(page);

  await expectToHearOnly(ear, [
    ...ramped(8, [380, 260], 'sCurve').slice(4),
    ...ramped(2, [260, 340]),
  ]);
});

test('a skip reaches the next step at the next bar line', async ({ page, ear }) => {
  const parts = [300, 397].map((bpm) => [aPattern({ beats: 3, bpm }), { repeats: 99 }]);
  await openSequence(page, parts, { player });
  await play(page);

  await expectChangeAtJoin(ear, {
    before: steady(3, 300),
    edit: () => button(page, 'Skip to next step').tap(),
    after: steady(4, 397),
  });
  await expect(screen(page)).toContainText('Step 2/2');
});

test('the speed trainer climbs to its target, and holds it', async ({ page, ear }) => {
  await openPattern(page, { beats: 1 }, { player });
  await setAids(page, { 'Speed trainer': true, Start: 380, Target: 392, 'Change by': 5, Every: 2 });
  await expect(screen(page)).toContainText('Trainer 380 → 392 BPM');
  await play(page);

  await expectToHear(
    ear,
    [380, 380, 385, 385, 390, 390, 392, 392, 392].map((bpm) => 60 / bpm),
  );
});

test('the gap trainer hides sound and light, and returns on time', async ({ page, ear }) => {
  await openPattern(page, { beats: 2, bpm: 397 }, { player });
  await setAids(page, { 'Gap trainer': true, 'Bars heard': 1, 'Bars silent': 3 });
  const eye = await watch(page);
  await play(page);

  await expectToHear(
    ear,
    [1, 7, 1].map((beats) => (beats * 60) / 397),
  );
  await eye.expectRun(({ beat }) => beat, [2, 0, 1, 2, 0]);
  await eye.expectRun(({ ball }) => ball === 'hidden', [false, true, false]);
});

test('bars 5–8 of a ritardando loop from 70% to 100%, and nothing stored changes', async ({
  page,
  ear,
}) => {
  const bar = aPattern({ beats: 2, beatUnit: 8, pulse: '1/4', bpm: 400 });
  const slowing = { repeats: 8, tempo: [aMark({ start: 400, to: 320 })] };
  await openSequence(
    page,
    [
      [bar, { repeats: 2 }],
      [bar, slowing],
    ],
    { player, settings: { countInBars: 1 } },
  );
  const stored = await readRawStorage(page);
  await setAids(page, {
    'Loop bars': true,
    'From bar': 5,
    'To bar': 8,
    'Speed trainer': true,
    Start: 70,
    Target: 100,
    'Change by': 10,
  });
  await expect(screen(page)).toContainText('Trainer 70 → 100% · Looping bars 5–8');
  await play(page);

  const range = ramped(16, [400, 320])
    .slice(4, 12)
    .map((quarter) => quarter / 2);
  const countIn = atSpeed(70, [range[0], range[0]]);
  const passes = [70, 80, 90, 100, 100].flatMap((percent) => atSpeed(percent, range));
  await expectToHear(ear, [...countIn, ...passes]);
  await button(page, 'Stop').tap();
  expect(await readRawStorage(page)).toEqual(stored);
});

test('practice fields read what people type, and say what they refuse', async ({ page }) => {
  await openSequence(page, [[aPattern(), { repeats: 12 }]], { player });
  for (const typed of ['65', '65%', ' 65,0 ']) {
    await enter(page, 'Practice speed', 100);
    await enter(page, 'Practice speed', typed);
    await expect(page.getByTestId('live-bpm')).toHaveText('78');
  }
  await expectFlash(page, 'Practice speed', '500', '200%');
  await expectFlash(page, 'Practice speed', '3', '25%');

  await button(page, 'Practice options').tap();
  await toggle(page, 'Loop bars').tap();
  await enter(page, 'From bar', 8);
  await enter(page, 'To bar', 5);
  await expect(field(page, 'From bar')).toHaveValue('5');
  await expect(field(page, 'To bar')).toHaveValue('8');
  await expectFlash(page, 'To bar', '40', '12');
  await expect(notice(page, 'The last bar is 12')).toBeVisible();
  await enter(page, 'From bar', 9);
  await enter(page, 'To bar', 8);
  await enter(page, 'From bar', 5);
  await expect(page.getByText('Looping bars 5–8')).toBeAttached();

  await toggle(page, 'Speed trainer').tap();
  await expectFlash(page, 'Change by', '0', '5');
  await expect(notice(page, 'The change must be above 0')).toBeVisible();

  await button(page, 'Play as written').tap();
  await closeSheet(page);
  await expect(field(page, 'Practice speed')).toHaveValue('100%');
});

test('a missing bar number names the nearest, and a double one means the next', async ({
  page,
}) => {
  const { sections } = typed('4/4x4 bar 142 3/4x2 bar 1 5/8x4');
  await openPiece(page, sections, { player });
  await button(page, 'Practice options').tap();
  await enter(page, 'Start at bar', 7);
  await expect(notice(page, 'No bar 7. The nearest is 4')).toBeVisible();
  await button(page, 'Increase Start at bar').tap();
  await expect(field(page, 'Start at bar')).toHaveValue('142');
  await enter(page, 'Start at bar', 2);
  await expect(field(page, 'Start at step')).toHaveValue('3');
});

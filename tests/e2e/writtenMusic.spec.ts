import { aLayer, aPattern } from '../builders';
import { button, field, open, option, sheet, tab, toggle } from './support/app';
import {
  beat,
  openPattern,
  openPiece,
  openSequence,
  play,
  row,
  screen,
  steps,
  typePassage,
} from './support/editors';
import {
  divided,
  expectToHear,
  expectToHearOnly,
  gapsBetween,
  loudest,
  ramped,
  repeated,
  steady,
} from './support/score';
import { expect, test } from './support/test';

/** Opens the Library, and counts in the page each touch, and each value typed, from then on. */
async function countTaps(page, stored) {
  await open(page, '/', stored);
  const taps = await page.evaluateHandle(() => {
    const counted = [];
    for (const type of ['pointerdown', 'input'])
      addEventListener(type, () => counted.push(type), true);
    return counted;
  });
  return () => taps.evaluate(({ length }) => length);
}

test.describe('from the Library to sound', () => {
  test('30 bars of mixed metre take one paste and at most 5 taps', async ({ page, ear }) => {
    const taps = await countTaps(page);
    await tab(page, 'Sequences').tap();
    await button(page, 'New').tap();
    await button(page, 'Type a passage').tap();
    await expect(field(page, 'Passage')).toBeFocused();
    await page.keyboard.insertText(`q=400 ${'3/16 2/16x2 1/8 2+3/16 1/16 | '.repeat(5)}`);
    await button(page, 'Add 30 bars').tap();
    await play(page);

    const sixBars = [...steady(7, 1600), ...steady(1, 800), ...steady(6, 1600)];
    const onsets = await expectToHear(ear, repeated(5, sixBars));
    expect(loudest(onsets.slice(0, 14))).toEqual([1, 4, 6, 8, 9, 14]);
    expect(await taps()).toBeLessThanOrEqual(1 + 5);
  });

  test('a ritardando over 8 bars takes at most 12 taps', async ({ page, ear }) => {
    const taps = await countTaps(page, {
      patterns: [aPattern({ name: 'March', beats: 2, bpm: 400 })],
    });
    await tab(page, 'Sequences').tap();
    await button(page, 'New').tap();
    await button(page, 'Add step').tap();
    await row(sheet(page), 'March').tap();
    await row(steps(page), 'March').tap();
    await field(page, 'Repeats').fill('8');
    await row(sheet(page), 'Tempo').tap();
    await toggle(page, 'Tempo change across bars').tap();
    await field(page, 'End BPM').fill('320');
    await button(page, 'Done').tap();
    await play(page);

    await expectToHear(ear, ramped(16, [400, 320]));
    await expect(steps(page)).toContainText(['♩ = 400 → 320']);
    expect(await taps()).toBeLessThanOrEqual(12);
  });

  test('5 against 4 takes at most 8 taps', async ({ page, ear }) => {
    const taps = await countTaps(page, { settings: { defaultBpm: 240 } });
    await button(page, 'New').tap();
    await row(page, 'Layers').tap();
    await button(page, 'Add layer').tap();
    await expect(option(page, 'Polyrhythm')).toBeChecked();
    await field(page, 'Hits').fill('5');
    await button(page, 'Done').tap();
    await play(page);

    await expectToHear(ear, gapsBetween([0, 0.25, 0.5, 0.75, 1, 0.2, 0.4, 0.6, 0.8]));
    expect(await taps()).toBeLessThanOrEqual(8);
  });

  test('Adi tāla takes 3 taps', async ({ page, ear }) => {
    const taps = await countTaps(page);
    await button(page, 'Presets').tap();
    await button(page, 'Add Adi tāla').tap();
    await play(page);

    const kriyas = ['clap', 'finger', 'finger', 'finger', 'clap', 'wave', 'clap', 'wave'];
    for (const [index, kriya] of kriyas.entries()) {
      await expect(beat(page, index + 1)).toHaveAccessibleName(RegExp(kriya));
    }
    await expectToHear(ear, steady(1, Number(await field(page, 'BPM').inputValue())));
    expect(await taps()).toBe(3);
  });
});

test('the keys type at the caret and leave the keyboard open, and a mistake adds nothing', async ({
  page,
}) => {
  await openPiece(page, []);
  await button(page, 'Type a passage').tap();
  const passage = field(page, 'Passage');
  await expect(passage).toBeFocused();
  await page.keyboard.type('223');
  await button(page, 'Slash').tap();
  await page.keyboard.type('8');
  await expect(sheet(page).getByRole('alert')).toContainText('“223/8” (bar 1)');
  await expect(button(page, 'Add bars')).toBeDisabled();

  await page.keyboard.press('Home');
  for (const press of ['tap', 'click']) {
    await page.keyboard.press('ArrowRight');
    await button(page, 'Plus')[press]();
  }
  await page.keyboard.press('Home');
  await button(page, 'Eighth note').tap();
  await button(page, 'Equals').tap();
  await page.keyboard.type('200 ');
  await expect(passage).toHaveValue('e=200 2+2+3/8');
  await expect(passage).toBeFocused();
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(
    /♪ = 200.*7\/8.*2\+2\+3/,
  );

  await button(page, 'Done').tap();
  await expect(steps(page)).toContainText([/7\/8.*♪ = 200/]);
});

test('a typed modulation follows the music before it, in any beat unit', async ({ page, ear }) => {
  await openPiece(page, []);
  await typePassage(page, 'q=120 2/6');
  await typePassage(page, '4/12 5/32 e3=e 2/4');
  await play(page);

  const before = [...repeated(2, 1 / 3), ...repeated(4, 1 / 6), ...repeated(5, 0.0625)];
  await expectToHearOnly(ear, [...before, ...steady(2, 180)]);
});

test('the pulse sets the length of a beat, and a fermata multiplies it', async ({ page, ear }) => {
  await openSequence(
    page,
    [
      aPattern({ beats: 2, beatUnit: 8, pulse: '1/4' }),
      aPattern({ beats: [{}, { hold: 2.5, subdivisions: 2 }, {}], beatUnit: 16, pulse: '1/4' }),
      aPattern({ beats: 3, beatUnit: 8, pulse: '3/8', bpm: 50 }),
    ],
    { carryTempo: true, loop: true },
  );
  await expect(steps(page)).toContainText(['♩ = 120', '♩ = 120', '♩. = 120']);
  await play(page);

  const held = divided([2.5 * 0.125], 2);
  await expectToHear(ear, [0.25, 0.25, 0.125, ...held, 0.125, ...repeated(3, 0.5 / 3)]);
});

test('a polyrhythm follows the tempo curve and a fermata', async ({ page, ear }) => {
  await openPattern(page, { beats: [{}, { hold: 2 }], ramp: [200, 400], layers: [aLayer()] });
  await play(page);

  const [one, two] = [60 / 200, 2 * (60 / 300)];
  await expectToHear(ear, [(one * 2) / 3, one / 3, two / 3, (two * 2) / 3]);
});

test('a polymetre runs on across repeats, and restarts with each step', async ({ page, ear }) => {
  const layers = [aLayer({ kind: 'polymetre', accents: ['strong', 'muted', 'muted'] })];
  const bar = aPattern({ beats: repeated(2, { accent: 'muted' }), bpm: 400, layers });
  await openSequence(page, [[bar, { repeats: 2 }], bar], { loop: true });
  await play(page);

  await expectToHear(
    ear,
    [3, 1, 2, 3].map((beats) => beats * 0.15),
  );
});

test.describe('at full volume under three layers', () => {
  const layers = ['click', 'wood', 'high'].map((sound) =>
    aLayer({ sound, accents: repeated(20, 'strong') }),
  );
  const loud = { player: true, settings: { volume: 1 } };

  test('the shortest beat plays on without clipping, and can be stopped', async ({ page, ear }) => {
    const beats = repeated(20, {
      accent: 'strong',
      subdivisions: 9,
      subAccents: repeated(9, 'strong'),
    });
    await openPattern(page, { beats, layers, beatUnit: 16, pulse: '3/4', bpm: 400 }, loud);
    await play(page);

    const [first] = await ear.waitForOnsets(1);
    const pastTheReserve = first.time + 3;
    await ear.waitForTime(pastTheReserve);
    const lastSound = ({ lastSoundFrame, sampleRate }) => lastSoundFrame / sampleRate;
    await expect.poll(() => ear.report().then(lastSound)).toBeGreaterThan(pastTheReserve);
    await button(page, 'Stop').tap();
    expect((await ear.waitForSilence(0.1)).peak).toBeLessThanOrEqual(1);
  });

  test('the longest beat plays on without clipping', async ({ page, ear }) => {
    await openPattern(
      page,
      { beats: [{ hold: 8 }], layers, beatUnit: 2, pulse: '1/16', bpm: 20 },
      loud,
    );
    await play(page);

    const [first] = await ear.waitForOnsets(1);
    const { onsets, peak } = await ear.waitForTime(first.time + 3);
    expect(onsets).toHaveLength(1);
    expect(peak).toBeLessThanOrEqual(1);
    await expect(button(page, 'Pause')).toBeVisible();
    await expect(screen(page)).toContainText('Bar 1');
  });
});

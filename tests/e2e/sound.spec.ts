import { aPattern } from '../builders';
import { button, enter, openPlayer } from './support/app';
import { openPattern, openSequence, play, screen } from './support/editors';
import {
  divided,
  expectChangeAtJoin,
  expectToHear,
  expectToHearOnly,
  lengthOf,
  loudest,
  ramped,
  repeated,
  steady,
} from './support/score';
import { expect, test } from './support/test';

const RAMP = [233.3, 397];
const CURVES = [['linear'], ['easeIn'], ['easeOut'], ['sCurve'], ['custom', 0.37]];

for (const sampleRate of [44_100, 48_000]) {
  test.describe(`at ${sampleRate} Hz`, () => {
    test.use({ earOptions: { sampleRate } });

    test('all five curves and odd tempos are right to one sample', async ({ page, ear }) => {
      await openSequence(page, [
        ...CURVES.map(([curveType, curveTension = 0]) =>
          aPattern({ beats: 3, subdivisions: 2, ramp: RAMP, curveType, curveTension }),
        ),
        aPattern({ beats: 2, subdivisions: 7, bpm: 133.7 }),
        aPattern({ beats: 3, subdivisions: 3, bpm: 397 }),
      ]);
      await play(page);

      await expectToHearOnly(ear, [
        ...CURVES.flatMap((curve) => divided(ramped(3, RAMP, ...curve), 2)),
        ...divided(steady(2, 133.7), 7),
        ...divided(steady(3, 397), 3),
      ]);
      expect(await ear.report()).toMatchObject({ sampleRate });
      await expect(button(page, 'Play')).toBeVisible();
    });
  });
}

test('20 beats of 9 at 400 BPM sound every click, and keep going', async ({ page, ear }) => {
  await openPattern(page, { beats: 20, subdivisions: 9, bpm: 400 }, { player: true });
  await play(page);

  const onsets = await expectToHear(ear, divided(steady(22, 400), 9));
  expect(loudest(onsets)).toEqual([1, 181]);
});

test.describe('on a device that takes 300 ms to wake', () => {
  test.use({ earOptions: { resumeDelayMs: 300 } });

  test('the first click is whole and the first interval exact', async ({ page, ear }) => {
    await openPattern(page, { beats: 2, bpm: 397 });
    await play(page);

    const [first, , third] = await expectToHear(ear, steady(2, 397));
    expect(first.peak).toBeCloseTo(third.peak, 5);
    expect(first.pitch).toBe(third.pitch);
  });
});

test('bars, steps and loop passes of one beat join exactly', async ({ page, ear }) => {
  const [a, b, c] = [400, 397, 380].map((bpm) => aPattern({ beats: 1, bpm }));
  await openSequence(page, [[a, { repeats: 2 }], b, a, c], { loop: true });
  await play(page);

  await expectToHear(
    ear,
    repeated(
      3,
      [400, 400, 397, 400, 380].map((bpm) => 60 / bpm),
    ),
  );
});

test('an edit to the playing grid is heard from the next bar', async ({ page, ear }) => {
  await openPattern(page, { bpm: 300 });
  await play(page);

  await expectChangeAtJoin(ear, {
    before: steady(4, 300),
    edit: () => enter(page, 'BPM', 397),
    after: steady(5, 397),
  });
});

test('an edit that is over a second away is shown as waiting', async ({ page, ear }) => {
  await openPattern(page, { beats: 20, bpm: 20 });
  await play(page);
  await ear.waitForOnsets(1);
  await button(page, 'Remove beat').tap();
  await expect(screen(page)).toContainText('Edit waiting for the next bar');
});

test('a draft sounds on between its editor and the Player, and ends with them', async ({
  page,
  ear,
}) => {
  await openPattern(page);
  await enter(page, 'BPM', 397);
  await play(page);
  await openPlayer(page);
  await expect(button(page, 'Pause')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Save').tap();
  await expectToHear(ear, steady((await ear.onsets()).length + 2, 397));

  await button(page, 'Back').tap();
  await ear.waitForSilence(0.3);
  await expect(button(page, 'Stop')).toBeHidden();
});

test('Play resumes at the beat that Pause cut, and Stop rewinds', async ({ page, ear }) => {
  // No two beats are equally long, so the gaps tell where the music is.
  const bar = ramped(20, [200, 400]);
  await openPattern(page, { beats: 20, ramp: [200, 400] }, { player: true });
  await play(page);
  await ear.waitForOnsets(3);
  await button(page, 'Pause').tap();
  const cut = ((await ear.waitForSilence(0.35)).onsets.length - 1) % bar.length;
  await expect(screen(page)).toContainText('Paused');

  await ear.clear();
  await play(page);
  // The output renders a block ahead of its clock, so a click may slip out as Pause lands.
  const [first, second] = await ear.waitForOnsets(2);
  const resumed = bar.findIndex((gap) => Math.abs(second.time - first.time - gap) < 1e-4);
  expect([resumed, (resumed + 1) % bar.length]).toContain(cut);
  await expectToHear(ear, repeated(2, bar).slice(resumed, resumed + 3));

  await button(page, 'Stop').tap();
  await ear.waitForSilence(0.35);
  await ear.clear();
  await play(page);
  await expectToHear(ear, bar.slice(0, 2));
});

test('a count-in gives the bare metre once, in a voice of its own', async ({ page, ear }) => {
  const beats = [{ subdivisions: 2 }, {}, { accent: 'muted' }];
  await openPattern(page, { beats, ramp: [300, 400] }, { settings: { countInBars: 2 } });
  await play(page);

  const [one, ...rest] = ramped(3, [300, 400]);
  const bar = [one / 2, one / 2, lengthOf(rest)];
  const onsets = await expectToHear(ear, [...steady(6, 300), ...repeated(2, bar)]);
  const pitches = onsets.map(({ pitch }) => pitch);
  expect(Math.max(...pitches.slice(0, 6))).toBeLessThan(Math.min(...pitches.slice(6)));
});

test('the volume scales the clicks as they play, and moves none', async ({ page, ear }) => {
  await openPattern(page, { beats: 1, bpm: 400 }, { player: true, settings: { volume: 0.2 } });
  await play(page);
  const [loud] = await ear.waitForOnsets(1);
  const slider = page.getByRole('slider', { name: 'Volume' });
  for (const key of repeated(2, 'ArrowLeft')) await slider.press(key);

  const onsets = await expectToHear(ear, steady((await ear.onsets()).length + 2, 400));
  expect(onsets.at(-1).peak / loud.peak).toBeCloseTo(0.5, 2);
});

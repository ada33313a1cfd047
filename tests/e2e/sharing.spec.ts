import { typed } from '../passages';
import { midiEvents, wavFrames } from '../sharing';
import { button, enter, open, option, sheet } from './support/app';
import { openPattern, play, typePassage } from './support/editors';
import { evaluatedBy } from './support/evaluated';
import { downloaded, rowAction } from './support/libraryActions';
import { expect, test } from './support/test';

test.use({ earOptions: { sampleRate: 48_000 } });

/** The frames at which sound begins after at least 10 ms of silence. */
function onsetsIn(frames) {
  const sounding = [...frames.keys()].filter((at) => frames[at] !== 0);
  return sounding.filter((at, index) => index === 0 || at - sounding[index - 1] > 480);
}

test('each click of an audio file is within a sample of where it is played, without a network', async ({
  page,
  context,
  ear,
}) => {
  const piece = typed('q=397 |: 5/8 |1 >233.7 3/4 :|2 2/6');
  const texts = ['Audio file', 'WAVEfmt', 'too slow for MIDI', 'Invalid MIDI data'];
  const start = () => open(page, `/sequence/${piece.id}`, { sequences: [piece] });
  expect(await evaluatedBy(page, start, texts)).toEqual(['Audio file']);
  await context.setOffline(true);

  await typePassage(page, 'q=133.7 7/16');
  await button(page, 'Share').tap();
  const { name, bytes } = await downloaded(page, () => button(page, 'Audio file').tap());
  const written = onsetsIn(wavFrames(bytes));
  await play(page);
  await ear.waitForOnsets(written.length);
  const { onsets } = await ear.waitForSilence();

  expect(name).toBe('Aksak Piece.wav');
  expect([written.length, onsets.length]).toEqual([22, 22]);
  const errors = onsets.map(({ frame }, at) => Math.abs(frame - onsets[0].frame - written[at]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

test('a Library row goes out as MIDI, with the answers that its cue needs', async ({ page }) => {
  const piece = typed('q=120 |: 7/8 :| 3/4');
  Object.assign(piece.sections[0], { name: 'Intro', plays: 'cue' });
  await open(page, '/sequences', { sequences: [piece], settings: { countInBars: 2 } });
  await rowAction(page, 'Piece', 'Share');
  await expect(option(page, '2 bars')).toBeChecked();
  await option(page, '1 bar').tap();
  await page.getByRole('textbox', { name: 'Times to play Intro' }).fill('5');

  const { bytes } = await downloaded(page, () => button(page, 'MIDI file').tap());
  expect(midiEvents(bytes).filter(({ type }) => type === 'timeSignature')).toMatchObject([
    { numerator: 7, denominator: 8, time: 0 },
    { numerator: 3, denominator: 4, time: 6 * 1.75 },
  ]);
  await expect(sheet(page)).toHaveCount(0);
});

test('audio over two hours is refused, and Cancel stops a long file', async ({ page }) => {
  await openPattern(page, { beats: 20, subdivisions: 9, bpm: 400 });
  await button(page, 'Share').tap();

  const { bytes } = await downloaded(page, async () => {
    await enter(page, 'Times to play', 2401);
    await expect(button(page, 'Audio file')).toContainText('2:00:03');
    await button(page, 'Audio file').tap();
    await expect(page.getByRole('alert')).toContainText('up to 2 hours');
    await enter(page, 'Times to play', 2400);
    await button(page, 'Audio file').tap();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await button(page, 'Cancel').tap();
    await enter(page, 'Times to play', 1);
    await button(page, 'Audio file').tap();
  });
  expect(wavFrames(bytes).length / 48_000).toBeCloseTo(3, 1);
});

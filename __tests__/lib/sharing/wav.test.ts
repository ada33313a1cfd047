import { writeWav } from '@/lib/sharing';
import { mixInto, strike } from '@/lib/sound/mixer';
import { createInstrument } from '@/lib/sound/waves';
import { aLayer, aPattern } from '@/tests/builders';
import { typed } from '@/tests/passages';
import { playing } from '@/tests/player';
import { aTake, wavFrames, written } from '@/tests/sharing';
import { largestDifference, peakOf, SAMPLES } from '@/tests/sound';

const wavOf = (take) => written((append) => writeWav(take, SAMPLES, append));

test('the header states mono, 16 bits at 48 kHz, and the true length', () => {
  const file = wavOf(aTake(aPattern()));
  expect(file.subarray(0, 44).toString('hex')).toBe(
    '5249464624dc050057415645666d7420100000000100010080bb000000770100020010006461746100dc0500',
  );
  expect(file).toHaveLength(44 + 4 * 48_000 * 2);
});

const layers = [aLayer({ hits: 7 }), aLayer({ hits: 19, sound: 'high' })];

test.each([
  ['a piece with a ramp and endings', typed('q=133.7 |: 7/8 |1 >60 2/6 :|2 3/8+2/4x2')],
  ['clicks that overlap', aPattern({ beats: 20, subdivisions: 9, bpm: 397, layers })],
])('%s is what playback hands to the mixer, with no seam between pieces', async (_, music) => {
  const frames = wavFrames(wavOf(aTake(music, { countInBars: 1, bars: 3 })));
  const player = await playing(music, { settings: { countInBars: 1 } });
  player.clock.advance(frames.length / 48_000 + 1);
  const heard = player.clock.heard.slice(0, 20 + 3 * (180 + 7 + 19));
  const clicks = heard.map((click) => ({ ...click, time: click.time - heard[0].time }));
  const mix = new Float32Array(frames.length + 48_000);
  mixInto(mix, 0, strike(clicks, [], createInstrument(SAMPLES, 48_000)));

  expect(frames.length).toBeGreaterThan(5 * 48_000);
  expect(largestDifference(frames, mix)).toBeLessThan(0.0002);
  expect(peakOf(mix.subarray(frames.length))).toBe(0);
});

test('two hours are begun, and one bar more is refused before anything is written', () => {
  const slow = aPattern({ beats: 20, bpm: 20 });
  const begin = (bars) =>
    written(() =>
      writeWav(aTake(slow, { bars }), SAMPLES, () => {
        throw new Error('Begun');
      }),
    );
  expect(() => begin(120)).toThrow('Begun');
  expect(() => begin(121)).toThrow('up to 2 hours');
});

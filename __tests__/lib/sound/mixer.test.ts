import * as fc from 'fast-check';

import { times } from '@/lib/lists';
import { sum } from '@/lib/numbers';
import { endOf, mixInto, strike } from '@/lib/sound/mixer';
import { createInstrument, deriveWaves } from '@/lib/sound/waves';
import { largestDifference, peakOf, plainSum, SAMPLES } from '@/tests/sound';

const sampleRate = 48_000;
const waves = deriveWaves(SAMPLES, sampleRate);
const instrument = createInstrument(SAMPLES, sampleRate);
const VOICES = Object.keys(waves);

const strokesOf = (clicks, earlier = []) => strike(clicks, earlier, instrument);
const strong = (time) => ({ voice: 'highStrong', time, gain: 1 });

function mixOf(strokes, from = 0) {
  const mix = new Float32Array(endOf(strokes) - from);
  mixInto(mix, from, strokes);
  return mix;
}

test.each(VOICES)('a lone %s at full gain is not turned down', (voice) => {
  expect(mixOf(strokesOf([{ voice, time: 0, gain: 1 }]))).toEqual(waves[voice].frames);
});

test('sixty strong clicks a second each sound whole', () => {
  const clicks = times(60, (index) => ({ voice: 'wood', time: index / 60, gain: 1 }));
  const mix = mixOf(strokesOf(clicks));
  expect(largestDifference(mix, plainSum(clicks, mix.length, sampleRate))).toBeLessThan(1e-6);
});

test('four strong clicks at once are louder than one, with the same shape', () => {
  const one = waves.highStrong.frames;
  const four = mixOf(strokesOf(times(4, () => strong(0))));
  const scaled = one.map((value) => (value * peakOf(four)) / peakOf(one));
  expect(peakOf(four)).toBeGreaterThan(peakOf(one));
  expect(peakOf(four)).toBeLessThan(1);
  expect(largestDifference(four, scaled)).toBeLessThan(1e-6);
});

test('clicks a frame apart keep their balance', () => {
  const [first, second] = strokesOf([
    { voice: 'wood', time: 0, gain: 0.6 },
    strong(1 / sampleRate),
  ]);
  expect(first.level).toBeLessThan(1);
  expect(second.level).toBe(first.level);
});

test('11,000 clicks a second stay audible and unclipped, for a few passes over each frame', () => {
  const strokes = strokesOf(times(11_000, (index) => strong(index / 11_000)));
  const mix = mixOf(strokes);
  expect(peakOf(mix)).toBeLessThan(1);
  expect(peakOf(mix.subarray(24_000, 24_480))).toBeGreaterThan(0.03);
  expect(sum(strokes.map(({ start, end }) => end - start))).toBeLessThan(9 * sampleRate);
});

test('a mix can begin in the middle of a click, days into a run', () => {
  const days = 3 * 86_400;
  const tail = mixOf(strokesOf([strong(days)]), days * sampleRate + 100);
  expect(tail).toEqual(waves.highStrong.frames.subarray(100));
});

test('a mix made in pieces is the same as one made whole', () => {
  const clicks = times(90, (at) => ({ voice: VOICES[at % 7], time: (at >> 1) / 97, gain: 0.6 }));
  const strokes = strokesOf(clicks);
  const whole = mixOf(strokes);
  const pieced = new Float32Array(whole.length);
  for (let from = 0; from < whole.length; from += 1000) {
    mixInto(pieced.subarray(from, from + 1000), from, strokes);
  }
  expect(largestDifference(pieced, whole)).toBe(0);
});

test('no clicks clip, however they are split into batches', () => {
  const click = fc.record({
    voice: fc.constantFrom(...VOICES),
    gain: fc.constantFrom(1, 0.6, 0.3),
    gap: fc.oneof(fc.constant(0), fc.nat(30), fc.nat(600)),
  });
  fc.assert(
    fc.property(fc.array(fc.array(click, { maxLength: 30, size: 'max' })), (batches) => {
      const strokes = [];
      let time = 0;
      for (const batch of batches) {
        const clicks = batch.map((each) => ({ ...each, time: (time += each.gap / sampleRate) }));
        strokes.push(...strokesOf(clicks, strokes));
      }
      expect(peakOf(mixOf(strokes))).toBeLessThan(1);
    }),
  );
});

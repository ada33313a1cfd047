import { times } from '@/lib/lists';
import { SOUNDS } from '@/lib/model/beat';
import { SAMPLE_RATE } from '@/lib/sound/waves';
import { energyOf, peakOf, SAMPLES } from '@/tests/sound';

/** How closely a sound repeats itself at any period from 50 Hz to 5 kHz, from 0 to 1. */
function pitchiness(frames) {
  const likeness = (lag) =>
    frames.reduce((total, value, at) => total + value * (frames[at + lag] ?? 0), 0);
  return Math.max(...times(950, (index) => likeness(10 + index))) / likeness(0);
}

describe.each(SOUNDS)('the %s sample', (sound) => {
  const frames = SAMPLES[sound];

  test('sounds from its very first frame', () => {
    expect(Math.abs(frames[0])).toBeGreaterThan(0.35);
  });

  test('is loud, with room to spare', () => {
    expect(peakOf(frames)).toBeGreaterThan(0.7);
    expect(peakOf(frames)).toBeLessThan(0.95);
  });

  test('is 40 dB down after 25 ms, and over by 30', () => {
    expect(peakOf(frames.subarray(0.025 * SAMPLE_RATE))).toBeLessThan(peakOf(frames) / 100);
    expect(frames).toHaveLength(0.03 * SAMPLE_RATE);
  });
});

test('the samples are within half a decibel of each other', () => {
  const levels = SOUNDS.map((sound) => 10 * Math.log10(energyOf(SAMPLES[sound])));
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.5);
});

test('the click has no pitch, unlike the other two', () => {
  expect(pitchiness(SAMPLES.click)).toBeLessThan(0.3);
  expect(pitchiness(SAMPLES.wood)).toBeGreaterThan(0.7);
  expect(pitchiness(SAMPLES.high)).toBeGreaterThan(0.7);
});

test('high is higher than the other two, so that the default strong beat stands above them', () => {
  const crossings = (frames) => frames.filter((value, at) => value * frames[at + 1] < 0).length;
  expect(crossings(SAMPLES.high)).toBeGreaterThan(1.2 * crossings(SAMPLES.click));
  expect(crossings(SAMPLES.high)).toBeGreaterThan(1.2 * crossings(SAMPLES.wood));
});

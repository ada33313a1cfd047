import { SOUNDS } from '@/lib/model/beat';
import { ACCENT_GAIN, voiceOf } from '@/lib/sound/voices';
import { deriveWaves } from '@/lib/sound/waves';
import { energyOf, SAMPLES } from '@/tests/sound';

describe.each([44_100, 48_000])('at %d Hz', (rate) => {
  const waves = deriveWaves(SAMPLES, rate);

  function hertzOf(voice) {
    const { frames } = waves[voice];
    const rises = frames.filter((value, at) => value > 0 && frames[at - 1] <= 0);
    return (rises.length * rate) / frames.length;
  }

  function decibelsOf(timbre, accent) {
    const { frames } = waves[voiceOf(timbre, accent)];
    return 10 * Math.log10(energyOf(frames) * ACCENT_GAIN[accent] ** 2);
  }

  test('a sample keeps its pitch', () => {
    expect(Math.abs(hertzOf('high') - 2400)).toBeLessThan(50);
  });

  test('every voice sounds from its first frame', () => {
    for (const { frames } of Object.values(waves)) expect(frames[0]).toBeGreaterThan(0.35);
  });

  test.each([...SOUNDS, 'countIn'])('a strong %s is higher and louder', (timbre) => {
    expect(hertzOf(voiceOf(timbre, 'strong'))).toBeGreaterThan(1.25 * hertzOf(timbre));
    expect(decibelsOf(timbre, 'strong')).toBeGreaterThan(decibelsOf(timbre, 'normal') + 2.5);
    expect(decibelsOf(timbre, 'normal')).toBeGreaterThan(decibelsOf(timbre, 'none') + 2.5);
  });

  test.each(SOUNDS)('even a strong count-in is lower and longer than %s', (sound) => {
    expect(hertzOf('countInStrong')).toBeLessThan(0.85 * hertzOf(sound));
    expect(waves.countInStrong.frames.length).toBeGreaterThan(2 * waves[sound].frames.length);
  });
});

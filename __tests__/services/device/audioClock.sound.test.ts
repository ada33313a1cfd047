import * as fc from 'fast-check';

import { times } from '@/lib/lists';
import { createAudioClock } from '@/services/device/audioClock';
import { fakePhone } from '@/tests/fakes/fakeAudioApi';
import { largestDifference, onsetsOf, peakOf, plainSum, SAMPLES } from '@/tests/sound';

jest.mock('react-native', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.mock('react-native-audio-api', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const RATES = [44_100, 48_000];

async function started(options) {
  const phone = fakePhone(options);
  const clock = createAudioClock();
  await phone.waitFor(clock.start());

  function handOver(clicks) {
    clicks.forEach(({ voice, time, gain }) => clock.playAt(voice, time, gain));
    clock.flush();
    return clicks;
  }

  /** How far the sound, from frame `from` on, is from exactly these clicks. */
  function errorAgainst(clicks, from = 0) {
    const sound = phone.sound();
    const exact = plainSum(clicks, sound.length, phone.sampleRate);
    return largestDifference(sound.subarray(from), exact.subarray(from));
  }

  return { phone, clock, handOver, errorAgainst };
}

const run = (count, from, interval, voice = 'click') =>
  times(count, (index) => ({ voice, time: from + index * interval, gain: 1 }));

describe.each(RATES)('at %d Hz', (sampleRate) => {
  test('the first clicks are whole and exact on a device that takes 300 ms to wake', async () => {
    const { phone, clock, handOver, errorAgainst } = await started({ sampleRate, wakeTime: 0.3 });
    expect(phone.time).toBeGreaterThan(0.3);
    const clicks = handOver(run(160, clock.now() + 0.025, 60 / 397 / 9));
    await phone.advance(3);
    expect(errorAgainst(clicks)).toBeLessThan(1e-6);
  });
});

test('any mix of flushes, revokes, hiccups and silences sounds just what stands', async () => {
  // Quiet and sparse enough for the mixer to leave every click whole.
  const cluster = fc.record({
    gap: fc.oneof(fc.integer({ min: 600, max: 900 }), fc.integer({ min: 600, max: 12_000 })),
    offsets: fc.array(fc.oneof(fc.nat(2), fc.nat(1500)), { minLength: 1, maxLength: 2 }),
    voice: fc.constantFrom('click', 'wood', 'highStrong'),
  });
  const step = fc.record({
    action: fc.constantFrom('add', 'revoke', 'revoke', 'revoke', 'revoke', 'silence'),
    clusters: fc.oneof(fc.constant([]), fc.array(cluster)),
    back: fc.integer({ min: 1, max: 8 }),
    hiccup: fc.constantFrom(0, 0, 0.06),
    wait: fc.constantFrom(0, 0, 0.016, 0.1),
  });

  async function check(sampleRate, steps) {
    const { phone, clock, handOver, errorAgainst } = await started({ sampleRate });
    let standing = [];
    let latest = 0;
    let silencedAt = 0;

    for (const { action, clusters, back, hiccup, wait } of steps) {
      const committed = clock.now() + 0.1;
      phone.freeze(hiccup);
      if (action === 'revoke') {
        latest = Math.max(committed, standing.at(-back)?.time ?? 0);
        clock.revokeFrom(latest);
        standing = standing.filter(({ time }) => time < latest);
      } else if (action === 'silence') {
        expect(errorAgainst(standing, silencedAt)).toBeLessThan(1e-6);
        clock.silence();
        [standing, latest, silencedAt] = [[], 0, phone.engine().frame];
      }
      latest = Math.max(latest, committed);
      const clicks = clusters.flatMap(({ gap, offsets, voice }) => {
        latest += gap / sampleRate;
        return offsets.map((tenths) => {
          latest += tenths / 10 / sampleRate;
          return { voice, time: latest, gain: 0.3 };
        });
      });
      standing.push(...handOver(clicks));
      await phone.advance(wait);
    }
    phone.freeze(latest - clock.now() + 0.1);
    expect(errorAgainst(standing, silencedAt)).toBeLessThan(1e-6);
    expect(phone.droppedCommands).toBe(0);
  }
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...RATES), fc.array(step, { minLength: 4 }), check),
  );
});

test('a revoke just after the first click of a flush leaves no trace of the next', async () => {
  const { phone, clock, handOver, errorAgainst } = await started();
  const [kept, revoked] = handOver(run(2, 0.4, 0.001).map((click) => ({ ...click, gain: 0.3 })));
  clock.revokeFrom(revoked.time);
  await phone.advance(1);
  expect(errorAgainst([kept])).toBeLessThan(1e-6);
});

test('a tail that rings through two revokes sounds once', async () => {
  const { phone, clock, handOver, errorAgainst } = await started();
  const [first, second, third] = handOver(run(3, 0.4, 0.01));
  clock.revokeFrom(third.time);
  clock.revokeFrom(second.time);
  await phone.advance(1);
  expect(errorAgainst([first])).toBeLessThan(1e-6);
});

test('strong clicks that overlap across flushes and revokes do not clip', async () => {
  const { phone, clock, handOver } = await started();
  // One period of the voice apart, so that they add up in phase.
  for (const click of run(40, 0.2, 1 / 3200, 'highStrong')) {
    handOver([click, click, { ...click, time: click.time + 0.004 }]);
    clock.revokeFrom(click.time + 1e-4);
  }
  await phone.advance(0.5);
  expect(peakOf(phone.sound())).toBeGreaterThan(0.9);
  expect(peakOf(phone.sound())).toBeLessThan(1);
});

test('11,000 clicks a second play on without clipping or a dropped command', async () => {
  const { phone, handOver } = await started();
  handOver(run(30_000, 0.1, 1 / 11_000, 'woodStrong'));
  await phone.advance(3);
  expect(onsetsOf(phone.sound())).toEqual([4800]);
  expect(phone.sound().findLastIndex(Boolean)).toBeGreaterThan(2.8 * 48_000);
  expect(peakOf(phone.sound())).toBeLessThan(1);
  expect(phone.droppedCommands).toBe(0);
});

test.each(['mixing', 'starting'])('slow %s skips clicks but moves none', async (work) => {
  const { phone, clock, handOver, errorAgainst } = await started();
  phone[`${work}Time`] = 0.03;
  const clicks = handOver(run(60, clock.now() + 0.01, 1 / 60));
  await phone.advance(1.5);
  const [first] = onsetsOf(phone.sound());
  const heard = clicks.filter(({ time }) => Math.round(time * 48_000) >= first);
  expect(heard.length).toBeGreaterThan(45);
  expect(errorAgainst(heard)).toBeLessThan(1e-6);
});

describe('the volume', () => {
  test('glides to a new level in clicks that were already handed over', async () => {
    const { phone, clock, handOver } = await started({ burst: 128 });
    const start = phone.engine().frame + 128;
    handOver(run(2, clock.now(), 0.5));
    clock.setVolume(0.5);
    await phone.advance(1);
    const levelAt = (frame) => phone.sound()[frame] / SAMPLES.click[0];
    expect(levelAt(start)).toBeGreaterThan(0.8);
    expect(levelAt(start + 24_000)).toBeCloseTo(0.5);
  });

  test.each([
    ['within one render', 0],
    ['in a drag while nothing sounds', 0.01],
  ])('ends at the last of 81 changes %s', async (_how, interval) => {
    const { phone, clock, handOver } = await started();
    for (let percent = 90; percent >= 10; percent--) {
      clock.setVolume(percent / 100);
      await phone.advance(interval);
    }
    handOver(run(1, clock.now() + 0.2, 0));
    await phone.advance(0.3);
    expect(peakOf(phone.sound())).toBeCloseTo(0.1 * peakOf(SAMPLES.click), 5);
  });

  test.each([
    ['just after a release', 0],
    ['while the output rests', 4],
  ])('is right for the first click after a long drag %s', async (_when, delay) => {
    const { phone, clock, handOver } = await started();
    clock.release();
    await phone.advance(delay);
    for (let percent = 100; percent >= 25; percent--) {
      clock.setVolume(percent / 100);
      await phone.advance(0.01);
    }
    await phone.waitFor(clock.start());
    handOver(run(1, clock.now(), 0));
    await phone.advance(0.1);
    expect(peakOf(phone.sound())).toBeCloseTo(0.25 * peakOf(SAMPLES.click), 5);
  });
});

import { createAudioClock } from '@/services/device/audioClock';
import { fakePhone } from '@/tests/fakes/fakeAudioApi';
import { fakeClock } from '@/tests/fakes/fakeClock';
import { onsetsOf } from '@/tests/sound';

jest.mock('react-native', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.mock('react-native-audio-api', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.useFakeTimers();

function onFake() {
  const clock = fakeClock();
  const { advance, freeze, stall } = clock;
  return { clock, advance, freeze, stall, heard: () => clock.heard.map(({ time }) => time) };
}

function onPhone() {
  const { advance, freeze, stall, sound, sampleRate } = fakePhone();
  const heard = () => onsetsOf(sound()).map((frame) => frame / sampleRate);
  return { clock: createAudioClock(), advance, freeze, stall, heard };
}

describe.each([
  ['the fake clock', onFake],
  ['the audio clock', onPhone],
])('%s', (_name, setUp) => {
  let clock, advance, freeze, stall, heard;

  beforeEach(async () => {
    ({ clock, advance, freeze, stall, heard } = setUp());
    await Promise.all([clock.start(), advance(0.1)]);
  });

  function handOver(...times) {
    times.forEach((time) => clock.playAt('click', time, 1));
    clock.flush();
  }

  test('moves with time', async () => {
    const before = clock.now();
    await advance(1);
    expect(clock.now() - before).toBeCloseTo(1, 1);
  });

  test('sounds what was flushed, and only that', async () => {
    handOver(0.25, 0.5);
    clock.playAt('click', 0.75, 1);
    await advance(1);
    expect(heard()).toEqual([0.25, 0.5]);
  });

  test('skips what is overdue, and sounds what is due this very moment', async () => {
    freeze(0.5);
    const now = clock.now();
    handOver(0.25, now - 0.001, now, 1);
    await advance(1);
    expect(heard()).toEqual([now, 1]);
  });

  test('flushes whole, or not at all if the first click is overdue', async () => {
    function whole(...times) {
      times.forEach((time) => clock.playAt('click', time, 1));
      return clock.flushWhole();
    }
    freeze(0.5);
    expect([whole(0.25, 0.75), whole(1, 1.25), whole()]).toEqual([false, true, true]);
    await advance(1);
    expect(heard()).toEqual([1, 1.25]);
  });

  test('takes back the clicks from a time on, and accepts others in their place', async () => {
    handOver(0.25, 0.5, 0.75, 2);
    clock.revokeFrom(0.5);
    handOver(0.625);
    await advance(2.5);
    expect(heard()).toEqual([0.25, 0.625]);
  });

  test('keeps only the last wake-up, and calls it once, on time', async () => {
    const woken = [];
    clock.wakeAt(0.25, () => woken.push('replaced'));
    clock.wakeAt(0.5, () => woken.push(clock.now()));
    await advance(1);
    expect(woken).toEqual([expect.closeTo(0.5, 1)]);
  });

  test('plays through a freeze, and wakes after it', async () => {
    const wake = jest.fn();
    handOver(0.5, 1.5);
    clock.wakeAt(0.5, wake);
    freeze(2);
    await advance(0.01);
    expect(heard()).toEqual([0.5, 1.5]);
    expect(wake).toHaveBeenCalledTimes(1);
  });

  test('silence drops the clicks to come and the wake-up', async () => {
    const wake = jest.fn();
    handOver(0.25, 0.5, 2);
    clock.wakeAt(0.5, wake);
    await advance(0.3);
    clock.playAt('click', 2.25, 1);
    clock.silence();
    clock.flush();
    await advance(2.5);
    expect(heard()).toEqual([0.25]);
    expect(wake).not.toHaveBeenCalled();
  });

  test('lets what was handed over sound after a release', async () => {
    handOver(0.25, 4);
    clock.release();
    await advance(5);
    expect(heard()).toEqual([0.25, 4]);
  });

  test('reports a stall once, to those still listening', async () => {
    const [listening, gone] = [jest.fn(), jest.fn()];
    clock.onStall(listening);
    clock.onStall(gone)();
    stall();
    await advance(5);
    expect(listening).toHaveBeenCalledTimes(1);
    expect(gone).not.toHaveBeenCalled();
  });
});

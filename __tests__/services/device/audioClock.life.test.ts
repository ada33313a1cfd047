import { createAudioClock } from '@/services/device/audioClock';
import { fakePhone } from '@/tests/fakes/fakeAudioApi';
import { onsetsOf } from '@/tests/sound';

jest.mock('react-native', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.mock('react-native-audio-api', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function launched(options) {
  const phone = fakePhone(options);
  const clock = createAudioClock();
  const stalled = jest.fn();
  clock.onStall(stalled);
  let next;

  /** Four clicks a second, as the scheduler would hand them over. */
  function refill() {
    for (; next < clock.now() + 2.8; next += 0.25) clock.playAt('click', next, 1);
    clock.flush();
    clock.wakeAt(clock.now() + 0.5, refill);
  }

  return {
    phone,
    clock,
    stalled,
    async play() {
      await phone.waitFor(clock.start());
      next = clock.now() + 0.1;
      refill();
    },
    edit() {
      next = clock.now() + 0.1;
      clock.revokeFrom(next);
      refill();
    },
    stop() {
      clock.silence();
      clock.release();
    },
    clicksHeard: () => onsetsOf(phone.sound()).length,
  };
}

function expectNothingRunning({ engines }) {
  expect(jest.getTimerCount()).toBe(0);
  for (const { state, runsWild, sources, listeners } of engines) {
    expect(state === 'running' || runsWild).toBe(false);
    expect(sources.size + listeners.size).toBe(0);
  }
}

describe('starting', () => {
  test('has its output ready before the first Play, but not running', async () => {
    const { phone, clock, stop } = launched();
    clock.setVolume(0.5);
    stop();
    await phone.advance(0.1);
    expect(phone.engines.map(({ frame }) => frame)).toEqual([0]);
    expectNothingRunning(phone);
  });

  test('waits for no timer or event when the output runs', async () => {
    const { clock, play, stop } = launched();
    await play();
    stop();
    await expect(clock.start()).resolves.toBeUndefined();
  });

  test('survives a Stop and another Play while the device wakes', async () => {
    const { phone, clock, play, stop, clicksHeard } = launched({ wakeTime: 0.3 });
    const first = clock.start();
    await phone.advance(0.1);
    stop();
    await Promise.all([first, play()]);
    await phone.advance(5);
    expect(clicksHeard()).toBe(20);
    expect(phone.engines).toHaveLength(1);
  });

  test.each(['ios', 'android'])('works on %s just as the output goes to rest', async (os) => {
    for (let delay = 2.97; delay < 3.06; delay += 0.01) {
      const { phone, play, stop, clicksHeard } = launched({ os });
      await play();
      stop();
      await phone.advance(delay);
      await play();
      await phone.advance(0.5);
      expect(clicksHeard()).toBe(2);
    }
  });

  test('works when the system suspended the output just before its rest', async () => {
    const { phone, play, stop, clicksHeard } = launched();
    await play();
    stop();
    phone.freeze(3.05);
    phone.engine().state = 'suspended';
    await play();
    await phone.advance(0.5);
    expect(clicksHeard()).toBe(2);
  });

  test('takes a new output if the one at hand refuses', async () => {
    const { phone, play, clicksHeard } = launched();
    await phone.advance(0.1);
    phone.changeRoute();
    await play();
    await phone.advance(1);
    expect(phone.engines.map(({ state }) => state)).toEqual(['closed', 'running']);
    expect(clicksHeard()).toBe(4);
  });

  test.each([
    ['the clock never moves', { wakeTime: Infinity }, 'did not start'],
    ['resume() never settles', { resume: 'hangs' }, 'did not start'],
    ['resume() fails', { resume: 'fails' }, 'Cannot resume'],
    ['the samples cannot be read', { filesReadable: false }, 'Failed to decode'],
  ])('fails if %s, and can be tried again', async (_cause, fault, message) => {
    const { phone, play, stalled, clicksHeard } = launched(fault);
    await expect(play()).rejects.toThrow(message);
    expect(phone.time).toBeLessThan(5);
    await phone.advance(0.1);
    expectNothingRunning(phone);

    Object.assign(phone, { wakeTime: 0, resume: 'works', filesReadable: true });
    await play();
    await phone.advance(1);
    expect(clicksHeard()).toBe(4);
    expect(stalled).not.toHaveBeenCalled();
  });
});

describe('playing', () => {
  test('goes on behind a locked screen, through garbage collection', async () => {
    const { phone, play, clicksHeard } = launched({ timersStopped: true });
    await play();
    await phone.collectGarbage();
    await phone.advance(10);
    expect(clicksHeard()).toBe(40);
  });

  test('keeps a handful of nodes after a drag and an hour', async () => {
    const { phone, play, edit, stalled } = launched({
      sampleRate: 8000,
      burst: 2048,
      records: false,
    });
    await play();
    for (let edits = 0; edits < 300; edits++) {
      edit();
      if (edits % 15 === 0) await phone.advance(0.25);
    }
    await phone.advance(3600);
    expect(phone.engine().sources.size).toBeLessThan(10);
    expect(phone.engine().listeners.size).toBe(1);
    expect(phone.droppedCommands).toBe(0);
    expect(stalled).not.toHaveBeenCalled();
  });
});

describe('after a release', () => {
  test('nothing runs three seconds later, also behind a locked screen', async () => {
    const { phone, play, stop } = launched({ timersStopped: true });
    await play();
    stop();
    await phone.advance(1);
    stop();
    await phone.advance(2.1);
    expectNothingRunning(phone);
  });

  test('on Android, as after launch, headphones find no output to set running', async () => {
    const { phone, play, stop, clicksHeard } = launched({ os: 'android' });
    for (let plays = 0; plays < 2; plays++) {
      await phone.advance(3.1);
      phone.changeRoute();
      expectNothingRunning(phone);
      await play();
      await phone.advance(1);
      expect(clicksHeard()).toBe(4);
      stop();
    }
  });

  test('an output that was still waking goes to rest too', async () => {
    const { phone, clock, stop } = launched({ wakeTime: 0.3 });
    void clock.start();
    stop();
    await phone.advance(3.5);
    expectNothingRunning(phone);
  });

  test('an output that stalls is closed without a report', async () => {
    const { phone, play, stop, stalled } = launched();
    await play();
    stop();
    phone.stall();
    await phone.advance(3);
    expectNothingRunning(phone);
    expect(stalled).not.toHaveBeenCalled();
  });
});

describe('a stall', () => {
  test('keeps the time it struck at, and the next Play needs no file for a new output', async () => {
    const { phone, clock, play, stop, stalled, clicksHeard } = launched();
    phone.filesReadable = false;
    await play();
    await phone.advance(1);
    phone.stall();
    const struckAt = clock.now();
    await phone.advance(2);
    expect(stalled).toHaveBeenCalledTimes(1);
    expect(clock.now()).toBe(struckAt);

    stop();
    await play();
    await phone.advance(2);
    expect(phone.engines.map(({ state }) => state)).toEqual(['closed', 'running']);
    expect(clicksHeard()).toBe(8);
  });

  test.each([
    ['before', 0],
    ['after', 1],
  ])('just %s Pause behind a locked screen is found at Play', async (_when, runsOnFor) => {
    const { phone, play, stop, clicksHeard } = launched({ os: 'android', timersStopped: true });
    await play();
    await phone.advance(2);
    stop();
    await phone.advance(runsOnFor);
    phone.stall();
    await phone.advance(0.3);
    await play();
    await phone.advance(1);
    expect(phone.engines.map(({ state }) => state)).toEqual(['closed', 'running']);
    expect(clicksHeard()).toBe(4);
  });

  test('in a drag is found before the command queue overflows', async () => {
    const { phone, play, edit, stalled } = launched({ burst: 768 });
    await play();
    phone.stall();
    for (let edits = 0; edits < 120; edits++) {
      edit();
      await phone.advance(0.01);
    }
    expect(stalled).toHaveBeenCalledTimes(1);
    expect(phone.droppedCommands).toBe(0);
  });

  test('is not seen in a long freeze, throttled timers or a burst of edits', async () => {
    const { phone, play, edit, stalled } = launched({ records: false });
    await play();
    for (let minutes = 0; minutes < 4; minutes++) {
      phone.freeze(60);
      jest.runOnlyPendingTimers();
      for (let edits = 0; edits < 10; edits++) edit();
    }
    await phone.advance(2);
    expect(stalled).not.toHaveBeenCalled();
  });

  test('is reported when a wake-up throws, since no other would follow', async () => {
    const { phone, clock, play, stalled } = launched();
    const fault = new Error('Broken');
    await play();
    clock.wakeAt(clock.now(), () => {
      throw fault;
    });
    await phone.advance(0.1);
    expect(stalled).toHaveBeenCalledTimes(1);
    expect(phone.swallowedErrors).toEqual([fault]);
  });
});

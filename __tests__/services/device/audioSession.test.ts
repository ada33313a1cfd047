import { createAudioSession } from '@/services/device/audioSession';
import { fakePhone } from '@/tests/fakes/fakeAudioApi';
import { fakeSession } from '@/tests/fakes/fakeSession';

jest.mock('react-native', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.mock('react-native-audio-api', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const SEVEN = { title: 'Seven', mixWithOthers: false };

const SYSTEM_EVENTS = {
  interrupted: ['interruption', { type: 'began', shouldResume: false }],
  headphonesPulled: ['routeChange', { reason: 'OldDeviceUnavailable' }],
  remotePlay: ['playbackNotificationPlay'],
  remotePause: ['playbackNotificationPause'],
  remoteNext: ['playbackNotificationNextTrack'],
};

function onFake() {
  const session = fakeSession();
  return {
    session,
    emit: session.emit,
    refuse: () => (session.refuses = true),
    shown: async () =>
      session.state === 'inactive'
        ? undefined
        : { title: session.request.title, state: session.state },
  };
}

function on(os, version) {
  const { system, advance } = fakePhone({ os, version });
  return {
    system,
    advance,
    session: createAudioSession(),
    emit: (event) => system.emit(...SYSTEM_EVENTS[event]),
    refuse: () => (system.refusesSession = true),
    shown: () => advance(0.01).then(() => system.lockScreen),
  };
}

describe.each([
  ['the fake session', onFake],
  ['the session on iOS', () => on('ios')],
  ['the session on Android', () => on('android')],
])('%s', (_name, setUp) => {
  test('shows playing, then paused, then nothing', async () => {
    const { session, shown } = setUp();
    await session.activate(SEVEN);
    expect(await shown()).toEqual({ title: 'Seven', state: 'playing' });
    session.pause();
    expect(await shown()).toEqual({ title: 'Seven', state: 'paused' });
    session.deactivate();
    expect(await shown()).toBeUndefined();
  });

  test('shows nothing after a Stop that overtakes Play, nor for a Pause after that', async () => {
    const { session, shown } = setUp();
    void session.activate(SEVEN);
    session.deactivate();
    session.pause();
    expect(await shown()).toBeUndefined();
  });

  test('rejects when the system refuses', async () => {
    const { session, refuse, shown } = setUp();
    refuse();
    await expect(session.activate(SEVEN)).rejects.toThrow();
    expect(await shown()).toBeUndefined();
  });

  test.each(Object.keys(SYSTEM_EVENTS))('reports %s to subscribers while active', async (event) => {
    const { session, emit } = setUp();
    const [listening, gone] = [jest.fn(), jest.fn()];
    session.subscribe(listening);
    session.subscribe(gone)();
    emit(event);
    await session.activate(SEVEN);
    emit(event);
    session.deactivate();
    emit(event);
    expect(listening.mock.calls).toEqual([[event]]);
    expect(gone).not.toHaveBeenCalled();
  });
});

describe.each(['ios', 'android'])('on %s', (os) => {
  test('audio is claimed at Play, and all given up afterwards', async () => {
    const { session, system, advance } = on(os);
    expect(system.observing).toBe(false);
    await session.activate(SEVEN);
    expect(system.observing).toBe(true);
    expect(system.options).toEqual({ iosCategory: 'playback', iosMode: 'default', iosOptions: [] });
    session.deactivate();
    await advance(4);
    expect(system).toMatchObject({ observing: false, sessionActive: false });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('the lock screen offers just Play and Pause, each time', async () => {
    const { session, system, shown } = on(os);
    for (let plays = 0; plays < 2; plays++) {
      await session.activate(SEVEN);
      await shown();
      expect([...system.controls]).toEqual(['play', 'pause']);
      session.deactivate();
    }
  });

  test('Next comes and goes as it is offered, but never brings up the lock screen', async () => {
    const { session, system, shown } = on(os);
    session.offerNext(true);
    expect(await shown()).toBeUndefined();
    await session.activate(SEVEN);
    await shown();
    expect([...system.controls]).toEqual(['play', 'pause', 'nextTrack']);
    session.offerNext(false);
    expect(await shown()).toEqual({ title: 'Seven', state: 'playing' });
    expect([...system.controls]).toEqual(['play', 'pause']);
  });

  test('a lock screen that fails does not keep the music from playing', async () => {
    const { session, system, shown } = on(os);
    system.refusesLockScreen = true;
    await session.activate(SEVEN);
    session.deactivate();
    await shown();
    await expect(session.activate(SEVEN)).resolves.toBeUndefined();
  });
});

test('Android 12 shows what plays, and none of the buttons that would be dead there', async () => {
  const { session, system, shown } = on('android', 32);
  await session.activate(SEVEN);
  session.offerNext(true);
  expect(await shown()).toEqual({ title: 'Seven', state: 'playing' });
  expect([...system.controls]).toEqual([]);
});

test('the end of an interruption and new headphones are not reported', async () => {
  const { session, system } = on('ios');
  const listener = jest.fn();
  session.subscribe(listener);
  await session.activate(SEVEN);
  system.emit('interruption', { type: 'ended', shouldResume: true });
  system.emit('routeChange', { reason: 'NewDeviceAvailable' });
  expect(listener).not.toHaveBeenCalled();
});

test('alongside other apps, Android holds no focus', async () => {
  const { session, system } = on('android');
  await session.activate(SEVEN);
  await session.activate({ ...SEVEN, mixWithOthers: true });
  expect(system.observing).toBe(false);
});

test('alongside other apps, iOS mixes and still hears of calls', async () => {
  const { session, system } = on('ios');
  await session.activate({ ...SEVEN, mixWithOthers: true });
  expect(system).toMatchObject({ observing: true, options: { iosOptions: ['mixWithOthers'] } });
});

test('iOS keeps its session while the output lingers, and for a Play in that time', async () => {
  const { session, system, advance } = on('ios');
  await session.activate(SEVEN);
  session.deactivate();
  await advance(3.1);
  expect(system.sessionActive).toBe(true);
  await session.activate(SEVEN);
  await advance(5);
  expect(system.sessionActive).toBe(true);
});

test('in a browser, the session is harmless and leaves no timer', async () => {
  const { session } = on('web');
  const unsubscribe = session.subscribe(jest.fn());
  await session.activate(SEVEN);
  session.deactivate();
  expect(unsubscribe).not.toThrow();
  expect(jest.getTimerCount()).toBe(0);
});

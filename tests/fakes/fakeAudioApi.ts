// Stands in for react-native-audio-api, and for React Native's `Platform`:
//   jest.mock('react-native', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
//   jest.mock('react-native-audio-api', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { readWav } from '@/tests/sound';

import { fakeAudioEngine } from './fakeAudioEngine';
import { fakeAudioSystem } from './fakeAudioSystem';

let current;

export const Platform = {};
export const AudioManager = {};
export const PlaybackNotificationManager = {};

export function AudioContext() {
  const engine = current.createEngine(current);
  current.engines.push(engine);
  return engine.context;
}

export async function decodeAudioData(path, rate) {
  if (!current.filesReadable) throw new Error('Failed to decode audio data');
  const { frames, sampleRate } = readWav(path);
  if (rate !== sampleRate) throw new Error('This fake does not resample');
  return { getChannelData: () => frames };
}

/** Puts a fresh phone behind the library. Its time moves only when told, with Jest's fake timers. */
export function fakePhone({ os = 'ios', version = 33, burst = 512, ...options } = {}) {
  const events = [];

  function renderBurst() {
    phone.time += burst / phone.sampleRate;
    phone.engines.forEach((engine) => engine.render(burst));
  }

  function deliver(event) {
    try {
      event();
    } catch (error) {
      phone.swallowedErrors.push(error);
    }
  }

  const phone = {
    createEngine: fakeAudioEngine,
    sampleRate: 48_000,
    /** Seconds from `resume` until the clock moves. */
    wakeTime: 0,
    /** Seconds that pass while JavaScript fills one buffer. */
    mixingTime: 0,
    /** Seconds that pass between a call of `start` and its command. */
    startingTime: 0,
    /** 'works', 'fails' or 'hangs'. */
    resume: 'works',
    filesReadable: true,
    /** As behind Android's lock screen. */
    timersStopped: false,
    records: true,
    ...options,

    time: 0,
    engines: [],
    system: fakeAudioSystem(os),
    droppedCommands: 0,
    swallowedErrors: [],
    post: (event) => events.push(event),
    engine: () => phone.engines.at(-1),

    /** Time passes, with audio events and timers arriving after each burst of rendering. */
    async advance(duration) {
      for (const until = phone.time + duration; phone.time < until;) {
        renderBurst();
        events.splice(0).forEach(deliver);
        if (!phone.timersStopped) jest.advanceTimersByTime((1000 * burst) / phone.sampleRate);
        await setImmediate();
      }
    },
    /** Time passes while JavaScript stands still. */
    freeze(duration) {
      for (const until = phone.time + duration; phone.time < until;) renderBurst();
    },
    /** Time passes until the promise settles. */
    async waitFor(promise) {
      let settled = false;
      void Promise.allSettled([promise]).then(() => (settled = true));
      for (const until = phone.time + 10; !settled; await phone.advance(0.001)) {
        if (phone.time > until) throw new Error('Still pending after ten seconds');
      }
      return promise;
    },
    /** The latest context's clock stops for good, while its state says "running". */
    stall: () => void (phone.engine().wakesAt = Infinity),
    /** Headphones come or go, and Android starts the stream of every open context. */
    changeRoute() {
      for (const engine of phone.engines) engine.runsWild = engine.state === 'suspended';
    },
    async collectGarbage() {
      await setImmediate();
      setFlagsFromString('--expose-gc');
      runInNewContext('gc')();
    },
    /** All that the latest context has rendered, since `forgetSound` if that was called. */
    sound() {
      const { recording } = phone.engine();
      const frames = new Float32Array(recording.length * burst);
      recording.forEach((block, index) => frames.set(block, index * burst));
      return frames;
    },
    forgetSound: () => void (phone.engine().recording = []),
  };

  current = phone;
  // It goes on while timers are stopped, and while JavaScript is frozen.
  performance.now = () => phone.time * 1000;
  Object.assign(Platform, { OS: os, Version: version });
  Object.assign(AudioManager, phone.system.AudioManager);
  Object.assign(PlaybackNotificationManager, phone.system.PlaybackNotificationManager);
  return phone;
}

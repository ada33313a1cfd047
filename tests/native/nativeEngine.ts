// The audio library's phone JavaScript on its C++ core, as an engine for `fakePhone`. The objects
// here stand where a phone has JSI objects, and pass each call on to the addon.
import { join } from 'node:path';

import AudioContext from 'react-native-audio-api/lib/commonjs/core/AudioContext';

jest.mock('react-native-audio-api/lib/commonjs/specs', () => ({
  NativeAudioAPIModule: { install() {} },
}));

const addon = jest.requireActual(join(process.cwd(), 'node_modules/.cache/audio-core/core.node'));

const STATES = ['suspended', 'running', 'closed'];

/** By subscription id, which counts from 1. */
const listeners = [undefined];
let engineCount = 0;

globalThis.AudioEventEmitter = {
  addAudioEventListener: (_name, listener) => String(listeners.push(listener) - 1),
};

globalThis.createAudioBuffer = (numberOfChannels, length, sampleRate) => {
  const frames = new Float32Array(length);
  return { numberOfChannels, length, sampleRate, getChannelData: () => frames };
};

const collected = new FinalizationRegistry((cleanUp) => cleanUp());

export function nativeEngine(phone) {
  const { sampleRate } = phone;
  const engineId = ++engineCount;
  const call = (name, ...values) => addon[name](engineId, ...values);

  function send(name, ...values) {
    if (!call(name, ...values)) phone.droppedCommands++;
  }

  const notify = (id) => phone.post(() => listeners[id]?.());
  const nodeOf = (id) => ({ id, connect: (to) => call('connect', id, to.id) });

  /** The library sets each parameter to its default, which only takes places in the queue. */
  const parameter = () => ({
    get value() {
      return 1;
    },
    set value(_) {
      send('takePlace');
    },
    setValueAtTime: () => send('takePlace'),
    checkCurveExclusion: () => ({ status: 'success' }),
  });

  function createGain() {
    const id = call('createGain');
    const gain = parameter();
    for (const name of ['setValueAtTime', 'setTargetAtTime', 'cancelScheduledValues']) {
      gain[name] = (...values) => send(name, id, ...values);
    }
    return { ...nodeOf(id), gain };
  }

  function sourceOf(id) {
    let subscribed = 0;
    return {
      ...nodeOf(id),
      detune: parameter(),
      playbackRate: parameter(),
      setBuffer: (buffer) => send('setBuffer', id, buffer.getChannelData(0)),
      start: (when) => send('start', id, when),
      stop: (when) => send('stop', id, when),
      set onEnded(subscription) {
        listeners[subscribed] = undefined;
        subscribed = Number(subscription);
        call('setOnEnded', id, subscribed);
      },
    };
  }

  function createBufferSource() {
    const id = call('createBufferSource');
    const source = sourceOf(id);
    collected.register(source, () => {
      call('setOnEnded', id, 0);
      call('forget', id);
    });
    return source;
  }

  globalThis.createAudioContext = () => ({
    sampleRate,
    destination: nodeOf(call('open', sampleRate)),
    get currentTime() {
      return call('currentTime');
    },
    get state() {
      return STATES[call('state')];
    },
    resume: async () => call('resume'),
    suspend: async () => call('suspend'),
    close: async () => call('close'),
    createGain,
    createBufferSource,
  });

  const engine = {
    context: new AudioContext({ sampleRate }),
    recording: [],
    render(length) {
      const block = new Float32Array(length);
      if (!call('render', block)) return;
      engine.recording.push(block);
      for (let id; (id = call('nextListener'));) notify(id);
    },
  };
  return engine;
}

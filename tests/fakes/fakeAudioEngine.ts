const QUANTUM = 128;
const QUEUE_PLACES = 1024;
const PARAM_PLACES = 64;

const { exp, floor, max, min, trunc } = Math;

/**
 * One context of react-native-audio-api's native engine, modelled on its C++ source, traps and all.
 * `context` is what the app sees; the rest is for the fake phone that drives it.
 */
export function fakeAudioEngine(phone) {
  const { sampleRate } = phone;
  const gain = { value: 1, target: 1, glide: 0, changes: [] };
  const commands = [];
  let graphEdits = 0;

  /** While the engine runs, a command waits for the next render. A full queue drops it silently. */
  function send(command) {
    if (engine.state !== 'running') command();
    else if (commands.length < QUEUE_PLACES) commands.push(command);
    else phone.droppedCommands++;
  }

  function editGraph() {
    if (++graphEdits > QUEUE_PLACES) throw new Error('JavaScript hangs on a full graph queue');
  }

  function changeGain(time, change) {
    send(() => gain.changes.length < PARAM_PLACES && gain.changes.push({ time, ...change }));
  }

  function createBufferSource() {
    const node = { stop: Infinity };
    const source = {
      set buffer(buffer) {
        const copy = buffer?.getChannelData(0).slice();
        send(() => (node.frames = copy));
      },
      set onEnded(listener) {
        if (listener) engine.listeners.set(node, listener);
        else engine.listeners.delete(node);
      },
      connect() {
        editGraph();
        node.connected = true;
      },
      disconnect: () => void (node.connected = false),
      start(when) {
        phone.freeze(phone.startingTime);
        send(() => {
          node.start = trunc(when * sampleRate);
          engine.sources.add(node);
        });
      },
      stop: (when) => send(() => (node.stop = trunc(when * sampleRate))),
    };
    node.owner = new WeakRef(source);
    editGraph();
    // Setting up the detune and the playback rate takes two commands each.
    for (let count = 0; count < 4; count++) send(() => {});
    return source;
  }

  function renderSource(node, block) {
    const first = engine.frame;
    const until = first + block.length;
    if (node.began === undefined) {
      // Even a source that was stopped waits for its start. One whose start is past plays at once.
      if (node.start >= until) return;
      node.began = max(node.start, first);
      if (floor(node.stop / QUANTUM) === floor(node.began / QUANTUM)) node.stop++;
    }
    const end = min(node.stop, node.began + node.frames.length);
    for (let at = max(first, node.began); phone.records && at < min(end, until); at++) {
      block[at - first] += node.frames[at - node.began];
    }
    if (end > until) return;
    engine.sources.delete(node);
    // A listener goes with its source when that is collected.
    phone.post(() => node.owner.deref() && engine.listeners.get(node)?.());
  }

  function applyGain(block) {
    Object.assign(gain, ...gain.changes.splice(0));
    for (let at = 0; phone.records && at < block.length; at++) {
      block[at] *= gain.value;
      gain.value = gain.target + (gain.value - gain.target) * gain.glide;
    }
  }

  const context = {
    sampleRate,
    destination: {},
    get currentTime() {
      return engine.frame / sampleRate;
    },
    get state() {
      return engine.state;
    },
    createBufferSource,
    createBuffer(_channels, length) {
      phone.freeze(phone.mixingTime);
      const frames = new Float32Array(length);
      return { getChannelData: () => frames };
    },
    createGain: () => ({
      connect: editGraph,
      gain: {
        setValueAtTime: (value, time) => changeGain(time, { value, target: value }),
        setTargetAtTime: (target, time, timeConstant) =>
          changeGain(time, { target, glide: exp(-1 / (timeConstant * sampleRate)) }),
        cancelScheduledValues: (from) =>
          send(() => (gain.changes = gain.changes.filter(({ time }) => time < from))),
      },
    }),
    async resume() {
      if (phone.resume === 'hangs') await new Promise(() => {});
      const refused = phone.resume === 'fails' || engine.state === 'closed' || engine.runsWild;
      if (refused) throw new Error('Cannot resume');
      if (engine.state !== 'running') engine.wakesAt = phone.time + phone.wakeTime;
      engine.state = 'running';
    },
    /** Takes effect later, on another thread, so a `resume` that does not wait can overtake it. */
    async suspend() {
      await new Promise((resolve) => phone.post(resolve));
      if (engine.state === 'running') engine.state = 'suspended';
    },
    async close() {
      engine.state = 'closed';
      engine.runsWild = false;
      engine.sources.clear();
    },
  };

  const engine = {
    context,
    state: 'suspended',
    frame: 0,
    /** The clock stands still until then, though the state says "running". */
    wakesAt: 0,
    /** Its stream runs though the state says "suspended", and cannot be started a second time. */
    runsWild: false,
    /** Started and not yet ended. One without a connection or a buffer never ends. */
    sources: new Set(),
    listeners: new Map(),
    recording: [],

    render(length) {
      if (engine.state !== 'running' || phone.time < engine.wakesAt) return;
      commands.splice(0).forEach((command) => command());
      graphEdits = 0;
      const block = phone.records ? new Float32Array(length) : { length };
      const inputs = [...engine.sources].filter((node) => node.connected && node.frames);
      inputs.forEach((node) => renderSource(node, block));
      if (inputs.length > 0) applyGain(block);
      if (phone.records) engine.recording.push(block);
      engine.frame += length;
    },
  };
  return engine;
}

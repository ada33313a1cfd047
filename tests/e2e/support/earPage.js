/* global settings */

// Runs before the page's own scripts, in a block where ear.ts has declared `settings`.

const { workletSource, sampleRate, resumeDelayMs } = settings;
const workletUrl = URL.createObjectURL(new Blob([workletSource], { type: 'text/javascript' }));
const { connect, disconnect } = AudioNode.prototype;

/** By destination, oldest first. */
const ears = new Map();

function listenTo(context) {
  const inlet = new GainNode(context);
  connect.call(inlet, context.destination);
  const ready = context.audioWorklet.addModule(workletUrl).then(() => {
    const mono = { channelCount: 1, channelCountMode: 'explicit' };
    const worklet = new AudioWorkletNode(context, 'ear', mono);
    connect.call(inlet, worklet);
    connect.call(worklet, context.destination);
    return worklet;
  });
  return { context, inlet, ready };
}

async function ask(ear, clear) {
  if (ear.lastReport) return ear.lastReport;
  const { port1, port2 } = new MessageChannel();
  (await ear.ready).port.postMessage({ clear }, [port2]);
  const { data } = await new Promise((resolve) => (port1.onmessage = resolve));
  port1.close();
  return data;
}

window.AudioContext = class AudioContext extends window.AudioContext {
  /** Keeps calls in their order while a resume waits for the worklet or for its delay. */
  #turn;

  constructor(options) {
    super({ ...options, ...(sampleRate && { sampleRate }) });
    ears.set(this.destination, listenTo(this));
    this.#turn = ears.get(this.destination).ready;
    // A context made after a tap starts by itself, which would get round the delay.
    if (resumeDelayMs) super.suspend();
  }

  resume() {
    if (resumeDelayMs) {
      const woken = new Promise((resolve) => setTimeout(resolve, resumeDelayMs));
      this.#turn = this.#turn.then(() => woken);
    }
    return this.#turn.then(() => super.resume());
  }

  suspend() {
    return this.#turn.then(() => super.suspend());
  }

  async close() {
    const ear = ears.get(this.destination);
    ear.lastReport = ask(ear, false);
    await Promise.all([ear.lastReport, this.#turn]);
    return super.close();
  }
};

for (const [name, original] of Object.entries({ connect, disconnect })) {
  AudioNode.prototype[name] = function (...args) {
    return original.apply(
      this,
      args.map((target) => ears.get(target)?.inlet ?? target),
    );
  };
}

window.ear = {
  context: () => [...ears.values()].at(-1)?.context,
  reports(clear) {
    for (const [destination, ear] of ears) if (clear && ear.lastReport) ears.delete(destination);
    return Promise.all([...ears.values()].map((ear) => ask(ear, clear)));
  },
};

// Runs on the audio thread, so it hears through any freeze of the page. It speaks only when asked.

const framesIn = (ms) => Math.round((ms * sampleRate) / 1000);

const SILENCE = 1e-6;
/** A click is noticed once it stands this many times above the fading level before it, */
const RISE = 1.5;
/** which it does within this time of its first sample. */
const ATTACK = framesIn(1.5);
/** The remembered level fades by 40 dB in 25 ms: it bridges the swings of a wave, and no more. */
const FADE = 0.01 ** (1 / framesIn(25));
/** A click is measured over this long. Two that are closer together count as one. */
const BODY = framesIn(5);
/** How much of a tail is studied to foretell it, and from how many samples at a time. */
const STUDIED = framesIn(3);
const ORDER = 16;
/** A sample is new sound when it misses the forecast by this many times the usual error. */
const SURPRISE = 6;

class Ear extends AudioWorkletProcessor {
  heard = { onsets: [], peak: 0, lastSoundFrame: null };
  recent = new Float32Array(sampleRate);
  frame = 0;
  level = 0;
  /** The first frame of the click that is being measured. */
  onset = null;

  constructor() {
    super();
    this.port.onmessage = ({ data: { clear }, ports: [reply] }) => {
      reply.postMessage({ ...this.heard, frame: this.frame, sampleRate });
      if (clear) this.heard = { onsets: [], peak: 0, lastSoundFrame: null };
    };
  }

  process([[input]], [[output]]) {
    // Chromium leaves currentFrame stale for a block when the page holds the graph's lock.
    this.frame = Math.max(this.frame, currentFrame);
    for (let index = 0; index < output.length; index++, this.frame++) {
      this.hear(input?.[index] ?? 0);
    }
    return true;
  }

  hear(sample) {
    const { frame, heard } = this;
    const size = Math.abs(sample);
    this.recent[frame % this.recent.length] = sample;
    this.level = Math.max(this.level * FADE, Math.abs(this.at(frame - ATTACK)), SILENCE);
    heard.peak = Math.max(heard.peak, size);
    if (size > SILENCE) heard.lastSoundFrame = frame;

    if (this.onset === null) {
      if (size > this.level * RISE) this.onset = this.firstNewFrame(frame - ATTACK);
    } else if (frame >= this.onset + BODY) {
      heard.onsets.push(describe(this.onset, this.slice(this.onset, BODY)));
      this.onset = null;
    }
  }

  /** A click's first sample can be smaller than the tail under it, but the tail can be foretold. */
  firstNewFrame(from) {
    const errors = forecastErrors(this.slice(from - STUDIED, STUDIED + ATTACK));
    const usual = Math.hypot(...errors.slice(ORDER, STUDIED)) / Math.sqrt(STUDIED - ORDER);
    const limit = Math.max(usual * SURPRISE, SILENCE);
    const offset = errors.slice(STUDIED).findIndex((error) => Math.abs(error) > limit);
    return from + (offset < 0 ? ATTACK : offset);
  }

  at(frame) {
    return this.recent.at(frame % this.recent.length);
  }

  slice(from, length) {
    return Float64Array.from({ length }, (_, index) => this.at(from + index));
  }
}

/** Burg's linear prediction, fitted to the studied samples and run over all of them. */
function forecastErrors(samples) {
  const forward = samples.slice();
  const backward = samples.slice();
  for (let order = 1; order <= ORDER; order++) {
    let shared = 0;
    let energy = 0;
    for (let at = order; at < STUDIED; at++) {
      shared += 2 * forward[at] * backward[at - 1];
      energy += forward[at] ** 2 + backward[at - 1] ** 2;
    }
    const reflection = energy && shared / energy;
    for (let at = samples.length - 1; at >= order; at--) {
      backward[at] = backward[at - 1] - reflection * forward[at];
      forward[at] -= reflection * backward[at - 1];
    }
  }
  return forward;
}

function describe(frame, body) {
  const crossings = [...body.keys()].filter((at) => at > 0 && body[at - 1] < 0 !== body[at] < 0);
  const halfPeriod = (crossings.at(-1) - crossings[0]) / (crossings.length - 1);
  return {
    frame,
    time: frame / sampleRate,
    peak: Math.max(...body.map(Math.abs)),
    pitch: crossings.length > 1 ? sampleRate / (2 * halfPeriod) : 0,
  };
}

registerProcessor('ear', Ear);

import type { Sound } from '@/lib/model/beat';

import type { Voice } from './voices';

/** Frames a second in the bundled files. */
export const SAMPLE_RATE = 48_000;

const STRONG_PITCH = 4 / 3;

/** Slowed this much, the high ping becomes a beep, lower and longer than any other voice. */
const COUNT_IN_PITCH = 0.3;

/** About 3 MB of waves. */
const WAVES_KEPT = 500;

export type Samples = Readonly<Record<Sound, Float32Array>>;

/** A voice at the output's rate. */
interface Wave {
  readonly frames: Float32Array;
  /** For each frame, the highest level that the wave reaches from there on. */
  readonly peaks: Float32Array;
}

type Waves = Readonly<Record<Voice, Wave>>;

type Clicks = readonly { readonly voice: Voice; readonly gain: number }[];

/** The voices at one rate. Each function takes clicks that are struck together. */
export interface Instrument {
  readonly sampleRate: number;
  /** The frames that they ring for. */
  lengthOf(clicks: Clicks): number;
  /** A level that they do not pass from `frame` on. */
  peakFrom(frame: number, clicks: Clicks): number;
  /** At least the first `length` frames of their sound. The result is shared: never change it. */
  waveOf(clicks: Clicks, level: number, length: number): Float32Array;
}

export function createInstrument(samples: Samples, sampleRate: number): Instrument {
  const waves = deriveWaves(samples, sampleRate);
  const kept = new Map<string, Float32Array>();

  function blend(clicks: Clicks, level: number, length: number): Float32Array {
    const blended = new Float32Array(length);
    for (const { voice, gain } of clicks) {
      const { frames } = waves[voice];
      const factor = level * gain;
      for (let at = Math.min(length, frames.length) - 1; at >= 0; at--) {
        (blended[at] as number) += factor * (frames[at] as number);
      }
    }
    return blended;
  }

  return {
    sampleRate,
    lengthOf: (clicks) =>
      clicks.reduce((longest, { voice }) => Math.max(longest, waves[voice].frames.length), 0),
    peakFrom: (frame, clicks) =>
      clicks.reduce((peak, { voice, gain }) => peak + gain * (waves[voice].peaks[frame] ?? 0), 0),
    waveOf(clicks, level, length) {
      const key = clicks.reduce((text, { voice, gain }) => text + voice + gain, `${level}`);
      let wave = kept.get(key);
      if (!wave || wave.length < length) {
        if (kept.size >= WAVES_KEPT) kept.clear();
        kept.set(key, (wave = blend(clicks, level, length)));
      }
      return wave;
    },
  };
}

export function deriveWaves({ click, wood, high }: Samples, outputRate: number): Waves {
  function pitched(sample: Float32Array, pitch: number): Wave {
    const frames = resample(sample, (pitch * SAMPLE_RATE) / outputRate);
    return { frames, peaks: peaksAhead(frames) };
  }

  return {
    click: pitched(click, 1),
    clickStrong: pitched(click, STRONG_PITCH),
    wood: pitched(wood, 1),
    woodStrong: pitched(wood, STRONG_PITCH),
    high: pitched(high, 1),
    highStrong: pitched(high, STRONG_PITCH),
    countIn: pitched(high, COUNT_IN_PITCH),
    countInStrong: pitched(high, COUNT_IN_PITCH * STRONG_PITCH),
  };
}

/** Linear, because a filtering resampler would smear or delay the attack. */
function resample(sample: Float32Array, step: number): Float32Array {
  return new Float32Array(Math.ceil(sample.length / step)).map((_, frame) => {
    const position = frame * step;
    const index = Math.floor(position);
    const before = sample[index] ?? 0;
    const after = sample[index + 1] ?? 0;
    return before + (after - before) * (position - index);
  });
}

function peaksAhead(frames: Float32Array): Float32Array {
  const peaks = new Float32Array(frames.length);
  let peak = 0;
  for (let frame = frames.length - 1; frame >= 0; frame--) {
    peak = Math.max(peak, Math.abs(frames[frame] ?? 0));
    peaks[frame] = peak;
  }
  return peaks;
}

import type { Sound } from '@/lib/model/beat';

import type { Voice } from './voices';

/** Frames a second in the bundled files. */
export const SAMPLE_RATE = 48_000;

const STRONG_PITCH = 4 / 3;

/** Slowed this much, the high ping becomes a beep, lower and longer than any other voice. */
const COUNT_IN_PITCH = 0.3;

export type Samples = Readonly<Record<Sound, Float32Array>>;

/** A voice at the output's rate. */
export interface Wave {
  readonly frames: Float32Array;
  /** For each frame, the highest level that the wave reaches from there on. */
  readonly peaks: Float32Array;
}

export type Waves = Readonly<Record<Voice, Wave>>;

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

import { times } from '@/lib/lists';
import type { Sound } from '@/lib/model/beat';
import { sum } from '@/lib/numbers';
import { SAMPLE_RATE } from '@/lib/sound/waves';

const LENGTH_SECONDS = 0.03;

/** The RMS level of every sample, so that no sound stands out from the others. */
const LOUDNESS = 0.135;

/** Tones start part of the way up their first swing, so the very first frame marks the onset. */
const STRIKE_PHASE = Math.PI / 6;

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

type Signal = (time: number) => number;

interface Mode {
  readonly hertz: number;
  readonly level: number;
  readonly decayMs: number;
}

function decay(time: number, decayMs: number): number {
  return Math.exp((-1000 * time) / decayMs);
}

function struck(modes: readonly Mode[]): Signal {
  return (time) =>
    sum(
      modes.map(
        ({ hertz, level, decayMs }) =>
          level * decay(time, decayMs) * Math.sin(2 * Math.PI * hertz * time + STRIKE_PHASE),
      ),
    );
}

/** Partials from 0.4 to 4.1 kHz in scattered phases, too close together to suggest a pitch. */
function noise(time: number): number {
  const partials = times(80, (index) => {
    const hertz = 400 + 47 * index;
    const cycles = hertz * time + GOLDEN_RATIO * index ** 2;
    return Math.cos(2 * Math.PI * cycles) * Math.sqrt(400 / hertz);
  });
  // Rounding off the spikes lets noise be as loud as a tone under the same peak.
  return Math.tanh(sum(partials) / 6);
}

const SIGNALS: Readonly<Record<Sound, Signal>> = {
  click: (time) => noise(time) * decay(time, 3.8),
  wood: struck([
    { hertz: 1200, level: 1, decayMs: 4.6 },
    { hertz: 1930, level: 0.32, decayMs: 2.5 },
    { hertz: 3310, level: 0.2, decayMs: 1.5 },
  ]),
  high: struck([
    { hertz: 2400, level: 1, decayMs: 4 },
    { hertz: 6610, level: 0.12, decayMs: 1.2 },
  ]),
};

export function synthesise(sound: Sound): number[] {
  const frames = times(LENGTH_SECONDS * SAMPLE_RATE, (at) => SIGNALS[sound](at / SAMPLE_RATE));
  const rms = Math.sqrt(sum(frames.map((value) => value ** 2)) / frames.length);
  return frames.map((value) => (value * LOUDNESS) / rms);
}

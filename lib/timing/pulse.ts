import type { Pattern, Pulse } from '@/lib/model/pattern';
import { sum } from '@/lib/numbers';

const SIXTEENTHS: Readonly<Record<Pulse, number>> = {
  '1/16': 1,
  '1/8': 2,
  '3/16': 3,
  '1/4': 4,
  '3/8': 6,
  '1/2': 8,
  '3/4': 12,
};

/** The note that the pattern's BPM counts: its pulse, or else its beat. */
export function countedNote({ pulse, beatUnit }: Pattern): Pulse {
  return pulse ?? `1/${beatUnit}`;
}

export function pulsesPerBeat(pattern: Pattern): number {
  return 16 / pattern.beatUnit / SIXTEENTHS[countedNote(pattern)];
}

/** The written length of some grids. Holds do not count. */
export function pulsesIn(patterns: readonly Pattern[]): number {
  return sum(patterns.map((pattern) => pattern.beats.length * pulsesPerBeat(pattern)));
}

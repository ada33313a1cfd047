import { mapEach, type NonEmpty } from '@/lib/lists';
import type { Beat } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import { newPattern, type Pattern } from '@/lib/model/pattern';
import { beatPulse, type Pulse } from '@/lib/model/pulse';
import type { Mint } from '@/lib/model/record';
import { newSection, newSequence, type Sequence } from '@/lib/model/sequence';
import { newStep } from '@/lib/model/step';
import { STEP_START } from '@/lib/model/tempo';

export interface Preset {
  readonly name: string;
  /** "8 beats · 4+2+2" */
  readonly summary: string;
  readonly bpm: number;
  /** Absent: BPM counts the beat. */
  readonly pulse?: Pulse;
  readonly steps: NonEmpty<{ readonly bar: NonEmpty<Grid>; readonly repeats?: number }>;
}

/** Makes an ordinary record: a pattern where one grid holds the preset, and otherwise a sequence. */
export function buildPreset({ name, bpm, pulse, steps }: Preset, mint: Mint): Pattern | Sequence {
  const [grid] = steps[0].bar;
  if (steps.flatMap(({ bar }) => bar).length === 1) {
    return { ...newPattern(mint, bpm), ...grid, name, pulse };
  }
  const opening = { at: STEP_START, start: bpm, pulse: pulse ?? beatPulse(grid.beatUnit) };
  const built = steps.map(({ bar, repeats = 1 }, index) => ({
    ...newStep(mint, bar),
    repeats,
    tempo: index === 0 ? [opening] : undefined,
  }));
  return { ...newSequence(mint), name, sections: [newSection(mint, built)] };
}

/** Gives a bar new beats, which are numbered from 1 through all its grids. */
export function withBeats(bar: NonEmpty<Grid>, beatOf: (number: number) => Beat): NonEmpty<Grid> {
  let number = 0;
  return mapEach(bar, (grid) => ({ ...grid, beats: grid.beats.map(() => beatOf(++number)) }));
}

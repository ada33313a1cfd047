import type { NonEmpty } from '@/lib/lists';

import type { Cursor } from './cursor';
import type { GapTrainer, SpeedTrainer } from './performance';
import { stepById, type Program } from './program';
import { gridsOf, withEdits, type Grid, type PlayableStep } from './stepTempo';

/** Where a trainer was switched on. It counts from there. */
export interface Training<Trainer> {
  readonly trainer: Trainer;
  readonly sinceBar: number;
  readonly sincePass: number;
}

/** One bar as it will be heard. Once it has started, no edit changes it. */
export interface Bar {
  readonly cursor: Cursor;
  readonly grids: NonEmpty<Grid>;
  /** Bars of music since Play. A count-in adds none. */
  readonly elapsed: number;
  /** Count-in bars left, this one included. Zero once the music has begun. */
  readonly countIn: number;
  /** A trainer's factor on every tempo, in place of the practice speed. */
  readonly speed?: number;
  readonly silent?: boolean;
  readonly speedTraining?: Training<SpeedTrainer>;
  readonly gapTraining?: Training<GapTrainer>;
}

/** Whether `program` would play this bar differently. A new name or date is no difference. */
export function isEdited({ cursor: { step, repeat } }: Bar, program: Program): boolean {
  const edited = stepById(program, step.id);
  if (!edited) return false;
  return musicOf(step, repeat) !== musicOf(withEdits(step, edited), repeat);
}

function musicOf(step: PlayableStep, repeat: number): string {
  return JSON.stringify(
    gridsOf(step, repeat).map(({ ramp, pattern: { beats, layers, pulse, beatUnit } }) => [
      ramp,
      step.span?.tempo.spanSteps,
      beats,
      layers,
      pulse && [pulse, beatUnit],
    ]),
  );
}

import { isEqual } from '@/lib/equality';
import { times } from '@/lib/lists';
import { gridOf } from '@/lib/model/grid';

import { barsToCount, countInTo, type CountIn } from './countIn';
import {
  firstCursor,
  nextCursor,
  sameCursor,
  setsOutFromTop,
  skipFrom,
  type Cursor,
} from './cursor';
import type { Plan, Practice } from './practice';
import { stepById, type Program } from './program';
import { withEdits } from './programStep';
import { tempoOn, writtenLength, type Bars } from './tempo';
import { isGap, trainGaps, trainSpeed, type GapTraining, type SpeedTraining } from './trainers';

/** One bar as it will be heard. Once it has started, no edit changes it. */
export interface Bar {
  readonly cursor: Cursor;
  /** Sounds in place of the cursor's bar, and leads into it. `barsLeft` includes this one. */
  readonly countIn?: CountIn & { readonly barsLeft: number };
  readonly speedTraining?: SpeedTraining;
  readonly gapTraining?: GapTraining;
}

export function firstBar(plan: Plan): Bar | undefined {
  return barAt(firstCursor(plan), { speedTraining: plan.speedTraining }, false, plan);
}

/** Undefined when the music is over. */
export function nextBar(bar: Bar, plan: Plan): Bar | undefined {
  if (!bar.countIn) return barAt(nextCursor(bar.cursor, plan), bar, true, plan);
  const { barsLeft } = bar.countIn;
  const awaited = sameBar(bar, plan);
  if (!awaited) return undefined;
  // Another bar that takes the place of the one counted in gets a count of its own.
  if (awaited.cursor.visit !== bar.cursor.visit) return withCountIn(awaited, barsLeft, plan);
  if (barsLeft === 1) return awaited;
  return { ...awaited, countIn: { ...countInTo(awaited.cursor, plan), barsLeft: barsLeft - 1 } };
}

/** The music of `bar` as it now stands, or the bar that takes its place. */
export function sameBar(bar: Bar, plan: Plan): Bar | undefined {
  return barAt(sameCursor(bar.cursor, plan), bar, false, plan);
}

/** The bar that will follow once the step of `bar` is over. */
export function barAfterStep(bar: Bar, plan: Plan): Bar | undefined {
  const { visit } = bar.cursor;
  // A bar that is still being counted in has yet to read its section's count.
  const from = bar.countIn ? sameBar(bar, plan) : bar;
  if (from?.cursor.visit !== visit) return from;
  return sameBar(from, { ...plan, skip: skipFrom(from.cursor, plan) ?? { visit, steps: 1 } });
}

export function withCountIn(bar: Bar, barsWanted: number, plan: Plan): Bar {
  if (barsWanted === 0) return bar;
  const countIn = countInTo(bar.cursor, plan);
  return { ...bar, countIn: { ...countIn, barsLeft: barsToCount(countIn, barsWanted) } };
}

/** The grids and tempos that sound in this bar. */
export function musicOf({ countIn, cursor }: Bar): Bars {
  return countIn ?? cursor.step;
}

/** The beat at which the bar ends. A pickup cuts its count-in short. */
export function endOf(bar: Bar): number {
  return bar.countIn?.barsLeft === 1 ? bar.countIn.entry : musicOf(bar).beats;
}

export function isSilent({ countIn, gapTraining }: Bar): boolean {
  return !countIn && gapTraining !== undefined && isGap(gapTraining);
}

/** The factor on every written tempo. A trainer takes the place of the practice speed. */
export function speedOf({ speedTraining, cursor }: Bar, practice: Practice): number {
  if (!speedTraining || !practice.speedTrainer) return practice.speedPercent / 100;
  const { trainer, level } = speedTraining;
  return level / (trainer.unit === 'percent' ? 100 : tempoOn(cursor.step, cursor.repeat, 0).bpm);
}

/** Where the next Play takes the speed trainer up, now that the music has ended with `last`. */
export function trainingAfterRun(last: Bar, plan: Plan): SpeedTraining | undefined {
  const { speedTraining, cursor } = last;
  if (speedTraining?.trainer.counting !== 'runs') return undefined;
  const arrival = skipFrom(cursor, plan) ? 'skip' : 'wrap';
  return trainSpeed(speedTraining.trainer, speedTraining, {
    afterBar: true,
    arrival,
    fromTop: false,
  });
}

/** Whether `program` would play this bar differently. */
export function isEdited({ cursor: { step, repeat, pass } }: Bar, program: Program): boolean {
  const listed = stepById(program, step.id);
  if (!listed || listed.revision === step.revision) return false;
  const edited = withEdits(step, listed, pass.number);
  return !isEqual(soundOf(step, repeat), soundOf(edited, repeat));
}

/** A beat unit is heard only in how long the beats last. */
function soundOf(bars: Bars, repeat: number): object {
  return [
    bars.grids.map((grid) => ({ ...gridOf(grid), beatUnit: undefined })),
    times(bars.beats, (beat) => writtenLength(bars, repeat, beat)),
  ];
}

function barAt(
  cursor: Cursor | undefined,
  before: Partial<Bar>,
  afterBar: boolean,
  plan: Plan,
): Bar | undefined {
  if (!cursor) return undefined;
  const { speedTrainer, gapTrainer } = plan.practice;
  const stayed = !afterBar && cursor.visit === before.cursor?.visit;
  const arrival = stayed ? undefined : cursor.arrival;
  const move = { afterBar, arrival, fromTop: setsOutFromTop(cursor, plan) };
  return {
    cursor,
    speedTraining: speedTrainer && trainSpeed(speedTrainer, before.speedTraining, move),
    gapTraining: gapTrainer && trainGaps(gapTrainer, before.gapTraining, move),
  };
}

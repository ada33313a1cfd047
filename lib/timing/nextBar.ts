import type { Bar } from './bar';
import { asCountIn, countInLength } from './countIn';
import { cueAt, firstCursor, nextCursor, sameCursor, type Cursor } from './cursor';
import type { Plan } from './performance';
import { gridsOf } from './stepTempo';
import { withGapTrainer, withSpeedTrainer } from './trainers';

type Progress = Pick<Bar, 'elapsed' | 'speedTraining' | 'gapTraining'>;

export function firstBar(plan: Plan): Bar | undefined {
  return barAt(firstCursor(plan), { elapsed: 0 }, plan);
}

/** Nothing, when the music is over. */
export function nextBar(bar: Bar, plan: Plan): Bar | undefined {
  if (bar.countIn === 0) {
    const progress = { ...bar, elapsed: bar.elapsed + 1 };
    return barAt(nextCursor(bar.cursor, plan), progress, plan);
  }
  const awaited = sameBar(bar, plan);
  return awaited && asCountIn(awaited, bar.countIn - 1);
}

/** The music of `bar` as it now stands, or the bar that takes its place. */
export function sameBar(bar: Bar, plan: Plan): Bar | undefined {
  return barAt(sameCursor(bar.cursor, plan), bar, plan);
}

export function withCountIn(bar: Bar, barsWanted: number): Bar {
  return asCountIn(bar, countInLength(bar, barsWanted));
}

/** The bar that will follow once the step of `bar` is over. */
export function barAfterStep(bar: Bar, plan: Plan): Bar | undefined {
  const cue = cueAt(bar.cursor, plan) ?? { visit: bar.cursor.visit };
  return sameBar(bar, { ...plan, cue });
}

function barAt(
  cursor: Cursor | undefined,
  { elapsed, speedTraining, gapTraining }: Progress,
  { practice }: Plan,
): Bar | undefined {
  if (!cursor) return undefined;
  const grids = gridsOf(cursor.step, cursor.repeat);
  const written = { cursor, grids, elapsed, countIn: 0, speedTraining, gapTraining };
  return withGapTrainer(withSpeedTrainer(written, practice.speedTrainer), practice.gapTrainer);
}

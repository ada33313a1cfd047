import type { Bar } from './bar';
import { asCountIn, countInLength } from './countIn';
import { firstCursor, nextCursor, sameCursor, type Cursor } from './cursor';
import type { Performance } from './performance';
import { gridsOf } from './stepTempo';
import { withGapTrainer, withSpeedTrainer } from './trainers';

type Progress = Pick<Bar, 'elapsed' | 'speedTraining' | 'gapTraining'>;

export function firstBar(performance: Performance): Bar | undefined {
  return barAt(firstCursor(performance), { elapsed: 0 }, performance);
}

/** Nothing, when the music is over. */
export function nextBar(bar: Bar, performance: Performance): Bar | undefined {
  if (bar.countIn === 0) {
    const progress = { ...bar, elapsed: bar.elapsed + 1 };
    return barAt(nextCursor(bar.cursor, performance), progress, performance);
  }
  const awaited = sameBar(bar, performance);
  return awaited && asCountIn(awaited, bar.countIn - 1);
}

/** The music of `bar` as it now stands, or the bar that takes its place. */
export function sameBar(bar: Bar, performance: Performance): Bar | undefined {
  return barAt(sameCursor(bar.cursor, performance), bar, performance);
}

export function withCountIn(bar: Bar, barsWanted: number): Bar {
  return asCountIn(bar, countInLength(bar, barsWanted));
}

/** The bar that will follow once the step of `bar` is over. */
export function barAfterStep(bar: Bar, performance: Performance): Bar | undefined {
  const { visit } = bar.cursor;
  const cue = performance.cue?.visit === visit ? performance.cue : { visit };
  return sameBar(bar, { ...performance, cue });
}

function barAt(
  cursor: Cursor | undefined,
  { elapsed, speedTraining, gapTraining }: Progress,
  { practice }: Performance,
): Bar | undefined {
  if (!cursor) return undefined;
  const grids = gridsOf(cursor.step, cursor.repeat);
  const written = { cursor, grids, elapsed, countIn: 0, speedTraining, gapTraining };
  return withGapTrainer(withSpeedTrainer(written, practice.speedTrainer), practice.gapTrainer);
}

import { lastOf, times } from '@/lib/lists';
import { marksOf } from '@/lib/model/step';
import { compareAt, STEP_START, type TempoMark } from '@/lib/model/tempo';
import { compareBars, type BarRef } from '@/lib/timing/barNumbers';
import { stepById, type Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { tempoOn, type Stretch } from '@/lib/timing/tempo';

import { precedingIn } from './context';

/** A place in the piece where a mark stands, or could. */
export interface Point {
  readonly stepId: string;
  readonly at: TempoMark['at'];
}

export function barOf({ stepId, at }: Point): BarRef {
  return { stepId, repeat: at.bar };
}

export function pointIn({ stepId, repeat }: BarRef, beat = 0): Point {
  return { stepId, at: { bar: repeat, beat } };
}

export function barsOf({ id, repeats }: Pick<ProgramStep, 'id' | 'repeats'>): BarRef[] {
  return times(repeats, (repeat) => ({ stepId: id, repeat }));
}

/** Negative if `one` comes first. */
export function comparePoints(program: Program, one: Point, other: Point): number {
  return compareBars(program, barOf(one), barOf(other)) || one.at.beat - other.at.beat;
}

export function markAt(program: Program, { stepId, at }: Point): TempoMark | undefined {
  const step = stepById(program, stepId)?.written;
  return step && marksOf(step).find((mark) => compareAt(mark.at, at) === 0);
}

/** Where the mark of a stretch stands. Undefined for a pattern's tempo. */
export function markPointOf({ stepId, mark }: Stretch): Point | undefined {
  return stepId !== undefined && mark ? { stepId, at: mark.at } : undefined;
}

/** In the order of the piece. */
export function stretchesOf({ steps }: Program): Set<Stretch> {
  return new Set(steps.items.flatMap(({ spans }) => spans.map(({ stretch }) => stretch)));
}

export function stretchAt(program: Program, { stepId, at }: Point): Stretch | undefined {
  const step = stepById(program, stepId);
  return step && tempoOn(step, at.bar, at.beat).stretch;
}

/** The stretch that leads up to a point. Undefined at the top of the piece. */
export function stretchBefore(program: Program, { stepId, at }: Point): Stretch | undefined {
  const step = stepById(program, stepId);
  if (step && compareAt(at, STEP_START) > 0) {
    return step.spans.findLast(({ beat }) => beat < at.bar * step.beats + at.beat)?.stretch;
  }
  const above = stepById(program, precedingIn(program).get(stepId) ?? '');
  return above && lastOf(above.spans).stretch;
}

/** Where a step has room for one more mark: at its start, or else after its last mark. */
export function freePointIn({ id, written, beats, repeats }: ProgramStep): Point | undefined {
  const [first, last] = [marksOf(written)[0], marksOf(written).at(-1)];
  if (!first || !last || compareAt(first.at, STEP_START) > 0) return { stepId: id, at: STEP_START };
  const [bar, beat] = [last.at.bar, Math.floor(last.at.beat) + 1];
  if (bar + 1 < repeats) return { stepId: id, at: { bar: bar + 1, beat: 0 } };
  return beat < beats ? { stepId: id, at: { bar, beat } } : undefined;
}

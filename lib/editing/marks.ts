import { times } from '@/lib/lists';
import type { Sequence } from '@/lib/model/sequence';
import { isLink, marksOf } from '@/lib/model/step';
import { compareAt, STEP_START, type TempoMark } from '@/lib/model/tempo';
import type { BarRef } from '@/lib/timing/barNumbers';
import { stepById, type Program } from '@/lib/timing/program';
import type { Stretch } from '@/lib/timing/tempo';

import { withOwnTempos } from './bars';
import { programToEdit, type Patterns } from './context';
import { keepingTempos, withPortions } from './keepingTempos';
import {
  barsOf,
  comparePoints,
  markAt,
  markPointOf,
  pointIn,
  stretchAt,
  stretchBefore,
  type Point,
} from './points';
import { portionsOf } from './portions';
import { findStep, withMarks, withStep } from './steps';

/** Adds a mark, or replaces the one at its place. Bars that went on at a link's tempo keep it. */
export function withMark(
  sequence: Sequence,
  stepId: string,
  mark: TempoMark,
  context: Patterns,
): Sequence {
  const step = findStep(sequence, stepId)?.step;
  if (!step) return sequence;
  const point = { stepId, at: mark.at };
  if (step.tempo === 'pattern')
    return keepingTempos(sequence, withMarkAt(sequence, point, mark), context);
  const isNew = marksOf(step).every(({ at }) => compareAt(at, mark.at) !== 0);
  return withMarkAt(isNew ? withNextPulseStated(sequence, point, context) : sequence, point, mark);
}

/** A link that no other mark would cover goes back to its pattern's tempo. */
export function withoutMark(sequence: Sequence, point: Point, context: Patterns): Sequence {
  const unmarked = withMarkAt(withNextPulseStated(sequence, point, context), point, undefined);
  const step = findStep(unmarked, point.stepId)?.step;
  const isBareLink = step && !step.tempo && step.bar.every(isLink);
  return isBareLink && !stretchBefore(programToEdit(sequence, context), point)?.mark
    ? atPatternTempo(sequence, point.stepId, context)
    : unmarked;
}

export function atPatternTempo(sequence: Sequence, stepId: string, context: Patterns): Sequence {
  const portions = portionsOf(programToEdit(sequence, context));
  portions.delete(stepId);
  const edited = withStep(sequence, stepId, (step) => ({ ...step, tempo: 'pattern' }));
  return withPortions(edited, portions, context);
}

/** A link leaves its pattern's tempo for the one reached. The first step has none, and states its own. */
export function atTempoReached(sequence: Sequence, stepId: string, context: Patterns): Sequence {
  if (findStep(sequence, stepId)?.step.tempo !== 'pattern') return sequence;
  const before = stretchBefore(programToEdit(sequence, context), { stepId, at: STEP_START });
  if (!before) return withOwnTempos(sequence, new Set([stepId]), context);
  const tempo = before.mark?.ramp ? [{ at: STEP_START }] : undefined;
  const edited = withStep(sequence, stepId, (step) => ({ ...step, tempo }));
  return keepingTempos(sequence, edited, context);
}

/** The part of the piece in which a mark can move without passing another. */
export interface Room {
  readonly bars: readonly BarRef[];
  /** The point in a bar that is nearest to this beat. */
  nearest(bar: BarRef, beat: number): Point | undefined;
}

export function roomAround(program: Program, point: Point): Room {
  const compare = (one: Point, other: Point): number => comparePoints(program, one, other);
  const walls = program.steps.items.flatMap(({ id: stepId, written, atPatternTempo, repeats }) =>
    atPatternTempo
      ? [0, repeats].map((repeat) => pointIn({ stepId, repeat }))
      : marksOf(written).map(({ at }) => ({ stepId, at })),
  );
  const low = walls.findLast((wall) => compare(wall, point) < 0);
  const high = walls.find((wall) => compare(wall, point) > 0);
  const merges =
    markAt(program, point) && goesOn(stretchBefore(program, point), stretchAt(program, point));
  const isFree = (wanted: Point): boolean =>
    (!high || compare(wanted, high) < 0) &&
    (!low || (merges ? compare(wanted, low) >= 0 : compare(wanted, low) > 0));

  function nearest(bar: BarRef, beat: number): Point | undefined {
    const beats = stepById(program, bar.stepId)?.beats ?? 0;
    return [...(beat < beats ? [beat] : []), ...times(beats, (index) => index)]
      .sort((one, other) => Math.abs(one - beat) - Math.abs(other - beat))
      .map((candidate) => pointIn(bar, candidate))
      .find(isFree);
  }

  const bars = program.steps.items.flatMap((step) =>
    barsOf(step).filter(
      (bar) =>
        isFree(pointIn(bar)) ||
        isFree(pointIn(bar, step.beats - 1)) ||
        compare(pointIn(bar, point.at.beat), point) === 0,
    ),
  );
  return { bars, nearest };
}

/**
 * The opening tempo, and the tempo that a ramp sets out from, stay behind when their mark moves on.
 * Moved back there, the two are one mark again.
 */
export function withMarkMoved(
  sequence: Sequence,
  from: Point,
  to: Point,
  context: Patterns,
): Sequence {
  const program = programToEdit(sequence, context);
  const [mark, met] = [markAt(program, from), markAt(program, to)];
  if (!mark || met === mark) return sequence;
  const { start, ramp } = mark;
  const staysBehind =
    comparePoints(program, to, from) > 0 &&
    (ramp ? start !== undefined : !stretchBefore(program, from));
  const left = withMarkAt(sequence, from, staysBehind ? { ...mark, ramp: undefined } : undefined);
  if (met) return withMarkAt(left, to, { ...met, ramp });
  return withMarkAt(left, to, staysBehind && ramp ? { at: to.at, ramp } : { ...mark, at: to.at });
}

/** Writes or clears the mark at a point, and no more. */
export function withMarkAt(
  sequence: Sequence,
  point: Point,
  mark: TempoMark | undefined,
): Sequence {
  return withStep(sequence, point.stepId, (step) => {
    const others = marksOf(step).filter(({ at }) => compareAt(at, point.at) !== 0);
    const marks = mark ? [...others, mark] : others;
    return withMarks(
      step,
      marks.sort((one, other) => compareAt(one.at, other.at)),
    );
  });
}

function goesOn(before: Stretch | undefined, after: Stretch | undefined): boolean {
  if (!before?.mark || before.mark.ramp) return false;
  return before.ramp.to === after?.ramp.from && before.pulse === after.pulse;
}

/** A later figure that names no note must not come to count that of a mark added or removed here. */
function withNextPulseStated(sequence: Sequence, point: Point, context: Patterns): Sequence {
  const program = programToEdit(sequence, context);
  for (const { stretch } of program.steps.items.flatMap(({ spans }) => spans)) {
    const [{ mark, pulse }, stands] = [stretch, markPointOf(stretch)];
    if (!mark || !stands || comparePoints(program, stands, point) <= 0) continue;
    if (mark.pulse || typeof mark.start === 'string') break;
    if (typeof mark.start === 'number' || mark.ramp)
      return withMarkAt(sequence, stands, { ...mark, pulse });
  }
  return sequence;
}

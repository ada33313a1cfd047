import { times } from '@/lib/lists';
import type { Sequence } from '@/lib/model/sequence';
import { marksOf } from '@/lib/model/step';
import type { BarRef } from '@/lib/timing/barNumbers';
import { stepById, type Program } from '@/lib/timing/program';
import type { Stretch } from '@/lib/timing/tempo';

import { programToEdit, type PatternLookup } from './context';
import { withMarkAt } from './marks';
import {
  barsOf,
  comparePoints,
  markAt,
  pointIn,
  stretchAt,
  stretchBefore,
  type Point,
} from './points';

/** The part of the piece in which a mark can move without passing another. */
interface Room {
  readonly bars: readonly BarRef[];
  /** The point in a bar that is nearest to this beat. */
  nearest(bar: BarRef, beat: number): Point | undefined;
}

export function roomAround(program: Program, point: Point): Room {
  const compare = (one: Point, other: Point): number => comparePoints(program, one, other);
  /** The other marks, and both ends of each link at its own tempo. */
  const walls = program.steps.items.flatMap(({ id: stepId, written, atPatternTempo, repeats }) =>
    atPatternTempo
      ? [0, repeats].map((repeat) => pointIn({ stepId, repeat }))
      : marksOf(written).map(({ at }) => ({ stepId, at })),
  );
  const low = walls.findLast((wall) => compare(wall, point) < 0);
  const high = walls.find((wall) => compare(wall, point) > 0);
  const canMergeBack =
    markAt(program, point) &&
    continuesSteadily(stretchBefore(program, point), stretchAt(program, point));
  const isFree = (wanted: Point): boolean =>
    (!high || compare(wanted, high) < 0) &&
    (!low || (canMergeBack ? compare(wanted, low) >= 0 : compare(wanted, low) > 0));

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
  context: PatternLookup,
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

/** Whether a mark sets out at just the steady tempo that the mark before it gives. */
function continuesSteadily(before: Stretch | undefined, after: Stretch | undefined): boolean {
  if (!before?.mark || before.mark.ramp) return false;
  return before.ramp.to === after?.ramp.from && before.pulse === after.pulse;
}

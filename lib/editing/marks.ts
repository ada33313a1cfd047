import type { Sequence } from '@/lib/model/sequence';
import { isLink, marksOf } from '@/lib/model/step';
import { compareAt, STEP_START, type TempoMark } from '@/lib/model/tempo';

import { programToEdit, type PatternLookup } from './context';
import { keepingTempos, withPortions } from './keepingTempos';
import {
  comparePoints,
  markAt,
  markPointOf,
  stretchAt,
  stretchBefore,
  stretchesOf,
  type Point,
} from './points';
import { portionsOf } from './portions';
import { findStep, withMarks, withStep } from './steps';

/** Adds a mark, or replaces the one at its place. Bars that went on at a link's tempo keep it. */
export function withMark(
  sequence: Sequence,
  stepId: string,
  mark: TempoMark,
  context: PatternLookup,
): Sequence {
  const step = findStep(sequence, stepId)?.step;
  if (!step) return sequence;
  const point = { stepId, at: mark.at };
  if (step.tempo === 'pattern')
    return keepingTempos(sequence, withMarkAt(sequence, point, mark), context);
  const isNew = marksOf(step).every(({ at }) => compareAt(at, mark.at) !== 0);
  const before = isNew ? withNextPulseStated(sequence, point, context) : sequence;
  return withMarkReplaced(before, point, mark, context);
}

/** A link that no other mark would cover goes back to its pattern's tempo. */
export function withoutMark(sequence: Sequence, point: Point, context: PatternLookup): Sequence {
  const before = withNextPulseStated(sequence, point, context);
  const unmarked = withMarkReplaced(before, point, undefined, context);
  const step = findStep(unmarked, point.stepId)?.step;
  const isBareLink = step && !step.tempo && step.bar.every(isLink);
  return isBareLink && !stretchBefore(programToEdit(sequence, context), point)?.mark
    ? atPatternTempo(sequence, point.stepId, context)
    : unmarked;
}

export function atPatternTempo(
  sequence: Sequence,
  stepId: string,
  context: PatternLookup,
): Sequence {
  const portions = portionsOf(programToEdit(sequence, context));
  portions.delete(stepId);
  const edited = withStep(sequence, stepId, (step) => ({ ...step, tempo: 'pattern' }));
  return withPortions(edited, portions, context);
}

/** A link leaves its pattern's tempo for the one reached. As the first step, it states its own. */
export function atTempoReached(
  sequence: Sequence,
  stepId: string,
  context: PatternLookup,
): Sequence {
  if (findStep(sequence, stepId)?.step.tempo !== 'pattern') return sequence;
  const [program, at] = [programToEdit(sequence, context), STEP_START];
  const [before, own] = [stretchBefore, stretchAt].map((find) => find(program, { stepId, at }));
  const mark = before ? { at } : { at, start: own?.ramp.from, pulse: own?.pulse };
  // Without a mark, the link would lengthen a ramp before it.
  const tempo = before && !before.mark?.ramp ? undefined : [mark];
  const edited = withStep(sequence, stepId, (step) => ({ ...step, tempo }));
  return keepingTempos(sequence, edited, context);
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

/** An `a tempo` that loses its ramp takes the tempo left there, not that of some earlier ramp. */
function withMarkReplaced(
  sequence: Sequence,
  point: Point,
  mark: TempoMark | undefined,
  context: PatternLookup,
): Sequence {
  const before = programToEdit(sequence, context);
  let edited = withMarkAt(sequence, point, mark);
  if (mark?.ramp || !markAt(before, point)?.ramp) return edited;
  const after = programToEdit(edited, context);
  const [lost, left] = [stretchAt(before, point), stretchAt(after, point)];
  for (const stretch of stretchesOf(before)) {
    const stands = stretch.returnsTo === lost && markPointOf(stretch);
    if (!stands || !left || stretchAt(after, stands)?.ramp.from === left.ramp.from) continue;
    const figure = { at: stands.at, start: left.ramp.from, pulse: left.pulse };
    edited = withMarkAt(edited, stands, { ...stretch.mark, ...figure });
  }
  return edited;
}

/** The next figure may name no note. It is given one, so that a change here does not recount it. */
function withNextPulseStated(sequence: Sequence, point: Point, context: PatternLookup): Sequence {
  const program = programToEdit(sequence, context);
  for (const stretch of stretchesOf(program)) {
    const [{ mark, pulse }, stands] = [stretch, markPointOf(stretch)];
    if (!mark || !stands || comparePoints(program, stands, point) <= 0) continue;
    if (mark.pulse || typeof mark.start === 'string') break;
    if (typeof mark.start === 'number' || mark.ramp)
      return withMarkAt(sequence, stands, { ...mark, pulse });
  }
  return sequence;
}

import { isEqual } from '@/lib/equality';
import { isNonEmpty, type NonEmpty } from '@/lib/lists';
import type { Sequence } from '@/lib/model/sequence';
import { marksOf, playsOn } from '@/lib/model/step';
import { STEP_START, type TempoMark } from '@/lib/model/tempo';
import { compareBars, type BarRef } from '@/lib/timing/barNumbers';
import { itemOf } from '@/lib/timing/order';
import { stepById, type Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import type { Stretch } from '@/lib/timing/tempo';

import { precedingSteps, programToEdit, type Patterns } from './context';
import { withMarkAt } from './marks';
import {
  barOf,
  barsOf,
  comparePoints,
  pointIn,
  stretchAt,
  stretchBefore,
  type Point,
} from './points';
import { mapSteps, withMarks } from './steps';

/** How far the mark at a point holds, and how far it could. */
export interface Reach {
  readonly stretch: Stretch;
  /** From its own bar up to the next mark that does more than end it. */
  readonly bars: readonly BarRef[];
  readonly last: BarRef;
  /** What ends it early: a ramp holds the tempo reached, and a steady tempo gives way to the old. */
  readonly endMark: Omit<TempoMark, 'at'>;
  /** The marks that end it now. */
  readonly ends: ReadonlySet<TempoMark | undefined>;
}

export function reachOf(program: Program, point: Point): Reach | undefined {
  const onward = program.steps.items.slice(program.steps.indexById.get(point.stepId));
  const stretch = stretchAt(program, point);
  if (!stretch || !isNonEmpty(onward)) return undefined;
  const { ramp, pulse } = stretchBefore(program, point) ?? stretch;
  const endMark = stretch.mark?.ramp ? {} : { start: ramp.to, pulse };
  const { ends, limit } = marksAhead(program, onward, point, endMark);

  const all = onward.flatMap(barsOf).slice(point.at.bar);
  const last = all.findLast((bar) => stretchAt(program, pointIn(bar)) === stretch) ?? barOf(point);
  const bars = all.filter(
    (bar) =>
      !limit ||
      comparePoints(program, pointIn(bar), limit) < 0 ||
      compareBars(program, bar, last) <= 0,
  );
  return { stretch, bars, last, endMark, ends };
}

/** The marks after a point that only end its tempo, up to where that tempo must end in any case. */
function marksAhead(
  program: Program,
  onward: NonEmpty<ProgramStep>,
  point: Point,
  endMark: Reach['endMark'],
): Pick<Reach, 'ends'> & { readonly limit?: Point } {
  const [owner] = onward;
  const lastPass = itemOf(program.sections, owner.sectionId)?.lastPass ?? 1;
  const ends = new Set<TempoMark>();
  let pastLink = false;
  for (const { id: stepId, sectionId, written, atPatternTempo } of onward) {
    const sameEnding =
      sectionId === owner.sectionId && isEqual(written.onPasses, owner.written.onPasses);
    if (!sameEnding && !playsOn(owner.written, lastPass)) {
      return { ends, limit: { stepId, at: STEP_START } };
    }
    pastLink ||= atPatternTempo;
    for (const mark of marksOf(written)) {
      const stands = { stepId, at: mark.at };
      if (comparePoints(program, stands, point) <= 0) continue;
      if (pastLink || !isEqual(mark, { ...endMark, at: mark.at })) return { ends, limit: stands };
      ends.add(mark);
    }
  }
  return { ends };
}

/** Lets the mark at a point hold until this bar. Links that it comes to cover take its tempo. */
export function withReach(
  sequence: Sequence,
  point: Point,
  last: BarRef,
  context: Patterns,
): Sequence {
  const program = programToEdit(sequence, context);
  const reach = reachOf(program, point);
  if (!reach) return sequence;
  const within = reach.bars.filter((bar) => compareBars(program, bar, last) <= 0);
  const covered = new Set(within.map(({ stepId }) => stepId));
  const sections = mapSteps(sequence.sections, (step) => {
    if (step.tempo === 'pattern' && covered.has(step.id)) return { ...step, tempo: undefined };
    const staying = marksOf(step).filter((mark) => !reach.ends.has(mark));
    return withMarks(step, staying);
  });

  // Besides the next bar, each ending that goes on from a covered step needs an end of its own.
  const beyond = reach.bars.slice(within.length);
  const uncovered = new Set<string | undefined>(beyond.map(({ stepId }) => stepId));
  const preceding = precedingSteps(sections, context);
  const exits = beyond.filter(
    ({ stepId, repeat }, index) =>
      index === 0 || (repeat === 0 && !uncovered.has(preceding.get(stepId))),
  );
  let edited: Sequence = { ...sequence, sections };
  for (const exit of exits.map((bar) => pointIn(bar))) {
    const mark = endAt(program, exit, reach);
    if (mark) edited = withMarkAt(edited, exit, { ...mark, at: exit.at });
  }
  return edited;
}

/** Undefined where another mark or a link ends the tempo. A bar at a pattern's tempo keeps that. */
function endAt(program: Program, exit: Point, reach: Reach): Reach['endMark'] | undefined {
  const old = stretchAt(program, exit);
  const opensLink = exit.at.bar === 0 && stepById(program, exit.stepId)?.atPatternTempo;
  if (!old || opensLink) return undefined;
  if (!old.mark) return { start: old.ramp.from, pulse: old.pulse };
  return old === reach.stretch || reach.ends.has(old.mark) ? reach.endMark : undefined;
}

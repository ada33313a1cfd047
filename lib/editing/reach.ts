import { isEqual } from '@/lib/equality';
import type { Sequence } from '@/lib/model/sequence';
import { marksOf, playsOn } from '@/lib/model/step';
import { STEP_START, type TempoMark } from '@/lib/model/tempo';
import { compareBars, isInRange, lastBarOf, type BarRef } from '@/lib/timing/barNumbers';
import { itemOf } from '@/lib/timing/order';
import { stepById, type Program } from '@/lib/timing/program';
import type { Stretch } from '@/lib/timing/tempo';

import { precedingSteps, programToEdit, type Patterns } from './context';
import { withMarkAt } from './marks';
import {
  barBefore,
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
  const [owner, stretch] = [stepById(program, point.stepId), stretchAt(program, point)];
  if (!owner || !stretch) return undefined;
  const { ramp, pulse } = stretchBefore(program, point) ?? stretch;
  const endMark = stretch.mark?.ramp ? {} : { start: ramp.to, pulse };
  const ends = new Set<TempoMark>();
  const onward = program.steps.items.slice(program.steps.indexById.get(owner.id));
  const leadsBack = !playsOn(
    owner.written,
    itemOf(program.sections, owner.sectionId)?.lastPass ?? 1,
  );

  function nextTempo(): Point | undefined {
    let pastLink = false;
    for (const { id: stepId, sectionId, written, atPatternTempo } of onward) {
      const sameEnding =
        sectionId === owner?.sectionId && isEqual(written.onPasses, owner.written.onPasses);
      if (leadsBack && !sameEnding) return { stepId, at: STEP_START };
      pastLink ||= atPatternTempo;
      for (const mark of marksOf(written)) {
        const { at } = mark;
        if (comparePoints(program, { stepId, at }, point) <= 0) continue;
        if (pastLink || !isEqual(mark, { ...endMark, at })) return { stepId, at };
        ends.add(mark);
      }
    }
    return undefined;
  }

  const limit = nextTempo();
  const all = onward.flatMap(barsOf).slice(point.at.bar);
  const last = all.findLast((bar) => stretchAt(program, pointIn(bar)) === stretch) ?? barOf(point);
  const furthest = (limit && barBefore(program, limit)) ?? lastBarOf(onward.at(-1) ?? owner);
  const to = compareBars(program, last, furthest) > 0 ? last : furthest;
  const bars = all.filter((bar) => isInRange(program, { from: barOf(point), to }, bar));
  return { stretch, bars, last, endMark, ends };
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
  const { stretch, bars, endMark, ends } = reach;
  const beyond = bars.filter((bar) => compareBars(program, bar, last) > 0);
  const covered = new Set(bars.slice(0, bars.length - beyond.length).map(({ stepId }) => stepId));
  const sections = mapSteps(sequence.sections, (step) =>
    step.tempo === 'pattern' && covered.has(step.id)
      ? { ...step, tempo: undefined }
      : withMarks(
          step,
          marksOf(step).filter((mark) => !ends.has(mark)),
        ),
  );

  // Each ending that goes on from a covered bar needs an end of its own.
  const preceding = precedingSteps(sections, context);
  const exits = beyond.filter(
    ({ stepId, repeat }, index) =>
      index === 0 ||
      (repeat === 0 &&
        preceding.get(stepId) !== beyond[0]?.stepId &&
        covered.has(preceding.get(stepId) ?? '')),
  );
  return exits.reduce(
    (edited: Sequence, bar) => {
      const exit = pointIn(bar);
      const old = stretchAt(program, exit);
      const endsByItself = old?.mark
        ? old !== stretch && !ends.has(old.mark)
        : bar.repeat === 0 && stepById(program, bar.stepId)?.atPatternTempo;
      if (!old || endsByItself) return edited;
      const mark = old.mark ? endMark : { start: old.ramp.from, pulse: old.pulse };
      return withMarkAt(edited, exit, { ...mark, at: exit.at });
    },
    { ...sequence, sections },
  );
}

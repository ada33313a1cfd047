import { isEqual } from '@/lib/equality';
import type { Sequence } from '@/lib/model/sequence';
import { marksOf } from '@/lib/model/step';
import { compareAt, type TempoMark } from '@/lib/model/tempo';
import { compareBars, type BarRef } from '@/lib/timing/barNumbers';
import { stepById, type Program } from '@/lib/timing/program';
import type { Stretch } from '@/lib/timing/tempo';

import { precedingIn, programToEdit, type PatternLookup } from './context';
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
interface Reach {
  readonly stretch: Stretch;
  /** Those that it could cover: from its own bar up to the next mark that sets another tempo. */
  readonly bars: readonly BarRef[];
  /** The last bar that it covers now. */
  readonly last: BarRef;
  /** The mark that would end it early: it holds a ramp's end, or brings back the tempo before. */
  readonly endMark: Omit<TempoMark, 'at'>;
  /** The marks that end it now. */
  readonly ends: ReadonlySet<TempoMark | undefined>;
}

export function reachOf(program: Program, point: Point): Reach | undefined {
  const stretch = stretchAt(program, point);
  if (!stretch) return undefined;
  const { ramp, pulse } = stretchBefore(program, point) ?? stretch;
  const endMark = stretch.mark?.ramp ? {} : { start: ramp.to, pulse };
  const { bars, ends } = wayAhead(program, point, endMark);
  const last = bars.findLast((bar) => stretchAt(program, pointIn(bar)) === stretch) ?? barOf(point);
  return { stretch, bars, last, endMark, ends };
}

/** Follows the piece from a point, into each ending, until it meets another tempo mark. */
function wayAhead(
  program: Program,
  point: Point,
  endMark: Reach['endMark'],
): Pick<Reach, 'bars' | 'ends'> {
  const preceding = precedingIn(program);
  const bars: BarRef[] = [];
  const ends = new Set<TempoMark>();
  /** The steps that the way leads through, and whether it has passed a link by then. */
  const passed = new Map<string | undefined, boolean>();
  for (const step of program.steps.items) {
    const linkAbove = step.id === point.stepId ? false : passed.get(preceding.get(step.id));
    if (linkAbove === undefined) continue;
    const ahead = marksOf(step.written).filter(
      ({ at }) => comparePoints(program, { stepId: step.id, at }, point) > 0,
    );
    const stop = ahead.find((mark) => linkAbove || !isEqual(mark, { ...endMark, at: mark.at }));
    const isOnTheWay = ({ at }: Pick<Point, 'at'>): boolean => !stop || compareAt(at, stop.at) < 0;
    ahead.filter(isOnTheWay).forEach((mark) => ends.add(mark));
    bars.push(...barsOf(step).filter((bar) => isOnTheWay(pointIn(bar))));
    if (!stop) passed.set(step.id, linkAbove || step.atPatternTempo);
  }
  return { bars: bars.slice(point.at.bar), ends };
}

/** Lets the mark at a point hold until this bar. Links that it comes to cover take its tempo. */
export function withReach(
  sequence: Sequence,
  point: Point,
  last: BarRef,
  context: PatternLookup,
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
  const preceding = precedingIn(program);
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

/** The mark for the first bar past the end. It needs none if it has a tempo of its own. */
function endAt(program: Program, exit: Point, reach: Reach): Reach['endMark'] | undefined {
  const old = stretchAt(program, exit);
  const opensLink = exit.at.bar === 0 && stepById(program, exit.stepId)?.atPatternTempo;
  if (!old || opensLink) return undefined;
  if (!old.mark) return { start: old.ramp.from, pulse: old.pulse };
  return old === reach.stretch || reach.ends.has(old.mark) ? reach.endMark : undefined;
}

import { cached } from '@/lib/cached';
import { clamp, type Limits } from '@/lib/numbers';

import { stepById, type Program, type ProgramSection } from './program';
import type { ProgramStep } from './programStep';
import { barAfterSplit } from './splitSteps';

/** Names a bar by its step, so that it follows the step through a reorder. */
export interface BarRef {
  readonly stepId: string;
  readonly repeat: number;
}

/** Both bars are part of it. */
export interface BarRange {
  readonly from: BarRef;
  readonly to: BarRef;
}

export function firstBarOf(step: ProgramStep): BarRef {
  return { stepId: step.id, repeat: 0 };
}

export function lastBarOf(step: ProgramStep): BarRef {
  return { stepId: step.id, repeat: step.repeats - 1 };
}

export function hasBar(program: Program, { stepId, repeat }: BarRef): boolean {
  return repeat < (stepById(program, stepId)?.repeats ?? 0);
}

/** Undefined for a pickup, and for a bar that the music no longer has. */
export function numberOfBar(program: Program, bar: BarRef): number | undefined {
  const step = hasBar(program, bar) ? stepById(program, bar.stepId) : undefined;
  return step && !step.written.pickup ? step.firstBar + bar.repeat : undefined;
}

/** The lowest and the highest. Not every number between them need be there. */
export const barNumbersOf = cached(({ steps }: Program): Limits => {
  const numbered = steps.items.filter(({ written }) => !written.pickup);
  return {
    min: Math.min(...numbered.map(({ firstBar }) => firstBar)),
    max: Math.max(0, ...numbered.map(({ firstBar, repeats }) => firstBar + repeats - 1)),
  };
});

/** The bar with this number, or else the nearest. Of several, the first from `here` on. */
export function barNumbered(program: Program, number: number, here?: BarRef): BarRef | undefined {
  let best: { readonly bar: BarRef; readonly cost: number } | undefined;
  for (const step of program.steps.items) {
    if (step.written.pickup) continue;
    const repeat = clamp(number - step.firstBar, { min: 0, max: step.repeats - 1 });
    const bar = { stepId: step.id, repeat };
    const missedBy = step.firstBar + repeat - number;
    const behind = here !== undefined && compareBars(program, bar, here) < 0;
    // Nearness comes first, then a later number before an earlier one, then what lies ahead.
    const cost = 4 * Math.abs(missedBy) + 2 * Number(missedBy < 0) + Number(behind);
    if (!best || cost < best.cost) best = { bar, cost };
  }
  return best?.bar;
}

/** Negative if `one` stands higher in the list. */
export function compareBars({ steps }: Program, one: BarRef, other: BarRef): number {
  const indexOf = ({ stepId }: BarRef): number => steps.indexById.get(stepId) ?? -1;
  return indexOf(one) - indexOf(other) || one.repeat - other.repeat;
}

/** Takes the two bars in either order. */
export function rangeOf(program: Program, one: BarRef, other: BarRef): BarRange {
  return compareBars(program, one, other) > 0 ? { from: other, to: one } : { from: one, to: other };
}

export function isInRange(program: Program, { from, to }: BarRange, bar: BarRef): boolean {
  return compareBars(program, from, bar) <= 0 && compareBars(program, bar, to) <= 0;
}

export function touchesStep(program: Program, range: BarRange, step: ProgramStep): boolean {
  return step.id === range.from.stepId || isInRange(program, range, firstBarOf(step));
}

export function holdsSection(
  program: Program,
  range: BarRange,
  { steps }: ProgramSection,
): boolean {
  const [first, last] = [steps.items[0], steps.items.at(-1)];
  if (!first || !last) return false;
  return isInRange(program, range, firstBarOf(first)) && isInRange(program, range, lastBarOf(last));
}

/**
 * The same bars after an edit. Steps that changed places within the range stay in it. Otherwise it
 * keeps its two ends, and is lost if one of them is gone or they stand the wrong way round.
 */
export function rangeAfterEdit(
  range: BarRange,
  before: Program,
  after: Program,
): BarRange | undefined {
  const { from, to } = range;
  const [newFrom, newTo] = [from, to].map((bar) => barAfterSplit(bar, before, after));
  if (newFrom || newTo) return { from: newFrom ?? from, to: newTo ?? to };
  if (!hasBar(after, from) || !hasBar(after, to)) return undefined;
  const wasInside = ({ id }: ProgramStep): boolean => {
    const step = stepById(before, id);
    return step !== undefined && touchesStep(before, range, step);
  };
  const { items } = after.steps;
  const block = items.slice(items.findIndex(wasInside), items.findLastIndex(wasInside) + 1);
  const [first, last] = [block[0], block.at(-1)];
  if (!first || !last || !block.every(wasInside)) {
    return compareBars(after, from, to) <= 0 ? range : undefined;
  }
  if (first.id === from.stepId && last.id === to.stepId) return range;
  return {
    from: first.id === from.stepId ? from : firstBarOf(first),
    to: last.id === to.stepId ? to : lastBarOf(last),
  };
}

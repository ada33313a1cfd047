import { clamp } from '@/lib/numbers';

import { stepById, type Program } from './program';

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

/** The bar with this number, or else the nearest that can be played. */
export function barNumbered({ steps }: Program, number: number): BarRef | undefined {
  const step = steps.find(({ firstBar, repeats }) => number < firstBar + repeats) ?? steps.at(-1);
  if (!step) return undefined;
  const repeat = clamp(number - step.firstBar, { min: 0, max: step.repeats - 1 });
  return { stepId: step.id, repeat };
}

/** Nothing, once the bar is no longer part of the music. */
export function numberOfBar(program: Program, { stepId, repeat }: BarRef): number | undefined {
  const step = stepById(program, stepId);
  return step && repeat < step.repeats ? step.firstBar + repeat : undefined;
}

/** Takes the two numbers in either order. */
export function rangeBetween(program: Program, one: number, other: number): BarRange | undefined {
  const from = barNumbered(program, Math.min(one, other));
  const to = barNumbered(program, Math.max(one, other));
  return from && to && { from, to };
}

/** Nothing, once an end is gone or the ends have changed places. */
export function numbersOfRange(
  program: Program,
  range: BarRange,
): readonly [from: number, to: number] | undefined {
  const from = numberOfBar(program, range.from);
  const to = numberOfBar(program, range.to);
  return from && to && from <= to ? [from, to] : undefined;
}

export function isInRange(program: Program, { from, to }: BarRange, bar: BarRef): boolean {
  const indexOf = ({ stepId }: BarRef): number => program.indexById.get(stepId) ?? -1;
  const distance = (a: BarRef, b: BarRef): number => indexOf(b) - indexOf(a) || b.repeat - a.repeat;
  return distance(from, bar) >= 0 && distance(bar, to) >= 0;
}

import { sum } from '@/lib/numbers';

import type { BarRef } from './barNumbers';
import { stepById, type Program, type ProgramSection } from './program';
import type { ProgramStep } from './programStep';

/**
 * Where a bar stands after its step was split, as to edit one bar alone, or made whole again by
 * Undo. Undefined after any other edit.
 */
export function barAfterSplit(bar: BarRef, before: Program, after: Program): BarRef | undefined {
  const step = before === after ? undefined : stepById(before, bar.stepId);
  if (!step) return undefined;
  const [oldParts, newParts] = [partsOf(step, before), partsOf(step, after)];
  const sameParts =
    oldParts.length === newParts.length && oldParts.every(({ id }) => stepById(after, id));
  if (sameParts || barsIn(oldParts) !== barsIn(newParts)) return undefined;

  let repeat = barsIn(oldParts.slice(0, oldParts.indexOf(step))) + bar.repeat;
  for (const part of newParts) {
    if (repeat < part.repeats) return { stepId: part.id, repeat };
    repeat -= part.repeats;
  }
  return undefined;
}

/** Whether two steps are the same, or parts of one that was split. */
export function areOneStep(one: ProgramStep, other: ProgramStep): boolean {
  return (one.written.splitFrom ?? one.id) === (other.written.splitFrom ?? other.id);
}

/** Whether a section opens with a step of `old`, as the lower half of a split does. */
export function opensWithin({ steps }: ProgramSection, old: ProgramSection): boolean {
  const [first] = steps.items;
  return first !== undefined && old.steps.items.some((step) => areOneStep(step, first));
}

function partsOf(step: ProgramStep, { steps }: Program): ProgramStep[] {
  return steps.items.filter((part) => areOneStep(part, step));
}

function barsIn(steps: readonly ProgramStep[]): number {
  return sum(steps.map(({ repeats }) => repeats));
}

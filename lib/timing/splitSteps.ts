import { sum } from '@/lib/numbers';

import type { BarRef } from './barNumbers';
import { stepById, type Program } from './program';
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

function partsOf(step: ProgramStep, { steps }: Program): ProgramStep[] {
  const wholeOf = ({ id, written }: ProgramStep): string => written.splitFrom ?? id;
  return steps.items.filter((part) => wholeOf(part) === wholeOf(step));
}

function barsIn(steps: readonly ProgramStep[]): number {
  return sum(steps.map(({ repeats }) => repeats));
}

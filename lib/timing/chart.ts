import { cached } from '@/lib/cached';
import { lastIndexWhere } from '@/lib/lists';
import { groupStarts } from '@/lib/model/groups';

import { compareBars, firstBarOf, lastBarOf, type BarRange, type BarRef } from './barNumbers';
import type { Program } from './program';
import type { ProgramStep } from './programStep';

/** A sequence's bars as a score lays them out, counted from 0 whatever their numbers. */
interface Chart {
  at(index: number): BarRef | undefined;
  indexOf(bar: BarRef): number;
}

export const chartOf = cached(({ steps: { items, indexById } }: Program): Chart => {
  const starts = groupStarts(items.map(({ repeats }) => repeats));
  return {
    at(index) {
      const place = lastIndexWhere(starts, (start) => start <= index);
      const [step, repeat] = [items[place], index - (starts[place] ?? 0)];
      return step && repeat < step.repeats ? { stepId: step.id, repeat } : undefined;
    },
    indexOf: ({ stepId, repeat }) => (starts[indexById.get(stepId) ?? 0] ?? 0) + repeat,
  };
});

/** A named section, or the bars from one rehearsal mark to the next. */
interface Landmark extends BarRange {
  readonly name: string;
}

/** In the order of the piece. */
export function landmarksOf(program: Program): Landmark[] {
  const { items } = program.steps;
  const marked = items.flatMap(({ written }, index) => (written.label ? index : []));
  return [
    ...program.sections.items.flatMap(({ name, steps }) => landmark(name, steps.items)),
    ...marked.flatMap((index, at) =>
      landmark(items[index]?.written.label, items.slice(index, marked[at + 1])),
    ),
  ].sort((one, other) => compareBars(program, one.from, other.from));
}

function landmark(name: string | undefined, steps: readonly ProgramStep[]): Landmark[] {
  const [first, last] = [steps[0], steps.at(-1)];
  return name && first && last ? [{ name, from: firstBarOf(first), to: lastBarOf(last) }] : [];
}

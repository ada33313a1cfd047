import { isComplete, mapEach, type NonEmpty } from '@/lib/lists';
import type { Pattern } from '@/lib/model/pattern';
import { wholeSteps, type Sequence, type WholeStep } from '@/lib/model/sequence';

import { pulsesIn } from './pulse';
import { spansOver } from './spans';
import { following, gridsOf, type PlayableStep } from './stepTempo';

/** Music ready to play. Repeats are never unrolled, so its size does not depend on them. */
export interface Program {
  /** Each as a run from the top reaches it. Steps whose pattern is missing are left out. */
  readonly steps: readonly PlayableStep[];
  readonly indexById: ReadonlyMap<string, number>;
  /** Both counts include the steps that were left out, so numbers match the editor's. */
  readonly stepCount: number;
  readonly barCount: number;
  readonly loop: boolean;
}

export type FindPattern = (id: string) => Pattern | undefined;

export const EMPTY_PROGRAM: Program = {
  steps: [],
  indexById: new Map(),
  stepCount: 0,
  barCount: 0,
  loop: false,
};

export function sequenceProgram(
  { steps: stored, loop, carryTempo }: Pick<Sequence, 'steps' | 'loop' | 'carryTempo'>,
  findPattern: FindPattern,
): Program {
  function partsOf(whole: WholeStep): NonEmpty<Pattern> | undefined {
    const parts = mapEach(whole, ({ patternId }) => findPattern(patternId));
    return isComplete(parts) ? parts : undefined;
  }

  const wholes = wholeSteps(stored);
  const spans = spansOver(wholes, (whole) => whole[0].repeats * pulsesIn(partsOf(whole) ?? []));
  const steps: PlayableStep[] = [];
  const indexById = new Map<string, number>();
  let barCount = 0;

  wholes.forEach((whole, index) => {
    const [{ id, repeats }] = whole;
    const parts = partsOf(whole);
    const firstBar = barCount + 1;
    barCount += repeats;
    if (!parts) return;
    const span = spans.get(id);
    const step = { id, number: index + 1, firstBar, parts, repeats, carryTempo, span };
    const previous = steps.at(-1);
    indexById.set(id, steps.length);
    steps.push(previous ? following(previous, step) : step);
  });

  return { steps, indexById, stepCount: wholes.length, barCount, loop };
}

/** A lone pattern is a sequence of one endless step. */
export function patternProgram(pattern: Pattern): Program {
  const step = { id: pattern.id, patternId: pattern.id, repeats: Infinity };
  return sequenceProgram({ steps: [step], loop: true, carryTempo: false }, () => pattern);
}

export function isLonePattern(program: Program): boolean {
  return program.barCount === Infinity;
}

export function hasTempoCurve({ steps }: Program): boolean {
  return steps.some((step) => gridsOf(step, 0).some(({ ramp }) => ramp.from !== ramp.to));
}

export function stepById({ steps, indexById }: Program, id: string): PlayableStep | undefined {
  return steps[indexById.get(id) ?? -1];
}

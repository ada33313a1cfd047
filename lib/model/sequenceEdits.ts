import { insertAt } from '@/lib/lists';
import { clamp } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';

import { LINEAR } from './curve';
import { MAX_STEPS, REPEATS } from './limits';
import { wholeSteps, type Sequence, type Step, type StepTempo, type WholeStep } from './sequence';

export const TOO_MANY_STEPS = `A sequence holds up to ${MAX_STEPS.toLocaleString('en')} steps.`;

/** `index` counts whole steps, as the editor lists them. Without it, the steps go last. */
export function withStepsAdded(
  sequence: Sequence,
  added: readonly Step[],
  index: number = sequence.steps.length,
): Result<Sequence> {
  if (sequence.steps.length + added.length > MAX_STEPS) return failure(TOO_MANY_STEPS);
  const steps = insertAt<readonly Step[]>(wholeSteps(sequence.steps), index, added).flat();
  return success({ ...sequence, steps });
}

export function withStepMoved(sequence: Sequence, stepId: string, index: number): Sequence {
  const wholes = wholeSteps(sequence.steps);
  const moved = wholes.find(([head]) => head.id === stepId);
  if (!moved) return sequence;
  const others = wholes.filter((whole) => whole !== moved);
  return { ...sequence, steps: insertAt(others, Math.max(0, index), moved).flat() };
}

export function withoutStep(sequence: Sequence, stepId: string): Sequence {
  return withWholeStep(sequence, stepId, () => []);
}

export function withRepeats(sequence: Sequence, stepId: string, count: number): Sequence {
  const repeats = clamp(Math.round(count), REPEATS);
  return withWholeStep(sequence, stepId, (whole) => whole.map((step) => ({ ...step, repeats })));
}

export function withStepTempo(
  sequence: Sequence,
  stepId: string,
  tempo: StepTempo | undefined,
): Sequence {
  return withWholeStep(sequence, stepId, ([head, ...parts]) => [{ ...head, tempo }, ...parts]);
}

/** A tempo that is left with neither a start nor an end is taken off the step. */
export function withTempoChanged(
  sequence: Sequence,
  stepId: string,
  fields: Partial<StepTempo>,
): Sequence {
  const current = sequence.steps.find(({ id }) => id === stepId)?.tempo;
  const tempo = { ...LINEAR, spanSteps: 1, ...current, ...fields };
  return withStepTempo(sequence, stepId, (tempo.startBpm ?? tempo.endBpm) ? tempo : undefined);
}

export function usesPattern(sequence: Sequence, patternId: string): boolean {
  return sequence.steps.some((step) => step.patternId === patternId);
}

/** When a long bar loses its head, its next part takes over, rather than join the bar before. */
export function withoutPattern(sequence: Sequence, patternId: string): Sequence {
  const steps = wholeSteps(sequence.steps).flatMap((whole) => {
    const [head] = whole;
    const [first, ...rest] = whole.filter((step) => step.patternId !== patternId);
    return first ? [{ ...head, id: first.id, patternId: first.patternId }, ...rest] : [];
  });
  return { ...sequence, steps };
}

function withWholeStep(
  sequence: Sequence,
  stepId: string,
  edit: (whole: WholeStep) => readonly Step[],
): Sequence {
  const steps = wholeSteps(sequence.steps).flatMap((whole) =>
    whole[0].id === stepId ? edit(whole) : whole,
  );
  return { ...sequence, steps };
}

import { stepsOf, type Section } from '@/lib/model/sequence';
import type { Step } from '@/lib/model/step';
import { sum } from '@/lib/numbers';

import { findStep, mapSteps } from './steps';

/** The next step takes over a bar number, so that an excerpt does not fall back to bar 1. */
export function takenOut(sections: readonly Section[], leaves: (step: Step) => boolean): Section[] {
  let vacant: number | undefined;
  return mapSteps(sections, (step) => {
    const barNumber = step.barNumber ?? vacant;
    vacant = leaves(step) ? barNumber : undefined;
    if (leaves(step)) return [];
    return barNumber === step.barNumber ? step : { ...step, barNumber };
  });
}

/** Bars that came to stand above a numbered opening count up to it, where there is room. */
export function countedUpTo(opening: Step | undefined, sections: readonly Section[]): Section[] {
  const steps = stepsOf({ sections });
  const index = steps.findIndex(({ barNumber }) => barNumber !== undefined);
  const bars = sum(steps.slice(0, index).map(({ pickup, repeats }) => (pickup ? 0 : repeats)));
  const barNumber = steps[index] === opening ? (opening?.barNumber ?? 0) - bars : 0;
  return mapSteps(sections, (step) =>
    step === steps[0] && bars > 0 && barNumber > 1 ? { ...step, barNumber } : step,
  );
}

/** A moved step leaves its number to the next. Moved to the top, it takes over the first one's. */
export function numberedAfterMove(
  stepId: string,
  before: readonly Section[],
  after: readonly Section[],
): readonly Section[] {
  const [old, now] = [stepsOf({ sections: before }), stepsOf({ sections: after })];
  const row = old.findIndex(({ id }) => id === stepId);
  if (now[row]?.id === stepId) return after;
  const left = handedOn(after, stepId, old[row + 1]?.id);
  return now[0]?.id === stepId ? handedOn(left, old[0]?.id, stepId) : left;
}

/** Unless the heir has a number of its own. */
function handedOn(sections: readonly Section[], ownerId = '', heirId = ''): readonly Section[] {
  const [owner, heir] = [ownerId, heirId].map((id) => findStep({ sections }, id)?.step);
  const barNumber = owner?.barNumber;
  if (barNumber === undefined || !heir || heir.barNumber !== undefined) return sections;
  return mapSteps(sections, (step) => {
    if (step === owner) return { ...step, barNumber: undefined };
    return step === heir ? { ...step, barNumber } : step;
  });
}

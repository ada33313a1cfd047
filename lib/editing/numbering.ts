import { stepsOf, type Section } from '@/lib/model/sequence';
import type { Step } from '@/lib/model/step';
import { sum } from '@/lib/numbers';

import { findStep, mapSteps } from './steps';

/** Takes steps out. Each hands its bar number on, so that an excerpt does not fall back to bar 1. */
export function numberedWithout(
  sections: readonly Section[],
  leaves: (step: Step) => boolean,
): readonly Section[] {
  let vacant: number | undefined;
  return mapSteps(sections, (step) => {
    const barNumber = step.barNumber ?? vacant;
    vacant = leaves(step) ? barNumber : undefined;
    if (leaves(step)) return [];
    return barNumber === step.barNumber ? step : { ...step, barNumber };
  });
}

/** Two bars inserted above an `opening` at bar 142 become 140 and 141. */
export function numberedAfterInsert(
  opening: Step | undefined,
  sections: readonly Section[],
): readonly Section[] {
  const steps = stepsOf({ sections });
  const index = steps.findIndex(({ barNumber }) => barNumber !== undefined);
  const bars = sum(steps.slice(0, index).map(({ pickup, repeats }) => (pickup ? 0 : repeats)));
  const barNumber = steps[index] === opening ? (opening?.barNumber ?? 0) - bars : 0;
  return mapSteps(sections, (step) =>
    step === steps[0] && bars > 0 && barNumber > 1 ? { ...step, barNumber } : step,
  );
}

/** Moved steps leave their number to the next. Moved to the top, they take over the first one's. */
export function numberedAfterMove(
  moved: readonly Step[],
  before: readonly Section[],
  after: readonly Section[],
): readonly Section[] {
  const [old, now] = [stepsOf({ sections: before }), stepsOf({ sections: after })];
  const firstId = moved[0]?.id;
  const row = old.findIndex(({ id }) => id === firstId);
  if (now[row]?.id === firstId) return after;
  const left = handedOn(after, firstId, old[row + moved.length]?.id);
  return now[0]?.id === firstId ? handedOn(left, old[0]?.id, firstId) : left;
}

/** Gives the bar number of one step to another, unless that has its own. */
function handedOn(sections: readonly Section[], ownerId = '', heirId = ''): readonly Section[] {
  const [owner, heir] = [ownerId, heirId].map((id) => findStep({ sections }, id)?.step);
  const barNumber = owner?.barNumber;
  if (barNumber === undefined || !heir || heir.barNumber !== undefined) return sections;
  return mapSteps(sections, (step) => {
    if (step === owner) return { ...step, barNumber: undefined };
    return step === heir ? { ...step, barNumber } : step;
  });
}

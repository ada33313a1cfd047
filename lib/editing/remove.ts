import { isNonEmpty } from '@/lib/lists';
import { newSection, stepsOf, usesPattern, type Sequence } from '@/lib/model/sequence';
import { isLink, marksOf, type BarPart, type Step } from '@/lib/model/step';

import { programToEdit, type EditContext, type Patterns } from './context';
import { withPortions } from './keepingTempos';
import { takenOut } from './numbering';
import { fixed, portionsOf } from './portions';
import { mapSteps } from './steps';

export function withoutStep(sequence: Sequence, stepId: string, context: Patterns): Sequence {
  return without(sequence, sequence, ({ id }) => id === stepId, context);
}

/** A sequence that loses its only section gets an empty one. */
export function withoutSection(
  sequence: Sequence,
  sectionId: string,
  context: EditContext,
): Sequence {
  const steps = new Set(sequence.sections.find(({ id }) => id === sectionId)?.steps);
  const emptied = without(sequence, sequence, (step) => steps.has(step), context);
  const sections = emptied.sections.filter(({ id }) => id !== sectionId);
  return { ...emptied, sections: isNonEmpty(sections) ? sections : [newSection(context.mint, [])] };
}

/**
 * A long bar keeps its other parts. `context` should still find the pattern, so that the bars which
 * went on at its tempo can keep it. A sequence that does not use it comes back as it is.
 */
export function withoutPattern(sequence: Sequence, patternId: string, context: Patterns): Sequence {
  if (!usesPattern(sequence, patternId)) return sequence;
  const stays = (part: BarPart): boolean => !isLink(part) || part.patternId !== patternId;
  const sections = mapSteps(sequence.sections, (step) => {
    const bar = step.bar.filter(stays);
    return isNonEmpty(bar) && bar.length < step.bar.length ? { ...step, bar } : step;
  });
  return without(sequence, { ...sequence, sections }, ({ bar }) => !bar.some(stays), context);
}

function without(
  before: Sequence,
  edited: Sequence,
  leaves: (step: Step) => boolean,
  context: Patterns,
): Sequence {
  const portions = portionsOf(programToEdit(before, context));
  // An `a tempo` that loses its ritardando must not return to that of some earlier passage.
  stepsOf(edited).forEach((step, index, steps) => {
    const above = steps[index - 1];
    if (marksOf(step)[0]?.start === 'aTempo' && above && leaves(above)) {
      portions.set(step.id, fixed(portions.get(step.id) ?? []));
    }
  });
  const remaining = takenOut(edited.sections, leaves);
  const wanted = remaining.filter(
    (section, index) =>
      section.name !== undefined || section.steps.length > 0 || section === edited.sections[index],
  );
  const sections = wanted.length > 0 ? wanted : remaining.slice(0, 1);
  return withPortions({ ...edited, sections }, portions, context);
}

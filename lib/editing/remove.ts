import { isNonEmpty } from '@/lib/lists';
import { newSection, usesPattern, type Sequence } from '@/lib/model/sequence';
import { isLink, type BarPart, type Step } from '@/lib/model/step';

import type { EditContext, PatternLookup } from './context';
import { keepingTempos } from './keepingTempos';
import { numberedWithout } from './numbering';
import { mapSteps } from './steps';

export function withoutStep(sequence: Sequence, stepId: string, context: PatternLookup): Sequence {
  return keepingTempos(
    sequence,
    withoutSteps(sequence, ({ id }) => id === stepId),
    context,
  );
}

/** A sequence that loses its only section gets an empty one. */
export function withoutSection(
  sequence: Sequence,
  sectionId: string,
  context: EditContext,
): Sequence {
  const steps = new Set(sequence.sections.find(({ id }) => id === sectionId)?.steps);
  const emptied = withoutSteps(sequence, (step) => steps.has(step));
  const others = emptied.sections.filter(({ id }) => id !== sectionId);
  const sections = isNonEmpty(others) ? others : [newSection(context.mint, [])];
  return keepingTempos(sequence, { ...sequence, sections }, context);
}

/**
 * A long bar keeps its other parts. `context` should still find the pattern, so that the bars which
 * went on at its tempo can keep it. A sequence that does not use it comes back as it is.
 */
export function withoutPattern(
  sequence: Sequence,
  patternId: string,
  context: PatternLookup,
): Sequence {
  if (!usesPattern(sequence, patternId)) return sequence;
  const stays = (part: BarPart): boolean => !isLink(part) || part.patternId !== patternId;
  const sections = mapSteps(sequence.sections, (step) => {
    const bar = step.bar.filter(stays);
    return isNonEmpty(bar) && bar.length < step.bar.length ? { ...step, bar } : step;
  });
  const edited = withoutSteps({ ...sequence, sections }, ({ bar }) => !bar.some(stays));
  return keepingTempos(sequence, edited, context);
}

/** An unnamed section goes with its last step, unless it is the only one. */
function withoutSteps(sequence: Sequence, leaves: (step: Step) => boolean): Sequence {
  const remaining = numberedWithout(sequence.sections, leaves);
  const wanted = remaining.filter(
    (section, index) =>
      section.name !== undefined ||
      section.steps.length > 0 ||
      section === sequence.sections[index],
  );
  return { ...sequence, sections: wanted.length > 0 ? wanted : remaining.slice(0, 1) };
}

import { insertAt } from '@/lib/lists';
import { stepsOf, type Section, type Sequence } from '@/lib/model/sequence';
import { isLink } from '@/lib/model/step';
import { stepById } from '@/lib/timing/program';

import { precedingSteps, programToEdit, type PatternLookup } from './context';
import { withPortions } from './keepingTempos';
import { numberedAfterMove } from './numbering';
import { noteOf } from './ownPulse';
import {
  portionBeside,
  portionsOf,
  withFiguresKept,
  type Portion,
  type Portions,
} from './portions';
import { findStep, mapSteps, type FoundStep } from './steps';

/** Where a moved step comes to stand. */
export interface Destination {
  readonly sectionId: string;
  readonly index: number;
}

export function withStepMoved(
  sequence: Sequence,
  stepId: string,
  to: Destination,
  context: PatternLookup,
): Sequence {
  const found = findStep(sequence, stepId);
  if (!found || !sequence.sections.some(({ id }) => id === to.sectionId)) return sequence;
  if (found.section.id === to.sectionId && found.index === to.index) return sequence;
  const sections = numberedAfterMove(
    [found.step],
    sequence.sections,
    reordered(sequence.sections, found, to),
  );

  const program = programToEdit(sequence, context);
  const portions = portionsOf(program);
  const order = stepsOf({ sections });
  const above = stepById(program, precedingSteps(sections, context).get(stepId) ?? '');
  const later = order.slice(order.findIndex(({ id }) => id === stepId) + 1);
  const below = stepById(program, later.find(({ id }) => stepById(program, id))?.id ?? '');
  const edges = [
    ...(above ? [portionBeside(above, 'after', portions)] : []),
    ...(below ? [portionBeside(below, 'before', portions)] : []),
  ];
  const neighbour = above ?? below;
  // Where each bar counts its own note, a typed bar counts its neighbour's, as an inserted one does.
  const note = neighbour && !found.step.bar.some(isLink) ? noteOf(neighbour) : 'own';
  if (portions.has(stepId)) portions.set(stepId, portionsOnLanding(stepId, edges, note, portions));
  return withPortions({ ...sequence, sections }, portions, context);
}

/** A moved section keeps its tempos. */
export function withSectionMoved(
  sequence: Sequence,
  sectionId: string,
  index: number,
  context: PatternLookup,
): Sequence {
  const moved = sequence.sections.find(({ id }) => id === sectionId);
  if (!moved) return sequence;
  const others = sequence.sections.filter((section) => section !== moved);
  const order = insertAt(others, Math.max(0, index), moved);
  if (order.indexOf(moved) === sequence.sections.indexOf(moved)) return sequence;
  const sections = numberedAfterMove(moved.steps, sequence.sections, order);
  const portions = portionsOf(programToEdit(sequence, context));
  for (const { id } of moved.steps) {
    const own = portions.get(id);
    if (own) portions.set(id, withFiguresKept(own));
  }
  return withPortions({ ...sequence, sections }, portions, context);
}

/** One row up or down. At the edge of its section, a step first crosses into the next. */
export function destinationBeside(
  sequence: Pick<Sequence, 'sections'>,
  { section, index }: FoundStep,
  direction: -1 | 1,
): Destination | undefined {
  if (section.steps[index + direction]) return { sectionId: section.id, index: index + direction };
  const next = sequence.sections[sequence.sections.indexOf(section) + direction];
  return next && { sectionId: next.id, index: direction < 0 ? next.steps.length : 0 };
}

/**
 * A step stays in a stretch that it still touches. Elsewhere it keeps a mark of its own that is
 * steady or covers nothing else, and otherwise joins the stretch where it lands.
 */
function portionsOnLanding(
  stepId: string,
  edges: readonly Portion[],
  note: Portion['pulse'],
  portions: Portions,
): readonly Portion[] {
  const own = portions.get(stepId) ?? [];
  const kept = own.filter(({ stretch }) => {
    const isIn = (portion: Portion): boolean => portion.stretch === stretch;
    if (edges.some(isIn)) return true;
    if (stretch.stepId !== stepId) return false;
    return (
      !stretch.mark?.ramp || [...portions.values()].every((all) => all === own || !all.some(isIn))
    );
  });
  const [landing] = edges;
  if (!landing) return own;
  const pulse = landing.pulse === 'own' ? note : landing.pulse;
  return kept[0] === own[0] ? kept : [{ ...landing, pulse }, ...kept];
}

/** A step that leaves its section is no longer an ending. */
function reordered(
  sections: readonly Section[],
  { step, section: home }: FoundStep,
  { sectionId, index }: Destination,
): Section[] {
  const moved = home.id === sectionId || !step.onPasses ? step : { ...step, onPasses: undefined };
  return mapSteps(sections, (one) => (one === step ? [] : one)).map((section) =>
    section.id === sectionId
      ? { ...section, steps: insertAt(section.steps, Math.max(0, index), moved) }
      : section,
  );
}

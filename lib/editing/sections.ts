import { times } from '@/lib/lists';
import { PASSES } from '@/lib/model/limits';
import { tidyName } from '@/lib/model/name';
import { lastPassOf, newSection, type Section, type Sequence } from '@/lib/model/sequence';
import { clamp } from '@/lib/numbers';

import { programToEdit, type EditContext, type PatternLookup } from './context';
import { copyOfStep } from './insert';
import { keepingTempos, withPortions } from './keepingTempos';
import { portionsOf, withFiguresKept } from './portions';
import { findStep, withStep } from './steps';

/** A blank name takes the name away. */
export function withSectionName(sequence: Sequence, sectionId: string, text: string): Sequence {
  const name = tidyName(text, '') || undefined;
  return withSection(sequence, sectionId, (section) => ({ ...section, name }));
}

export function withPlays(
  sequence: Sequence,
  sectionId: string,
  wanted: Section['plays'],
  context: PatternLookup,
): Sequence {
  const plays = wanted === 'cue' ? wanted : clamp(Math.round(wanted), PASSES);
  const edited = withSection(sequence, sectionId, (section) => withCount(section, plays));
  return keepingTempos(sequence, edited, context);
}

/** Makes a step an ending, or with `undefined` a step like any other. */
export function withPasses(
  sequence: Sequence,
  stepId: string,
  onPasses: readonly number[] | undefined,
  context: PatternLookup,
): Sequence {
  const edited = withStep(sequence, stepId, (step) => ({ ...step, onPasses }));
  return keepingTempos(sequence, edited, context);
}

/** Starts a section at this step. Both halves keep the count, and the upper one the name. */
export function withSectionSplit(
  sequence: Sequence,
  stepId: string,
  context: EditContext,
): Sequence {
  const found = findStep(sequence, stepId);
  if (!found || found.index === 0) return sequence;
  const edited = withSection(sequence, found.section.id, (section) => [
    { ...section, steps: section.steps.slice(0, found.index) },
    { ...newSection(context.mint, section.steps.slice(found.index)), plays: section.plays },
  ]);
  return keepingTempos(sequence, edited, context);
}

/** Joins a section to the one above, whose name and count it takes. */
export function withSectionJoined(
  sequence: Sequence,
  sectionId: string,
  context: PatternLookup,
): Sequence {
  const index = sequence.sections.findIndex(({ id }) => id === sectionId);
  const [upper, lower] = [sequence.sections[index - 1], sequence.sections[index]];
  if (!upper || !lower) return sequence;
  const joining =
    upper.plays === 1
      ? lower.steps.map((step) => (step.onPasses ? { ...step, onPasses: undefined } : step))
      : withCount(lower, upper.plays).steps;
  const joined = { ...upper, steps: [...upper.steps, ...joining] };
  const sections = sequence.sections
    .filter((section) => section !== lower)
    .map((section) => (section === upper ? joined : section));
  return keepingTempos(sequence, { ...sequence, sections }, context);
}

/** The copy follows its original, at the same tempos but without its labels and bar numbers. */
export function withSectionDuplicated(
  sequence: Sequence,
  sectionId: string,
  context: EditContext,
): Sequence {
  const portions = portionsOf(programToEdit(sequence, context));
  const edited = withSection(sequence, sectionId, (section) => {
    const steps = section.steps.map((step) => {
      const copy = copyOfStep(step, context.mint);
      const own = portions.get(step.id);
      if (own) portions.set(copy.id, withFiguresKept(own));
      return copy;
    });
    return [section, { ...section, id: context.mint.id(), steps }];
  });
  return withPortions(edited, portions, context);
}

function withSection(
  sequence: Sequence,
  sectionId: string,
  change: (section: Section) => Section | readonly Section[],
): Sequence {
  const sections = sequence.sections.flatMap((one) => (one.id === sectionId ? change(one) : one));
  return { ...sequence, sections };
}

/**
 * The last ending follows the last pass, and a new pass takes the ending of the one before it. An
 * ending that is left without a pass waits beyond the count, and comes back when that is raised.
 */
function withCount(section: Section, plays: Section['plays']): Section {
  if (plays === section.plays) return section;
  const oldLast = lastPassOf(section);
  const named = new Set(section.steps.flatMap(({ onPasses = [] }) => onPasses));
  const lastOnCue = named.has(oldLast) ? Math.max(2, ...named) : 2;
  const last = plays === 'cue' ? lastOnCue : plays;

  /** For each pass, the old one whose endings it takes. */
  const sources = times(PASSES.max, (index) => index + 1).filter((pass) => pass !== oldLast);
  sources.forEach((pass, index) => {
    const isNew = index < last - 1 && pass > oldLast && !named.has(pass);
    if (isNew) sources[index] = sources[index - 1] ?? pass;
  });
  sources.splice(last - 1, 0, oldLast);

  const steps = section.steps.map((step) => {
    const { onPasses } = step;
    if (!onPasses) return step;
    const passes = sources.flatMap((source, index) => (onPasses.includes(source) ? index + 1 : []));
    const played = passes.filter((pass) => pass <= last);
    return { ...step, onPasses: played.length > 0 ? played : passes };
  });
  return { ...section, plays, steps };
}

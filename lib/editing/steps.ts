import { areSame } from '@/lib/lists';
import type { Section, Sequence } from '@/lib/model/sequence';
import { marksOf, type Step } from '@/lib/model/step';
import type { TempoMark } from '@/lib/model/tempo';

export interface FoundStep {
  readonly step: Step;
  readonly section: Section;
  /** Within its section. */
  readonly index: number;
}

export function findStep(
  { sections }: Pick<Sequence, 'sections'>,
  stepId: string,
): FoundStep | undefined {
  for (const section of sections) {
    const index = section.steps.findIndex(({ id }) => id === stepId);
    const step = section.steps[index];
    if (step) return { step, section, index };
  }
  return undefined;
}

/** Puts any number of steps in the place of each. Whatever is unchanged keeps its identity. */
export function mapSteps(
  sections: readonly Section[],
  change: (step: Step) => Step | readonly Step[],
): readonly Section[] {
  const changed = sections.map((section) => {
    const steps = section.steps.map((step) => change(step));
    return areSame(steps, section.steps) ? section : { ...section, steps: steps.flat() };
  });
  return areSame(changed, sections) ? sections : changed;
}

/** Changes what is written and no more. An edit that can move a tempo needs `keepingTempos`. */
export function withStep(
  sequence: Sequence,
  stepId: string,
  change: (step: Step) => Step | readonly Step[],
): Sequence {
  const sections = mapSteps(sequence.sections, (step) =>
    step.id === stepId ? change(step) : step,
  );
  return { ...sequence, sections };
}

/** A step that has these marks already keeps its identity. */
export function withMarks(step: Step, marks: readonly TempoMark[]): Step {
  if (areSame(marks, marksOf(step))) return step;
  return { ...step, tempo: marks.length > 0 ? marks : undefined };
}

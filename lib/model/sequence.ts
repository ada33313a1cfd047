import * as v from 'valibot';

import { cached } from '@/lib/cached';
import { sum, withCommas } from '@/lib/numbers';

import { shortGrid } from './grid';
import { MAX_STEPS, MAX_STORED_LENGTH, PASSES } from './limits';
import { tidyName } from './name';
import { newRecord, recordSchema, type Mint } from './record';
import { idSchema, integerWithin, listOf, nameSchema } from './schemas';
import { isLink, linkedIds, stepSchema, type Step } from './step';

export const SEQUENCE_VERSION = 2;

export const TOO_MANY_STEPS = `A sequence holds up to ${withCommas(MAX_STEPS)} steps.`;
const TOO_MANY_SECTIONS = `A sequence holds up to ${withCommas(MAX_STEPS)} sections.`;
const TOO_LARGE = 'That would make this sequence too large to save. Go on in a second one.';

const sectionSchema = v.object({
  id: idSchema,
  name: v.optional(nameSchema),
  /** With `cue`, the section repeats until Go. */
  plays: v.union([integerWithin(PASSES), v.literal('cue')]),
  steps: listOf(stepSchema),
});

export type Section = v.InferOutput<typeof sectionSchema>;

export const sequenceSchema = v.object({
  version: v.literal(SEQUENCE_VERSION),
  ...recordSchema.entries,
  loop: v.boolean(),
  carryTempo: v.boolean(),
  sections: v.pipe(
    listOf(sectionSchema, { max: MAX_STEPS }),
    v.check((sections) => stepsOf({ sections }).length <= MAX_STEPS, TOO_MANY_STEPS),
    v.check((sections) => haveOwnIds(sections), 'Each section needs an id of its own'),
    v.check((sections) => haveOwnIds(stepsOf({ sections })), 'Each step needs an id of its own'),
  ),
});

export type Sequence = v.InferOutput<typeof sequenceSchema>;

function haveOwnIds(items: readonly { readonly id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

export function newSection(mint: Mint, steps: readonly Step[]): Section {
  return { id: mint.id(), plays: 1, steps };
}

export function newSequence(mint: Mint): Sequence {
  return {
    version: SEQUENCE_VERSION,
    ...newRecord(mint, ''),
    loop: true,
    carryTempo: false,
    sections: [newSection(mint, [])],
  };
}

export function sequenceName(sequence: Sequence): string {
  return tidyName(sequence.name, 'Untitled sequence');
}

/** In the order of the list. */
export function stepsOf({ sections }: { readonly sections: readonly Section[] }): Step[] {
  return sections.flatMap(({ steps }) => steps);
}

/** An edit leaves most sections as they were, so what follows from one is worked out once. */
const linkedIn = cached(({ steps }: Section) => [...new Set(steps.flatMap(linkedIds))]);

export const linkedPatternIds = cached(
  (sections: readonly Section[]): ReadonlySet<string> => new Set(sections.flatMap(linkedIn)),
);

export function usesPattern({ sections }: Sequence, patternId: string): boolean {
  return linkedPatternIds(sections).has(patternId);
}

/** The number of a section's last pass. One that waits for a cue takes its last ending after Go. */
export function lastPassOf({ plays, steps }: Section): number {
  if (plays !== 'cue') return plays;
  return steps.reduce((last, { onPasses = [] }) => Math.max(last, ...onPasses), 2);
}

const shortStep = cached((step: Step): object => ({
  ...step,
  splitFrom: undefined,
  bar: step.bar.map((part) => (isLink(part) ? part : shortGrid(part))),
}));

/** The form for storage and files, which `sequenceSchema` reads. */
export function shortSequence(sequence: Sequence): object {
  const sections = sequence.sections.map((section) => ({
    ...section,
    steps: section.steps.map(shortStep),
  }));
  return { ...sequence, sections };
}

const storedStepLength = cached((step: Step) => `${JSON.stringify(shortStep(step))},`.length);
const storedSectionLength = cached(
  (section: Section) =>
    `${JSON.stringify({ ...section, steps: [] })},`.length +
    sum(section.steps.map(storedStepLength)),
);

/** Says why a sequence could not be saved, if it is too large. */
export function sizeProblem(sequence: Sequence): string | undefined {
  const { sections } = sequence;
  if (sum(sections.map(({ steps }) => steps.length)) > MAX_STEPS) return TOO_MANY_STEPS;
  if (sections.length > MAX_STEPS) return TOO_MANY_SECTIONS;
  const frame = JSON.stringify({ ...sequence, name: sequenceName(sequence), sections: [] });
  return frame.length + sum(sections.map(storedSectionLength)) > MAX_STORED_LENGTH
    ? TOO_LARGE
    : undefined;
}

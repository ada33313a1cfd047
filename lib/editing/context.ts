import { cached } from '@/lib/cached';
import { isEqual } from '@/lib/equality';
import { plainGrid } from '@/lib/model/grid';
import { BEATS, DEFAULT_BPM } from '@/lib/model/limits';
import { newPattern, type FindPattern } from '@/lib/model/pattern';
import type { Mint } from '@/lib/model/record';
import { lastPassOf, linkedPatternIds, type Section } from '@/lib/model/sequence';
import { beatsIn, gridsOf, playsOn, type Step } from '@/lib/model/step';
import { sequenceProgram, type Piece, type Program } from '@/lib/timing/program';

import { mapSteps } from './steps';

export interface PatternLookup {
  readonly findPattern: FindPattern;
}

export interface EditContext extends PatternLookup {
  readonly mint: Mint;
  /** For a new piece whose first bar states no tempo. */
  readonly defaultBpm: number;
}

/** Takes the place of a missing pattern. It is long enough to have the beat of any mark. */
const STAND_IN = {
  ...newPattern({ id: () => '', timestamp: () => '' }, DEFAULT_BPM),
  ...plainGrid([BEATS.max], 16),
};

function orStandIn({ findPattern }: PatternLookup): FindPattern {
  return (id) => findPattern(id) ?? STAND_IN;
}

/** Unlike the program that plays, this keeps a step whose pattern is missing, and so its marks. */
export function programToEdit(piece: Piece, context: PatternLookup): Program {
  const sections = withoutSilentLinks(piece.sections, context);
  return sequenceProgram({ ...piece, sections }, orStandIn(context));
}

export function beatsOf(step: Step, context: PatternLookup): number {
  return beatsIn(gridsOf(step, orStandIn(context)) ?? []);
}

/** By id, the step whose tempo each goes on from. After a first ending, that is the one before it. */
export function precedingSteps(
  sections: readonly Section[],
  context: PatternLookup,
): Map<string, string> {
  const preceding = new Map<string, string>();
  let onward: string | undefined;
  for (const section of withoutSilentLinks(sections, context)) {
    const lastPass = lastPassOf(section);
    section.steps.forEach((step, index) => {
      const above = section.steps[index - 1];
      const continuesEnding = step.onPasses && isEqual(step.onPasses, above?.onPasses);
      const before = continuesEnding ? above?.id : onward;
      if (before) preceding.set(step.id, before);
      if (playsOn(step, lastPass)) onward = step.id;
    });
  }
  return preceding;
}

export const precedingIn = cached(({ written, patterns }: Program) =>
  precedingSteps(written.sections, { findPattern: (id) => patterns.get(id) }),
);

/** A link at the tempo of a missing pattern is never heard, and hands no tempo on. */
function withoutSilentLinks(
  sections: readonly Section[],
  { findPattern }: PatternLookup,
): readonly Section[] {
  if ([...linkedPatternIds(sections)].every(findPattern)) return sections;
  return mapSteps(sections, (step) =>
    step.tempo === 'pattern' && !gridsOf(step, findPattern) ? [] : step,
  );
}

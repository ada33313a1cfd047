import { firstPassOf, playsOn } from '@/lib/model/step';

import { holdsSection, touchesStep, type BarRange } from './barNumbers';
import { itemOf } from './order';
import type { Plan } from './practice';
import type { ProgramSection } from './program';
import type { ProgramStep } from './programStep';
import type { Bpm } from './units';

/** One time through a section. */
export interface Pass {
  readonly sectionId: string;
  /** From 1. */
  readonly number: number;
  /** The section's count, as it was when the section began. */
  readonly plays: number | 'cue';
  /** Go has been given in time for this pass to be the last. */
  readonly leaving: boolean;
  /** The cursor's `visit` when the section began. It tells this playing of it from any other. */
  readonly sinceVisit: number;
  /** The tempo that was handed to the section. */
  readonly reached: Bpm | undefined;
}

/** A step, and the pass on which it plays. */
export interface Entry {
  readonly pass: Pass;
  readonly step: ProgramStep;
}

export function firstPass(section: ProgramSection, visit: number, reached?: Bpm): Pass {
  const { id: sectionId, plays } = section;
  return { sectionId, number: 1, plays, leaving: false, sinceVisit: visit, reached };
}

export function hasGo({ plays, sinceVisit }: Pass, { go }: Plan): boolean {
  return plays === 'cue' && go === sinceVisit;
}

export function waitsForGo(pass: Pass, plan: Plan): boolean {
  const section = itemOf(plan.program.sections, pass.sectionId);
  return !!section && pass.plays === 'cue' && !hasGo(pass, plan) && !partialLoopIn(section, plan);
}

export function isLastPass({ number, plays, leaving }: Pass): boolean {
  return plays === 'cue' ? leaving : number >= plays;
}

/** A looped range that holds only part of the section. It takes none of the section's repeats. */
export function partialLoopIn(section: ProgramSection, plan: Plan): BarRange | undefined {
  const { range } = plan.practice;
  return range && !holdsSection(plan.program, range, section) ? range : undefined;
}

/** Tells which of a section's steps play on a pass. */
export function dueOn(
  pass: Pass,
  section: ProgramSection,
  plan: Plan,
): (step: ProgramStep) => boolean {
  const range = partialLoopIn(section, plan);
  const numbers = range ? endingsOfRange(range, section) : [endingNumber(pass, section)];
  return (step) =>
    numbers.some((number) => playsOn(step.written, number)) &&
    (!range || touchesStep(plan.program, range, step));
}

/** The first step to play on this pass or, if nothing plays on it, on a later one. */
export function entryFrom(from: Pass, section: ProgramSection, plan: Plan): Entry | undefined {
  for (let pass = from; ;) {
    const step = section.steps.items.find(dueOn(pass, section, plan));
    if (step) return { pass, step };
    if (isLastPass(pass) || partialLoopIn(section, plan)) return undefined;
    // A section with nothing to repeat until Go does not wait for it.
    const leaving = pass.number - from.number >= section.lastPass;
    pass = { ...pass, number: pass.number + 1, leaving };
  }
}

/** The number that endings go by. The last pass takes the last ending, whatever its own number. */
export function endingNumber(pass: Pass, { lastPass }: ProgramSection): number {
  return isLastPass(pass) ? lastPass : ((pass.number - 1) % Math.max(1, lastPass - 1)) + 1;
}

/** A range plays the endings that its own ends lie in. To go past the section, it takes the last. */
function endingsOfRange({ from, to }: BarRange, { steps, lastPass }: ProgramSection): number[] {
  const [first, last] = [itemOf(steps, from.stepId)?.written, itemOf(steps, to.stepId)?.written];
  const atEnds = [first, last].flatMap((step) => (step?.onPasses ? firstPassOf(step) : []));
  if (!last) return [...atEnds, lastPass];
  return atEnds.length > 0 ? atEnds : [1];
}

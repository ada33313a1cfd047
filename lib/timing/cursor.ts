import { firstPassOf } from '@/lib/model/step';

import { firstBarOf, hasBar, isInRange, type BarRef } from './barNumbers';
import { itemOf, nextItem, playedThrough, type Played } from './order';
import {
  dueOn,
  entryFrom,
  firstPass,
  hasGo,
  isLastPass,
  partialLoopIn,
  type Entry,
  type Pass,
} from './pass';
import type { Plan, Skip } from './practice';
import { stepById, type Program, type ProgramSection } from './program';
import { asPlayed, withEdits, type ProgramStep } from './programStep';
import { areOneStep, barAfterSplit, opensWithin } from './splitSteps';
import { closingTempo } from './tempo';
import type { Arrival } from './trainers';
import type { Bpm } from './units';

/** Which bar is playing. It is immutable, so an edit can run forward again from any bar. */
export interface Cursor {
  /** The music as it stood at this bar line. */
  readonly program: Program;
  readonly step: ProgramStep;
  readonly repeat: number;
  /** Beats since the step began, which is where a polymetre stands in its cycle. */
  readonly beatsBefore: number;
  readonly pass: Pass;
  readonly stepsPlayed: Played<ProgramStep>;
  readonly sectionsPlayed: Played<ProgramSection>;
  /** Numbers each playing of a step since Play, so that a skip or Go applies to one only. */
  readonly visit: number;
  readonly arrival: Arrival;
}

/** Says where the music goes from a bar, or gives undefined to leave that to the next rule. */
type Rule = (from: Cursor, plan: Plan) => Cursor | undefined;

const AFTER_A_STEP: readonly Rule[] = [nextStepOfPass, nextPass, nextSection, backToTop];
const AFTER_A_BAR: readonly Rule[] = [takeSkip, nextRepeat, afterStep];
const IN_PLACE_OF_A_BAR: readonly Rule[] = [takeSkip, sameRepeat, afterStep];

export function firstCursor(plan: Plan): Cursor | undefined {
  const { start } = plan.practice;
  return inRange(start && jump(plan.program, start, 0), plan) ?? top(plan, 0);
}

/** Undefined when the music is over. */
export function nextCursor(cursor: Cursor, plan: Plan): Cursor | undefined {
  return firstThatApplies(AFTER_A_BAR, acrossSplit(cursor, plan), plan);
}

/** The same bar as the music now stands, or the one that takes its place. */
export function sameCursor(cursor: Cursor, plan: Plan): Cursor | undefined {
  return firstThatApplies(IN_PLACE_OF_A_BAR, acrossSplit(cursor, plan), plan);
}

/** Where the music will go once it leaves this section. */
export function cursorAfterSection(cursor: Cursor, plan: Plan): Cursor | undefined {
  return firstThatApplies([nextSection, backToTop], whereItStands(cursor, plan), plan);
}

function refOf({ step, repeat }: Cursor): BarRef {
  return { stepId: step.id, repeat };
}

/** The skip out of this step. One whose bar is no longer part of the music is called off. */
export function skipFrom({ visit }: Cursor, { skip, program }: Plan): Skip | undefined {
  return skip?.visit === visit && (!skip.to || hasBar(program, skip.to)) ? skip : undefined;
}

/** Whether Play, a skip or a wrap led to this bar, and it is the first of the loop or the piece. */
export function setsOutFromTop(cursor: Cursor, plan: Plan): boolean {
  const first = cursor.arrival === 'onward' ? undefined : top(plan, 0);
  return first?.step.id === cursor.step.id && first.repeat === cursor.repeat;
}

/** Splitting the playing step adds no bars: the music goes on in the part that has its bar. */
function acrossSplit(cursor: Cursor, { program }: Plan): Cursor {
  const bar = barAfterSplit(refOf(cursor), cursor.program, program);
  const part = bar && stepById(program, bar.stepId);
  const section = part && itemOf(program.sections, part.sectionId);
  if (!bar || !part || !section) return cursor;
  return {
    ...cursor,
    program,
    step: asPlayed(part, cursor.pass.number, cursor.step.reached),
    repeat: bar.repeat,
    stepsPlayed: playedThrough(section.steps, part.id, cursor.stepsPlayed),
  };
}

function firstThatApplies(rules: readonly Rule[], from: Cursor, plan: Plan): Cursor | undefined {
  for (const rule of rules) {
    const next = inRange(rule(from, plan), plan);
    if (next) return next;
  }
  return undefined;
}

function inRange(cursor: Cursor | undefined, { program, practice }: Plan): Cursor | undefined {
  const { range } = practice;
  return cursor && (!range || isInRange(program, range, refOf(cursor))) ? cursor : undefined;
}

function takeSkip(from: Cursor, plan: Plan): Cursor | undefined {
  const skip = skipFrom(from, plan);
  if (!skip) return undefined;
  const visit = from.visit + 1;
  let cursor = skip.to
    ? (inRange(jump(plan.program, skip.to, visit), plan) ?? top(plan, visit))
    : from;
  for (let left = skip.steps; cursor && left > 0; left--) cursor = leaveStep(cursor, plan);
  return cursor && { ...cursor, arrival: 'skip' };
}

function nextRepeat(from: Cursor, plan: Plan): Cursor | undefined {
  const { repeat, beatsBefore, step } = from;
  return withinStep(
    { ...from, repeat: repeat + 1, beatsBefore: beatsBefore + step.beats, arrival: 'onward' },
    plan,
  );
}

/** Counts are read when a step or a section starts, so its first bar reads them again. */
function sameRepeat(from: Cursor, plan: Plan): Cursor | undefined {
  const { program } = plan;
  const { step, pass, repeat, visit } = from;
  if (repeat > 0) return withinStep(from, plan);
  const { repeats } = stepById(program, step.id) ?? step;
  const { plays } = (pass.sinceVisit === visit && itemOf(program.sections, pass.sectionId)) || pass;
  return withinStep({ ...from, step: { ...step, repeats }, pass: { ...pass, plays } }, plan);
}

/** A bar of the step that is playing, unless the step is over, removed or skipped. */
function withinStep(wanted: Cursor, plan: Plan): Cursor | undefined {
  const { program } = plan;
  const edited = stepById(program, wanted.step.id);
  if (!edited || wanted.repeat >= wanted.step.repeats || skipFrom(wanted, plan)) return undefined;
  return { ...wanted, program, step: withEdits(wanted.step, edited, wanted.pass.number) };
}

/** A skip that ran off the end of the piece ends it. */
function afterStep(from: Cursor, plan: Plan): Cursor | undefined {
  return skipFrom(from, plan) ? undefined : leaveStep(from, plan);
}

function leaveStep(from: Cursor, plan: Plan): Cursor | undefined {
  return firstThatApplies(AFTER_A_STEP, withGo(whereItStands(from, plan), plan), plan);
}

/**
 * A step that was dragged into another section goes on from there, and takes a Go along. A split or
 * join keeps the pass.
 */
function whereItStands(cursor: Cursor, plan: Plan): Cursor {
  const program = stepById(plan.program, cursor.step.id) ? plan.program : cursor.program;
  const { pass, sectionsPlayed, step, visit } = cursor;
  const moved = stepById(program, step.id)?.sectionId !== pass.sectionId;
  const there = moved && jump(program, refOf(cursor), visit);
  if (!there) return cursor;
  const { sectionId, plays } = there.pass;
  const dragged =
    sectionsPlayed.list.indexById.has(sectionId) && itemOf(program.sections, pass.sectionId);
  const kept = dragged ? { ...there.pass, sinceVisit: pass.sinceVisit } : pass;
  return { ...there, step, pass: { ...kept, sectionId, plays } };
}

/** Go makes this pass the last, unless it comes in a first ending, which must lead back. */
function withGo(cursor: Cursor, plan: Plan): Cursor {
  const { pass, step } = cursor;
  const leaving = pass.leaving || (hasGo(pass, plan) && !step.written.onPasses);
  return { ...cursor, pass: { ...pass, leaving } };
}

function nextStepOfPass(from: Cursor, plan: Plan): Cursor | undefined {
  const { pass, stepsPlayed: played } = from;
  const section = itemOf(plan.program.sections, pass.sectionId);
  if (!section) return undefined;
  const lastSeenIn = itemOf(from.program.sections, pass.sectionId)?.steps ?? played.list;
  const current = { id: from.step.id, played, lastSeenIn, isSplitFrom: areOneStep };
  const step = nextItem(section.steps, current, dueOn(pass, section, plan));
  if (!step) return undefined;
  const next = enter(section, { pass, step }, closingTempo(from.step).bpm, from, plan);
  return { ...next, stepsPlayed: playedThrough(section.steps, step.id, played) };
}

/** Each pass sets out from the tempo that the first did, or a carried ramp would run away. */
function nextPass(from: Cursor, plan: Plan): Cursor | undefined {
  const { pass } = from;
  const section = itemOf(plan.program.sections, pass.sectionId);
  if (!section || isLastPass(pass) || partialLoopIn(section, plan)) return undefined;
  const again = { ...pass, number: pass.number + 1, leaving: hasGo(pass, plan) };
  const entry = entryFrom(again, section, plan);
  return entry && enter(section, entry, pass.reached, from, plan);
}

function nextSection(from: Cursor, plan: Plan): Cursor | undefined {
  const { sections } = plan.program;
  const { bpm } = closingTempo(from.step);
  const entryOf = (section: ProgramSection): Entry | undefined =>
    entryFrom(firstPass(section, from.visit + 1, bpm), section, plan);
  const played = from.sectionsPlayed;
  const lastSeenIn = from.program.sections;
  const current = { id: from.pass.sectionId, played, lastSeenIn, isSplitFrom: opensWithin };
  const section = nextItem(sections, current, (candidate) => entryOf(candidate) !== undefined);
  const entry = section && entryOf(section);
  if (!entry) return undefined;
  const next = enter(section, entry, bpm, from, plan);
  return { ...next, sectionsPlayed: playedThrough(sections, section.id, played) };
}

function backToTop(from: Cursor, plan: Plan): Cursor | undefined {
  const loops = plan.program.written.loop || plan.practice.range;
  const next = loops ? top(plan, from.visit + 1) : undefined;
  return next && { ...next, arrival: inRange(from, plan) ? 'wrap' : 'skip' };
}

function enter(
  section: ProgramSection,
  { pass, step }: Entry,
  reached: Bpm | undefined,
  from: Cursor,
  plan: Plan,
): Cursor {
  const number = partialLoopIn(section, plan) ? firstPassOf(step.written) : pass.number;
  return {
    program: plan.program,
    step: asPlayed(step, number, reached),
    repeat: 0,
    beatsBefore: 0,
    pass: { ...pass, number },
    stepsPlayed: playedThrough(section.steps, step.id),
    sectionsPlayed: from.sectionsPlayed,
    visit: from.visit + 1,
    arrival: 'onward',
  };
}

/** The first bar of the looped range, or else the first that the piece plays. */
function top(plan: Plan, visit: number): Cursor | undefined {
  const { program, practice } = plan;
  if (practice.range) return jump(program, practice.range.from, visit);
  for (const section of program.sections.items) {
    const entry = entryFrom(firstPass(section, visit), section, plan);
    const first = entry && jump(program, firstBarOf(entry.step), visit);
    if (!first) continue;
    // A step above it that plays only on later passes has no tempo to hand on yet.
    return { ...first, pass: entry.pass, step: asPlayed(entry.step, entry.pass.number, undefined) };
  }
  return undefined;
}

/** Arrives at a bar's first playing, just as a run from the top would. */
function jump(program: Program, { stepId, repeat }: BarRef, visit: number): Cursor | undefined {
  const step = stepById(program, stepId);
  const section = step && itemOf(program.sections, step.sectionId);
  if (!section) return undefined;
  const number = firstPassOf(step.written);
  const pass = firstPass(section, visit, section.steps.items[0]?.reached);
  return {
    program,
    step,
    repeat,
    beatsBefore: repeat * step.beats,
    pass: { ...pass, number, leaving: number >= section.lastPass && pass.plays === 'cue' },
    stepsPlayed: playedThrough(section.steps, stepId),
    sectionsPlayed: playedThrough(program.sections, section.id),
    visit,
    arrival: 'skip',
  };
}

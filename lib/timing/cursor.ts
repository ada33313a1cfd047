import { sum } from '@/lib/numbers';

import { barNumbered, isInRange, numberOfBar, type BarRef } from './barRefs';
import { indexBelow, indexToPlay, passFrom, playedThrough, type Played } from './order';
import type { Cue, Plan } from './performance';
import { stepById, type Program } from './program';
import { following, withEdits, type PlayableStep } from './stepTempo';

/** Which bar is playing. It is immutable, so an edit can run forward again from any bar. */
export interface Cursor {
  /** The list as it stood at this bar line. */
  readonly list: Program;
  readonly played: Played;
  readonly step: PlayableStep;
  readonly repeat: number;
  /** Beats since the step began, which is where a polymetre stands in its cycle. */
  readonly beatsBefore: number;
  /** How many steps, and how many passes, have ended since Play. */
  readonly visit: number;
  readonly pass: number;
}

export function refOf({ step, repeat }: Cursor): BarRef {
  return { stepId: step.id, repeat };
}

export function firstCursor({ program, practice }: Plan): Cursor | undefined {
  const { start, range } = practice;
  const usable = start && (!range || isInRange(program, range, start));
  return jump(program, usable ? start : range?.from, 0, 0);
}

export function nextCursor(cursor: Cursor, plan: Plan): Cursor | undefined {
  const { step, repeat, beatsBefore } = cursor;
  const repeated = { ...cursor, repeat: repeat + 1, beatsBefore: beatsBefore + beatsIn(step) };
  return headFor(repeated, cursor, plan);
}

/** The same bar as the music now stands, or the one that takes its place. */
export function sameCursor(cursor: Cursor, plan: Plan): Cursor | undefined {
  const { step, repeat } = cursor;
  const unstarted = repeat === 0 ? stepById(plan.program, step.id) : undefined;
  const { repeats } = unstarted ?? step;
  return headFor({ ...cursor, step: { ...step, repeats } }, cursor, plan);
}

/** The cue to leave this step. One whose bar is no longer part of the music is called off. */
export function cueAt({ visit }: Cursor, { cue, program }: Plan): Cue | undefined {
  return cue?.visit === visit && (!cue.to || numberOfBar(program, cue.to)) ? cue : undefined;
}

/** Goes to the `wanted` bar of the current step if it can be played, and otherwise moves on. */
function headFor(wanted: Cursor, from: Cursor, plan: Plan): Cursor | undefined {
  const { program, practice } = plan;
  const { range } = practice;
  const { visit, pass } = from;
  const cue = cueAt(from, plan);
  const next = cue?.to
    ? jump(program, cue.to, visit + 1, pass)
    : ((cue ? undefined : stay(wanted, program)) ?? stepOn(from, plan));

  if (!range) return next ?? (program.loop ? jump(program, undefined, visit + 1, pass + 1) : next);
  if (next && isInRange(program, range, refOf(next))) return next;
  const completed = !cue?.to && isInRange(program, range, refOf(from));
  return jump(program, range.from, visit + 1, completed ? pass + 1 : pass);
}

function stay(wanted: Cursor, list: Program): Cursor | undefined {
  const edited = stepById(list, wanted.step.id);
  if (!edited || wanted.repeat >= wanted.step.repeats) return undefined;
  return { ...wanted, list, step: withEdits(wanted.step, edited) };
}

function stepOn(cursor: Cursor, { program: list, practice }: Plan): Cursor | undefined {
  const top = (practice.range && list.indexById.get(practice.range.from.stepId)) ?? 0;
  const below = indexBelow(list, cursor.step.id, cursor.list);
  const index = indexToPlay(list, cursor.played, top, below);
  const step = list.steps[index];
  if (!step) return undefined;
  return {
    list,
    played: playedThrough(cursor.played, list, index),
    step: following(cursor.step, step),
    repeat: 0,
    beatsBefore: 0,
    visit: cursor.visit + 1,
    pass: cursor.pass,
  };
}

/** Arrives at a bar, the first unless told, just as a run from the top would. */
function jump(
  list: Program,
  to: BarRef | undefined,
  visit: number,
  pass: number,
): Cursor | undefined {
  const bar = to ?? barNumbered(list, 1);
  const index = (bar && list.indexById.get(bar.stepId)) ?? -1;
  const step = list.steps[index];
  if (!bar || !step) return undefined;
  const { repeat } = bar;
  const played = passFrom(list, index);
  return { list, played, step, repeat, beatsBefore: repeat * beatsIn(step), visit, pass };
}

function beatsIn({ parts }: PlayableStep): number {
  return sum(parts.map(({ beats }) => beats.length));
}

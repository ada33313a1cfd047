import type { Grid } from '@/lib/model/grid';

import { endOf, isEdited, isSilent, musicOf, nextBar, sameBar, speedOf, type Bar } from './bar';
import { gridAsHeard } from './clickOn';
import { eventsOf, lengthFactor, type BeatEvent } from './events';
import type { Performance, Plan, Practice } from './practice';
import { tempoOn, writtenLength, type Tempo } from './tempo';
import { bpm, seconds, type Seconds } from './units';

/** One beat of one bar. */
export interface BarBeat {
  readonly bar: Bar;
  /** Which of the bar's grids, and which of that grid's beats. */
  readonly part: number;
  readonly index: number;
  /** Beats since the bar began. */
  readonly inBar: number;
}

/** A beat on the audio clock. It lasts from `start` until just before `end`. */
export interface TimedBeat extends BarBeat {
  /** Both are as heard, with the practice aids. */
  readonly grid: Grid;
  readonly tempo: Tempo;
  readonly events: readonly BeatEvent[];
  readonly start: Seconds;
  readonly end: Seconds;
  /** What rounding took from `end`. The next beat adds it back, so error never builds up. */
  readonly remainder: number;
}

export function downbeatOf(bar: Bar | undefined): BarBeat | undefined {
  return bar && { bar, part: 0, index: 0, inBar: 0 };
}

/** Undefined when the music is over. */
export function nextBeat(beat: BarBeat, plan: Plan): BarBeat | undefined {
  return nextInBar(beat) ?? downbeatOf(nextBar(beat.bar, plan));
}

/** Where to go on after a pause: at the same beat, unless its bar has changed meanwhile. */
export function beatToResume(
  { bar: paused, part, index, inBar }: BarBeat,
  plan: Plan,
): BarBeat | undefined {
  const bar = sameBar(paused, plan);
  const unchanged =
    bar?.cursor.visit === paused.cursor.visit && !paused.countIn && !isEdited(paused, plan.program);
  return unchanged ? { bar, part, index, inBar } : downbeatOf(bar);
}

export function gridHeard({ bar, part }: BarBeat, practice: Practice): Grid {
  const { step, program } = bar.cursor;
  const { items, indexById } = program.steps;
  const next = items[(indexById.get(step.id) ?? 0) + 1] ?? items[0];
  const full = (step.written.pickup && next) || step;
  const grid = writtenGrid(bar, part);
  return bar.countIn
    ? grid
    : gridAsHeard(grid, practice, { grids: step.grids, part, full: full.grids });
}

export function tempoHeard({ bar, inBar }: BarBeat, practice: Practice): Tempo {
  const written = tempoOn(musicOf(bar), bar.cursor.repeat, inBar);
  return { ...written, bpm: bpm(written.bpm * speedOf(bar, practice)) };
}

export function timeBeat(
  beat: BarBeat,
  start: Seconds,
  { practice, soundByAccent }: Performance,
  remainder: number = 0,
): TimedBeat {
  const { bar, part, index, inBar } = beat;
  const grid = gridHeard(beat, practice);
  const voicing = bar.countIn ? 'countIn' : isSilent(bar) ? 'silent' : soundByAccent;
  const tempo = tempoHeard(beat, practice);
  const length = durationOf(beat, practice) + remainder;
  const events = eventsOf(grid, index, bar.cursor.beatsBefore + inBar, voicing, length);
  const end = seconds(start + length);
  return {
    bar,
    part,
    index,
    inBar,
    grid,
    tempo,
    events,
    start,
    end,
    remainder: length - (end - start),
  };
}

/** Undefined when the music is over. */
export function beatAfter(beat: TimedBeat, performance: Performance): TimedBeat | undefined {
  const next = nextBeat(beat, performance);
  return next && timeBeat(next, beat.end, performance, beat.remainder);
}

/** Whether the beat is a fermata that lasts until Go. */
export function holdsForGo({ bar, part, index }: BarBeat): boolean {
  return writtenGrid(bar, part).beats[index]?.hold === 'cue';
}

/** From the start of this beat to the end of its bar. */
export function timeToBarLine(from: BarBeat, practice: Practice): Seconds {
  let total = 0;
  for (let beat: BarBeat | undefined = from; beat; beat = nextInBar(beat)) {
    total += durationOf(beat, practice);
  }
  return seconds(total);
}

export function timeAtPhase({ start, end }: TimedBeat, phase: number): Seconds {
  return seconds(start + (end - start) * phase);
}

export function phaseAtTime({ start, end }: TimedBeat, time: Seconds): number {
  return (time - start) / (end - start);
}

/** All of the beat, unless a pickup enters within it. */
export function shareHeard({ bar, inBar }: BarBeat): number {
  return Math.min(1, endOf(bar) - inBar);
}

function durationOf(beat: BarBeat, practice: Practice): number {
  const { bar, part, index, inBar } = beat;
  const written = writtenLength(musicOf(bar), bar.cursor.repeat, inBar) * shareHeard(beat);
  return (written * lengthFactor(writtenGrid(bar, part), index)) / speedOf(bar, practice);
}

function writtenGrid(bar: Bar, part: number): Grid {
  const { grids } = musicOf(bar);
  return grids[part] ?? grids[0];
}

function nextInBar({ bar, part, index, inBar }: BarBeat): BarBeat | undefined {
  if (inBar + 1 >= endOf(bar)) return undefined;
  return index + 1 < writtenGrid(bar, part).beats.length
    ? { bar, part, index: index + 1, inBar: inBar + 1 }
    : { bar, part: part + 1, index: 0, inBar: inBar + 1 };
}

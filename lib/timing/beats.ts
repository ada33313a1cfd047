import type { Beat } from '@/lib/model/beat';
import type { Pattern } from '@/lib/model/pattern';

import { isEdited, type Bar } from './bar';
import { firstBar, nextBar, sameBar } from './nextBar';
import { AS_WRITTEN, type Plan, type Practice } from './performance';
import { patternProgram } from './program';
import { pulsesPerBeat } from './pulse';
import { beatTempo, type Grid } from './stepTempo';
import { bpm, seconds, type Bpm, type Seconds } from './units';

/** One beat of one bar. */
export interface Place {
  readonly bar: Bar;
  /** Which of the bar's grids, and which of that grid's beats. */
  readonly part: number;
  readonly index: number;
  readonly grid: Grid;
  readonly beat: Beat;
  /** Beats since the step began. */
  readonly count: number;
}

export function downbeatOf(bar: Bar | undefined): Place | undefined {
  return bar && placeAt(bar, 0, 0, bar.cursor.beatsBefore);
}

export function nextPlace(place: Place, plan: Plan): Place | undefined {
  return nextInBar(place) ?? downbeatOf(nextBar(place.bar, plan));
}

/** Where to go on after a pause: at the same beat, unless its bar has changed meanwhile. */
export function resumePlace(paused: Place, plan: Plan): Place | undefined {
  const bar = sameBar(paused.bar, plan);
  const unchanged =
    bar?.cursor.visit === paused.bar.cursor.visit &&
    paused.bar.countIn === 0 &&
    !isEdited(paused.bar, plan.program);
  return unchanged ? placeAt(bar, paused.part, paused.index, paused.count) : downbeatOf(bar);
}

/** The factor on every written tempo. A trainer takes the place of the practice speed. */
export function speedOf(bar: Bar, practice: Practice): number {
  return bar.speed ?? practice.speedPercent / 100;
}

/** The tempo that is heard, with practice aids. */
export function tempoOf({ bar, grid, index }: Place, practice: Practice): Bpm {
  return bpm(beatTempo(grid, index) * speedOf(bar, practice));
}

export function durationOf(place: Place, practice: Practice): Seconds {
  const pulses = pulsesPerBeat(place.grid.pattern) * (place.beat.hold ?? 1);
  return seconds((pulses * 60) / tempoOf(place, practice));
}

/** From the start of this beat to the end of its bar. */
export function timeToBarLine(from: Place, practice: Practice): Seconds {
  let total = 0;
  for (let place: Place | undefined = from; place; place = nextInBar(place)) {
    total += durationOf(place, practice);
  }
  return seconds(total);
}

/** One bar of a pattern, as written. */
export function patternLength(pattern: Pattern): Seconds {
  const downbeat = downbeatOf(firstBar({ program: patternProgram(pattern), practice: AS_WRITTEN }));
  return downbeat ? timeToBarLine(downbeat, AS_WRITTEN) : seconds(0);
}

function nextInBar({ bar, part, index, count }: Place): Place | undefined {
  return placeAt(bar, part, index + 1, count + 1) ?? placeAt(bar, part + 1, 0, count + 1);
}

function placeAt(bar: Bar, part: number, index: number, count: number): Place | undefined {
  const grid = bar.grids[part];
  const beat = grid?.pattern.beats[index];
  return grid && beat && { bar, part, index, grid, beat, count };
}

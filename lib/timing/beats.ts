import type { Beat } from '@/lib/model/beat';

import { isEdited, type Bar } from './bar';
import { nextBar, sameBar } from './nextBar';
import type { Performance, Practice } from './performance';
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

export function nextPlace(place: Place, performance: Performance): Place | undefined {
  return nextInBar(place) ?? downbeatOf(nextBar(place.bar, performance));
}

/** Where to go on after a pause: at the same beat, unless its bar has changed meanwhile. */
export function resumePlace(paused: Place, performance: Performance): Place | undefined {
  const bar = sameBar(paused.bar, performance);
  const unchanged =
    bar?.cursor.visit === paused.bar.cursor.visit &&
    paused.bar.countIn === 0 &&
    !isEdited(paused.bar, performance.program);
  return unchanged ? placeAt(bar, paused.part, paused.index, paused.count) : downbeatOf(bar);
}

/** The tempo that is heard, with practice aids. */
export function tempoOf({ bar, grid, index }: Place, practice: Practice): Bpm {
  return bpm(beatTempo(grid, index) * (bar.speed ?? practice.speedPercent / 100));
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

function nextInBar({ bar, part, index, count }: Place): Place | undefined {
  return placeAt(bar, part, index + 1, count + 1) ?? placeAt(bar, part + 1, 0, count + 1);
}

function placeAt(bar: Bar, part: number, index: number, count: number): Place | undefined {
  const grid = bar.grids[part];
  const beat = grid?.pattern.beats[index];
  return grid && beat && { bar, part, index, grid, beat, count };
}

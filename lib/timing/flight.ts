import { isCovered } from '@/lib/model/cells';
import { groupStarts } from '@/lib/model/groups';

import { isSilent } from './bar';
import type { TimedBeat } from './beat';
import type { Seconds } from './units';

/** The ball's way through the air, from one landing to the next. */
export interface Flight {
  readonly from: TimedBeat;
  /** Absent where the music ends or waits for Go. The ball then stays up. */
  readonly to: TimedBeat | undefined;
  readonly end: Seconds;
  /** The share of the flight that a fermata has it hang for. */
  readonly hang: number;
}

/** The beat that will be played after this one, if that is known. */
export type Following = (beat: TimedBeat) => TimedBeat | undefined;

/** Beats shorter than this many seconds are conducted by their groups. */
const FAST = 0.35;

/** The flight during `beat`, which goes on with the one `before` unless the ball has landed. */
export function flightAt(
  beat: TimedBeat,
  before: Flight | undefined,
  following: Following,
): Flight | undefined {
  if (isSilent(beat.bar)) return undefined;
  const inTheAir = before !== undefined && passesOver(before, beat);
  const from = inTheAir ? before.from : beat;
  let [last, to] = [beat, following(beat)];
  while (to && !landsOn(to, from)) [last, to] = [to, following(to)];
  if (inTheAir && to === before.to) return before;
  const hold = holdOf(from);
  return { from, to, end: last.end, hang: typeof hold === 'number' ? 1 - 1 / hold : 0 };
}

/** Go can end a fermata, and so its flight, ahead of time. */
function passesOver({ from, end }: Flight, beat: TimedBeat): boolean {
  return beat === from || (beat.bar === from.bar && beat.start < end && !holdOf(from));
}

function landsOn(beat: TimedBeat, from: TimedBeat): boolean {
  const { grid, index } = beat;
  if (holdOf(beat) || holdOf(from)) return true;
  if (isCovered(grid, index)) return false;
  const byGroups = grid.groups.length > 1 && from.end - from.start < FAST;
  return !byGroups || groupStarts(grid.groups).includes(index);
}

function holdOf({ grid, index }: TimedBeat): number | 'cue' | undefined {
  return grid.beats[index]?.hold;
}

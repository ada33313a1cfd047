import { isEdited, type Bar } from '@/lib/timing/bar';
import { timeToBarLine, type Place } from '@/lib/timing/beats';
import { cueAt } from '@/lib/timing/cursor';
import { barAfterStep } from '@/lib/timing/nextBar';
import type { Performance, Practice } from '@/lib/timing/performance';
import type { Program } from '@/lib/timing/program';
import type { TimedBeat } from '@/lib/timing/timeBeat';
import type { Seconds } from '@/lib/timing/units';

/** An edit that takes longer than this to be heard is shown as waiting. */
const NOTICEABLE_WAIT = 1;

type PlaybackStatus = 'idle' | 'starting' | 'countIn' | 'playing' | 'paused';

export interface Outlook {
  /** The grid that is heard, or where Play would begin. The playhead follows the beats in it. */
  readonly place: Place | undefined;
  /** The bar that comes after the current step. */
  readonly next: Bar | undefined;
  /** What waits for the next bar line. */
  readonly waiting: 'edit' | 'skip' | undefined;
}

export interface PlaybackState extends Outlook {
  readonly status: PlaybackStatus;
  readonly program: Program;
  readonly practice: Practice;
}

export function isSounding({ status }: PlaybackState): boolean {
  return status === 'countIn' || status === 'playing';
}

/** Sounding, or about to. */
export function isRunning(state: PlaybackState): boolean {
  return state.status === 'starting' || isSounding(state);
}

export function restingOutlook(place: Place | undefined, performance: Performance): Outlook {
  return { place, next: place && barAfterStep(place.bar, performance), waiting: undefined };
}

export function soundingOutlook(
  { place, start }: TimedBeat,
  next: Bar | undefined,
  performance: Performance,
  now: Seconds,
): Outlook {
  const { bar } = place;
  if (cueAt(bar.cursor, performance)) return { place, next, waiting: 'skip' };
  const wait = start + timeToBarLine(place, performance.practice) - now;
  const editWaits = wait > NOTICEABLE_WAIT && isEdited(bar, performance.program);
  return { place, next, waiting: editWaits ? 'edit' : undefined };
}

import { barAfterStep, isEdited, nextBar, type Bar } from '@/lib/timing/bar';
import {
  downbeatOf,
  holdsForGo,
  timeToBarLine,
  type BarBeat,
  type TimedBeat,
} from '@/lib/timing/beat';
import { skipFrom } from '@/lib/timing/cursor';
import { hasGo, waitsForGo } from '@/lib/timing/pass';
import { positionOf, type Position } from '@/lib/timing/position';
import type { Plan, Practice } from '@/lib/timing/practice';
import { hasCue, type Program } from '@/lib/timing/program';
import type { Seconds } from '@/lib/timing/units';

import type { Scheduler } from './scheduler';

/** An edit that takes longer than this to be heard is shown as pending. */
const NOTICEABLE_WAIT = 1;
const BARS_AHEAD = 4;

type RestingStatus = 'idle' | 'starting' | 'paused';

export interface PlaybackState {
  readonly status: RestingStatus | 'countIn' | 'playing';
  readonly program: Program;
  readonly practice: Practice;
  /** The grid that is heard, or where Play would begin. The playhead follows the beats in it. */
  readonly position: Position | undefined;
  /** The bars that follow, as they will really be played. */
  readonly barsAhead: readonly Position[];
  /** The first bar of the step that comes next. */
  readonly nextStep: Position | undefined;
  /** What has been asked for, and waits for the bar line or the end of the pass. */
  readonly pending: 'edit' | 'skip' | 'go' | undefined;
  /** What lasts until Go. */
  readonly cue: 'fermata' | 'section' | undefined;
  /** The system stopped the music, and neither Play nor Stop has been pressed since. */
  readonly interrupted: boolean;
}

export function isSounding({ status }: PlaybackState): boolean {
  return status === 'countIn' || status === 'playing';
}

/** Sounding, or about to. */
export function isRunning(state: PlaybackState): boolean {
  return state.status === 'starting' || isSounding(state);
}

/** Whether a pedal or a headset's Next means Go, and so cannot skip. */
export function isCued({ cue, program }: PlaybackState): boolean {
  return cue !== undefined || hasCue(program);
}

export function cueAt(beat: BarBeat, plan: Plan): PlaybackState['cue'] {
  if (holdsForGo(beat)) return 'fermata';
  return waitsForGo(beat.bar.cursor.pass, plan) ? 'section' : undefined;
}

export function restingState(
  status: RestingStatus,
  beat: BarBeat | undefined,
  plan: Plan,
  interrupted: boolean,
): PlaybackState {
  const future = {
    barAfter: (bar: Bar) => nextBar(bar, plan),
    stepAfter: (bar: Bar) => barAfterStep(bar, plan),
  };
  return {
    ...positions(beat, future, plan),
    status,
    pending: undefined,
    cue: undefined,
    interrupted,
  };
}

export function soundingState(
  beat: TimedBeat,
  scheduler: Scheduler,
  plan: Plan,
  now: Seconds,
): PlaybackState {
  return {
    ...positions(beat, scheduler, plan),
    status: beat.bar.countIn ? 'countIn' : 'playing',
    pending: pendingAt(beat, plan, now),
    cue: cueAt(beat, plan),
    interrupted: false,
  };
}

function positions(
  beat: BarBeat | undefined,
  { barAfter, stepAfter }: Pick<Scheduler, 'barAfter' | 'stepAfter'>,
  plan: Plan,
): Pick<PlaybackState, 'program' | 'practice' | 'position' | 'barsAhead' | 'nextStep'> {
  const positionAt = (at: BarBeat | undefined): Position | undefined => at && positionOf(at, plan);
  const ahead: Bar[] = [];
  for (let bar = beat?.bar; bar && ahead.length < BARS_AHEAD;) {
    // A count-in already shows the bar that it leads into.
    const counting = bar.countIn;
    bar = barAfter(bar);
    if (bar && !counting) ahead.push(bar);
  }
  return {
    program: plan.program,
    practice: plan.practice,
    position: positionAt(beat),
    barsAhead: ahead.flatMap((bar) => positionAt(downbeatOf(bar)) ?? []),
    nextStep: positionAt(downbeatOf(beat && stepAfter(beat.bar))),
  };
}

function pendingAt(beat: TimedBeat, plan: Plan, now: Seconds): PlaybackState['pending'] {
  const { bar } = beat;
  if (skipFrom(bar.cursor, plan)) return 'skip';
  if (isEdited(bar, plan.program)) {
    if (beat.start + timeToBarLine(beat, plan.practice) - now > NOTICEABLE_WAIT) return 'edit';
  }
  return hasGo(bar.cursor.pass, plan) ? 'go' : undefined;
}

import { lastIndexWhere } from '@/lib/lists';
import { barAfterStep, nextBar, type Bar } from '@/lib/timing/bar';
import {
  beatAfter,
  holdsForGo,
  timeAtPhase,
  timeBeat,
  type BarBeat,
  type TimedBeat,
} from '@/lib/timing/beat';
import type { Performance } from '@/lib/timing/practice';
import { seconds, type Seconds } from '@/lib/timing/units';
import type { AudioClock } from '@/services/ports';

/** No edit changes what lies this close ahead. */
const COMMITTED = 0.1;
/** Seconds of clicks that the output is given. Less one refill, that is how long JavaScript may freeze. */
const RESERVE = 2.8;
const REFILL_EVERY = 0.5;
/**
 * Past this many events a second, a phone cannot mix the whole reserve as often as a held stepper
 * edits. An edit then mixes only `DENSE_RESERVE`, and the rest once the edits pause for `LULL`.
 */
const DENSE = 64;
const DENSE_RESERVE = 0.5;
const LULL = 0.15;
/** Time for the first click to reach the output. */
const START_LEAD = 0.02;
/** Beats are kept this long after they end, for lights that run behind the sound. */
const HISTORY = 1;

/** One unbroken run of music, from Play or Go until it ends, waits for Go or is cut. */
export interface Scheduler {
  /** Plays `performance` from the first beat that is not yet committed. */
  replan(performance: Performance): void;
  /** The beat at that time, or the nearest one if the run had not begun or is over. */
  beatAt(time: Seconds): TimedBeat;
  /** The last beat that no edit can reach any more. */
  lastCommitted(): TimedBeat;
  /** The bar that will follow `bar`, or its step. A change that came too late does not count. */
  barAfter(bar: Bar): Bar | undefined;
  stepAfter(bar: Bar): Bar | undefined;
}

/** If the first click misses its moment, starting later is better than starting without it. */
export function startInTime(clock: AudioClock, queueFrom: (start: Seconds) => void): void {
  for (let lead = START_LEAD; ; lead *= 2) {
    queueFrom(seconds(clock.now() + lead));
    if (clock.flushWhole()) return;
  }
}

export function startScheduler(
  clock: AudioClock,
  from: BarBeat,
  initial: Performance,
  onEnd: (last: TimedBeat) => void,
): Scheduler {
  let performance = initial;
  let timeline: TimedBeat[];
  let last: TimedBeat;
  let runEnds: boolean;
  /** Clicks before this time are with the output. */
  let handedOver: number;

  function begin(start: Seconds): void {
    last = timeBeat(from, start, performance);
    timeline = [last];
    runEnds = false;
    handedOver = start;
    queue(start + COMMITTED);
  }

  function planThrough(time: number): void {
    while (!runEnds && last.end <= time) {
      const next = !holdsForGo(last) && beatAfter(last, performance);
      if (next) timeline.push((last = next));
      else runEnds = true;
    }
  }

  function queue(until: number): void {
    planThrough(until);
    for (const beat of timeline) {
      if (beat.end <= handedOver) continue;
      for (const { phase, click } of beat.events) {
        const time = timeAtPhase(beat, phase);
        if (click && time >= handedOver && time < until)
          clock.playAt(click.voice, time, click.gain);
      }
    }
    handedOver = Math.max(handedOver, until);
  }

  function handOver(until: number): void {
    queue(until);
    clock.flush();
  }

  function refill(reserve = RESERVE, wait = REFILL_EVERY): void {
    const now = clock.now();
    handedOver = Math.max(handedOver, now);
    handOver(now + reserve);
    timeline = timeline.filter((beat) => beat.end > now - HISTORY);
    const nextRefill = seconds(now + wait);
    if (runEnds && last.end <= nextRefill) clock.wakeAt(last.end, () => onEnd(last));
    else clock.wakeAt(nextRefill, refill);
  }

  function beatAt(time: number): TimedBeat {
    planThrough(time);
    return timeline[lastIndexWhere(timeline, (beat) => beat.end <= time) + 1] ?? last;
  }

  function replan(next: Performance): void {
    const committedUntil = clock.now() + COMMITTED;
    const committed = beatAt(committedUntil);
    const waits = holdsForGo(committed);
    if (committed.end <= committedUntil && !waits) return;
    performance = next;
    if (waits) return;
    const dropped = timeline.splice(timeline.indexOf(committed) + 1);
    const plannedUntil = last.end;
    last = committed;
    runEnds = false;
    const changed = dropped.find((beat) => !soundsAlike(beat, beatAt(beat.start)));
    const changesAt = changed?.start ?? plannedUntil;
    clock.revokeFrom(changesAt);
    handedOver = Math.min(handedOver, changesAt);
    // The next clicks go out first, so that mixing the whole reserve cannot make them late.
    handOver(committedUntil + COMMITTED);
    if (isDense(committed)) refill(DENSE_RESERVE, LULL);
    else refill();
  }

  startInTime(clock, begin);
  refill();
  return {
    replan,
    beatAt,
    lastCommitted: () => beatAt(clock.now() + COMMITTED),
    barAfter(bar) {
      const index = timeline.findLastIndex((beat) => beat.bar === bar);
      return (index >= 0 && timeline[index + 1]?.bar) || nextBar(bar, performance);
    },
    stepAfter: ({ cursor }) =>
      timeline.find(({ bar }) => bar.cursor.visit > cursor.visit)?.bar ??
      barAfterStep(last.bar, performance),
  };
}

function isDense({ events, start, end }: TimedBeat): boolean {
  return events.length > DENSE * (end - start);
}

function soundsAlike(one: TimedBeat, other: TimedBeat): boolean {
  return (
    one.end === other.end &&
    one.events.length === other.events.length &&
    one.events.every(({ phase, click }, at) => {
      const twin = other.events[at];
      return (
        phase === twin?.phase &&
        click?.voice === twin.click?.voice &&
        click?.gain === twin.click?.gain
      );
    })
  );
}

import type { Bar } from '@/lib/timing/bar';
import type { Place } from '@/lib/timing/beats';
import { barAfterStep } from '@/lib/timing/nextBar';
import type { Performance } from '@/lib/timing/performance';
import { beatAfter, timeAtPhase, timeBeat, type TimedBeat } from '@/lib/timing/timeBeat';
import { seconds, type Seconds } from '@/lib/timing/units';
import type { AudioClock } from '@/services/ports';

/** No edit changes what lies this close ahead. */
const COMMITTED = 0.1;
/** The output holds this much, so JavaScript can freeze for the reserve less one refill. */
const RESERVE = 2.8;
const REFILL_EVERY = 0.5;
/** Time for the first click to reach the output. */
const START_LEAD = 0.02;
/** Beats are kept this long after they end, for lights that run behind the sound. */
const HISTORY = 1;

/** One unbroken run of music, from Play until it ends or is cut. */
export interface Scheduler {
  /** Plays `performance` from the first beat that is not yet committed. */
  replan(performance: Performance): void;
  /** The beat at that time, or the nearest one if the run had not begun or is over. */
  beatAt(time: Seconds): TimedBeat;
  /** The last beat that no edit can reach any more. */
  lastCommitted(): TimedBeat;
  /** The bar that will follow the step of `bar`. A change that came too late does not count. */
  stepAfter(bar: Bar): Bar | undefined;
}

export function startScheduler(
  clock: AudioClock,
  from: Place,
  initial: Performance,
  onEnd: () => void,
): Scheduler {
  let performance = initial;
  let timeline: TimedBeat[];
  let last: TimedBeat;
  let musicEnds: boolean;
  /** Clicks before this time are with the output. */
  let handedOver: number;

  function begin(lead: number): void {
    const start = seconds(clock.now() + lead);
    last = timeBeat(from, start, performance);
    timeline = [last];
    musicEnds = false;
    handedOver = start;
    handOver(start + COMMITTED);
    if (clock.now() < start) return refill();
    // The first click missed its moment. Starting later is better than starting without it.
    clock.silence();
    begin(lead * 2);
  }

  function planThrough(time: number): void {
    while (!musicEnds && last.end <= time) {
      const next = beatAfter(last, performance);
      if (next) timeline.push((last = next));
      else musicEnds = true;
    }
  }

  function handOver(until: number): void {
    planThrough(until);
    for (const beat of timeline) {
      if (beat.end <= handedOver) continue;
      for (const { phase, voice, gain } of beat.clicks) {
        const time = timeAtPhase(beat, phase);
        if (time >= handedOver && time < until) clock.playAt(voice, time, gain);
      }
    }
    clock.flush();
    handedOver = Math.max(handedOver, until);
  }

  function refill(): void {
    const now = clock.now();
    handedOver = Math.max(handedOver, now);
    handOver(now + RESERVE);
    timeline = timeline.filter((beat) => beat.end > now - HISTORY);
    const nextRefill = seconds(now + REFILL_EVERY);
    if (musicEnds && last.end <= nextRefill) clock.wakeAt(last.end, onEnd);
    else clock.wakeAt(nextRefill, refill);
  }

  function beatAt(time: number): TimedBeat {
    planThrough(time);
    return timeline.find((beat) => time < beat.end) ?? last;
  }

  function replan(next: Performance): void {
    const committedUntil = clock.now() + COMMITTED;
    const committed = beatAt(committedUntil);
    if (committed.end <= committedUntil) return;
    performance = next;
    last = committed;
    timeline.length = timeline.indexOf(committed) + 1;
    musicEnds = false;
    clock.revokeFrom(committed.end);
    handedOver = Math.min(handedOver, committed.end);
    // The next clicks go out first, so that mixing the whole reserve cannot make them late.
    handOver(committedUntil + COMMITTED);
    refill();
  }

  begin(START_LEAD);
  return {
    replan,
    beatAt,
    lastCommitted: () => beatAt(clock.now() + COMMITTED),
    stepAfter: ({ cursor }) =>
      timeline.find(({ place }) => place.bar.cursor.visit > cursor.visit)?.place.bar ??
      barAfterStep(last.place.bar, performance),
  };
}

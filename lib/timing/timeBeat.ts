import { durationOf, nextPlace, tempoOf, type Place } from './beats';
import { clicksOf, type Click } from './clicks';
import type { Performance } from './performance';
import { seconds, type Bpm, type Seconds } from './units';

/** A beat on the audio clock. It lasts from `start` until just before `end`. */
export interface TimedBeat {
  readonly place: Place;
  readonly tempo: Bpm;
  readonly clicks: readonly Click[];
  readonly start: Seconds;
  readonly end: Seconds;
  /** What rounding took from `end`. The next beat adds it back, so error never builds up. */
  readonly remainder: number;
}

export function timeBeat(
  place: Place,
  start: Seconds,
  performance: Performance,
  remainder: number = 0,
): TimedBeat {
  const length = durationOf(place, performance.practice) + remainder;
  const end = seconds(start + length);
  return {
    place,
    tempo: tempoOf(place, performance.practice),
    clicks: clicksOf(place, performance),
    start,
    end,
    remainder: length - (end - start),
  };
}

/** Nothing, when the music is over. */
export function beatAfter(beat: TimedBeat, performance: Performance): TimedBeat | undefined {
  const place = nextPlace(beat.place, performance);
  return place && timeBeat(place, beat.end, performance, beat.remainder);
}

export function timeAtPhase({ start, end }: TimedBeat, phase: number): Seconds {
  return seconds(start + (end - start) * phase);
}

export function phaseAtTime({ start, end }: TimedBeat, time: Seconds): number {
  return (time - start) / (end - start);
}

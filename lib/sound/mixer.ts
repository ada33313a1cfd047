import type { Seconds } from '@/lib/timing/units';

import type { Voice } from './voices';
import type { Wave, Waves } from './waves';

/** No mix passes this level. */
const CEILING = 0.98;

/** Clicks this close are heard as one, so they share the headroom in proportion. */
const CHORD_SECONDS = 0.002;

/** A click rings until this many have followed it, which bounds the work for each frame. */
const POLYPHONY = 8;

export interface TimedClick {
  readonly voice: Voice;
  readonly time: Seconds;
  readonly gain: number;
}

/** A click as it will sound: its wave times `level`, from frame `start` up to frame `end`. */
export interface Stroke {
  readonly time: Seconds;
  readonly start: number;
  readonly end: number;
  readonly wave: Wave;
  readonly level: number;
}

export interface Instrument {
  readonly waves: Waves;
  readonly sampleRate: number;
}

/**
 * Turns clicks into strokes that cannot clip, together with the `earlier` ones. A click is turned
 * down as a whole to fit under what still rings, so nothing is distorted, and no level depends on
 * a click that is heard later.
 */
export function strike(
  clicks: readonly TimedClick[],
  earlier: readonly Stroke[],
  { waves, sampleRate }: Instrument,
): Stroke[] {
  const frameOf = (click?: TimedClick): number =>
    click ? Math.round(click.time * sampleRate) : Infinity;
  const strokes: Stroke[] = [];
  let previous = earlier;

  for (const chord of runsWithin(CHORD_SECONDS, clicks)) {
    const onset = frameOf(chord[0]);
    const ringing = ringingAt(onset, previous);
    let headroom = CEILING;
    for (const { wave, level, start } of ringing) headroom -= level * peakFrom(onset - start, wave);
    let wanted = 0;
    for (const { voice, gain } of chord) wanted += gain * peakFrom(0, waves[voice]);
    const scale = wanted > headroom ? Math.max(0, headroom / wanted) : 1;

    for (const click of chord) {
      const wave = waves[click.voice];
      const start = frameOf(click);
      const end = Math.min(start + wave.frames.length, frameOf(clicks[strokes.length + POLYPHONY]));
      const stroke = { time: click.time, start, end, wave, level: click.gain * scale };
      strokes.push(stroke);
      ringing.push(stroke);
    }
    previous = ringing;
  }
  return strokes;
}

/** Adds the strokes to `mix`, whose first frame is frame `from` of the clock. */
export function mixInto(mix: Float32Array, from: number, strokes: readonly Stroke[]): void {
  for (const { start, end, wave, level } of strokes) {
    const { frames } = wave;
    // `| 0` keeps the inner loop on integers, however large the clock's frame count grows.
    const offset = (start - from) | 0;
    const until = (end - from) | 0;
    for (let at = Math.max(0, offset); at < until; at++) {
      mix[at] = (mix[at] ?? 0) + level * (frames[at - offset] ?? 0);
    }
  }
}

/** The strokes that have not ended by `frame`. */
export function ringingAt(frame: number, strokes: readonly Stroke[]): Stroke[] {
  return strokes.filter((stroke) => stroke.end > frame);
}

export function endOf(strokes: readonly Stroke[]): number {
  return strokes.reduce((latest, stroke) => Math.max(latest, stroke.end), 0);
}

/** Splits a list that is in order of time into runs shorter than `span` seconds. */
export function runsWithin<T extends { readonly time: Seconds }>(
  span: number,
  items: readonly T[],
): T[][] {
  const runs: T[][] = [];
  let run: T[] = [];
  let until = -Infinity;
  for (const item of items) {
    if (item.time >= until) {
      until = item.time + span;
      run = [];
      runs.push(run);
    }
    run.push(item);
  }
  return runs;
}

function peakFrom(frame: number, { peaks }: Wave): number {
  return peaks[Math.max(0, frame)] ?? 0;
}

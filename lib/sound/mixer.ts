import type { NonEmpty } from '@/lib/lists';
import type { Seconds } from '@/lib/timing/units';

import type { Voice } from './voices';
import type { Instrument } from './waves';

/** No mix passes this level. */
const CEILING = 0.98;

/** Clicks this close are heard as one, so they share the headroom in proportion. */
const CHORD_SECONDS = 0.002;

/** A click rings until this many have followed it, which bounds the work for each frame. */
const POLYPHONY = 8;

/** Clicks are turned down by steps of half a decibel, so that the same few waves recur. */
const LEVEL_STEP = 10 ** (-0.5 / 20);

export interface TimedClick {
  readonly voice: Voice;
  readonly time: Seconds;
  readonly gain: number;
}

/** The clicks of one instant as they will sound: `wave`, from frame `start` up to frame `end`. */
export interface Stroke {
  readonly time: Seconds;
  readonly start: number;
  readonly end: number;
  readonly clicks: readonly TimedClick[];
  readonly level: number;
  readonly wave: Float32Array;
}

/**
 * Turns clicks into strokes that cannot clip, together with the `earlier` ones. A click is turned
 * down as a whole to fit under what still rings, so nothing is distorted, and no level depends on
 * a click that is heard later.
 */
export function strike(
  clicks: readonly TimedClick[],
  earlier: readonly Stroke[],
  { sampleRate, lengthOf, peakFrom, waveOf }: Instrument,
): Stroke[] {
  const frameOf = (click?: TimedClick): number =>
    click ? Math.round(click.time * sampleRate) : Infinity;
  const strokes: Stroke[] = [];
  let previous = earlier;
  let struck = 0;

  for (const chord of runsWithin(CHORD_SECONDS, clicks)) {
    const onset = frameOf(chord[0]);
    const ringing = ringingAt(onset, previous);
    let headroom = CEILING;
    for (const stroke of ringing) {
      headroom -= stroke.level * peakFrom(Math.max(0, onset - stroke.start), stroke.clicks);
    }
    const level = levelWithin(headroom / peakFrom(0, chord));

    for (const together of runsWithin(0, chord)) {
      const start = frameOf(together[0]);
      const end = Math.min(start + lengthOf(together), frameOf(clicks[struck + POLYPHONY]));
      struck += together.length;
      if (end <= start) continue;
      const wave = waveOf(together, level, end - start);
      const stroke = { time: together[0].time, start, end, clicks: together, level, wave };
      strokes.push(stroke);
      ringing.push(stroke);
    }
    previous = ringing;
  }
  return strokes;
}

/** Frames for the output, or for a file. */
type Mix = Float32Array | Int16Array;

/** Writes the strokes to `mix`, which is silent, and whose first frame is frame `from` of the clock. */
export function mixInto(mix: Mix, from: number, strokes: readonly Stroke[]): void {
  const to = from + mix.length;
  let silentFrom = from;
  for (const { start, end, wave } of strokes) {
    const first = Math.max(start, from);
    const until = Math.min(end, to);
    if (first >= until) continue;
    // Phones have no JIT, so adding is slow. Only what overlaps is added, and the rest is copied.
    const alone = Math.min(Math.max(silentFrom, first), until);
    add(wave.subarray(first - start, alone - start), mix.subarray(first - from));
    mix.set(wave.subarray(alone - start, until - start), alone - from);
    silentFrom = Math.max(silentFrom, until);
  }
}

/** The strokes that have not ended by `frame`. */
export function ringingAt(frame: number, strokes: readonly Stroke[]): Stroke[] {
  return strokes.filter((stroke) => stroke.end > frame);
}

export function endOf(strokes: readonly Stroke[]): number {
  return strokes.reduce((latest, stroke) => Math.max(latest, stroke.end), 0);
}

/** Splits a list that is in order of time into runs of at most `span` seconds. */
export function runsWithin<T extends { readonly time: Seconds }>(
  span: number,
  items: readonly T[],
): NonEmpty<T>[] {
  const runs: NonEmpty<T>[] = [];
  let run: [T, ...T[]] | undefined;
  for (const item of items) {
    if (run && item.time <= run[0].time + span) run.push(item);
    else runs.push((run = [item]));
  }
  return runs;
}

function levelWithin(limit: number): number {
  if (limit >= 1) return 1;
  return limit > 0 ? LEVEL_STEP ** Math.ceil(Math.log(limit) / Math.log(LEVEL_STEP)) : 0;
}

function add(frames: Float32Array, mix: Mix): void {
  for (let at = frames.length - 1; at >= 0; at--) (mix[at] as number) += frames[at] as number;
}

import { BPM } from '@/lib/model/limits';
import { clamp } from '@/lib/numbers';

/** Times in milliseconds, oldest first. */
export interface Taps {
  /** One for each beat of the tempo being kept: without stray taps, and with missed ones. */
  readonly beats: readonly number[];
  /** The last few taps as they came, in which a new tempo shows. */
  readonly latest: readonly number[];
}

export const NO_TAPS: Taps = { beats: [], latest: [] };

const MINUTE_MS = 60_000;
/** The slowest tempo, tapped late. */
const LONGEST_BEAT_MS = 1.2 * (MINUTE_MS / BPM.min);
/** A finger that bounces: twice as fast as the fastest tempo. */
const BOUNCE_MS = MINUTE_MS / BPM.max / 2;
/** Longer than the gap that one missed tap leaves. */
const PAUSE_BEATS = 2.5;
const BEATS_KEPT = 12;
/** Three would not do: one stray tap halfway through a beat leaves three evenly spaced. */
const TAPS_FOR_NEW_TEMPO = 4;
/** How far from its beat a tap may land: a share of the beat, but at least a hand's own error. */
const LEEWAY = { share: 0.15, leastMs: 50 };

export function withTap(taps: Taps, atMs: number): Taps {
  const restart = { beats: [atMs], latest: [atMs] };
  const gap = atMs - (taps.latest.at(-1) ?? Infinity);
  if (gap < 0) return restart;
  if (gap < BOUNCE_MS) return taps;

  const latest = [...taps.latest, atMs].slice(-TAPS_FOR_NEW_TEMPO);
  const beatMs = beatLength(taps.beats);
  if (beatMs === undefined) return gap > LONGEST_BEAT_MS ? restart : { beats: latest, latest };

  const added = beatsUpTo(atMs, lastBeatOf(taps.beats, beatMs), beatMs);
  const offBeat = added.length === 0;
  if (offBeat && gap > Math.min(PAUSE_BEATS * beatMs, LONGEST_BEAT_MS)) return restart;

  const lostTheBeat = offBeat && Math.max(...taps.beats) <= Math.min(...latest);
  if (isSteady(latest) && (lostTheBeat || pullsAway(latest, beatMs))) {
    return { beats: latest, latest };
  }
  return { beats: [...taps.beats, ...added].slice(-BEATS_KEPT), latest };
}

/** A whole tempo within the app's range, from the second tap on. */
export function tappedBpm({ beats }: Taps): number | undefined {
  const beatMs = beatLength(beats);
  return beatMs === undefined ? undefined : clamp(Math.round(MINUTE_MS / beatMs), BPM);
}

/** The median over every pair of beats (Theil–Sen), which one badly placed tap cannot move. */
function beatLength(beats: readonly number[]): number | undefined {
  const lengths = beats.flatMap((from, index) =>
    beats.slice(index + 1).map((to, between) => (to - from) / (between + 1)),
  );
  return median(lengths);
}

/** Where the last three beats put the last one, so that one badly placed tap misleads no other. */
function lastBeatOf(beats: readonly number[], beatMs: number): number {
  const newestFirst = beats.slice(-3).reverse();
  return median(newestFirst.map((beat, age) => beat + age * beatMs)) ?? 0;
}

/** The beats that a tap adds: its own, a missed one before it too, or none if it is off the beat. */
function beatsUpTo(atMs: number, lastBeat: number, beatMs: number): number[] {
  const gap = atMs - lastBeat;
  if (isOneBeat(gap, beatMs)) return [atMs];
  return isOneBeat(gap - beatMs, beatMs) ? [atMs - gap / 2, atMs] : [];
}

function isSteady(latest: readonly number[]): boolean {
  const beatMs = beatLength(latest);
  if (beatMs === undefined || latest.length < TAPS_FOR_NEW_TEMPO) return false;
  return gapsOf(latest).every((gap) => isOneBeat(gap, beatMs));
}

/** A small change of tempo: each tap passes for a beat, but all are early or all are late. */
function pullsAway(latest: readonly number[], beatMs: number): boolean {
  const errors = gapsOf(latest).map((gap) => gap - beatMs);
  const least = leewayMs(beatMs) / errors.length;
  return errors.every((error) => error > least) || errors.every((error) => error < -least);
}

function isOneBeat(gap: number, beatMs: number): boolean {
  return Math.abs(gap - beatMs) <= leewayMs(beatMs);
}

function leewayMs(beatMs: number): number {
  return Math.max(LEEWAY.share * beatMs, LEEWAY.leastMs);
}

function gapsOf(times: readonly number[]): number[] {
  return times.slice(1).map((time, index) => time - (times[index] ?? time));
}

function median(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

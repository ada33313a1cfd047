import * as v from 'valibot';

import { clamp, roundTo } from '@/lib/numbers';

import { gridSchema, GROUPS_MUST_FIT, groupsFit, plainGrid, signatureOf } from './grid';
import { BPM, BPM_DECIMALS } from './limits';
import { tidyName } from './name';
import { newRecord, recordSchema, type Mint } from './record';
import { numberWithin } from './schemas';
import { curveSchema, LINEAR, pulseSchema } from './tempo';

export const PATTERN_VERSION = 2;

const FIRST_RAMP_CHANGE = 20;

export const patternSchema = v.pipe(
  v.object({
    version: v.literal(PATTERN_VERSION),
    ...recordSchema.entries,
    ...gridSchema.entries,
    baseBpm: numberWithin(BPM),
    rampEnabled: v.boolean(),
    rampStartBpm: numberWithin(BPM),
    rampEndBpm: numberWithin(BPM),
    ...curveSchema.entries,
    /** Absent: BPM counts the beat. */
    pulse: v.optional(pulseSchema),
  }),
  v.check((pattern) => groupsFit(pattern), GROUPS_MUST_FIT),
);

/** A grid in the Library, with a name and a tempo. */
export type Pattern = v.InferOutput<typeof patternSchema>;

export type FindPattern = (id: string) => Pattern | undefined;

/** An unnamed bar of 4/4. */
export function newPattern(mint: Mint, baseBpm: number): Pattern {
  return {
    version: PATTERN_VERSION,
    ...newRecord(mint, ''),
    ...plainGrid([4], 4),
    baseBpm,
    rampEnabled: false,
    rampStartBpm: baseBpm,
    rampEndBpm: baseBpm,
    ...LINEAR,
  };
}

/** A pattern with a blank name goes by its time signature. */
export function patternName(pattern: Pattern): string {
  return tidyName(pattern.name, signatureOf(pattern));
}

/** The tempo of the first beat. */
export function startBpm({ rampEnabled, rampStartBpm, baseBpm }: Pattern): number {
  return rampEnabled ? rampStartBpm : baseBpm;
}

/** A ramp that is on moves with the tempo, and keeps its size as far as the limits allow. */
export function withStartBpm(pattern: Pattern, bpm: number): Pattern {
  if (!pattern.rampEnabled) return { ...pattern, baseBpm: bpm };
  const end = roundTo(bpm + pattern.rampEndBpm - pattern.rampStartBpm, BPM_DECIMALS);
  return { ...pattern, baseBpm: bpm, rampStartBpm: bpm, rampEndBpm: clamp(end, BPM) };
}

/** A ramp that was never shaped sets out from the base tempo; a shaped one comes back as it was. */
export function withRampEnabled(pattern: Pattern, rampEnabled: boolean): Pattern {
  const { baseBpm, rampStartBpm, rampEndBpm } = pattern;
  const asOffered = rampStartBpm === baseBpm && rampEndBpm === firstRampEnd(baseBpm);
  if (rampStartBpm !== rampEndBpm && !asOffered) return { ...pattern, rampEnabled };
  const end = rampEnabled ? firstRampEnd(baseBpm) : baseBpm;
  return { ...pattern, rampEnabled, rampStartBpm: baseBpm, rampEndBpm: end };
}

/** An end far enough from the start for a new curve to be seen and heard. */
export function firstRampEnd(startBpm: number): number {
  const faster = Math.round(startBpm) + FIRST_RAMP_CHANGE;
  return faster <= BPM.max ? faster : Math.round(startBpm) - FIRST_RAMP_CHANGE;
}

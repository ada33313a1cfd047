import { z } from 'zod';

import { times } from '@/lib/lists';
import { sum } from '@/lib/numbers';

import { beatSchema, newBeat } from './beat';
import { curveSchema, LINEAR } from './curve';
import { layerSchema } from './layer';
import { BEATS, BPM, MAX_LAYERS } from './limits';
import { tidyName } from './name';
import { newRecord, numberWithin, recordSchema, type Mint } from './record';

export const BEAT_UNITS = [2, 4, 8, 16] as const;
/** The notes that BPM can count, as fractions of a whole note. */
export const PULSES = ['1/16', '1/8', '3/16', '1/4', '3/8', '1/2', '3/4'] as const;

export type BeatUnit = (typeof BEAT_UNITS)[number];
export type Pulse = (typeof PULSES)[number];

export const patternSchema = recordSchema.extend({
  beatUnit: z.literal(BEAT_UNITS),
  baseBpm: numberWithin(BPM),
  rampEnabled: z.boolean(),
  rampStartBpm: numberWithin(BPM),
  rampEndBpm: numberWithin(BPM),
  ...curveSchema.shape,
  beats: z.array(beatSchema).min(BEATS.min).max(BEATS.max),
  pulse: z.enum(PULSES).optional(),
  groups: z.array(numberWithin(BEATS).int()).max(BEATS.max).optional(),
  layers: z.array(layerSchema).max(MAX_LAYERS).optional(),
});

export type Pattern = z.infer<typeof patternSchema>;

/** An unnamed bar of 4/4. */
export function newPattern(mint: Mint, baseBpm: number): Pattern {
  return {
    ...newRecord(mint, ''),
    beatUnit: 4,
    baseBpm,
    rampEnabled: false,
    rampStartBpm: baseBpm,
    rampEndBpm: baseBpm,
    ...LINEAR,
    beats: times(4, (index) => newBeat(mint, index === 0 ? 'strong' : 'normal')),
  };
}

/** The sizes of the bar's groups. Without groups that add up to it, the bar is one group. */
export function groupsOf({ groups, beats }: Pattern): readonly number[] {
  return groups && sum(groups) === beats.length ? groups : [beats.length];
}

/** "7/8" */
export function signatureOf({ beats, beatUnit }: Pattern): string {
  return `${beats.length}/${beatUnit}`;
}

/** A pattern with a blank name goes by its time signature. */
export function patternName(pattern: Pattern): string {
  return tidyName(pattern.name, signatureOf(pattern));
}

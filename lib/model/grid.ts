import * as v from 'valibot';

import { cached } from '@/lib/cached';
import { times } from '@/lib/lists';
import { sum } from '@/lib/numbers';

import { accentSchema, beatSchema, isPlainBeat, plainBeat, type Accent, type Beat } from './beat';
import { layerSchema } from './layer';
import { BEAT_UNIT, BEATS, LILT_PERCENT, LONG_BEAT, MAX_LAYERS, SWING_PERCENT } from './limits';
import { integerWithin, listOf, numberWithin } from './schemas';

export const gridSchema = v.object({
  beatUnit: integerWithin(BEAT_UNIT),
  /** Sizes that add up to the beats. A bar without grouping is one group. */
  groups: listOf(integerWithin(BEATS), BEATS),
  beats: listOf(beatSchema, BEATS),
  layers: v.optional(listOf(layerSchema, { max: MAX_LAYERS })),
  /** The percentage of each pair of subdivisions that its first takes. */
  swing: v.optional(numberWithin(SWING_PERCENT)),
  /** The percentage of each group of three that its first beat takes. */
  lilt: v.optional(numberWithin(LILT_PERCENT)),
  /** How long a group of three lasts against a group of two. */
  longBeat: v.optional(numberWithin(LONG_BEAT)),
});

/** The rhythm of up to 20 beats, without a name or a tempo. */
export type Grid = v.InferOutput<typeof gridSchema>;

export const GROUPS_MUST_FIT = `The groups must add up to the beats, ${BEATS.max} at most`;

export function groupsFit({ groups, beats }: Grid): boolean {
  return sum(groups) === beats.length && beats.length <= BEATS.max;
}

/** The first beat is strong. Each further group opens normal, as does each beat of a lone group. */
export function accentsOfGroups(groups: readonly number[]): Accent[] {
  const between = groups.length > 1 ? 'none' : 'normal';
  return groups.flatMap((size, group): Accent[] => [
    group === 0 ? 'strong' : 'normal',
    ...times<Accent>(size - 1, () => between),
  ]);
}

/** The thousands of bars of a long piece share a few of these. */
const beatsByGroups = new Map<string, readonly Beat[]>();

function plainBeats(groups: readonly number[]): readonly Beat[] {
  const key = groups.join();
  const beats = beatsByGroups.get(key) ?? accentsOfGroups(groups).map(plainBeat);
  beatsByGroups.set(key, beats);
  return beats;
}

/** A grid whose accents follow from its groups. */
export function plainGrid(groups: readonly number[], beatUnit: number): Grid {
  return { beatUnit, groups, beats: plainBeats(groups) };
}

/** The rhythm alone, as of a pattern that a step is to own. */
export function gridOf({ beatUnit, groups, beats, layers, swing, lilt, longBeat }: Grid): Grid {
  return { beatUnit, groups, beats, layers, swing, lilt, longBeat };
}

/** "7/8" */
export function signatureOf({ beats, beatUnit }: Grid): string {
  return `${beats.length}/${beatUnit}`;
}

/** A sequence can own thousands of grids, so each is stored without its default values. */
export type ShortGrid = Omit<Grid, 'beats'> & { readonly beats?: readonly (Beat | Accent)[] };

export function shortGrid(grid: Grid): ShortGrid {
  const beats = shortBeats(grid.beats);
  const followGroups = plainBeats(grid.groups).every(({ accent }, at) => accent === beats[at]);
  return { ...gridOf(grid), beats: followGroups ? undefined : beats };
}

const shortBeats = cached((beats: readonly Beat[]) =>
  beats.map((beat) => (isPlainBeat(beat) ? beat.accent : beat)),
);

const plainBeatSchema = v.pipe(accentSchema, v.transform(plainBeat));
const shortBeatSchema = v.lazy((beat) => (typeof beat === 'string' ? plainBeatSchema : beatSchema));

export const shortGridSchema = v.pipe(
  v.object({ ...gridSchema.entries, beats: v.optional(listOf(shortBeatSchema, BEATS)) }),
  v.transform((short): Grid => ({
    ...short,
    beats: short.beats ?? plainBeats(short.groups),
  })),
  v.check(groupsFit, GROUPS_MUST_FIT),
);

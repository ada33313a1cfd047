import * as v from 'valibot';

import { resize, updateAt } from '@/lib/lists';
import { clamp } from '@/lib/numbers';

import { BEATS, HOLD, HOLD_STEP, SUBDIVISIONS } from './limits';
import { integerWithin, listOf, numberWithin } from './schemas';

/** In the order that a tap cycles through them. */
export const ACCENTS = ['none', 'normal', 'strong', 'muted'] as const;
export const SOUNDS = ['click', 'wood', 'high'] as const;
/** The movements of the hand that keep a tāla. */
export const KRIYAS = ['clap', 'wave', 'finger'] as const;

export type Accent = (typeof ACCENTS)[number];
export type AudibleAccent = Exclude<Accent, 'muted'>;
export type Sound = (typeof SOUNDS)[number];
export type Kriya = (typeof KRIYAS)[number];

export const accentSchema = v.picklist(ACCENTS);

export const beatSchema = v.pipe(
  v.object({
    accent: accentSchema,
    subdivisions: integerWithin(SUBDIVISIONS),
    subAccents: listOf(accentSchema),
    /** Remembers that subdivision 1 was set apart while the beat's accent happens to match it. */
    firstSetApart: v.optional(v.boolean()),
    /** The beats that the subdivisions spread over, this one included. */
    spread: v.optional(integerWithin(BEATS)),
    /** For each subdivision, the notes that it is divided into again. */
    splits: v.optional(listOf(integerWithin(SUBDIVISIONS), SUBDIVISIONS)),
    /** Absent means "Auto": the settings choose by accent. */
    sound: v.optional(v.picklist(SOUNDS)),
    /** A fermata: a factor on the beat's length, or a wait for Go. */
    hold: v.optional(
      v.union([v.pipe(numberWithin(HOLD), v.multipleOf(HOLD_STEP)), v.literal('cue')]),
    ),
    kriya: v.optional(v.picklist(KRIYAS)),
  }),
  v.forward(
    v.check(
      (beat) => beat.subAccents.length === beat.subdivisions,
      'Each subdivision needs one accent',
    ),
    ['subAccents'],
  ),
);

export type Beat = v.InferOutput<typeof beatSchema>;

export function plainBeat(accent: Accent): Beat {
  return { accent, subdivisions: 1, subAccents: [accent] };
}

/** Whether the beat has nothing but an accent. */
export function isPlainBeat({ accent, subdivisions, subAccents, ...extras }: Beat): boolean {
  const hasExtras = Object.values(extras).some((extra) => extra !== undefined);
  return subdivisions === 1 && subAccents[0] === accent && !hasExtras;
}

export function accentAfter(accent: Accent): Accent {
  return ACCENTS[ACCENTS.indexOf(accent) + 1] ?? ACCENTS[0];
}

/** Subdivision 1 follows the beat's accent until it is set apart. An undivided beat always does. */
function isFirstSetApart({ accent, subAccents, firstSetApart = false }: Beat): boolean {
  return subAccents.length > 1 && (firstSetApart || subAccents[0] !== accent);
}

/** The accent that each subdivision sounds with, unless the whole beat is muted. */
export function subAccentsOf({ accent, subAccents }: Beat): readonly Accent[] {
  return subAccents.length > 1 ? subAccents : [accent];
}

export function withAccent(beat: Beat, accent: Accent): Beat {
  return isFirstSetApart(beat)
    ? { ...beat, accent, firstSetApart: beat.subAccents[0] === accent || undefined }
    : withSubAccent({ ...beat, accent }, 0, accent);
}

/** The one subdivision of an undivided beat is the beat itself. */
export function withSubAccent(beat: Beat, index: number, accent: Accent): Beat {
  return {
    ...beat,
    accent: beat.subdivisions > 1 ? beat.accent : accent,
    subAccents: updateAt(beat.subAccents, index, () => accent),
    firstSetApart: index === 0 ? undefined : beat.firstSetApart,
  };
}

export function withSubdivisions(beat: Beat, count: number): Beat {
  const subdivisions = clamp(Math.round(count), SUBDIVISIONS);
  if (subdivisions === 1) {
    return { ...beat, ...plainBeat(beat.accent), firstSetApart: undefined, splits: undefined };
  }
  const subAccents = resize<Accent>(subAccentsOf(beat), subdivisions, () => 'none');
  const resized = { ...beat, subdivisions, subAccents };
  return withSplits(resized, splitsOf(resized));
}

/** The notes that each subdivision is played as. */
export function splitsOf({ splits = [], subdivisions }: Beat): number[] {
  return resize(splits, subdivisions, () => 1);
}

/** Divides one subdivision again. */
export function withSplit(beat: Beat, index: number, count: number): Beat {
  const notes = clamp(Math.round(count), SUBDIVISIONS);
  return withSplits(
    beat,
    updateAt(splitsOf(beat), index, () => notes),
  );
}

function withSplits(beat: Beat, splits: readonly number[]): Beat {
  return { ...beat, splits: splits.some((notes) => notes > 1) ? splits : undefined };
}

export function withHold(beat: Beat, wanted: number | 'cue'): Beat {
  const hold = wanted === 'cue' ? wanted : clamp(Math.round(wanted / HOLD_STEP) * HOLD_STEP, HOLD);
  return { ...beat, hold: hold === 1 ? undefined : hold };
}

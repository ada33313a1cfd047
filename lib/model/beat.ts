import * as v from 'valibot';

import { resize, updateAt } from '@/lib/lists';
import { clamp } from '@/lib/numbers';

import { BEATS, HOLD, HOLD_STEP, SUBDIVISIONS } from './limits';
import { integerWithin, listOf, numberWithin } from './record';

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

export function accentAfter(accent: Accent): Accent {
  return ACCENTS[ACCENTS.indexOf(accent) + 1] ?? ACCENTS[0];
}

/** Subdivision 1 follows the beat's accent until it is set apart. */
export function withAccent(beat: Beat, accent: Accent): Beat {
  const [first] = beat.subAccents;
  const follows = first === beat.accent && !beat.firstSetApart;
  return follows
    ? withSubAccent({ ...beat, accent }, 0, accent)
    : { ...beat, accent, firstSetApart: first === accent || undefined };
}

export function withSubAccent(beat: Beat, index: number, accent: Accent): Beat {
  return {
    ...beat,
    subAccents: updateAt(beat.subAccents, index, () => accent),
    firstSetApart: index === 0 ? undefined : beat.firstSetApart,
  };
}

export function withSubdivisions(beat: Beat, count: number): Beat {
  const subdivisions = clamp(Math.round(count), SUBDIVISIONS);
  return { ...beat, subdivisions, subAccents: resize(beat.subAccents, subdivisions, () => 'none') };
}

export function withHold(beat: Beat, wanted: number | 'cue'): Beat {
  const hold = wanted === 'cue' ? wanted : clamp(Math.round(wanted / HOLD_STEP) * HOLD_STEP, HOLD);
  return { ...beat, hold: hold === 1 ? undefined : hold };
}

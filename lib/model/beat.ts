import { z } from 'zod';

import { resize, updateAt } from '@/lib/lists';
import { clamp } from '@/lib/numbers';

import { HOLD, HOLD_STEP, SUBDIVISIONS } from './limits';
import { idSchema, numberWithin, type Mint } from './record';

/** In the order that a tap cycles through them. */
export const ACCENTS = ['none', 'normal', 'strong', 'muted'] as const;
export const SOUNDS = ['click', 'wood', 'high'] as const;
export const MARKS = ['clap', 'wave', 'finger'] as const;

export type Accent = (typeof ACCENTS)[number];
export type AudibleAccent = Exclude<Accent, 'muted'>;
export type Sound = (typeof SOUNDS)[number];
export type Mark = (typeof MARKS)[number];

export const beatSchema = z
  .object({
    id: idSchema,
    accent: z.enum(ACCENTS),
    subdivisions: numberWithin(SUBDIVISIONS).int(),
    subAccents: z.array(z.enum(ACCENTS)),
    /** Remembers that subdivision 1 was set apart while the beat's accent happens to match it. */
    firstSetApart: z.boolean().optional(),
    /** Absent means "Auto": the settings choose by accent. */
    sound: z.enum(SOUNDS).optional(),
    hold: numberWithin(HOLD).multipleOf(HOLD_STEP).optional(),
    mark: z.enum(MARKS).optional(),
  })
  .refine((beat) => beat.subAccents.length === beat.subdivisions, {
    path: ['subAccents'],
    error: 'Each subdivision needs one accent',
  });

export type Beat = z.infer<typeof beatSchema>;

export function newBeat(mint: Mint, accent: Accent): Beat {
  return { id: mint.id(), accent, subdivisions: 1, subAccents: [accent] };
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

export function withHold(beat: Beat, factor: number): Beat {
  const hold = clamp(Math.round(factor / HOLD_STEP) * HOLD_STEP, HOLD);
  return { ...beat, hold: hold === 1 ? undefined : hold };
}

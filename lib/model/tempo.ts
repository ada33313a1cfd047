import * as v from 'valibot';

import { times } from '@/lib/lists';

import { BEAT_UNIT, BPM, REPEATS, TENSION } from './limits';
import { beatPulse, pulseLength, PULSES, type Pulse } from './pulse';
import { integerWithin, numberWithin } from './schemas';

export const CURVE_TYPES = ['linear', 'easeIn', 'easeOut', 'sCurve', 'custom'] as const;

export const curveSchema = v.object({
  curveType: v.picklist(CURVE_TYPES),
  curveTension: numberWithin(TENSION),
});

export type Curve = v.InferOutput<typeof curveSchema>;
export type CurveType = Curve['curveType'];

export const LINEAR: Curve = { curveType: 'linear', curveTension: 0 };

export const pulseSchema = v.picklist<Pulse[], string>(
  [...PULSES, ...times(BEAT_UNIT.max, (index) => beatPulse(index + 1))],
  'This is not a note that a tempo can count',
);

export const TUPLETS = [2, 3, 4, 5, 6, 7, 8, 9] as const;

const noteSchema = v.object({
  value: v.picklist(PULSES),
  tuplet: v.optional(v.picklist(TUPLETS)),
});

/** The `old` note lasted as long as the `new` one now does. */
const modulationSchema = v.object({ old: noteSchema, new: noteSchema });

export type Note = v.InferOutput<typeof noteSchema>;
export type Modulation = v.InferOutput<typeof modulationSchema>;

export const tempoMarkSchema = v.object({
  /** Within the step, both from 0. `beat` runs through the whole bar, and can be a fraction. */
  at: v.object({
    bar: integerWithin({ min: 0, max: REPEATS.max - 1 }),
    beat: v.pipe(v.number(), v.finite(), v.minValue(0)),
  }),
  /** Absent: the tempo reached. */
  start: v.optional(
    v.union([numberWithin(BPM), v.picklist(['aTempo', 'tempoPrimo']), modulationSchema]),
  ),
  /** Absent: the pulse in force. With `own`, each grid counts its pattern's pulse or its beat. */
  pulse: v.optional(v.union([pulseSchema, v.literal('own')])),
  ramp: v.optional(v.object({ ...curveSchema.entries, toBpm: numberWithin(BPM) })),
});

/** Holds until the next mark, or the next link at its pattern's tempo. */
export type TempoMark = v.InferOutput<typeof tempoMarkSchema>;

/** Where a step begins. */
export const STEP_START: TempoMark['at'] = { bar: 0, beat: 0 };

/** Negative if `one` comes first. */
export function compareAt(one: TempoMark['at'], other: TempoMark['at']): number {
  return one.bar - other.bar || one.beat - other.beat;
}

/** The factor on the tempo. */
export function modulationRatio(modulation: Modulation): number {
  return noteLength(modulation.new) / noteLength(modulation.old);
}

/** Three take the time of two, five to seven that of four, and two or four that of three. */
function noteLength({ value, tuplet }: Note): number {
  const inTimeOf = { 2: 3, 3: 2, 4: 3, 5: 4, 6: 4, 7: 4, 8: 6, 9: 8 };
  return pulseLength(value) * (tuplet ? inTimeOf[tuplet] / tuplet : 1);
}

import type { Accent, Kriya } from '@/lib/model/beat';
import type { Pattern } from '@/lib/model/pattern';
import type { BarParts } from '@/lib/notation/splitBar';

/** The beats that carry each accent or kriya, counted from 1 through the whole bar. */
export type BeatsBy<Kind extends string> = Readonly<Partial<Record<Kind, readonly number[]>>>;

export type Pace = Pick<Pattern, 'beatUnit' | 'baseBpm' | 'pulse'>;

export interface PresetBar {
  readonly parts: BarParts;
  /** Other beats are unaccented. Absent: each group opens on a stress. */
  readonly accents?: BeatsBy<Accent>;
  readonly kriyas?: BeatsBy<Kriya>;
  /** The pulses of a polyrhythm laid over the bar. */
  readonly crossPulses?: number;
  readonly repeats?: number;
}

export interface Preset {
  /** No two presets share one. */
  readonly name: string;
  /** "8 beats · 4+2+2" */
  readonly summary: string;
  readonly pace: Pace;
  readonly bars: readonly PresetBar[];
}

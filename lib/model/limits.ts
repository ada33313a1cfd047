import type { Limits } from '@/lib/numbers';

export const BPM: Limits = { min: 20, max: 400 };
export const DEFAULT_BPM = 120;
export const BPM_DECIMALS = 2;
export const BEATS: Limits = { min: 1, max: 20 };
export const BEAT_UNIT: Limits = { min: 1, max: 64 };
export const SUBDIVISIONS: Limits = { min: 1, max: 9 };
export const TENSION: Limits = { min: -1, max: 1 };
export const HOLD: Limits = { min: 1, max: 8 };
export const HOLD_STEP = 0.5;
export const SWING_PERCENT: Limits = { min: 50, max: 75 };
export const LILT_PERCENT: Limits = { min: 100 / 3, max: 50 };
export const LONG_BEAT: Limits = { min: 1.25, max: 1.75 };
export const LAYER_HITS: Limits = { min: 1, max: 20 };
export const MAX_LAYERS = 3;
export const REPEATS: Limits = { min: 1, max: 99 };
export const PASSES: Limits = { min: 1, max: 99 };
export const MAX_STEPS = 2000;
export const BAR_NUMBER: Limits = { min: 0, max: 999_999 };
export const MAX_NAME_LENGTH = 40;
/** Android cannot read a longer value back from storage. */
export const MAX_STORED_LENGTH = 640_000;
export const COUNT_IN_BARS: Limits = { min: 0, max: 2 };
export const VOLUME: Limits = { min: 0, max: 1 };
export const LIGHT_DELAY_MS: Limits = { min: 0, max: 500 };
export const SPEED_PERCENT: Limits = { min: 25, max: 200 };
export const TRAINER_STEP: Limits = { min: 0.1, max: 100 };
/** Bars or passes that a trainer counts before it changes anything. */
export const TRAINER_COUNT: Limits = { min: 1, max: 99 };

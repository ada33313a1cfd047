import * as v from 'valibot';

import { SOUNDS } from './beat';
import { BPM, COUNT_IN_BARS, DEFAULT_BPM, LIGHT_DELAY_MS, VOLUME } from './limits';
import { integerWithin, numberWithin } from './schemas';

export const SETTINGS_VERSION = 1;

const sound = v.picklist(SOUNDS);

export const settingsSchema = v.object({
  version: v.literal(SETTINGS_VERSION),
  defaultBpm: v.optional(numberWithin(BPM), DEFAULT_BPM),
  /** Absent until it is changed: the quick click then follows the default. */
  quickClickBpm: v.optional(numberWithin(BPM)),
  countInBars: v.optional(integerWithin(COUNT_IN_BARS), 0),
  keepAwake: v.optional(v.boolean(), true),
  flash: v.optional(v.boolean(), false),
  haptics: v.optional(v.boolean(), false),
  /** Absent until it is chosen: the ball then shows unless the system asks for less motion. */
  ball: v.optional(v.boolean()),
  volume: v.optional(numberWithin(VOLUME), 0.8),
  soundByAccent: v.optional(
    v.object({
      strong: v.optional(sound, 'high'),
      normal: v.optional(sound, 'click'),
      none: v.optional(sound, 'click'),
    }),
    {},
  ),
  /** How long lights and haptics wait for sound that arrives late, as over Bluetooth. */
  lightDelayMs: v.optional(numberWithin(LIGHT_DELAY_MS), 0),
  mixWithOthers: v.optional(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, { version: SETTINGS_VERSION });

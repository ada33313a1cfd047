import { z } from 'zod';

import { SOUNDS } from './beat';
import { BPM, COUNT_IN_BARS, LIGHT_DELAY_MS, VOLUME } from './limits';
import { FORMAT_VERSION, numberWithin } from './record';

const sound = z.enum(SOUNDS);

export const settingsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  defaultBpm: numberWithin(BPM).default(120),
  countInBars: numberWithin(COUNT_IN_BARS).int().default(0),
  keepAwake: z.boolean().default(true),
  flash: z.boolean().default(false),
  haptics: z.boolean().default(false),
  volume: numberWithin(VOLUME).default(0.8),
  soundByAccent: z
    .object({
      strong: sound.default('high'),
      normal: sound.default('click'),
      none: sound.default('click'),
    })
    .prefault({}),
  /** How long lights and haptics wait for sound that arrives late, as over Bluetooth. */
  lightDelayMs: numberWithin(LIGHT_DELAY_MS).default(0),
  mixWithOthers: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({ version: FORMAT_VERSION });

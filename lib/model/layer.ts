import { z } from 'zod';

import { resize } from '@/lib/lists';
import { clamp } from '@/lib/numbers';

import { ACCENTS, SOUNDS, type Sound } from './beat';
import { LAYER_PULSES } from './limits';
import { idSchema, type Mint } from './record';

export const LAYER_KINDS = ['polyrhythm', 'polymetre'] as const;

export const layerSchema = z.object({
  id: idSchema,
  kind: z.enum(LAYER_KINDS),
  accents: z.array(z.enum(ACCENTS)).min(LAYER_PULSES.min).max(LAYER_PULSES.max),
  sound: z.enum(SOUNDS),
  muted: z.boolean(),
});

export type Layer = z.infer<typeof layerSchema>;

export function newLayer(mint: Mint, pulses: number, sound: Sound): Layer {
  return withPulseCount(
    { id: mint.id(), kind: 'polyrhythm', accents: ['strong'], sound, muted: false },
    pulses,
  );
}

export function withPulseCount(layer: Layer, count: number): Layer {
  const pulses = clamp(Math.round(count), LAYER_PULSES);
  return { ...layer, accents: resize(layer.accents, pulses, () => 'normal') };
}

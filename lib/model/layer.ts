import * as v from 'valibot';

import { resize } from '@/lib/lists';
import { clamp } from '@/lib/numbers';

import { accentSchema, SOUNDS, type Sound } from './beat';
import { LAYER_HITS } from './limits';
import { listOf } from './schemas';

export const LAYER_KINDS = ['polyrhythm', 'polymetre'] as const;

export const layerSchema = v.object({
  kind: v.picklist(LAYER_KINDS),
  /** One for each hit. */
  accents: listOf(accentSchema, LAYER_HITS),
  sound: v.picklist(SOUNDS),
  muted: v.boolean(),
});

export type Layer = v.InferOutput<typeof layerSchema>;

export function newLayer(hits: number, sound: Sound): Layer {
  return withHitCount({ kind: 'polyrhythm', accents: ['strong'], sound, muted: false }, hits);
}

export function withHitCount(layer: Layer, count: number): Layer {
  const hits = clamp(Math.round(count), LAYER_HITS);
  return { ...layer, accents: resize(layer.accents, hits, () => 'normal') };
}

import { times } from '@/lib/lists';
import type { Layer } from '@/lib/model/layer';

import type { Place } from './beats';

/** One of a layer's pulses. `phase` runs through a beat from 0 towards 1. */
interface LayerPulse {
  readonly pulse: number;
  readonly phase: number;
}

/** Placing pulses by phase is what makes a polyrhythm follow tempo curves and holds. */
export function pulsesWithin(place: Place, layer: Layer): LayerPulse[] {
  if (layer.kind === 'polymetre') return [{ pulse: pulseAt(place, layer, 0), phase: 0 }];
  const pulses = layer.accents.length;
  const beats = place.grid.pattern.beats.length;
  const first = Math.ceil((place.index * pulses) / beats);
  const end = Math.ceil(((place.index + 1) * pulses) / beats);
  return times(end - first, (offset) => ({
    pulse: first + offset,
    phase: (((first + offset) * beats) % pulses) / pulses,
  }));
}

/** The layer's latest pulse at a phase of a beat. */
export function pulseAt({ grid, index, count }: Place, layer: Layer, phase: number): number {
  const pulses = layer.accents.length;
  return layer.kind === 'polymetre'
    ? count % pulses
    : Math.floor(((index + phase) * pulses) / grid.pattern.beats.length);
}

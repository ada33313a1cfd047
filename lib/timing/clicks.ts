import type { Accent, Sound } from '@/lib/model/beat';
import { ACCENT_GAIN, voiceOf, type Voice } from '@/lib/sound/voices';

import type { Place } from './beats';
import { pulsesWithin } from './layers';
import type { Performance } from './performance';

export interface Click {
  /** Where in its beat it falls, from 0 towards 1. */
  readonly phase: number;
  readonly voice: Voice;
  readonly gain: number;
}

/** All that sounds within one beat, in order. */
export function clicksOf(place: Place, { soundByAccent }: Performance): Click[] {
  const { bar, grid, beat } = place;
  const clicks: Click[] = [];
  if (bar.silent) return clicks;

  function add(phase: number, accent: Accent | undefined, sound: Sound | undefined): void {
    if (!accent || accent === 'muted') return;
    const timbre = bar.countIn > 0 ? 'countIn' : (sound ?? soundByAccent[accent]);
    clicks.push({ phase, voice: voiceOf(timbre, accent), gain: ACCENT_GAIN[accent] });
  }

  if (beat.accent !== 'muted') {
    beat.subAccents.forEach((accent, sub) => add(sub / beat.subdivisions, accent, beat.sound));
  }
  for (const layer of grid.pattern.layers ?? []) {
    if (layer.muted) continue;
    for (const { pulse, phase } of pulsesWithin(place, layer)) {
      add(phase, layer.accents[pulse], layer.sound);
    }
  }
  return clicks.sort((a, b) => a.phase - b.phase);
}

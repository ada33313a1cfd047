import type { Accent, Sound } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import type { Layer } from '@/lib/model/layer';
import type { Settings } from '@/lib/model/settings';
import { ACCENT_GAIN, voiceOf, type Voice } from '@/lib/sound/voices';

/** Something that happens within a beat. Sound, light and export all read the same list of these. */
export interface BeatEvent {
  /** Where in its beat it falls, from 0 towards 1. */
  readonly phase: number;
  /** The layer that it belongs to. Absent: the grid's own beats. */
  readonly layer?: number;
  /** The cell that it lights, which is a beat or a layer's hit, and the subdivision in that cell. */
  readonly cell: number;
  readonly subdivision: number;
  /** Absent: it is silent. */
  readonly click?: { readonly voice: Voice; readonly gain: number };
}

/** The sounds that a bar is played with. */
export type Voicing = Settings['soundByAccent'] | 'countIn' | 'silent';

/** How long a beat lasts against its written length. One that waits for Go has no end to count. */
export function lengthFactor(grid: Grid, index: number): number {
  const hold = grid.beats[index]?.hold;
  return typeof hold === 'number' ? hold : 1;
}

/**
 * All that happens within one beat, in order. The beats and each layer open it with an event, so
 * that a beat alone says what is lit. `count` is the beats since the step began.
 */
export function eventsOf(grid: Grid, index: number, count: number, voicing: Voicing): BeatEvent[] {
  const beat = grid.beats[index];
  if (!beat) return [];
  const events = beat.subAccents.map((accent, subdivision): BeatEvent => ({
    phase: subdivision / beat.subdivisions,
    cell: index,
    subdivision,
    click: beat.accent === 'muted' ? undefined : clickOf(accent, beat.sound, voicing),
  }));
  if (!grid.layers) return events;
  grid.layers.forEach((layer, at) => {
    for (const { phase, hit } of hitsWithin(layer, grid, index, count)) {
      const accent = layer.muted || phase < 0 ? undefined : layer.accents[hit];
      const click = accent && clickOf(accent, layer.sound, voicing);
      events.push({ phase: Math.max(0, phase), layer: at, cell: hit, subdivision: 0, click });
    }
  });
  return events.sort((a, b) => a.phase - b.phase);
}

/** Opens with the hit in force as the beat begins, whose phase is negative if it fell earlier. */
function hitsWithin(
  { kind, accents }: Layer,
  grid: Grid,
  index: number,
  count: number,
): { phase: number; hit: number }[] {
  const [hits, beats] = [accents.length, grid.beats.length];
  if (kind === 'polymetre') return [{ phase: 0, hit: count % hits }];
  const within = [];
  for (let hit = Math.floor((index * hits) / beats); hit * beats < (index + 1) * hits; hit++) {
    within.push({ phase: (hit * beats - index * hits) / hits, hit });
  }
  return within;
}

function clickOf(accent: Accent, sound: Sound | undefined, voicing: Voicing): BeatEvent['click'] {
  if (accent === 'muted' || voicing === 'silent') return undefined;
  const timbre = voicing === 'countIn' ? voicing : (sound ?? voicing[accent]);
  return { voice: voiceOf(timbre, accent), gain: ACCENT_GAIN[accent] };
}

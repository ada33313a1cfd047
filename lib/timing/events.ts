import { subAccentsOf, type Accent, type Sound } from '@/lib/model/beat';
import { cellIndexAt, cellsOf } from '@/lib/model/cells';
import type { Grid } from '@/lib/model/grid';
import type { Layer } from '@/lib/model/layer';
import type { Settings } from '@/lib/model/settings';
import { ACCENT_GAIN, SUBDIVISION_GAIN, voiceOf, type Voice } from '@/lib/sound/voices';

import { feltLength, onsetOf, swungLength } from './feel';

/** Something that happens within a beat. Sound, light and export all read the same list of these. */
export interface BeatEvent {
  /** Where in its beat it falls, from 0 towards 1. */
  readonly phase: number;
  /** The layer that it belongs to. Absent: the grid's own beats. */
  readonly layer?: number;
  /** The cell that it lights, one of `cellsOf` or a layer's hit, and the subdivision in that cell. */
  readonly cell: number;
  readonly subdivision: number;
  /** Absent: it is silent. */
  readonly click?: { readonly voice: Voice; readonly gain: number };
}

/** The sounds that a bar is played with. */
export type Voicing = Settings['soundByAccent'] | 'countIn' | 'silent';

/** How long a beat lasts against its written length. A wait for Go adds nothing to it. */
export function lengthFactor(grid: Grid, index: number): number {
  const hold = grid.beats[index]?.hold;
  return feltLength(grid, index) * (typeof hold === 'number' ? hold : 1);
}

/** Clicks closer than this many seconds sound as one, and making them all would stall a phone. */
const CLOSEST_CLICKS = 0.00025;

/**
 * All that happens within one beat, in order. The beats and each layer open it with an event, so
 * that a beat alone says what is lit. `count` is the beats since the step began, and `duration` the
 * seconds that this one lasts.
 */
export function eventsOf(
  grid: Grid,
  index: number,
  count: number,
  voicing: Voicing,
  duration: number = Infinity,
): BeatEvent[] {
  const closest = CLOSEST_CLICKS / duration;
  const events = ownEvents(grid, index, voicing, closest);
  if (!grid.layers) return events;
  grid.layers.forEach((layer, at) => {
    for (const { phase, hit } of hitsWithin(layer, grid, index, count, closest)) {
      const accent = layer.muted || phase < 0 ? undefined : layer.accents[hit];
      const click = accent && clickOf(accent, layer.sound, voicing);
      events.push({ phase: Math.max(0, phase), layer: at, cell: hit, subdivision: 0, click });
    }
  });
  return events.sort((a, b) => a.phase - b.phase);
}

/** The notes of the beat's cell that fall within the beat. */
function ownEvents(grid: Grid, index: number, voicing: Voicing, closest: number): BeatEvent[] {
  const cell = cellIndexAt(grid, index);
  const beatCell = cellsOf(grid)[cell];
  if (!beatCell) return [];
  const { beat, first, span } = beatCell;
  const { subdivisions, splits, sound } = beat;
  const passed = index - first;
  const stride = strideOver(span / subdivisions, closest);
  const events: BeatEvent[] = [];

  subAccentsOf(beat).forEach((written, subdivision) => {
    if (subdivision % stride !== 0) return;
    const notes = splits?.[subdivision] ?? 1;
    const onset = onsetOf(grid, beatCell, subdivision);
    const length = notes > 1 ? swungLength(grid, beatCell, subdivision) : 1;
    const muted = beat.accent === 'muted' || written === 'muted';
    // Dividing last keeps a note that falls on a beat exactly on it.
    const parts = subdivisions * notes;
    for (let note = 0; note < notes; note += strideOver((length * span) / parts, closest)) {
      const phase = ((onset * notes + length * note) * span - passed * parts) / parts;
      if (phase < 0 || phase >= 1) continue;
      const accent = note === 0 ? written : 'none';
      const click = muted ? undefined : clickOf(accent, sound, voicing, subdivision + note > 0);
      events.push({ phase, cell, subdivision, click });
    }
  });

  if (events[0]?.phase === 0) return events;
  return [{ phase: 0, cell, subdivision: Math.floor((passed * subdivisions) / span) }, ...events];
}

/** Opens with the hit in force as the beat begins, whose phase is negative if it fell earlier. */
function hitsWithin(
  { kind, accents }: Layer,
  grid: Grid,
  index: number,
  count: number,
  closest: number,
): { phase: number; hit: number }[] {
  const [hits, beats] = [accents.length, grid.beats.length];
  if (kind === 'polymetre') return [{ phase: 0, hit: count % hits }];
  const inForce = Math.floor((index * hits) / beats);
  const stride = strideOver(beats / hits, closest);
  const within = [];
  for (let hit = inForce; hit * beats < (index + 1) * hits; hit += stride) {
    within.push({ phase: (hit * beats - index * hits) / hits, hit });
  }
  return within;
}

/** Of notes that lie `spacing` apart, one in how many is played. */
function strideOver(spacing: number, closest: number): number {
  return Math.ceil(closest / spacing) || 1;
}

function clickOf(
  accent: Accent,
  sound: Sound | undefined,
  voicing: Voicing,
  betweenBeats: boolean = false,
): BeatEvent['click'] {
  if (accent === 'muted' || voicing === 'silent') return undefined;
  const timbre = voicing === 'countIn' ? voicing : (sound ?? voicing[accent]);
  const gain = betweenBeats && accent === 'none' ? SUBDIVISION_GAIN : ACCENT_GAIN[accent];
  return { voice: voiceOf(timbre, accent), gain };
}

import { isEqual } from '@/lib/equality';
import { resize, updateAt } from '@/lib/lists';
import { clamp, sum } from '@/lib/numbers';

import { plainBeat, subAccentsOf, withAccent, withSubAccent, type Beat, type Sound } from './beat';
import { accentsOfGroups, type Grid } from './grid';
import { newLayer, type Layer } from './layer';
import { BEATS, MAX_LAYERS } from './limits';

/** Wood comes first because the grid itself defaults to the other two. */
const LAYER_SOUNDS: readonly Sound[] = ['wood', 'high', 'click'];

export function withBeat<G extends Grid>(grid: G, index: number, edit: (beat: Beat) => Beat): G {
  return { ...grid, beats: updateAt(grid.beats, index, edit) };
}

/** Beats come and go at the end of the bar. Its last group, and a tuplet there, are cut to fit. */
export function withBeatCount<G extends Grid>(grid: G, count: number): G {
  const length = clamp(Math.round(count), BEATS);
  const groups = groupsFittedTo(grid.groups, length);
  const kept = grid.beats.slice(0, length);
  const cut = kept.map((beat, index) =>
    beat.spread ? spreadOver(beat, beat.spread, kept.length - index) : beat,
  );
  const beats = resize(cut, length, () => plainBeat(groups.length > 1 ? 'none' : 'normal'));
  return { ...grid, groups, beats };
}

function groupsFittedTo(groups: readonly number[], length: number): number[] {
  const leading = groups.slice(0, -1);
  const rest = length - sum(leading);
  return rest > 0 ? [...leading, rest] : groupsFittedTo(leading, length);
}

/** If `grid` is `earlier` cut short, gives back what was cut, and keeps the edits made since. */
export function withEndRestored<G extends Grid>(grid: G, earlier: Grid): G {
  const cut = withBeatCount(earlier, grid.beats.length);
  if (earlier.beats.length <= grid.beats.length || !isEqual(cut.groups, grid.groups)) return grid;
  const beats = earlier.beats.map((before, index) => {
    const now = grid.beats[index];
    return now && !isEqual(now, cut.beats[index]) ? now : before;
  });
  return { ...grid, groups: earlier.groups, beats };
}

/**
 * Sets the bar's length, grouping and unit. A beat takes a new accent only where the groups now
 * ask for another, and a muted one never does.
 */
export function withMetre<G extends Grid>(
  grid: G,
  { groups, unit }: { readonly groups: readonly number[]; readonly unit: number },
): G {
  const [before, after] = [accentsOfGroups(grid.groups), accentsOfGroups(groups)];
  const resized = withBeatCount(grid, sum(groups));

  function keepsAccent({ accent }: Beat, index: number): boolean {
    if (accent === 'muted') return true;
    if (groups.length > 1) return grid.groups.length > 1 && before[index] === after[index];
    // A bar without groups asks for no accents, so those that were set by hand stay.
    return before.length === after.length || (index < before.length && accent !== before[index]);
  }

  const beats = resized.beats.map((beat, index) =>
    keepsAccent(beat, index) ? beat : withAccent(beat, after[index] ?? 'none'),
  );
  return { ...resized, beatUnit: unit, groups: groupsFittedTo(groups, beats.length), beats };
}

/** Spreads a beat's subdivisions over `count` beats, as far as the grid's end allows. */
export function withSpread<G extends Grid>(grid: G, index: number, count: number): G {
  return withBeat(grid, index, (beat) => spreadOver(beat, count, grid.beats.length - index));
}

function spreadOver(beat: Beat, count: number, room: number): Beat {
  const spread = Math.min(Math.round(count), room);
  return { ...beat, spread: spread > 1 ? spread : undefined };
}

/**
 * Divides every beat like the one at `index`, and each keeps its own accent. A tuplet over several
 * beats is laid end to end, wherever a whole one fits.
 */
export function withSubdivisionEverywhere<G extends Grid>(grid: G, index: number): G {
  const model = grid.beats[index];
  if (!model) return grid;
  const span = model.spread ?? 1;
  const beats = grid.beats.map((beat, at) => {
    const opens = (at - index) % span === 0 && at + span <= grid.beats.length;
    if (!opens) return { ...beat, spread: undefined };
    const { accent, sound, hold, kriya } = beat;
    return withAccent({ ...model, sound, hold, kriya }, accent);
  });
  return { ...grid, beats };
}

/** The grid as a pickup plays it, with no strong first beat. */
export function withoutDownbeat<G extends Grid>(grid: G): G {
  return withBeat(grid, 0, (beat) => {
    const lighter = beat.accent === 'strong' ? withAccent(beat, 'normal') : beat;
    return subAccentsOf(lighter)[0] === 'strong' ? withSubAccent(lighter, 0, 'normal') : lighter;
  });
}

export function withNewLayer<G extends Grid>(grid: G): G {
  const layers = grid.layers ?? [];
  if (layers.length >= MAX_LAYERS) return grid;
  const unused = LAYER_SOUNDS.find((sound) => layers.every((layer) => layer.sound !== sound));
  const hits = grid.beats.length % 3 === 0 ? 4 : 3;
  return { ...grid, layers: [...layers, newLayer(hits, unused ?? 'wood')] };
}

export function withLayer<G extends Grid>(
  grid: G,
  index: number,
  edit: (layer: Layer) => Layer,
): G {
  return { ...grid, layers: updateAt(grid.layers ?? [], index, edit) };
}

export function withoutLayer<G extends Grid>(grid: G, index: number): G {
  const layers = grid.layers?.filter((_, at) => at !== index);
  return { ...grid, layers: layers?.length ? layers : undefined };
}

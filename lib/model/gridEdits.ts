import { resize, updateAt } from '@/lib/lists';
import { clamp, sum } from '@/lib/numbers';

import { plainBeat, withAccent, withSubAccent, type Beat, type Sound } from './beat';
import { accentsOfGroups, type Grid } from './grid';
import { newLayer, type Layer } from './layer';
import { BEATS, MAX_LAYERS } from './limits';

/** Wood comes first because the grid itself defaults to the other two. */
const LAYER_SOUNDS: readonly Sound[] = ['wood', 'high', 'click'];

export function withBeat<G extends Grid>(grid: G, index: number, edit: (beat: Beat) => Beat): G {
  return { ...grid, beats: updateAt(grid.beats, index, edit) };
}

/** Beats come and go at the end of the bar, and its last group takes up the difference. */
export function withBeatCount<G extends Grid>(grid: G, count: number): G {
  const length = clamp(Math.round(count), BEATS);
  const groups = groupsFittedTo(grid.groups, length);
  const beats = resize(grid.beats, length, () => plainBeat(groups.length > 1 ? 'none' : 'normal'));
  return { ...grid, groups, beats };
}

function groupsFittedTo(groups: readonly number[], length: number): number[] {
  const leading = groups.slice(0, -1);
  const rest = length - sum(leading);
  return rest > 0 ? [...leading, rest] : groupsFittedTo(leading, length);
}

/** Sets the bar's length and grouping. Several groups set the accents too; one leaves them. */
export function withGroups<G extends Grid>(grid: G, groups: readonly number[]): G {
  const resized = withBeatCount({ ...grid, groups: [grid.beats.length] }, sum(groups));
  if (groups.length === 1) return resized;
  const accents = accentsOfGroups(groups);
  return {
    ...resized,
    groups: groupsFittedTo(groups, resized.beats.length),
    beats: resized.beats.map((beat, index) => withAccent(beat, accents[index] ?? 'none')),
  };
}

/** Divides every beat like `model`. Each keeps its own accent. */
export function withSubdivisionEverywhere<G extends Grid>(grid: G, model: Beat): G {
  const { subdivisions, subAccents } = model;
  const [first = model.accent] = subAccents;
  return {
    ...grid,
    beats: grid.beats.map((beat) =>
      withSubAccent(
        { ...beat, subdivisions, subAccents },
        0,
        first === model.accent ? beat.accent : first,
      ),
    ),
  };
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

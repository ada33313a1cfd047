import { resize, times, updateAt } from '@/lib/lists';
import { clamp, sum } from '@/lib/numbers';

import { newBeat, withAccent, withSubAccent, type Accent, type Beat, type Sound } from './beat';
import { newLayer, type Layer } from './layer';
import { BEATS, BPM, MAX_LAYERS } from './limits';
import { groupsOf, type Pattern } from './pattern';
import type { Mint } from './record';

const FIRST_RAMP_CHANGE = 20;
/** Wood comes first because the grid itself defaults to the other two. */
const LAYER_SOUNDS: readonly Sound[] = ['wood', 'high', 'click'];

export function withBeat(pattern: Pattern, index: number, edit: (beat: Beat) => Beat): Pattern {
  return { ...pattern, beats: updateAt(pattern.beats, index, edit) };
}

/** Beats come and go at the end of the bar, and its last group takes up the difference. */
export function withBeatCount(pattern: Pattern, count: number, mint: Mint): Pattern {
  const length = clamp(Math.round(count), BEATS);
  const groups = groupsFittedTo(groupsOf(pattern), length);
  const grouped = groups.length > 1;
  return {
    ...pattern,
    beats: resize(pattern.beats, length, () => newBeat(mint, grouped ? 'none' : 'normal')),
    groups: grouped ? groups : undefined,
  };
}

function groupsFittedTo(groups: readonly number[], length: number): number[] {
  const leading = groups.slice(0, -1);
  const rest = length - sum(leading);
  return rest > 0 ? [...leading, rest] : groupsFittedTo(leading, length);
}

/** Strong on the first group, normal on each further one, none between. */
export function accentsOfGroups(groups: readonly number[]): Accent[] {
  return groups.flatMap((size, group): Accent[] => [
    group === 0 ? 'strong' : 'normal',
    ...times<Accent>(size - 1, () => 'none'),
  ]);
}

/** Sets the bar's length and grouping. Several groups set the accents too; one leaves them. */
export function withGroups(pattern: Pattern, groups: readonly number[], mint: Mint): Pattern {
  const resized = withBeatCount({ ...pattern, groups: undefined }, sum(groups), mint);
  if (groups.length === 1) return resized;
  const accents = accentsOfGroups(groups);
  return {
    ...resized,
    groups: groupsFittedTo(groups, resized.beats.length),
    beats: resized.beats.map((beat, index) => withAccent(beat, accents[index] ?? 'none')),
  };
}

/** Divides every beat like `model`. Each keeps its own accent. */
export function withSubdivisionEverywhere(pattern: Pattern, model: Beat): Pattern {
  const { subdivisions, subAccents } = model;
  const [first = model.accent] = subAccents;
  return {
    ...pattern,
    beats: pattern.beats.map((beat) =>
      withSubAccent(
        { ...beat, subdivisions, subAccents },
        0,
        first === model.accent ? beat.accent : first,
      ),
    ),
  };
}

/** A ramp that was never shaped sets out from the base tempo; a shaped one comes back as it was. */
export function withRampEnabled(pattern: Pattern, rampEnabled: boolean): Pattern {
  const { baseBpm, rampStartBpm, rampEndBpm } = pattern;
  const asOffered = rampStartBpm === baseBpm && rampEndBpm === firstRampEnd(baseBpm);
  if (rampStartBpm !== rampEndBpm && !asOffered) return { ...pattern, rampEnabled };
  const end = rampEnabled ? firstRampEnd(baseBpm) : baseBpm;
  return { ...pattern, rampEnabled, rampStartBpm: baseBpm, rampEndBpm: end };
}

/** An end far enough from the start for a new curve to be seen and heard. */
export function firstRampEnd(startBpm: number): number {
  const faster = Math.round(startBpm) + FIRST_RAMP_CHANGE;
  return faster <= BPM.max ? faster : Math.round(startBpm) - FIRST_RAMP_CHANGE;
}

export function withNewLayer(pattern: Pattern, mint: Mint): Pattern {
  const layers = pattern.layers ?? [];
  if (layers.length >= MAX_LAYERS) return pattern;
  const unused = LAYER_SOUNDS.find((sound) => layers.every((layer) => layer.sound !== sound));
  const pulses = pattern.beats.length % 3 === 0 ? 4 : 3;
  return { ...pattern, layers: [...layers, newLayer(mint, pulses, unused ?? 'wood')] };
}

export function withLayer(pattern: Pattern, index: number, edit: (layer: Layer) => Layer): Pattern {
  return { ...pattern, layers: updateAt(pattern.layers ?? [], index, edit) };
}

export function withoutLayer(pattern: Pattern, index: number): Pattern {
  const layers = pattern.layers?.filter((_, at) => at !== index);
  return { ...pattern, layers: layers?.length ? layers : undefined };
}

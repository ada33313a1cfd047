import { mapEach } from '@/lib/lists';
import { plainBeat } from '@/lib/model/beat';
import { accentsOfGroups } from '@/lib/model/grid';
import { roundTo } from '@/lib/numbers';

import { nextCursor, type Cursor } from './cursor';
import { AS_WRITTEN, type Plan } from './practice';
import { barLength } from './program';
import { steadyRamp, tempoOn, type Bars } from './tempo';

/** No music has more pickups than this in a row, and a loop of nothing else must not spin. */
const MOST_PICKUPS = 16;
const BEAT_DECIMALS = 9;

/** The bare metre that leads into a bar, at that bar's starting tempo. */
export interface CountIn extends Bars {
  /** The beat of the last counted bar at which the music enters. It can be a fraction. */
  readonly entry: number;
}

export function countInTo(cursor: Cursor, plan: Plan): CountIn {
  const { step, repeat } = cursor;
  const { full, pickupLength } = firstFullBar(cursor, plan);
  const tempo = tempoOn(step, repeat, 0);
  const inForce = step.atPatternTempo ? 'own' : tempo.stretch.pulse;
  const pulse = full === step ? inForce : tempo.pulse;
  const stretch = { ramp: steadyRamp(tempo.bpm), pulse, pulses: Infinity };
  const grids = mapEach(full.grids, (grid, part) => ({
    ...grid,
    layers: undefined,
    beats: accentsOfGroups(grid.groups).map((accent) =>
      plainBeat(part > 0 && accent === 'strong' ? 'normal' : accent),
    ),
  }));
  return {
    grids,
    beats: full.beats,
    repeats: 1,
    spans: [{ stretch, beat: 0, pulsesBefore: 0 }],
    atPatternTempo: false,
    entry: beatBeforeEnd(full, pickupLength % barLength(full)) || full.beats,
  };
}

/** One click gives no tempo, so a count-in that would have only one gets another bar. */
export function barsToCount({ entry }: CountIn, barsWanted: number): number {
  return barsWanted === 1 && entry <= 1 ? 2 : barsWanted;
}

function firstFullBar(from: Cursor, { program }: Plan): { full: Bars; pickupLength: number } {
  let cursor: Cursor | undefined = from;
  let pickupLength = 0;
  for (let seen = 0; cursor && seen < MOST_PICKUPS; seen++) {
    if (!cursor.step.written.pickup) return { full: cursor.step, pickupLength };
    pickupLength += barLength(cursor.step);
    cursor = nextCursor(cursor, { program, practice: AS_WRITTEN });
  }
  return { full: from.step, pickupLength: 0 };
}

/** `length` is in whole notes. */
function beatBeforeEnd({ grids, beats }: Bars, length: number): number {
  let [beat, left] = [beats, length];
  for (const grid of [...grids].reverse()) {
    const taken = Math.min(grid.beats.length, left * grid.beatUnit);
    beat -= taken;
    left -= taken / grid.beatUnit;
  }
  return roundTo(beat, BEAT_DECIMALS);
}

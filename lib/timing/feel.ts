import { cached } from '@/lib/cached';
import { times } from '@/lib/lists';
import { cellsOf, type BeatCell } from '@/lib/model/cells';
import type { Grid } from '@/lib/model/grid';
import { LILT_PERCENT, LONG_BEAT, SWING_PERCENT } from '@/lib/model/limits';
import { clamp, sum } from '@/lib/numbers';

/** The ways to play a bar unevenly. None changes its length at a steady tempo. */
export type Feel = 'swing' | 'lilt' | 'longBeat';

/** The amount of each feel at which a bar plays as written. */
export const EVEN: Readonly<Record<Feel, number>> = { swing: 50, lilt: 100 / 3, longBeat: 3 / 2 };

export const TRIPLET_SWING = 200 / 3;

const LIMITS = { swing: SWING_PERCENT, lilt: LILT_PERCENT, longBeat: LONG_BEAT };

export function withFeel<G extends Grid>(grid: G, feel: Feel, wanted: number): G {
  const amount = clamp(wanted, LIMITS[feel]);
  return { ...grid, [feel]: amount === EVEN[feel] ? undefined : amount };
}

/** The feels that have something to act on in this grid. Any other is kept, but not heard. */
export function feelsOf(grid: Grid): Feel[] {
  const { groups } = grid;
  const feels: Feel[] = [];
  if (cellsOf(grid).some(canSwing)) feels.push('swing');
  if (groups.every((size) => size === 3)) feels.push('lilt');
  if (groups.includes(2) && groups.includes(3)) feels.push('longBeat');
  return feels;
}

/** Swing needs pairs. A tuplet over several beats stays even, as a player would keep it. */
export function canSwing({ beat, span }: BeatCell): boolean {
  return span === 1 && beat.subdivisions % 2 === 0;
}

/** Where a subdivision falls in its cell, counted in even subdivisions. */
export function onsetOf({ swing }: Grid, cell: BeatCell, subdivision: number): number {
  const isLate = swing !== undefined && subdivision % 2 === 1 && canSwing(cell);
  return isLate ? subdivision - 1 + swing / EVEN.swing : subdivision;
}

/** How long a subdivision lasts against an even one. */
export function swungLength(grid: Grid, cell: BeatCell, subdivision: number): number {
  return onsetOf(grid, cell, subdivision + 1) - onsetOf(grid, cell, subdivision);
}

/** How long a beat lasts against an even one. */
export function feltLength(grid: Grid, index: number): number {
  return grid.lilt || grid.longBeat ? (feltLengths(grid)[index] ?? 1) : 1;
}

const feltLengths = cached((grid: Grid): readonly number[] => {
  const three = groupOfThree(grid);
  const weights = grid.groups.flatMap((size) => (size === 3 ? three : times(size, () => 1)));
  const scale = weights.length / sum(weights);
  return weights.map((weight) => weight * scale);
});

/** Each of its beats, against a beat of any other group. */
function groupOfThree(grid: Grid): number[] {
  const { lilt, longBeat } = grid;
  const feels = feelsOf(grid);
  if (lilt && feels.includes('lilt')) return [lilt, (100 - lilt) / 2, (100 - lilt) / 2];
  return times(3, () => (longBeat && feels.includes('longBeat') ? longBeat / EVEN.longBeat : 1));
}

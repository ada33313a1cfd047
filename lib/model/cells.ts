import { cached } from '@/lib/cached';
import { lastIndexWhere } from '@/lib/lists';

import type { Beat } from './beat';
import type { Grid } from './grid';

/** A beat as it is drawn and heard: by itself, or as a tuplet over the beats that follow it. */
export interface BeatCell {
  readonly beat: Beat;
  /** The index of `beat` in its grid. */
  readonly first: number;
  /** The beats that it takes up. */
  readonly span: number;
}

const cellsOfBeats = cached((beats: readonly Beat[]): readonly BeatCell[] => {
  let end = 0;
  return beats.flatMap((beat, first) => {
    if (first < end) return [];
    end = Math.min(first + (beat.spread ?? 1), beats.length);
    return { beat, first, span: end - first };
  });
});

/** A beat under a tuplet has no cell. It keeps its settings for when the tuplet is taken away. */
export function cellsOf({ beats }: Pick<Grid, 'beats'>): readonly BeatCell[] {
  return cellsOfBeats(beats);
}

/** Which of the grid's cells a beat lies in. */
export function cellIndexAt(grid: Grid, index: number): number {
  return lastIndexWhere(cellsOf(grid), ({ first }) => first <= index);
}

export function cellAt(grid: Grid, index: number): BeatCell | undefined {
  return cellsOf(grid)[cellIndexAt(grid, index)];
}

/** Whether the beat lies under the tuplet of an earlier one, and so has no click of its own. */
export function isCovered(grid: Grid, index: number): boolean {
  return cellAt(grid, index)?.first !== index;
}

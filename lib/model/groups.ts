import { times, type NonEmpty } from '@/lib/lists';
import { sum } from '@/lib/numbers';

import { BEATS } from './limits';

/** The index of the beat that opens each group. */
export function groupStarts(groups: readonly number[]): number[] {
  let end = 0;
  return groups.map((size) => (end += size) - size);
}

/** Cuts each group that is longer than `capacity` into even pieces. */
export function cutToFit(groups: readonly number[], capacity: number): number[] {
  return groups.flatMap((size) => {
    const count = Math.ceil(size / capacity);
    return times(count, (piece) => Math.ceil((size - piece) / count));
  });
}

/** Fills one row after another with whole groups, up to `capacity` beats. */
export function packGroups(groups: readonly number[], capacity: number): NonEmpty<number[]> {
  let open: number[] = [];
  const rows: [number[], ...number[][]] = [open];
  for (const size of groups) {
    if (open.length > 0 && sum(open) + size > capacity) rows.push((open = []));
    open.push(size);
  }
  return rows;
}

/** The groups of each grid that one bar takes. */
export type BarParts = NonEmpty<readonly number[]>;

/**
 * Shares a bar's groups among as few grids as hold them, as evenly as their boundaries allow.
 * Only a group that no grid could hold is cut.
 */
export function splitBar(groups: readonly number[]): BarParts {
  const pieces = cutToFit(groups, BEATS.max);
  const fullest = packGroups(pieces, BEATS.max);
  for (let size = Math.ceil(sum(pieces) / fullest.length); size < BEATS.max; size++) {
    const parts = packGroups(pieces, size);
    if (parts.length === fullest.length) return parts;
  }
  return fullest;
}

import { times, type NonEmpty } from '@/lib/lists';
import { sum } from '@/lib/numbers';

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

import { mapEach, times, type NonEmpty } from '@/lib/lists';
import { plainGrid, type Grid } from '@/lib/model/grid';
import { BEATS } from '@/lib/model/limits';
import { sum } from '@/lib/numbers';

/** The groups of each grid that one bar takes. */
export type BarParts = NonEmpty<readonly number[]>;

/** A bar of any length, with one downbeat and no stress where a group had to be cut. */
export function barGrids(groups: readonly number[], beatUnit: number): NonEmpty<Grid> {
  const { beats } = plainGrid(groups, beatUnit);
  let end = 0;
  return mapEach(splitBar(groups), (part) => {
    const start = end;
    end += sum(part);
    return { beatUnit, groups: part, beats: beats.slice(start, end) };
  });
}

/**
 * Shares a bar's groups among as few grids as hold them, as evenly as their boundaries allow.
 * Only a group that no grid could hold is cut.
 */
export function splitBar(groups: readonly number[]): BarParts {
  const pieces = groups.flatMap(cutToFit);
  const fullest = pack(pieces, BEATS.max);
  for (let size = Math.ceil(sum(pieces) / fullest.length); size < BEATS.max; size++) {
    const parts = pack(pieces, size);
    if (parts.length === fullest.length) return parts;
  }
  return fullest;
}

function cutToFit(group: number): number[] {
  const count = Math.ceil(group / BEATS.max);
  return times(count, (index) => Math.ceil((group - index) / count));
}

function pack(pieces: readonly number[], size: number): BarParts {
  let open: number[] = [];
  const parts: [number[], ...number[][]] = [open];
  for (const piece of pieces) {
    if (open.length > 0 && sum(open) + piece > size) parts.push((open = []));
    open.push(piece);
  }
  return parts;
}

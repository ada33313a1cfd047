import { mapEach, type NonEmpty } from '@/lib/lists';
import { plainGrid, type Grid } from '@/lib/model/grid';
import { cutToFit, packGroups } from '@/lib/model/groups';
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
  const pieces = cutToFit(groups, BEATS.max);
  const fullest = packGroups(pieces, BEATS.max);
  for (let size = Math.ceil(sum(pieces) / fullest.length); size < BEATS.max; size++) {
    const parts = packGroups(pieces, size);
    if (parts.length === fullest.length) return parts;
  }
  return fullest;
}

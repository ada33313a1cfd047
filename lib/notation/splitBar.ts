import type { NonEmpty } from '@/lib/lists';
import { cutToFit, packGroups } from '@/lib/model/groups';
import { BEATS } from '@/lib/model/limits';
import { sum } from '@/lib/numbers';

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

import { times } from '@/lib/lists';
import { BEATS } from '@/lib/model/limits';
import { sum } from '@/lib/numbers';

/** The groups of each grid that one bar takes. */
export type BarParts = readonly (readonly number[])[];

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
  const parts: number[][] = [];
  for (const piece of pieces) {
    const open = parts.at(-1);
    if (open && sum(open) + piece <= size) open.push(piece);
    else parts.push([piece]);
  }
  return parts;
}

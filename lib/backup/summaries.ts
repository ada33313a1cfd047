import { bundled } from '@/lib/model/library';
import { counted, listed } from '@/lib/text/labels';

import type { LeftOut } from './backupFile';
import type { Arrival, ImportPlan } from './importPlan';

const MOST_NAMED = 5;

/** A sentence each for what came, what was there already and what could not come. */
export function importSummary(
  { arrivals, skipped }: ImportPlan,
  leftOut: readonly LeftOut[],
): string {
  if (arrivals.length === 0 && leftOut.length === 0) {
    return skipped > 0
      ? 'Nothing added: everything in this backup is already in your library.'
      : 'Nothing added: this backup holds no patterns or sequences.';
  }
  const added = arrivals.filter(({ repairs }) => !repairs);
  const repaired = arrivals.filter(({ repairs }) => repairs);
  const renamed = added.filter(({ record, nameInFile }) => record.name !== nameInFile);
  const causes = leftOut.map(({ name, cause }) => `${name} (${cause})`);
  return [
    added.length > 0 && `Added ${countsOf(added)}: ${namesOf(added)}.`,
    renamed.length > 0 &&
      `${counted(renamed.length, 'item')} came under a new name, as you have other music under the old one.`,
    repaired.length > 0 && `Repaired ${namesOf(repaired)}.`,
    skipped > 0 && `Skipped ${counted(skipped, 'item')} already in your library.`,
    leftOut.length > 0 && `Couldn't import ${listed(causes, MOST_NAMED)}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function exportWarning(leftOut: readonly string[]): string | undefined {
  if (leftOut.length === 0) return undefined;
  return `This backup leaves out ${listed(leftOut, MOST_NAMED)}, which couldn't be read`;
}

function countsOf(arrivals: readonly Arrival[]): string {
  const { patterns, sequences } = bundled(arrivals.map(({ record }) => record));
  return listed([
    ...(patterns.length > 0 ? [counted(patterns.length, 'pattern')] : []),
    ...(sequences.length > 0 ? [counted(sequences.length, 'sequence')] : []),
  ]);
}

/** Sequences are named first, since a piece says more than the patterns that came with it. */
function namesOf(arrivals: readonly Arrival[]): string {
  const { patterns, sequences } = bundled(arrivals.map(({ record }) => record));
  const names = [...sequences, ...patterns].map(({ name }) => `“${name}”`);
  return listed(names, MOST_NAMED);
}

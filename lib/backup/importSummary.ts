import { counted } from '@/lib/text/labels';

import type { ImportPlan } from './importPlan';

/** "Added 2 patterns and 1 sequence. Skipped 3 items already in your library." */
export function importSummary({ added, copied, skipped }: ImportPlan): string {
  const { patterns, sequences } = added;
  const arrivals = [
    patterns.length > 0 && counted(patterns.length, 'pattern'),
    sequences.length > 0 && counted(sequences.length, 'sequence'),
  ].filter(Boolean);

  if (arrivals.length === 0) {
    return skipped > 0
      ? 'Nothing added: everything in this backup is already in your library.'
      : 'Nothing added: this backup holds no patterns or sequences.';
  }
  const asCopies = copied === 1 ? 'a copy, as yours differs' : 'copies, as yours differ';
  return [
    `Added ${arrivals.join(' and ')}.`,
    copied > 0 && `${counted(copied, 'item')} came as ${asCopies}.`,
    skipped > 0 && `Skipped ${counted(skipped, 'item')} already in your library.`,
  ]
    .filter(Boolean)
    .join(' ');
}

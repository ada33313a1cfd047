import type { Bundle, Library } from './library';
import type { LibraryRecord, RecordRef } from './record';
import type { Sequence } from './sequence';
import { usesPattern, withoutPattern } from './sequenceEdits';

export const EMPTY_LIBRARY: Library = { patterns: new Map(), sequences: new Map() };

export function bundleOf({ patterns, sequences }: Library): Bundle {
  return { patterns: [...patterns.values()], sequences: [...sequences.values()] };
}

export function recordAt(library: Library, { kind, id }: RecordRef): LibraryRecord | undefined {
  return library[`${kind}s`].get(id);
}

export function sequencesUsing(library: Library, patternId: string): Sequence[] {
  return [...library.sequences.values()].filter((sequence) => usesPattern(sequence, patternId));
}

/** Adds or replaces records. A map that gains nothing keeps its identity. */
export function withRecords(library: Library, bundle: Bundle): Library {
  return {
    patterns: mapWith(library.patterns, bundle.patterns),
    sequences: mapWith(library.sequences, bundle.sequences),
  };
}

export function withoutRecord(library: Library, { kind, id }: RecordRef): Library {
  const remaining = new Map<string, LibraryRecord>(library[`${kind}s`]);
  remaining.delete(id);
  return { ...library, [`${kind}s`]: remaining };
}

/** A sequence that uses none of the patterns comes back as it is. */
export function withoutPatterns(sequence: Sequence, patternIds: readonly string[]): Sequence {
  return patternIds.filter((id) => usesPattern(sequence, id)).reduce(withoutPattern, sequence);
}

/** The sequences that lose steps along with these patterns, as they will then be. */
export function trimmedSequences(library: Library, patternIds: readonly string[]): Bundle {
  const affected = new Set(patternIds.flatMap((id) => sequencesUsing(library, id)));
  const sequences = [...affected].map((sequence) => withoutPatterns(sequence, patternIds));
  return { patterns: [], sequences };
}

function mapWith<T extends LibraryRecord>(
  map: ReadonlyMap<string, T>,
  records: readonly T[],
): ReadonlyMap<string, T> {
  if (records.length === 0) return map;
  const extended = new Map(map);
  for (const record of records) extended.set(record.id, record);
  return extended;
}

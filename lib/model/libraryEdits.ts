import { isSequence, type Bundle, type Library, type Music } from './library';
import type { LibraryRecord, RecordRef } from './record';

export const EMPTY_LIBRARY: Library = { patterns: new Map(), sequences: new Map() };

export function bundleOf({ patterns, sequences }: Library): Bundle {
  return { patterns: [...patterns.values()], sequences: [...sequences.values()] };
}

export function refTo(record: Music): RecordRef {
  return { kind: isSequence(record) ? 'sequence' : 'pattern', id: record.id };
}

export function recordAt(library: Library, { kind, id }: RecordRef): Music | undefined {
  return library[`${kind}s`].get(id);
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

function mapWith<T extends LibraryRecord>(
  map: ReadonlyMap<string, T>,
  records: readonly T[],
): ReadonlyMap<string, T> {
  if (records.length === 0) return map;
  const extended = new Map(map);
  for (const record of records) extended.set(record.id, record);
  return extended;
}

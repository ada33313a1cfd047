import { patternName, type Pattern } from './pattern';
import type { LibraryRecord, RecordRef } from './record';
import { sequenceName, shortSequence, type Sequence } from './sequence';

/** A record of either kind. */
export type Music = Pattern | Sequence;

/** Everything a musician has saved, by id. */
export interface Library {
  readonly patterns: ReadonlyMap<string, Pattern>;
  readonly sequences: ReadonlyMap<string, Sequence>;
}

/** Records that travel together: into one write, or in one file. */
export interface Bundle {
  readonly patterns: readonly Pattern[];
  readonly sequences: readonly Sequence[];
}

export function isSequence(record: Music): record is Sequence {
  return 'sections' in record;
}

export function refTo(record: Music): RecordRef {
  return { kind: isSequence(record) ? 'sequence' : 'pattern', id: record.id };
}

/** The name that a record is shown and saved under, even if its own is blank. */
export function nameOf(record: Music): string {
  return isSequence(record) ? sequenceName(record) : patternName(record);
}

export function withTidyName<T extends Music>(record: T): T {
  return { ...record, name: nameOf(record) };
}

/** The form for storage and files. */
export function storedForm(record: Music): object {
  return isSequence(record) ? shortSequence(record) : record;
}

export function bundled(records: readonly Music[]): Bundle {
  return {
    patterns: records.filter((record): record is Pattern => !isSequence(record)),
    sequences: records.filter(isSequence),
  };
}

/** Patterns come first, so that a write cut short leaves no step without its pattern. */
export function recordsIn({ patterns, sequences }: Bundle): Music[] {
  return [...patterns, ...sequences];
}

export const EMPTY_LIBRARY: Library = { patterns: new Map(), sequences: new Map() };

export function bundleOf({ patterns, sequences }: Library): Bundle {
  return { patterns: [...patterns.values()], sequences: [...sequences.values()] };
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

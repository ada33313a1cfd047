import { patternName, type Pattern } from './pattern';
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

export function withTidyName<T extends Music>(record: T): T {
  const music: Music = record;
  return { ...record, name: isSequence(music) ? sequenceName(music) : patternName(music) };
}

/** The form for storage and files. */
export function storedForm(record: Music): object {
  return isSequence(record) ? shortSequence(record) : record;
}

import { mapEach } from '@/lib/lists';
import { isLink, type BarPart } from '@/lib/model/step';
import { copyOfPattern, copyOfSequence } from '@/lib/model/copies';
import type { Bundle, Library } from '@/lib/model/library';
import type { LibraryRecord, Mint, RecordRef } from '@/lib/model/record';
import type { Sequence } from '@/lib/model/sequence';

export interface ImportPlan {
  /** The records to write. None has an id that is in use. */
  readonly added: Bundle;
  /** How many of those are copies. */
  readonly copied: number;
  readonly skipped: number;
}

interface Placement<T> {
  readonly added: readonly T[];
  readonly copied: number;
  /** For each record whose id was taken, the id of its copy, be that new or from an earlier import. */
  readonly copyIds: ReadonlyMap<string, string>;
}

/** What a file adds to a library. Planning it again once all or some was written adds only the rest. */
export function planImport(
  file: Bundle,
  library: Library,
  isUnreadable: (ref: RecordRef) => boolean,
  mint: Mint,
): ImportPlan {
  const patterns = place(
    file.patterns,
    library.patterns,
    (id) => isUnreadable({ kind: 'pattern', id }),
    (pattern) => copyOfPattern(pattern, mint),
  );
  const sequences = place(
    file.sequences.map((sequence) => relinked(sequence, patterns.copyIds)),
    library.sequences,
    (id) => isUnreadable({ kind: 'sequence', id }),
    (sequence) => copyOfSequence(sequence, mint),
  );
  const added = { patterns: patterns.added, sequences: sequences.added };
  return {
    added,
    copied: patterns.copied + sequences.copied,
    skipped: sizeOf(file) - sizeOf(added),
  };
}

function place<T extends LibraryRecord>(
  arrivals: readonly T[],
  held: ReadonlyMap<string, T>,
  isUnreadable: (id: string) => boolean,
  copyOf: (record: T) => T,
): Placement<T> {
  const fresh: T[] = [];
  const clashing: T[] = [];
  for (const arrival of arrivals) {
    const own = held.get(arrival.id);
    if (!own && !isUnreadable(arrival.id)) fresh.push(arrival);
    else if (!own || contentOf(own) !== contentOf(arrival)) clashing.push(arrival);
  }

  const known = idsByContent(clashing.length > 0 ? [...held.values(), ...fresh] : []);
  const copies: T[] = [];
  const copyIds = new Map<string, string>();
  for (const arrival of clashing) {
    // Keeping its dates is what lets a later import tell this copy from a duplicate made by hand.
    const copy = { ...copyOf(arrival), createdAt: arrival.createdAt, updatedAt: arrival.updatedAt };
    const content = contentOf(copy);
    const id = known.get(content) ?? copy.id;
    if (id === copy.id) copies.push(copy);
    known.set(content, id);
    copyIds.set(arrival.id, id);
  }
  return { added: [...fresh, ...copies], copied: copies.length, copyIds };
}

/** Among equal records the lowest id stands for all, so the order of loading does not matter. */
function idsByContent(records: readonly LibraryRecord[]): Map<string, string> {
  const ids = new Map<string, string>();
  for (const record of records) {
    const content = contentOf(record);
    const rival = ids.get(content);
    if (rival === undefined || record.id < rival) ids.set(content, record.id);
  }
  return ids;
}

/** The same for records that differ only in ids, the time of the last save or the order of keys. */
function contentOf(value: unknown): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(contentOf).join()}]`;
  const fields = Object.entries(value)
    .filter(([key, field]) => field !== undefined && key !== 'id' && key !== 'updatedAt')
    .map(([key, field]) => `${key}:${contentOf(field)}`);
  return `{${fields.sort().join()}}`;
}

function relinked(sequence: Sequence, copyIds: ReadonlyMap<string, string>): Sequence {
  const relink = (part: BarPart): BarPart =>
    isLink(part) ? { patternId: copyIds.get(part.patternId) ?? part.patternId } : part;
  const sections = sequence.sections.map((section) => ({
    ...section,
    steps: section.steps.map((step) => ({ ...step, bar: mapEach(step.bar, relink) })),
  }));
  return { ...sequence, sections };
}

function sizeOf({ patterns, sequences }: Bundle): number {
  return patterns.length + sequences.length;
}

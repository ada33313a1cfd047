import { cached } from '@/lib/cached';
import { withoutPattern } from '@/lib/editing/remove';
import { isSequence, type Library, type Music } from '@/lib/model/library';
import type { FindPattern } from '@/lib/model/pattern';
import { isSameRecord, type RecordRef } from '@/lib/model/record';
import { usesPattern, type Sequence } from '@/lib/model/sequence';

/** A tombstone of version 1 does not say what it stands for, and gives no `record`. */
export type Deletion = RecordRef & { readonly record?: Music };

/** The records that are deleted but that a draft or Undo may still ask for. It is immutable. */
export interface Deletions {
  has(ref: RecordRef): boolean;
  /** Takes the deleted patterns out of a sequence. One that links none comes back as it is. */
  trim(sequence: Sequence): Sequence;
  /** What to save in order to undo a delete: the record, and its sequences with their steps back. */
  undoing(ref: RecordRef): Music[];
  with(added: readonly Deletion[]): Deletions;
  without(returned: readonly RecordRef[]): Deletions;
}

/** What each trimmed sequence was before it lost any steps, for Undo. */
const untrimmed = new WeakMap<Sequence, Sequence>();

export function deletionsFrom(library: () => Library, all: readonly Deletion[] = []): Deletions {
  const find = (ref: RecordRef): Deletion | undefined => all.find((one) => isSameRecord(ref, one));

  // Deleted patterns are found too, since the bars that follow one may go on at its tempo.
  const findPattern: FindPattern = (id) => {
    const deleted = find({ kind: 'pattern', id })?.record;
    return deleted && !isSequence(deleted) ? deleted : library().patterns.get(id);
  };

  const deletions: Deletions = {
    has: (ref) => find(ref) !== undefined,
    trim: cached((sequence) => {
      const trimmed = all
        .filter(({ kind, id }) => kind === 'pattern' && usesPattern(sequence, id))
        .reduce((left, { id }) => withoutPattern(left, id, { findPattern }), sequence);
      if (trimmed !== sequence) untrimmed.set(trimmed, untrimmed.get(sequence) ?? sequence);
      return trimmed;
    }),
    undoing(ref) {
      const record = find(ref)?.record;
      const wholes = [...library().sequences.values()].flatMap((held) => untrimmed.get(held) ?? []);
      return record ? [record, ...wholes.filter((whole) => usesPattern(whole, ref.id))] : [];
    },
    with: (added) => deletionsFrom(library, [...all, ...added.filter((one) => !find(one))]),
    without(returned) {
      const left = all.filter((one) => !returned.some((ref) => isSameRecord(ref, one)));
      return left.length < all.length ? deletionsFrom(library, left) : deletions;
    },
  };
  return deletions;
}

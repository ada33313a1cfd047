import { recordAt, type Bundle, type Library, type Music } from '@/lib/model/library';
import type { Pattern } from '@/lib/model/pattern';
import { NEWER, parseJson, readPattern, readSequence } from '@/lib/model/readRecord';
import type { RecordRef } from '@/lib/model/record';
import type { Result } from '@/lib/result';
import type { KeyValueStore } from '@/services/ports';

import { keyOf, readTexts, readTombstone, refOf, type Tombstone } from './entries';

export interface Unreadable extends RecordRef {
  /** With `unread`, storage would not hand the text over, so the record may well be whole. */
  readonly cause: 'damaged' | 'newer' | 'unread';
  readonly text: string;
}

/**
 * A stored sequence that would be read differently if this pattern's key changed. Either it is of
 * version 1 and borrows the pattern's tempo, or it still links a pattern that was deleted.
 */
export interface Dependency {
  readonly sequenceId: string;
  readonly patternId: string;
}

type StoredTombstone = Tombstone & { readonly text: string };

export interface Reading extends Bundle {
  /** The deletes that were cut short. */
  readonly tombstones: readonly StoredTombstone[];
  readonly unreadable: readonly Unreadable[];
  readonly dependencies: readonly Dependency[];
  /** Sequences of version 1 that borrow the tempo of a missing pattern. They are worth reading again. */
  readonly provisional: readonly RecordRef[];
}

/** Reads the stored records that `known` lacks. Rejects only if the keys cannot be listed. */
export async function readLibrary(storage: KeyValueStore, known: Library): Promise<Reading> {
  const refs = (await storage.keys())
    .flatMap((key) => refOf(key) ?? [])
    .filter((ref) => !recordAt(known, ref));
  const texts = await readTexts(storage, refs.map(keyOf));
  const textAt = (ref: RecordRef): string => texts.get(keyOf(ref)) ?? '';
  const tombstones: StoredTombstone[] = [];
  const unreadable: Unreadable[] = [];
  const dependencies: Dependency[] = [];
  const provisional = new Set<RecordRef>();

  function usable<T extends Music>(ref: RecordRef, record: Result<T>): T[] {
    if (record.ok && record.value.id === ref.id) return [record.value];
    const flaw = !record.ok && record.problem === NEWER ? 'newer' : 'damaged';
    unreadable.push({ ...ref, cause: texts.has(keyOf(ref)) ? flaw : 'unread', text: textAt(ref) });
    return [];
  }

  const patterns = refs
    .filter(({ kind }) => kind === 'pattern')
    .flatMap((ref) => {
      const json = parseJson(textAt(ref));
      const tombstone = readTombstone(json, ref);
      if (tombstone) tombstones.push({ ...tombstone, text: textAt(ref) });
      return tombstone ? [] : usable(ref, readPattern(json));
    });

  const found = [...patterns, ...tombstones.flatMap(({ record }) => record ?? [])];
  const patternsById = new Map(found.map((pattern) => [pattern.id, pattern]));

  function borrow(sequence: RecordRef, patternId: string): Pattern | undefined {
    const pattern = patternsById.get(patternId) ?? known.patterns.get(patternId);
    if (pattern) dependencies.push({ sequenceId: sequence.id, patternId });
    else provisional.add(sequence);
    return pattern;
  }

  const sequences = refs
    .filter(({ kind }) => kind === 'sequence')
    .flatMap((ref) =>
      usable(
        ref,
        readSequence(parseJson(textAt(ref)), (patternId) => borrow(ref, patternId)),
      ),
    );
  return {
    patterns,
    sequences,
    tombstones,
    unreadable,
    dependencies,
    provisional: [...provisional],
  };
}

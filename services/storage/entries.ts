import type { Bundle } from '@/lib/model/library';
import type { Pattern } from '@/lib/model/pattern';
import type { RecordKind, RecordRef } from '@/lib/model/record';
import { shortSequence, type Sequence } from '@/lib/model/sequence';
import type { StoredEntry } from '@/services/ports';

/** Patterns come first, so that a write cut short leaves no step without its pattern. */
const KINDS: readonly RecordKind[] = ['pattern', 'sequence'];

/** Stands in a deleted pattern's place until no stored sequence uses it. */
export const TOMBSTONE = JSON.stringify({ version: 1, deleted: true });

export function keyOf({ kind, id }: RecordRef): string {
  return `${kind}:${id}`;
}

/** A key that is not a pattern's or a sequence's gives nothing. */
export function refOf(key: string): RecordRef | undefined {
  const kind = KINDS.find((candidate) => key.startsWith(`${candidate}:`));
  return kind && { kind, id: key.slice(kind.length + 1) };
}

export function textOf(record: Pattern | Sequence): string {
  return JSON.stringify('sections' in record ? shortSequence(record) : record);
}

export function entriesOf(bundle: Bundle): StoredEntry[] {
  return KINDS.flatMap((kind) =>
    bundle[`${kind}s`].map((record): StoredEntry => [
      keyOf({ kind, id: record.id }),
      textOf(record),
    ]),
  );
}

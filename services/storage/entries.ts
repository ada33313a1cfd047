import type { Bundle } from '@/lib/model/library';
import { FORMAT_VERSION, type RecordKind, type RecordRef } from '@/lib/model/record';
import type { StoredEntry } from '@/services/ports';

/** Patterns come first, so that a write cut short leaves no step without its pattern. */
const KINDS: readonly RecordKind[] = ['pattern', 'sequence'];

/** Stands in a deleted pattern's place until no stored sequence uses it. */
export const TOMBSTONE = JSON.stringify({ version: FORMAT_VERSION, deleted: true });

export function keyOf({ kind, id }: RecordRef): string {
  return `${kind}:${id}`;
}

/** A key that is not a pattern's or a sequence's gives nothing. */
export function refOf(key: string): RecordRef | undefined {
  const kind = KINDS.find((candidate) => key.startsWith(`${candidate}:`));
  return kind && { kind, id: key.slice(kind.length + 1) };
}

export function entriesOf(bundle: Bundle): StoredEntry[] {
  return KINDS.flatMap((kind) =>
    bundle[`${kind}s`].map((record): StoredEntry => [
      keyOf({ kind, id: record.id }),
      JSON.stringify(record),
    ]),
  );
}

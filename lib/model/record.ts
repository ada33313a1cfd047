import * as v from 'valibot';

import { nameApart, namesOf, type Named } from './name';
import { idSchema, nameSchema, timestampSchema } from './schemas';

/** Where fresh ids and dates come from. Handing it in keeps `lib` pure. */
export interface Mint {
  id(): string;
  /** The present moment as an ISO string. */
  timestamp(): string;
}

/** What patterns and sequences have in common. Each kind has a `version` of its own. */
export const recordSchema = v.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type LibraryRecord = v.InferOutput<typeof recordSchema>;

export type RecordKind = 'pattern' | 'sequence';

export interface RecordRef {
  readonly kind: RecordKind;
  readonly id: string;
}

export function isSameRecord(one: RecordRef, other: RecordRef | undefined): boolean {
  return one.kind === other?.kind && one.id === other.id;
}

export function newRecord(mint: Mint, name: string): LibraryRecord {
  const now = mint.timestamp();
  return { id: mint.id(), name, createdAt: now, updatedAt: now };
}

/** The copy gets a name that none of `others` has. That of a sequence links the same patterns. */
export function copyOf<Item extends LibraryRecord>(
  saved: Item,
  others: Iterable<Named>,
  mint: Mint,
): Item {
  return { ...saved, ...newRecord(mint, nameApart(saved.name, 'copy', namesOf(others))) };
}

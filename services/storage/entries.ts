import * as v from 'valibot';

import { refTo, storedForm, type Music } from '@/lib/model/library';
import type { Pattern } from '@/lib/model/pattern';
import { readPattern } from '@/lib/model/readRecord';
import type { RecordKind, RecordRef } from '@/lib/model/record';
import { isVersion1Tombstone } from '@/lib/model/version1';
import type { KeyValueStore, StoredEntry } from '@/services/ports';

const KINDS: readonly RecordKind[] = ['pattern', 'sequence'];
const TOMBSTONE_VERSION = 2;
/** On phones, AsyncStorage's work on a `multiGet` grows with the square of its keys. */
const KEYS_PER_READ = 200;

const tombstoneSchema = v.object({
  version: v.literal(TOMBSTONE_VERSION),
  deleted: v.looseObject({}),
});

/** Stands in a deleted pattern's place until no stored sequence links it. */
export interface Tombstone extends RecordRef {
  readonly record?: Pattern;
}

export function keyOf({ kind, id }: RecordRef): string {
  return `${kind}:${id}`;
}

/** Undefined for a key that is not a pattern's or a sequence's. */
export function refOf(key: string): RecordRef | undefined {
  const kind = KINDS.find((candidate) => key.startsWith(`${candidate}:`));
  return kind && { kind, id: key.slice(kind.length + 1) };
}

export function textOf(record: Music): string {
  return JSON.stringify(storedForm(record));
}

export function entryOf(record: Music): StoredEntry {
  return [keyOf(refTo(record)), textOf(record)];
}

/** It leaves the id to the key, so that it is shorter than the pattern and fits in a full storage. */
export function tombstoneText(pattern: Pattern): string {
  return JSON.stringify({ version: TOMBSTONE_VERSION, deleted: { ...pattern, id: undefined } });
}

export function readTombstone(json: unknown, ref: RecordRef): Tombstone | undefined {
  if (isVersion1Tombstone(json)) return ref;
  if (!v.is(tombstoneSchema, json)) return undefined;
  const pattern = readPattern({ ...json.deleted, id: ref.id });
  return pattern.ok ? { ...ref, record: pattern.value } : ref;
}

/**
 * One bad row fails a whole `multiGet`, so a failed batch is read again key by key. Reads wait for
 * each other because AsyncStorage merges simultaneous ones, which would then fail together.
 */
export async function readTexts(
  storage: KeyValueStore,
  keys: readonly string[],
  batchSize: number = KEYS_PER_READ,
): Promise<Map<string, string>> {
  const texts = new Map<string, string>();
  for (let start = 0; start < keys.length; start += batchSize) {
    const batch = keys.slice(start, start + batchSize);
    const entries = await storage
      .multiGet(batch)
      .catch(async () => (batch.length > 1 ? readTexts(storage, batch, 1) : []));
    for (const [key, text] of entries) texts.set(key, text);
  }
  return texts;
}

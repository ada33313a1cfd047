import type { Bundle, Library } from '@/lib/model/library';
import { recordAt } from '@/lib/model/libraryEdits';
import { isNewer, parseJson, readPattern, readSequence } from '@/lib/model/readRecord';
import type { LibraryRecord, RecordKind } from '@/lib/model/record';
import type { Result } from '@/lib/result';
import type { KeyValueStore } from '@/services/ports';

import { keyOf, refOf, TOMBSTONE } from './entries';

/** On phones, AsyncStorage's work on a `multiGet` grows with the square of its keys. */
const KEYS_PER_READ = 200;

export interface Reading extends Bundle {
  /** The ids of patterns whose delete was cut short. */
  readonly tombstones: readonly string[];
  /** By key, the records that must be left as they are. */
  readonly unreadable: ReadonlyMap<string, 'damaged' | 'newer'>;
}

/** Reads the stored records that `known` lacks. Rejects only if the keys cannot be listed. */
export async function readLibrary(storage: KeyValueStore, known: Library): Promise<Reading> {
  const refs = (await storage.keys())
    .flatMap((key) => refOf(key) ?? [])
    .filter((ref) => !recordAt(known, ref));
  const texts = await readTexts(storage, refs.map(keyOf));
  const tombstones: string[] = [];
  const unreadable = new Map<string, 'damaged' | 'newer'>();

  function readAll<T extends LibraryRecord>(
    kind: RecordKind,
    read: (value: unknown) => Result<T>,
  ): T[] {
    const records: T[] = [];
    for (const ref of refs.filter((candidate) => candidate.kind === kind)) {
      const text = texts.get(keyOf(ref)) ?? '';
      const json = parseJson(text);
      const record = read(json);
      if (record.ok && record.value.id === ref.id) records.push(record.value);
      else if (kind === 'pattern' && text === TOMBSTONE) tombstones.push(ref.id);
      else unreadable.set(keyOf(ref), isNewer(json, 2) ? 'newer' : 'damaged');
    }
    return records;
  }

  const patterns = readAll('pattern', readPattern);
  const sequences = readAll('sequence', readSequence);
  return { patterns, sequences, tombstones, unreadable };
}

/**
 * One bad row fails a whole `multiGet`, so a failed batch is read again key by key. Reads wait for
 * each other because AsyncStorage merges simultaneous ones, which would then fail together.
 */
async function readTexts(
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

import {
  isSequence,
  recordAt,
  recordsIn,
  refTo,
  withoutRecord,
  withRecords,
  type Bundle,
  type Library,
  type Music,
} from '@/lib/model/library';
import type { Pattern } from '@/lib/model/pattern';
import { usesPattern, type Sequence } from '@/lib/model/sequence';
import { mapAsWork } from '@/lib/work';
import { inSlices } from '@/services/jobs';
import type { KeyValueStore, StoredEntry } from '@/services/ports';

import { entryOf, keyOf, refOf, textOf, tombstoneText } from './entries';
import { readLibrary, type Dependency, type Reading, type Unreadable } from './readLibrary';
import { createWriter } from './writer';

/** The library in storage. Calls must not overlap, and reject if storage fails. */
interface StoredLibrary {
  /** Reads the records that the library on screen lacks, and its provisional sequences again. */
  read(): Promise<Reading>;
  /** The provisional sequences, as they will be read once the library has these patterns. */
  provisionalWith(patterns: readonly Pattern[]): Promise<readonly Sequence[]>;
  /** A damaged record that is replaced has its bytes set aside. No other unreadable one is replaced. */
  write(bundle: Bundle): Promise<void>;
  /** Changes one key, so it either happens or does not. A linked pattern leaves a tombstone. */
  remove(record: Music): Promise<void>;
  /** Stores the sequences that deletes have trimmed on screen, and drops the tombstones. */
  finishDeletes(): Promise<void>;
}

export function createStoredLibrary(
  storage: KeyValueStore,
  onScreen: () => Library,
): StoredLibrary {
  const writer = createWriter(storage, (key) => {
    const ref = refOf(key);
    const record = ref && recordAt(onScreen(), ref);
    return record ? textOf(record) : (tombstones.get(key) ?? unreadable.get(key)?.text);
  });
  const tombstones = new Map<string, string>();
  let unreadable = new Map<string, Unreadable>();
  let dependencies: Dependency[] = [];
  let provisional: Reading['provisional'] = [];

  function withoutProvisional(): Library {
    return provisional.reduce(withoutRecord, onScreen());
  }

  function addTombstone(patternId: string, text: string, sequences: Iterable<Sequence>): void {
    tombstones.set(keyOf({ kind: 'pattern', id: patternId }), text);
    for (const sequence of sequences) {
      if (usesPattern(sequence, patternId))
        dependencies.push({ sequenceId: sequence.id, patternId });
    }
  }

  /** Stores each sequence that depends on these keys as it is on screen, which ends its dependence. */
  async function writeDependentsOf(keys: Iterable<string>): Promise<void> {
    const changing = new Set(keys);
    const ids = new Set(
      dependencies
        .filter(({ patternId }) => changing.has(keyOf({ kind: 'pattern', id: patternId })))
        .map(({ sequenceId }) => sequenceId),
    );
    const sequences = [...ids].flatMap((id) => onScreen().sequences.get(id) ?? []);
    await writer.write(sequences.map(entryOf));
    dependencies = dependencies.filter(({ sequenceId }) => !ids.has(sequenceId));
  }

  /** Such a sequence may link any pattern, so tombstones are kept until it can be read. */
  function hasUnreadableSequence(): boolean {
    return [...unreadable.values()].some(({ kind }) => kind === 'sequence');
  }

  return {
    async read() {
      await writer.repair();
      const reading = await readLibrary(storage, withoutProvisional());
      provisional = reading.provisional;
      unreadable = new Map(reading.unreadable.map((record) => [keyOf(record), record]));
      dependencies = [...dependencies, ...reading.dependencies];
      reading.tombstones.forEach(({ id, text }) => addTombstone(id, text, reading.sequences));
      return reading;
    },

    async provisionalWith(patterns) {
      const lacking = patterns.filter(({ id }) => !onScreen().patterns.has(id));
      const known = withRecords(withoutProvisional(), { patterns: lacking, sequences: [] });
      return (await readLibrary(storage, known)).sequences;
    },

    async write(bundle) {
      const entries = await inSlices(mapAsWork(recordsIn(bundle), entryOf));
      const keys = entries.map(([key]) => key);
      const replaced = keys.flatMap((key) => unreadable.get(key) ?? []);
      if (replaced.some(({ cause }) => cause !== 'damaged')) throw new Error('The id is taken');
      await writer.write(replaced.map((old): StoredEntry => [`damaged:${keyOf(old)}`, old.text]));
      await writeDependentsOf(keys);
      await writer.write(entries);
      for (const key of keys) {
        tombstones.delete(key);
        unreadable.delete(key);
      }
    },

    async remove(record) {
      const key = keyOf(refTo(record));
      const sequences = [...onScreen().sequences.values()];
      const mayBeLinked =
        hasUnreadableSequence() || sequences.some((sequence) => usesPattern(sequence, record.id));
      if (isSequence(record) || !mayBeLinked) return writer.remove(key);
      const text = tombstoneText(record);
      await writer.write([[key, text]]);
      addTombstone(record.id, text, sequences);
    },

    async finishDeletes() {
      await writeDependentsOf(tombstones.keys());
      if (hasUnreadableSequence()) return;
      for (const key of tombstones.keys()) {
        await storage.remove(key);
        tombstones.delete(key);
      }
    },
  };
}

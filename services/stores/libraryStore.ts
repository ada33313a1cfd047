import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { planImport, type ImportPlan } from '@/lib/backup/importPlan';
import { copyOf } from '@/lib/model/copies';
import type { Bundle, Library } from '@/lib/model/library';
import {
  EMPTY_LIBRARY,
  recordAt,
  trimmer,
  type Trim,
  withoutRecord,
  withRecords,
} from '@/lib/model/libraryEdits';
import { patternName, patternSchema } from '@/lib/model/pattern';
import type { Mint, RecordRef } from '@/lib/model/record';
import { sequenceName, sequenceSchema, usesPattern, type Sequence } from '@/lib/model/sequence';
import type { Notices } from '@/services/notices';
import type { KeyValueStore } from '@/services/ports';
import { entriesOf, keyOf, refOf, textOf, TOMBSTONE } from '@/services/storage/entries';
import { readLibrary, type Reading } from '@/services/storage/readLibrary';
import { createQueue } from '@/services/queue';
import { unreadableMessage } from '@/services/storage/unreadableMessage';
import { createWriter } from '@/services/storage/writer';

interface LibraryState extends Library {
  readonly loaded: boolean;
  /** The records deleted since launch. */
  readonly deleted: Library;
  readonly trim: Trim;
}

/**
 * Actions take turns, and change the state only once storage has the change. One that resolves to
 * false has changed nothing and has posted a notice.
 */
export interface LibraryStore {
  readonly state: StoreApi<LibraryState>;
  load(): Promise<void>;
  save(bundle: Bundle): Promise<boolean>;
  duplicate(ref: RecordRef): Promise<boolean>;
  /** A pattern takes the steps that play it along. */
  remove(ref: RecordRef): Promise<boolean>;
  /** Undoes a `remove`, and puts back the steps that went with it. */
  restore(ref: RecordRef): Promise<boolean>;
  /** Adds a backup's records beside those that are there. Rejects if storage fails. */
  merge(file: Bundle): Promise<ImportPlan>;
}

interface Needs {
  readonly storage: KeyValueStore;
  readonly mint: Mint;
  readonly notices: Notices;
}

export function createLibraryStore({ storage, mint, notices }: Needs): LibraryStore {
  const state = createStore<LibraryState>(() => ({
    ...EMPTY_LIBRARY,
    loaded: false,
    deleted: EMPTY_LIBRARY,
    trim: (sequence) => sequence,
  }));
  const enqueue = createQueue();
  const writer = createWriter(storage, (key) => {
    const ref = refOf(key);
    const record = ref && recordAt(state.getState(), ref);
    return record && textOf(record);
  });
  const untrimmed = new WeakMap<Sequence, Sequence>();
  let unreadable: Reading['unreadable'] = new Map();

  async function put(bundle: Bundle): Promise<void> {
    const entries = entriesOf(bundle);
    if (entries.some(([key]) => unreadable.has(key))) throw new Error('The id is taken');
    await writer.write(entries);
    const library = withRecords(state.getState(), bundle);
    const deleted = entries
      .flatMap(([key]) => refOf(key) ?? [])
      .reduce(withoutRecord, state.getState().deleted);
    state.setState({ ...library, deleted, trim: trimmer(deleted, library) });
  }

  /** Takes in the stored records that the state lacks, and finishes deletes that were cut short. */
  async function catchUp(): Promise<void> {
    await writer.repair();
    const reading = await readLibrary(storage, state.getState());
    const found = withRecords(state.getState(), reading);
    unreadable = reading.unreadable;
    state.setState({ ...found, loaded: true });
  }

  async function clearTombstones(ids: readonly string[]): Promise<void> {
    // A sequence that could not be read may need them on a day when it can.
    if ([...unreadable.keys()].some((key) => refOf(key)?.kind === 'sequence')) return;
    for (const id of ids) await storage.remove(keyOf({ kind: 'pattern', id })).catch(later);
  }

  async function load(): Promise<void> {
    if (state.getState().loaded) return;
    try {
      await catchUp();
      if (unreadable.size > 0) report(unreadableMessage(unreadable));
    } catch {
      state.setState({ loaded: true });
      report("Couldn't read your library. Nothing was deleted. Restart the app");
    }
  }

  function save(bundle: Bundle): Promise<void> {
    const updatedAt = mint.timestamp();
    const patterns = bundle.patterns.map((pattern) => ({
      ...pattern,
      name: patternName(pattern),
      updatedAt,
    }));
    const sequences = bundle.sequences.map((sequence) => ({
      ...state.getState().trim(sequence),
      name: sequenceName(sequence),
      updatedAt,
    }));
    // A record that the next launch would refuse must never replace a good one.
    patterns.forEach((pattern) => v.parse(patternSchema, pattern));
    sequences.forEach((sequence) => v.parse(sequenceSchema, sequence));
    return put({ patterns, sequences });
  }

  function duplicate({ kind, id }: RecordRef): Promise<void> {
    const { patterns, sequences } = state.getState();
    const pattern = kind === 'pattern' && patterns.get(id);
    if (pattern)
      return put({ patterns: [copyOf(pattern, patterns.values(), mint)], sequences: [] });
    const sequence = kind === 'sequence' && sequences.get(id);
    if (sequence)
      return put({ patterns: [], sequences: [copyOf(sequence, sequences.values(), mint)] });
    throw new Error('The original is gone');
  }

  async function remove(ref: RecordRef): Promise<void> {
    const library = state.getState();
    if (!recordAt(library, ref)) return;
    const patternIds = ref.kind === 'pattern' ? [ref.id] : [];
    const kinds = `${ref.kind}s` as const;
    const deleted = {
      ...library.deleted,
      [kinds]: new Map<string, unknown>(library.deleted[kinds]).set(ref.id, recordAt(library, ref)),
    };
    const trim = trimmer(deleted, library);
    const affected = [...library.sequences.values()].filter(
      (sequence) => trim(sequence) !== sequence,
    );
    affected.forEach((sequence) =>
      untrimmed.set(trim(sequence), untrimmed.get(sequence) ?? sequence),
    );
    const trimmed = { patterns: [], sequences: affected.map(trim) };
    if (trimmed.sequences.length > 0) {
      await writer.write([[keyOf(ref), TOMBSTONE], ...entriesOf(trimmed)]);
      await clearTombstones(patternIds);
    } else {
      await writer.remove(keyOf(ref));
    }
    state.setState({ ...withRecords(withoutRecord(library, ref), trimmed), deleted, trim });
  }

  function restore(ref: RecordRef): Promise<void> {
    const library = state.getState();
    const sequence = ref.kind === 'sequence' && library.deleted.sequences.get(ref.id);
    if (sequence) return put({ patterns: [], sequences: [library.trim(sequence)] });
    const pattern = library.deleted.patterns.get(ref.id);
    const patterns = pattern ? [pattern] : [];
    const trim = trimmer(
      withoutRecord(library.deleted, ref),
      withRecords(library, { patterns, sequences: [] }),
    );
    const sequences = [...library.sequences.values()]
      .flatMap((held) => untrimmed.get(held) ?? [])
      .filter((whole) => usesPattern(whole, ref.id))
      .map(trim);
    return put({ patterns, sequences });
  }

  async function merge(file: Bundle): Promise<ImportPlan> {
    // A file brings its own ids, so it is safe only once every stored key is accounted for.
    await catchUp();
    const plan = planImport(file, state.getState(), (ref) => unreadable.has(keyOf(ref)), mint);
    await put(plan.added);
    return plan;
  }

  async function attempt(verb: string, action: () => Promise<void>): Promise<boolean> {
    try {
      await enqueue(action);
      return true;
    } catch {
      report(`Couldn't ${verb}. Try again`);
      return false;
    }
  }

  function report(message: string): void {
    notices.post({ message, tone: 'error' });
  }

  return {
    state,
    load: () => enqueue(load),
    save: (bundle) => attempt('save', () => save(bundle)),
    duplicate: (ref) => attempt('save', () => duplicate(ref)),
    remove: (ref) => attempt('delete', () => remove(ref)),
    restore: (ref) => attempt('undo', () => restore(ref)),
    merge: (file) => enqueue(() => merge(file)),
  };
}

/** A tombstone that stays does no harm: the next launch finishes its delete. */
function later(): void {}

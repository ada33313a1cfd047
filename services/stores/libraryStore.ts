import { createStore, type StoreApi } from 'zustand/vanilla';

import { planImport, type ImportPlan } from '@/lib/backup/importPlan';
import {
  bundled,
  EMPTY_LIBRARY,
  recordAt,
  recordsIn,
  refTo,
  withoutRecord,
  withRecords,
  withTidyName,
  type Bundle,
  type Library,
  type Music,
} from '@/lib/model/library';
import { canBeReadBack } from '@/lib/model/readRecord';
import { copyOf, type Mint, type RecordRef } from '@/lib/model/record';
import { counted } from '@/lib/text/labels';
import { createQueue, inSlices, type OnProgress } from '@/services/jobs';
import type { Notices } from '@/services/notices';
import type { KeyValueStore } from '@/services/ports';
import type { Unreadable } from '@/services/storage/readLibrary';
import { createStoredLibrary } from '@/services/storage/storedLibrary';

import { deletionsFrom, type Deletion, type Deletions } from './deletions';

const READING = 'reading the library';
const WRITING = 'writing the library';

interface LibraryState extends Library {
  readonly loaded: boolean;
  /** With `all`, storage would not list its keys. */
  readonly unreadable: readonly Unreadable[] | 'all';
  readonly deletions: Deletions;
}

/**
 * Actions run one at a time, and change the state only once storage has the change. One that
 * resolves to false has changed nothing and has posted a notice.
 */
export interface LibraryStore {
  readonly state: StoreApi<LibraryState>;
  load(): Promise<void>;
  /** Tries once more whatever could not be read. */
  readAgain(): Promise<void>;
  save(bundle: Bundle): Promise<boolean>;
  duplicate(ref: RecordRef): Promise<boolean>;
  /** A pattern takes the steps that play it along. */
  remove(ref: RecordRef): Promise<boolean>;
  /** Undoes a `remove`. The steps come back in each sequence that was not saved meanwhile. */
  restore(ref: RecordRef): Promise<boolean>;
  /**
   * Adds a backup's records beside those that are there. Rejects if storage fails, and resolves to
   * nothing if it is cancelled before the writing begins.
   */
  merge(file: Bundle, onProgress: OnProgress, signal: AbortSignal): Promise<ImportPlan | undefined>;
}

interface Needs {
  readonly storage: KeyValueStore;
  readonly mint: Mint;
  readonly notices: Notices;
}

export function createLibraryStore({ storage, mint, notices }: Needs): LibraryStore {
  const state = createStore<LibraryState>((_, get) => ({
    ...EMPTY_LIBRARY,
    loaded: false,
    unreadable: 'all',
    deletions: deletionsFrom(get),
  }));
  const { getState, setState } = state;
  const stored = createStoredLibrary(storage, getState);
  const enqueue = createQueue();

  async function put(records: readonly Music[]): Promise<void> {
    const deletions = getState().deletions.without(records.map(refTo));
    const { patterns, sequences } = bundled(records);
    const bundle = { patterns, sequences: sequences.map(deletions.trim) };
    await stored.write(bundle);
    setState({ ...withRecords(getState(), bundle), deletions });
  }

  /** Shows `library` without the steps of deleted patterns, and then stores it so. */
  async function showTrimmed(library: Library, deleted: readonly Deletion[]): Promise<void> {
    const deletions = getState().deletions.with(deleted);
    const trimmed = [...library.sequences.values()]
      .map(deletions.trim)
      .filter((sequence) => sequence !== library.sequences.get(sequence.id));
    setState({ ...withRecords(library, bundled(trimmed)), deletions });
    // The delete stands even if this fails: the next launch finishes it from its tombstone.
    await stored.finishDeletes().catch(() => {});
  }

  async function read(): Promise<readonly Unreadable[]> {
    const { unreadable, tombstones, ...found } = await stored.read();
    setState({ ...withRecords(getState(), found), unreadable });
    await showTrimmed(getState(), tombstones);
    if (unreadable.length === 0) notices.withdraw(READING);
    return unreadable;
  }

  /** A failure needs no handling, since `unreadable` goes on saying what is missing. */
  async function tryToRead(): Promise<void> {
    await read().catch(() => {});
  }

  async function load(): Promise<void> {
    if (getState().loaded) return;
    await tryToRead();
    setState({ loaded: true });
    const message = readingProblem(getState());
    if (message) notices.post({ message, tone: 'error', topic: READING });
  }

  async function save(bundle: Bundle): Promise<void> {
    // A record that could not be read must not be overwritten, so try to read it first.
    if (hasUnread(getState())) await tryToRead();
    const updatedAt = mint.timestamp();
    const records = recordsIn(bundle).map((record) => withTidyName({ ...record, updatedAt }));
    if (!records.every(canBeReadBack))
      throw new Error('A good record must not become a damaged one');
    await put(records);
  }

  function duplicate(ref: RecordRef): Promise<void> {
    const record = recordAt(getState(), ref);
    if (!record) throw new Error('The original is gone');
    return put([copyOf(record, getState()[`${ref.kind}s`].values(), mint)]);
  }

  async function remove(ref: RecordRef): Promise<void> {
    const record = recordAt(getState(), ref);
    if (!record) return;
    await stored.remove(record);
    await showTrimmed(withoutRecord(getState(), ref), [{ ...ref, record }]);
  }

  async function merge(
    file: Bundle,
    onProgress: OnProgress,
    signal: AbortSignal,
  ): Promise<ImportPlan | undefined> {
    // A file brings its own ids, so it is safe only once every stored key is accounted for.
    const unreadable = await read();
    const held = withRecords(getState(), bundled(await stored.provisionalWith(file.patterns)));
    const plan = await inSlices(planImport(file, held, unreadable, mint), onProgress, signal);
    if (!plan) return undefined;
    await put(plan.arrivals.map(({ record }) => record));
    await tryToRead();
    return plan;
  }

  async function attempt(verb: string, action: () => Promise<void>): Promise<boolean> {
    try {
      await enqueue(action);
      notices.withdraw(WRITING);
      return true;
    } catch {
      notices.post({ message: `Couldn't ${verb}. Try again`, tone: 'error', topic: WRITING });
      return false;
    }
  }

  return {
    state,
    load: () => enqueue(load),
    readAgain: () => enqueue(tryToRead),
    save: (bundle) => attempt('save', () => save(bundle)),
    duplicate: (ref) => attempt('save', () => duplicate(ref)),
    remove: (ref) => attempt('delete', () => remove(ref)),
    restore: (ref) => attempt('undo', () => put(getState().deletions.undoing(ref))),
    merge: (...given) => enqueue(() => merge(...given)),
  };
}

function hasUnread({ unreadable }: LibraryState): boolean {
  return unreadable === 'all' || unreadable.some(({ cause }) => cause === 'unread');
}

function readingProblem({ unreadable }: LibraryState): string | undefined {
  if (unreadable === 'all')
    return "Couldn't read your library. Nothing was deleted. Restart the app";
  if (unreadable.length === 0) return undefined;
  const items = counted(unreadable.length, 'saved item');
  return unreadable.every(({ cause }) => cause === 'newer')
    ? `Couldn't read ${items} from a newer version of Aksak. Update the app`
    : `Couldn't read ${items}. Nothing was deleted`;
}

import * as v from 'valibot';

import { refTo, type Music } from '@/lib/model/library';
import { patternSchema } from '@/lib/model/pattern';
import { parseJson } from '@/lib/model/readRecord';
import { sequenceSchema } from '@/lib/model/sequence';
import { createQueue } from '@/services/jobs';
import type { KeyValueStore, StoredEntry } from '@/services/ports';

import { keyOf, readTexts, refOf, textOf } from './entries';

const PREFIX = 'draft:';
/** A passage has a key of its own, since its sequence may fill a whole value. */
const PASSAGE_PREFIX = `${PREFIX}passage:`;
const PASSAGE_VERSION = 1;
/** Stands in the place of a draft that was emptied to make room. */
const EMPTIED = '{}';

const passageSchema = v.object({ version: v.literal(PASSAGE_VERSION), text: v.string() });
const musicSchema = v.union([sequenceSchema, patternSchema]);

interface KeptDraft {
  readonly record: Music;
  /** Typed for a sequence, and not added yet. */
  readonly passage: string;
}

interface DraftsFound {
  readonly records: readonly Music[];
  readonly passages: readonly (readonly [sequenceId: string, text: string])[];
  readonly damagedKeys: readonly string[];
  /** How many values storage would not hand over. They may well be whole. */
  readonly unread: number;
}

/** Unsaved work in storage, apart from the saved records. */
export interface StoredDrafts {
  /** The storage for everything else. If a write fails, drafts are emptied to make room for it. */
  readonly storage: KeyValueStore;
  read(): Promise<DraftsFound>;
  /** Writes what has changed. Resolves to whether storage has it all. */
  write(drafts: readonly KeptDraft[]): Promise<boolean>;
  removeAllBut(records: readonly Music[]): Promise<void>;
  removeDamaged(keys: readonly string[]): Promise<void>;
  onEmptied(listener: () => void): void;
}

export function createStoredDrafts(storage: KeyValueStore): StoredDrafts {
  const enqueue = createQueue();
  /** What each key is known to hold. It is undefined after a failed write, or once emptied. */
  const held = new Map<string, Music | string | undefined>();
  let reportEmptied = (): void => {};

  async function read(): Promise<DraftsFound> {
    // The library reports a storage that will not list its keys.
    const keys = (await storage.keys().catch(() => [])).filter((key) => key.startsWith(PREFIX));
    const texts = await readTexts(storage, keys);
    for (const [key, text] of texts) {
      const value = valueIn(key, parseJson(text));
      if (value !== undefined || text === EMPTIED) held.set(key, value);
    }
    return {
      records: [...held.values()].filter((value) => typeof value === 'object'),
      passages: [...held].flatMap(([key, value]) =>
        typeof value === 'string' ? [[key.slice(PASSAGE_PREFIX.length), value] as const] : [],
      ),
      damagedKeys: [...texts.keys()].filter((key) => !held.has(key)),
      unread: keys.length - texts.size,
    };
  }

  async function set(key: string, value: Music | string): Promise<boolean> {
    if (value === '') return remove(key);
    if (held.get(key) === value) return true;
    const written = await succeeds(storage.multiSet([[key, draftText(value)]]));
    held.set(key, written ? value : undefined);
    return written;
  }

  async function remove(key: string): Promise<boolean> {
    if (held.has(key) && (await succeeds(storage.remove(key)))) held.delete(key);
    return !held.has(key);
  }

  async function write(drafts: readonly KeptDraft[]): Promise<boolean> {
    let hasAll = true;
    for (const { record, passage } of drafts) {
      // In this order, an added passage stays until the bars that were made from it are stored.
      const stored =
        (await set(draftKey(record), record)) && (await set(PASSAGE_PREFIX + record.id, passage));
      hasAll &&= stored;
    }
    return hasAll;
  }

  async function removeDraft(key: string): Promise<void> {
    const ref = refOf(key.slice(PREFIX.length));
    if (ref?.kind !== 'sequence' || (await remove(PASSAGE_PREFIX + ref.id))) await remove(key);
  }

  async function removeAllBut(records: readonly Music[]): Promise<void> {
    const wanted = new Set(records.map(draftKey));
    for (const key of held.keys()) {
      if (!wanted.has(key) && !key.startsWith(PASSAGE_PREFIX)) await removeDraft(key);
    }
  }

  async function removeDamaged(keys: readonly string[]): Promise<void> {
    // A new draft may have taken a damaged one's key.
    for (const key of keys.filter((damaged) => !held.has(damaged))) {
      held.set(key, undefined);
      await removeDraft(key);
    }
  }

  /** Empties drafts until the entries fit, beginning with the drafts of those very records. */
  async function writeInPlaceOfDrafts(entries: readonly StoredEntry[]): Promise<boolean> {
    const own = entries.map(([key]) => PREFIX + key).filter((key) => held.has(key));
    for (const key of new Set([...own, ...held.keys()])) {
      // Emptied rather than removed, so that a storage which refuses every write keeps its drafts.
      if (!(await succeeds(storage.multiSet([[key, EMPTIED]])))) continue;
      held.set(key, undefined);
      reportEmptied();
      if (await succeeds(storage.multiSet(entries))) return true;
    }
    return false;
  }

  return {
    storage: {
      keys: () => storage.keys(),
      multiGet: (keys) => storage.multiGet(keys),
      remove: (key) => storage.remove(key),
      multiSet: (entries) =>
        storage.multiSet(entries).catch(async (error: unknown) => {
          if (!(await enqueue(() => writeInPlaceOfDrafts(entries)))) throw error;
        }),
    },
    read: () => enqueue(read),
    write: (drafts) => enqueue(() => write(drafts)),
    removeAllBut: (records) => enqueue(() => removeAllBut(records)),
    removeDamaged: (keys) => enqueue(() => removeDamaged(keys)),
    onEmptied: (listener) => void (reportEmptied = listener),
  };
}

function draftKey(record: Music): string {
  return PREFIX + keyOf(refTo(record));
}

function draftText(value: Music | string): string {
  if (typeof value !== 'string') return textOf(value);
  return JSON.stringify({ version: PASSAGE_VERSION, text: value });
}

function valueIn(key: string, json: unknown): Music | string | undefined {
  if (key.startsWith(PASSAGE_PREFIX)) return v.is(passageSchema, json) ? json.text : undefined;
  const { success, output } = v.safeParse(musicSchema, json, { abortEarly: true });
  return success && key === PREFIX + keyOf(refTo(output)) ? output : undefined;
}

function succeeds(work: Promise<void>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}

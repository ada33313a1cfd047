import * as v from 'valibot';

import type { Music } from '@/lib/model/library';
import { refTo } from '@/lib/model/libraryEdits';
import { patternSchema } from '@/lib/model/pattern';
import { parseJson } from '@/lib/model/readRecord';
import { sequenceSchema } from '@/lib/model/sequence';
import { createQueue } from '@/services/jobs';
import type { KeyValueStore, StoredEntry } from '@/services/ports';

import { keyOf, readTexts, textOf } from './entries';

const PREFIX = 'draft:';
/** A passage has a key of its own, since its sequence may fill a whole value. */
const PASSAGE_PREFIX = `${PREFIX}passage:`;
const PASSAGE_VERSION = 1;
/** What a draft leaves behind when it gives up its room. */
const GAVE_WAY = '{}';

const passageSchema = v.object({ version: v.literal(PASSAGE_VERSION), text: v.string() });
const musicSchema = v.union([sequenceSchema, patternSchema]);

export interface KeptDraft {
  readonly record: Music;
  /** Typed for a sequence, and not added yet. */
  readonly passage: string;
}

/** Unsaved work in storage, apart from the saved records. */
export interface StoredDrafts {
  /** The storage for all else. When it is full, drafts give up their room. */
  readonly storage: KeyValueStore;
  read(): Promise<{
    readonly drafts: readonly KeptDraft[];
    readonly damagedKeys: readonly string[];
  }>;
  /** Writes what has changed. Resolves to whether storage has it all. */
  write(drafts: readonly KeptDraft[]): Promise<boolean>;
  removeAllBut(drafts: readonly KeptDraft[]): Promise<void>;
  removeDamaged(keys: readonly string[]): Promise<void>;
  onGivingWay(listener: () => void): void;
}

export function createStoredDrafts(storage: KeyValueStore): StoredDrafts {
  const enqueue = createQueue();
  /** What each key holds. Undefined: a write failed or the draft gave way, so it is to be written. */
  const held = new Map<string, Music | string | undefined>();
  let gaveWay = (): void => {};

  async function read(): ReturnType<StoredDrafts['read']> {
    // The library reports a storage that will not list its keys.
    const keys = (await storage.keys().catch(() => [])).filter((key) => key.startsWith(PREFIX));
    const texts = await readTexts(storage, keys);
    for (const [key, text] of texts) {
      const value = valueIn(key, parseJson(text));
      if (value !== undefined || text === GAVE_WAY) held.set(key, value);
    }
    const drafts = [...held.values()].flatMap((record) => {
      if (typeof record !== 'object') return [];
      const passage = held.get(PASSAGE_PREFIX + record.id);
      return { record, passage: typeof passage === 'string' ? passage : '' };
    });
    return { drafts, damagedKeys: keys.filter((key) => !held.has(key)) };
  }

  async function write(drafts: readonly KeptDraft[]): Promise<boolean> {
    const changed = [...valuesOf(drafts)].filter(([key, value]) => held.get(key) !== value);
    for (const [key, value] of changed) {
      const written = await succeeds(storage.multiSet([[key, draftText(value)]]));
      held.set(key, written ? value : undefined);
    }
    return changed.every(([key, value]) => held.get(key) === value);
  }

  async function removeAllBut(drafts: readonly KeptDraft[]): Promise<void> {
    const wanted = valuesOf(drafts);
    for (const key of held.keys()) {
      if (!wanted.has(key) && (await succeeds(storage.remove(key)))) held.delete(key);
    }
  }

  async function removeDamaged(keys: readonly string[]): Promise<void> {
    // A new draft may have taken a damaged one's key.
    for (const key of keys) if (!held.has(key)) await succeeds(storage.remove(key));
  }

  /** Empties drafts until the entries fit, beginning with the drafts of those very records. */
  async function writeInPlaceOfDrafts(entries: readonly StoredEntry[]): Promise<boolean> {
    const own = entries.map(([key]) => PREFIX + key).filter((key) => held.has(key));
    for (const key of new Set([...own, ...held.keys()])) {
      // A write, not a removal: a storage that refuses all writes must be left its drafts.
      await storage.multiSet([[key, GAVE_WAY]]);
      held.set(key, undefined);
      gaveWay();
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
    removeAllBut: (drafts) => enqueue(() => removeAllBut(drafts)),
    removeDamaged: (keys) => enqueue(() => removeDamaged(keys)),
    onGivingWay: (listener) => void (gaveWay = listener),
  };
}

function valuesOf(drafts: readonly KeptDraft[]): Map<string, Music | string> {
  const values = new Map<string, Music | string>();
  for (const { record, passage } of drafts) {
    values.set(PREFIX + keyOf(refTo(record)), record);
    if (passage) values.set(PASSAGE_PREFIX + record.id, passage);
  }
  return values;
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

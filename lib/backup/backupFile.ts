import * as v from 'valibot';

import { isSequence, recordsIn, storedForm, type Bundle, type Music } from '@/lib/model/library';
import type { FindPattern } from '@/lib/model/pattern';
import {
  isNewer,
  NEWER,
  parseJson,
  readPattern,
  readSequence,
  unreadableName,
} from '@/lib/model/readRecord';
import type { RecordKind } from '@/lib/model/record';
import { sizeProblem } from '@/lib/model/sequence';
import { SETTINGS_VERSION, settingsSchema, type Settings } from '@/lib/model/settings';
import { failure, success, type Result } from '@/lib/result';
import { mapAsWork, type Work } from '@/lib/work';

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const BACKUP_VERSION = 2;
const FORMAT = 'aksak';
const OPENING = `{"format":"${FORMAT}"`;
/** Recognises a backup that is no longer valid JSON, whatever the order of its keys. */
const OUR_WORDS = new RegExp(`"(${FORMAT}|patterns|sequences)"`);
const FORMAT_IN_UTF16 = [...FORMAT].join('\0');
/** What a UTF-8 decoder leaves where it met a letter in another encoding. */
const LOST_LETTER = '\ufffd';

const EMPTY = 'This file is empty.';
const NOT_OURS = "This file isn't an Aksak backup.";
const CUT_SHORT = 'This backup is cut short or garbled. Export or send it again.';
const NOT_UTF8 = 'This backup was saved in another text encoding. Save it as UTF-8.';
const NEWER_FILE = `This backup is ${NEWER}. Update the app to import it.`;

const formatSchema = v.object({ format: v.literal(FORMAT) });
const fileSchema = v.object({
  version: v.picklist([1, BACKUP_VERSION]),
  patterns: v.array(v.unknown()),
  sequences: v.array(v.unknown()),
  settings: v.optional(v.unknown()),
});

export interface Backup extends Bundle {
  /** Only the backup of a whole library has them. */
  readonly settings?: Settings;
}

/** Something in a file that cannot be imported: "the pattern “Five”", and why. */
export interface LeftOut {
  readonly name: string;
  readonly cause: string;
}

export function* writeBackup(backup: Backup): Work<string> {
  const texts = yield* mapAsWork(recordsIn(backup), recordText);
  const patterns = `"patterns":[${texts.slice(0, backup.patterns.length).join()}]`;
  const sequences = `"sequences":[${texts.slice(backup.patterns.length).join()}]`;
  const settings = backup.settings ? `,"settings":${JSON.stringify(backup.settings)}` : '';
  return `${OPENING},"version":${BACKUP_VERSION},${patterns},${sequences}${settings}}`;
}

function recordText(record: Music): string {
  // Escaped, a name that really holds this character is not taken for damage.
  return JSON.stringify(storedForm(record)).replaceAll(LOST_LETTER, '\\ufffd');
}

/** Steps may link patterns that the file lacks, and that `findHeld` may find in the library. */
export function* readBackup(
  fileText: string,
  findHeld: FindPattern,
): Work<Result<Backup & { readonly leftOut: readonly LeftOut[] }>> {
  const file = readFile(fileText);
  if (!file.ok) return file;
  const total = file.value.patterns.length + file.value.sequences.length;
  const leftOut: LeftOut[] = [];
  let done = 0;

  function* readAll<T extends Music>(
    kind: RecordKind,
    values: readonly unknown[],
    read: (value: unknown) => Result<T>,
  ): Work<Map<string, T>> {
    const records = new Map<string, T>();
    for (const value of values) {
      yield done++ / total;
      const record = read(value);
      const cause = record.ok ? whyNotImportable(record.value, records) : record.problem;
      if (cause) leftOut.push({ name: unreadableName(kind, JSON.stringify(value)), cause });
      else if (record.ok) records.set(record.value.id, record.value);
    }
    return records;
  }

  function readSettings(value: unknown): Settings | undefined {
    const reading = v.safeParse(v.optional(settingsSchema), value);
    if (reading.success) return reading.output;
    leftOut.push({
      name: 'the settings',
      cause: isNewer(value, SETTINGS_VERSION) ? NEWER : 'damaged',
    });
    return undefined;
  }

  const patterns = yield* readAll('pattern', file.value.patterns, readPattern);
  const sequences = yield* readAll('sequence', file.value.sequences, (value) =>
    readSequence(value, (id) => patterns.get(id) ?? findHeld(id)),
  );
  return success({
    patterns: [...patterns.values()],
    sequences: [...sequences.values()],
    settings: readSettings(file.value.settings),
    leftOut,
  });
}

function readFile(fileText: string): Result<v.InferOutput<typeof fileSchema>> {
  // Trimming takes a byte-order mark too.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) return failure(whyNotJson(text));
  if (!v.is(formatSchema, json)) return failure(NOT_OURS);
  if (isNewer(json, BACKUP_VERSION)) return failure(NEWER_FILE);
  if (text.includes(LOST_LETTER)) return failure(NOT_UTF8);
  const file = v.safeParse(fileSchema, json);
  if (file.success) return success(file.output);
  return failure(`This backup is damaged: "${v.getDotPath(file.issues[0])}" is missing or wrong.`);
}

function whyNotJson(text: string): string {
  if (text === '') return EMPTY;
  if (text.includes(FORMAT_IN_UTF16)) return NOT_UTF8;
  return OPENING.startsWith(text) || OUR_WORDS.test(text) ? CUT_SHORT : NOT_OURS;
}

function whyNotImportable(record: Music, earlier: ReadonlyMap<string, Music>): string | undefined {
  if (earlier.has(record.id)) return 'an earlier one has its id';
  return isSequence(record) && sizeProblem(record) ? 'too large to store' : undefined;
}

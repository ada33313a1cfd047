import * as v from 'valibot';

import type { Bundle } from '@/lib/model/library';
import { isNewer, parseJson, readPattern, readSequence } from '@/lib/model/readRecord';
import type { LibraryRecord, RecordKind } from '@/lib/model/record';
import { shortSequence } from '@/lib/model/sequence';
import { failure, success, type Result } from '@/lib/result';

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const BACKUP_VERSION = 2;
const FORMAT = 'aksak';
const OPENING = `{"format":"${FORMAT}"`;
/** Recognises what is left of a backup, whatever the order of its keys. */
const OUR_WORDS = new RegExp(`"(${FORMAT}|patterns|sequences)"`);
const FORMAT_IN_UTF16 = [...FORMAT].join('\0');
/** What a UTF-8 decoder leaves where it met a letter in another encoding. */
const LOST_LETTER = '\ufffd';

const EMPTY = 'This file is empty.';
const NOT_OURS = "This file isn't an Aksak backup.";
const CUT_SHORT = 'This backup is cut short or garbled. Export or send it again.';
const NOT_UTF8 = 'This backup was saved in another text encoding. Save it as UTF-8.';
const NEWER = 'This backup is from a newer version of Aksak. Update the app to import it.';

const markSchema = v.object({ format: v.literal(FORMAT) });
const envelopeSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  patterns: v.array(v.unknown()),
  sequences: v.array(v.unknown()),
});

export function writeBackup({ patterns, sequences }: Bundle): string {
  const text = JSON.stringify({
    format: FORMAT,
    version: BACKUP_VERSION,
    patterns,
    sequences: sequences.map(shortSequence),
  });
  // Escaped, a name that really holds this character is not taken for damage.
  return text.replaceAll(LOST_LETTER, '\\ufffd');
}

/** All of the file or none of it. Steps may point to patterns that it lacks, as in a library. */
export function readBackup(fileText: string): Result<Bundle> {
  // Trimming takes a byte-order mark too.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) return failure(whyNotJson(text));
  if (!v.is(markSchema, json)) return failure(NOT_OURS);
  if (isNewer(json, BACKUP_VERSION)) return failure(NEWER);
  if (text.includes(LOST_LETTER)) return failure(NOT_UTF8);

  const envelope = v.safeParse(envelopeSchema, json);
  if (!envelope.success)
    return damaged(`"${v.getDotPath(envelope.issues[0])}" is missing or wrong`);
  const data = envelope.output;
  const patterns = readRecords('pattern', data.patterns, readPattern);
  if (!patterns.ok) return patterns;
  const sequences = readRecords('sequence', data.sequences, readSequence);
  if (!sequences.ok) return sequences;
  return success({ patterns: patterns.value, sequences: sequences.value });
}

function whyNotJson(text: string): string {
  if (text === '') return EMPTY;
  if (text.includes(FORMAT_IN_UTF16)) return NOT_UTF8;
  return OPENING.startsWith(text) || OUR_WORDS.test(text) ? CUT_SHORT : NOT_OURS;
}

function readRecords<T extends LibraryRecord>(
  kind: RecordKind,
  values: readonly unknown[],
  read: (value: unknown) => Result<T>,
): Result<T[]> {
  const records = new Map<string, T>();
  for (const value of values) {
    const place = `${kind} ${records.size + 1}`;
    const record = read(value);
    if (!record.ok) {
      return isNewer(value, 2)
        ? failure(NEWER)
        : damaged(`${place} is invalid (${record.problem})`);
    }
    if (records.has(record.value.id)) return damaged(`${place} has the id of an earlier one`);
    records.set(record.value.id, record.value);
  }
  return success([...records.values()]);
}

function damaged(cause: string): Result<never> {
  return failure(`This backup is damaged: ${cause}.`);
}

import * as v from 'valibot';

import { failure, success, type Result } from '@/lib/result';

import { isSequence, storedForm, withTidyName, type Music } from './library';
import { tidyName } from './name';
import { PATTERN_VERSION, patternSchema, type FindPattern, type Pattern } from './pattern';
import type { RecordKind } from './record';
import { SEQUENCE_VERSION, sequenceSchema, type Sequence } from './sequence';
import { isVersion1, patternUpgrade, sequenceUpgrade } from './version1';

/** The problem with a record that a later release wrote. Any other names the field that is wrong. */
export const NEWER = 'from a newer version of Aksak';

const versionedSchema = v.object({ version: v.number() });
const version1PatternSchema = v.pipe(patternUpgrade, patternSchema);
const NAME_FIELD = /"name":\s*("(?:[^"\\]|\\.){0,1000}")/;

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Whether a later release wrote this, in a format that we must not guess at. */
export function isNewer(value: unknown, knownVersion: number): boolean {
  return v.is(versionedSchema, value) && value.version > knownVersion;
}

export function readPattern(value: unknown): Result<Pattern> {
  if (isNewer(value, PATTERN_VERSION)) return failure(NEWER);
  return read(value, isVersion1(value) ? version1PatternSchema : patternSchema);
}

export function readSequence(value: unknown, findPattern: FindPattern): Result<Sequence> {
  if (isNewer(value, SEQUENCE_VERSION)) return failure(NEWER);
  if (!isVersion1(value)) return read(value, sequenceSchema);
  return read(value, v.pipe(sequenceUpgrade(findPattern), sequenceSchema));
}

export function canBeReadBack(record: Music): boolean {
  return v.is(isSequence(record) ? sequenceSchema : patternSchema, storedForm(record));
}

/** What to call a record that cannot be read: "the pattern “Seven”", or else "a pattern". */
export function unreadableName(kind: RecordKind, text: string): string {
  const stored = parseJson(NAME_FIELD.exec(text)?.[1] ?? '');
  const name = typeof stored === 'string' && tidyName(stored, '');
  return name ? `the ${kind} “${name}”` : `a ${kind}`;
}

function read<T extends Music>(value: unknown, schema: v.GenericSchema<unknown, T>): Result<T> {
  const reading = v.safeParse(schema, value, { abortEarly: true });
  if (!reading.success) return failure(issueText(reading.issues[0]));
  const record = reading.output;
  return success(record.name.trim() ? record : withTidyName(record));
}

function issueText(issue: v.GenericIssue): string {
  const path = v.getDotPath(issue);
  return path ? `damaged: "${path}" is missing or wrong` : 'damaged';
}

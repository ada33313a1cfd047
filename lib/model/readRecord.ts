import * as v from 'valibot';

import { failure, success, type Result } from '@/lib/result';

import { patternName, patternSchema, type Pattern } from './pattern';
import type { LibraryRecord } from './record';
import { sequenceName, sequenceSchema, type Sequence } from './sequence';

const versionedSchema = v.object({ version: v.number() });

/** Text that is not JSON gives nothing. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Whether a later release wrote this, in a format that we must not guess at. */
export function isNewer(value: unknown, known: number): boolean {
  return v.is(versionedSchema, value) && value.version > known;
}

export function readPattern(value: unknown): Result<Pattern> {
  return readRecord(value, patternSchema, patternName);
}

export function readSequence(value: unknown): Result<Sequence> {
  return readRecord(value, sequenceSchema, sequenceName);
}

/** The problem names the first field that is wrong. */
function readRecord<T extends LibraryRecord>(
  value: unknown,
  schema: v.GenericSchema<unknown, T>,
  nameOf: (record: T) => string,
): Result<T> {
  const reading = v.safeParse(schema, value, { abortEarly: true });
  if (!reading.success) return failure(issueText(reading.issues[0]));
  const record = reading.output;
  return success(record.name.trim() ? record : { ...record, name: nameOf(record) });
}

function issueText(issue: v.GenericIssue): string {
  const path = v.getDotPath(issue);
  return path ? `${path}: ${issue.message}` : issue.message;
}

import { z } from 'zod';

import { failure, success, type Result } from '@/lib/result';

import { patternName, patternSchema, type Pattern } from './pattern';
import { FORMAT_VERSION, type LibraryRecord } from './record';
import { sequenceName, sequenceSchema, type Sequence } from './sequence';

const newerSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

/** Text that is not JSON gives nothing. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Whether a later release wrote this, in a format that we must not guess at. */
export function isNewer(value: unknown): boolean {
  return newerSchema.safeParse(value).success;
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
  schema: z.ZodType<T>,
  nameOf: (record: T) => string,
): Result<T> {
  const { data: record, error } = schema.safeParse(value);
  if (error) return failure(error.issues.slice(0, 1).map(issueText).join());
  return success(record.name.trim() ? record : { ...record, name: nameOf(record) });
}

function issueText({ path, message }: z.core.$ZodIssue): string {
  return path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message;
}

import * as v from 'valibot';

import type { Limits } from '@/lib/numbers';

import { MAX_NAME_LENGTH } from './limits';
import { fitName } from './name';

const LONGEST_ID = 200;

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LONGEST_ID));

export const nameSchema = v.pipe(
  v.string(),
  v.check((name) => fitName(name) === name, `A name holds up to ${MAX_NAME_LENGTH} characters`),
);

export function numberWithin({ min, max }: Limits): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

/** One check in place of a pipe of four, since a large library has thousands of these. */
export function integerWithin({ min, max }: Limits): v.GenericSchema<number> {
  return v.custom(
    (value) => Number.isInteger(value) && min <= Number(value) && Number(value) <= max,
  );
}

export function listOf<Item>(
  item: v.GenericSchema<unknown, Item>,
  length?: Partial<Limits>,
): v.GenericSchema<unknown[], readonly Item[]> {
  if (!length) return v.array(item);
  return v.pipe(v.array(item), v.minLength(length.min ?? 0), v.maxLength(length.max ?? Infinity));
}

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'This date does not exist'),
);

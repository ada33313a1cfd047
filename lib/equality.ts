import { stringify } from 'safe-stable-stringify';

/** Compares plain data. The order of keys makes no difference, nor does a key without a value. */
export function isEqual<T>(one: T, other: T): boolean {
  return one === other || stringify(one) === stringify(other);
}

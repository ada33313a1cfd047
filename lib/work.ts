/** A long job that can be set aside at each `yield`, which tells how far it is, from 0 to 1. */
export type Work<Outcome> = Generator<number, Outcome, void>;

/** Can be set aside before each item. */
export function* mapAsWork<T, U>(items: readonly T[], map: (item: T) => U): Work<U[]> {
  const mapped: U[] = [];
  for (const item of items) {
    yield mapped.length / items.length;
    mapped.push(map(item));
  }
  return mapped;
}

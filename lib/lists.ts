export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

export function updateAt<T>(list: readonly T[], index: number, update: (item: T) => T): T[] {
  return list.map((item, at) => (at === index ? update(item) : item));
}

/** Keeps the items that fit and makes the missing ones. */
export function resize<T>(list: readonly T[], length: number, make: () => T): T[] {
  return times(length, (index) => list[index] ?? make());
}

export function insertAt<T>(list: readonly T[], index: number, item: T): T[] {
  return [...list.slice(0, index), item, ...list.slice(index)];
}

export type NonEmpty<T> = readonly [T, ...T[]];

export function isNonEmpty<T>(list: readonly T[]): list is NonEmpty<T> {
  return list.length > 0;
}

export function mapEach<T, U>(list: NonEmpty<T>, map: (item: T, index: number) => U): NonEmpty<U> {
  return list.map(map) as [U, ...U[]];
}

export function lastOf<T>(list: NonEmpty<T>): T {
  return list.at(-1) ?? list[0];
}

export function isComplete<T>(list: NonEmpty<T | undefined>): list is NonEmpty<T> {
  return list.every((item) => item !== undefined);
}

/** The last index that passes `test`, or −1. All that pass must come before all that fail. */
export function lastIndexWhere<T>(list: readonly T[], test: (item: T) => boolean): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (test(list[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function areSame<T>(
  ones: readonly T[],
  others: readonly T[],
  isSame: (one: T, other: T) => boolean = Object.is,
): boolean {
  if (ones.length !== others.length) return false;
  return (
    ones === others || ones.every((one, at) => one === others[at] || isSame(one, others[at] as T))
  );
}

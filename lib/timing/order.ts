interface Item {
  readonly id: string;
}

/** Steps or sections, in the order in which they stand. */
export interface List<T extends Item = Item> {
  readonly items: readonly T[];
  readonly indexById: ReadonlyMap<string, number>;
}

export function indexed<T extends Item>(items: readonly T[]): List<T> {
  const indexById = new Map<string, number>();
  items.forEach(({ id }, index) => indexById.set(id, index));
  return { items, indexById };
}

export function itemOf<T extends Item>({ items, indexById }: List<T>, id: string): T | undefined {
  return items[indexById.get(id) ?? -1];
}

/** `change` must keep each item's id. */
export function mapItems<T extends Item>(list: List<T>, change: (item: T) => T): List<T> {
  return { ...list, items: list.items.map(change) };
}

/**
 * What has played so far: the items of `list` down to `through`, and `others` that played under an
 * earlier order. So an unchanged list costs nothing to follow, however long.
 */
export interface Played<T extends Item> {
  readonly list: List<T>;
  readonly through: number;
  readonly others: ReadonlySet<string>;
}

/** All that stands above an item counts as played once it plays. */
export function playedThrough<T extends Item>(
  list: List<T>,
  id: string,
  before?: Played<T>,
): Played<T> {
  const through = list.indexById.get(id) ?? -1;
  if (list === before?.list) return { ...before, through };
  const earlier = before?.list.items.slice(0, before.through + 1).map((item) => item.id) ?? [];
  return { list, through, others: new Set([...(before?.others ?? []), ...earlier]) };
}

/** The item that is playing. */
interface Current<T extends Item> {
  readonly id: string;
  readonly played: Played<T>;
  /** What was split off an item that has played has played too. */
  readonly isSplitFrom: (item: T, old: T) => boolean;
  /** The list as it last stood, in case the item has since been removed. */
  readonly lastSeenIn: List;
}

/**
 * Playback walks down the list as it stands, unless an item that has not played now stands higher:
 * then the topmost such item comes first. Only items that are `due` count.
 */
export function nextItem<T extends Item>(
  list: List<T>,
  current: Current<T>,
  due: (item: T) => boolean,
): T | undefined {
  const { played } = current;
  const below = indexBelow(list, current);
  for (let index = list === played.list ? below : 0; index < list.items.length; index++) {
    const item = list.items[index];
    if (item && (index >= below || !hasPlayed(item, current)) && due(item)) return item;
  }
  return undefined;
}

function hasPlayed<T extends Item>(item: T, { played, isSplitFrom }: Current<T>): boolean {
  const { list, through, others } = played;
  if (others.has(item.id)) return true;
  const index = list.indexById.get(item.id);
  if (index !== undefined) return index <= through;
  return list.items.slice(0, through + 1).some((old) => isSplitFrom(item, old));
}

/** A removed item's place is marked by what stood below it. */
function indexBelow<T extends Item>(list: List, { id, lastSeenIn }: Current<T>): number {
  const index = list.indexById.get(id);
  if (index !== undefined) return index + 1;
  const survivors = lastSeenIn.items
    .slice(lastSeenIn.indexById.get(id))
    .flatMap((item) => list.indexById.get(item.id) ?? []);
  return survivors[0] ?? list.items.length;
}

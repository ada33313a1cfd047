import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryRecord } from '@/lib/model/record';

interface DraftState<Item> {
  /** Records that the library does not hold yet, each with the draft that brought it. */
  readonly fresh: ReadonlyMap<string, { readonly item: Item; readonly ownerId: string }>;
  readonly edited: ReadonlyMap<string, Item>;
}

/** Unsaved work on one kind of record, laid over what is saved. */
export interface DraftStore<Item> {
  readonly state: StoreApi<DraftState<Item>>;
  /** The record as it stands, with its edits. */
  find(id: string): Item | undefined;
  isFresh(id: string): boolean;
  hasChanges(id: string): boolean;
  add(items: readonly Item[], ownerId: string): void;
  edit(id: string, change: (item: Item) => Item): void;
  /** Lets go of records that are now saved, but not of edits made since. */
  settle(items: readonly Item[]): void;
  /** Drops the edits to a record. */
  revert(id: string): void;
  /** Drops the fresh records that a draft brought. */
  release(ownerId: string): void;
}

export function createDraftStore<Item extends LibraryRecord>(
  findSaved: (id: string) => Item | undefined,
): DraftStore<Item> {
  const state = createStore<DraftState<Item>>(() => ({ fresh: new Map(), edited: new Map() }));
  const { getState, setState } = state;

  function original(id: string): Item | undefined {
    return findSaved(id) ?? getState().fresh.get(id)?.item;
  }

  function find(id: string): Item | undefined {
    return getState().edited.get(id) ?? original(id);
  }

  return {
    state,
    find,
    isFresh: (id) => getState().fresh.has(id),
    hasChanges: (id) =>
      getState().edited.has(id) && JSON.stringify(find(id)) !== JSON.stringify(original(id)),
    add(items, ownerId) {
      const added = items.map((item) => [item.id, { item, ownerId }] as const);
      setState(({ fresh }) => ({ fresh: new Map([...fresh, ...added]) }));
    },
    edit(id, change) {
      const item = find(id);
      if (item) setState(({ edited }) => ({ edited: new Map(edited).set(id, change(item)) }));
    },
    settle(items) {
      const saved = new Map(items.map((item) => [item.id, item]));
      setState(({ fresh, edited }) => ({
        fresh: without(fresh, (id) => saved.has(id)),
        edited: without(edited, (id, item) => saved.get(id) === item),
      }));
    },
    revert(id) {
      setState(({ edited }) => ({ edited: without(edited, (key) => key === id) }));
    },
    release(ownerId) {
      setState(({ fresh }) => ({ fresh: without(fresh, (_, entry) => entry.ownerId === ownerId) }));
    },
  };
}

function without<Value>(
  map: ReadonlyMap<string, Value>,
  isDropped: (key: string, value: Value) => boolean,
): Map<string, Value> {
  return new Map([...map].filter(([key, value]) => !isDropped(key, value)));
}

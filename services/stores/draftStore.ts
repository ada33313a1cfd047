import { createStore, type StoreApi } from 'zustand/vanilla';

import { historyOf, redone, undone, withEdit, type History } from '@/lib/history';
import type { LibraryRecord } from '@/lib/model/record';

interface Draft<Item> {
  readonly history: History<Item>;
  /** How a new record began. It stands in for the saved one until there is one. */
  readonly original?: Item;
  /** No editor has it open. Until one does, the saved record is the one that is shown and heard. */
  readonly waiting?: boolean;
  readonly lastEdit?: LastEdit<Item>;
}

/** What the next edit needs in order to join this one. */
interface LastEdit<Item> {
  readonly amends: string | undefined;
  readonly gesture: symbol | undefined;
  /** The record that the edit was applied to. */
  readonly given: Item;
  /** The history without this edit. */
  readonly before: History<Item>;
}

/** Unsaved work on one kind of record, laid over what is saved. */
export interface DraftStore<Item> {
  readonly state: StoreApi<ReadonlyMap<string, Draft<Item>>>;
  /** The record as it stands, with its edits. */
  find(id: string): Item | undefined;
  /** Brings in a record that is not saved, or replaces one. It has no changes until it is edited. */
  add(item: Item): void;
  /**
   * False, with a notice, if the result is refused. If the previous edit had the same `amends` key,
   * `change` is given the record as it was before that edit, and the two are one Undo.
   */
  edit(id: string, change: (item: Item) => Item, amends?: string): boolean;
  undo(id: string): void;
  redo(id: string): void;
  canUndo(id: string): boolean;
  canRedo(id: string): boolean;
  hasChanges(id: string): boolean;
  /** Every draft as it stands, those that wait included. */
  all(): Item[];
  isWaiting(id: string): boolean;
  /** Sets unsaved work aside, without its history, until it is opened. */
  setAside(item: Item): void;
  /** Begins a draft, or takes up one that waits. Its first Undo then leads to what is saved. */
  open(id: string): void;
  /** After a save, the draft becomes the saved record, unless it was edited since it was `sent`. */
  settle(sent: Item): void;
  /** Drops the edits. A new record goes back to how it began. */
  revert(id: string): void;
  drop(id: string): void;
}

interface Rules<Item> {
  findSaved(id: string): Item | undefined;
  /** The draft without the steps of deleted patterns. Undefined if its own record was deleted. */
  remainsOf(item: Item): Item | undefined;
  /** The result of an edit as it is to be kept, or undefined to refuse it. */
  accept(edited: Item, given: Item): Item | undefined;
  isSame(one: Item, other: Item): boolean;
  /** The drag or held button that is under way, if any. */
  gesture(): symbol | undefined;
}

export function createDraftStore<Item extends LibraryRecord>(rules: Rules<Item>): DraftStore<Item> {
  const state = createStore<ReadonlyMap<string, Draft<Item>>>(() => new Map());
  const draftAt = (id: string): Draft<Item> | undefined => state.getState().get(id);

  function put(id: string, draft: Draft<Item> | undefined): void {
    const drafts = new Map(state.getState());
    if (draft) drafts.set(id, draft);
    else drafts.delete(id);
    state.setState(drafts, true);
  }

  function edited(id: string): Item | undefined {
    const draft = draftAt(id);
    return draft && rules.remainsOf(draft.history.present);
  }

  function find(id: string): Item | undefined {
    const saved = rules.findSaved(id);
    return draftAt(id)?.waiting ? (saved ?? edited(id)) : (edited(id) ?? saved);
  }

  function extended(history: History<Item>, item: Item): History<Item> {
    return rules.isSame(item, history.present) ? history : withEdit(history, item);
  }

  function edit(id: string, change: (item: Item) => Item, amends?: string): boolean {
    const present = edited(id) ?? rules.findSaved(id);
    if (!present) return false;
    const { history = historyOf(present), original, lastEdit } = draftAt(id) ?? {};
    const gesture = rules.gesture();
    const amended = amends !== undefined && amends === lastEdit?.amends;
    const joined = amended || (gesture !== undefined && gesture === lastEdit?.gesture);
    const given = amended ? lastEdit.given : present;
    const before = joined ? lastEdit.before : history;

    const result = rules.accept(change(given), given);
    if (!result) return false;
    put(id, {
      history: extended(before, result),
      original,
      lastEdit: { amends, gesture, given, before },
    });
    return true;
  }

  function changeHistory(id: string, change: (history: History<Item>) => History<Item>): void {
    const draft = draftAt(id);
    if (draft) put(id, { history: change(draft.history), original: draft.original });
  }

  function add(item: Item): void {
    put(item.id, { history: historyOf(item), original: item });
  }

  return {
    state,
    find,
    add,
    edit,
    undo: (id) => changeHistory(id, undone),
    redo: (id) => changeHistory(id, redone),
    canUndo: (id) => Boolean(draftAt(id)?.history.past.length),
    canRedo: (id) => Boolean(draftAt(id)?.history.future.length),
    hasChanges(id) {
      const item = edited(id);
      const original = rules.findSaved(id) ?? draftAt(id)?.original;
      return item !== undefined && !(original && rules.isSame(item, original));
    },
    all: () => [...state.getState().keys()].flatMap((id) => edited(id) ?? []),
    isWaiting: (id) => Boolean(draftAt(id)?.waiting),
    setAside: (item) => put(item.id, { history: historyOf(item), waiting: true }),
    open(id) {
      const [draft, saved] = [draftAt(id), rules.findSaved(id)];
      const item = draft?.history.present ?? saved;
      if (!item || (draft && !draft.waiting)) return;
      put(id, { history: extended(historyOf(saved ?? item), item) });
    },
    settle(sent) {
      const present = rules.findSaved(sent.id);
      if (!present || edited(sent.id) !== sent) return;
      changeHistory(sent.id, (history) => ({ ...history, present }));
    },
    revert(id) {
      const original = rules.findSaved(id) ?? draftAt(id)?.original ?? edited(id);
      if (original) add(original);
    },
    drop: (id) => put(id, undefined),
  };
}

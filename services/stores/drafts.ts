import { createStore } from 'zustand/vanilla';

import { isSamePattern, isSameSequence, withNameFollowing } from '@/lib/model/changes';
import { bundled, refTo, type Music } from '@/lib/model/library';
import type { Pattern } from '@/lib/model/pattern';
import { isSameRecord, type RecordKind, type RecordRef } from '@/lib/model/record';
import { sizeProblem, type Sequence } from '@/lib/model/sequence';
import type { Notices } from '@/services/notices';
import type { Unsubscribe } from '@/services/ports';

import { createDraftStore, type DraftStore } from './draftStore';
import type { LibraryStore } from './libraryStore';

const TOO_LARGE = 'an edit that is too large';

/** The library as the musician has it now: what is saved, with all unsaved work on top. */
export interface Drafts {
  readonly pattern: DraftStore<Pattern>;
  readonly sequence: DraftStore<Sequence>;
  /** Makes all edits one Undo, until the returned function is called. */
  asOneEdit(): () => void;
  /** The passage that was typed for a sequence, and is not added yet. */
  passageOf(sequenceId: string): string;
  setPassage(sequenceId: string, text: string): void;
  hasPassage(ref: RecordRef): boolean;
  /** Counts a passage that is not added yet. */
  hasChanges(ref: RecordRef): boolean;
  /** Every draft that has changes. */
  unsaved(): Music[];
  /** Those that no editor has open, such as those of an earlier launch. */
  waiting(): Music[];
  /** Makes these drafts wait for their editors. */
  setAside(drafts: readonly Music[]): void;
  /** If the write fails, every edit is kept. */
  save(ref: RecordRef): Promise<boolean>;
  /** Takes back all unsaved work, while its editor is still on screen. */
  revert(ref: RecordRef): void;
  /** Ends the editing. Whatever is still unsaved waits for the editor to open again. */
  close(ref: RecordRef): void;
  discard(ref: RecordRef): void;
  subscribe(listener: () => void): Unsubscribe;
}

interface Needs {
  readonly library: LibraryStore;
  readonly notices: Notices;
}

export function createDrafts({ library, notices }: Needs): Drafts {
  const saved = library.state.getState;
  const isDeleted = (draft: Music): boolean => saved().deletions.has(refTo(draft));
  const passages = createStore<ReadonlyMap<string, string>>(() => new Map());
  let gesture: symbol | undefined;

  const pattern = createDraftStore<Pattern>({
    findSaved: (id) => saved().patterns.get(id),
    remainsOf: (draft) => (isDeleted(draft) ? undefined : draft),
    accept: withNameFollowing,
    isSame: isSamePattern,
    gesture: () => gesture,
  });
  const sequence = createDraftStore<Sequence>({
    findSaved: (id) => saved().sequences.get(id),
    remainsOf: (draft) => (isDeleted(draft) ? undefined : saved().deletions.trim(draft)),
    accept(edited) {
      const message = sizeProblem(edited);
      if (message) notices.post({ message, tone: 'error', topic: TOO_LARGE });
      else notices.withdraw(TOO_LARGE);
      return message ? undefined : edited;
    },
    isSame: isSameSequence,
    gesture: () => gesture,
  });
  const stores: Record<RecordKind, Omit<DraftStore<Music>, 'state'>> = { pattern, sequence };

  function passageOf(id: string): string {
    return passages.getState().get(id) ?? '';
  }

  function setPassage(id: string, text: string): void {
    if (text === passageOf(id)) return;
    if (text) sequence.open(id);
    passages.setState((all) => new Map(all).set(id, text), true);
  }

  function hasPassage({ kind, id }: RecordRef): boolean {
    return kind === 'sequence' && passageOf(id).trim() !== '';
  }

  function hasChanges(ref: RecordRef): boolean {
    return hasPassage(ref) || stores[ref.kind].hasChanges(ref.id);
  }

  function unsaved(): Music[] {
    return [...pattern.all(), ...sequence.all()].filter((draft) => hasChanges(refTo(draft)));
  }

  function setAside(drafts: readonly Music[]): void {
    for (const draft of drafts) stores[refTo(draft).kind].setAside(draft);
  }

  function discard({ kind, id }: RecordRef): void {
    stores[kind].drop(id);
    if (kind === 'sequence') setPassage(id, '');
  }

  return {
    pattern,
    sequence,
    passageOf,
    setPassage,
    hasPassage,
    hasChanges,
    discard,
    asOneEdit() {
      const begun = (gesture = Symbol());
      return () => {
        if (gesture === begun) gesture = undefined;
      };
    },
    unsaved,
    setAside,
    waiting: () => unsaved().filter((draft) => stores[refTo(draft).kind].isWaiting(draft.id)),
    async save({ kind, id }) {
      const sent = stores[kind].find(id);
      if (!sent || !(await library.save(bundled([sent])))) return false;
      stores[kind].settle(sent);
      return true;
    },
    revert({ kind, id }) {
      stores[kind].revert(id);
      if (kind === 'sequence') setPassage(id, '');
    },
    close(ref) {
      const left = unsaved().find((draft) => isSameRecord(ref, refTo(draft)));
      if (left) setAside([left]);
      else discard(ref);
    },
    subscribe(listener) {
      const sources = [library.state, pattern.state, sequence.state, passages];
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

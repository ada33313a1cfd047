import { createStore } from 'zustand/vanilla';

import { isSamePattern, isSameSequence, withNameFollowing } from '@/lib/model/changes';
import type { Pattern } from '@/lib/model/pattern';
import type { RecordRef } from '@/lib/model/record';
import { sizeProblem, type Sequence } from '@/lib/model/sequence';
import type { Notices } from '@/services/notices';
import type { Unsubscribe } from '@/services/ports';

import { createDraftStore, type DraftStore } from './draftStore';
import type { LibraryStore } from './libraryStore';

/** The library as the musician has it now: what is saved, with all unsaved work on top. */
export interface Drafts {
  readonly pattern: DraftStore<Pattern>;
  readonly sequence: DraftStore<Sequence>;
  /** Makes all edits one Undo, until the returned function is called. */
  asOneEdit(): () => void;
  /** The passage that was typed for a sequence, and is not added yet. */
  passageOf(sequenceId: string): string;
  setPassage(sequenceId: string, text: string): void;
  /** Counts a passage that is not added yet. */
  hasChanges(ref: RecordRef): boolean;
  /** The unsaved work that no editor has open, such as that of an earlier launch. */
  waiting(): (Pattern | Sequence)[];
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
  const passages = createStore<ReadonlyMap<string, string>>(() => new Map());
  let gesture: symbol | undefined;

  const pattern = createDraftStore<Pattern>({
    findSaved: (id) => saved().patterns.get(id),
    remainsOf: (draft) => (saved().deleted.patterns.has(draft.id) ? undefined : draft),
    accept: withNameFollowing,
    isSame: isSamePattern,
    gesture: () => gesture,
  });
  const sequence = createDraftStore<Sequence>({
    findSaved: (id) => saved().sequences.get(id),
    remainsOf: (draft) =>
      saved().deleted.sequences.has(draft.id) ? undefined : saved().trim(draft),
    accept(edited) {
      const message = sizeProblem(edited);
      if (message) notices.post({ message, tone: 'error' });
      return message ? undefined : edited;
    },
    isSame: isSameSequence,
    gesture: () => gesture,
  });
  const stores = { pattern, sequence };

  function passageOf(id: string): string {
    return passages.getState().get(id) ?? '';
  }

  function setPassage(id: string, text: string): void {
    if (text !== passageOf(id)) passages.setState((all) => new Map(all).set(id, text), true);
  }

  function hasChanges({ kind, id }: RecordRef): boolean {
    return (kind === 'sequence' && passageOf(id).trim() !== '') || stores[kind].hasChanges(id);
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
    hasChanges,
    discard,
    asOneEdit() {
      const begun = (gesture = Symbol());
      return () => {
        if (gesture === begun) gesture = undefined;
      };
    },
    waiting: () => [
      ...pattern.all().filter(({ id }) => pattern.isWaiting(id)),
      ...sequence.all().filter(({ id }) => sequence.isWaiting(id)),
    ],
    async save({ kind, id }) {
      const patterns = [kind === 'pattern' && pattern.find(id)].flatMap((found) => found || []);
      const sequences = [kind === 'sequence' && sequence.find(id)].flatMap((found) => found || []);
      if (!(await library.save({ patterns, sequences }))) return false;
      patterns.forEach(pattern.settle);
      sequences.forEach(sequence.settle);
      return true;
    },
    revert({ kind, id }) {
      stores[kind].revert(id);
      if (kind === 'sequence') setPassage(id, '');
    },
    close(ref) {
      const store: DraftStore<Pattern | Sequence> = stores[ref.kind];
      const unsaved = hasChanges(ref) && store.find(ref.id);
      if (unsaved) store.setAside(unsaved);
      else discard(ref);
    },
    subscribe(listener) {
      const sources = [library.state, pattern.state, sequence.state, passages];
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

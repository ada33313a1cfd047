import type { Bundle } from '@/lib/model/library';
import { withoutPatterns } from '@/lib/model/libraryEdits';
import type { Pattern } from '@/lib/model/pattern';
import type { RecordRef } from '@/lib/model/record';
import type { Sequence } from '@/lib/model/sequence';
import type { Unsubscribe } from '@/services/ports';

import { createDraftStore, type DraftStore } from './draftStore';
import type { LibraryStore } from './libraryStore';

/** The library as the musician has it now: what is saved, with all unsaved work on top. */
export interface Drafts {
  readonly pattern: DraftStore<Pattern>;
  readonly sequence: DraftStore<Sequence>;
  /** Brings in records that stay out of the library until `owner` is saved. */
  add(bundle: Partial<Bundle>, owner: RecordRef): void;
  /** A sequence takes its new patterns along. If the write fails, every edit is kept. */
  save(ref: RecordRef): Promise<boolean>;
  discard(ref: RecordRef): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createDrafts(library: LibraryStore): Drafts {
  const pattern = createDraftStore((id) => library.state.getState().patterns.get(id));
  const sequence = createDraftStore((id) => library.state.getState().sequences.get(id));

  function recordsToSave({ kind, id }: RecordRef): Bundle {
    const edited = kind === 'sequence' ? sequence.find(id) : undefined;
    const used = new Set(edited?.steps.map((step) => step.patternId));
    const patternIds = kind === 'pattern' ? [id] : [...used].filter(pattern.isFresh);
    return {
      patterns: patternIds.flatMap((patternId) => pattern.find(patternId) ?? []),
      sequences: edited ? [edited] : [],
    };
  }

  // A deleted pattern leaves open drafts as it leaves saved sequences.
  library.state.subscribe(({ patterns }, before) => {
    if (patterns.size >= before.patterns.size) return;
    const deleted = [...before.patterns.keys()].filter((id) => !patterns.has(id));
    for (const id of sequence.state.getState().edited.keys()) {
      sequence.edit(id, (draft) => withoutPatterns(draft, deleted));
    }
  });

  return {
    pattern,
    sequence,
    add({ patterns = [], sequences = [] }, owner) {
      pattern.add(patterns, owner.id);
      sequence.add(sequences, owner.id);
    },
    async save(ref) {
      const bundle = recordsToSave(ref);
      if (!(await library.save(bundle))) return false;
      pattern.settle(bundle.patterns);
      sequence.settle(bundle.sequences);
      return true;
    },
    discard({ kind, id }) {
      ({ pattern, sequence })[kind].revert(id);
      sequence.release(id);
      pattern.release(id);
    },
    subscribe(listener) {
      const stops = [library, pattern, sequence].map(({ state }) => state.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

import { useServices } from '@/components/hooks/services';
import type { EditContext } from '@/lib/editing/context';
import { withInserted } from '@/lib/editing/insert';
import { withSectionMoved, withStepMoved, type Destination } from '@/lib/editing/move';
import { withoutSection, withoutStep } from '@/lib/editing/remove';
import { newSection, stepsOf, type Section, type Sequence } from '@/lib/model/sequence';
import { newLinkStep } from '@/lib/model/step';

type Change = (sequence: Sequence, context: EditContext) => Sequence;

/** An edit that returns false was refused, because the result would be too large to save. */
export interface SequenceEdits {
  /** An edit with the same `amends` as the one before it takes that one's place. */
  edit(change: Change, amends?: string): boolean;
  /**
   * Changes to one `setting` in a row are each worked out from the piece before the first, so that
   * going too far and back loses nothing. Each is an Undo of its own.
   */
  adjust(setting: string, change: Change): void;
  /** Both add at the end of the piece. */
  insert(sections: readonly Section[]): boolean;
  insertPattern(patternId: string): boolean;
  moveStep(stepId: string, to: Destination): void;
  moveSection(sectionId: string, index: number): void;
  /** Both removals offer to undo. */
  removeStep(stepId: string): void;
  removeSection(sectionId: string): void;
}

/** For each result of `adjust`, the piece that it was worked out from. */
const origins = new WeakMap<Sequence, { setting: string; origin: Sequence }>();

export function useSequenceEdits(id: string): SequenceEdits {
  const { drafts, mint, notices, settings } = useServices();
  const sectionsNow = (): readonly Section[] => drafts.sequence.find(id)?.sections ?? [];

  function edit(change: Change, amends?: string): boolean {
    const { defaultBpm } = settings.state.getState();
    const context = { findPattern: drafts.pattern.find, mint, defaultBpm };
    return drafts.sequence.edit(id, (sequence) => change(sequence, context), amends);
  }

  function adjust(setting: string, change: Change): void {
    edit((sequence, context) => {
      const last = origins.get(sequence);
      const origin = last?.setting === setting ? last.origin : sequence;
      const result = change(origin, context);
      origins.set(result, { setting, origin });
      return result;
    });
  }

  function insert(sections: readonly Section[]): boolean {
    return edit((sequence, context) => withInserted(sequence, sections, 'end', context));
  }

  function remove(what: string, change: Change): void {
    if (!edit(change)) return;
    const [left, topic] = [drafts.sequence.find(id), `removal ${id}`];
    const action = { label: 'Undo', run: () => drafts.sequence.undo(id) };
    notices.post({ tone: 'info', message: `${what} removed`, action, topic });
    // After a later edit, the offer would undo that one instead.
    const stop = drafts.subscribe(() => {
      if (drafts.sequence.find(id) === left && drafts.sequence.canUndo(id)) return;
      stop();
      notices.withdraw(topic);
    });
  }

  return {
    edit,
    adjust,
    insert,
    insertPattern: (patternId) => insert([newSection(mint, [newLinkStep(mint, patternId)])]),
    moveStep(stepId, to) {
      edit((sequence, context) => withStepMoved(sequence, stepId, to, context), `move ${stepId}`);
    },
    moveSection(sectionId, index) {
      edit(
        (sequence, context) => withSectionMoved(sequence, sectionId, index, context),
        `move section ${sectionId}`,
      );
    },
    removeStep(stepId) {
      const index = stepsOf({ sections: sectionsNow() }).findIndex((step) => step.id === stepId);
      if (index < 0) return;
      remove(`Step ${index + 1}`, (sequence, context) => withoutStep(sequence, stepId, context));
    },
    removeSection(sectionId) {
      const section = sectionsNow().find((one) => one.id === sectionId);
      if (!section) return;
      remove(section.name ?? 'Section', (sequence, context) =>
        withoutSection(sequence, sectionId, context),
      );
    },
  };
}

import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { useServices } from '@/components/hooks/services';
import type { Pattern } from '@/lib/model/pattern';
import { wholeSteps, type Sequence, type Step } from '@/lib/model/sequence';
import { withoutStep, withStepMoved, withStepsAdded } from '@/lib/model/sequenceEdits';

export interface StepEdits {
  edit(change: (sequence: Sequence) => Sequence): void;
  /** `patterns` are new ones that the steps use. They are saved with the sequence. */
  add(steps: readonly Step[], patterns?: readonly Pattern[]): void;
  move(stepId: string, index: number): void;
  /** Offers to undo. */
  remove(stepId: string): void;
}

export function useStepEdits(id: string): StepEdits {
  const { drafts, notices } = useServices();
  const edit: StepEdits['edit'] = (change) => drafts.sequence.edit(id, change);

  // An Undo that outlived the editor would change a draft that nobody can see or save.
  useEffect(() => () => Toast.hide(), []);

  function insert(steps: readonly Step[], index?: number): void {
    const sequence = drafts.sequence.find(id);
    const longer = sequence && withStepsAdded(sequence, steps, index);
    if (longer?.ok) edit(() => longer.value);
    else if (longer) notices.post({ tone: 'error', message: longer.problem });
  }

  return {
    edit,
    add(steps, patterns) {
      if (patterns) drafts.add({ patterns }, { kind: 'sequence', id });
      insert(steps);
    },
    move: (stepId, index) => edit((sequence) => withStepMoved(sequence, stepId, index)),
    remove(stepId) {
      const wholes = wholeSteps(drafts.sequence.find(id)?.steps ?? []);
      const index = wholes.findIndex(([head]) => head.id === stepId);
      const removed = wholes[index];
      if (!removed) return;
      edit((sequence) => withoutStep(sequence, stepId));
      const action = { label: 'Undo', run: () => insert(removed, index) };
      notices.post({ tone: 'info', message: `Step ${index + 1} removed`, action });
    },
  };
}

import type { ReactNode } from 'react';

import { useDrafts } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StepperRow } from '@/components/ui/StepperRow';
import { withRepeats } from '@/lib/editing/bars';
import { destinationBeside } from '@/lib/editing/move';
import { findStep } from '@/lib/editing/steps';
import { REPEATS } from '@/lib/model/limits';

import { useSequenceEdits } from '../useSequenceEdits';

interface Props {
  readonly sequenceId: string;
  readonly stepId: string;
  readonly onClose: () => void;
}

export function StepSheet({ sequenceId, stepId, onClose }: Props): ReactNode {
  const sequence = useDrafts((drafts) => drafts.sequence.find(sequenceId));
  const edits = useSequenceEdits(sequenceId);
  const found = sequence && findStep(sequence, stepId);
  if (!found) return null;
  const [up, down] = [
    destinationBeside(sequence, found, -1),
    destinationBeside(sequence, found, 1),
  ];

  function remove(): void {
    onClose();
    edits.removeStep(stepId);
  }

  return (
    <Sheet title="Step" height={300} onClose={onClose}>
      <StepperRow
        label="Repeats"
        value={found.step.repeats}
        limits={REPEATS}
        onChange={(count) =>
          edits.edit((draft, context) => withRepeats(draft, stepId, count, context))
        }
      />
      <ButtonRow>
        <Button label="Move up" disabled={!up} onPress={() => up && edits.moveStep(stepId, up)} />
        <Button
          label="Move down"
          disabled={!down}
          onPress={() => down && edits.moveStep(stepId, down)}
        />
      </ButtonRow>
      <Button label="Remove step" variant="danger" onPress={remove} />
    </Sheet>
  );
}

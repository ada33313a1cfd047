import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/hooks/services';
import { openStepPattern } from '@/components/shell/navigation';
import { Sheet } from '@/components/shell/Sheet';
import { ROW_HEIGHT, SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { StepperRow } from '@/components/ui/StepperRow';
import { REPEATS } from '@/lib/model/limits';
import { patternName } from '@/lib/model/pattern';
import { withRepeats } from '@/lib/model/sequenceEdits';
import { mixesBeatUnits, stepTempoLabel } from '@/lib/text/playbackLabels';
import { stepById } from '@/lib/timing/program';

import type { Listing } from './listing';
import { StepTempoFields } from './StepTempoFields';

interface Props extends Listing {
  readonly stepId: string;
  readonly onClose: () => void;
}

export function StepSheet({ stepId, onClose, ...listing }: Props): ReactNode {
  const { steps, program, edits } = listing;
  const { practice, openMusic } = useServices();
  const [shapingTempo, setShapingTempo] = useState(false);
  const index = steps.findIndex(([head]) => head.id === stepId);
  const head = steps[index]?.[0];
  const step = stepById(program, stepId);

  function closeAnd(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  function playFromHere(): void {
    practice.startFrom({ stepId, repeat: 0 });
    void openMusic.play();
  }

  if (!head) return null;
  // One sheet serves both pages: iOS does not present a modal while it dismisses another.
  if (step && shapingTempo) {
    return (
      <Sheet title={`Tempo of step ${index + 1}`} height={740} onClose={onClose}>
        <StepTempoFields {...listing} step={step} />
      </Sheet>
    );
  }
  const height = 400 + ROW_HEIGHT * (step?.parts.length ?? 0);
  return (
    <Sheet title={`Step ${index + 1}`} height={height} onClose={onClose}>
      <StepperRow
        label="Repeats"
        value={head.repeats}
        limits={REPEATS}
        onChange={(count) => edits.edit((sequence) => withRepeats(sequence, stepId, count))}
      />
      {step && (
        <>
          <LinkRow
            label="Tempo"
            value={stepTempoLabel(step, mixesBeatUnits(program))}
            onPress={() => setShapingTempo(true)}
          />
          {step.parts.map((pattern, part) => (
            <LinkRow
              key={part}
              label="Edit pattern"
              value={patternName(pattern)}
              onPress={closeAnd(() => openStepPattern(pattern.id))}
            />
          ))}
          <LinkRow label="Start from here" icon="play" onPress={closeAnd(playFromHere)} />
        </>
      )}
      <ButtonRow>
        <Button
          label="Move up"
          icon="arrow-up"
          disabled={index === 0}
          onPress={() => edits.move(stepId, index - 1)}
        />
        <Button
          label="Move down"
          icon="arrow-down"
          disabled={index === steps.length - 1}
          onPress={() => edits.move(stepId, index + 1)}
        />
      </ButtonRow>
      <Button
        label="Remove step"
        variant="danger"
        style={styles.remove}
        onPress={closeAnd(() => edits.remove(stepId))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ remove: { marginTop: SPACE.s } });

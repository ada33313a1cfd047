import { useEffect, useState, type ReactNode } from 'react';

import { useNewRecord } from '@/components/editing/useNewRecord';
import { useServices } from '@/components/hooks/services';
import { openStepPattern } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { MAX_STEPS } from '@/lib/model/limits';
import { newStep, type Sequence } from '@/lib/model/sequence';
import { TOO_MANY_STEPS } from '@/lib/model/sequenceEdits';
import { buildPassage } from '@/lib/notation/buildPassage';
import type { Passage } from '@/lib/notation/passage';

import { PassageSheet } from './PassageSheet';
import { PatternPicker } from './PatternPicker';
import type { StepEdits } from './useStepEdits';

interface Props {
  readonly sequence: Sequence;
  readonly edits: StepEdits;
}

export function AddSteps({ sequence, edits }: Props): ReactNode {
  const { mint, library, settings, notices } = useServices();
  const newRecord = useNewRecord();
  const [sheet, setSheet] = useState<'picker' | 'passage'>();
  const [beingMade, setBeingMade] = useState<string>();
  // Kept here, so that closing the sheet loses nothing that was typed.
  const [passageText, setPassageText] = useState('');
  const room = MAX_STEPS - sequence.steps.length;
  const close = (): void => setSheet(undefined);

  // A pattern made from here becomes a step once it is saved.
  useEffect(
    () =>
      library.state.subscribe(({ patterns }, before) => {
        if (beingMade && patterns.has(beingMade) && !before.patterns.has(beingMade)) {
          edits.add([newStep(mint, beingMade)]);
        }
      }),
    [library, mint, edits, beingMade],
  );

  function open(wanted: typeof sheet): void {
    if (room > 0) setSheet(wanted);
    else notices.post({ tone: 'error', message: TOO_MANY_STEPS });
  }

  function pick(patternId: string): void {
    close();
    edits.add([newStep(mint, patternId)]);
  }

  function makePattern(): void {
    const { id } = newRecord('pattern');
    close();
    setBeingMade(id);
    openStepPattern(id);
  }

  function addPassage(passage: Passage): void {
    const { defaultBpm } = settings.state.getState();
    const { steps, patterns } = buildPassage(passage, { mint, defaultBpm });
    close();
    setPassageText('');
    edits.add(steps, patterns);
  }

  return (
    <>
      <ButtonRow>
        <Button label="Add step" icon="add" onPress={() => open('picker')} />
        <Button label="Type a passage" onPress={() => open('passage')} />
      </ButtonRow>
      {sheet === 'picker' && <PatternPicker onPick={pick} onNew={makePattern} onClose={close} />}
      {sheet === 'passage' && (
        <PassageSheet
          text={passageText}
          room={room}
          onChangeText={setPassageText}
          onAdd={addPassage}
          onClose={close}
        />
      )}
    </>
  );
}

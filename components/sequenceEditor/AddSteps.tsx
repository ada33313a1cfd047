import { useEffect, useState, type ReactNode } from 'react';

import { useNewRecord } from '@/components/editing/useNewRecord';
import { useDrafts, useServices } from '@/components/hooks/services';
import { openStepPattern } from '@/components/shell/navigation';
import { Sheet } from '@/components/shell/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { MAX_STEPS } from '@/lib/model/limits';
import { TOO_MANY_STEPS, type Section } from '@/lib/model/sequence';
import type { Program } from '@/lib/timing/program';

import { PassageSheet } from './passage/PassageForm';
import { PatternList } from './PatternList';
import { useSequenceEdits } from './useSequenceEdits';

interface Props {
  readonly sequenceId: string;
  readonly program: Program;
}

export function AddSteps({ sequenceId, program }: Props): ReactNode {
  const { drafts, library, notices } = useServices();
  const edits = useSequenceEdits(sequenceId);
  const newRecord = useNewRecord();
  const passageText = useDrafts((all) => all.passageOf(sequenceId));
  const [sheet, setSheet] = useState<'patterns' | 'passage'>();
  const [beingMade, setBeingMade] = useState<string>();
  const close = (): void => setSheet(undefined);

  // A pattern made from here becomes a step once it is saved.
  useEffect(
    () =>
      library.state.subscribe(({ patterns }, before) => {
        if (beingMade && patterns.has(beingMade) && !before.patterns.has(beingMade)) {
          edits.insertPattern(beingMade);
        }
      }),
    [library, edits, beingMade],
  );

  function open(wanted: typeof sheet): void {
    if (program.stepCount < MAX_STEPS) setSheet(wanted);
    else notices.post({ tone: 'error', message: TOO_MANY_STEPS });
  }

  function pick(patternId: string): void {
    close();
    edits.insertPattern(patternId);
  }

  function makePattern(): void {
    const { id } = newRecord('pattern');
    close();
    setBeingMade(id);
    openStepPattern(id);
  }

  function addPassage(sections: readonly Section[]): void {
    if (!edits.insert(sections)) return;
    close();
    drafts.setPassage(sequenceId, '');
  }

  return (
    <>
      <ButtonRow>
        <Button label="Add step" icon="add" onPress={() => open('patterns')} />
        <Button label="Type a passage" onPress={() => open('passage')} />
      </ButtonRow>
      {sheet === 'patterns' && (
        <Sheet
          title="Add step"
          isList
          footer={<Button label="New pattern" icon="add" onPress={makePattern} />}
          onClose={close}
        >
          <PatternList onPick={pick} />
        </Sheet>
      )}
      {sheet === 'passage' && (
        <PassageSheet
          text={passageText}
          program={program}
          place="end"
          onChangeText={(text) => drafts.setPassage(sequenceId, text)}
          onAdd={addPassage}
          onClose={close}
        />
      )}
    </>
  );
}

import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Rule } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { StepperRow } from '@/components/ui/StepperRow';
import { withRepeats } from '@/lib/editing/bars';
import { withStepDuplicated } from '@/lib/editing/insert';
import { destinationBeside } from '@/lib/editing/move';
import { REPEATS } from '@/lib/model/limits';
import { metreLabel } from '@/lib/text/gridLabels';
import type { ProgramStep } from '@/lib/timing/programStep';
import { isPattern } from '@/lib/timing/tempo';

import { MoveOrRemove } from '../MoveOrRemove';
import { tempoSummary } from './labels';
import { gridPageOf, type SheetProps } from './pages';
import { EditPatternRow } from './ScopePage';
import { scopesOf, targetOf } from './scopes';

/** A step whose pattern is missing has no `step`, and can only be repeated, moved or removed. */
export function MainPage(props: SheetProps & { readonly step?: ProgramStep }): ReactNode {
  const { sequence, program, found, step, edits, onPage, onClose } = props;
  const { mint, practice, openMusic } = useServices();
  const { id, repeats } = found.step;

  function move(by: -1 | 1): void {
    const destination = destinationBeside(sequence, found, by);
    if (destination) edits.moveStep(id, destination);
  }

  function closeAnd(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  function playFromHere(): void {
    practice.startFrom({ stepId: id, repeat: 0 });
    void openMusic.play();
  }

  function duplicate(): void {
    edits.edit((draft, context) => withStepDuplicated(draft, id, context));
  }

  /** Unless it is clear which bars are meant, that is asked first. */
  function openBeats(opened: ProgramStep): void {
    const isClear =
      scopesOf(sequence, opened.written).length === 1 && !opened.grids.some(isPattern);
    const target = targetOf(sequence, opened, { scope: 'step', repeat: 0 }, mint);
    onPage(isClear ? gridPageOf(target) : { name: 'scope' });
  }

  function setRepeats(count: number): void {
    edits.adjust(`repeats ${id}`, (draft, context) => withRepeats(draft, id, count, context));
  }

  const repeatsRow = (
    <StepperRow label="Repeats" value={repeats} limits={REPEATS} onChange={setRepeats} />
  );
  return (
    <View style={styles.page}>
      {step ? (
        <>
          <View>
            <LinkRow
              label="Metre"
              value={metreLabel(step.grids)}
              onPress={() => onPage({ name: 'metre' })}
            />
            <Rule />
            {repeatsRow}
            <Rule />
            <LinkRow
              label="Tempo"
              value={tempoSummary(program, step)}
              onPress={() => onPage({ name: 'tempo', key: 0 })}
            />
            <Rule />
            <LinkRow label="Beats and accents" onPress={() => openBeats(step)} />
            <Rule />
            {step.grids.filter(isPattern).map((pattern, part) => (
              <Fragment key={part}>
                <EditPatternRow pattern={pattern} onClose={onClose} />
                <Rule />
              </Fragment>
            ))}
            <LinkRow label="Mark, number and section" onPress={() => onPage({ name: 'form' })} />
          </View>
          <ButtonRow>
            <Button
              label="Insert before"
              onPress={() => onPage({ name: 'insert', edge: 'before', repeat: 0 })}
            />
            <Button
              label="Insert after"
              onPress={() => onPage({ name: 'insert', edge: 'after', repeat: repeats - 1 })}
            />
          </ButtonRow>
          <ButtonRow>
            <Button label="Duplicate" onPress={closeAnd(duplicate)} />
            <Button label="Play from here" onPress={closeAnd(playFromHere)} />
          </ButtonRow>
        </>
      ) : (
        repeatsRow
      )}
      <MoveOrRemove
        kind="step"
        canMove={(by) => destinationBeside(sequence, found, by) !== undefined}
        onMove={move}
        onRemove={closeAnd(() => edits.removeStep(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.s } });

import { useMemo, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices, useSettings } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import type { Section } from '@/lib/model/sequence';
import { buildPassage, readPassage, type Passage } from '@/lib/notation/passage';
import type { PlaceInPiece } from '@/lib/notation/surroundings';
import { counted } from '@/lib/text/labels';

import { Hint } from './Hint';
import { PassageField } from './PassageField';
import { Preview } from './Preview';

interface PassageProps extends PlaceInPiece {
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  readonly onAdd: (sections: Section[]) => void;
}

interface Reading {
  readonly problem?: string;
  /** Both are absent until there is a bar to add. */
  readonly passage?: Passage;
  readonly add?: () => void;
}

function useReading({ text, program, place, onAdd }: PassageProps): Reading {
  const { mint } = useServices();
  const defaultBpm = useSettings((settings) => settings.defaultBpm);
  const reading = useMemo(
    () => readPassage(text, { program, place, defaultBpm }),
    [text, program, place, defaultBpm],
  );
  if (!reading.ok) return { problem: reading.problem };
  const passage = reading.value;
  return passage.barCount > 0 ? { passage, add: () => onAdd(buildPassage(passage, mint)) } : {};
}

/** For a page of another sheet. An insert is mostly a bar or two, so Return adds it. */
export function PassageForm(props: PassageProps): ReactNode {
  const reading = useReading(props);
  return <FormWithReading {...props} {...reading} onSubmit={() => reading.add?.()} />;
}

export function PassageSheet(props: PassageProps & { readonly onClose: () => void }): ReactNode {
  const reading = useReading(props);
  // Closing on a mistake would look as if the bars had been added.
  const done = reading.problem ? (): void => Keyboard.dismiss() : reading.add;
  return (
    <Sheet title="Type a passage" height={520} onDone={done} onClose={props.onClose}>
      <FormWithReading {...props} {...reading} />
    </Sheet>
  );
}

function FormWithReading(
  props: PassageProps & Reading & { readonly onSubmit?: () => void },
): ReactNode {
  const { text, problem, passage, add, onChangeText, onSubmit } = props;
  return (
    <>
      <PassageField text={text} problem={problem} onChangeText={onChangeText} onSubmit={onSubmit} />
      <Button
        label={passage ? `Add ${counted(passage.barCount, 'bar')}` : 'Add bars'}
        variant="primary"
        disabled={!add}
        style={styles.add}
        onPress={() => add?.()}
      />
      {passage && <Preview passage={passage} />}
      <Hint />
    </>
  );
}

const styles = StyleSheet.create({ add: { marginVertical: SPACE.xs } });

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { gridOf, signatureOf, type Grid } from '@/lib/model/grid';
import { BPM_DECIMALS } from '@/lib/model/limits';
import { fitName, tidyName } from '@/lib/model/name';
import { newPattern } from '@/lib/model/pattern';
import { roundTo } from '@/lib/numbers';
import type { ProgramStep } from '@/lib/timing/programStep';
import { countedNote, openingTempo } from '@/lib/timing/tempo';

interface Props {
  readonly step: ProgramStep;
  readonly grid: Grid;
  readonly onSaved: () => void;
}

export function SavePatternForm({ step, grid, onSaved }: Props): ReactNode {
  const { library, mint, notices } = useServices();
  const [text, setText] = useState('');
  const { bpm, stretch } = openingTempo(step);
  // Minted once, so that a second press saves no second pattern.
  const [blank] = useState(() => newPattern(mint, roundTo(bpm, BPM_DECIMALS)));

  async function save(): Promise<void> {
    const name = tidyName(text, signatureOf(grid));
    const pattern = { ...blank, ...gridOf(grid), name, pulse: countedNote(grid, stretch.pulse) };
    if (!(await library.save({ patterns: [pattern], sequences: [] }))) return;
    notices.post({ tone: 'done', message: `“${name}” is in the Library` });
    onSaved();
  }

  return (
    <>
      <TextField
        label="Pattern name"
        value={text}
        autoCapitalize="sentences"
        enterKeyHint="done"
        autoFocus
        onChangeText={(typed) => setText(fitName(typed))}
        onSubmitEditing={() => void save()}
      />
      <Text variant="caption" style={styles.hint}>
        The Library gets a copy of this bar, at its tempo.
      </Text>
      <Button label="Add to the Library" variant="primary" onPress={() => void save()} />
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginBottom: SPACE.m } });

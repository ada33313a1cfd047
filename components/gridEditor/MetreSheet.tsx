import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FeelForm } from '@/components/gridControls/FeelForm';
import { MetreField } from '@/components/gridControls/MetreField';
import { Sheet } from '@/components/shell/Sheet';
import { SPACE } from '@/components/theme/tokens';
import { ChoiceTable } from '@/components/ui/Choice';
import { commitEntry } from '@/components/ui/pendingEntry';
import { Text } from '@/components/ui/Text';
import { PULSES } from '@/lib/model/pulse';
import { withMetre } from '@/lib/model/gridEdits';
import { metreText, readMetre } from '@/lib/notation/metre';
import { pulseSymbol } from '@/lib/text/symbols';

import type { PatternSheetProps } from './PatternOptions';

export function MetreSheet({ pattern, edit, onClose }: PatternSheetProps): ReactNode {
  const current = metreText({ groups: pattern.groups, unit: pattern.beatUnit });
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const unreadable = typed !== undefined && !readMetre(typed, pattern.beatUnit).ok;

  function apply(text: string): void {
    const metre = readMetre(text, pattern.beatUnit);
    if (!metre.ok) return setProblem(metre.problem);
    setTyped(undefined);
    if (metreText(metre.value) === current) return;
    edit((draft) => withMetre(draft, metre.value));
  }

  function type(text: string): void {
    setTyped(text);
    setProblem(undefined);
  }

  return (
    <Sheet
      title="Metre and pulse"
      height={540}
      onDone={unreadable ? commitEntry : undefined}
      onClose={onClose}
    >
      <Text style={styles.label}>Metre</Text>
      <Text variant="caption">
        Type 7/8 or 4/12, or 2+2+3/8 to group the beats and set their accents.
      </Text>
      <MetreField value={typed ?? current} problem={problem} onType={type} onCommit={apply} />
      <FeelForm grid={pattern} onEdit={edit} />
      <ChoiceTable
        label="Pulse"
        hint="The note that BPM counts"
        columns={4}
        options={[...new Set([undefined, ...PULSES, pattern.pulse])]}
        value={pattern.pulse}
        textOf={(pulse) => (pulse ? pulseSymbol(pulse) : 'Each beat')}
        onChange={(pulse) => edit((draft) => ({ ...draft, pulse }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACE.m } });

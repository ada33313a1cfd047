import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';
import { Choice } from '@/components/ui/Choice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { PULSES } from '@/lib/model/pulse';
import { TUPLETS, type Modulation, type Note } from '@/lib/model/tempo';
import { pulseSymbol } from '@/lib/text/symbols';

/** A tuplet of one is a plain note. */
const TUPLET = { min: 1, max: Math.max(...TUPLETS) };

interface Props<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function ModulationFields({ value, onChange }: Props<Modulation>): ReactNode {
  return (
    <View style={styles.fields}>
      <Text variant="caption">The old note lasts as long as the new one.</Text>
      <View style={styles.pickers}>
        <NotePicker
          label="Old note"
          value={value.old}
          onChange={(old) => onChange({ ...value, old })}
        />
        <NotePicker
          label="New note"
          value={value.new}
          onChange={(note) => onChange({ ...value, new: note })}
        />
      </View>
    </View>
  );
}

function NotePicker(props: Props<Note> & { readonly label: string }): ReactNode {
  const { label, value: note, onChange } = props;
  return (
    <View style={styles.picker}>
      <Text variant="label">{label}</Text>
      <Choice
        label={label}
        large
        options={PULSES}
        value={note.value}
        textOf={pulseSymbol}
        onChange={(value) => onChange({ ...note, value })}
      />
      <Text variant="caption">Tuplet</Text>
      <Stepper
        label={`${label} tuplet`}
        value={note.tuplet ?? TUPLET.min}
        limits={TUPLET}
        format={(count) => (count === TUPLET.min ? 'None' : String(count))}
        onChange={(count) => onChange({ ...note, tuplet: TUPLETS.find((one) => one === count) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.s, paddingVertical: SPACE.xs },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.l },
  picker: { flex: 1, minWidth: 140, gap: SPACE.xs },
});

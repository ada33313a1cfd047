import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

import { Chip } from './Chip';
import { Row } from './Row';

interface Props<Value> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly textOf?: (value: Value) => string;
}

/** One of a few options, all in view. */
export function Choice<Value>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, textOf = String } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          text={textOf(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

export function ChoiceRow<Value>(props: Props<Value>): ReactNode {
  return (
    <Row label={props.label}>
      <Choice {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});

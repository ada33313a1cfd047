import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

import { Chip } from './Chip';
import { Row } from './Row';
import { Text } from './Text';

interface Props<Value> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly textOf?: (value: Value) => string;
  readonly large?: boolean;
}

/** One of a few options, all in view. */
export function Choice<Value>(props: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map((option) => (
        <Option key={String(option)} {...props} option={option} />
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

interface TableProps<Value> extends Props<Value> {
  readonly hint?: string;
  /** Large text makes do with fewer. */
  readonly columns: number;
}

/** For more options than fit beside their label. */
export function ChoiceTable<Value>({ hint, columns, ...props }: TableProps<Value>): ReactNode {
  const share = { minWidth: `${Math.floor(100 / columns)}%` } as const;
  return (
    <View>
      <View style={styles.heading}>
        <Text>{props.label}</Text>
        {hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View role="radiogroup" aria-label={props.label} style={styles.table}>
        {props.options.map((option) => (
          <View key={String(option)} style={[styles.place, share]}>
            <Option {...props} option={option} />
          </View>
        ))}
      </View>
    </View>
  );
}

function Option<Value>(props: Props<Value> & { readonly option: Value }): ReactNode {
  const { option, value, onChange, textOf = String, large } = props;
  return (
    <Chip
      role="radio"
      aria-checked={option === value}
      text={textOf(option)}
      large={large}
      onPress={() => onChange(option)}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.s,
    paddingVertical: SPACE.s,
  },
  table: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs / 2 },
  place: { maxWidth: '100%', padding: SPACE.xs / 2 },
});

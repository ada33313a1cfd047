import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/components/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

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
  const styles = useStyles();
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

export function Chip({ text, ...props }: TouchProps & { readonly text: string }): ReactNode {
  const styles = useStyles();
  const chosen = props['aria-checked'];
  return (
    <Touch style={[styles.chip, chosen && styles.chosen]} {...props}>
      <Text variant="label" tone={chosen ? 'onAction' : 'text'}>
        {text}
      </Text>
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  chip: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: RADIUS.control,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.action },
}));

import type { ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';

import { Input } from './Input';
import { Text } from './Text';

interface Props extends TextInputProps {
  readonly label: string;
  readonly problem?: string;
}

export function TextField({ label, problem, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Input
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        style={[styles.box, problem !== undefined && styles.wrong, style]}
        {...props}
      />
      {problem !== undefined && (
        <Text role="alert" variant="caption" tone="danger">
          {problem}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  field: { gap: SPACE.xs },
  box: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderColor: palette.softBeat,
    borderRadius: RADIUS.control,
    backgroundColor: palette.surface,
  },
  wrong: { borderColor: palette.danger },
}));

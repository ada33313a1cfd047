import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themed, usePalette } from '@/components/theme/theme';
import { TOUCH, TYPE } from '@/components/theme/tokens';

/** A bare text input in the app's colours. */
export function Input({ style, ...props }: TextInputProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      placeholderTextColor={palette.secondary}
      cursorColor={palette.action}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = themed((palette) => ({
  input: { ...TYPE.body, minHeight: TOUCH, minWidth: 0, padding: 0, color: palette.text },
}));

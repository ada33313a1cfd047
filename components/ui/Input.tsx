import { createContext, createElement, use, type ComponentType, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themed, usePalette } from '@/components/theme/theme';
import { TOUCH, TYPE } from '@/components/theme/tokens';

/** A sheet hands in an input of its own, by which it rises above a phone's keyboard. */
export const InputContext = createContext<ComponentType<TextInputProps>>(TextInput);

/** A bare text input in the app's colours. */
export function Input({ style, ...props }: TextInputProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return createElement(use(InputContext), {
    autoCorrect: false,
    autoComplete: 'off',
    placeholderTextColor: palette.secondary,
    cursorColor: palette.action,
    style: [styles.input, style],
    ...props,
  });
}

const useStyles = themed((palette) => ({
  input: { ...TYPE.body, minHeight: TOUCH, minWidth: 0, padding: 0, color: palette.text },
}));

import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { DARK, LIGHT, type Palette } from './tokens';

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet once for each appearance, and returns the hook that picks between them. */
export function themed<const Styles extends Record<string, ViewStyle | TextStyle>>(
  make: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(make(LIGHT));
  const dark = StyleSheet.create(make(DARK));
  return function useStyles(): Styles {
    return usePalette() === DARK ? dark : light;
  };
}

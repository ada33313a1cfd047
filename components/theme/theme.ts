import { createContext, use } from 'react';
import { Appearance, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { cached } from '@/lib/cached';

import { DARK, LIGHT, type Palette } from './tokens';

export const PaletteContext = createContext(LIGHT);

export function paletteOf(scheme: string | null | undefined): Palette {
  return scheme === 'dark' ? DARK : LIGHT;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet once for each appearance, and returns the hook that picks between them. */
export function themed<const Styles extends Record<string, ViewStyle | TextStyle>>(
  make: (palette: Palette) => Styles,
): () => Styles {
  const stylesFor = cached((palette: Palette) => StyleSheet.create(make(palette)));
  // Those in use are built with the module, so that no tap waits for them.
  stylesFor(paletteOf(Appearance.getColorScheme()));
  return function useStyles(): Styles {
    return stylesFor(usePalette());
  };
}

import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import aksakNotes from '@/assets/fonts/AksakNotes.otf';
import { SPOKEN_SYMBOLS } from '@/lib/text/symbols';

export const MUSIC_FONT = { AksakNotes: aksakNotes };

/** A note with its dot and tuplet, or a fermata. */
const SYMBOL = /([♩♪\u{1D15D}\u{1D15E}\u{1D161}\u{1D162}]\.?[²³⁴-⁹]?|\u{1D110})/u;

/** Sets the notes and fermatas of a text in the music font, and names them for screen readers. */
export function withMusicSymbols(props: TextProps): TextProps {
  const { children: text } = props;
  if (typeof text !== 'string' || !SYMBOL.test(text)) return props;
  // A phone reads only the name of the whole text, and a browser only those of its pictures.
  const name = Platform.OS === 'web' ? undefined : spoken(text);
  return { 'aria-label': name, ...props, children: text.split(SYMBOL).map(drawn) };
}

/** A text with words for its symbols, as an accessible name needs. */
export function spoken(text: string): string {
  return text
    .split(SYMBOL)
    .map((piece) => SPOKEN_SYMBOLS.get(piece) ?? piece)
    .join('');
}

function drawn(piece: string, index: number): ReactNode {
  const name = SPOKEN_SYMBOLS.get(piece);
  if (!name) return piece;
  return (
    <Text key={index} role="img" aria-label={name} style={styles.symbol}>
      {piece}
    </Text>
  );
}

const styles = StyleSheet.create({ symbol: { fontFamily: 'AksakNotes', fontWeight: 'normal' } });

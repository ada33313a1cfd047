import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { ScrollView } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { NoteValue } from '@/lib/model/pulse';
import { PULSE_NAMES, PULSE_SYMBOLS } from '@/lib/text/symbols';

interface Key {
  readonly name: string;
  readonly signs: string;
  /** Where the key shows something else than it types. */
  readonly face?: string;
}

/** A note types its letter, as the font of a text field lacks most notes. */
function noteKey(value: NoteValue, signs: string): Key {
  return { name: `${PULSE_NAMES[value]} note`, signs, face: PULSE_SYMBOLS[value] };
}

/** A narrow phone shows the first seven. The = stays in view when the row scrolls to the notes. */
const KEYS: readonly Key[] = [
  { name: 'Slash', signs: '/' },
  { name: 'Plus', signs: '+' },
  { name: 'Times', signs: '×' },
  { name: 'Open bracket', signs: '(' },
  { name: 'Close bracket', signs: ')' },
  { name: 'Gradually to', signs: '>' },
  { name: 'Equals', signs: '=' },
  noteKey('1/4', 'q'),
  noteKey('1/8', 'e'),
  noteKey('3/8', 'q.'),
  noteKey('1/2', 'h'),
  noteKey('1/16', 's'),
  noteKey('1/32', 't'),
  noteKey('1/1', 'w'),
  { name: 'Bar line', signs: '|' },
  { name: 'Colon', signs: ':' },
];

/** A browser would give the focus to the key, and so close its keyboard. */
const KEEP_FOCUS = { onMouseDown: (event: SyntheticEvent): void => event.preventDefault() };

export function Keys({ onPress }: { readonly onPress: (signs: string) => void }): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(TOUCH);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={{ width: KEYS.length * width }}
      onLayout={({ nativeEvent }) => setWidth(keyWidthIn(nativeEvent.layout.width))}
    >
      {KEYS.map(({ name, signs, face = signs }) => (
        <Touch
          key={name}
          aria-label={name}
          rapid
          style={styles.key}
          onPress={() => onPress(signs)}
          {...KEEP_FOCUS}
        >
          <Text variant="heading">{face}</Text>
        </Touch>
      ))}
    </ScrollView>
  );
}

/** The row ends in half a key, which shows that it scrolls. */
function keyWidthIn(rowWidth: number): number {
  const wholeKeys = Math.floor((rowWidth - SPACE.l) / TOUCH);
  return Math.max(TOUCH, rowWidth / (wholeKeys + 0.5));
}

const useStyles = themed((palette) => ({
  row: { flexGrow: 0 },
  key: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    // The gap between keys is a border, so that it can be hit too.
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: RADIUS.control,
    backgroundColor: palette.background,
  },
}));

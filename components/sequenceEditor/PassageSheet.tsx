import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Sheet } from '@/components/shell/Sheet';
import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { metreText } from '@/lib/notation/metre';
import { readPassage, type Passage, type PassageBar } from '@/lib/notation/passage';
import { counted, PULSE_SYMBOLS } from '@/lib/text/labels';

const PREVIEWED_BARS = 40;

interface Props {
  readonly text: string;
  /** How many more steps the sequence can take. */
  readonly room: number;
  readonly onChangeText: (text: string) => void;
  readonly onAdd: (passage: Passage) => void;
  readonly onClose: () => void;
}

export function PassageSheet({ text, room, onChangeText, onAdd, onClose }: Props): ReactNode {
  const styles = useStyles();
  const reading = readPassage(text, room);
  const passage = reading.ok && reading.value.bars.length > 0 ? reading.value : undefined;
  const add = passage && ((): void => onAdd(passage));
  // Closing on a mistake would look as if the bars had been added.
  const done = reading.ok ? add : (): void => Keyboard.dismiss();
  const unshown = (passage?.bars.length ?? 0) - PREVIEWED_BARS;

  return (
    <Sheet title="Type a passage" height={520} onDone={done} onClose={onClose}>
      <Text variant="caption">
        Bars are 7/8 or 2+2+3/8, and 4/4x8 repeats one. q=126 sets the tempo in quarter notes (e is
        an eighth, h a half, q. dotted). q=120&gt;88 changes it over the bars that follow.
      </Text>
      <TextField
        label="Passage"
        placeholder="q=126 3/16 2/16 2/8x2 2+2+3/8 q=120>88 4/4x8"
        value={text}
        problem={reading.ok ? undefined : reading.problem}
        multiline
        autoFocus
        style={styles.field}
        onChangeText={onChangeText}
      />
      <Button
        label={passage ? `Add ${counted(passage.barCount, 'bar')}` : 'Add bars'}
        variant="primary"
        disabled={!add}
        style={styles.add}
        onPress={() => add?.()}
      />
      <View style={styles.preview}>
        {passage?.bars.slice(0, PREVIEWED_BARS).map((bar, index) => (
          <Text key={index} variant="label" style={styles.bar}>
            <Text variant="label" tone="action">
              {markText(bar)}
            </Text>
            {metreText(bar.metre) + (bar.repeats > 1 ? ` ×${bar.repeats}` : '')}
          </Text>
        ))}
        {unshown > 0 && <Text variant="caption">{`and ${counted(unshown, 'more step')}`}</Text>}
      </View>
    </Sheet>
  );
}

function markText({ mark, pulse }: PassageBar): string {
  if (!mark) return '';
  const figures = [mark.startBpm, mark.endBpm && `→ ${mark.endBpm}`].filter(Boolean).join(' ');
  return `${PULSE_SYMBOLS[pulse]} = ${figures}  `;
}

const useStyles = themed((palette) => ({
  field: { height: 96, textAlignVertical: 'top' },
  add: { marginVertical: SPACE.s },
  preview: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  bar: {
    flexShrink: 1,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.background,
  },
}));

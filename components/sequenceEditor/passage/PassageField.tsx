import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/TextField';

import { Keys } from './Keys';

interface Props {
  readonly text: string;
  readonly problem: string | undefined;
  readonly onChangeText: (text: string) => void;
  /** With this, Return ends the text rather than its line. */
  readonly onSubmit?: () => void;
}

export function PassageField({ text, problem, onChangeText, onSubmit }: Props): ReactNode {
  const selected = useRef({ start: text.length, end: text.length });
  /** Set only until the field has moved its caret there, or it would fight the user's typing. */
  const [caret, setCaret] = useState<number | undefined>(text.length);

  function insert(signs: string): void {
    const { start, end } = selected.current;
    const after = start + signs.length;
    selected.current = { start: after, end: after };
    setCaret(after);
    onChangeText(text.slice(0, start) + signs + text.slice(end));
  }

  function type(typed: string): void {
    setCaret(undefined);
    onChangeText(typed);
  }

  return (
    <>
      {/* Above the field, no key moves when a problem appears, and no keyboard covers them. */}
      <Keys onPress={insert} />
      <TextField
        label="Passage"
        placeholder="q=126 3/16 2/8×2 2+2+3/8 rit. >88 4/4×8"
        value={text}
        selection={caret === undefined ? undefined : { start: caret, end: caret }}
        problem={problem}
        keyboardType="numbers-and-punctuation"
        spellCheck={false}
        multiline
        // A browser knows no `submitBehavior`.
        blurOnSubmit={onSubmit !== undefined}
        enterKeyHint={onSubmit && 'done'}
        onSubmitEditing={onSubmit}
        autoFocus
        style={styles.field}
        onChangeText={type}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          selected.current = selection;
          setCaret(undefined);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { height: 104, textAlignVertical: 'top' } });

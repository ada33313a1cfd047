import type { ReactNode } from 'react';

import { commitEntry, holdEntry } from '@/components/ui/pendingEntry';
import { TextField } from '@/components/ui/TextField';

interface Props {
  readonly value: string;
  readonly problem: string | undefined;
  readonly autoFocus?: boolean;
  readonly onType: (text: string) => void;
  readonly onCommit: (text: string) => void;
}

/** Applying "1" on the way to "12" would throw beats away, so a metre waits to be committed. */
export function MetreField({ onType, onCommit, ...props }: Props): ReactNode {
  function type(text: string): void {
    onType(text);
    holdEntry(() => onCommit(text));
  }

  return (
    <TextField
      label="Metre"
      keyboardType="numbers-and-punctuation"
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={type}
      onSubmitEditing={commitEntry}
      onBlur={commitEntry}
      {...props}
    />
  );
}

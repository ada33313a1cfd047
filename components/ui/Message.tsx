import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

import { Text } from './Text';

interface Props {
  readonly picture?: ReactNode;
  readonly text: string;
  /** What can be done next. */
  readonly children?: ReactNode;
}

/** Stands where content would be, when there is none. */
export function Message({ picture, text, children }: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.message} keyboardShouldPersistTaps="handled">
      {picture}
      <Text tone="secondary" style={styles.text}>
        {text}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.l,
    paddingVertical: SPACE.l,
  },
  text: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

/** Scrolls when it must, and lets a tap reach a control while the keyboard is open. */
export function Form({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      style={styles.form}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

// Rings round a lit cell or a focused control reach past the content's edge.
const styles = StyleSheet.create({
  form: { minWidth: 0, marginHorizontal: -SPACE.s },
  content: { paddingHorizontal: SPACE.s },
});

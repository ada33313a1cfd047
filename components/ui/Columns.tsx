import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

interface Props {
  /** Takes the room that is left, so it needs a flex of its own. */
  readonly main: ReactNode;
  /** Puts the controls below instead. Both keep their state when the phone is turned. */
  readonly stacked?: boolean;
  readonly children: ReactNode;
}

/** A screen's main content with its controls beside it. */
export function Columns({ main, stacked, children }: Props): ReactNode {
  return (
    <View style={[styles.body, !stacked && styles.sideBySide]}>
      {main}
      <View style={stacked ? styles.below : styles.beside}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.m, paddingTop: SPACE.s },
  sideBySide: { flexDirection: 'row', gap: SPACE.l, paddingBottom: SPACE.xs },
  beside: { width: '36%', minWidth: 330 },
  below: { flexShrink: 1 },
});

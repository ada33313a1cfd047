import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCramped } from '@/components/hooks/room';
import { SPACE } from '@/components/theme/tokens';

const NARROWEST_BUTTON = 120;

/** Buttons side by side while their labels have room, and of equal width where there is plenty. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = useIsCramped() ? 'auto' : NARROWEST_BUTTON * fontScale;
  const share = { flexGrow: 1, flexShrink: 1, flexBasis } as const;
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={share}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
});

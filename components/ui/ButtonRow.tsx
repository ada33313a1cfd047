import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

const NARROWEST_BUTTON = 120;

/** Buttons of equal width, side by side while their labels have room. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const share = { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_BUTTON * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={share}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
});

import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';

/** Rows on a surface, with a line between each two. */
export function Card({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(
        children,
        (row, index) => row && <View style={index > 0 && styles.ruled}>{row}</View>,
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: { paddingHorizontal: SPACE.l, borderRadius: RADIUS.card, backgroundColor: palette.surface },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
}));

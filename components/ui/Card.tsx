import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useInset } from '@/components/hooks/useIsCramped';
import { themed } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';

/** Rows on a surface, with a line between each two. */
export function Card({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  const inset = useInset();
  return (
    <View style={[styles.card, inset]}>
      {Children.map(
        children,
        (row, index) => row && <View style={index > 0 && styles.ruled}>{row}</View>,
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: palette.surface },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
}));

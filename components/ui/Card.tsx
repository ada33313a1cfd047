import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useInset } from '@/components/hooks/room';
import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';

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

interface CellProps {
  readonly first: boolean;
  readonly last: boolean;
  readonly children: ReactNode;
}

/** One row's slice of a card, for lists that draw only the rows in view. */
export function ListCell({ first, last, children }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, first && styles.first, last && styles.last]}>
      <View style={styles.inset}>{!first && <Rule />}</View>
      {children}
    </View>
  );
}

export function Rule(): ReactNode {
  const styles = useStyles();
  return <View style={styles.ruled} />;
}

const useStyles = themed((palette) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: palette.surface },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
  cell: { overflow: 'hidden', backgroundColor: palette.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  inset: { paddingHorizontal: SPACE.l },
}));

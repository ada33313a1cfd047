import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';

import { Rule } from './Rule';

interface Props {
  readonly first: boolean;
  readonly last: boolean;
  readonly children: ReactNode;
}

/** One row's slice of a card, for lists that draw only the rows in view. */
export function ListCell({ first, last, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, first && styles.first, last && styles.last]}>
      <View style={styles.rule}>{!first && <Rule />}</View>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  cell: { overflow: 'hidden', backgroundColor: palette.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  rule: { paddingHorizontal: SPACE.l },
}));

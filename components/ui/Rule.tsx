import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/components/theme/theme';

export function Rule(): ReactNode {
  const styles = useStyles();
  return <View style={styles.rule} />;
}

const useStyles = themed((palette) => ({ rule: { height: 1, backgroundColor: palette.line } }));

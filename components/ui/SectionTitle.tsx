import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

import { Text } from './Text';

export function SectionTitle({ children }: { readonly children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="secondary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: SPACE.l, paddingBottom: SPACE.s } });

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ROW_HEIGHT, SPACE } from '@/components/theme/tokens';

import { Text } from './Text';

const NARROWEST_LABEL = 64;

interface Props {
  readonly label: string;
  readonly hint?: string;
  /** Takes the place of the hint. */
  readonly problem?: string;
  readonly children: ReactNode;
}

/** A label and its control, which drops to a line of its own when large text leaves no room. */
export function Row({ label, hint, problem, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.label, { minWidth: NARROWEST_LABEL * fontScale }]}>
        <Text>{label}</Text>
        {problem ? (
          <Text key="problem" role="alert" variant="caption" tone="danger">
            {problem}
          </Text>
        ) : (
          hint && <Text variant="caption">{hint}</Text>
        )}
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  label: { flex: 1, paddingVertical: SPACE.xs },
  control: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
  },
});

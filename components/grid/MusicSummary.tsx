import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCramped } from '@/components/hooks/room';
import { SPACE } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import type { Grid } from '@/lib/model/grid';

import { Thumbnail } from './Thumbnail';

const SUMMARY_HEIGHT = 68;

interface Props {
  /** The grid to picture. */
  readonly grid: Grid | undefined;
  readonly title: string;
  readonly detail: string;
}

/** How a pattern, sequence or preset reads in a list. */
export function MusicSummary({ grid, title, detail }: Props): ReactNode {
  const cramped = useIsCramped();
  return (
    <View style={styles.summary}>
      {!cramped && <Thumbnail beats={grid?.beats} scale={0.75} />}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SUMMARY_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  text: { flex: 1, minWidth: 0, gap: 2, paddingVertical: SPACE.m },
});

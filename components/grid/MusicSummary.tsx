import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCramped } from '@/components/hooks/useIsCramped';
import { SPACE } from '@/components/theme/tokens';
import { Text, type Tone } from '@/components/ui/Text';
import type { Grid } from '@/lib/model/grid';

import { Thumbnail } from './Thumbnail';

const SUMMARY_HEIGHT = 68;

interface Props {
  /** The grid to picture. */
  readonly grid: Grid | undefined;
  readonly title: string;
  readonly detail: string;
  readonly tone?: Tone;
  /** For a list whose rows are all one height. */
  readonly clipped?: boolean;
}

/** How a pattern, sequence, step or preset reads in a list. */
export function MusicSummary({ grid, title, detail, tone, clipped }: Props): ReactNode {
  const cramped = useIsCramped();
  return (
    <View style={styles.summary}>
      {!cramped && <Thumbnail beats={grid?.beats} />}
      <View style={[styles.text, !clipped && styles.padded]}>
        <Text variant="strong" tone={tone} numberOfLines={clipped ? 1 : undefined}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={clipped ? 2 : undefined}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SUMMARY_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  text: { flex: 1, minWidth: 0, gap: 2 },
  padded: { paddingVertical: SPACE.m },
});

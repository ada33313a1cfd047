import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';

import { Text } from './Text';

interface Props {
  readonly label: string;
  /** From 0 to 1. */
  readonly done: number;
}

export function Progress({ label, done }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text tone="secondary">{`${label}… ${percent}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  progress: { gap: SPACE.m, paddingVertical: SPACE.l },
  track: { borderRadius: RADIUS.round, backgroundColor: palette.line },
  done: { height: 6, borderRadius: RADIUS.round, backgroundColor: palette.action },
}));

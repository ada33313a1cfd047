import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';

import { Row } from './Row';
import { Touch } from './Touch';

interface Props {
  readonly label: string;
  readonly hint?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it an easy target. */
export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
    >
      <Row label={label} hint={hint}>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.softBeat },
  on: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.surface },
}));

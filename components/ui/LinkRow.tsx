import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  readonly label: string;
  readonly value?: string;
  readonly icon?: IconName;
}

export function LinkRow({ label, value, icon = 'chevron-forward', ...props }: Props): ReactNode {
  return (
    <Touch {...props}>
      <Row label={label}>
        {value !== undefined && (
          <Text variant="caption" style={styles.value}>
            {value}
          </Text>
        )}
        <Icon name={icon} size={20} />
      </Row>
    </Touch>
  );
}

// A long value wraps before its label does.
const styles = StyleSheet.create({ value: { flexShrink: 1, maxWidth: 200, textAlign: 'right' } });

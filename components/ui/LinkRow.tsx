import type { ReactNode } from 'react';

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
        {value !== undefined && <Text variant="caption">{value}</Text>}
        <Icon name={icon} size={20} />
      </Row>
    </Touch>
  );
}

import type { ReactNode } from 'react';

import { themed } from '@/components/theme/theme';
import { RADIUS, TOUCH } from '@/components/theme/tokens';

import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  readonly text: string;
  /** For a symbol, such as a note whose flags must be counted. */
  readonly large?: boolean;
}

export function Chip({ text, large, ...props }: Props): ReactNode {
  const styles = useStyles();
  const chosen = props['aria-checked'];
  return (
    <Touch style={[styles.chip, chosen && styles.chosen]} {...props}>
      <Text variant={large ? 'heading' : 'label'} tone={chosen ? 'onAction' : 'text'}>
        {text}
      </Text>
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: RADIUS.control,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.action },
}));

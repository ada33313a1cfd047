import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { useServices } from '@/components/hooks/services';
import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';

interface Props extends Pick<ViewProps, 'style'> {
  readonly hint?: string;
}

/** For music that waits. It takes the place of something else, so that nothing moves as it comes. */
export function GoButton({ hint, style }: Props): ReactNode {
  const { transport } = useServices();
  const styles = useStyles();
  return (
    <Touch
      aria-label="Go"
      accessibilityHint={hint}
      style={[styles.go, style]}
      onPress={transport.go}
    >
      <Text variant="title" tone="onAction" maxFontSizeMultiplier={1}>
        Go
      </Text>
      {hint && (
        <Text variant="caption" tone="onAction" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {hint}
        </Text>
      )}
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  go: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.action,
  },
}));

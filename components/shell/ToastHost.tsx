import type { ReactNode } from 'react';
import { Easing, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { themed } from '@/components/theme/theme';
import { RADIUS, ROW_HEIGHT, SPACE, TOUCH } from '@/components/theme/tokens';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Notice } from '@/services/notices';

const FOOT_HEIGHT = 215;
const SLIDE = {
  enter: { type: 'timing', duration: 160, easing: Easing.out(Easing.cubic) },
  // No exit: the bubble is removed at once, and each new host would animate an empty view.
  exit: { type: 'timing', duration: 0 },
} as const;

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) => isVisible && <Bubble {...props} />,
};

/** Where toasts appear, clear of a screen's header and foot. A modal needs one of its own. */
export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Toast
      type="notice"
      config={CONFIG}
      animationConfig={SLIDE}
      topOffset={top + ROW_HEIGHT}
      bottomOffset={bottom + Math.min(FOOT_HEIGHT, height / 3)}
    />
  );
}

function Bubble({ message, tone, action }: Notice): ReactNode {
  const styles = useStyles();

  function act(): void {
    Toast.hide();
    action?.run();
  }

  return (
    <View role="alert" style={[styles.bubble, !action && styles.untouchable]}>
      {tone === 'error' && <Icon name="alert-circle" tone="background" />}
      <Text tone="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touch style={styles.action} onPress={act}>
          <Text variant="strong" tone="background">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  bubble: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: palette.text,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACE.m },
  action: { minHeight: TOUCH, justifyContent: 'center', paddingLeft: SPACE.l },
}));

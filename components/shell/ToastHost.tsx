import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Easing, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { themed } from '@/components/theme/theme';
import { RADIUS, ROW_HEIGHT, SPACE, TOUCH } from '@/components/theme/tokens';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Notice } from '@/services/notices';

const FOOT_HEIGHT = 215;
const SLIDE = { type: 'timing', duration: 160, easing: Easing.out(Easing.cubic) } as const;

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<Shown>) => isVisible && <Bubble {...props} />,
};

interface Shown extends Notice {
  readonly dismiss: () => void;
}

/** The ids of the hosts, from the back to the front. */
let hosts: readonly string[] = [];
const useToast = create<{ readonly shown?: Shown; readonly host?: string }>(() => ({}));

/** Shows a toast in front of whatever is open, until the returned function is called. */
export function showToast(shown: Shown): () => void {
  // The keyboard would cover the action, which stands low.
  if (shown.action) Keyboard.dismiss();
  useToast.setState({ shown, host: hosts.at(-1) });
  return () => useToast.setState({ shown: undefined });
}

/** A host that goes hands its toast to the one behind it. */
function addHost(id: string): () => void {
  hosts = [...hosts, id];
  return () => {
    hosts = hosts.filter((other) => other !== id);
    if (useToast.getState().host === id) useToast.setState({ host: hosts.at(-1) });
  };
}

/** Where toasts appear. A modal needs one of its own. */
export function ToastHost(): ReactNode {
  const id = useId();
  useLayoutEffect(() => addHost(id), [id]);
  const shown = useToast((toast) => toast.host === id && toast.shown);
  return shown && <PlacedToast shown={shown} />;
}

/** Stands clear of a screen's header and foot. */
function PlacedToast({ shown }: { readonly shown: Shown }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => {
    Toast.show({ props: shown, position: shown.action ? 'bottom' : 'top', onHide: shown.dismiss });
  }, [shown]);

  return (
    <Toast
      type="notice"
      // Its own timer hides whichever toast is up, even one that has only just come.
      autoHide={false}
      config={CONFIG}
      animationConfig={SLIDE}
      topOffset={top + ROW_HEIGHT}
      bottomOffset={bottom + Math.min(FOOT_HEIGHT, height / 3)}
    />
  );
}

function Bubble({ message, tone, action, dismiss }: Shown): ReactNode {
  const styles = useStyles();

  function act(): void {
    dismiss();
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

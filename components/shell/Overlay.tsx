import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useTapGesture,
} from 'react-native-gesture-handler';

import { themed } from '@/components/theme/theme';

import { ToastHost } from './ToastHost';

interface Props {
  readonly label: string;
  /** Called for a tap outside, Escape, or Android's back button. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** Dims the screen and keeps focus within its children. */
export function Overlay({ label, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const tapOutside = useTapGesture({ runOnJS: true, onActivate: onDismiss });
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <GestureDetector gesture={tapOutside}>
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        </GestureDetector>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({ scrim: { backgroundColor: palette.scrim } }));

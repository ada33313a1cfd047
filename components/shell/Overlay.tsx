import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { themed } from '@/components/theme/theme';
import { SecondTapCover, takeTap } from '@/components/ui/secondTap';

import { ToastHost } from './ToastHost';

interface Props {
  readonly label: string;
  /** Called for a tap outside, Escape, Android's back button, or another screen coming on top. */
  readonly onDismiss: () => void;
  /** Takes Escape and Android's back button over from `onDismiss`. */
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

/** Dims the screen and keeps focus within its children. */
export function Overlay({ label, onDismiss, onBack, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();

  useEffect(() => navigation.addListener('blur', onDismiss), [navigation, onDismiss]);

  function tapOutside(event: GestureResponderEvent): void {
    // A browser would follow the touch with a click on whatever the scrim had covered.
    event.preventDefault();
    if (takeTap(event)) onDismiss();
  }

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onBack ?? onDismiss}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View
          style={[StyleSheet.absoluteFill, styles.scrim]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={tapOutside}
        />
        {children}
        <ToastHost />
        <SecondTapCover />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({ scrim: { backgroundColor: palette.scrim } }));

import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/components/hooks/services';
import { themed } from '@/components/theme/theme';
import { SPACE } from '@/components/theme/tokens';

const FADE = { duration: 220, reduceMotion: ReduceMotion.Never };

/** Lights the whole screen on the beat, or only its edge where motion is reduced. */
export function Flash(): ReactNode {
  const { flashes } = useServices();
  const styles = useStyles();
  const calm = useReducedMotion();
  const opacity = useSharedValue(0);

  useEffect(
    () =>
      flashes.subscribe(({ strong }) => {
        opacity.set(strong ? 0.7 : 0.3);
        opacity.set(withTiming(0, FADE));
      }),
    [flashes, opacity],
  );

  return (
    <Animated.View
      testID="flash"
      style={[StyleSheet.absoluteFill, calm ? styles.edge : styles.whole, { opacity }]}
    />
  );
}

const useStyles = themed((palette) => ({
  whole: { backgroundColor: palette.action },
  edge: { borderWidth: SPACE.s, borderColor: palette.action },
}));

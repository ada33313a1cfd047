import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/components/hooks/services';
import { useBlink } from '@/components/hooks/useBlink';
import { themed } from '@/components/theme/theme';
import { SPACE } from '@/components/theme/tokens';

const FADE_MS = 220;

/** Lights the whole screen on the beat, or only its edge where motion is reduced. */
export function Flash(): ReactNode {
  const { flashes } = useServices();
  const styles = useStyles();
  const calm = useReducedMotion();
  const [fading, blink] = useBlink(FADE_MS);

  useEffect(() => flashes.subscribe(({ strong }) => blink(strong ? 0.7 : 0.3)), [flashes, blink]);

  return (
    <Animated.View
      testID="flash"
      style={[StyleSheet.absoluteFill, calm ? styles.edge : styles.whole, fading]}
    />
  );
}

const useStyles = themed((palette) => ({
  whole: { backgroundColor: palette.action },
  edge: { borderWidth: SPACE.s, borderColor: palette.action },
}));

import { useCallback } from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

type OpacityStyle = ReturnType<typeof useAnimatedStyle<{ opacity: number }>>;

/** A style that is invisible, and a function that lights it up to fade again. */
export function useBlink(duration: number): [OpacityStyle, (brightness: number) => void] {
  const opacity = useSharedValue(0);

  const blink = useCallback(
    (brightness: number) => {
      opacity.set(brightness);
      // Reduced motion would skip the fade, and so the whole blink. Nothing moves in a fade.
      opacity.set(withTiming(0, { duration, reduceMotion: ReduceMotion.Never }));
    },
    [opacity, duration],
  );

  return [useAnimatedStyle(() => ({ opacity: opacity.get() })), blink];
}

import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useLight } from '@/components/hooks/useLight';
import type { Light } from '@/services/playback/playhead';

import type { Rect } from './layout';

const NOWHERE: Rect = { x: 0, y: 0, width: 0, height: 0 };

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  /** Where it stands for a light. It is hidden where this gives nothing. */
  readonly at: (light: Light) => Rect | undefined;
}

/** A shape that jumps about with the light, so that no click renders anything. */
export function Spot({ at, style, testID }: Props): ReactNode {
  const rect = useSharedValue(NOWHERE);

  useLight((light) => rect.set((light && at(light)) ?? NOWHERE));
  const position = useAnimatedStyle(() => {
    const { x, y, width, height } = rect.get();
    return {
      opacity: width > 0 ? 1 : 0,
      width,
      height,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return <Animated.View testID={testID} style={[styles.spot, style, position]} />;
}

const styles = StyleSheet.create({ spot: { position: 'absolute', left: 0, top: 0 } });

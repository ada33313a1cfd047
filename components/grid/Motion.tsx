import { useState, type ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '@/components/hooks/services';
import { roundTo } from '@/lib/numbers';

/** Where a shape stands at one point of its motion, from 0 to 1. */
export interface Pose {
  readonly at: number;
  readonly transform: ViewStyle['transform'];
}

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  /** Both are on the audio clock. */
  readonly start: number;
  readonly end: number;
  readonly poses: readonly Pose[];
  readonly easing: 'linear' | 'step-end';
}

/** A shape that the system moves in time with the sound, while JavaScript sleeps. */
export function Motion(props: Props): ReactNode {
  // An animation counts from when it was made, so each new course needs a new one.
  return <Animation key={JSON.stringify([props.start, props.end, props.poses])} {...props} />;
}

function Animation({ start, end, poses, easing, style, testID }: Props): ReactNode {
  const [madeAt] = useState(useServices().transport.heardNow);
  const keyframes = poses.map(({ at, transform }) => [`${roundTo(100 * at, 3)}%`, { transform }]);
  return (
    <Animated.View
      testID={testID}
      style={[
        style,
        {
          transform: poses[0]?.transform,
          animationName: Object.fromEntries(keyframes),
          animationDelay: 1000 * (start - madeAt),
          animationDuration: 1000 * (end - start),
          animationTimingFunction: easing,
          animationFillMode: 'both',
        },
      ]}
    />
  );
}

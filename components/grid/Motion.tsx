import { useState, type ReactNode } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '@/components/hooks/services';
import { roundTo } from '@/lib/numbers';
import type { Seconds } from '@/lib/timing/units';
import { HALF_FRAME } from '@/services/playback/playhead';

import type { Point } from './layout';

/** Where a shape's corner is at one point of its motion, from 0 to 1. */
export interface Pose {
  readonly at: number;
  /** Absent: the shape is hidden. */
  readonly point: Point | undefined;
}

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  readonly start: Seconds;
  readonly end: Seconds;
  readonly poses: readonly Pose[];
  readonly easing: 'linear' | 'step-end';
  /** Makes up the frames that it takes to start, at the cost of a second render. */
  readonly catchesUp?: boolean;
}

/** A shape that the system moves in time with the sound, while JavaScript sleeps. */
export function Motion({ start, end, poses, easing, catchesUp, style, testID }: Props): ReactNode {
  const { heardNow } = useServices().transport;
  const keyframes = [...poses, { at: 1, point: poses.at(-1)?.point }].map(({ at, point }) => [
    `${roundTo(100 * at, 3)}%`,
    styleAt(point),
  ]);
  const course = JSON.stringify(keyframes);
  const soon = (): number => readOnce(heardNow) + HALF_FRAME;
  const [run, setRun] = useState(() => ({ course, start, begins: soon(), key: 0 }));
  if (course !== run.course || start !== run.start) {
    // New keyframes make a new animation. To run the same ones again takes a new view.
    setRun({ course, start, begins: soon(), key: run.key + Number(course === run.course) });
  }

  function noteBeginning(): void {
    setRun({ ...run, begins: readOnce(heardNow) });
  }

  return (
    <Animated.View
      key={run.key}
      testID={testID}
      onCSSAnimationStart={catchesUp ? noteBeginning : undefined}
      style={[
        styles.shape,
        style,
        styleAt(poses[0]?.point),
        {
          animationName: Object.fromEntries(keyframes),
          animationDelay: 1000 * Math.min(0, start - run.begins),
          animationDuration: 1000 * (end - start),
          animationTimingFunction: easing,
          animationFillMode: 'both',
        },
      ]}
    />
  );
}

let reading: Seconds | undefined;

/** Animations that begin together must keep together, though the clock may step between them. */
function readOnce(clock: () => Seconds): Seconds {
  if (reading === undefined) setTimeout(() => (reading = undefined));
  return (reading ??= clock());
}

function styleAt(point: Point | undefined): ViewStyle {
  const { x = 0, y = 0 } = point ?? {};
  const scale = point ? 1 : 0;
  return { transform: [{ translateX: roundTo(x, 1) }, { translateY: roundTo(y, 1) }, { scale }] };
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});

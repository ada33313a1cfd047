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
}

/** A shape that the system moves in time with the sound, while JavaScript sleeps. */
export function Motion({ start, end, poses, easing, style, testID }: Props): ReactNode {
  const keyframes = [...poses, { at: 1, point: poses.at(-1)?.point }].map(({ at, point }) => [
    `${roundTo(100 * at, 3)}%`,
    styleAt(point),
  ]);
  const { madeAt, key } = useRun(JSON.stringify(keyframes), start);
  return (
    <Animated.View
      key={key}
      testID={testID}
      style={[
        styles.shape,
        style,
        styleAt(poses[0]?.point),
        {
          animationName: Object.fromEntries(keyframes),
          animationDelay: 1000 * (start - madeAt - HALF_FRAME),
          animationDuration: 1000 * (end - start),
          animationTimingFunction: easing,
          animationFillMode: 'both',
        },
      ]}
    />
  );
}

/**
 * An animation counts from when it was made. New keyframes make one, and to run the same keyframes
 * again takes a new view.
 */
function useRun(keyframes: string, start: Seconds): { madeAt: Seconds; key: number } {
  const { heardNow } = useServices().transport;
  const [run, setRun] = useState(() => ({ keyframes, start, madeAt: readOnce(heardNow), key: 0 }));
  if (keyframes !== run.keyframes || start !== run.start) {
    const key = run.key + Number(keyframes === run.keyframes);
    setRun({ keyframes, start, madeAt: readOnce(heardNow), key });
  }
  return run;
}

let reading: Seconds | undefined;

/** Animations that are made together start together, though the clock may step between them. */
function readOnce(clock: () => Seconds): Seconds {
  if (reading === undefined) queueMicrotask(() => (reading = undefined));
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

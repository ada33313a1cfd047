import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useLight, usePlayhead } from '@/components/hooks/usePlayhead';
import { roundTo } from '@/lib/numbers';
import type { Light } from '@/lib/timing/lights';

import type { Rect } from './layout';
import { Motion, type Pose } from './Motion';
import { placed } from './shapes';

export interface LitShape extends Rect {
  readonly colour: string;
}

const NOWHERE: LitShape = { x: 0, y: 0, width: 0, height: 0, colour: 'transparent' };

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  /** What it covers for a light, always as the same object. It is out where this gives nothing. */
  readonly at: (light: Light) => LitShape | undefined;
}

/** A shape that jumps about with the light. */
export function Lamp(props: Props): ReactNode {
  const { at, style, testID } = props;
  const flurry = usePlayhead(({ flurry }) =>
    flurry && new Set(flurry.lights.map(at)).size > 1 ? flurry : undefined,
  );
  const [first] = flurry?.lights.map(at) ?? [];

  return (
    <>
      <Jumping {...props} at={flurry ? out : at} />
      {flurry && first && (
        <Motion
          start={flurry.start}
          end={flurry.end}
          poses={posesOf(flurry.lights, at, first)}
          easing="step-end"
          testID={testID}
          style={[style, placed(first), { backgroundColor: first.colour }]}
        />
      )}
    </>
  );
}

function out(): undefined {}

function Jumping({ at, style, testID }: Props): ReactNode {
  const shape = useSharedValue(NOWHERE);

  useLight((light) => shape.set((light && at(light)) ?? NOWHERE));
  const position = useAnimatedStyle(() => {
    const { x, y, width, height, colour } = shape.get();
    return {
      opacity: width > 0 ? 1 : 0,
      width,
      height,
      backgroundColor: colour,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return <Animated.View testID={testID} style={[styles.lamp, style, position]} />;
}

/** Only moves and stretches the `first` shape, which the system can do without drawing it again. */
function posesOf(lights: readonly Light[], at: Props['at'], first: Rect): Pose[] {
  const poses = lights.map((light): Pose => {
    const { x, y, width, height } = at(light) ?? first;
    const transform = [
      { translateX: roundTo(x - first.x + (width - first.width) / 2, 2) },
      { translateY: roundTo(y - first.y + (height - first.height) / 2, 2) },
      { scaleX: roundTo(width / first.width, 2) },
      { scaleY: roundTo(height / first.height, 2) },
    ];
    return { at: light.phase, transform };
  });
  return [...poses, { at: 1, transform: poses.at(-1)?.transform }];
}

const styles = StyleSheet.create({ lamp: { position: 'absolute', left: 0, top: 0 } });

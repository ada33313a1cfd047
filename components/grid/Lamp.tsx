import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useLight, usePlayhead } from '@/components/hooks/usePlayhead';
import type { Flurry, Light } from '@/lib/timing/lights';

import type { Rect } from './layout';
import { Motion } from './Motion';

export interface LitShape extends Rect {
  readonly colour: string;
}

const NOWHERE: LitShape = { x: 0, y: 0, width: 0, height: 0, colour: 'transparent' };

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  /** The shape to light, which must be the same object each time. Undefined turns the lamp off. */
  readonly at: (light: Light) => LitShape | undefined;
}

/** A shape that jumps about with the light, so that no click renders anything. */
export function Lamp(props: Props): ReactNode {
  const flurry = usePlayhead((playhead) => playhead.flurry);
  return (
    <>
      {flurry && <Stepping {...props} flurry={flurry} />}
      <Jumping {...props} at={flurry ? out : props.at} />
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

/** One shape for each size and colour, which the system can move without drawing it again. */
function Stepping({ at, style, testID, flurry }: Props & { readonly flurry: Flurry }): ReactNode {
  const steps = flurry.lights.map((light) => ({ phase: light.phase, shape: at(light) }));
  const kinds = new Map(steps.flatMap(({ shape }) => (shape ? [[kindOf(shape), shape]] : [])));

  return [...kinds].map(([kind, { width, height, colour }]) => {
    const poses = steps
      .map(({ phase, shape }) => ({
        at: phase,
        point: shape && kindOf(shape) === kind ? shape : undefined,
      }))
      .filter(({ point }, index, all) => index === 0 || point !== all[index - 1]?.point);
    return (
      <Motion
        key={kind}
        start={flurry.start}
        end={flurry.end}
        poses={poses}
        easing="step-end"
        catchesUp
        testID={testID}
        style={[style, { width, height, backgroundColor: colour }]}
      />
    );
  });
}

function kindOf({ width, height, colour }: LitShape): string {
  return `${Math.round(width)} ${Math.round(height)} ${colour}`;
}

const styles = StyleSheet.create({ lamp: { position: 'absolute', left: 0, top: 0 } });

import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useLight } from '@/components/hooks/useLight';
import { themed } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';

import type { Lane } from './cells';
import type { Rect } from './layout';
import { grown, type CellShape } from './shapes';

const RING_MARGIN = 3;

interface Props {
  readonly lane: Lane;
  readonly shapes: readonly CellShape[];
  /** Is drawn over the lit bar and under the lit tick. */
  readonly children: ReactNode;
}

/** Three shapes that jump from cell to cell, so that no click renders anything. */
export function Highlight({ lane, shapes, children }: Props): ReactNode {
  const styles = useStyles();
  const cell = useSharedValue(-1);
  const tick = useSharedValue(-1);
  const radius = shapes[0]?.radius ?? 0;
  const rings = shapes.map(({ frame }) => grown(frame, RING_MARGIN));
  const bars = shapes.map(({ bar }) => bar);
  const ticks = shapes.map((shape) => shape.ticks.map((rect) => grown(rect, rect.width / 3)));
  const hasTicks = ticks.some(({ length }) => length > 0);

  useLight((light) => {
    cell.set((light && lane.litCell(light)) ?? -1);
    if (hasTicks) tick.set(light?.subdivision ?? -1);
  });

  const ringStyle = useAnimatedStyle(() => shownAt(rings[cell.get()]));
  const barStyle = useAnimatedStyle(() => shownAt(bars[cell.get()]));
  const tickStyle = useAnimatedStyle(() => shownAt(ticks[cell.get()]?.[tick.get()]));

  return (
    <>
      {hasTicks && (
        <Animated.View style={[styles.ring, { borderRadius: radius + RING_MARGIN }, ringStyle]} />
      )}
      <Animated.View testID="lit-cell" style={[styles.bar, { borderRadius: radius }, barStyle]} />
      {children}
      {hasTicks && <Animated.View testID="lit-tick" style={[styles.tick, tickStyle]} />}
    </>
  );
}

function shownAt(rect: Rect | undefined): ViewStyle {
  'worklet';
  const { x, y, width, height } = rect ?? { x: 0, y: 0, width: 0, height: 0 };
  return { opacity: rect ? 1 : 0, left: x, top: y, width, height };
}

const useStyles = themed((palette) => ({
  ring: { position: 'absolute', borderWidth: 2, borderColor: palette.text },
  bar: { position: 'absolute', backgroundColor: palette.text },
  tick: { position: 'absolute', borderRadius: RADIUS.round, backgroundColor: palette.litTick },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { themed } from '@/components/theme/theme';
import { RADIUS, TOUCH } from '@/components/theme/tokens';
import { sliderProps } from '@/components/ui/Slider';
import type { Curve } from '@/lib/model/tempo';
import { TENSION } from '@/lib/model/limits';
import { roundTo } from '@/lib/numbers';
import { ease, tensionThrough } from '@/lib/timing/curves';

import type { Plot } from './plot';

const MIDDLE = 0.5;
const LIFT = { duration: 120 };

interface Props {
  readonly plot: Plot;
  readonly curve: Curve;
  readonly onTension: (tension: number) => void;
}

/** The middle of the curve, which bends to follow a finger. */
export function CurveHandle({ plot, curve, onTension }: Props): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const lifted = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const grabbedAt = useSharedValue({ share: 0, y: 0 });
  const share = ease(curve, MIDDLE);
  const rise = plot.y(1) - plot.y(0);

  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 1,
    onBegin({ absoluteY }) {
      grabbedAt.set({ share, y: absoluteY });
      scale.set(withTiming(1.3, LIFT));
    },
    onUpdate({ absoluteY }) {
      const start = grabbedAt.get();
      onTension(roundTo(tensionThrough(start.share + (absoluteY - start.y) / rise), 2));
    },
    onFinalize: () => scale.set(withTiming(1, LIFT)),
  });

  if (rise === 0) return null;
  const value = tensionThrough(share);
  return (
    <GestureDetector gesture={drag}>
      <View
        style={[styles.target, { left: plot.x(MIDDLE), top: plot.y(MIDDLE) }]}
        {...sliderProps({ label: 'Curve handle', value, limits: TENSION, onChange: onTension })}
      >
        <Animated.View style={[styles.knob, lifted]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((palette) => ({
  target: {
    position: 'absolute',
    width: TOUCH,
    height: TOUCH,
    margin: -TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  knob: {
    width: 28,
    height: 28,
    borderWidth: 3,
    borderRadius: RADIUS.round,
    borderColor: palette.action,
    backgroundColor: palette.text,
  },
}));

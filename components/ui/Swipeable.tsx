import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { themed } from '@/components/theme/theme';

import { LETS_SCROLL } from './touchScroll';

export const SETTLE = { duration: 160 };
/** A flick counts as if the finger had gone on for this many seconds. */
const FOLLOW_THROUGH = 0.05;
/** How far a finger may stray before it is taken to swipe or to scroll. */
export const SLACK: [number, number] = [-12, 12];

/** How far a swipe went to the left. */
export function swipedDistance({
  translationX,
  velocityX,
}: Record<'translationX' | 'velocityX', number>): number {
  return -translationX - velocityX * FOLLOW_THROUGH;
}

interface Props {
  /** In a list that recycles its rows, what this one shows now. */
  readonly itemId: string;
  /** How far to the left the row rests. */
  readonly restsAt: number;
  readonly onRelease: (distance: number) => void;
  /** What the row uncovers. It is drawn only while in view. */
  readonly behind: ReactNode;
  /** A browser ends a mouse drag with a click, which the row must not take while `swiping`. */
  readonly children: (swiping: boolean) => ReactNode;
}

/** A row that slides to the left, and leaves vertical drags to its list. */
export function Swipeable(props: Props): ReactNode {
  const { itemId, restsAt, onRelease, behind, children } = props;
  const styles = useStyles();
  const [swiping, setSwiping] = useState(false);
  const translateX = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  useLayoutEffect(() => translateX.set(0), [itemId, translateX]);

  useEffect(() => {
    if (!swiping && translateX.get() !== -restsAt) translateX.set(withTiming(-restsAt, SETTLE));
  }, [swiping, restsAt, translateX]);

  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: SLACK,
    failOffsetY: SLACK,
    onActivate: () => setSwiping(true),
    onUpdate: ({ translationX }) => translateX.set(Math.min(0, translationX - restsAt)),
    onDeactivate(event) {
      if (!event.canceled) onRelease(restsAt + swipedDistance(event));
      requestAnimationFrame(() => setSwiping(false));
    },
  });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.row, slid]} {...LETS_SCROLL}>
          {children(swiping)}
        </Animated.View>
      </GestureDetector>
      {(swiping || restsAt > 0) && (
        <View style={[StyleSheet.absoluteFill, styles.behind]}>{behind}</View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: { overflow: 'hidden' },
  row: { zIndex: 1, backgroundColor: palette.surface },
  behind: { flexDirection: 'row', justifyContent: 'flex-end', backgroundColor: palette.line },
}));

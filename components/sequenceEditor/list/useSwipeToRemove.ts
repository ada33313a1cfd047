import { useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { SETTLE, SLACK, swipedDistance } from '@/components/ui/Swipeable';

import { HANDLE_WIDTH } from './DragHandle';
import type { Row } from './rows';

const FAR_ENOUGH = 110;

interface Swipe {
  readonly gesture: PanGesture;
  readonly swiped: Row | undefined;
  /** How far the row has slid, which is never to the right. */
  readonly shift: SharedValue<number>;
  /** A browser ends a mouse drag with a click, which the row must not take. */
  isSwiping(): boolean;
}

/** One gesture for all the steps, which leaves vertical drags to the list. */
export function useSwipeToRemove(
  rows: readonly Row[],
  rowHeight: number,
  onRemove: (row: Row) => void,
): Swipe {
  const [swiped, setSwiped] = useState<Row>();
  const touched = useRef<Row>(undefined);
  const swiping = useRef(false);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const shift = useSharedValue(0);

  function end(): void {
    swiping.current = false;
    setSwiped(undefined);
  }

  const gesture = usePanGesture({
    testID: 'swipe',
    disableReanimated: true,
    activeOffsetX: SLACK,
    failOffsetY: SLACK,
    hitSlop: { right: -HANDLE_WIDTH },
    onBegin({ y }) {
      const under = rows[Math.floor(y / rowHeight)];
      touched.current = under?.kind === 'step' ? under : undefined;
    },
    onActivate() {
      clearTimeout(settling.current);
      swiping.current = true;
      shift.set(0);
      setSwiped(touched.current);
    },
    onUpdate: ({ translationX }) => shift.set(Math.min(0, translationX)),
    onDeactivate(event) {
      if (touched.current && !event.canceled && swipedDistance(event) > FAR_ENOUGH) {
        setSwiped(undefined);
        onRemove(touched.current);
      }
      shift.set(withTiming(0, SETTLE));
      settling.current = setTimeout(end, SETTLE.duration);
    },
  });

  return { gesture, swiped, shift, isSwiping: () => swiping.current };
}

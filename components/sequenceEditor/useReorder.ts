import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '@/components/hooks/services';
import { clamp } from '@/lib/numbers';

import { edgeScroll } from './dragGeometry';
import type { RowWindow } from './useRowWindow';

/** What a row's handle reports. Positions are the finger's, on the screen. */
export interface Dragging {
  /** The top of the lifted row within the list. */
  readonly top: SharedValue<number>;
  lift(index: number, y: number): void;
  move(y: number): void;
  drop(cancelled: boolean): void;
}

interface Hover {
  readonly from: number;
  readonly to: number;
}

/** Follows a dragged row, scrolls the list at its edges, and reports where the row is dropped. */
export function useReorder(
  rows: RowWindow,
  onDrop: (from: number, to: number) => void,
): [Hover | undefined, Dragging] {
  const { rowHeight, count, viewport, offset, scrollTo } = rows;
  const { frames } = useServices();
  const [hover, setHover] = useState<Hover>();
  const grip = useRef<{ from: number; startY: number; startOffset: number; y: number }>(undefined);
  const top = useSharedValue(0);
  const lifted = hover !== undefined;

  /** Puts the row under the finger, and returns the slot that it is nearest to. */
  function follow(): number | undefined {
    if (!grip.current) return undefined;
    const { from, startY, startOffset, y } = grip.current;
    const wanted = from * rowHeight + y - startY + offset() - startOffset;
    const reached = clamp(wanted, { min: 0, max: (count - 1) * rowHeight });
    const to = Math.round(reached / rowHeight);
    top.set(reached);
    setHover((before) => (before?.to === to ? before : { from, to }));
    return to;
  }

  const scrollAtEdges = useEffectEvent(() => {
    if (!grip.current) return;
    const { from, startY, startOffset, y } = grip.current;
    const speed = edgeScroll(from * rowHeight - startOffset + y - startY, rowHeight, viewport);
    // A row picked up at an edge does not scroll until it is pushed that way.
    if (speed * (y - startY) <= 0) return;
    scrollTo(offset() + speed);
    follow();
  });

  useEffect(() => (lifted ? frames.run(scrollAtEdges) : undefined), [frames, lifted]);

  const dragging: Dragging = {
    top,
    lift(from, y) {
      grip.current = { from, startY: y, startOffset: offset(), y };
      follow();
    },
    move(y) {
      if (grip.current) grip.current.y = y;
      follow();
    },
    drop(cancelled) {
      const from = grip.current?.from;
      const to = follow();
      grip.current = undefined;
      setHover(undefined);
      if (!cancelled && from !== undefined && to !== undefined && to !== from) onDrop(from, to);
    },
  };

  return [hover, dragging];
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '@/components/hooks/services';
import { clamp } from '@/lib/numbers';

import { HANDLE_WIDTH } from './DragHandle';
import { nearestSlot, rowsWithout, type Hover, type Row } from './rows';
import type { RowWindow } from './useRowWindow';

/** Points scrolled in a frame, for each row's height that the finger has gone into an edge. */
const EDGE_SCROLL = 18;
const EDGE_DEPTH = { min: -2, max: 2 };

interface Grip extends Omit<Hover, 'slot'> {
  /** Where the row's top stood in the viewport, and the finger on the screen. */
  readonly startTop: number;
  readonly startY: number;
  moved: number;
}

interface Reorder {
  readonly gesture: PanGesture;
  readonly hover: Hover | undefined;
  /** The top of the lifted row in the viewport. */
  readonly top: SharedValue<number>;
}

/** One gesture for all the handles. It follows the finger, and scrolls the list at its edges. */
export function useReorder(
  rows: readonly Row[],
  window: RowWindow,
  onDrop: (hover: Hover) => void,
): Reorder {
  const { rowHeight, viewport, offset, scrollTo } = window;
  const { frames } = useServices();
  const [hover, setHover] = useState<Hover>();
  const grip = useRef<Grip>(undefined);
  const top = useSharedValue(0);
  const lifted = hover !== undefined;

  /** Puts the row under the finger, as far as the viewport reaches. */
  function follow(): Hover | undefined {
    if (!grip.current) return undefined;
    const { row, others, startTop, moved } = grip.current;
    const lowest = Math.min(viewport - rowHeight, others.length * rowHeight - offset());
    const reached = clamp(startTop + moved, {
      min: Math.min(0, startTop),
      max: Math.max(lowest, startTop),
    });
    const now = { row, others, slot: nearestSlot(others, row, (reached + offset()) / rowHeight) };
    top.set(reached);
    setHover((before) => (before?.slot === now.slot ? before : now));
    return now;
  }

  function moveTo({ absoluteY }: { readonly absoluteY: number }): void {
    if (grip.current) grip.current.moved = absoluteY - grip.current.startY;
    follow();
  }

  const scrollAtEdges = useEffectEvent(() => {
    if (!grip.current) return;
    const { others, startTop, moved } = grip.current;
    const depth = edgeDepth((startTop + moved) / rowHeight, viewport / rowHeight);
    const end = Math.max(offset(), (others.length + 1) * rowHeight - viewport);
    // A row picked up at an edge does not scroll until it is pushed that way.
    if (depth * moved > 0) scrollTo(Math.min(offset() + depth * EDGE_SCROLL, end));
    follow();
  });

  useEffect(() => (lifted ? frames.run(scrollAtEdges) : undefined), [frames, lifted]);

  const gesture = usePanGesture({
    testID: 'reorder',
    disableReanimated: true,
    hitSlop: { right: 0, width: HANDLE_WIDTH },
    // The drag must begin before the list can start to scroll.
    minDistance: 1,
    onBegin({ y, absoluteY }) {
      const row = rows[Math.floor(y / rowHeight)];
      if (!row) return;
      const startTop = row.slot * rowHeight - offset();
      grip.current = { row, others: rowsWithout(rows, row), startTop, startY: absoluteY, moved: 0 };
      follow();
    },
    onActivate: moveTo,
    onUpdate: moveTo,
    onFinalize({ canceled }) {
      const last = follow();
      grip.current = undefined;
      setHover(undefined);
      if (!canceled && last && last.slot !== last.row.slot) onDrop(last);
    },
  });

  return { gesture, hover, top };
}

/** How far a row has gone into the viewport's edge, negative at the top. All is measured in rows. */
function edgeDepth(top: number, viewport: number): number {
  const margin = 0.25;
  return clamp(top - clamp(top, { min: margin, max: viewport - 1 - margin }), EDGE_DEPTH);
}

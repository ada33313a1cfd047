import { useDeferredValue, useRef, useState, type Ref } from 'react';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';

import { clamp } from '@/lib/numbers';

/** Rows drawn beyond each edge, so that a scroll does not outrun them. */
const SPARE_ROWS = 4;
/** The list stays where the user put it for this long, wherever the music goes. */
const STAYS_PUT_MS = 4000;

export interface RowWindow {
  readonly rowHeight: number;
  readonly viewport: number;
  /** As the list last reported it, which need not be what it was asked for. */
  offset(): number;
  scrollTo(offset: number): void;
  /** Scrolls no further than it takes to show a row that the user is working on. */
  reveal(slot: number): void;
  /** Turns the page when a row, or the one after it, is out of view. */
  follow(slot: number): void;
}

type ScrollProps = ScrollViewProps & { readonly ref: Ref<ScrollViewInstance> };

/** Scrolls rows of one height, and tells which are near enough to draw, so length costs nothing. */
export function useRowWindow(
  count: number,
  rowHeight: number,
  viewport: number,
): [window: RowWindow, near: { from: number; to: number }, props: ScrollProps] {
  const scroller = useRef<ScrollViewInstance>(null);
  const scrolled = useRef(0);
  const turningTo = useRef<number>(undefined);
  const movedByUserAt = useRef(-Infinity);
  const [topRow, setTopRow] = useState(0);
  // The first frame draws only what is in view.
  const spare = useDeferredValue(SPARE_ROWS, 0);
  const rowsInView = Math.ceil(viewport / rowHeight);
  const first = Math.min(topRow, Math.max(0, count - rowsInView));
  const offsets = { min: 0, max: Math.max(0, count * rowHeight - viewport) };

  function scrollTo(offset: number, animated = false): void {
    scroller.current?.scrollTo({ y: clamp(offset, offsets), animated });
  }

  function reveal(slot: number): void {
    const top = slot * rowHeight;
    movedByUserAt.current = performance.now();
    scrollTo(clamp(scrolled.current, { min: top + rowHeight - viewport, max: top }));
  }

  function follow(slot: number): void {
    const below = slot * rowHeight - scrolled.current;
    const inView = below >= 0 && below + 2 * rowHeight <= viewport;
    if (inView || performance.now() - movedByUserAt.current < STAYS_PUT_MS) return;
    const rowsAbove = rowsInView > 3 ? 1 : 0;
    const offset = clamp((slot - rowsAbove) * rowHeight, offsets);
    turningTo.current = offset;
    scrollTo(offset, Math.abs(offset - scrolled.current) <= viewport);
  }

  function noteScroll(offset: number): void {
    const [before, goal] = [scrolled.current, turningTo.current];
    if (offset === before) return;
    // A browser does not say who scrolled. Any move that is not towards our goal is the user's.
    if (goal === undefined || Math.abs(goal - offset) > Math.abs(goal - before)) {
      turningTo.current = undefined;
      movedByUserAt.current = performance.now();
    }
    scrolled.current = offset;
    setTopRow(Math.floor(offset / rowHeight));
  }

  return [
    { rowHeight, viewport, offset: () => scrolled.current, scrollTo, reveal, follow },
    { from: Math.max(0, first - spare), to: first + rowsInView + spare },
    {
      ref: scroller,
      scrollEventThrottle: 1,
      onScroll: ({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y),
    },
  ];
}

import { useDeferredValue, useRef, useState, type Ref } from 'react';
import { useWindowDimensions, type ScrollViewInstance, type ScrollViewProps } from 'react-native';

import { useSize } from '@/components/hooks/useSize';
import { clamp } from '@/lib/numbers';

/** Rows drawn beyond each edge, so that a scroll does not outrun them. */
const SPARE_ROWS = 4;

export interface RowWindow {
  readonly count: number;
  readonly rowHeight: number;
  readonly viewport: number;
  offset(): number;
  scrollTo(offset: number): void;
  /** Scrolls no further than it takes to show the row. */
  reveal(index: number): void;
}

type ScrollProps = ScrollViewProps & { readonly ref: Ref<ScrollViewInstance> };

/** Tells which rows of one height are near enough to draw, so length costs nothing. */
export function useRowWindow(
  count: number,
  rowHeight: number,
): [RowWindow, (index: number) => boolean, ScrollProps] {
  const scroller = useRef<ScrollViewInstance>(null);
  const scrolled = useRef(0);
  const [topRow, setTopRow] = useState(0);
  const [size, { onLayout }] = useSize();
  const window = useWindowDimensions();
  const viewport = size?.height ?? window.height / 2;
  // The first frame draws only what is in view.
  const spare = useDeferredValue(SPARE_ROWS, 0);
  const rowsInView = Math.ceil(viewport / rowHeight);
  const first = Math.min(topRow, Math.max(0, count - rowsInView));

  function scrollTo(offset: number): void {
    scrolled.current = clamp(offset, { min: 0, max: Math.max(0, count * rowHeight - viewport) });
    scroller.current?.scrollTo({ y: scrolled.current, animated: false });
  }

  const rows: RowWindow = {
    count,
    rowHeight,
    viewport,
    offset: () => scrolled.current,
    scrollTo,
    reveal(index) {
      const top = index * rowHeight;
      scrollTo(clamp(scrolled.current, { min: top + rowHeight - viewport, max: top }));
    },
  };

  return [
    rows,
    (index) => index >= first - spare && index <= first + rowsInView + spare,
    {
      ref: scroller,
      onLayout,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        scrolled.current = nativeEvent.contentOffset.y;
        setTopRow(Math.floor(scrolled.current / rowHeight));
      },
    },
  ];
}

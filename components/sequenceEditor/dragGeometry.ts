import { clamp } from '@/lib/numbers';

/** Points scrolled in a frame when the dragged row is as deep into an edge as counts. */
const FASTEST_SCROLL = 18;

/** Where the row at `index` stands while the row from `from` hovers over `to`. */
export function slotOf(index: number, from: number, to: number): number {
  if (index === from) return to;
  if (from < index && index <= to) return index - 1;
  return to <= index && index < from ? index + 1 : index;
}

/** How far to scroll in one frame, for a dragged row whose top is `y` into the viewport. */
export function edgeScroll(y: number, rowHeight: number, viewport: number): number {
  const overTop = Math.max(0, rowHeight / 4 - y);
  const overBottom = Math.max(0, y + rowHeight * 1.25 - viewport);
  return FASTEST_SCROLL * clamp((overBottom - overTop) / rowHeight, { min: -1, max: 1 });
}

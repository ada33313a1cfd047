import type { ViewStyle } from 'react-native';

import type { Accent } from '@/lib/model/beat';
import { clamp } from '@/lib/numbers';

import { ACCENT_HEIGHT, type Cell, type Lane } from './cells';
import type { GridLayout, Rect } from './layout';

/** More ticks than fit side by side are stacked in threes, which keeps nine countable. */
const STACK = 3;
const LONGEST_TICK_ROW = 5;
const TICK_HEIGHT: Readonly<Record<Accent, number>> = {
  strong: 1,
  normal: 0.8,
  none: 0.55,
  muted: 0,
};

export interface CellShape {
  readonly cell: Cell;
  readonly frame: Rect;
  readonly bar: Rect;
  readonly radius: number;
  /** One for each subdivision, in reading order. A muted one is a dot, and a long one is broad. */
  readonly ticks: readonly Rect[];
}

export function shapesOf({ cells }: Lane, layout: GridLayout): CellShape[] {
  return cells.flatMap((cell, index) => {
    const frame = layout.cells[index];
    if (!frame) return [];
    const height = frame.height * ACCENT_HEIGHT[cell.accent];
    const bar = { ...frame, y: frame.y + frame.height - height, height };
    const radius = Math.min(12, frame.width / 4, frame.height / 6);
    return { cell, frame, bar, radius, ticks: ticksOf(cell, frame) };
  });
}

/** Ticks keep within the lowest bar, so they stand alike in every cell. */
function ticksOf({ ticks, span }: Cell, frame: Rect): Rect[] {
  const count = ticks.length;
  const pen = clamp(Math.min(frame.width / span / 10, frame.height / 16), { min: 2.5, max: 8 });
  // A tuplet's ticks stand across its whole cell, where they can be read against the beats.
  const isTuplet = span > 1 || ticks.some(({ notes }) => notes > 1);
  const pitch = Math.max(pen * 1.8, isTuplet ? frame.width / (count + 0.5) : 0);
  const fitsOneRow =
    (isTuplet || count <= LONGEST_TICK_ROW) && (count + 0.4) * pitch <= frame.width;
  const columns = fitsOneRow ? count : Math.min(count, STACK);
  const rows = Math.ceil(count / columns);
  const room = frame.height * ACCENT_HEIGHT.none;
  const rowPitch = Math.min(pen * 4.4, room / (rows + (isTuplet ? 1.4 : 0.6)));
  const left = frame.x + (frame.width - (columns - 1) * pitch) / 2;
  const bottom = frame.y + frame.height - rowPitch * 0.42;

  return ticks.map(({ accent, length }, index) => {
    const width = pen * length;
    const height = Math.max(width, rowPitch * 0.78 * TICK_HEIGHT[accent]);
    const rowsBelow = rows - 1 - Math.floor(index / columns);
    const y = bottom - rowsBelow * rowPitch - height;
    return { x: left + (index % columns) * pitch - width / 2, y, width, height };
  });
}

export function placed({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export function grown({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

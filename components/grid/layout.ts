import { TOUCH } from '@/components/theme/tokens';
import { times } from '@/lib/lists';
import { sum } from '@/lib/numbers';

export const CELL_GAP = 4;
export const CAPTION_LINE = 15;
const GROUP_GAP = 8;
const ROW_GAP = 6;
/** Any narrower, and nine ticks cannot be counted. */
const NARROWEST_CELL = 20;
/** A cell looks best about this much taller than wide. */
const CELL_ASPECT = 1.7;
const TALLEST_ASPECT = 4.5;
/** A bar reads best in few rows, so another must make the cells this many times larger. */
const COST_OF_A_ROW = 1.6;

export interface Rect {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export interface GridLayout {
  readonly width: number;
  readonly height: number;
  readonly cells: readonly Rect[];
  readonly captionLines: number;
}

/** The sizes of the groups in each row. */
type Rows = readonly (readonly number[])[];

/** For editing: as few rows as leave every cell wide enough for a thumb. */
export function touchLayout(groups: readonly number[], width: number, lines: number): GridLayout {
  const options = wrappings(groups);
  const fitting = options.filter((rows) => cellWidth(rows, width) + CELL_GAP >= TOUCH);
  const rows = best(fitting, ({ length }) => -length) ?? wrap(groups, 1);
  const cellHeight = lines === 0 ? TOUCH : rows.length === 1 ? 148 : rows.length === 2 ? 92 : 68;
  return place(rows, width, cellHeight, lines);
}

/** For reading: every cell in view, and as large as the room allows. */
export function fittedLayout(
  groups: readonly number[],
  { width, height }: Pick<Rect, 'width' | 'height'>,
  lines: number,
): GridLayout {
  const roomFor = (rows: Rows): number =>
    (height + ROW_GAP) / rows.length - ROW_GAP - captionHeight(lines);
  const size = (rows: Rows): number =>
    Math.min(cellWidth(rows, width), roomFor(rows) / CELL_ASPECT);
  const legible = wrappings(groups).filter((each) => cellWidth(each, width) >= NARROWEST_CELL);
  const rows = best(legible, (each) => size(each) / COST_OF_A_ROW ** each.length) ?? [groups];
  const cellHeight = Math.min(roomFor(rows), cellWidth(rows, width) * TALLEST_ASPECT);
  return place(rows, width, cellHeight, lines);
}

export function stripLayout(groups: readonly number[], width: number, height: number): GridLayout {
  return place([groups], width, height, 0);
}

function wrappings(groups: readonly number[]): Rows[] {
  return times(sum(groups), (index) => wrap(groups, index + 1));
}

/** The first of the highest scores, which is the most even wrapping. */
function best(options: readonly Rows[], score: (rows: Rows) => number): Rows | undefined {
  return [...options].sort((a, b) => score(b) - score(a) || a.flat().length - b.flat().length)[0];
}

/** Breaks between groups. A group too long for one row takes even rows of its own. */
function wrap(groups: readonly number[], capacity: number): Rows {
  const rows: number[][] = [];
  let open: number[] | undefined;
  for (const size of groups) {
    if (open && sum(open) + size <= capacity) {
      open.push(size);
    } else {
      const count = Math.ceil(size / capacity);
      rows.push(...times(count, (row) => [Math.ceil((size - row) / count)]));
      open = rows.at(-1);
    }
  }
  return rows;
}

function cellWidth(rows: Rows, width: number): number {
  const pitches = rows.map((row) => (width + CELL_GAP - (row.length - 1) * GROUP_GAP) / sum(row));
  return Math.min(...pitches) - CELL_GAP;
}

function captionHeight(lines: number): number {
  return lines === 0 ? 0 : lines * CAPTION_LINE + CELL_GAP;
}

function place(rows: Rows, width: number, height: number, captionLines: number): GridLayout {
  const size = { width: cellWidth(rows, width), height };
  const rowPitch = height + captionHeight(captionLines) + ROW_GAP;
  const cells = rows.flatMap((row, rowIndex) =>
    row
      .flatMap((groupSize, group) => times(groupSize, () => group))
      .map((group, column) => ({
        ...size,
        x: column * (size.width + CELL_GAP) + group * GROUP_GAP,
        y: rowIndex * rowPitch,
      })),
  );
  return { width, height: rows.length * rowPitch - ROW_GAP, cells, captionLines };
}

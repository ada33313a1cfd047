import { TOUCH } from '@/components/theme/tokens';
import { lastIndexWhere, times } from '@/lib/lists';
import { cutToFit, groupStarts, packGroups } from '@/lib/model/groups';
import { clamp, sum } from '@/lib/numbers';

import type { Cell, Lane } from './cells';

export const CELL_GAP = 4;
/** The lines under a cell. A tāla's sign is large, to be read from a music stand. */
export const CAPTION = { kriya: 28, number: 15, fermata: 18 } as const;
const ROW_GAP = 6;
/** Any narrower, and nine ticks cannot be counted. */
const NARROWEST_CELL = 18;
/** A cell looks best about this much taller than wide. */
const CELL_ASPECT = 1.7;
const TALLEST_ASPECT = 8;
/** Captions grow once each beat has more room than this. */
const CAPTIONED_BEAT = { width: 32, height: 200 };
/** A bar reads best in few rows, so another must make the cells this many times larger. */
const COST_OF_A_ROW = 1.6;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Rect extends Point {
  readonly width: number;
  readonly height: number;
}

export interface GridLayout {
  readonly width: number;
  readonly height: number;
  /** One for each of the lane's cells, as wide as it lasts. */
  readonly cells: readonly Rect[];
  /** The factor on `CAPTION`, or 0 for no captions. */
  readonly captionScale: number;
}

/** One way to break a lane into rows. */
interface Wrapping {
  /** Each row is a list of groups. */
  readonly rows: readonly (readonly Cell[])[][];
  readonly width: number;
  /** From one even beat to the next. */
  readonly pitch: number;
  readonly narrowest: number;
}

/** For editing: as few rows as leave every cell wide enough for a thumb. */
export function touchLayout(lane: Lane, width: number): GridLayout {
  const wrapping = bestWrapping(lane, width, TOUCH - CELL_GAP, ({ rows }) => -rows.length);
  const rows = wrapping.rows.length;
  const captions = captionHeight(lane);
  const cellHeight = captions === 0 ? TOUCH : rows === 1 ? 148 : rows === 2 ? 92 : 68;
  return place(lane, wrapping, cellHeight, captions === 0 ? 0 : 1);
}

/** For reading: on one row while that is legible, and otherwise as large as the room allows. */
export function fittedLayout(
  lane: Lane,
  { width, height }: Pick<Rect, 'width' | 'height'>,
): GridLayout {
  const roomy = Math.min(
    width / lane.beats.length / CAPTIONED_BEAT.width,
    height / CAPTIONED_BEAT.height,
  );
  const captionScale = clamp(roomy, { min: 1, max: 2 });
  const captions = captionHeight(lane) * captionScale;
  const roomFor = ({ rows }: Wrapping): number =>
    (height + ROW_GAP) / rows.length - ROW_GAP - captions;

  function score(option: Wrapping): number {
    const size = Math.min(option.narrowest, roomFor(option) / CELL_ASPECT);
    return size / COST_OF_A_ROW ** option.rows.length;
  }

  const legible = bestWrapping(lane, width, NARROWEST_CELL, score);
  const wrapping = roomFor(legible) < NARROWEST_CELL ? unwrapped(lane, width) : legible;
  const cellHeight = Math.min(roomFor(wrapping), wrapping.narrowest * TALLEST_ASPECT);
  return place(lane, wrapping, cellHeight, captionScale);
}

/** One row, without captions. */
export function stripLayout(lane: Lane, width: number, height: number): GridLayout {
  return place(lane, unwrapped(lane, width), height, 0);
}

function captionHeight({ beats }: Lane): number {
  if (beats.length === 0) return 0;
  const kriya = beats.some((beat) => beat.kriya) ? CAPTION.kriya : 0;
  const fermata = beats.some((beat) => beat.hold) ? CAPTION.fermata : 0;
  return CELL_GAP + CAPTION.number + kriya + fermata;
}

/** One row if that will do. Otherwise, of equal scores, the one that cuts the fewest groups. */
function bestWrapping(
  lane: Lane,
  width: number,
  leastWidth: number,
  score: (option: Wrapping) => number,
): Wrapping {
  const pieces = ({ rows }: Wrapping): number => rows.flat().length;
  const whole = unwrapped(lane, width);
  if (whole.narrowest >= leastWidth) return whole;
  const [best] = times(sum(lane.groups), (index) => wrap(lane, width, index + 1))
    .filter(({ narrowest }) => narrowest >= leastWidth)
    .sort((a, b) => score(b) - score(a) || pieces(a) - pieces(b));
  return best ?? whole;
}

function unwrapped(lane: Lane, width: number): Wrapping {
  return wrap(lane, width, sum(lane.groups));
}

/** Breaks between groups where it can. A tuplet goes whole into the row that holds its middle. */
function wrap({ cells, groups }: Lane, width: number, capacity: number): Wrapping {
  const rowStarts = groupStarts(packGroups(cutToFit(groups, capacity), capacity).map(sum));
  const rows = partedAt(rowStarts, cells, ({ first, span }) => first + (span - 1) / 2).map((row) =>
    partedAt(groupStarts(groups), row, ({ first }) => first),
  );
  // A tuplet alone in its row is squeezed to fit, rather than shrinking every other cell.
  const pitches = rows
    .filter((row) => row.flat().length > 1)
    .map((row) => (width + CELL_GAP - (row.length - 1) * groupGap(width)) / lengthOf(row.flat()));
  const pitch = Math.min(width + CELL_GAP, ...pitches);
  const narrowest = Math.min(...cells.map((cell) => cellWidth(cell, { pitch, width })));
  return { rows, width, pitch, narrowest };
}

function partedAt(
  starts: readonly number[],
  cells: readonly Cell[],
  beatOf: (cell: Cell) => number,
): Cell[][] {
  const parts = starts.map((): Cell[] => []);
  for (const cell of cells) {
    parts[lastIndexWhere(starts, (start) => start <= beatOf(cell))]?.push(cell);
  }
  return parts.filter(({ length }) => length > 0);
}

function lengthOf(cells: readonly Cell[]): number {
  return sum(cells.map(({ length }) => length));
}

function cellWidth({ length }: Cell, { pitch, width }: Pick<Wrapping, 'pitch' | 'width'>): number {
  return Math.min(width, length * pitch - CELL_GAP);
}

/** Grows with the cells, so that groups stand clearly apart on a tablet too. */
function groupGap(width: number): number {
  return clamp(width / 28, { min: 8, max: 28 });
}

function place(lane: Lane, wrapping: Wrapping, height: number, captionScale: number): GridLayout {
  const { rows, width, pitch } = wrapping;
  const rowPitch = height + captionHeight(lane) * captionScale + ROW_GAP;
  const cells = rows.flatMap((row, rowIndex) => {
    let passed = 0;
    return row.flatMap((group, groupIndex) =>
      group.map((cell) => {
        const x = passed * pitch + groupIndex * groupGap(width);
        passed += cell.length;
        return { x, y: rowIndex * rowPitch, width: cellWidth(cell, wrapping), height };
      }),
    );
  });
  return { width, height: rows.length * rowPitch - ROW_GAP, cells, captionScale };
}

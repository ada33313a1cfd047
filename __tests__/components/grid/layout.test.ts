import fc from 'fast-check';

import { beatLane } from '@/components/grid/cells';
import { CELL_GAP, fittedLayout, touchLayout } from '@/components/grid/layout';
import { shapesOf } from '@/components/grid/shapes';
import { withSpread } from '@/lib/model/gridEdits';
import { sum } from '@/lib/numbers';
import { aGrid, aPattern } from '@/tests/builders';

const SMALL_PHONE = 328;
const grouping = fc
  .array(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 20 })
  .map((sizes) => sizes.filter((_, at) => sum(sizes.slice(0, at + 1)) <= 20));
const width = fc.integer({ min: 240, max: 1200 });

const laneOf = (groups, fields) => beatLane(aGrid(`${groups.join('+')}/8`, fields));
const anyLane = fc
  .tuple(
    grouping,
    fc.array(fc.tuple(fc.nat(19), fc.nat(20)), { maxLength: 3 }),
    fc.constantFrom({}, { lilt: 50, longBeat: 1.25 }),
  )
  .map(([groups, tuplets, feel]) =>
    beatLane(
      tuplets.reduce(
        (grid, tuplet) => withSpread(grid, ...tuplet),
        aGrid(`${groups.join('+')}/8`, feel),
      ),
    ),
  );

const rowSizes = ({ cells }) =>
  [...new Set(cells.map(({ y }) => y))].map((row) => cells.filter(({ y }) => y === row).length);
const within = (inner, outer) =>
  inner.x >= outer.x - 0.01 &&
  inner.y >= outer.y - 0.01 &&
  inner.x + inner.width <= outer.x + outer.width + 0.01 &&
  inner.y + inner.height <= outer.y + outer.height + 0.01;
const apart = (a, b) =>
  a.x + a.width < b.x || b.x + b.width < a.x || a.y + a.height < b.y || b.y + b.height < a.y;
const allApart = (rects) => rects.every((a, at) => rects.slice(at + 1).every((b) => apart(a, b)));

test.each([
  [[2, 2, 3], [7]],
  [[8], [4, 4]],
  [[20], [7, 7, 6]],
  [
    [2, 2, 3, 2, 2],
    [7, 4],
  ],
  [
    [4, 4, 4, 4],
    [4, 4, 4, 4],
  ],
])('on a small phone, the groups %j are edited in rows of %j', (groups, rows) => {
  expect(rowSizes(touchLayout(laneOf(groups), SMALL_PHONE))).toEqual(rows);
});

test('groups stand further apart than beats', () => {
  const [first, second, third] = touchLayout(laneOf([2, 3]), SMALL_PHONE).cells.map(({ x }) => x);
  expect(third - second).toBeGreaterThan(second - first + CELL_GAP);
});

test.each([
  [[2, 2, 3], [7]],
  [[2, 2, 3, 2, 2], [11]],
  [
    [4, 4, 4, 4],
    [8, 8],
  ],
])('the Player draws %j in rows of %j, which is one while that is legible', (groups, rows) => {
  expect(rowSizes(fittedLayout(laneOf(groups), { width: SMALL_PHONE, height: 400 }))).toEqual(rows);
});

test.each([
  ['a lilt', aGrid('3+3/8', { lilt: 40 }), [4, 3, 3, 4, 3, 3]],
  ['a long beat', aGrid('2+3/8', { longBeat: 1.4 }), [15, 15, 14, 14, 14]],
  ['a tuplet', withSpread(aGrid(), 0, 3), [3, 1]],
])('under %s, cells are as wide as they last', (_, grid, lengths) => {
  const { cells } = fittedLayout(beatLane(grid), { width: SMALL_PHONE, height: 200 });
  const scale = (cells[0].width + CELL_GAP) / lengths[0];
  expect(cells.map((cell) => (cell.width + CELL_GAP) / scale)).toEqual(
    lengths.map((length) => expect.closeTo(length)),
  );
});

test('every cell to edit is large enough for a thumb', () => {
  fc.assert(
    fc.property(anyLane, width, (lane, room) => {
      const { cells } = touchLayout(lane, room);
      expect(cells).toHaveLength(lane.cells.length);
      expect(
        Math.min(...cells.flatMap((cell) => [cell.width + CELL_GAP, cell.height])),
      ).toBeGreaterThanOrEqual(44);
    }),
  );
});

test('the Player fits every cell into its room, each clear of the others', () => {
  fc.assert(
    fc.property(anyLane, width, fc.integer({ min: 140, max: 900 }), (lane, across, height) => {
      const room = { x: 0, y: 0, width: across, height };
      const { cells } = fittedLayout(lane, room);
      expect(cells).toHaveLength(lane.cells.length);
      expect(cells.every((cell) => cell.height > 0 && within(cell, room))).toBe(true);
      expect(allApart(cells)).toBe(true);
    }),
  );
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('%d ticks stay countable in the smallest bar', (count) => {
  const lane = beatLane(
    aPattern({ beats: Array(20).fill({ accent: 'none', subdivisions: count }) }),
  );
  const layout = fittedLayout(lane, { width: SMALL_PHONE, height: 150 });
  const [{ ticks, bar }] = shapesOf(lane, layout);
  expect(ticks).toHaveLength(count);
  expect(ticks.every((tick) => within(tick, bar)) && allApart(ticks)).toBe(true);
});

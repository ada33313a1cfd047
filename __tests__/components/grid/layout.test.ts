import fc from 'fast-check';

import { beatLane } from '@/components/grid/cells';
import { CELL_GAP, fittedLayout, touchLayout } from '@/components/grid/layout';
import { shapesOf } from '@/components/grid/shapes';
import { sum } from '@/lib/numbers';
import { aPattern } from '@/tests/builders';

const SMALL_PHONE = 328;
const grouping = fc
  .array(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 20 })
  .map((sizes) => sizes.filter((_, at) => sum(sizes.slice(0, at + 1)) <= 20));
const width = fc.integer({ min: 240, max: 1200 });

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
  expect(rowSizes(touchLayout(groups, SMALL_PHONE, 1))).toEqual(rows);
});

test('groups stand further apart than beats', () => {
  const [first, second, third] = touchLayout([2, 3], SMALL_PHONE, 1).cells.map(({ x }) => x);
  expect(third - second).toBeGreaterThan(second - first + CELL_GAP);
});

test('every cell to edit is large enough for a thumb', () => {
  fc.assert(
    fc.property(grouping, width, (groups, room) => {
      const { cells } = touchLayout(groups, room, 1);
      expect(cells).toHaveLength(sum(groups));
      expect(Math.min(cells[0].width + CELL_GAP, cells[0].height)).toBeGreaterThanOrEqual(44);
    }),
  );
});

test('the Player fits every cell into its room, each clear of the others', () => {
  fc.assert(
    fc.property(grouping, width, fc.integer({ min: 140, max: 900 }), (groups, across, height) => {
      const room = { x: 0, y: 0, width: across, height };
      const { cells } = fittedLayout(groups, room, 2);
      expect(cells).toHaveLength(sum(groups));
      expect(cells.every((cell) => cell.height > 0 && within(cell, room))).toBe(true);
      expect(allApart(cells)).toBe(true);
    }),
  );
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('%d ticks stay countable in the smallest bar', (count) => {
  const lane = beatLane(
    aPattern({ beats: Array(20).fill({ accent: 'none', subdivisions: count }) }),
  );
  const layout = fittedLayout(lane.groups, { width: SMALL_PHONE, height: 150 }, 1);
  const [{ ticks, bar }] = shapesOf(lane, layout);
  expect(ticks).toHaveLength(count);
  expect(ticks.every((tick) => within(tick, bar)) && allApart(ticks)).toBe(true);
});

import { posesOf } from '@/components/player/grid/arc';

const thrown = { from: { x: 0, y: 100 }, to: { x: 90, y: 25 }, apex: 0, hang: 0 };
const pointsOf = (arc) => posesOf(arc).map(({ at, point }) => ({ at, ...point }));

test('the ball goes evenly across, and up and down as under gravity', () => {
  const points = pointsOf(thrown);
  expect([points[0].at, points.at(-1).at]).toEqual([0, 1]);
  for (const { at, x, y } of points) {
    expect([x, y]).toEqual([expect.closeTo(90 * at), expect.closeTo(225 * (at - 2 / 3) ** 2)]);
  }
});

test('on a fermata it waits at the top, and falls as fast as it would without', () => {
  const atTheTop = pointsOf({ ...thrown, hang: 0.5 }).filter(({ y }) => y === 0);
  expect(atTheTop.map(({ at }) => at)).toEqual([expect.closeTo(1 / 3), expect.closeTo(5 / 6)]);
});

test('with nowhere to land it stays up', () => {
  expect(pointsOf({ ...thrown, to: undefined }).at(-1)).toEqual({ at: 1, x: 0, y: 0 });
});

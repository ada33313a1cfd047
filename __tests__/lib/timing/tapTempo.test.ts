import * as fc from 'fast-check';

import { times } from '@/lib/lists';
import { NO_TAPS, tappedBpm, withTap } from '@/lib/timing/tapTempo';

/** `count` taps at `bpm`, the first of them one beat after `afterMs`. */
const tapping = (bpm, count, afterMs = 0) =>
  times(count, (index) => afterMs + ((index + 1) * 60_000) / bpm);

/** The figure shown after each tap. */
function figures(tapTimes) {
  let taps = NO_TAPS;
  return tapTimes.map((atMs) => {
    taps = withTap(taps, atMs);
    return tappedBpm(taps);
  });
}

test('there is no tempo before a tap', () => {
  expect(tappedBpm(NO_TAPS)).toBeUndefined();
});

test.each([20, 21, 60, 133, 397, 400])('even taps at %i show it from the second tap', (bpm) => {
  expect(figures(tapping(bpm, 30))).toEqual([undefined, ...Array(29).fill(bpm)]);
});

test('taps just outside the range show its nearest end', () => {
  expect(figures(tapping(18, 4)).at(-1)).toBe(20);
  expect(figures(tapping(450, 4)).at(-1)).toBe(400);
});

test.each([
  [20, 150, 0],
  [60, 40, 1],
  [120, 20, 1],
  [240, 15, 3],
])('at %i, taps up to %i ms out settle to within %i', (bpm, jitterMs, within) => {
  const error = fc.integer({ min: -jitterMs, max: jitterMs });
  fc.assert(
    fc.property(fc.array(error, { minLength: 24, maxLength: 24 }), (errors) => {
      const settled = figures(tapping(bpm, 24).map((atMs, at) => atMs + errors[at])).slice(11);
      for (const figure of settled) expect(Math.abs(figure - bpm)).toBeLessThanOrEqual(within);
    }),
  );
});

describe('one slip', () => {
  const tempos = fc.integer({ min: 20, max: 400 });
  const places = fc.integer({ min: 5, max: 14 });

  test('a stray tap anywhere in a beat leaves the figure alone', () => {
    fc.assert(
      fc.property(tempos, places, fc.integer({ min: 1, max: 99 }), (bpm, place, percent) => {
        const taps = tapping(bpm, 24);
        const stray = taps[place - 1] + (600 * percent) / bpm;
        expect(figures(taps.toSpliced(place, 0, stray)).slice(1)).toEqual(Array(24).fill(bpm));
      }),
    );
  });

  test('a missed tap leaves the figure alone', () => {
    fc.assert(
      fc.property(tempos, places, (bpm, place) => {
        expect(figures(tapping(bpm, 24).toSpliced(place, 1)).slice(1)).toEqual(Array(22).fill(bpm));
      }),
    );
  });

  test('a hesitation leaves the figure alone', () => {
    const taps = [...tapping(120, 8), ...tapping(120, 8, 4200)];
    expect(figures(taps).slice(1)).toEqual(Array(15).fill(120));
  });

  test('an early tap followed by late ones leaves the figure alone', () => {
    const taps = [...tapping(120, 12), 6430, ...tapping(120, 4, 6510)];
    expect(figures(taps).slice(1)).toEqual(Array(16).fill(120));
  });

  test('a finger that bounces on the first tap sets no tempo', () => {
    expect(figures([0, 30, 500])).toEqual([undefined, undefined, 120]);
  });

  test.each([100, 170, 250, 330, 420])('a stray second tap, at %i ms, is soon outvoted', (atMs) => {
    expect(figures([0, atMs, ...tapping(120, 5)]).at(-1)).toBe(120);
  });
});

test.each([
  [120, 60],
  [120, 240],
  [120, 90],
  [120, 160],
  [120, 130],
  [120, 110],
  [200, 20],
  [20, 200],
])('a change from %i to %i is followed within three taps', (from, to) => {
  const before = tapping(from, 16);
  expect(figures([...before, ...tapping(to, 3, before.at(-1))]).at(-1)).toBe(to);
});

test('a change too small to stand out is followed as old taps are forgotten', () => {
  expect(figures([...tapping(120, 40), ...tapping(123, 10, 20_000)]).at(-1)).toBe(123);
});

test.each([
  [120, 1500],
  [120, 60_000],
  [20, 4500],
])('at %i, a pause of %i ms starts afresh', (bpm, pauseMs) => {
  const before = tapping(bpm, 8);
  const again = before.at(-1) + pauseMs;
  expect(figures([...before, again, again + 750]).slice(-2)).toEqual([undefined, 80]);
});

test('a lone tap is forgotten after a pause', () => {
  expect(figures([0, 5000, 5500])).toEqual([undefined, undefined, 120]);
});

test('a clock that is set back starts afresh', () => {
  expect(figures([9000, 9500, 100, 1100])).toEqual([undefined, 120, undefined, 60]);
});

import * as fc from 'fast-check';

import { splitBar } from '@/lib/model/groups';
import { sum } from '@/lib/numbers';

test.each([
  ['20', '20'],
  ['21', '11 | 10'],
  ['41', '14 | 14 | 13'],
  ['9+2+9+9', '9+2 | 9+9'],
  ['3+3+3+3+3+3+3', '3+3+3+3 | 3+3+3'],
  ['1+20+1', '1 | 20 | 1'],
  ['22+3', '11 | 11+3'],
])('%s is laid out as %s', (groups, layout) => {
  const parts = splitBar(groups.split('+').map(Number));
  expect(parts.map((part) => part.join('+')).join(' | ')).toBe(layout);
});

test('groups that fit a grid stay whole and in order, in parts that could not be joined', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 }), (groups) => {
      const parts = splitBar(groups);
      const sizes = parts.map(sum);
      expect(parts.flat()).toEqual(groups);
      expect(Math.max(...sizes)).toBeLessThanOrEqual(20);
      expect(Math.min(...sizes.slice(1).map((size, at) => size + sizes[at]))).toBeGreaterThan(20);
    }),
  );
});

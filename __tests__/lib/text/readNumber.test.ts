import * as fc from 'fast-check';

import { readCount, readNumber } from '@/lib/text/readNumber';

test.each([
  ['120', 120],
  [' 92.5\u00a0', 92.5],
  ['92,5', 92.5],
  ['92.', 92],
  [',5', 0.5],
  ['９２，５', 92.5],
  ['−0.5', -0.5],
  ['–1', -1],
  ['१२०', 120],
  ['٩٢٫٥', 92.5],
  ['+3', 3],
  ['120 BPM', 120],
  ['75%', 75],
  ['×4', 4],
  ['4x', 4],
  ['40 ms', 40],
])('%j is %d', (text, value) => {
  expect(readNumber(text)).toBe(value);
});

test.each([
  '',
  ' ',
  'abc',
  '.',
  '-',
  '12abc',
  '1 20',
  '1,2,3',
  '1.2,3',
  '1e3',
  '0x10',
  '12²',
  'Infinity',
])('%j is not a number', (text) => {
  expect(readNumber(text)).toBeUndefined();
});

test.each([
  ['1,200', 1200],
  [' 1.200 ', 1200],
  ['12 000', 12_000],
  ['65,0', 65],
])('as a count, %j is %d', (text, value) => {
  expect(readCount(text)).toBe(value);
});

test('more digits than any field takes are not a number', () => {
  expect(readNumber('9'.repeat(400))).toBeUndefined();
});

test('a decimal comma reads as a point does', () => {
  fc.assert(
    fc.property(fc.nat(40_000), fc.constantFrom('.', ','), (hundredths, point) => {
      const value = hundredths / 100;
      expect(readNumber(value.toFixed(2).replace('.', point))).toBe(value);
    }),
  );
});

test('any text gives a finite number or nothing', () => {
  const nearMiss = fc.string({ unit: fc.constantFrom(...'0129.,-+ex% ９'), maxLength: 6 });
  fc.assert(
    fc.property(fc.oneof(nearMiss, fc.string({ unit: 'binary' })), (text) => {
      expect(Number.isFinite(readNumber(text) ?? 0)).toBe(true);
    }),
  );
});

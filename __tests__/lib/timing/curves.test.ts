import fc from 'fast-check';

import { CURVE_TYPES } from '@/lib/model/tempo';
import { ease, rampOf, tempoAt, tensionThrough } from '@/lib/timing/curves';

const tension = fc.double({ min: -1, max: 1, noNaN: true });
const progress = fc.double({ min: 0, max: 1, noNaN: true });
const curve = fc.record({ curveType: fc.constantFrom(...CURVE_TYPES), curveTension: tension });

test.each([
  ['linear', 0, [60, 75, 90, 105]],
  ['easeIn', 0, [60, 63.75, 75, 93.75]],
  ['easeOut', 0, [60, 86.25, 105, 116.25]],
  ['sCurve', 0, [60, 69.375, 90, 110.625]],
  ['custom', 0, [60, 75, 90, 105]],
  ['custom', -1, [60, 60.234375, 63.75, 78.984375]],
  ['custom', 0.5, [60, 90, 102.426407, 111.961524]],
])('%s at tension %d takes four beats from 60 towards 120', (curveType, curveTension, tempos) => {
  const ramp = rampOf(60, 120, { curveType, curveTension });
  tempos.forEach((tempo, beat) => expect(tempoAt(ramp, beat / 4)).toBeCloseTo(tempo, 5));
});

test('every curve rises from 0 to 1 and never turns back', () => {
  fc.assert(
    fc.property(curve, progress, progress, (shape, a, b) => {
      expect([ease(shape, 0), ease(shape, 1)]).toEqual([0, 1]);
      expect(ease(shape, Math.min(a, b))).toBeLessThanOrEqual(ease(shape, Math.max(a, b)) + 1e-12);
    }),
  );
});

test("the graph's handle finds the tension whose curve runs through it", () => {
  fc.assert(
    fc.property(tension, (curveTension) => {
      const middle = ease({ curveType: 'custom', curveTension }, 0.5);
      expect(tensionThrough(middle)).toBeCloseTo(curveTension, 9);
    }),
  );
});

test('a handle dragged off the graph gives the nearest tension', () => {
  expect([-3, 0, 1, 3].map(tensionThrough)).toEqual([-1, -1, 1, 1]);
});

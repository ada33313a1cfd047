import fc from 'fast-check';

import { chartRows } from '@/components/player/goTo/chartRows';
import { times } from '@/lib/lists';
import { numberOfBar } from '@/lib/timing/barNumbers';
import { chartOf, landmarksOf } from '@/lib/timing/chart';
import { sequenceProgram } from '@/lib/timing/program';
import { aSection, aSequence, aStep } from '@/tests/builders';
import { typed } from '@/tests/passages';

const programOf = (piece) => sequenceProgram(piece, () => undefined);

test('the rows hold every bar once and in order, and each begins where the last ended', () => {
  const repeats = fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 4 });
  fc.assert(
    fc.property(
      fc.array(repeats, { minLength: 1, maxLength: 5 }),
      fc.integer({ min: 1, max: 8 }),
      (form, columns) => {
        const steps = (counts) => counts.map((repeats) => aStep('4/4', { repeats }));
        const program = programOf(aSequence(form.map((counts) => aSection(steps(counts)))));
        const chart = chartOf(program);
        const rows = chartRows(program, columns, 80);
        let [bar, bottom] = [0, 0];
        for (const { index, bars, offset, length } of times(rows.count, rows.at)) {
          expect(offset).toBe(bottom);
          bottom += length;
          for (const at of bars) {
            expect([rows.indexOf(at), chart.indexOf(chart.at(at))]).toEqual([index, at]);
            expect(numberOfBar(program, chart.at(at))).toBe(++bar);
          }
        }
        expect([bar, bottom]).toEqual([program.barCount, rows.height]);
      },
    ),
  );
});

test('a section stands for all its bars, and a rehearsal mark for those up to the next', () => {
  const program = programOf(typed('Verse: 4/4x2 [A] 3/4x4 Chorus: 5/8 [B] 7/8x2'));
  const spans = landmarksOf(program).map(
    ({ name, from, to }) => `${name} ${numberOfBar(program, from)}–${numberOfBar(program, to)}`,
  );
  expect(spans).toEqual(['Verse 1–6', 'A 3–7', 'Chorus 7–9', 'B 8–9']);
});

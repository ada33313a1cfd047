import fc from 'fast-check';

import {
  nearestSlot,
  rowsOf,
  rowsWithout,
  sectionDestination,
  stepDestination,
} from '@/components/sequenceEditor/list/rows';
import { withSectionMoved, withStepMoved } from '@/lib/editing/move';
import { insertAt, times } from '@/lib/lists';
import { aSection, aSequence, aStep } from '@/tests/builders';

const sectionOf = (size, fields) =>
  aSection(
    times(size, () => aStep()),
    fields,
  );
const unfolded = (sections) => rowsOf(sections, () => false);
const outline = (rows) => rows.map(({ kind, number }) => `${kind} ${number}`);

function hoverOf(rows, from, wanted) {
  const others = rowsWithout(rows, rows[from]);
  return { row: rows[from], others, slot: nearestSlot(others, rows[from], wanted) };
}

test('a lone section has a heading only once it is named or repeats', () => {
  const counts = [{}, { name: 'Verse' }, { plays: 2 }, { plays: 'cue' }].map(
    (fields) => unfolded([sectionOf(2, fields)]).length,
  );
  expect(counts).toEqual([2, 3, 3, 3]);
});

test('steps keep their numbers below a folded section', () => {
  const sections = [sectionOf(3), sectionOf(1)];
  const rows = rowsOf(sections, (section) => section === sections[0]);
  expect(outline(rows)).toEqual(['section 1', 'section 2', 'step 4']);
});

test('a step dropped under a folded heading goes to the end of that section', () => {
  const sections = [sectionOf(3), sectionOf(1)];
  const rows = rowsOf(sections, (section) => section === sections[0]);
  expect(stepDestination(hoverOf(rows, 2, 0))).toEqual({ sectionId: sections[0].id, index: 3 });
});

test('a section passes another once it is over halfway', () => {
  const rows = unfolded([sectionOf(1), sectionOf(5), sectionOf(1)]);
  const landings = [5.1, 4.9, 0.9].map((wanted) => sectionDestination(hoverOf(rows, 8, wanted)));
  expect(landings).toEqual([2, 1, 0]);
});

test('any row lands in the slot that was shown for it', () => {
  const sizes = fc
    .array(fc.nat(4), { minLength: 1, maxLength: 5 })
    .filter((all) => all.some(Boolean));
  const context = { findPattern: () => undefined };
  fc.assert(
    fc.property(
      sizes,
      fc.nat(),
      fc.double({ min: -3, max: 30, noNaN: true }),
      (sizes, pick, wanted) => {
        const sequence = aSequence(sizes.map((size) => sectionOf(size)));
        const rows = unfolded(sequence.sections);
        const hover = hoverOf(rows, pick % rows.length, wanted);
        const { row, others, slot } = hover;
        const { sections } =
          row.kind === 'step'
            ? withStepMoved(sequence, row.id, stepDestination(hover), context)
            : withSectionMoved(sequence, row.id, sectionDestination(hover), context);

        const idsOf = (list) => list.map(({ id }) => id);
        expect(idsOf(rowsOf(sections, ({ id }) => id === row.id))).toEqual(
          idsOf(insertAt(others, slot, row)),
        );
      },
    ),
  );
});

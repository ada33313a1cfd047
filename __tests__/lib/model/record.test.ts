import * as fc from 'fast-check';

import { fitName, tidyName } from '@/lib/model/name';
import { copyOf } from '@/lib/model/record';
import { aLink, aPattern, aSequence, fakeMint } from '@/tests/builders';

const nameOfCopy = (name, others = []) =>
  copyOf(
    aPattern({ name }),
    [name, ...others].map((name) => ({ name })),
    fakeMint(),
  ).name;

test.each([
  ['pattern', aPattern({ beats: 7, ramp: [60, 90] })],
  ['sequence', aSequence([aLink(aPattern(), { repeats: 3 })])],
])('a copy of a %s is a new record with the same music', (_, original) => {
  const copy = copyOf(original, [], fakeMint());
  const { id, name, createdAt, updatedAt } = original;
  expect(copy.id).not.toBe(id);
  expect({ ...copy, id, name, createdAt, updatedAt }).toEqual(original);
});

test.each([
  ['Seven', [], 'Seven copy'],
  ['Seven', ['Seven copy'], 'Seven copy 2'],
  ['Seven copy', ['Seven copy 2'], 'Seven copy 3'],
  ['String Quartet No. 2, second movement, A', [], 'String Quartet No. 2, se…ovement, A copy'],
  ['🇧🇬'.repeat(40), [], `${'🇧🇬'.repeat(24)}…${'🇧🇬'.repeat(10)} copy`],
])('a copy of %j beside %j is called %j', (name, others, expected) => {
  expect(nameOfCopy(name, others)).toBe(expected);
});

test('copies of copies all fit, and no two share a name', () => {
  const anyName = fc.string({ unit: 'grapheme', minLength: 30, maxLength: 40 });
  fc.assert(
    fc.property(anyName, fc.array(fc.nat(), { minLength: 12 }), (first, picks) => {
      const names = [tidyName(first, 'Blank')];
      for (const pick of picks) names.push(nameOfCopy(names[pick % names.length], names));
      expect(new Set(names).size).toBe(names.length);
      expect(names.map((name) => fitName(name))).toEqual(names);
    }),
  );
});

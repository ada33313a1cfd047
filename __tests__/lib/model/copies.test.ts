import * as fc from 'fast-check';

import { copyOfPattern, copyOfSequence } from '@/lib/model/copies';
import { patternSchema } from '@/lib/model/pattern';
import { sequenceSchema } from '@/lib/model/sequence';
import { anyPattern, anySequenceOf } from '@/tests/arbitraries';
import { aPattern, fakeMint } from '@/tests/builders';
import { musicOf } from '@/tests/storedLibrary';

const idsIn = ({ id, beats = [], layers = [], steps = [] }) => [
  id,
  ...[...beats, ...layers, ...steps].map((part) => part.id),
];

test.each([
  ['pattern', anyPattern, copyOfPattern, patternSchema],
  ['sequence', anySequenceOf([aPattern()]), copyOfSequence, sequenceSchema],
])('a copy of a %s is valid, keeps every field and shares no id', (_, any, copyOf, schema) => {
  fc.assert(
    fc.property(any, (original) => {
      const copy = schema.parse(copyOf(original, fakeMint()));
      const ids = [...idsIn(original), ...idsIn(copy)];
      expect(musicOf(copy)).toEqual(musicOf(original));
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test.each([
  ['Seven', 'Seven copy'],
  ['🇧🇬'.repeat(40), `${'🇧🇬'.repeat(35)} copy`],
  [`${'a'.repeat(34)} tail`, `${'a'.repeat(34)} copy`],
])('a copy of %j is called %j', (name, expected) => {
  expect(copyOfPattern(aPattern({ name }), fakeMint()).name).toBe(expected);
});

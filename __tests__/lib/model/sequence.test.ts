import { times } from '@/lib/lists';
import { MAX_STEPS } from '@/lib/model/limits';
import {
  barCount,
  newSequence,
  sequenceName,
  sequenceSchema,
  wholeSteps,
} from '@/lib/model/sequence';
import { aPattern, aSequence, aLink, aStepTempo, fakeMint } from '@/tests/builders';

const pattern = aPattern();
const step = (fields) => aLink(pattern, fields);

test('a new sequence is empty and untitled, and loops without carrying tempo', () => {
  const sequence = sequenceSchema.parse(newSequence(fakeMint()));
  expect(sequence).toMatchObject({ loop: true, carryTempo: false, steps: [] });
  expect(sequenceName(sequence)).toBe('Untitled sequence');
});

test('the parts of a long bar count with their head, as one step of one bar', () => {
  const steps = [step({ repeats: 3 }), step({ repeats: 3, continues: true }), step({ repeats: 2 })];
  expect(wholeSteps(steps)).toEqual([[steps[0], steps[1]], [steps[2]]]);
  expect(barCount(steps)).toBe(5);
});

test('a part with nothing before it stands as a bar', () => {
  expect(barCount([step({ continues: true })])).toBe(1);
});

test.each([
  ['no repeats', [step({ repeats: 0 })]],
  ['100 repeats', [step({ repeats: 100 })]],
  ['two steps of one id', [step({ id: 'same' }), step({ id: 'same' })]],
  ['a tempo that spans nothing', [step({ tempo: aStepTempo({ spanSteps: 0 }) })]],
  ['a tempo past 400', [step({ tempo: aStepTempo({ endBpm: 401 }) })]],
  ['too many steps', times(MAX_STEPS + 1, () => step())],
])('a sequence with %s is invalid', (_, steps) => {
  expect(sequenceSchema.safeParse(aSequence(steps)).success).toBe(false);
});

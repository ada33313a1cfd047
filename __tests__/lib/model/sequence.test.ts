import * as v from 'valibot';

import { times } from '@/lib/lists';
import { MAX_STEPS, MAX_STORED_LENGTH } from '@/lib/model/limits';
import {
  newSequence,
  sequenceName,
  sequenceSchema,
  shortSequence,
  sizeProblem,
} from '@/lib/model/sequence';
import { aBeat, aGrid, aMark, aSection, aSequence, aStep, fakeMint } from '@/tests/builders';

const stored = (sequence) => JSON.stringify(shortSequence(sequence));
const step = (fields) => aStep('4/4', fields);

test('a new sequence is empty and untitled, and loops without carrying tempo', () => {
  const sequence = v.parse(sequenceSchema, newSequence(fakeMint()));
  expect(sequence).toMatchObject({ loop: true, carryTempo: false, sections: [{ steps: [] }] });
  expect(sequenceName(sequence)).toBe('Untitled sequence');
});

test.each([
  ['no repeats', [step({ repeats: 0 })]],
  ['100 repeats', [step({ repeats: 100 })]],
  ['two steps of one id', [aSection([step({ id: 'same' })]), aSection([step({ id: 'same' })])]],
  ['two sections of one id', [aSection([], { id: 'same' }), aSection([], { id: 'same' })]],
  ['a bar of nothing', [step({ bar: [] })]],
  ['a grid of 21 beats', [step({ bar: [{ beatUnit: 8, groups: [11, 10] }] })]],
  ['groups that do not add up', [aStep(aGrid('4/4', { groups: [2, 3] }))]],
  ['a tempo past 400', [step({ tempo: [aMark({ to: 401 })] })]],
  ['two marks on one beat', [step({ tempo: [aMark({ start: 60 }), aMark({ start: 70 })] })]],
  ['a section that never plays', [aSection([step()], { plays: 0 })]],
  ['too many steps', times(MAX_STEPS + 1, () => step())],
])('a sequence with %s is invalid', (_, contents) => {
  expect(v.is(sequenceSchema, aSequence(contents))).toBe(false);
});

describe('the stored form', () => {
  test.each([
    ['accents that follow the groups', aGrid('2+3/8'), undefined],
    ['other accents', aGrid('2/4', { beats: [aBeat(), aBeat()] }), ['normal', 'normal']],
    ['a fermata', aGrid('1/4', { beats: [aBeat({ hold: 2 })] }), [aBeat({ hold: 2 })]],
  ])('of a grid with %s says no more than it must, and reads back whole', (_, grid, beats) => {
    const sequence = aSequence([aStep(grid)]);
    const read = JSON.parse(stored(sequence));
    expect(read.sections[0].steps[0].bar[0].beats).toEqual(beats);
    expect(v.parse(sequenceSchema, read)).toEqual(sequence);
  });

  test('has room for 2,000 bars that each have a mark and a label', () => {
    const fields = { tempo: [aMark({ start: 133.33, pulse: '3/16', to: 66.67 })], label: 'Coda' };
    const steps = times(MAX_STEPS, () =>
      aStep('2+2+3+2+2/16', { ...fields, id: crypto.randomUUID() }),
    );
    expect(sizeProblem(aSequence(steps))).toBeUndefined();
  });

  test('is too large exactly when storage could not read it back', () => {
    const dense = aGrid('20/8', { beats: times(20, () => aBeat({ subdivisions: 9 })) });
    const steps = times(400, () => aStep(dense));
    const fitting = steps.findIndex((_, count) =>
      sizeProblem(aSequence(steps.slice(0, count + 1))),
    );
    expect(stored(aSequence(steps.slice(0, fitting))).length).toBeLessThanOrEqual(
      MAX_STORED_LENGTH,
    );
    expect(stored(aSequence(steps.slice(0, fitting + 1))).length).toBeGreaterThan(
      MAX_STORED_LENGTH,
    );
  });
});

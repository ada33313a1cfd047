import * as fc from 'fast-check';
import * as v from 'valibot';

import {
  accentAfter,
  ACCENTS,
  beatSchema,
  withAccent,
  withHold,
  withSplit,
  withSubAccent,
  withSubdivisions,
} from '@/lib/model/beat';
import { aBeat } from '@/tests/builders';

const accents = fc.array(fc.constantFrom(...ACCENTS), { minLength: 1 });

test('a tap moves to the next accent, and from the last to the first', () => {
  expect(['none', 'normal', 'strong', 'muted'].map(accentAfter)).toEqual([
    'normal',
    'strong',
    'muted',
    'none',
  ]);
});

describe('subdivisions', () => {
  test('keep their accents when resized, and new ones have none', () => {
    const beat = withSubAccent(aBeat({ subdivisions: 3 }), 1, 'strong');
    expect(withSubdivisions(beat, 4).subAccents).toEqual(['normal', 'strong', 'none', 'none']);
    expect(withSubdivisions(beat, 2).subAccents).toEqual(['normal', 'strong']);
  });

  test('stay a whole number from 1 to 9', () => {
    const counts = [0, 2.6, 10].map((count) => withSubdivisions(aBeat(), count).subdivisions);
    expect(counts).toEqual([1, 3, 9]);
  });

  test('each need an accent to be stored', () => {
    expect(v.safeParse(beatSchema, { ...aBeat(), subdivisions: 2 }).success).toBe(false);
  });
});

describe('subdivision 1', () => {
  test('follows the accent of its beat', () => {
    fc.assert(
      fc.property(accents, (changes) => {
        const beat = changes.reduce(withAccent, aBeat({ subdivisions: 2 }));
        expect(beat.subAccents).toEqual([changes.at(-1), 'none']);
      }),
    );
  });

  test('stays set apart, even after the beat has passed through the same accent', () => {
    const offBeat = withSubAccent(aBeat({ subdivisions: 2 }), 0, 'muted');
    fc.assert(
      fc.property(accents, (changes) => {
        expect(changes.reduce(withAccent, offBeat).subAccents[0]).toBe('muted');
      }),
    );
  });

  test('follows again once it is given the accent of its beat', () => {
    const offBeat = withSubAccent(aBeat({ subdivisions: 2 }), 0, 'muted');
    expect(withAccent(withSubAccent(offBeat, 0, 'normal'), 'strong').subAccents[0]).toBe('strong');
  });
});

describe('an undivided beat', () => {
  test('takes the accent that is given to its one subdivision', () => {
    const beat = withSubAccent(aBeat({ accent: 'strong' }), 0, 'muted');
    expect(beat).toEqual(aBeat({ accent: 'muted' }));
    expect(withAccent(beat, 'normal')).toEqual(aBeat());
  });

  test('keeps nothing of the way that it was divided', () => {
    const offBeat = withSubAccent(aBeat({ subdivisions: 2, splits: [1, 3] }), 0, 'muted');
    expect(withSubdivisions(offBeat, 1)).toEqual(aBeat());
  });
});

test('a subdivision stays divided again for as long as it is there', () => {
  const beat = withSplit(aBeat({ subdivisions: 3 }), 2, 12);
  expect(beat.splits).toEqual([1, 1, 9]);
  expect(withSubdivisions(beat, 4).splits).toEqual([1, 1, 9, 1]);
  expect(withSubdivisions(beat, 2).splits).toBeUndefined();
  expect(withSplit(beat, 2, 1)).toEqual(aBeat({ subdivisions: 3 }));
});

test('a hold goes in halves up to 8, and a hold of 1 is none', () => {
  const holds = [0, 1, 1.4, 2.8, 9].map((factor) => withHold(aBeat({ hold: 2 }), factor).hold);
  expect(holds).toEqual([undefined, undefined, 1.5, 3, 8]);
});

import * as fc from 'fast-check';
import * as v from 'valibot';

import { withAccent, withHold, withSplit, withSubAccent, withSubdivisions } from '@/lib/model/beat';
import { withHitCount } from '@/lib/model/layer';
import { patternSchema } from '@/lib/model/pattern';
import {
  withBeat,
  withBeatCount,
  withEndRestored,
  withLayer,
  withMetre,
  withNewLayer,
  withoutLayer,
  withSpread,
  withSubdivisionEverywhere,
} from '@/lib/model/gridEdits';
import { sum } from '@/lib/numbers';
import { withFeel } from '@/lib/timing/feel';
import { aBeat, aLayer, aPattern } from '@/tests/builders';

const withGroups = (grid, groups, unit = 8) => withMetre(grid, { groups, unit });
const accentsOf = (pattern) => pattern.beats.map((beat) => beat.accent).join(' ');
const rachenitsa = withGroups(aPattern(), [2, 2, 3]);

describe('the number of beats', () => {
  test('stays from 1 to 20', () => {
    expect(withBeatCount(aPattern(), 0).beats).toHaveLength(1);
    expect(withBeatCount(aPattern(), 21).beats).toHaveLength(20);
  });

  test('changes at the end of the bar', () => {
    const pattern = aPattern({ subdivisions: 3 });
    expect(withBeatCount(pattern, 2).beats).toEqual(pattern.beats.slice(0, 2));
    expect(withBeatCount(pattern, 5).beats).toMatchObject([...pattern.beats, { accent: 'normal' }]);
  });

  test.each([
    [8, [2, 2, 4]],
    [5, [2, 2, 1]],
    [4, [2, 2]],
    [2, [2]],
  ])('at %i makes the groups of 2+2+3 into %j', (count, groups) => {
    expect(withBeatCount(rachenitsa, count).groups).toEqual(groups);
  });

  test('lengthens a group without adding a stress', () => {
    expect(withBeatCount(rachenitsa, 8).beats[7].accent).toBe('none');
  });
});

describe('beats that are removed and added again', () => {
  const lesnoto = withSpread(withGroups(aPattern({ beats: 7, subdivisions: 5 }), [3, 2, 2]), 3, 3);
  const cut = withBeatCount(lesnoto, 5);

  test('come back as they were', () => {
    expect(cut.beats[3].spread).toBe(2);
    expect(withEndRestored(cut, lesnoto)).toEqual(lesnoto);
  });

  test('leave an edit made meanwhile', () => {
    const mute = (grid) => withBeat(grid, 1, (beat) => withAccent(beat, 'muted'));
    expect(withEndRestored(mute(cut), lesnoto)).toEqual(mute(lesnoto));
  });

  test('do not come back into a bar that was regrouped', () => {
    const regrouped = withGroups(cut, [2, 3]);
    expect(withEndRestored(regrouped, lesnoto)).toBe(regrouped);
  });
});

describe('a retyped metre', () => {
  const accents = 'strong muted normal none strong normal none';
  const beats = accents.split(' ').map((accent) => ({ accent }));
  const shaped = aPattern({ beats, groups: [2, 2, 3], beatUnit: 8 });

  test('with the same groups changes the unit alone', () => {
    expect(withGroups(shaped, [2, 2, 3], 16)).toEqual({ ...shaped, beatUnit: 16 });
  });

  test.each([
    [[2, 2, 3, 2], `${accents} normal none`],
    [[3, 2, 2], 'strong muted none normal none normal none'],
    [[5], 'strong muted normal normal strong'],
  ])('of %j keeps the mutes, and each accent that still fits', (groups, expected) => {
    expect(accentsOf(withGroups(shaped, groups))).toBe(expected);
  });
});

describe('groups', () => {
  test('set the length and the accents', () => {
    expect(rachenitsa.groups).toEqual([2, 2, 3]);
    expect(accentsOf(rachenitsa)).toBe('strong none normal none normal none none');
  });

  test('leave the rest of each beat alone', () => {
    const beat = { subdivisions: 3, sound: 'wood', hold: 2 };
    expect(withGroups(aPattern({ beats: [beat] }), [2, 3]).beats[0]).toMatchObject(beat);
  });

  test('are removed by a single one, which leaves the accents', () => {
    const plain = withGroups(rachenitsa, [7]);
    expect(plain.groups).toEqual([7]);
    expect(plain.beats).toEqual(rachenitsa.beats);
  });
});

describe('a subdivision applied to all beats', () => {
  const model = withSubAccent(aBeat({ subdivisions: 2 }), 1, 'strong');
  const applied = (beat) =>
    withSubdivisionEverywhere(aPattern({ beats: [{}, beat] }), 1).beats.map((one) =>
      one.subAccents.join(' '),
    );

  test('leaves each beat its own accent', () => {
    expect(applied(model)).toEqual(['strong strong', 'normal strong']);
  });

  test('lays a tuplet end to end, and leaves the beat that is over', () => {
    const { beats } = withSubdivisionEverywhere(
      aPattern({ beats: [{ subdivisions: 3, spread: 2 }, {}, {}, {}, {}] }),
      0,
    );
    expect(beats.map(({ subdivisions, spread = 1 }) => `${subdivisions}:${spread}`).join(' ')).toBe(
      '3:2 1:1 3:2 1:1 1:1',
    );
  });

  test('passes on a first subdivision that was set apart', () => {
    expect(applied(withSubAccent(model, 0, 'muted'))).toEqual(['muted strong', 'muted strong']);
  });
});

describe('layers', () => {
  test('number up to three, each with a sound of its own', () => {
    const full = [1, 2, 3, 4].reduce((pattern) => withNewLayer(pattern), aPattern());
    expect(full.layers.map((layer) => layer.sound)).toEqual(['wood', 'high', 'click']);
  });

  test('start as three against four, or four against three', () => {
    expect(withNewLayer(aPattern({ beats: 4 })).layers[0].accents).toHaveLength(3);
    expect(withNewLayer(aPattern({ beats: 3 })).layers[0].accents).toHaveLength(4);
  });

  test('are edited and removed one at a time', () => {
    const [first, second] = [aLayer(), aLayer()];
    const pattern = aPattern({ layers: [first, second] });
    const mute = (layer) => ({ ...layer, muted: true });
    expect(withLayer(pattern, 1, mute).layers).toEqual([first, mute(second)]);
    expect(withoutLayer(pattern, 0).layers).toEqual([second]);
    expect(withoutLayer(withoutLayer(pattern, 0), 0).layers).toBeUndefined();
  });
});

test('any run of edits leaves a valid pattern whose groups and tuplets fit', () => {
  const amount = fc.double({ min: -5, max: 30, noNaN: true });
  const groups = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
  const edit = fc.constantFrom(
    (pattern, given) => withBeatCount(pattern, given.amount),
    (pattern, given) => withGroups(pattern, given.groups),
    (pattern, given) => withBeat(pattern, given.at, (beat) => withSubdivisions(beat, given.amount)),
    (pattern, given) => withBeat(pattern, given.at, (beat) => withHold(beat, given.amount)),
    (pattern, given) => withLayer(pattern, given.at, (one) => withHitCount(one, given.amount)),
    (pattern, given) => withoutLayer(pattern, given.at),
    (pattern, given) => withBeat(pattern, given.at, (beat) => withSplit(beat, 1, given.amount)),
    (pattern, given) => withSpread(pattern, given.at, given.amount),
    (pattern, given) =>
      withFeel(pattern, ['swing', 'lilt', 'longBeat'][given.at % 3], 3 * given.amount),
    (pattern, given) => withSubdivisionEverywhere(pattern, given.at),
    (pattern) => withNewLayer(pattern),
  );
  fc.assert(
    fc.property(fc.array(fc.record({ edit, amount, groups, at: fc.nat(3) })), (edits) => {
      const edited = edits.reduce((pattern, given) => given.edit(pattern, given), aPattern());
      const { beats, groups: sizes } = v.parse(patternSchema, edited);
      expect(sum(sizes)).toBe(beats.length);
      expect(beats.filter(({ spread }, index) => index + spread > beats.length)).toEqual([]);
    }),
  );
});

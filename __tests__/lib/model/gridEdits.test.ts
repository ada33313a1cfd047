import * as fc from 'fast-check';

import { withHold, withSubAccent, withSubdivisions } from '@/lib/model/beat';
import { withHitCount } from '@/lib/model/layer';
import { patternSchema } from '@/lib/model/pattern';
import {
  withBeat,
  withBeatCount,
  withGroups,
  withLayer,
  withNewLayer,
  withoutLayer,
  withRampEnabled,
  withSubdivisionEverywhere,
} from '@/lib/model/gridEdits';
import { sum } from '@/lib/numbers';
import { aBeat, aLayer, aPattern, fakeMint } from '@/tests/builders';

const mint = fakeMint();
const accentsOf = (pattern) => pattern.beats.map((beat) => beat.accent).join(' ');
const rachenitsa = withGroups(aPattern(), [2, 2, 3], mint);

describe('the number of beats', () => {
  test('stays from 1 to 20', () => {
    expect(withBeatCount(aPattern(), 0, mint).beats).toHaveLength(1);
    expect(withBeatCount(aPattern(), 21, mint).beats).toHaveLength(20);
  });

  test('changes at the end of the bar', () => {
    const pattern = aPattern({ subdivisions: 3 });
    expect(withBeatCount(pattern, 2, mint).beats).toEqual(pattern.beats.slice(0, 2));
    expect(withBeatCount(pattern, 5, mint).beats).toMatchObject([
      ...pattern.beats,
      { accent: 'normal' },
    ]);
  });

  test.each([
    [8, [2, 2, 4]],
    [5, [2, 2, 1]],
    [4, [2, 2]],
    [2, undefined],
  ])('at %i makes the groups of 2+2+3 into %j', (count, groups) => {
    expect(withBeatCount(rachenitsa, count, mint).groups).toEqual(groups);
  });

  test('lengthens a group without adding a stress', () => {
    expect(withBeatCount(rachenitsa, 8, mint).beats[7].accent).toBe('none');
  });
});

describe('groups', () => {
  test('set the length and the accents', () => {
    expect(rachenitsa.groups).toEqual([2, 2, 3]);
    expect(accentsOf(rachenitsa)).toBe('strong none normal none normal none none');
  });

  test('leave the rest of each beat alone', () => {
    const beat = { subdivisions: 3, sound: 'wood', hold: 2 };
    expect(withGroups(aPattern({ beats: [beat] }), [2, 3], mint).beats[0]).toMatchObject(beat);
  });

  test('are removed by a single one, which leaves the accents', () => {
    const plain = withGroups(rachenitsa, [7], mint);
    expect(plain.groups).toBeUndefined();
    expect(plain.beats).toEqual(rachenitsa.beats);
  });
});

describe('a subdivision applied to all beats', () => {
  const model = withSubAccent(aBeat({ subdivisions: 2 }), 1, 'strong');
  const applied = (beat) =>
    withSubdivisionEverywhere(aPattern({ beats: 2 }), beat).beats.map((one) =>
      one.subAccents.join(' '),
    );

  test('leaves each beat its own accent', () => {
    expect(applied(model)).toEqual(['strong strong', 'normal strong']);
  });

  test('passes on a first subdivision that was set apart', () => {
    expect(applied(withSubAccent(model, 0, 'muted'))).toEqual(['muted strong', 'muted strong']);
  });
});

describe('a ramp that is switched on', () => {
  test.each([
    [90, 110],
    [395, 375],
  ])('for the first time runs from the base tempo %i to %i', (baseBpm, rampEndBpm) => {
    const ramped = withRampEnabled(aPattern({ baseBpm }), true);
    expect(ramped).toMatchObject({ rampEnabled: true, rampStartBpm: baseBpm, rampEndBpm });
  });

  test('again without having been shaped follows a new base tempo', () => {
    const tried = withRampEnabled(withRampEnabled(aPattern(), true), false);
    expect(withRampEnabled({ ...tried, baseBpm: 60 }, true).rampStartBpm).toBe(60);
  });

  test('again comes back as it was', () => {
    const pattern = aPattern({ ramp: [60, 90] });
    expect(withRampEnabled(withRampEnabled(pattern, false), true)).toEqual(pattern);
  });
});

describe('layers', () => {
  test('number up to three, each with a sound of its own', () => {
    const full = [1, 2, 3, 4].reduce((pattern) => withNewLayer(pattern, mint), aPattern());
    expect(full.layers.map((layer) => layer.sound)).toEqual(['wood', 'high', 'click']);
  });

  test('start as three against four, or four against three', () => {
    expect(withNewLayer(aPattern({ beats: 4 }), mint).layers[0].accents).toHaveLength(3);
    expect(withNewLayer(aPattern({ beats: 3 }), mint).layers[0].accents).toHaveLength(4);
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

test('any run of edits leaves a valid pattern whose groups add up', () => {
  const amount = fc.double({ min: -5, max: 30, noNaN: true });
  const groups = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
  const edit = fc.constantFrom(
    (pattern, given) => withBeatCount(pattern, given.amount, mint),
    (pattern, given) => withGroups(pattern, given.groups, mint),
    (pattern, given) => withBeat(pattern, given.at, (beat) => withSubdivisions(beat, given.amount)),
    (pattern, given) => withBeat(pattern, given.at, (beat) => withHold(beat, given.amount)),
    (pattern, given) => withLayer(pattern, given.at, (one) => withHitCount(one, given.amount)),
    (pattern, given) => withoutLayer(pattern, given.at),
    (pattern) => withSubdivisionEverywhere(pattern, pattern.beats[0]),
    (pattern) => withNewLayer(pattern, mint),
  );
  fc.assert(
    fc.property(fc.array(fc.record({ edit, amount, groups, at: fc.nat(3) })), (edits) => {
      const edited = edits.reduce((pattern, given) => given.edit(pattern, given), aPattern());
      const { beats, groups: sizes = [beats.length] } = patternSchema.parse(edited);
      expect(sum(sizes)).toBe(beats.length);
    }),
  );
});

import * as v from 'valibot';

import {
  newPattern,
  patternName,
  patternSchema,
  withRampEnabled,
  withStartBpm,
} from '@/lib/model/pattern';
import { aLayer, aPattern, fakeMint } from '@/tests/builders';

test('a new pattern is a steady 4/4, strong and then normal', () => {
  const pattern = v.parse(patternSchema, newPattern(fakeMint(), 96));
  expect(pattern).toMatchObject({ version: 2, beatUnit: 4, baseBpm: 96, rampEnabled: false });
  expect(pattern.beats.map((beat) => beat.accent)).toEqual([
    'strong',
    'normal',
    'normal',
    'normal',
  ]);
  expect(pattern.updatedAt).toBe(pattern.createdAt);
});

test('a pattern at every limit is valid', () => {
  const layers = [aLayer({ hits: 1 }), aLayer(), aLayer({ hits: 20 })];
  const fields = { name: '🥁'.repeat(40), beats: 20, subdivisions: 9, ramp: [20, 400], layers };
  expect(v.safeParse(patternSchema, aPattern(fields)).issues).toBeUndefined();
});

test.each([
  ['no beats', { beats: 0 }],
  ['21 beats', { beats: 21 }],
  ['a tempo under 20', { baseBpm: 19.99 }],
  ['a ramp past 400', { ramp: [120, 401] }],
  ['a beat unit of 65', { beatUnit: 65 }],
  ['groups that do not add up', { groups: [2, 3] }],
  ['a swing past 75%', { swing: 76 }],
  ['a lilt under a third', { lilt: 33 }],
  ['a long beat past 1.75', { longBeat: 1.8 }],
  ['a note divided by 10', { beats: [{ subdivisions: 2, splits: [1, 10] }] }],
  ['a tension past 1', { curveTension: 1.1 }],
  ['a hold that is not in halves', { beats: [{ hold: 1.25 }] }],
  ['an unknown pulse', { pulse: '2/3' }],
  ['four layers', { layers: [aLayer(), aLayer(), aLayer(), aLayer()] }],
  ['a name of 41 characters', { name: 'a'.repeat(41) }],
  ['a date that is not one', { updatedAt: 'yesterday' }],
  ['a later version', { version: 3 }],
])('a pattern with %s is invalid', (_, fields) => {
  expect(v.safeParse(patternSchema, aPattern(fields)).success).toBe(false);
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

test.each([
  [70.1, 70.1, 100.1],
  [390, 390, 400],
])('a tempo of %d moves a ramp of 60 to 90 so that it runs from %d to %d', (bpm, ...ends) => {
  const { rampStartBpm, rampEndBpm } = withStartBpm(aPattern({ ramp: [60, 90] }), bpm);
  expect([rampStartBpm, rampEndBpm]).toEqual(ends);
});

test('a pattern without a name goes by its time signature', () => {
  expect(patternName(aPattern({ name: ' ', beats: 7, beatUnit: 8 }))).toBe('7/8');
  expect(patternName(aPattern({ name: 'Seven' }))).toBe('Seven');
});

import { groupsOf, newPattern, patternName, patternSchema } from '@/lib/model/pattern';
import { aLayer, aPattern, fakeMint } from '@/tests/builders';

test('a new pattern is a steady 4/4, strong and then normal', () => {
  const pattern = patternSchema.parse(newPattern(fakeMint(), 96));
  expect(pattern).toMatchObject({ version: 1, beatUnit: 4, baseBpm: 96, rampEnabled: false });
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
  expect(patternSchema.safeParse(aPattern(fields)).error).toBeUndefined();
});

test.each([
  ['no beats', { beats: 0 }],
  ['21 beats', { beats: 21 }],
  ['a tempo under 20', { baseBpm: 19.99 }],
  ['a ramp past 400', { ramp: [120, 401] }],
  ['a beat unit of 12', { beatUnit: 12 }],
  ['a tension past 1', { curveTension: 1.1 }],
  ['a hold that is not in halves', { beats: [{ hold: 1.25 }] }],
  ['an unknown pulse', { pulse: '1/3' }],
  ['four layers', { layers: [aLayer(), aLayer(), aLayer(), aLayer()] }],
  ['a name of 41 characters', { name: 'a'.repeat(41) }],
  ['a date that is not one', { updatedAt: 'yesterday' }],
  ['a later version', { version: 2 }],
])('a pattern with %s is invalid', (_, fields) => {
  expect(patternSchema.safeParse(aPattern(fields)).success).toBe(false);
});

test('groups count only where they add up to the bar', () => {
  expect(groupsOf(aPattern({ beats: 7, groups: [2, 2, 3] }))).toEqual([2, 2, 3]);
  expect(groupsOf(aPattern({ beats: 7, groups: [2, 2] }))).toEqual([7]);
  expect(groupsOf(aPattern({ beats: 7 }))).toEqual([7]);
});

test('a pattern without a name goes by its time signature', () => {
  expect(patternName(aPattern({ name: ' ', beats: 7, beatUnit: 8 }))).toBe('7/8');
  expect(patternName(aPattern({ name: 'Seven' }))).toBe('Seven');
});

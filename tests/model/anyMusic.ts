import * as fc from 'fast-check';

import { ACCENTS, SOUNDS } from '@/lib/model/beat';
import { CURVE_TYPES } from '@/lib/model/tempo';
import { LAYER_KINDS } from '@/lib/model/layer';
import { PULSES } from '@/lib/model/pulse';
import { aLayer, aLink, aMark, aPattern, aSection, aSequence } from '@/tests/builders';

const PATTERN_IDS = ['A', 'B', 'C'];

export const between = (min, max) => fc.integer({ min, max });
const mostly = (usual, rare) =>
  fc.oneof({ arbitrary: usual, weight: 9 }, { arbitrary: rare, weight: 1 });

const oneOf = (values) => fc.constantFrom(...values);
const listOf = (item, minLength, maxLength) =>
  fc.array(item, { minLength, maxLength, size: 'max' });
const oneTimeIn = (times, arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: times - 1 }, { arbitrary, weight: 1 });

const accent = oneOf(ACCENTS);
const bpm = mostly(between(15_000, 40_000), between(2_000, 40_000)).map((cents) => cents / 100);
const curve = {
  curveType: oneOf(CURVE_TYPES),
  curveTension: between(-10, 10).map((tenths) => tenths / 10),
};

const beat = fc
  .record({
    accent,
    subAccents: mostly(listOf(accent, 1, 3), listOf(accent, 4, 9)),
    sound: oneTimeIn(3, oneOf(SOUNDS)),
    hold: oneTimeIn(8, oneOf([1.5, 2, 3.5, 8, 'cue'])),
  })
  .map((fields) => ({ ...fields, subdivisions: fields.subAccents.length }));

const layer = fc
  .record({
    kind: oneOf(LAYER_KINDS),
    accents: mostly(listOf(accent, 1, 5), listOf(accent, 6, 20)),
    sound: oneOf(SOUNDS),
    muted: mostly(fc.constant(false), fc.constant(true)),
  })
  .map(aLayer);

/** Most are short and quick, so that the reserve holds several steps. */
const patternWith = (id) =>
  fc
    .record({
      id,
      beats: mostly(listOf(beat, 1, 3), listOf(beat, 4, 20)),
      bpm,
      ramp: oneTimeIn(2, fc.tuple(bpm, bpm)),
      ...curve,
      beatUnit: oneOf([2, 4, 6, 8, 16]),
      pulse: oneTimeIn(3, oneOf(PULSES)),
      layers: oneTimeIn(3, listOf(layer, 1, 3)),
    })
    .map(aPattern);

export const anyPattern = patternWith(oneOf(PATTERN_IDS));

/** Each step has a tempo of its own, so that the model need not read marks. */
export const anyTempo = fc.oneof(
  { arbitrary: fc.constant('pattern'), weight: 2 },
  { arbitrary: bpm.map((start) => [aMark({ start, pulse: '1/4' })]), weight: 1 },
);

export const anyPasses = oneTimeIn(4, fc.subarray([1, 2, 3], { minLength: 1 }));
export const anyPlays = oneOf([1, 1, 2, 3, 'cue']);

const anyLinked = mostly(oneOf(PATTERN_IDS), fc.constant('missing')).map((id) => ({ id }));

export const anyStep = fc
  .record({
    patterns: mostly(anyLinked, listOf(anyLinked, 2, 3)),
    repeats: mostly(between(1, 2), between(3, 5)),
    tempo: anyTempo,
    onPasses: anyPasses,
  })
  .map(({ patterns, ...fields }) => aLink(patterns, fields));

const anySection = fc
  .tuple(listOf(anyStep, 0, 4), anyPlays)
  .map(([steps, plays]) => aSection(steps, { plays }));

/** A sequence of any form, with its patterns. */
export const anyMusic = fc.record({
  patterns: fc.tuple(...PATTERN_IDS.map((id) => patternWith(fc.constant(id)))),
  sequence: fc
    .record({
      sections: listOf(anySection, 1, 4),
      loop: mostly(fc.boolean(), fc.constant(true)),
      carryTempo: fc.boolean(),
    })
    .map(({ sections, ...fields }) => aSequence(sections, fields)),
});

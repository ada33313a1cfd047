import * as fc from 'fast-check';

import { ACCENTS, MARKS, SOUNDS } from '@/lib/model/beat';
import { CURVE_TYPES } from '@/lib/model/tempo';
import { LAYER_KINDS } from '@/lib/model/layer';
import { EMPTY_LIBRARY, withRecords } from '@/lib/model/libraryEdits';
import * as limits from '@/lib/model/limits';
import { tidyName } from '@/lib/model/name';
import { BEAT_UNITS, PULSES } from '@/lib/model/pattern';
import { FORMAT_VERSION } from '@/lib/model/record';

const oneOf = (values) => fc.constantFrom(...values);

const listOf = (item, { min, max }) =>
  fc.array(item, { minLength: min, maxLength: max, size: 'max' });

/** A multiple of `1 / parts` within the limits. */
const within = ({ min, max }, parts = 1) =>
  fc.integer({ min: min * parts, max: max * parts }).map((count) => count / parts);

const fields = (required, optional = {}) =>
  fc.record(
    { ...required, ...optional },
    { requiredKeys: Object.keys(required), noNullPrototype: true },
  );

const byId = (record) => record.id;
const id = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const accent = oneOf(ACCENTS);
const bpm = within(limits.BPM, 100);
const curve = { curveType: oneOf(CURVE_TYPES), curveTension: within(limits.TENSION, 100) };
const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** As it is saved: any script, with emoji and markup. */
export const anyName = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 45, size: 'max' }),
    oneOf(['Türk aksağı', 'रूपक ताल', '<b>7/8</b> "a" \\', '👨‍👩‍👧‍👦'.repeat(40), 'Lost \ufffd letter']),
  )
  .map((text) => tidyName(text, 'Unnamed').trim());

const common = {
  version: fc.constant(FORMAT_VERSION),
  id,
  name: anyName,
  createdAt: timestamp,
  updatedAt: timestamp,
};

const beat = fields(
  { id, accent, subAccents: listOf(accent, limits.SUBDIVISIONS) },
  {
    firstSetApart: fc.boolean(),
    sound: oneOf(SOUNDS),
    hold: within(limits.HOLD, 1 / limits.HOLD_STEP),
    mark: oneOf(MARKS),
  },
).map((made) => ({ ...made, subdivisions: made.subAccents.length }));

const layer = fields({
  id,
  kind: oneOf(LAYER_KINDS),
  accents: listOf(accent, limits.LAYER_HITS),
  sound: oneOf(SOUNDS),
  muted: fc.boolean(),
});

function groupsAddingUpTo(length, [size = length, ...sizes]) {
  return size >= length ? [length] : [size, ...groupsAddingUpTo(length - size, sizes)];
}

export const anyPattern = fields(
  {
    ...common,
    ...curve,
    beatUnit: oneOf(BEAT_UNITS),
    baseBpm: bpm,
    rampEnabled: fc.boolean(),
    rampStartBpm: bpm,
    rampEndBpm: bpm,
    beats: listOf(beat, limits.BEATS),
  },
  {
    pulse: oneOf(PULSES),
    groups: fc.array(within({ min: 1, max: 4 })),
    layers: listOf(layer, { min: 0, max: limits.MAX_LAYERS }),
  },
).map((made) =>
  made.groups ? { ...made, groups: groupsAddingUpTo(made.beats.length, made.groups) } : made,
);

const stepTempo = fields(
  { ...curve, spanSteps: within({ min: 1, max: 8 }) },
  { startBpm: bpm, endBpm: bpm },
);

/** Its steps play the given patterns, of which there must be at least one. */
export function anySequenceOf(patterns) {
  const step = fields(
    { id, patternId: oneOf(patterns.map(byId)), repeats: within(limits.REPEATS) },
    { continues: fc.boolean(), tempo: stepTempo },
  );
  return fields({
    ...common,
    loop: fc.boolean(),
    carryTempo: fc.boolean(),
    steps: fc.uniqueArray(step, { selector: byId, maxLength: 8 }),
  });
}

export const anyLibrary = fc
  .uniqueArray(anyPattern, { selector: byId, minLength: 1, maxLength: 4 })
  .chain((patterns) =>
    fc
      .uniqueArray(anySequenceOf(patterns), { selector: byId, maxLength: 3 })
      .map((sequences) => withRecords(EMPTY_LIBRARY, { patterns, sequences })),
  );

const oddValue = fc.oneof(fc.jsonValue(), oneOf([undefined, null, '', 0, -1, 2, 1e9, [], {}]));

function withValueReplaced(json, position, replacement) {
  let count = 0;
  JSON.stringify(json, (_, value) => (count++, value));
  let at = 0;
  const replace = (_, value) => (at++ === position % count ? replacement : value);
  return JSON.stringify(json, replace) ?? '';
}

/** The JSON text cut short, with some characters replaced, or with one value replaced or dropped. */
export function anyDamageTo(text) {
  const position = fc.noBias(fc.nat(text.length - 1));
  return fc.oneof(
    position.map((at) => text.slice(0, at)),
    fc
      .tuple(position, fc.nat(8), fc.string({ unit: 'binary', maxLength: 4 }))
      .map(([at, dropped, added]) => text.slice(0, at) + added + text.slice(at + dropped)),
    fc.tuple(position, oddValue).map(([at, odd]) => withValueReplaced(JSON.parse(text), at, odd)),
  );
}

import * as fc from 'fast-check';

import { ACCENTS, KRIYAS, plainBeat, SOUNDS } from '@/lib/model/beat';
import { plainGrid } from '@/lib/model/grid';
import { LAYER_KINDS } from '@/lib/model/layer';
import * as limits from '@/lib/model/limits';
import { tidyName } from '@/lib/model/name';
import { PATTERN_VERSION } from '@/lib/model/pattern';
import { beatPulse, PULSES } from '@/lib/model/pulse';
import { SEQUENCE_VERSION } from '@/lib/model/sequence';
import { compareAt, CURVE_TYPES, TUPLETS } from '@/lib/model/tempo';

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

const common = { id, name: anyName, createdAt: timestamp, updatedAt: timestamp };

const beat = fc.oneof(
  accent.map(plainBeat),
  within(limits.SUBDIVISIONS).chain((count) =>
    fields(
      {
        accent,
        subdivisions: fc.constant(count),
        subAccents: listOf(accent, { min: count, max: count }),
      },
      {
        firstSetApart: fc.boolean(),
        spread: within(limits.BEATS),
        splits: listOf(within(limits.SUBDIVISIONS), { min: count, max: count }),
        sound: oneOf(SOUNDS),
        hold: fc.oneof(within(limits.HOLD, 1 / limits.HOLD_STEP), fc.constant('cue')),
        kriya: oneOf(KRIYAS),
      },
    ),
  ),
);

const layer = fields({
  kind: oneOf(LAYER_KINDS),
  accents: listOf(accent, limits.LAYER_HITS),
  sound: oneOf(SOUNDS),
  muted: fc.boolean(),
});

function groupsAddingUpTo(length, [size = length, ...sizes]) {
  return size >= length ? [length] : [size, ...groupsAddingUpTo(length - size, sizes)];
}

/** Half of them have the accents of their groups, which a sequence does not store. */
const grid = fields(
  {
    isPlain: fc.boolean(),
    beatUnit: within(limits.BEAT_UNIT),
    beats: listOf(beat, limits.BEATS),
    groups: fc.array(within({ min: 1, max: 4 })),
  },
  {
    layers: listOf(layer, { min: 0, max: limits.MAX_LAYERS }),
    swing: within(limits.SWING_PERCENT),
    lilt: within(limits.LILT_PERCENT, 3),
    longBeat: within(limits.LONG_BEAT, 100),
  },
).map(({ isPlain, ...made }) => {
  const groups = groupsAddingUpTo(made.beats.length, made.groups);
  return { ...made, groups, ...(isPlain && plainGrid(groups, made.beatUnit)) };
});

const pulse = fc.oneof(oneOf(PULSES), within(limits.BEAT_UNIT).map(beatPulse));

const pattern = fields(
  {
    version: fc.constant(PATTERN_VERSION),
    ...common,
    ...curve,
    grid,
    baseBpm: bpm,
    rampEnabled: fc.boolean(),
    rampStartBpm: bpm,
    rampEndBpm: bpm,
  },
  { pulse },
).map(({ grid: rhythm, ...rest }) => ({ ...rest, ...rhythm }));

const note = fields({ value: oneOf(PULSES) }, { tuplet: oneOf(TUPLETS) });

const mark = fields(
  { at: fields({ bar: within({ min: 0, max: 3 }), beat: within({ min: 0, max: 6 }, 3) }) },
  {
    start: fc.oneof(bpm, oneOf(['aTempo', 'tempoPrimo']), fields({ old: note, new: note })),
    pulse: fc.oneof(pulse, fc.constant('own')),
    ramp: fields({ ...curve, toBpm: bpm }),
  },
);

const marks = fc
  .uniqueArray(mark, { selector: ({ at }) => `${at.bar} ${at.beat}`, maxLength: 3 })
  .map((made) => made.toSorted((one, other) => compareAt(one.at, other.at)));

function sequenceOf(patterns) {
  const barPart = fc.oneof(grid, fields({ patternId: oneOf(patterns.map(byId)) }));
  const step = fields(
    { id, bar: listOf(barPart, { min: 1, max: 2 }), repeats: within(limits.REPEATS) },
    {
      tempo: fc.oneof(fc.constant('pattern'), marks),
      label: anyName,
      barNumber: within(limits.BAR_NUMBER),
      pickup: fc.boolean(),
      onPasses: fc.uniqueArray(within(limits.PASSES), { minLength: 1, maxLength: 3 }),
    },
  );
  const section = fields(
    {
      id,
      plays: fc.oneof(within(limits.PASSES), fc.constant('cue')),
      steps: fc.array(step, { maxLength: 4 }),
    },
    { name: anyName },
  );
  return fields({
    version: fc.constant(SEQUENCE_VERSION),
    ...common,
    loop: fc.boolean(),
    carryTempo: fc.boolean(),
    sections: listOf(section, { min: 1, max: 2 }),
  });
}

/** Patterns, and then sequences that link them. Between them they use every field. */
export const anyRecords = listOf(pattern, { min: 1, max: 3 }).chain((patterns) =>
  listOf(sequenceOf(patterns), { min: 1, max: 2 }).map((sequences) => [...patterns, ...sequences]),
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

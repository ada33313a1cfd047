import * as fc from 'fast-check';

import { times } from '@/lib/lists';
import { sum } from '@/lib/numbers';
import { PRESETS_BY_TRADITION } from '@/lib/presets/catalogue';
import { buildPreset } from '@/lib/presets/preset';
import { ADI, suladiPreset } from '@/lib/presets/tala';
import { mixInto, strike } from '@/lib/sound/mixer';
import { createInstrument } from '@/lib/sound/waves';
import { aLayer, aPattern, fakeMint } from '@/tests/builders';
import { playing } from '@/tests/player';
import { peakOf, SAMPLES } from '@/tests/sound';

const FIVE_OVER_THREE = [{ subdivisions: 5, spread: 3 }, {}, {}, {}];

const closeTo = (values) => values.map((value) => expect.closeTo(value, 5));

async function expectClicksAt(pattern, expected) {
  const player = await playing(pattern);
  player.clock.advance(expected.at(-1) + 0.1);
  expect(player.times().slice(0, expected.length)).toEqual(closeTo(expected));
}

test.each([
  [2, 6, 1 / 3],
  [4, 12, 1 / 6],
  [5, 32, 0.0625],
])('at a quarter of 120, a beat of %d/%d lasts %d s', (beats, beatUnit, length) =>
  expectClicksAt(aPattern({ beats, beatUnit, pulse: '1/4' }), [0, length, 2 * length]),
);

test.each([
  ['five over three beats', { beats: FIVE_OVER_THREE }, [0, 0.6, 1.2, 1.8, 2.4, 3, 4]],
  [
    'five over three beats of 1, 0.8 and 2/3 s',
    { beats: FIVE_OVER_THREE, ramp: [60, 120] },
    [0, 0.6, 1.16, 1.64, 1.8 + 0.8 / 3, 1.8 + 2 / 3],
  ],
  [
    'a triplet within a triplet',
    { beats: [{ subdivisions: 3, splits: [1, 1, 3] }] },
    [0, 1 / 3, 2 / 3, 7 / 9, 8 / 9, 1],
  ],
  [
    "a tuplet that was stored as passing its grid's end",
    { beats: [{}, { subdivisions: 3, spread: 9 }, {}] },
    [0, 1, 5 / 3, 7 / 3, 3],
  ],
  ['a swing of 60%', { subdivisions: 2, swing: 60 }, [0, 0.6, 1, 1.6]],
  ['swung sixteenths', { subdivisions: 4, swing: 60 }, [0, 0.3, 0.5, 0.8, 1]],
  ['a triplet, which no swing bends', { subdivisions: 3, swing: 75 }, [0, 1 / 3, 2 / 3, 1]],
  [
    'a lilt of 40%',
    { beats: 6, groups: [3, 3], beatUnit: 8, pulse: '3/8', lilt: 40 },
    [0, 0.4, 0.7, 1, 1.4, 1.7, 2],
  ],
  [
    'a long beat of 1.4 in a bar of 1.7 s',
    { beats: 7, groups: [2, 2, 3], bpm: (7 * 60) / 1.7, longBeat: 1.4 },
    [0, 0.25, 0.5, 0.75, 1, 1 + 0.7 / 3, 1 + 1.4 / 3, 1.7],
  ],
  [
    'a feel that the groups do not suit',
    { groups: [3, 1], lilt: 50, longBeat: 1.75 },
    [0, 1, 2, 3],
  ],
])('the clicks of %s fall in their places', (_, fields, expected) =>
  expectClicksAt(aPattern({ bpm: 60, ...fields }), expected),
);

test.each([
  ['Swing on 2 and 4', [0, 2 / 3, 1, 5 / 3]],
  ['Jig with lilt', [0, 0.4, 0.7, 1]],
])('the preset %s has its feel', (name, expected) => {
  const preset = PRESETS_BY_TRADITION.flatMap(({ presets }) => presets).find(
    (one) => one.name === name,
  );
  return expectClicksAt({ ...buildPreset(preset, fakeMint()), baseBpm: 60 }, expected);
});

test('a tuplet is lit as one cell, note by note', async () => {
  const player = await playing(aPattern({ bpm: 60, beats: FIVE_OVER_THREE }));
  const lights = times(38, () => {
    player.advance(0.1);
    const { cell, subdivision } = player.playhead.getState().light;
    return `${cell}.${subdivision}`;
  });
  expect(lights.filter((light, at) => light !== lights[at - 1]).join(' ')).toBe(
    '0.0 0.1 0.2 0.3 0.4 1.0',
  );
});

test('every beat of Adi tāla stands out from its four subdivisions', async () => {
  const player = await playing(
    buildPreset(suladiPreset({ ...ADI, nadai: 'Chatusra' }), fakeMint()),
  );
  player.clock.advance(6);
  const gains = player.clock.heard.map(({ gain }) => gain);
  const softestBeat = Math.min(...gains.filter((_, at) => at % 4 === 0));
  expect(gains.filter((gain) => gain <= softestBeat / 2)).toHaveLength(24);
});

test('an undivided beat sounds as its accent, whatever its one subdivision says', async () => {
  const player = await playing(aPattern({ beats: [{ accent: 'strong', subAccents: ['muted'] }] }));
  player.advance(0.1);
  expect(player.voices()).toEqual(['highStrong']);
});

test('clicks too close to tell apart are thinned out, and do not clip', async () => {
  const beats = [
    { subdivisions: 9, subAccents: Array(9).fill('strong'), splits: Array(9).fill(9) },
  ];
  const layers = times(3, () => aLayer({ hits: 20 }));
  const pattern = aPattern({ beats, layers, beatUnit: 64, pulse: '1/1', bpm: 400 });
  const player = await playing(pattern, { practice: { speedPercent: 200 } });
  player.clock.advance(0.27);
  const { heard } = player.clock;
  // As written, this quarter of a second has 30,000.
  expect(heard.length).toBeLessThanOrEqual(4000);

  const sampleRate = 48_000;
  const strokes = strike(heard, [], createInstrument(SAMPLES, sampleRate));
  const mix = new Float32Array(sampleRate / 4);
  mixInto(mix, strokes[0].start, strokes);
  expect(peakOf(mix)).toBeGreaterThan(0.05);
  expect(peakOf(mix)).toBeLessThan(1);
});

/** One bar at 60 and the next downbeat, laid out whole rather than beat by beat. */
function clicksOfBar({ beats, groups, swing = 50, lilt = 100 / 3, longBeat = 1.5 }) {
  const inThrees = groups.every((size) => size === 3);
  const shares = inThrees
    ? [lilt / 100, (100 - lilt) / 200, (100 - lilt) / 200]
    : [1 / 3, 1 / 3, 1 / 3];
  const three = groups.includes(2) ? 2 * longBeat : 3;
  const felt = groups.flatMap((size) =>
    size === 3 ? shares.map((share) => share * three) : Array(size).fill(1),
  );
  const lengths = beats.map(({ hold = 1 }, at) => (hold * felt[at] * beats.length) / sum(felt));
  const timeAt = (place) =>
    sum(lengths.map((length, at) => length * Math.min(1, Math.max(0, place - at))));

  const places = [];
  for (let at = 0, span; at < beats.length; at += span) {
    const { subdivisions, spread = 1, splits = [] } = beats[at];
    span = Math.min(spread, beats.length - at);
    const pair = span === 1 && subdivisions % 2 === 0 ? [swing, 100 - swing] : [50, 50];
    const notes = times(subdivisions, (index) => {
      const count = splits[index] ?? 1;
      return Array(count).fill((span * pair[index % 2]) / 50 / subdivisions / count);
    }).flat();
    places.push(...notes.map((_, index) => at + sum(notes.slice(0, index))));
  }
  return [...places, beats.length].map(timeAt);
}

test('any mixture of tuplets, feel and fermatas sounds each note once, in its place', async () => {
  const from = (min, max) => fc.integer({ min, max });
  const beat = fc.record(
    {
      subdivisions: from(1, 9),
      spread: from(1, 5),
      splits: fc.array(from(1, 9), { maxLength: 9 }),
      hold: from(1, 3),
    },
    { requiredKeys: [] },
  );
  const groups = fc.array(fc.constantFrom(1, 2, 3, 3, 4), { minLength: 1, maxLength: 4 });
  const feel = fc.record(
    {
      swing: from(50, 75),
      lilt: from(34, 50),
      longBeat: from(125, 175).map((value) => value / 100),
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(groups, fc.array(beat), feel, (sizes, shaped, fields) => {
      const beats = times(sum(sizes), (index) => shaped[index] ?? {});
      const pattern = aPattern({ bpm: 60, beats, groups: sizes, ...fields });
      return expectClicksAt(pattern, clicksOfBar(pattern));
    }),
  );
});

import * as v from 'valibot';

import { patternSchema } from '@/lib/model/pattern';
import { sequenceSchema, stepsOf } from '@/lib/model/sequence';
import { PRESETS_BY_TRADITION } from '@/lib/presets/catalogue';
import { buildPreset } from '@/lib/presets/preset';
import { FAMILIES, JATIS, KALAIS, suladiPreset } from '@/lib/presets/tala';
import { fakeMint } from '@/tests/builders';

const PRESETS = PRESETS_BY_TRADITION.flatMap(({ presets }) => presets);
const presetNamed = (name) => PRESETS.find((preset) => preset.name === name);
const build = (name) => buildPreset(presetNamed(name), fakeMint());
const faultsOf = (record) =>
  v.safeParse(record.beats ? patternSchema : sequenceSchema, record).issues;

/** The beats of one cycle, in the order played. */
const beatsOf = (record) =>
  record.beats ??
  stepsOf(record)
    .flatMap(({ bar, repeats }) => Array(repeats).fill(bar).flat())
    .flatMap(({ beats }) => beats);
const cycleOf = (name) => beatsOf(build(name));

const placesOf = (beats, holds) => beats.flatMap((beat, index) => (holds(beat) ? [index + 1] : []));

// Name, beats, stresses, waves.
const CYCLES = [
  ['Teental', 16, [1, 5, 13], [9]],
  ['Ektal (vilambit)', 12, [1, 5, 9, 11], [3, 7]],
  ['Jhaptal', 10, [1, 3, 8], [6]],
  ['Rupak', 7, [4, 6], [1]],
  ['Dadra', 6, [1], [4]],
  ['Keherwa', 8, [1], [5]],
  ['Dhamar', 14, [1, 6, 11], [8]],
  ['Adi tāla', 8, [1, 5, 7], [6, 8]],
  ['Adi tāla (2 kalai)', 16, [1, 9, 13], [11, 15]],
  ['Rupaka tāla (chatusra)', 6, [1, 3], [2]],
  ['Misra Jhampa tāla', 10, [1, 8, 9], [10]],
  ['Khanda Ata tāla', 14, [1, 6, 11, 13], [12, 14]],
  ['Sankirna Dhruva tāla', 29, [1, 10, 12, 21], [11]],
  ['Misra Chapu', 7, [1, 4, 6], []],
  ['Khanda Chapu', 5, [1, 3, 4], []],
  ['Paidushko', 5, [1, 3], []],
  ['Rachenitsa', 7, [1, 3, 5], []],
  ['Lesnoto / Chetvorno', 7, [1, 4, 6], []],
  ['Daichovo', 9, [1, 3, 5, 7], []],
  ['Kopanitsa', 11, [1, 3, 5, 8, 10], []],
  ['Buchimish', 15, [1, 3, 5, 7, 9, 12, 14], []],
  ['Sandansko horo', 22, [1, 3, 5, 7, 10, 12, 14, 16, 19, 21], []],
  ['Sedi Donka', 25, [1, 4, 6, 8, 11, 13, 15, 17, 19, 22, 24], []],
  ['Türk aksağı', 5, [1, 3], []],
  ['Devr-i Hindi', 7, [1, 4, 6], []],
  ['Aksak', 9, [1, 3, 5, 7], []],
  ['Curcuna', 10, [1, 4, 6, 8], []],
  ['Reel', 4, [1, 3], []],
  ['Double jig', 6, [1, 4], []],
  ['Jig with lilt', 6, [1, 4], []],
  ['Slip jig', 9, [1, 4, 7], []],
  ['Soleá', 12, [3, 6, 8, 10, 12], []],
  ['Bulería', 12, [12, 3, 7, 8, 10].map((count) => (count % 12) + 1), []],
  ['Seguiriya', 12, [1, 3, 5, 8, 11], []],
  ['Swing on 2 and 4', 4, [2, 4], []],
  ['Take Five', 5, [1, 4], []],
  ['Blue Rondo à la Turk', 36, [1, 3, 5, 7, 10, 12, 14, 16, 19, 21, 23, 25, 28, 31, 34], []],
  ['5:4', 4, [1, 2, 3, 4], []],
  ['5:3', 3, [1, 2, 3], []],
  ['7:3', 3, [1, 2, 3], []],
];

test('the catalogue holds each of these cycles once', () => {
  expect(PRESETS.map(({ name }) => name)).toEqual(CYCLES.map(([name]) => name));
});

test.each(CYCLES)('%s has %i beats, stresses on %j and waves on %j', (name, length, ...places) => {
  const beats = cycleOf(name);
  expect(beats).toHaveLength(length);
  expect([
    placesOf(beats, ({ accent }) => accent === 'strong' || accent === 'normal'),
    placesOf(beats, ({ kriya }) => kriya === 'wave'),
  ]).toEqual(places);
});

test.each(PRESETS)('$name builds a valid record of that name', ({ name }) => {
  expect(faultsOf(build(name))).toBeUndefined();
  expect(build(name).name).toBe(name);
});

test('Rupak opens on a wave that is unstressed but has a sound of its own', () => {
  expect(cycleOf('Rupak')[0]).toMatchObject({ kriya: 'wave', accent: 'none', sound: 'wood' });
});

test('a clapped sam is the one strong beat', () => {
  expect(placesOf(cycleOf('Teental'), ({ accent }) => accent === 'strong')).toEqual([1]);
});

test.each([
  ['Jhaptal', 'c.c..w.c..'],
  ['Adi tāla', 'cfffcwcw'],
  ['Adi tāla (2 kalai)', 'c.f.f.f.c.w.c.w.'],
  ['Rupaka tāla (chatusra)', 'cwcfff'],
  ['Misra Jhampa tāla', 'cffffffccw'],
  ['Khanda Ata tāla', 'cffffcffffcwcw'],
  ['Sankirna Dhruva tāla', 'cffffffffcwcffffffffcffffffff'],
  ['Khanda Chapu', 'c.cc.'],
])('%s has the claps, finger counts and waves %s', (name, hands) => {
  const kriyas = cycleOf(name).map(({ kriya = '.' }) => kriya[0]);
  expect(kriyas.join('')).toBe(hands);
});

test.each([
  ['Sankirna Dhruva tāla', [11, 18]],
  ['Sandansko horo', [9, 13]],
  ['Sedi Donka', [7, 7, 11]],
])('%s loops one long bar with one downbeat, in grids of %j', (name, sizes) => {
  const bars = stepsOf(build(name)).map(({ bar }) => bar.map(({ beats }) => beats.length));
  expect(bars).toEqual([sizes]);
  expect(build(name).loop).toBe(true);
  expect(placesOf(cycleOf(name), ({ accent }) => accent === 'strong')).toEqual([1]);
});

test('Blue Rondo is four bars, each with its downbeat', () => {
  const name = 'Blue Rondo à la Turk';
  expect(stepsOf(build(name))).toMatchObject([
    { repeats: 3, tempo: [{ start: 300, pulse: '1/8' }] },
    { repeats: 1, tempo: undefined },
  ]);
  expect(placesOf(cycleOf(name), ({ accent }) => accent === 'strong')).toEqual([1, 10, 19, 28]);
});

test.each([
  ['5:4', 5],
  ['5:3', 5],
  ['7:3', 7],
])('%s lays a polyrhythm of %i over its beats', (name, hits) => {
  const { layers } = build(name);
  expect(layers).toMatchObject([{ kind: 'polyrhythm', muted: false }]);
  expect(layers[0].accents).toHaveLength(hits);
});

test.each([
  ['Reel', { beatUnit: 4, pulse: '1/2', baseBpm: 120 }],
  ['Double jig', { beatUnit: 8, pulse: '3/8', baseBpm: 120 }],
  ['Slip jig', { beatUnit: 8, pulse: '3/8', baseBpm: 144 }],
])('%s counts the note that its tempo is given in', (name, pace) => {
  expect(build(name)).toMatchObject(pace);
});

test.each([
  ['Adi tāla', '8 beats · I₄ O O'],
  ['Adi tāla (2 kalai)', '16 beats · I₄ O O'],
  ['Dadra', '6 beats · 3+3'],
  ['Misra Chapu', '7 beats · 3+2+2'],
  ['Rachenitsa', '7/16 · 2+2+3'],
  ['Sedi Donka', '25/16 · 7+7+11'],
  ['5:4', '4 beats · 5 against 4'],
])('%s is summed up as %j', (name, summary) => {
  expect(presetNamed(name).summary).toBe(summary);
});

describe('the sūlādi tālas', () => {
  const tala = (choice) => suladiPreset({ kalai: 1, ...choice });
  const cycle = (choice) => beatsOf(buildPreset(tala(choice), fakeMint()));

  test.each([
    ['Dhruva', [11, 14, 17, 23, 29], '11 beats · I₃ O I₃ I₃'],
    ['Matya', [8, 10, 12, 16, 20], '8 beats · I₃ O I₃'],
    ['Rupaka', [5, 6, 7, 9, 11], '5 beats · O I₃'],
    ['Jhampa', [6, 7, 8, 10, 12], '6 beats · I₃ U O'],
    ['Triputa', [7, 8, 9, 11, 13], '7 beats · I₃ O O'],
    ['Ata', [10, 12, 14, 18, 22], '10 beats · I₃ I₃ O O'],
    ['Eka', [3, 4, 5, 7, 9], '3 beats · I₃'],
  ])('%s has %j beats in the five jātis', (family, lengths, inTisra) => {
    expect(JATIS.map((jati) => cycle({ family, jati }).length)).toEqual(lengths);
    expect(tala({ family, jati: 'Tisra' }).summary).toBe(inTisra);
  });

  test('a nadai divides every beat', () => {
    const choice = { family: 'Ata', jati: 'Khanda', nadai: 'Tisra' };
    expect(tala(choice).name).toBe('Khanda Ata, tisra nadai');
    expect(cycle(choice).map(({ subdivisions }) => subdivisions)).toEqual(Array(14).fill(3));
  });

  test('a laghu too long for one grid is still one anga', () => {
    const { summary } = tala({ family: 'Dhruva', jati: 'Sankirna', kalai: 4 });
    expect(summary).toBe('116 beats · I₉ O I₉ I₉');
  });

  test.each(FAMILIES)('%s is valid in each jāti and kalai, under its longest name', (family) => {
    const presets = JATIS.flatMap((jati) =>
      KALAIS.map((kalai) => tala({ family, jati, kalai, nadai: 'Chatusra' })),
    );
    expect(presets.flatMap((preset) => faultsOf(buildPreset(preset, fakeMint())) ?? [])).toEqual(
      [],
    );
  });
});

import { readFileSync } from 'node:fs';

import { times } from '@/lib/lists';
import { MAX_STEPS } from '@/lib/model/limits';
import { stepsOf } from '@/lib/model/sequence';
import { fakeStorage } from '@/tests/fakes/fakeStorage';
import backup from '@/tests/fixtures/version1/backup.json';
import values from '@/tests/fixtures/version1/storage.json';
import { playing } from '@/tests/player';
import { launchOn } from '@/tests/storedLibrary';

// Phones hold data like these fixtures. When a test here fails, mend the reader, never the fixture.
const texts = new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
const [plain] = backup.patterns;
const [suite] = backup.sequences;

/** Random patterns, and then random sequences of them with the clicks that release 1.0.0 played. */
const [patterns, ...recorded] = readFileSync('tests/fixtures/version1/clicks.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const aSpan = (fields) => ({ curveType: 'linear', curveTension: 0, spanSteps: 1, ...fields });
const aPattern = (name, fields) => ({ ...plain, id: name, name, ...fields });

function aSequence(steps, fields) {
  const numbered = steps.map((step, index) => ({ id: `${index}`, repeats: 1, ...step }));
  return { ...suite, name: 'Piece', carryTempo: false, steps: numbered, ...fields };
}

function storageWith(...records) {
  const keyOf = ({ steps, id }) => `${steps ? 'sequence' : 'pattern'}:${id}`;
  return fakeStorage(new Map(records.map((record) => [keyOf(record), JSON.stringify(record)])));
}

test('a library opens whole, with its settings, and no record is written', async () => {
  const app = await launchOn(fakeStorage(texts));
  for (const { beats, layers, ...pattern } of backup.patterns) {
    expect(app.named(pattern.name)).toEqual({
      groups: [beats.length],
      ...pattern,
      version: 2,
      beats: beats.map(({ id, firstSetApart, mark, ...beat }) => ({ ...beat, kriya: mark })),
      layers: layers?.map(({ id, ...layer }) => layer),
    });
  }
  const links = suite.steps.map(({ patternId }) => ({ patternId }));
  expect(app.named(suite.name)).toMatchObject({ id: suite.id, loop: false, carryTempo: true });
  expect(stepsOf(app.named(suite.name))).toMatchObject([
    { bar: [links[0]], repeats: 8, tempo: [{ start: 120, pulse: 'own', ramp: { toBpm: 88.5 } }] },
    { bar: [links[1], links[2]], repeats: 2 },
    { bar: [links[3]], repeats: 99, tempo: [{ ramp: { toBpm: 60, curveTension: 1 } }] },
    { bar: [links[4]], repeats: 1, tempo: [{ start: 96 }] },
  ]);
  expect(stepsOf(app.named('Empty'))).toEqual([]);
  expect(app.settings.state.getState()).toEqual(values.settings);
  expect(app.messages).toEqual([]);
  expect(app.storage.written.filter((key) => !values[key].deleted)).toEqual([]);
});

test('a backup imports whole, and adds nothing to the library that it was made from', async () => {
  const [app, original] = [await launchOn(), await launchOn(fakeStorage(texts))];
  await app.importText(JSON.stringify(backup));
  await original.importText(JSON.stringify(backup));
  expect((await app.restart()).records()).toEqual(original.records());
});

test('every sequence plays the clicks that were recorded', async () => {
  expect(recorded).toHaveLength(160);
  for (const { steps, carryTempo, microseconds } of recorded) {
    const app = await launchOn(storageWith(...patterns, aSequence(steps, { carryTempo })));
    const heard = await app.hear(app.named('Piece'));
    expect(heard).toEqual(microseconds.map((time) => expect.closeTo(time / 1e6, 5)));
  }
});

test.each([
  ['strong', 'muted', 'muted'],
  ['muted', 'strong', 'muted'],
  ['none', 'strong', 'strong'],
])('an undivided %s beat whose subdivision is %s becomes %s', async (accent, first, sounded) => {
  const beats = [{ id: 'beat', accent, subdivisions: 1, subAccents: [first] }];
  const app = await launchOn(storageWith(aPattern('A', { beats })));
  expect(app.named('A').beats).toEqual([
    { accent: sounded, subdivisions: 1, subAccents: [sounded] },
  ]);
});

test('the longest sequence opens, imports and takes an edit', async () => {
  const tempo = aSpan({ startBpm: 400 / 3, endBpm: 400 / 3, curveTension: -1 / 3 });
  const step = { patternId: plain.id, repeats: 99, tempo };
  const longest = aSequence(times(MAX_STEPS, () => ({ ...step, id: crypto.randomUUID() })));
  const app = await launchOn();
  await app.importText(JSON.stringify({ ...backup, sequences: [longest] }));
  expect(stepsOf(app.named('Piece'))).toHaveLength(MAX_STEPS);
  expect(app.edit(app.named('Piece'), { loop: true })).toBe(true);
});

describe('a span that began at the tempo of its pattern', () => {
  const [slow, fast] = [aPattern('Slow', { baseBpm: 60 }), aPattern('Fast', { baseBpm: 240 })];
  const piece = aSequence([
    { patternId: 'Slow', tempo: aSpan({ spanSteps: 2 }) },
    { patternId: 'Fast' },
  ]);

  test.each([0, 1, 2])('keeps it when that is saved anew, cut after %d writes', async (writes) => {
    const app = await launchOn(storageWith(slow, fast, piece));
    app.storage.cutAfter(writes);
    await app.save({ ...app.named('Slow'), baseBpm: 120 });
    expect(await app.hear(app.named('Piece'))).toEqual([0, 1, 2, 3]);
    expect(await (await app.restart()).hear(app.named('Piece'))).toEqual([0, 1, 2, 3]);
  });

  test.each([
    ['repairs', [{ ...slow, beats: [] }]],
    ['brings back', []],
  ])('gets it as soon as a backup %s that pattern, and is not added again', async (_, remains) => {
    const storage = storageWith(...remains, fast, piece);
    const app = await launchOn(storage);
    await app.importText(JSON.stringify({ ...backup, patterns: [slow, fast], sequences: [piece] }));
    expect(app.names()).toEqual(['Fast', 'Piece', 'Slow']);
    expect(await app.hear(app.named('Piece'))).toEqual([0, 1, 2, 3]);
  });

  test('keeps it when the next launch finishes deleting that pattern', async () => {
    const app = await launchOn(storageWith(slow, fast, piece));
    app.storage.cutAfter(1);
    await app.remove(app.named('Slow'));
    expect(await (await app.restart()).hear(app.named('Piece'))).toEqual([0, 1]);
  });
});

test('a delete that version 1 left unfinished is finished, and its tempo handed on', async () => {
  const tempo = aSpan({ startBpm: 60, spanSteps: 2 });
  const storage = storageWith(
    plain,
    aSequence([{ patternId: 'gone', tempo }, { patternId: plain.id }]),
  );
  storage.data.set('pattern:gone', '{"version":1,"deleted":true}');
  const app = await (await launchOn(storage)).restart();
  expect(stepsOf(app.named('Piece'))).toHaveLength(1);
  expect([await app.hear(app.named('Piece')), storage.data.size]).toEqual([[0, 1], 2]);
});

test('deleting the pattern on which a tempo began leaves the later bars that tempo', async () => {
  const [common, five] = ['4/4', '5/8'].map((name) => aPattern(name, { baseBpm: 60 }));
  const piece = aSequence([
    { patternId: '4/4', tempo: aSpan({ startBpm: 60 }) },
    { patternId: '5/8', tempo: aSpan({ startBpm: 160, spanSteps: 3 }) },
    { patternId: '4/4' },
    { patternId: '4/4' },
  ]);
  const app = await launchOn(storageWith(common, five, piece));
  await app.library.remove({ kind: 'pattern', id: '5/8' });
  const { named } = await launchOn(app.storage);
  const player = await playing({ patterns: [named('4/4')], sequences: [named('Piece')] });
  player.advanceToEnd();
  expect(player.barTempos()).toEqual([60, 160, 160]);
});

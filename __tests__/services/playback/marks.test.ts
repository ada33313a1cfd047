import { aBeat, aGrid, aLink, aMark, aPattern, aSection, aSequence, aStep } from '@/tests/builders';
import { playing } from '@/tests/player';

const bar = (mark, metre = '4/4', fields) =>
  aStep(metre, { tempo: mark && [aMark(mark)], ...fields });
const quarters = (start, to) => ({ start, to, pulse: '1/4' });
const note = (value, tuplet) => ({ value, tuplet });
const modulation = (old, next) => ({ start: { old, new: next } });

async function heard(contents, patterns = []) {
  const player = await playing({ patterns, sequences: [aSequence(contents)] });
  player.advanceToEnd();
  return player;
}

test.each([
  ['holds until the next', [quarters(60), undefined, quarters(144), undefined], [60, 60, 144, 144]],
  [
    'runs its ramp up to the next',
    [quarters(120, 60), undefined, undefined, quarters(100)],
    [120, 100, 80, 100],
  ],
  [
    'without a start sets out from the tempo reached',
    [quarters(60), { to: 80 }, undefined],
    [60, 60, 70],
  ],
  ['with neither start nor ramp ends a ramp', [quarters(120, 60), {}, undefined], [120, 60, 60]],
  [
    'of a tempo undoes a whole run of ramps',
    [quarters(100), { to: 88 }, { to: 60 }, { start: 'aTempo' }],
    [100, 100, 88, 100],
  ],
  [
    'of a tempo returns to a new tempo that slowed at once',
    [quarters(120, 100), quarters(80, 60), { start: 'aTempo' }],
    [120, 80, 80],
  ],
  [
    'of a tempo with no ramp before it changes nothing',
    [quarters(70), { start: 'aTempo' }],
    [70, 70],
  ],
  [
    'of Tempo I returns to the opening',
    [quarters(70), quarters(140, 160), { start: 'tempoPrimo' }],
    [70, 140, 70],
  ],
])('a mark %s', async (_, marks, tempos) => {
  expect((await heard(marks.map((mark) => bar(mark)))).barTempos()).toEqual(tempos);
});

test.each(['aTempo', 'tempoPrimo'])('%s restores its pulse', async (start) => {
  const marks = [{ start: 200, pulse: '1/8', to: 100 }, quarters(60), { start }, undefined];
  expect((await heard(marks.map((mark) => bar(mark, '1/8')))).gaps()).toEqual([0.3, 0.5, 0.3]);
});

test('a mark that only names another pulse keeps the speed', async () => {
  const player = await heard([bar(quarters(60), '1/4'), bar({ pulse: '1/8' }, '2/4')]);
  expect([player.tempos(), player.gaps()]).toEqual([
    [60, 120, 120],
    [1, 1],
  ]);
});

describe('within a step', () => {
  const marked = (...marks) => [aStep('2/4', { repeats: 2, tempo: marks.map(aMark) }), bar()];

  test('a mark can stand on any beat of any bar', async () => {
    const player = await heard(marked(quarters(60), { bar: 1, beat: 1, start: 120 }));
    expect(player.gaps().slice(0, 5)).toEqual([1, 1, 1, 0.5, 0.5]);
  });

  test('a beat with marks inside it lasts the sum of its pieces', async () => {
    const player = await heard(
      marked(quarters(60), { beat: 0.25, start: 120 }, { beat: 0.5, start: 30 }),
    );
    expect(player.gaps().slice(0, 2)).toEqual([0.25 + 0.125 + 1, 2]);
  });

  test('a mark on a beat that its linked pattern has lost takes the next', async () => {
    const two = aPattern({ beats: 2 });
    const link = aLink(two, { tempo: [quarters(60), { beat: 3, start: 120 }].map(aMark) });
    expect((await heard([link, bar(undefined, '1/4')], [two])).tempos()).toEqual([60, 60, 120]);
  });

  test('a fermata leaves the tempo in force', async () => {
    const held = aGrid('2/4', { beats: [aBeat({ hold: 2 }), aBeat()] });
    expect((await heard([bar(quarters(60), held), bar(undefined, '1/4')])).gaps()).toEqual([2, 1]);
  });
});

test("bars after a link take its pattern's end tempo and the note that it counts", async () => {
  const jig = aPattern({ beats: 1, beatUnit: 8, pulse: '3/8', ramp: [40, 80] });
  const player = await heard([aLink(jig), bar(undefined, '2/4')], [jig]);
  expect([player.tempos(), player.gaps()]).toEqual([
    [40, 80, 80],
    [0.5, 0.5],
  ]);
});

test('under a mark that counts own notes, each pattern counts its own', async () => {
  const patterns = [{}, { beatUnit: 8 }, { beatUnit: 8, pulse: '3/8' }, {}].map((fields) =>
    aPattern({ beats: 1, ...fields }),
  );
  const links = patterns.map((pattern, at) =>
    aLink(pattern, { tempo: at ? undefined : [aMark({ start: 120, pulse: 'own' })] }),
  );
  expect((await heard(links, patterns)).gaps()).toEqual([0.5, 0.5, 0.166667]);
});

describe('a modulation', () => {
  test.each([
    ['q.=q', note('3/8'), note('1/4'), 80],
    ['e3=e', note('1/8', 3), note('1/8'), 180],
    ['s5=s', note('1/16', 5), note('1/16'), 150],
    ['e=e', note('1/8'), note('1/8'), 120],
  ])('%s takes 120 to its new tempo', async (_, old, next, tempo) => {
    expect((await heard([bar(quarters(120)), bar(modulation(old, next))])).barTempos()).toEqual([
      120,
      tempo,
    ]);
  });

  test('chain comes back exactly, and follows a corrected first tempo', async () => {
    const there = [3, 7].map((tuplet) => modulation(note('1/8'), note('1/8', tuplet)));
    const back = [3, 7].map((tuplet) => modulation(note('1/8', tuplet), note('1/8')));
    const player = await heard([quarters(120), ...there, ...back].map((mark) => bar(mark)));
    player.changeStep(0, { tempo: [aMark(quarters(100.1))] });
    expect(player.state().program.steps.items.at(-1).spans[0].stretch.ramp.from).toBe(100.1);
  });

  test('that leaves the limits is clamped, and says so', async () => {
    const player = await heard([bar(quarters(300)), bar(modulation(note('1/8'), note('1/4')))]);
    expect(player.barTempos()).toEqual([300, 400]);
    expect(
      player.state().program.steps.items.map(({ spans }) => spans[0].stretch.clampedFrom),
    ).toEqual([undefined, 600]);
  });
});

describe('in a repeated section', () => {
  const twice = (...steps) => aSection(steps, { plays: 2 });
  const ending = (pass, mark) => bar(mark, '4/4', { onPasses: [pass] });

  test.each([
    [
      'a ramp over all of it runs on through the passes',
      [twice(bar(quarters(60, 100)), bar())],
      [60, 70, 80, 90],
    ],
    [
      'a ramp from before it runs on through the endings and beyond',
      [aSection([bar(quarters(60, 120))]), twice(bar(), ending(1), ending(2)), aSection([bar()])],
      [60, 70, 80, 90, 100, 110],
    ],
    [
      'a ramp over part of it plays each pass alike',
      [twice(bar(quarters(60)), bar({ to: 100 }), bar())],
      [60, 60, 80, 60, 60, 80],
    ],
    [
      'each pass opens at the tempo that the first did',
      [aSection([bar(quarters(60))]), twice(bar(), bar(quarters(90)))],
      [60, 60, 90, 60, 90],
    ],
    [
      'a mark in the first ending stops with it',
      [twice(bar(quarters(120)), ending(1, { to: 60 }), ending(1), ending(2))],
      [120, 120, 90, 120, 120],
    ],
    [
      'a mark in the last ending holds',
      [twice(bar(quarters(120)), ending(1), ending(2, quarters(80))), aSection([bar()])],
      [120, 120, 120, 80, 80],
    ],
    [
      'a ramp into the endings goes on in each',
      [twice(bar(quarters(120)), bar({ to: 60 }), ending(1), ending(2))],
      [120, 120, 90, 120, 120, 90],
    ],
  ])('%s', async (_, sections, tempos) => {
    expect((await heard(sections)).barTempos()).toEqual(tempos);
  });

  test('a carried ramp sets out afresh on each pass', async () => {
    const [steady, rising] = [aPattern({ bpm: 80 }), aPattern({ ramp: [60, 70] })];
    const sections = [aSection([aLink(steady)]), twice(aLink(rising), aLink(rising))];
    const player = await playing({
      patterns: [steady, rising],
      sequences: [aSequence(sections, { carryTempo: true })],
    });
    player.advanceToEnd();
    expect(player.barTempos()).toEqual([80, 80, 90, 80, 90]);
  });
});

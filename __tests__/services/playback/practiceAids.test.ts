import { aidsLabel } from '@/lib/text/playbackLabels';
import { aGrid, aLayer, aPattern, aSequence, aStep } from '@/tests/builders';
import { opened, playing } from '@/tests/player';

/** Bars of one second each. */
const lettered = (letters, fields) =>
  aSequence(
    [...letters].map((id) => aStep('2/4', { id })),
    fields,
  );
const sixteenBars = () => aSequence([aStep('2/4', { repeats: 16 })]);
const FROM_70 = { start: 70, target: 100, step: 10 };

const labelOf = (player) => aidsLabel(player.state().practice, player.state().program);
const barOf = (player) => player.state().position.barNumber;

describe('of a loop and a start outside it, the last choice wins and is named', () => {
  test('the start', () => {
    const player = opened(sixteenBars());
    player.loopBars(5, 8);
    player.startFromBar(13);
    expect([barOf(player), labelOf(player)]).toEqual([13, 'From bar 13']);
  });

  test('the loop', () => {
    const player = opened(sixteenBars());
    player.startFromBar(13);
    player.loopBars(5, 8);
    expect([barOf(player), labelOf(player)]).toEqual([5, 'Looping bars 5–8']);
  });
});

test('a loop of one bar is named by that bar', () => {
  const player = opened(sixteenBars());
  player.loopBars(11, 11);
  expect(labelOf(player)).toBe('Looping bar 11');
});

test('steps that change places within a loop stay in it', async () => {
  const player = opened(lettered('ABCDE'));
  player.loopBars(2, 4);
  player.moveStep(2, 1);
  await player.play();
  player.advance(5.5);
  expect(player.gridsHeard().join('')).toBe('CBDCBD');
});

describe('the speed trainer counts whole runs', () => {
  test('and not the rest of one that it was switched on in', async () => {
    const player = await playing(sixteenBars());
    player.advance(6.2);
    player.transport.pause();
    player.loopBars(5, 8);
    player.practice.trainSpeed(FROM_70);
    await player.play();
    player.advance(9);
    expect(player.barTempos().slice(7)).toEqual([84, 84, 84, 84, 84, 84, 96]);
  });

  test('and not one that was skipped through', async () => {
    const player = opened(lettered('AB', { loop: true }));
    player.practice.trainSpeed(FROM_70);
    await player.play();
    [1, 2].forEach(player.practice.nextStep);
    player.advance(4.5);
    expect(player.barTempos()).toEqual([84, 84, 84, 96]);
  });

  test('with Loop off too, from one Play to the next', async () => {
    const player = opened(lettered('AB'));
    player.practice.trainSpeed(FROM_70);
    for (const heardFor of [9, 0.5, 9, 9]) {
      await player.play();
      player.advance(heardFor);
      player.transport.stop();
    }
    expect(player.barTempos()).toEqual([84, 84, 96, 96, 96, 108, 108]);
  });

  test('and goes on from its target when that is raised', async () => {
    const player = opened(lettered('A', { loop: true }));
    player.practice.trainSpeed({ ...FROM_70, start: 90 });
    await player.play();
    player.advance(3.5);
    player.practice.trainSpeed({ target: 120 });
    player.advance(3);
    expect(player.barTempos()).toEqual([108, 120, 120, 120, 132, 144, 144]);
  });
});

test('a start that skips have moved goes back to the top with one call', () => {
  const player = opened(lettered('ABC'));
  [1, 2].forEach(player.practice.nextStep);
  expect(labelOf(player)).toBe('From bar 3');
  player.practice.startFrom(undefined);
  expect([barOf(player), labelOf(player)]).toEqual([1, '']);
});

test('a skip in the count-in counts in what will play', async () => {
  const player = await playing(aSequence([aStep('5/4'), aStep('3/4')]), {
    settings: { countInBars: 1 },
  });
  player.advance(0.2);
  player.practice.nextStep();
  player.advanceToEnd();
  expect(player.voices().slice(1).join(' ')).toBe(
    'countInStrong countIn countIn highStrong click click',
  );
});

test.each([
  ['nextStep', 1, 'ADE'],
  ['previousStep', 5, 'EBCDE'],
])('%s three times in one bar moves three', async (move, start, heard) => {
  const player = opened(lettered('ABCDE'));
  player.startFromBar(start);
  await player.play();
  [1, 2, 3].forEach(player.practice[move]);
  expect(player.gridsHeardToEnd().join('')).toBe(heard);
});

describe('figures are kept', () => {
  test('while the music is closed', () => {
    const player = opened(sixteenBars(), { practice: { speedPercent: 80 } });
    player.loopBars(5, 8);
    player.openMusic.close(player.ref);
    player.openMusic.open(player.ref);
    expect(labelOf(player)).toBe('Speed 80% · Looping bars 5–8');
  });

  test.each([
    ['trainSpeed', { start: 55 }, 'Trainer 55 → 100%'],
    ['trainGaps', { silentBars: 4 }, '3 heard, 4 silent'],
  ])('while %s is off', (train, figures, label) => {
    const player = opened(sixteenBars());
    [figures, undefined, {}].forEach((changes) => player.practice[train](changes));
    expect(labelOf(player)).toBe(label);
  });
});

test('through a silent bar on a ramp, the tempo on show stands still', async () => {
  const practice = { gapTrainer: { heardBars: 1, silentBars: 1 } };
  const player = await playing(aPattern({ ramp: [120, 160] }), { practice });
  const shown = new Set();
  player.playhead.subscribe(({ light, tempo }) => light ?? shown.add(tempo.bpm));
  player.advance(3.4);
  expect([...shown]).toEqual([150]);
});

test.each(['play', 'stop'])('an interruption is shown until %s', async (press) => {
  const player = await playing(aPattern());
  player.session.emit('interrupted');
  player.advance(60);
  expect(player.state().interrupted).toBe(true);
  await player.transport[press]();
  expect(player.state().interrupted).toBe(false);
});

describe('a tempo set by hand', () => {
  test('is heard from the next beat, and changes no draft', async () => {
    const pattern = aPattern();
    const player = await playing(pattern);
    player.advance(0.2);
    player.practice.setTempo(96);
    player.advance(1.2);
    expect([player.tempos(), player.drafts.pattern.find(pattern.id)]).toEqual([
      [120, 96, 96],
      pattern,
    ]);
  });

  test('takes over from the trainer at the next beat too', async () => {
    const player = opened(aPattern());
    player.practice.trainSpeed({});
    await player.play();
    player.advance(0.2);
    player.practice.setTempo(96);
    expect(player.state().position.speed).toBe(0.8);
    player.advance(1.3);
    expect(player.tempos()).toEqual([84, 96, 96]);
  });

  test.each([
    ['a lone pattern', aPattern({ bpm: 20 }), 999, 400],
    ['a sequence', lettered('A'), 400, 240],
  ])('goes as far as %s can', (_, music, wanted, heard) => {
    const player = opened(music);
    player.practice.setTempo(wanted);
    expect(player.playhead.getState().tempo.bpm).toBe(heard);
  });
});

describe('clicking on', () => {
  async function timesOf(grid, practice, before = []) {
    const player = await playing(aSequence([...before, aStep(grid)]), { practice });
    player.advanceToEnd();
    return player.clock.heard.map(({ time }) => Number((time - 0.02).toFixed(3)));
  }

  test.each([
    ['bars', '2+2+3/8', [0]],
    ['bars', ['3/8', '2/4'], [0]],
    ['groups', '2+2+3/8', [0, 0.5, 1]],
    ['backbeat', '4/4', [0.5, 1.5]],
    ['backbeat', '3+3+3+3/8', [0.75, 2.25]],
    ['backbeat', ['3/4', '2/4'], [0.5, 1.5]],
    ['beats', aPattern({ beats: 2, subdivisions: 5 }), [0, 0.5]],
    [3, aPattern({ beats: 1, subdivisions: 4 }), [0, 0.167, 0.333]],
  ])('%s', async (clickOn, grid, times) => {
    expect(await timesOf(grid, { clickOn })).toEqual(times);
  });

  test.each([
    ['bars', '1/4', '3/4', [0.5]],
    ['groups', '1/8', '3+3/8', [0.25, 1]],
    ['groups', '4/8', '3+3/8', [0.25, 1, 1.75]],
    ['backbeat', '1/4', '4/4', [0, 1, 2]],
    ['backbeat', '1/4', '3/4', [1]],
    ['backbeat', '3/8', '4/4', [0.25, 1.25, 2.25]],
    ['backbeat', '3/8', '3+3+3+3/8', [0, 1.5, 3]],
  ])('%s takes a pickup of %s as the end of a bar of %s', async (clickOn, pickup, bar, times) => {
    expect(await timesOf(bar, { clickOn }, [aStep(pickup, { pickup: true })])).toEqual(times);
  });

  test('another division acts from the next beat', async () => {
    const player = await playing(aPattern({ bpm: 60 }), { practice: { clickOn: 4 } });
    player.advance(0.3);
    player.practice.change({ clickOn: 5 });
    player.advance(1.2);
    expect(player.times()).toEqual([0, 0.25, 0.5, 0.75, 1, 1.2, 1.4]);
  });

  test('a layer can be muted, and one that was saved muted heard', async () => {
    const grid = aGrid('1/4', { layers: [aLayer({ hits: 5 }), aLayer({ hits: 2, muted: true })] });
    expect(await timesOf(grid, { layersMuted: { 0: true, 1: false } })).toEqual([0, 0, 0.25]);
  });
});

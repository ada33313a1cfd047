import { aPattern, aLink } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

/** Bars of one second each. */
const [A, B, C, D] = [...'ABCD'].map((name) => aPattern({ name, beats: 2 }));
const eachPass = {
  unit: 'percent',
  start: 100,
  target: 200,
  step: 10,
  every: 1,
  counting: 'runs',
};

const barShown = (player) => player.state().position.barNumber;

describe('the starting bar', () => {
  test('can lie inside the looped bars', () => {
    const player = opened(sequenceOf([[A, { repeats: 8 }]]));
    player.loopBars(3, 5);
    player.startFromBar(4);
    expect([barShown(player), player.state().practice.range.from.repeat]).toEqual([4, 2]);
  });

  test('in a step that cannot be played is the nearest that can', () => {
    const player = opened(
      sequenceOf([A, [B, { bar: [{ patternId: 'unreadable' }], repeats: 2 }], C]),
    );
    player.startFromBar(3);
    expect(barShown(player)).toBe(4);
  });

  test('set to 1 stays at the top through a reorder', () => {
    const player = opened(sequenceOf([A, B]));
    player.startFromBar(1);
    player.moveStep(0, 1);
    expect(barShown(player)).toBe(1);
  });
});

describe('a step back', () => {
  test('is named as next, and leaves the starting bar alone', async () => {
    const player = await playing(sequenceOf([A, B, aPattern({ beats: 20 }), D]));
    player.advance(2.2);
    player.practice.previousStep();
    expect(player.nextName()).toBe('B');
    player.transport.stop();
    expect(barShown(player)).toBe(1);
  });

  test('from the top step starts it again', async () => {
    const player = await playing(sequenceOf([A, B]));
    player.practice.previousStep();
    expect(player.gridsHeardToEnd().join('')).toBe('AAB');
  });

  test('inside the committed 100 ms is taken a bar later', async () => {
    const player = await playing(sequenceOf([A, B, [C, { repeats: 2 }]]));
    player.advance(1.96);
    player.practice.previousStep();
    expect(player.gridsHeardToEnd().join('')).toBe('ABCABCC');
  });
});

test.each(['nextStep', 'previousStep'])('a lone pattern has no %s', async (action) => {
  const player = await playing(A);
  player.practice[action]();
  player.advance(1.5);
  expect(barShown(player)).toBe(2);
});

test('a removed step gives way to the one that stood below it, wherever that is now', async () => {
  const player = opened(sequenceOf([A, B, C, D]));
  player.startFromBar(3);
  await player.play();
  player.moveStep(3, 0);
  player.advance(1.2);
  player.removeStep(0);
  player.moveStep(0, 2);
  expect(player.gridsHeardToEnd().join('')).toBe('CDA');
});

describe('a looped range', () => {
  test('can be one bar among the repeats of a step, and outlasts an edit', async () => {
    const player = opened(sequenceOf([[A, { repeats: 4 }], B]));
    player.loopBars(2, 2);
    await player.play();
    player.changeSequence({ name: 'Renamed' });
    player.advance(1.5);
    expect([barShown(player), player.messages]).toEqual([2, []]);
  });

  test('takes a skip once', async () => {
    const player = opened(sequenceOf([[A, { repeats: 4 }], B]));
    player.loopBars(2, 4);
    await player.play();
    player.practice.nextStep();
    player.advance(2.5);
    expect(barShown(player)).toBe(3);
  });

  test('plays a step added inside it, and not one added above it', async () => {
    const player = opened(sequenceOf([A, B, C, D]));
    player.loopBars(2, 3);
    await player.play();
    player.advance(1.2);
    player.addStep(aLink(D), 2);
    player.addStep(aLink(A), 0);
    player.advance(3);
    expect(player.gridsHeard().join('')).toBe('BCDCB');
  });
});

describe('a trainer', () => {
  test('counts the passes of a looped sequence from when it was switched on', async () => {
    const player = await playing(sequenceOf([A], { loop: true }));
    player.advance(1.2);
    player.practice.change({ speedTrainer: eachPass });
    player.advance(3);
    expect(player.barTempos()).toEqual([120, 120, 120, 132, 144]);
  });

  test.each([
    ['a jump', (player) => player.startFromBar(3)],
    ['the way into a range', (player) => player.loopBars(3, 4)],
  ])('does not take %s for a pass', async (_, move) => {
    const practice = { speedTrainer: eachPass };
    const player = await playing(sequenceOf([A, B, C, D]), { practice });
    move(player);
    player.advance(2.5);
    expect(player.barTempos()).toEqual([120, 120, 120]);
  });

  test('that is changed in play begins again', async () => {
    const gapTrainer = { heardBars: 2, silentBars: 1 };
    const player = await playing(aPattern({ beats: 1, bpm: 60 }), { practice: { gapTrainer } });
    player.practice.change({ gapTrainer: { heardBars: 1, silentBars: 2 } });
    player.advance(5);
    expect(player.times()).toEqual([0, 1, 4]);
  });
});

test('a step that is moved, and removed a bar later, gives way at its new place', async () => {
  const player = opened(sequenceOf([A, B, [C, { repeats: 9 }], D]));
  player.startFromBar(3);
  await player.play();
  player.moveStep(2, 1);
  player.advance(1.2);
  player.removeStep(1);
  expect(player.gridsHeardToEnd().join('')).toBe('CCBD');
});

test('a long bar is counted in once, though its first part has one beat', async () => {
  const music = sequenceOf([[[aPattern({ beats: 1 }), B]]]);
  const player = await playing(music, { settings: { countInBars: 1 } });
  player.advance(1.7);
  expect(player.voices()).toEqual(['countInStrong', 'countIn', 'countIn', 'highStrong']);
});

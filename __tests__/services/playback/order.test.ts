import { aPattern, aLink } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

/** Bars of one second each. */
const [A, B, C, D] = [...'ABCD'].map((name) => aPattern({ name, beats: 2 }));
const missing = [A, { bar: [{ patternId: 'unreadable' }] }];

const heardToEnd = (player) => player.gridsHeardToEnd().join('');

describe('walking the list', () => {
  test('steps repeat, and a loop goes back to the top', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 2 }], B], { loop: true }));
    player.advance(5.5);
    expect(player.gridsHeard().join('')).toBe('AABAAB');
  });

  test('without a loop, the last beat runs out and then all is given up', async () => {
    const player = await playing(sequenceOf([A]));
    player.advance(0.99);
    expect(player.state().status).toBe('playing');
    player.advance(0.05);
    expect(player.state().status).toBe('idle');
    expect([player.clock.running, player.session.state]).toEqual([false, 'inactive']);
  });

  test('the parts of a long bar repeat whole, and count as one bar', async () => {
    const player = await playing(sequenceOf([[[A, B], { repeats: 2 }], C]));
    expect(player.state().program).toMatchObject({ stepCount: 2, barCount: 3 });
    expect(heardToEnd(player)).toBe('ABABC');
  });

  test('a step whose pattern is missing is skipped, and keeps its number', async () => {
    const player = await playing(sequenceOf([A, missing, C]));
    expect(player.state().nextStep).toMatchObject({ stepNumber: 3, barNumber: 3 });
    expect(heardToEnd(player)).toBe('AC');
  });

  test.each([[[]], [[missing, missing]]])('a loop of nothing does not start', async (steps) => {
    const player = await playing(sequenceOf(steps, { loop: true }));
    expect([player.state().status, player.clock.running]).toEqual(['idle', false]);
  });
});

describe('reordering in play', () => {
  test.each([
    ['A in AB', 'BA', [A, B], 0.5, [1, 0], 'B', 'ABA'],
    ['A in ABC', 'ACB', [A, B, C], 0.5, [2, 1], 'C', 'ACB'],
    ['B in ABC', 'ACB', [A, B, C], 1.5, [2, 1], 'C', 'ABCB'],
    ['C in ABC', 'BCA', [A, B, C], 2.5, [0, 2], 'A', 'ABCA'],
    ['A in ABC', 'BCA', [A, B, C], 0.5, [0, 2], 'B', 'ABCA'],
    ['C in ABCD', 'BACD', [A, B, C, D], 2.5, [0, 1], 'D', 'ABCD'],
  ])('playing %s, the list becomes %s', async (_, __, steps, time, move, next, heard) => {
    const player = await playing(sequenceOf(steps));
    player.advance(time);
    player.moveStep(...move);
    expect(player.nextName()).toBe(next);
    expect(heardToEnd(player)).toBe(heard);
  });

  test('with a loop, two swapped steps go on alternating', async () => {
    const player = await playing(sequenceOf([A, B], { loop: true }));
    player.advance(0.5);
    player.moveStep(1, 0);
    player.advance(5);
    expect(player.gridsHeard().join('')).toBe('ABABAB');
  });

  test('the playing step finishes all its repeats first', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 3 }], B, C]));
    player.advance(0.5);
    player.moveStep(2, 1);
    expect(heardToEnd(player)).toBe('AAACB');
  });

  test('a step that played under an earlier order still counts as played', async () => {
    const player = await playing(sequenceOf([A, B, C]));
    player.advance(0.5);
    player.moveStep(0, 2);
    player.advance(1);
    player.moveStep(2, 0);
    expect(heardToEnd(player)).toBe('ABC');
  });

  test('steps above the starting point count as played', async () => {
    const player = opened(sequenceOf([A, B, C, D]));
    player.startFromBar(3);
    await player.play();
    player.advance(0.5);
    player.moveStep(1, 0);
    expect(heardToEnd(player)).toBe('CD');
  });

  test('a move inside the committed 100 ms waits, and "next" says so', async () => {
    const player = await playing(sequenceOf([A, B, C]));
    player.advance(0.96);
    player.moveStep(2, 1);
    expect(player.nextName()).toBe('B');
    expect(heardToEnd(player)).toBe('ABCB');
  });
});

describe('other changes in play', () => {
  test('a removed step plays to the end of its bar', async () => {
    const player = await playing(sequenceOf([A, [B, { repeats: 9 }], C]));
    player.advance(1.2);
    player.removeStep(1);
    expect(heardToEnd(player)).toBe('ABC');
    expect(player.gaps()).toEqual([0.5, 0.5, 0.5, 0.5, 0.5]);
  });

  test('removing the only step ends a loop at its bar line', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 9 }]], { loop: true }));
    player.advance(0.2);
    player.removeStep(0);
    player.advanceToEnd();
    expect(player.times()).toEqual([0, 0.5]);
  });

  test('repeats are read when a step starts', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 2 }], B], { loop: true }));
    player.advance(0.5);
    player.changeStep(0, { repeats: 1 });
    player.changeStep(1, { repeats: 2 });
    player.advance(5);
    expect(player.gridsHeard().join('')).toBe('AABBAB');
  });

  test('a step added during the last bar is played', async () => {
    const player = await playing(sequenceOf([A, B]));
    player.advance(1.8);
    player.addStep(aLink(A));
    expect(heardToEnd(player)).toBe('ABA');
  });

  test('a loop switched on in the last 100 ms comes too late', async () => {
    const player = await playing(sequenceOf([A]));
    player.advance(0.96);
    player.changeSequence({ loop: true });
    expect(heardToEnd(player)).toBe('A');
  });

  test('a loop can be switched on and off', async () => {
    const player = await playing(sequenceOf([A, B]));
    player.advance(1.5);
    expect(player.nextName()).toBeUndefined();
    player.changeSequence({ loop: true });
    expect(player.nextName()).toBe('A');
    player.advance(1);
    player.changeSequence({ loop: false });
    expect(heardToEnd(player)).toBe('ABAB');
  });

  test('an edit to a pattern reaches every step that uses it, from the next bar', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 2 }], B, A]));
    player.advance(0.2);
    player.changePattern(A, { baseBpm: 60 });
    player.advanceToEnd();
    expect(player.barTempos()).toEqual([120, 60, 120, 60]);
  });
});

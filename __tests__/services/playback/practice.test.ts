import { aPattern, aMark } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

/** Bars of one second each. */
const [A, B, C, D] = [...'ABCD'].map((name) => aPattern({ name, beats: 2 }));
const ritardando = [A, { repeats: 4, tempo: [aMark({ start: 120, to: 80 })] }];
const trainer = (fields) => ({ unit: 'bpm', every: 1, counting: 'bars', ...fields });

describe('practice speed', () => {
  test('applies from the next beat, and the live tempo shows it', async () => {
    const player = await playing(aPattern());
    player.advance(0.7);
    player.practice.change({ speedPercent: 50 });
    player.advance(1.5);
    expect(player.gaps()).toEqual([0.5, 0.5, 1]);
    expect(player.tempos()).toEqual([120, 120, 60, 60]);
  });

  test('keeps the shape of a curve, below 20 BPM too', async () => {
    const practice = { speedPercent: 25 };
    const player = await playing(sequenceOf([aPattern({ ramp: [20, 100] })]), { practice });
    player.advanceToEnd();
    expect(player.tempos()).toEqual([5, 10, 15, 20]);
  });
});

describe('starting anywhere', () => {
  test("counts in with that bar's metre and tempo, and plays on as from the top", async () => {
    const music = sequenceOf([aPattern({ beats: 5 }), ritardando, B], { carryTempo: true });
    const player = opened(music, { settings: { countInBars: 1 } });
    player.startFromBar(4);
    await player.play();
    player.advanceToEnd();
    expect(player.tempos()).toEqual([100, 100, 100, 95, 90, 85, 80, 80]);
  });

  test('in play goes there at the next bar line, and a loop still returns to the top', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 2 }], B, C], { loop: true }));
    player.advance(0.2);
    player.startFromBar(4);
    player.advance(3);
    expect(player.gridsHeard().join('')).toBe('ACAA');
  });

  test('a bar past the end is the last bar', () => {
    const player = opened(sequenceOf([A, [B, { repeats: 3 }]]));
    player.startFromBar(99);
    expect(player.state().practice.start).toEqual({ stepId: player.stepId(1), repeat: 2 });
  });

  test('goes back to the top when its step is removed', async () => {
    const player = opened(sequenceOf([A, B, C]));
    player.startFromBar(2);
    player.removeStep(1);
    await player.play();
    expect(player.gridsHeardToEnd().join('')).toBe('AC');
  });
});

describe('stepping', () => {
  test('a skip waits for the bar line and carries the tempo that the step would end on', async () => {
    const player = await playing(sequenceOf([ritardando, B], { carryTempo: true }));
    player.advance(0.2);
    player.practice.nextStep();
    expect(player.state().pending).toBe('skip');
    player.advanceToEnd();
    expect(player.tempos()).toEqual([120, 115, 80, 80]);
  });

  test('a skip in the last instant of a step does not cut the next one short', async () => {
    const player = await playing(sequenceOf([A, [B, { repeats: 2 }]]));
    player.advance(0.96);
    player.practice.nextStep();
    expect(player.gridsHeardToEnd().join('')).toBe('ABB');
  });

  test('a skip is forgotten at Stop', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 2 }], B]));
    player.practice.nextStep();
    player.transport.stop();
    await player.play();
    expect(player.gridsHeardToEnd().join('')).toBe('AAB');
  });

  test('a step back is taken at the bar line', async () => {
    const player = await playing(sequenceOf([A, B, C]));
    player.advance(1.2);
    player.practice.previousStep();
    expect(player.gridsHeardToEnd().join('')).toBe('ABABC');
  });

  test.each(['stop', 'pause'])('after %s, steps move the place at once', async (action) => {
    const player = await playing(sequenceOf([A, B, C, D]));
    player.transport[action]();
    [1, 2, 3].forEach(player.practice.nextStep);
    player.practice.previousStep();
    await player.play();
    expect(player.gridsHeardToEnd().join('')).toBe('CD');
  });
});

describe('a looped range', () => {
  test('plays its bars as a run from the top would, in whichever order it was given', async () => {
    const player = opened(sequenceOf([ritardando, B, C], { carryTempo: true }));
    player.loopBars(5, 3);
    await player.play();
    player.advance(8);
    expect(player.barTempos()).toEqual([100, 90, 80, 100, 90, 80]);
  });

  test('set in play is entered at the next bar line, and left when cleared', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 4 }], B, C, D]));
    player.loopBars(5, 6);
    player.advance(3.5);
    player.practice.change({ range: undefined });
    expect(player.gridsHeardToEnd().join('')).toBe('ABCBCD');
  });

  test('follows its steps through a reorder', async () => {
    const player = opened(sequenceOf([A, B, C, D]));
    player.loopBars(2, 3);
    await player.play();
    player.moveStep(3, 0);
    player.advance(3.5);
    expect([player.gridsHeard().join(''), player.messages]).toEqual(['BCBC', []]);
  });

  test.each([
    ['its ends change places', (player) => player.moveStep(2, 0)],
    ['an end is removed', (player) => player.removeStep(1)],
    ['its last bar is gone', (p) => p.changeStep(2, { repeats: 1 })],
  ])('is cleared with a notice when %s', (_, edit) => {
    const player = opened(sequenceOf([A, B, [C, { repeats: 2 }]]));
    player.loopBars(2, 4);
    edit(player);
    expect(player.state().practice.range).toBeUndefined();
    expect(player.messages).toEqual(['The looped bars changed, so the loop was cleared.']);
  });
});

describe('the speed trainer', () => {
  test('climbs by its step and holds at the target; a count-in does not count', async () => {
    const speedTrainer = trainer({ start: 80, target: 92, step: 5, every: 2 });
    const practice = { speedTrainer, speedPercent: 50 };
    const player = await playing(A, { practice, settings: { countInBars: 2 } });
    player.advance(15);
    expect(player.barTempos()).toEqual([80, 80, 85, 85, 90, 90, 92, 92, 92]);
    expect(player.tempos()[0]).toBe(80);
  });

  test('counts downward, and scales a ramp in proportion', async () => {
    const practice = { speedTrainer: trainer({ start: 120, target: 100, step: 30 }) };
    const player = await playing(aPattern({ beats: 2, ramp: [60, 120] }), { practice });
    player.advance(2);
    expect(player.tempos()).toEqual([120, 180, 100, 150, 100]);
  });

  test('counts passes of a range, in percent', async () => {
    const fields = { unit: 'percent', start: 70, target: 100, step: 10, counting: 'runs' };
    const player = opened(sequenceOf([A, B, C]), { practice: { speedTrainer: trainer(fields) } });
    player.loopBars(2, 3);
    await player.play();
    player.advance(10);
    expect(player.barTempos()).toEqual([84, 84, 96, 96, 108, 108, 120, 120, 120]);
  });

  test('switched on in play begins at its start, and switched off lets go', async () => {
    const player = await playing(A);
    player.advance(2.2);
    player.practice.change({ speedTrainer: trainer({ start: 60, target: 200, step: 20 }) });
    player.advance(3);
    player.practice.change({ speedTrainer: undefined });
    player.advance(1.5);
    expect(player.barTempos()).toEqual([120, 120, 120, 60, 80, 120]);
  });

  test.each([
    ['pause', 140],
    ['stop', 120],
  ])('after %s goes on at %d', async (action, tempo) => {
    const practice = { speedTrainer: trainer({ start: 120, target: 200, step: 10 }) };
    const player = await playing(A, { practice });
    player.advance(2.2);
    player.transport[action]();
    await player.play();
    player.advance(0.1);
    expect(player.tempos().at(-1)).toBe(tempo);
  });
});

test('the gap trainer hides sound, light and touch, and returns exactly on time', async () => {
  const practice = { gapTrainer: { heardBars: 1, silentBars: 2 } };
  const player = await playing(A, { practice, settings: { haptics: true, countInBars: 1 } });
  player.advance(3);
  expect(player.playhead.getState().light).toBeUndefined();
  player.advance(3);
  expect(player.times()).toEqual([0, 0.5, 1, 1.5, 4, 4.5]);
  expect([player.beatsLit().length, player.haptics.felt.length]).toEqual([6, 6]);
});

test('opening something else stops the sound and resets the aids', async () => {
  const player = await playing(sequenceOf([A, B]), { practice: { speedPercent: 60 } });
  player.openMusic.open(player.ref);
  expect(player.state()).toMatchObject({ status: 'playing', practice: { speedPercent: 60 } });
  player.openMusic.open({ kind: 'pattern', id: A.id });
  expect(player.state()).toMatchObject({ status: 'idle', practice: { speedPercent: 100 } });
});

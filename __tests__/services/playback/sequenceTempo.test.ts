import { withRepeats, withStepTempo } from '@/lib/model/sequenceEdits';
import { aPattern, aStepTempo } from '@/tests/builders';
import { playing, sequenceOf } from '@/tests/player';

const flat = (bpm, fields) => aPattern({ beats: 2, bpm, ...fields });
const ramp = (from, to) => aPattern({ beats: 2, ramp: [from, to] });
const tempo = (fields, step) => ({ tempo: aStepTempo(fields), ...step });
const carried = (steps, fields) => sequenceOf(steps, { carryTempo: true, ...fields });

async function temposOf(music) {
  const player = await playing(music);
  player.advanceToEnd();
  return player.tempos();
}

describe('carry tempo', () => {
  test('is off unless asked for', async () => {
    expect(await temposOf(sequenceOf([ramp(60, 100), flat(80)]))).toEqual([60, 80, 80, 80]);
  });

  test("passes on a ramp's end, not its last beat", async () => {
    expect(await temposOf(carried([ramp(60, 100), flat(80)]))).toEqual([60, 80, 100, 100]);
  });

  test('shifts a ramp, which restarts from the carried tempo at each repeat', async () => {
    const music = carried([flat(100), [ramp(60, 80), { repeats: 2 }], flat(50)]);
    expect(await temposOf(music)).toEqual([100, 100, 100, 110, 100, 110, 120, 120]);
  });

  test.each([
    [380, ramp(100, 200), [380, 390, 400, 400]],
    [40, ramp(200, 100), [40, 30, 20, 20]],
  ])('clamps the ends and runs the curve between them, from %d', async (start, step, tempos) => {
    expect((await temposOf(carried([flat(start), step, flat(90)]))).slice(2)).toEqual(tempos);
  });

  test("returns to the top step's own tempo at each pass", async () => {
    const player = await playing(carried([ramp(120, 160), ramp(120, 160)], { loop: true }));
    player.advance(3);
    expect(player.barTempos()).toEqual([120, 160, 120, 160]);
  });

  test('follows the step just heard, also into a step moved to the top', async () => {
    const player = await playing(carried([ramp(60, 100), flat(80)]));
    player.advance(0.5);
    player.moveStep(1, 0);
    player.advanceToEnd();
    expect(player.tempos()).toEqual([60, 80, 100, 100, 100, 120]);
  });

  test('switched in play applies from the next step', async () => {
    const player = await playing(sequenceOf([flat(120), [flat(60), { repeats: 2 }], flat(90)]));
    player.advance(1.5);
    player.changeSequence({ carryTempo: true });
    player.advanceToEnd();
    expect(player.barTempos()).toEqual([120, 60, 60, 60]);
  });

  test('passes on the number, so a new pulse is a metric modulation', async () => {
    const [simple, compound] = ['1/4', '3/8'].map((pulse) => flat(60, { beatUnit: 8, pulse }));
    const player = await playing(carried([{ ...simple, baseBpm: 100 }, compound]));
    player.advanceToEnd();
    expect(player.gaps()).toEqual([0.3, 0.3, 0.2]);
  });

  test.each([
    [true, [60, 80, 100, 100]],
    [false, [60, 80, 70, 70]],
  ])('set to %s holds between the parts of a long bar too', async (carryTempo, tempos) => {
    const music = sequenceOf([ramp(60, 100), [flat(70), { continues: true }]], { carryTempo });
    expect(await temposOf(music)).toEqual(tempos);
  });
});

describe('a tempo on a step', () => {
  test('runs one curve over eight bars and carries its end', async () => {
    const ritardando = [aPattern(), tempo({ startBpm: 120, endBpm: 88 }, { repeats: 8 })];
    const falling = Array.from({ length: 32 }, (_, beat) => 120 - beat);
    expect(await temposOf(carried([ritardando, flat(60)]))).toEqual([...falling, 88, 88]);
  });

  test("is flat without an end, and replaces the pattern's ramp", async () => {
    expect(await temposOf(sequenceOf([[ramp(60, 90), tempo({ startBpm: 72 })]]))).toEqual([72, 72]);
  });

  test.each([
    ['its own tempo', sequenceOf, [80, 100]],
    ['the carried tempo', carried, [60, 90]],
  ])('without a start sets out from %s', async (_, make, tempos) => {
    const music = make([flat(60), [flat(80), tempo({ endBpm: 120 })]]);
    expect((await temposOf(music)).slice(2)).toEqual(tempos);
  });

  test('with a start wins over carry', async () => {
    const music = carried([flat(60), [flat(80), tempo({ startBpm: 132 })]]);
    expect(await temposOf(music)).toEqual([60, 60, 132, 132]);
  });

  test('spans the steps it names, and no more', async () => {
    const music = sequenceOf([
      [flat(100), tempo({ endBpm: 140, spanSteps: 2 })],
      flat(50),
      flat(60),
    ]);
    expect(await temposOf(music)).toEqual([100, 110, 120, 130, 60, 60]);
  });

  test("ends at the next step with a tempo, or at the list's end", async () => {
    const music = sequenceOf([
      [flat(100), tempo({ endBpm: 140, spanSteps: 9 })],
      [flat(60), tempo({ endBpm: 80, spanSteps: 9 })],
    ]);
    expect(await temposOf(music)).toEqual([100, 120, 60, 70]);
  });

  test('counts each part of a long bar towards its span', async () => {
    const music = sequenceOf([
      [flat(100), tempo({ endBpm: 180, spanSteps: 2 }, { repeats: 2 })],
      [flat(50), { continues: true }],
      flat(60),
    ]);
    expect(await temposOf(music)).toEqual([100, 110, 120, 130, 140, 150, 160, 170, 60, 60]);
  });

  test('advances by written length, where holds do not count', async () => {
    const quarter = aPattern({ beats: [{ hold: 4 }], pulse: '1/4' });
    const eighths = flat(60, { beatUnit: 8, pulse: '1/4' });
    const span = tempo({ startBpm: 100, endBpm: 140, spanSteps: 2 });
    expect(await temposOf(sequenceOf([[quarter, span], eighths]))).toEqual([100, 120, 130]);
  });

  test('edited in play is heard from the next bar', async () => {
    const player = await playing(sequenceOf([[flat(120), { repeats: 3 }]]));
    player.advance(0.2);
    player.editSequence((s) => withStepTempo(s, player.stepId(0), aStepTempo({ endBpm: 60 })));
    player.advanceToEnd();
    expect(player.tempos()).toEqual([120, 120, 100, 90, 80, 70]);
  });

  test('takes a change to the length of its span from the next step', async () => {
    const span = tempo({ startBpm: 120, endBpm: 240, spanSteps: 2 }, { repeats: 2 });
    const player = await playing(sequenceOf([[flat(60), span], flat(60)]));
    player.advance(0.2);
    player.editSequence((sequence) => withRepeats(sequence, player.stepId(1), 2));
    player.advanceToEnd();
    expect(player.barTempos()).toEqual([120, 160, 180, 210]);
  });
});

describe('a span with no start', () => {
  const span = tempo({ endBpm: 160, spanSteps: 2 });

  test('sets out from the carried tempo when a reorder plays its first step again', async () => {
    const player = await playing(carried([[flat(120), span], flat(60)]));
    player.advance(1.2);
    player.moveStep(1, 0);
    player.advanceToEnd();
    expect(player.barTempos()).toEqual([120, 140, 160]);
  });

  test('takes in the playing step when that loses its own tempo', async () => {
    const own = tempo({ startBpm: 100 }, { repeats: 3 });
    const player = await playing(
      sequenceOf([
        [flat(120), span],
        [flat(60), own],
      ]),
    );
    player.advance(1.2);
    player.editSequence((sequence) => withStepTempo(sequence, player.stepId(1), undefined));
    player.advanceToEnd();
    expect(player.barTempos()).toEqual([120, 100, 140, 150]);
  });
});

import { aPattern, aMark } from '@/tests/builders';
import { playing, sequenceOf } from '@/tests/player';

const flat = (bpm, fields) => aPattern({ beats: 2, bpm, ...fields });
const ramp = (from, to) => aPattern({ beats: 2, ramp: [from, to] });
const tempo = (fields, step) => ({ tempo: [aMark(fields)], ...step });
const UNMARKED = { tempo: undefined };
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

  test('takes nothing at Play from a step that waits for a later pass', async () => {
    const music = carried([[flat(60), { onPasses: [2] }], flat(80)]);
    music.sequences[0].sections[0].plays = 2;
    expect(await temposOf(music)).toEqual([80, 80, 60, 60, 60, 60]);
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
    const music = sequenceOf([[[ramp(60, 100), flat(70)]]], { carryTempo });
    expect(await temposOf(music)).toEqual(tempos);
  });
});

describe('a mark on a link', () => {
  test('runs one curve over eight bars and carries its end', async () => {
    const ritardando = [aPattern(), tempo({ start: 120, to: 88 }, { repeats: 8 })];
    const falling = Array.from({ length: 32 }, (_, beat) => 120 - beat);
    expect(await temposOf(carried([ritardando, flat(60)]))).toEqual([...falling, 88, 88]);
  });

  test("replaces the pattern's ramp", async () => {
    expect(await temposOf(sequenceOf([[ramp(60, 90), tempo({ start: 72 })]]))).toEqual([72, 72]);
  });

  test.each([sequenceOf, carried])(
    'without a start sets out from the tempo reached',
    async (make) => {
      expect(await temposOf(make([flat(60), [flat(80), tempo({ to: 120 })]]))).toEqual([
        60, 60, 60, 90,
      ]);
    },
  );

  test('with a start wins over carry', async () => {
    const music = carried([flat(60), [flat(80), tempo({ start: 132 })]]);
    expect(await temposOf(music)).toEqual([60, 60, 132, 132]);
  });

  test("holds until the next link at its pattern's tempo", async () => {
    const music = sequenceOf([[flat(100), tempo({ to: 140 })], [flat(50), UNMARKED], flat(60)]);
    expect(await temposOf(music)).toEqual([100, 110, 120, 130, 60, 60]);
  });

  test('advances by written length, where fermatas do not count', async () => {
    const quarter = [aPattern({ beats: [{ hold: 4 }] }), tempo({ start: 100, to: 140 })];
    const eighths = [flat(60, { beatUnit: 8 }), UNMARKED];
    expect(await temposOf(sequenceOf([quarter, eighths]))).toEqual([100, 120, 130]);
  });
});

describe('the step that is playing', () => {
  const accelerando = [flat(60), tempo({ start: 120, to: 240 }, { repeats: 2 })];

  async function barTemposAfter(time, edit, steps) {
    const player = await playing(sequenceOf(steps));
    player.advance(time);
    edit(player);
    player.advanceToEnd();
    return player.barTempos();
  }

  test('takes a tempo of its own at the next bar', async () => {
    const edit = (player) => player.changeStep(0, tempo({ to: 60 }));
    expect(await barTemposAfter(0.2, edit, [[flat(120), { repeats: 3 }]])).toEqual([120, 100, 80]);
  });

  test('takes a correction to the mark that it stands under at the next bar', async () => {
    const steps = [
      [flat(60), tempo({ start: 120 })],
      [flat(60), { ...UNMARKED, repeats: 2 }],
    ];
    const edit = (player) => player.changeStep(0, tempo({ start: 90 }));
    expect(await barTemposAfter(1.2, edit, steps)).toEqual([120, 120, 90]);
  });

  test('keeps its tempos when its ramp grows longer', async () => {
    const edit = (player) => player.changeStep(1, { repeats: 2 });
    expect(await barTemposAfter(0.2, edit, [accelerando, [flat(60), UNMARKED]])).toEqual([
      120, 160, 180, 210,
    ]);
  });

  test('keeps its tempos when it is handed the mark of a removed step', async () => {
    const steps = [accelerando, [flat(60), { ...UNMARKED, repeats: 2 }]];
    expect(await barTemposAfter(1.8, (player) => player.removeStep(0), steps)).toEqual([
      120, 150, 180, 210,
    ]);
  });

  test('keeps its tempo when it is dragged under another mark', async () => {
    const bar = [flat(60), UNMARKED];
    const long = [flat(60), { ...UNMARKED, repeats: 2 }];
    const steps = [[flat(60), tempo({ start: 240 })], bar, [flat(60), tempo({ start: 120 })], long];
    const heard = await barTemposAfter(2.2, (player) => player.moveStep(3, 1), steps);
    expect(heard).toEqual([240, 240, 120, 120, 120, 240, 120]);
  });

  test('takes its new tempo though another step was removed in the same bar', async () => {
    const steps = [[flat(60), tempo({ start: 120 }, { repeats: 2 })], flat(60)];
    const edit = (player) => {
      player.changeStep(0, tempo({ start: 90 }));
      player.removeStep(1);
    };
    expect(await barTemposAfter(0.2, edit, steps)).toEqual([120, 90]);
  });
});

import { withoutStep, withRepeats, withStepTempo } from '@/lib/model/sequenceEdits';
import { aPattern, aStepTempo } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

/** Bars of one second each. */
const [A, B, C] = [...'ABC'].map((name) => aPattern({ name, beats: 2 }));
const trainer = { unit: 'percent', start: 50, target: 100, step: 10, every: 1, counting: 'passes' };

const removeStep = (player, index) =>
  player.editSequence((sequence) => withoutStep(sequence, player.stepId(index)));

test('a jump to a step that is then removed is called off', async () => {
  const player = await playing(sequenceOf([A, [B, { repeats: 2 }], C]));
  player.advance(1.2);
  player.practice.previousStep();
  removeStep(player, 0);
  expect(player.gridsHeardToEnd().join('')).toBe('ABBC');
});

test('a jump to a repeat that is then cut is called off', async () => {
  const tempo = aStepTempo({ startBpm: 120, endBpm: 60 });
  const player = await playing(sequenceOf([A, [B, { repeats: 3, tempo }]]));
  player.startFromBar(4);
  player.editSequence((sequence) => withRepeats(sequence, player.stepId(1), 1));
  player.advance(10);
  expect([player.state().status, ...player.tempos()]).toEqual(['idle', 120, 120, 120, 90]);
});

test.each([
  ['skipped', (player) => player.practice.nextStep()],
  ['removed', (player) => removeStep(player, 1)],
])('Pause rewinds when the last step was %s, so that Play still works', async (_, leave) => {
  const player = await playing(sequenceOf([A, B]));
  player.advance(1.2);
  leave(player);
  player.transport.pause();
  await player.play();
  expect(player.state().status).toBe('playing');
});

test('"next" names nothing once the end is committed', async () => {
  const player = await playing(sequenceOf([A]));
  player.advance(0.96);
  player.changeSequence({ loop: true });
  expect(player.nextName()).toBeUndefined();
});

test('the playing step takes its new numbers at the next bar line', async () => {
  const player = await playing(sequenceOf([A, [B, { repeats: 9 }]]));
  player.advance(1.2);
  removeStep(player, 0);
  player.advance(1);
  expect(player.state().place.bar.cursor.step).toMatchObject({ number: 1, firstBar: 1 });
});

test("a new length for the playing step's span is shown as waiting", async () => {
  const tempo = aStepTempo({ startBpm: 40, endBpm: 120 });
  const player = await playing(sequenceOf([[A, { repeats: 2, tempo }], B]));
  player.editSequence((s) => withStepTempo(s, player.stepId(0), { ...tempo, spanSteps: 2 }));
  expect(player.state().waiting).toBe('edit');
});

test('a step back from the top of a range is not a pass', async () => {
  const practice = { speedTrainer: trainer };
  const player = opened(sequenceOf([A, B, C]), { practice });
  player.loopBars(2, 3);
  await player.play();
  player.practice.previousStep();
  player.advance(2.5);
  expect(player.barTempos()).toEqual([60, 60]);
});

test('Pause keeps the beat that is heard through a delay', async () => {
  const player = await playing(aPattern(), { settings: { lightDelayMs: 300 } });
  player.advance(1.1);
  player.transport.pause();
  expect(player.state().place.index + 1).toBe(player.beatsLit().at(-1));
});

test('delayed lights reach the last beat', async () => {
  const music = sequenceOf([aPattern({ bpm: 240 })]);
  const player = await playing(music, { settings: { lightDelayMs: 300 } });
  player.advanceToEnd();
  expect(player.beatsLit()).toEqual([1, 2, 3, 4]);
});

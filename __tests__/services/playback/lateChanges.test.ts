import { aPattern, aMark } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

/** Bars of one second each. */
const [A, B, C] = [...'ABC'].map((name) => aPattern({ name, beats: 2 }));
const trainer = { unit: 'percent', start: 50, target: 100, step: 10, every: 1, counting: 'runs' };

test('a jump to a step that is then removed is called off', async () => {
  const player = await playing(sequenceOf([A, [B, { repeats: 2 }], C]));
  player.advance(1.2);
  player.practice.previousStep();
  player.removeStep(0);
  expect(player.gridsHeardToEnd().join('')).toBe('ABBC');
});

test('a jump to a repeat that is then cut is called off', async () => {
  const tempo = [aMark({ start: 120, to: 60 })];
  const player = await playing(sequenceOf([A, [B, { repeats: 3, tempo }]]));
  player.startFromBar(4);
  player.changeStep(1, { repeats: 1 });
  player.advance(10);
  expect([player.state().status, ...player.tempos()]).toEqual(['idle', 120, 120, 120, 90]);
});

test.each([
  ['skipped', (player) => player.practice.nextStep()],
  ['removed', (player) => player.removeStep(1)],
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

test('the playing step takes its new numbers at once', async () => {
  const player = await playing(sequenceOf([A, [B, { repeats: 9 }]]));
  player.advance(1.2);
  player.removeStep(0);
  expect(player.state().position).toMatchObject({ stepNumber: 1, barNumber: 1 });
});

test("a new length for the playing step's ramp is shown as waiting", async () => {
  const tempo = [aMark({ start: 40, to: 120 })];
  const player = await playing(
    sequenceOf([
      [A, { repeats: 2, tempo }],
      [B, { tempo: undefined }],
    ]),
  );
  player.changeStep(1, { tempo: [aMark()] });
  expect(player.state().pending).toBe('edit');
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
  expect(player.playhead.getState().light.cell + 1).toBe(player.beatsLit().at(-1));
});

test('delayed lights reach the last beat', async () => {
  const music = sequenceOf([aPattern({ bpm: 240 })]);
  const player = await playing(music, { settings: { lightDelayMs: 300 } });
  player.advanceToEnd();
  expect(player.beatsLit()).toEqual([1, 2, 3, 4]);
});

import { aPattern } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

/** Bars of one second each. */
const [A, B] = [...'AB'].map((name) => aPattern({ name, beats: 2 }));

test('before Play nothing is lit, and the tempo is the one that Play would begin at', () => {
  const { playhead } = opened(aPattern({ ramp: [80, 160] }), { practice: { speedPercent: 50 } });
  expect(playhead.getState()).toMatchObject({ light: undefined, tempo: { bpm: 40 } });
});

test('delayed lights show every beat, however short', async () => {
  const player = await playing(aPattern({ bpm: 400 }), { settings: { lightDelayMs: 500 } });
  player.advance(1.7);
  expect(player.beatsLit()).toEqual([1, 2, 3, 4, 1, 2, 3, 4]);
});

test('a silent bar is drawn once a beat, not once a frame', async () => {
  const player = await playing(A, { practice: { gapTrainer: { heardBars: 1, silentBars: 1 } } });
  const drawn = jest.fn();
  player.playhead.subscribe(drawn);
  player.advance(1.9);
  expect(drawn).toHaveBeenCalledTimes(4);
});

test('the grid on show moves on to each part of a long bar', async () => {
  const player = await playing(sequenceOf([[[A, B]]]));
  player.advance(1.2);
  expect(player.state().position.grid).toBe(B);
});

test('a removed step is not shown as waiting for an edit', async () => {
  const player = await playing(sequenceOf([aPattern({ beats: 8 }), B]));
  player.removeStep(0);
  expect(player.state().pending).toBeUndefined();
});

test('the last frame lights nothing beyond the last beat', async () => {
  const player = await playing(sequenceOf([A]));
  player.advance(1.015);
  expect(player.playhead.getState().light.subdivision).toBe(0);
});

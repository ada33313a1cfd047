import { withSpread } from '@/lib/model/gridEdits';
import { aGrid, aPattern, aSequence, aStep } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

/** Bars of one second each. */
const [A, B] = [...'AB'].map((name) => aPattern({ name, beats: 2 }));

test('before Play nothing is lit, and the tempo is the one that Play would begin at', () => {
  const { playhead } = opened(aPattern({ ramp: [80, 160] }), { practice: { speedPercent: 50 } });
  expect(playhead.getState()).toEqual({ tempo: expect.objectContaining({ bpm: 40 }) });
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

test.each([
  ['4/4 at 120', aPattern(), 20],
  ['the densest grid', aPattern({ beats: 20, subdivisions: 9, bpm: 400 }), 66],
])('%s wakes the screen only once a beat', async (_, pattern, beats) => {
  const player = await playing(pattern);
  player.advance(9.85);
  expect(player.beatsLit()).toHaveLength(beats);
  expect(player.frames.wakings).toBe(beats);
});

test('subdivisions too fast to wake for are handed over with their times, anew after a change', async () => {
  const player = await playing(aPattern({ beats: 2, subdivisions: 4, bpm: 300, swing: 60 }));
  function millisecondsAfter(wait) {
    player.advance(wait);
    const { lights, start, end } = player.playhead.getState().flurry;
    return lights.map(({ phase }) => Math.round(1000 * phase * (end - start)));
  }

  expect(millisecondsAfter(0.05)).toEqual([0, 60, 100, 160, 200, 260, 300, 360]);
  player.practice.setTempo(400);
  expect(millisecondsAfter(0.2)).toEqual([0, 45, 75, 120]);
});

test('a bar of one beat sinks halfway through, and rises on the click', async () => {
  const player = await playing(aPattern({ beats: 1, bpm: 60 }));
  const sunk = [0.3, 0.5, 0.5].map((wait) => {
    player.advance(wait);
    return player.playhead.getState().light.sunk;
  });
  expect(sunk).toEqual([false, true, false]);
});

describe('the ball', () => {
  const flightOf = (player) => player.playhead.getState().flight;
  const grouped = (metre, fields) => ({ ...aPattern(fields), ...aGrid(metre) });

  /** Each flight as its beats and the seconds that it lasts, such as "1>3 0.5". */
  async function flights(music, duration) {
    const player = await playing(music);
    const seen = new Set();
    player.playhead.subscribe(({ flight }) => flight && seen.add(flight));
    player.advance(duration);
    return [...seen].map(
      ({ from, to, end }) =>
        `${from.index + 1}>${to ? to.index + 1 : 'up'} ${Number((end - from.start).toFixed(2))}`,
    );
  }

  test.each([
    ['a ramp', aPattern({ beats: 2, ramp: [60, 180] }), ['1>2 1', '2>1 0.5']],
    ['fast groups', grouped('2+2+3/8', { bpm: 240 }), ['1>3 0.5', '3>5 0.5', '5>1 0.75']],
    ['slow groups', grouped('2+3/8', { bpm: 120 }), ['1>2 0.5', '2>3 0.5', '3>4 0.5']],
    ['a lilt', grouped('3+3/8', { bpm: 90, lilt: 40 }), ['1>2 0.8', '2>3 0.6']],
    ['a long beat', grouped('2+3/8', { bpm: 200, longBeat: 1.25 }), ['1>3 0.67', '3>1 0.83']],
    ['a tuplet', withSpread(aPattern({ bpm: 150 }), 0, 3), ['1>4 1.2', '4>1 0.4']],
    ['the end', aSequence([aStep('1/4'), aStep('1/4')]), ['1>1 0.5', '1>up 0.5']],
  ])('follows %s', async (_, music, expected) => {
    expect(await flights(music, 1.35)).toEqual(expected);
  });

  test.each([1.2, 9])(
    'hangs for as long as a fermata adds, or until Go after %d s',
    async (wait) => {
      const player = await playing(aPattern({ beats: [{ hold: 4 }, { hold: 'cue' }, {}] }));
      player.advance(1);
      expect(flightOf(player)).toMatchObject({ hang: 0.75, to: { index: 1 } });
      player.advance(wait);
      expect(flightOf(player)).toMatchObject({ from: { index: 1 }, to: undefined });
      player.transport.go();
      player.advance(0.05);
      expect(flightOf(player)).toMatchObject({ from: { index: 2 }, to: { index: 0 } });
    },
  );

  test('lands on its click when the tempo changes in the air', async () => {
    const player = await playing(grouped('3+2/8', { bpm: 240 }));
    player.advance(0.1);
    player.practice.setTempo(120);
    player.advance(0.05);
    const { end } = flightOf(player);
    player.advance(2);
    expect([player.times()[3], player.clock.heard[3].time]).toEqual([1.25, end]);
  });

  test('is hidden in a silent bar, and while paused', async () => {
    const player = await playing(A, { practice: { gapTrainer: { heardBars: 1, silentBars: 1 } } });
    const shown = [0.5, 1, 1].map((wait) => player.advance(wait) ?? Boolean(flightOf(player)));
    player.transport.pause();
    expect([...shown, Boolean(flightOf(player))]).toEqual([true, false, true, false]);
  });
});

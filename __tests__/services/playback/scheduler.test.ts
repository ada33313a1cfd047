import { aBeat, aLayer, aPattern } from '@/tests/builders';
import { fakeClock } from '@/tests/fakes/fakeClock';
import { playing, sequenceOf } from '@/tests/player';

const ONE_SAMPLE = 1 / 48_000;
const DAY = 24 * 60 * 60;
const densest = () => aPattern({ beats: 20, subdivisions: 9, bpm: 400 });

describe('keeping time', () => {
  test.each([
    ['133.7 BPM', aPattern({ bpm: 133.7 }), 240 / 133.7],
    ['a ramp', aPattern({ ramp: [60, 120] }), 1 + 60 / 75 + 60 / 90 + 60 / 105],
  ])('a day at %s drifts by far less than a sample', async (_, pattern, barLength) => {
    const { clock } = await playing(pattern);
    clock.advance(DAY);
    const bars = Math.floor(DAY / barLength) - 1;
    const drift = clock.heard[bars * 4].time - clock.heard[0].time - bars * barLength;
    expect(Math.abs(drift)).toBeLessThan(ONE_SAMPLE / 10_000);
  });

  test('twenty beats of nine at 400 BPM give sixty even clicks a second', async () => {
    const player = await playing(densest());
    player.clock.advance(60.01);
    expect(player.gaps()).toEqual(Array(3599).fill(0.016667));
  });

  test('one beat at 20 BPM keeps going, though each is longer than the reserve', async () => {
    const player = await playing(aPattern({ beats: 1, bpm: 20 }));
    player.clock.advance(13);
    expect(player.times()).toEqual([0, 3, 6, 9, 12]);
  });

  test('a wholly muted bar keeps time in silence', async () => {
    const pattern = aPattern({ beats: [{ accent: 'muted' }, { accent: 'muted' }] });
    const player = await playing(sequenceOf([aPattern({ beats: 1 }), [pattern, { repeats: 9 }]]));
    player.changeSequence({ loop: true });
    player.clock.advance(20);
    expect(player.times()).toEqual([0, 9.5, 19]);
  });

  test('the shortest beat plays on with every layer', async () => {
    const layers = [aLayer({ hits: 20 }), aLayer({ hits: 19 }), aLayer({ hits: 17 })];
    const fields = { beats: 1, subdivisions: 9, bpm: 400, beatUnit: 16, pulse: '3/4', layers };
    const player = await playing(aPattern(fields));
    player.clock.advance(2);
    expect(player.times().filter((time) => time < 1)).toHaveLength(80 * (9 + 20 + 19 + 17));
  });

  test('the longest beat plays on', async () => {
    const fields = { beats: [{ hold: 8, subdivisions: 2 }], bpm: 20, beatUnit: 2, pulse: '1/16' };
    const player = await playing(aPattern(fields));
    player.clock.advance(400);
    expect(player.times()).toEqual([0, 96, 192, 288, 384]);
  });

  test('one-beat steps at 400 BPM join exactly, also across loop passes', async () => {
    const beat = aPattern({ beats: 1, bpm: 400 });
    const player = await playing(sequenceOf([beat, [beat, { repeats: 2 }], beat], { loop: true }));
    player.clock.advance(15);
    expect(player.gaps()).toEqual(Array(99).fill(0.15));
  });
});

describe('a frozen JavaScript thread', () => {
  test.each([0.01, 0.25, 0.499])('loses nothing in 2 s, %d s after a refill', async (wait) => {
    const player = await playing(densest());
    for (let freezes = 0; freezes < 3; freezes++) {
      player.clock.advance(wait);
      player.clock.freeze(2);
    }
    player.clock.advance(1);
    expect(new Set(player.gaps())).toEqual(new Set([0.016667]));
  });

  test('comes back on the grid, with no burst, when it outlasts the reserve', async () => {
    const player = await playing(aPattern({ bpm: 60 }));
    player.clock.freeze(6.5);
    player.clock.advance(2);
    expect(player.times()).toEqual([0, 1, 2, 7, 8]);
    expect(player.voices().at(-1)).toBe('highStrong');
  });

  test('delays the start rather than lose the first click', async () => {
    const clock = fakeClock();
    const { flushWhole } = clock;
    jest.spyOn(clock, 'flushWhole').mockImplementationOnce(() => {
      clock.freeze(0.05);
      return flushWhole();
    });
    const player = await playing(aPattern({ subdivisions: 8 }), { clock });
    player.advance(0.2);
    expect(player.voices()).toEqual(['highStrong', 'click', 'click']);
    expect(player.gaps()).toEqual([0.0625, 0.0625]);
  });

  test('does not start again once the first click is with the output', async () => {
    const clock = fakeClock();
    const { flushWhole } = clock;
    jest.spyOn(clock, 'flushWhole').mockImplementationOnce(() => {
      const inTime = flushWhole();
      clock.freeze(0.05);
      return inTime;
    });
    const player = await playing(aPattern(), { clock });
    player.advance(1.2);
    expect(player.gaps()).toEqual([0.5, 0.5]);
  });
});

describe('an edit to the playing grid', () => {
  test('is heard from the next bar, with no gap or doubled click', async () => {
    const pattern = aPattern({ beats: 3 });
    const player = await playing(pattern);
    player.advance(0.3);
    player.changePattern(pattern, { baseBpm: 240 });
    player.advance(1.8);
    expect(player.gaps()).toEqual([0.5, 0.5, 0.5, 0.25, 0.25]);
  });

  test.each([
    [0.11, [0.5, 0.5, 0.25, 0.25, 0.25]],
    [0.09, [0.5, 0.5, 0.5, 0.5, 0.25]],
  ])('made %d s before the bar line leaves the committed 100 ms alone', async (early, gaps) => {
    const pattern = aPattern({ beats: 2 });
    const player = await playing(pattern);
    player.advance(0.5);
    player.advance(player.clock.heard[0].time + 0.5 - early);
    player.changePattern(pattern, { baseBpm: 240 });
    player.advance(2);
    expect(player.gaps().slice(0, 5)).toEqual(gaps);
  });

  test('is shown as waiting while its bar line is over a second away', async () => {
    const pattern = aPattern({ bpm: 60 });
    const player = await playing(pattern);
    player.advance(2.5);
    player.changePattern(pattern, { baseBpm: 70 });
    expect(player.state().pending).toBe('edit');
    player.advance(2);
    expect(player.state().pending).toBeUndefined();
  });

  test.each([
    ['the bar line is near', 3.5, { baseBpm: 70 }],
    ['only the name changed', 0.5, { name: 'Renamed' }],
    ['the beat unit is only a label', 0.5, { beatUnit: 8 }],
  ])('is not shown as waiting when %s', async (_, time, fields) => {
    const pattern = aPattern({ bpm: 60 });
    const player = await playing(pattern);
    player.advance(time);
    player.changePattern(pattern, fields);
    expect(player.state().pending).toBeUndefined();
  });
});

describe('a slow device', () => {
  /** Mixing takes this long for each click. */
  function slowClock(secondsPerClick) {
    const clock = fakeClock();
    const { playAt } = clock;
    clock.playAt = (...click) => {
      clock.freeze(secondsPerClick);
      playAt(...click);
    };
    return clock;
  }

  test('waits as long as it needs for the first click', async () => {
    const player = await playing(aPattern({ bpm: 60 }), { clock: slowClock(0.05) });
    player.advance(1.5);
    expect(player.voices()).toEqual(['highStrong', 'click']);
  });

  test('loses no click while it mixes the reserve anew', async () => {
    const pattern = aPattern({ beats: 1, subdivisions: 9, bpm: 400 });
    const player = await playing(pattern, { clock: slowClock(0.0007) });
    for (let edit = 0; edit < 20; edit++) {
      const beats = [aBeat({ subdivisions: 9, sound: edit % 2 ? 'high' : 'wood' })];
      player.changePattern(pattern, { beats });
    }
    expect(new Set(player.gaps().slice(10))).toEqual(new Set([0.016667]));
  });

  test('always holds over two seconds of clicks', async () => {
    const clock = fakeClock();
    const playAt = jest.spyOn(clock, 'playAt');
    await playing(densest(), { clock });
    for (let tenths = 0; tenths < 30; tenths++) {
      clock.advance(0.099);
      const [, latest] = playAt.mock.lastCall;
      expect(latest - clock.now()).toBeGreaterThan(2.1);
    }
  });
});

describe('straight after a freeze that outlasts the reserve', () => {
  async function thawed() {
    const player = await playing(aPattern({ bpm: 60 }));
    player.clock.freeze(9.5);
    return player;
  }

  test('no time goes on mixing what is overdue', async () => {
    const { clock } = await thawed();
    const playAt = jest.spyOn(clock, 'playAt');
    clock.advance(0);
    const [[, earliest]] = playAt.mock.calls;
    expect(earliest).toBeGreaterThan(clock.now());
  });

  test('Pause keeps the place that the clock has reached', async () => {
    const player = await thawed();
    player.transport.pause();
    expect(player.transport.currentBeat().index).toBe(1);
  });
});

test('an edit during a beat longer than the reserve leaves all its clicks', async () => {
  const pattern = aPattern({ beats: [{ hold: 8, subdivisions: 4 }], bpm: 60 });
  const player = await playing(pattern);
  player.changePattern(pattern, { baseBpm: 120 });
  player.clock.advance(9.5);
  expect(player.times()).toEqual([0, 2, 4, 6, 8, 9]);
});

import { aLayer, aPattern } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

const [A, B] = [...'AB'].map((name) => aPattern({ name, beats: 2 }));
const countIn = (countInBars) => ({ settings: { countInBars } });
const beatLit = (player) => player.playhead.getState().light.cell + 1;

async function pausedAfter(duration, music, options) {
  const player = await playing(music, options);
  player.advance(duration);
  player.transport.pause();
  player.advance(10);
  return player;
}

describe('pause and stop', () => {
  test('Pause cuts the sound at once, and Play resumes at the beat that was heard', async () => {
    const player = await pausedAfter(1.48, aPattern());
    expect(player.times()).toEqual([0, 0.5, 1]);
    expect(player.playhead.getState().light.cell).toBe(2);
    await player.play();
    player.advance(1.2);
    expect(player.beatsLit()).toEqual([1, 2, 3, 3, 4, 1]);
  });

  test.each([
    ['edited', { baseBpm: 100 }, 1],
    ['only renamed', { name: 'Renamed' }, 3],
  ])('a bar %s during the pause restarts only if it sounds different', async (_, fields, beat) => {
    const pattern = aPattern();
    const player = await pausedAfter(1.2, pattern);
    player.changePattern(pattern, fields);
    await player.play();
    player.advance(0.1);
    expect(player.beatsLit().at(-1)).toBe(beat);
  });

  test('a step removed during the pause gives way to the next, and the last to nothing', async () => {
    const player = await pausedAfter(0.7, sequenceOf([A, B]));
    player.removeStep(0);
    expect([player.state().position.grid, beatLit(player)]).toEqual([B, 1]);
    player.removeStep(0);
    expect([player.state().status, player.session.state]).toEqual(['idle', 'inactive']);
  });

  test('Stop rewinds', async () => {
    const player = await playing(sequenceOf([A, B]));
    player.advance(1.2);
    player.transport.stop();
    await player.play();
    expect(player.gridsHeardToEnd()).toEqual(['A', 'B', 'A', 'B']);
  });

  test.each([
    ['pause', 'paused'],
    ['stop', 'inactive'],
  ])('%s leaves nothing running', async (action, sessionState) => {
    const player = await playing(aPattern());
    player.advance(1);
    player.transport[action]();
    expect(player.clock.isQuiet()).toBe(true);
    expect([player.clock.running, player.frames.isRunning()]).toEqual([false, false]);
    expect([player.session.state, player.wakeLock.holds]).toEqual([sessionState, 0]);
  });
});

describe('starting', () => {
  function withSlowOutput(player) {
    const wakeUps = [];
    player.clock.start = () => new Promise((resolve) => wakeUps.push(resolve));
    return async () => {
      await new Promise(setImmediate);
      player.advance(0.3);
      wakeUps.splice(0).forEach((wake) => wake());
      await new Promise(setImmediate);
    };
  }

  test('waits for a slow output, and is not "playing" until it runs', async () => {
    const player = opened(aPattern());
    const wake = withSlowOutput(player);
    void player.play();
    expect(player.state().status).toBe('starting');
    await wake();
    player.advance(0.6);
    expect([player.state().status, ...player.voices()]).toEqual(['playing', 'highStrong', 'click']);
    expect(player.gaps()).toEqual([0.5]);
  });

  test.each(['stop', 'pause'])('is called off by %s', async (action) => {
    const player = opened(aPattern());
    const wake = withSlowOutput(player);
    void player.play();
    await new Promise(setImmediate);
    player.transport[action]();
    await wake();
    player.advance(1);
    expect([player.state().status, player.times()]).toEqual(['idle', []]);
  });

  test('twice gives one stream of clicks', async () => {
    const player = opened(aPattern());
    await Promise.all([player.play(), player.play()]);
    player.advance(0.3);
    await player.play();
    player.advance(1);
    expect(player.gaps()).toEqual([0.5, 0.5]);
  });

  test('that fails says so, and Play can try again', async () => {
    const player = opened(aPattern());
    jest.spyOn(player.clock, 'start').mockRejectedValueOnce(new Error('No output'));
    await player.play();
    expect(player.messages).toEqual(["Couldn't start the sound. Try again"]);
    expect([player.state().status, player.session.state]).toEqual(['idle', 'inactive']);
    await player.play();
    expect(player.state().status).toBe('playing');
  });

  test('takes the audio session at Play, with the settings', async () => {
    const player = opened(A, { settings: { mixWithOthers: true, volume: 0.4 } });
    expect(player.session.state).toBe('inactive');
    await player.play();
    expect(player.session.request).toEqual({ title: 'A', mixWithOthers: true });
    expect(player.clock.volume).toBe(0.4);
    player.settings.change({ volume: 0.9 });
    expect(player.clock.volume).toBe(0.9);
  });

  test('keeps the screen awake only while the setting asks', async () => {
    const player = await playing(A);
    player.advance(2);
    expect(player.wakeLock.holds).toBe(1);
    player.settings.change({ keepAwake: false });
    expect(player.wakeLock.holds).toBe(0);
  });
});

describe('the count-in', () => {
  test("sounds the first bar's bare metre at its starting tempo, in its own voice", async () => {
    const beats = [{ subdivisions: 3, sound: 'wood' }, { accent: 'muted' }, { hold: 4 }];
    const pattern = aPattern({ beats, ramp: [60, 200], layers: [aLayer()] });
    const player = await playing(pattern, countIn(1));
    player.advance(2.9);
    expect(player.voices()).toEqual(['countInStrong', 'countIn', 'countIn']);
    expect(player.state().status).toBe('countIn');
    player.advance(0.2);
    expect(player.times()).toEqual([0, 1, 2, 3, 3]);
    expect(player.state().status).toBe('playing');
  });

  test.each([
    [1, 1, 2],
    [1, 2, 2],
    [3, 2, 6],
  ])(
    'of a %d-beat bar, %d times, is %d clicks that a loop never repeats',
    async (beats, bars, n) => {
      const player = await playing(
        sequenceOf([aPattern({ beats })], { loop: true }),
        countIn(bars),
      );
      player.advance(10);
      expect(player.voices().filter((voice) => voice.startsWith('countIn'))).toHaveLength(n);
    },
  );

  test('after a pause leads to the start of the bar that was heard', async () => {
    const player = await pausedAfter(2.7, sequenceOf([A, aPattern({ beats: 3 })]), countIn(1));
    await player.play();
    player.advanceToEnd();
    expect(player.voices().slice(6).join(' ')).toBe(
      'countInStrong countIn countIn highStrong click click',
    );
  });

  test('leaves time to change the repeats of the first step', async () => {
    const player = await playing(sequenceOf([A, B]), countIn(1));
    player.changeStep(0, { repeats: 2 });
    expect(player.gridsHeardToEnd()).toEqual(['A', 'A', 'B']);
  });
});

describe('the system', () => {
  test.each([
    ['loss of audio focus', (player) => player.session.emit('interrupted')],
    ['a clock that stands still', (player) => player.clock.stall()],
  ])('%s pauses, says so once, and keeps the place', async (_, interrupt) => {
    const player = await playing(aPattern());
    player.advance(0.7);
    interrupt(player);
    interrupt(player);
    player.advance(5);
    expect(player.messages).toEqual(['Playback interrupted']);
    expect([player.state().status, beatLit(player)]).toEqual(['paused', 2]);
    expect(player.times()).toEqual([0, 0.5]);
  });

  test.each(['headphonesPulled', 'remotePause'])('%s pauses until remotePlay', async (event) => {
    const player = await playing(aPattern());
    player.session.emit(event);
    expect([player.state().status, player.messages]).toEqual(['paused', []]);
    player.session.emit('remotePlay');
    await new Promise(setImmediate);
    expect(player.state().status).toBe('playing');
  });

  test('with the screen locked and no frames drawn, Pause still knows the place', async () => {
    const player = await playing(sequenceOf([[A, { repeats: 9 }]]));
    player.clock.advance(6.7);
    player.session.emit('remotePause');
    expect([player.state().position.barNumber, beatLit(player)]).toEqual([7, 2]);
  });
});

test('a sound is auditioned once, and leaves a pause as it was', async () => {
  const player = await pausedAfter(0.7, aPattern());
  await player.transport.audition('wood', 'strong');
  player.advance(5);
  expect(player.voices()).toEqual(['highStrong', 'click', 'woodStrong']);
  expect([player.state().status, player.clock.running]).toEqual(['paused', false]);
});

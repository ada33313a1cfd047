import { aLayer, aPattern } from '@/tests/builders';
import { opened, playing, sequenceOf } from '@/tests/player';

const beatShown = (player) => player.playhead.getState().light.cell + 1;

async function pausedOnThree(pattern = aPattern(), options) {
  const player = await playing(pattern, options);
  player.advance(1.2);
  player.transport.pause();
  return player;
}

describe('a pause', () => {
  test.each([
    ['beats', aPattern({ subdivisions: 2 }).beats],
    ['layers', [aLayer()]],
    ['pulse', '1/8'],
    ['beatUnit', 8],
  ])('goes back to the downbeat when its bar is given other %s', async (field, value) => {
    const pattern = aPattern({ pulse: '1/4' });
    const player = await pausedOnThree(pattern);
    player.changePattern(pattern, { [field]: value });
    expect(beatShown(player)).toBe(1);
  });

  test('in the count-in waits at the downbeat', async () => {
    expect(beatShown(await pausedOnThree(aPattern(), { settings: { countInBars: 1 } }))).toBe(1);
  });

  test('in a silent bar is counted in aloud', async () => {
    const practice = { gapTrainer: { heardBars: 1, silentBars: 1 } };
    const player = await pausedOnThree(aPattern({ beats: 2 }), { practice });
    player.settings.change({ countInBars: 1 });
    await player.play();
    player.advance(2);
    expect(player.voices().slice(2)).toEqual(['countInStrong', 'countIn']);
  });
});

describe('while the output starts', () => {
  test('an interruption calls Play off', async () => {
    const player = opened(aPattern());
    const starting = player.play();
    player.session.emit('interrupted');
    await starting;
    expect([player.state().status, ...player.messages]).toEqual(['idle', 'Playback interrupted']);
  });

  test('removing the only step gives the output up again', async () => {
    const player = opened(sequenceOf([aPattern()]));
    const starting = player.play();
    player.removeStep(0);
    await starting;
    expect([player.state().status, player.clock.running]).toEqual(['idle', false]);
  });
});

describe('an audition', () => {
  test('leaves music that is playing alone', async () => {
    const player = await playing(aPattern());
    await player.transport.audition('wood', 'strong');
    player.advance(0.6);
    expect([player.state().status, ...player.voices()]).toEqual(['playing', 'highStrong', 'click']);
  });

  test('gives way to Play', async () => {
    const player = opened(aPattern());
    await player.transport.audition('wood', 'strong');
    await player.play();
    player.advance(0.6);
    expect(player.voices()).toEqual(['highStrong', 'click']);
  });

  test('gives way to another that is asked for before the output has started', async () => {
    const { transport, advance, voices } = opened(aPattern());
    await Promise.all(['wood', 'high'].map((sound) => transport.audition(sound, 'normal')));
    advance(0.1);
    expect(voices()).toEqual(['high']);
  });

  test.each(['pause', 'stop'])('is not cut by %s when no music is playing', async (action) => {
    const { transport, advance, voices } = opened(aPattern());
    await transport.audition('wood', 'normal');
    transport[action]();
    advance(0.1);
    expect(voices()).toEqual(['wood']);
  });

  test('is heard though the clock moves on while it is handed over', async () => {
    const player = opened(aPattern());
    const { flushWhole, freeze } = player.clock;
    player.clock.flushWhole = () => {
      freeze(0.1);
      return flushWhole();
    };
    await player.transport.audition('wood', 'normal');
    player.advance(0.1);
    expect(player.voices()).toEqual(['wood']);
  });
});

test('the screen is kept awake again after a pause', async () => {
  const player = await pausedOnThree();
  await player.play();
  expect(player.wakeLock.holds).toBe(1);
});

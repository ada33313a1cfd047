import { aBeat, aLink, aPattern, aSection, aSequence } from '@/tests/builders';
import { playing, sequenceOf } from '@/tests/player';

const [intro, vamp, verse] = ['Intro', 'Vamp', 'Verse'].map((name) => aPattern({ name, beats: 2 }));

describe('Next on the lock screen or a headset', () => {
  test('skips in a piece without a cue', async () => {
    const player = await playing(sequenceOf([[intro, { repeats: 9 }], verse]));
    expect(player.session.offersNext).toBe(true);
    player.advance(0.3);
    player.session.emit('remoteNext');
    expect(player.gridsHeardToEnd()).toEqual(['Intro', 'Verse']);
  });

  test('means only Go in a piece with one, though no frame is drawn', async () => {
    const song = aSequence([
      aSection([aLink(intro, { repeats: 2 })]),
      aSection([aLink(vamp)], { plays: 'cue' }),
      aSection([aLink(verse)]),
    ]);
    const { clock, session } = await playing({ patterns: [intro, vamp, verse], sequences: [song] });
    for (const wait of [0.3, 4]) {
      clock.advance(wait);
      session.emit('remoteNext');
    }
    clock.advance(10);
    expect(clock.heard).toHaveLength(2 * (2 + 3 + 1));
  });

  test('is offered for a lone pattern only once it has a cue', async () => {
    const player = await playing(intro);
    expect(player.session.offersNext).toBe(false);
    player.changePattern(intro, { beats: [aBeat(), aBeat({ hold: 'cue' })] });
    expect(player.session.offersNext).toBe(true);
  });
});

test('playing alongside other apps applies at once in play, and otherwise at Play', async () => {
  const { settings, session, transport, play } = await playing(intro);
  settings.change({ mixWithOthers: true });
  expect(session.request.mixWithOthers).toBe(true);
  transport.pause();
  settings.change({ mixWithOthers: false });
  expect(session.request.mixWithOthers).toBe(true);
  await play();
  expect(session.request.mixWithOthers).toBe(false);
});

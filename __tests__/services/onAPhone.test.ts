import { times } from '@/lib/lists';
import { aLayer, aPattern } from '@/tests/builders';
import { expectOnsetsAt, playingOn } from '@/tests/onPhone';
import { sequenceOf } from '@/tests/player';
import { peakOf } from '@/tests/sound';

const LOCKED_ANDROID = { os: 'android', timersStopped: true };

test('behind a locked Android screen, the music outlasts a long silence and ends tidily', async () => {
  const beat = aPattern({ beats: 1, bpm: 133.7 });
  const rest = aPattern({ beats: [{ accent: 'muted' }], bpm: 133.7 });
  const music = sequenceOf([beat, [rest, { repeats: 20 }], [beat, { repeats: 2 }]]);
  const { phone, player, onsets } = await playingOn({ ...LOCKED_ANDROID, wakeTime: 0.3 }, music);
  await phone.advance(15);
  expectOnsetsAt(onsets(), [0, 1260 / 133.7, 1320 / 133.7]);
  expect([player.state().status, phone.system.lockScreen]).toEqual(['idle', undefined]);
  expect(phone.engine().state).toBe('closed');
});

test('sixty edits a second and a 2 s freeze lose no click and no command', async () => {
  const pattern = aPattern({ beats: 3, subdivisions: 4, bpm: 397 });
  const music = sequenceOf([pattern, pattern], { loop: true });
  const { phone, player, onsets } = await playingOn({ os: 'ios', sampleRate: 44_100 }, music);
  for (let edits = 0; edits < 120; edits++) {
    player.moveStep(1, 0);
    await phone.advance(1 / 60);
  }
  phone.freeze(2);
  await phone.advance(6 - phone.time);
  const sixteenths = times(158, (index) => (index * 15) / 397);
  expectOnsetsAt(onsets(), sixteenths);
});

test('81 clicks in the shortest beat, under three layers and a held stepper, never clip or pause', async () => {
  const beats = [{ subdivisions: 9, splits: times(9, () => 9) }];
  const layers = [20, 19, 17].map((hits) => aLayer({ hits }));
  const pattern = aPattern({ beats, layers, bpm: 400, beatUnit: 16, pulse: '3/4' });
  const { phone, player, onsets } = await playingOn({}, pattern);
  player.settings.change({ volume: 1 });
  for (let speedPercent = 196; speedPercent <= 200; speedPercent++) {
    player.practice.change({ speedPercent });
    await phone.advance(0.07);
  }
  await phone.advance(1);
  expect(peakOf(phone.sound())).toBeLessThan(1);
  expect(peakOf(phone.sound().subarray(-1000))).toBeGreaterThan(0.03);
  expect(onsets()).toHaveLength(1);
});

test('a clock that freezes on iOS is an interruption, and Play sounds again', async () => {
  const { phone, player, onsets } = await playingOn({ os: 'ios' }, aPattern());
  await phone.advance(0.7);
  phone.stall();
  await phone.advance(3);
  expect(player.messages).toEqual(['Playback interrupted']);
  expect([player.state().status, player.transport.currentBeat().index]).toEqual(['paused', 1]);
  await phone.waitFor(player.play());
  await phone.advance(1.2);
  expectOnsetsAt(onsets(), [0, 0.5, 1]);
});

test('after a stall behind a locked Android screen, Pause and Play there sound again', async () => {
  const { phone, onsets } = await playingOn(LOCKED_ANDROID, aPattern());
  await phone.advance(0.7);
  phone.stall();
  for (const button of ['Pause', 'Play']) {
    await phone.advance(1);
    phone.system.emit(`playbackNotification${button}`);
  }
  await phone.advance(1.2);
  expectOnsetsAt(onsets(), [0, 0.5, 1]);
});

test.each([
  ['iOS', { os: 'ios' }],
  ['a locked Android', LOCKED_ANDROID],
])('on %s, a long wait for Go holds the session and the screen', async (_name, options) => {
  const music = sequenceOf([aPattern({ beats: [{ hold: 'cue' }, {}, {}] })]);
  const { phone, player, onsets } = await playingOn({ ...options, sampleRate: 8000 }, music);
  await phone.advance(600);
  expect([player.messages, player.wakeLock.holds, onsets().length]).toEqual([[], 1, 1]);
  expect(phone.system).toMatchObject({ observing: true, lockScreen: { state: 'playing' } });
  phone.system.emit('playbackNotificationNextTrack');
  await phone.advance(1);
  expectOnsetsAt(onsets().slice(1), [0, 0.5]);
});

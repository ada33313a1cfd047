import { Platform } from 'react-native';

import { createAudioClock } from '@/services/device/audioClock';
import { createAudioSession } from '@/services/device/audioSession';
import { aPattern } from '@/tests/builders';
import { fakePhone } from '@/tests/fakes/fakeAudioApi';
import { opened, sequenceOf } from '@/tests/player';
import { onsetsOf } from '@/tests/sound';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-audio-api', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** The real scheduler on the real adapters, with only the audio library faked. */
async function playingOn(options, music) {
  Platform.OS = options.os;
  const phone = fakePhone(options);
  const player = opened(music, { clock: createAudioClock(), session: createAudioSession() });
  await phone.waitFor(player.play());

  /** Each rendered onset as a count of `unit` seconds, which must be whole to within a sample. */
  function onsetsIn(unit) {
    const frames = onsetsOf(phone.sound());
    return frames.map((frame) => {
      const count = Math.round((frame - frames[0]) / (unit * phone.sampleRate));
      expect(Math.abs(frame - frames[0] - count * unit * phone.sampleRate)).toBeLessThanOrEqual(1);
      return count;
    });
  }

  return { phone, player, onsetsIn };
}

const upTo = (length) => [...Array(length).keys()];

test('behind a locked Android screen, the music outlasts a long silence and ends tidily', async () => {
  const beat = aPattern({ beats: 1, bpm: 133.7 });
  const rest = aPattern({ beats: [{ accent: 'muted' }], bpm: 133.7 });
  const music = sequenceOf([beat, [rest, { repeats: 20 }], [beat, { repeats: 2 }]]);
  const { phone, player, onsetsIn } = await playingOn({ os: 'android', wakeTime: 0.3 }, music);
  phone.timersStopped = true;
  await phone.advance(15);
  expect(onsetsIn(60 / 133.7)).toEqual([0, 21, 22]);
  expect([player.state().status, phone.system.lockScreen]).toEqual(['idle', undefined]);
  expect([phone.engine().state, phone.swallowedErrors]).toEqual(['suspended', []]);
});

test('sixty edits a second and a 2 s freeze lose no click and no command', async () => {
  const pattern = aPattern({ beats: 3, subdivisions: 4, bpm: 397 });
  const music = sequenceOf([pattern, pattern], { loop: true });
  const { phone, player, onsetsIn } = await playingOn({ os: 'ios', sampleRate: 44_100 }, music);
  for (let edits = 0; edits < 120; edits++) {
    player.moveStep(1, 0);
    await phone.advance(1 / 60);
  }
  phone.freeze(2);
  await phone.advance(1);
  const onsets = onsetsIn(15 / 397);
  expect(onsets.length).toBeGreaterThan(130);
  expect([onsets, phone.droppedCommands]).toEqual([upTo(onsets.length), 0]);
});

test('a clock that freezes on iOS is an interruption, and Play sounds again', async () => {
  const { phone, player, onsetsIn } = await playingOn({ os: 'ios' }, aPattern());
  await phone.advance(0.7);
  phone.stall();
  await phone.advance(3);
  expect(player.messages).toEqual(['Playback interrupted']);
  expect(player.state()).toMatchObject({ status: 'paused', place: { index: 1 } });
  await phone.waitFor(player.play());
  await phone.advance(1.2);
  expect(onsetsIn(0.5)).toEqual([0, 1, 2]);
});

// The app's real services and adapters, with only the audio library and the system replaced.
import { createAudioClock } from '@/services/device/audioClock';
import { createAudioSession } from '@/services/device/audioSession';

import { fakePhone } from './fakes/fakeAudioApi';
import { opened } from './player';
import { onsetsOf } from './sound';

jest.mock('react-native', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.mock('react-native-audio-api', () => jest.requireActual('@/tests/fakes/fakeAudioApi'));
jest.useFakeTimers();

let phone;

afterEach(() => {
  jest.clearAllTimers();
  const { droppedCommands, swallowedErrors } = phone;
  expect({ droppedCommands, swallowedErrors }).toEqual({ droppedCommands: 0, swallowedErrors: [] });
});

/** Takes the options of `fakePhone`. The test fails if the phone drops a command or hides an error. */
export async function playingOn(options, music) {
  phone = fakePhone(options);
  const player = opened(music, { clock: createAudioClock(), session: createAudioSession() });
  await phone.waitFor(player.play());
  return { phone, player, onsets: () => onsetsOf(phone.sound()) };
}

/** Holds rendered onsets, in frames, to exact times in seconds from the first, within one frame. */
export function expectOnsetsAt(onsets, times) {
  expect(onsets.length).toBe(times.length);
  const errors = onsets.map((frame, at) => frame - onsets[0] - times[at] * phone.sampleRate);
  expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(1);
}

import type { StoreApi } from 'zustand/vanilla';

import type { AudibleAccent, Sound } from '@/lib/model/beat';
import type { Settings } from '@/lib/model/settings';
import { ACCENT_GAIN, voiceOf } from '@/lib/sound/voices';
import type { Notices } from '@/services/notices';
import type { AudioClock, AudioSession } from '@/services/ports';

import { startInTime } from './scheduler';

const NOT_STARTED = "Couldn't start the sound. Try again";

/** The audio session and the clock, taken and given up together. */
export interface Output {
  /**
   * Calls `onReady` once sound can play, or reports the failure and calls `onFailure`. Neither is
   * called if the output was opened again, paused or closed in the meantime.
   */
  open(title: string, onReady: () => void, onFailure: () => void): Promise<void>;
  pause(): void;
  close(): void;
}

interface Dependencies {
  readonly clock: AudioClock;
  readonly session: AudioSession;
  readonly settings: StoreApi<Settings>;
  readonly notices: Notices;
}

export function createOutput({ clock, session, settings, notices }: Dependencies): Output {
  let latestRequest = 0;

  settings.subscribe(({ volume }, before) => {
    if (volume !== before.volume) clock.setVolume(volume);
  });

  return {
    async open(title, onReady, onFailure) {
      const request = ++latestRequest;
      const { mixWithOthers, volume } = settings.getState();
      try {
        await session.activate({ title, mixWithOthers });
        if (request !== latestRequest) return;
        clock.setVolume(volume);
        await clock.start();
        notices.withdraw(NOT_STARTED);
        if (request === latestRequest) onReady();
      } catch {
        if (request !== latestRequest) return;
        notices.post({ tone: 'error', message: NOT_STARTED, topic: NOT_STARTED });
        onFailure();
      }
    },
    pause() {
      latestRequest++;
      clock.release();
      session.pause();
    },
    close() {
      latestRequest++;
      clock.release();
      session.deactivate();
    },
  };
}

export function playOneClick(clock: AudioClock, sound: Sound, accent: AudibleAccent): void {
  startInTime(clock, (time) => clock.playAt(voiceOf(sound, accent), time, ACCENT_GAIN[accent]));
}

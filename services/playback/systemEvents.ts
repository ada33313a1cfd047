import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/lib/model/settings';
import type { Notices } from '@/services/notices';
import type { Device, SessionEvent, Unsubscribe } from '@/services/ports';

import { isRunning, isSounding } from './playbackState';
import type { OpenMusic } from './openMusic';
import type { Transport } from './transport';

interface Dependencies extends Pick<Device, 'clock' | 'session' | 'wakeLock'> {
  readonly transport: Transport;
  readonly openMusic: OpenMusic;
  readonly settings: StoreApi<Settings>;
  readonly notices: Notices;
}

/** Calls, headphones and the lock screen. An interruption keeps the place and never resumes. */
export function obeySystem({ clock, session, transport, openMusic, notices }: Dependencies): void {
  function interrupt(): void {
    if (!isRunning(transport.state.getState())) return;
    transport.interrupt();
    notices.post({ tone: 'error', message: 'Playback interrupted' });
  }

  const reactions: Record<SessionEvent, () => void> = {
    interrupted: interrupt,
    headphonesPulled: transport.pause,
    remotePause: transport.pause,
    remotePlay: () => void openMusic.play(),
  };
  session.subscribe((event) => reactions[event]());
  clock.onStall(interrupt);
}

export function keepAwakeWhileSounding({ wakeLock, transport, settings }: Dependencies): void {
  let release: Unsubscribe | undefined;

  function update(): void {
    if (settings.getState().keepAwake && isSounding(transport.state.getState())) {
      release ??= wakeLock.hold();
    } else {
      release?.();
      release = undefined;
    }
  }

  transport.state.subscribe(update);
  settings.subscribe(update);
}

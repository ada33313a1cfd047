import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/lib/model/settings';
import { hasCue, isLonePattern } from '@/lib/timing/program';
import type { Notices } from '@/services/notices';
import type { Device, SessionEvent, Unsubscribe } from '@/services/ports';

import { isRunning, isSounding } from './playbackState';
import type { OpenMusic } from './openMusic';
import type { PracticeAids } from './practiceAids';
import type { Transport } from './transport';

export const INTERRUPTED = 'Playback interrupted';

interface Dependencies extends Pick<Device, 'clock' | 'session' | 'wakeLock'> {
  readonly transport: Transport;
  readonly openMusic: OpenMusic;
  readonly practice: PracticeAids;
  readonly settings: StoreApi<Settings>;
  readonly notices: Notices;
}

/** Calls, headphones and the lock screen. An interruption keeps the place and never resumes. */
export function obeySystem(dependencies: Dependencies): void {
  const { clock, session, transport, openMusic, practice, notices } = dependencies;

  function interrupt(): void {
    if (!isRunning(transport.state.getState())) return;
    transport.interrupt();
    notices.post({ tone: 'error', message: INTERRUPTED, topic: INTERRUPTED });
  }

  const reactions: Record<SessionEvent, () => void> = {
    interrupted: interrupt,
    headphonesPulled: transport.pause,
    remotePause: transport.pause,
    remotePlay: () => void openMusic.play(),
    remoteNext: practice.goOrSkip,
  };
  session.subscribe((event) => reactions[event]());
  clock.onStall(interrupt);
  transport.state.subscribe(({ interrupted }, before) => {
    if (before.interrupted && !interrupted) notices.withdraw(INTERRUPTED);
  });
}

export function keepSessionCurrent({ session, transport, settings }: Dependencies): void {
  transport.state.subscribe(({ program }) =>
    session.offerNext(!isLonePattern(program) || hasCue(program)),
  );
  settings.subscribe(({ mixWithOthers }, before) => {
    // At rest the setting waits for Play, since only Play may stop another app's music.
    if (mixWithOthers !== before.mixWithOthers && isRunning(transport.state.getState())) {
      session.setMixing(mixWithOthers);
    }
  });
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

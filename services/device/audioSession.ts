import { Platform } from 'react-native';
import {
  AudioManager,
  PlaybackNotificationManager as LockScreen,
  type AudioEventSubscription,
} from 'react-native-audio-api';

import type { AudioSession, SessionEvent, SessionRequest, Unsubscribe } from '@/services/ports';
import { createQueue } from '@/services/queue';

import { LINGER_SECONDS } from './audioOutput';

/** iOS stops a running output along with its session, so the output goes to rest first. */
const IOS_DEACTIVATION_DELAY_MS = (LINGER_SECONDS + 0.5) * 1000;

/** Android starts with no control, again after each hide(). iOS starts with all of these. */
const CONTROLS = [
  ['play', true],
  ['pause', true],
  ['nextTrack', false],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
] as const;

export function createAudioSession(): AudioSession {
  // iOS would run these calls side by side.
  const enqueue = createQueue();
  let active = false;
  let deactivation: ReturnType<typeof setTimeout> | undefined;

  /** For the lock screen and for tidying up: neither is a reason to delay or stop the music. */
  function attempt(call: () => Promise<void>): void {
    enqueue(call).catch(() => {});
  }

  function deactivate(): void {
    if (!active) return;
    active = false;
    AudioManager.observeAudioInterruptions(false);
    attempt(() => LockScreen.hide());
    if (Platform.OS === 'ios') {
      deactivation = setTimeout(
        () => attempt(() => AudioManager.setAudioSessionActivity(false)),
        IOS_DEACTIVATION_DELAY_MS,
      );
    }
  }

  return {
    async activate(request) {
      active = true;
      clearTimeout(deactivation);
      claimAudio(request);
      const activation = enqueue(() => AudioManager.setAudioSessionActivity(true));
      attempt(() => activation.then(() => showPlaying(request.title)));
      await activation;
    },
    pause() {
      // iOS ignores `state` and goes by the speed.
      if (active) attempt(() => LockScreen.show({ state: 'paused', speed: 0 }));
    },
    deactivate,
    // iOS goes on reporting route changes and remote commands after the session has ended.
    subscribe: (listener) => listen((event) => active && listener(event)),
  };
}

function claimAudio({ mixWithOthers }: SessionRequest): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: mixWithOthers ? ['mixWithOthers'] : [],
  });
  // On Android, to observe is to take the audio focus, which stops other players.
  AudioManager.observeAudioInterruptions(Platform.OS !== 'android' || !mixWithOthers);
}

/** Also starts Android's foreground service, which keeps the app alive behind a locked screen. */
async function showPlaying(title: string): Promise<void> {
  await LockScreen.show({ title, state: 'playing', speed: 1 });
  for (const [control, enabled] of CONTROLS) await LockScreen.enableControl(control, enabled);
}

function listen(report: (event: SessionEvent) => void): Unsubscribe {
  // In a browser, the system listeners return nothing.
  const subscriptions: (AudioEventSubscription | undefined)[] = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') report('interrupted');
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') report('headphonesPulled');
    }),
    LockScreen.addEventListener('playbackNotificationPlay', () => report('remotePlay')),
    LockScreen.addEventListener('playbackNotificationPause', () => report('remotePause')),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}

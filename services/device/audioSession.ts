import { Platform } from 'react-native';
import {
  AudioManager,
  PlaybackNotificationManager as LockScreen,
  type AudioEventSubscription,
} from 'react-native-audio-api';

import { createQueue } from '@/services/jobs';
import type { AudioSession, SessionEvent, Unsubscribe } from '@/services/ports';

import { LINGER_SECONDS } from './audioOutput';

/** iOS stops a running output along with its session, so the output goes to rest first. */
const IOS_DEACTIVATION_DELAY_MS = (LINGER_SECONDS + 0.5) * 1000;

/** iOS starts with these switched on. */
const UNUSED_CONTROLS = ['previousTrack', 'skipForward', 'skipBackward', 'seekTo'] as const;

/** From Android 13 on, the system draws the buttons. The library's own, before it, do nothing. */
const FIRST_ANDROID_API_WITH_CONTROLS = 33;

export function createAudioSession(): AudioSession {
  // iOS would run these calls side by side.
  const enqueue = createQueue();
  let active = false;
  let offersNext = false;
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
    async activate({ title, mixWithOthers }) {
      active = true;
      clearTimeout(deactivation);
      claimAudio(mixWithOthers);
      const activation = enqueue(() => AudioManager.setAudioSessionActivity(true));
      attempt(() => activation.then(() => showPlaying(title, offersNext)));
      await activation;
    },
    setMixing: claimAudio,
    offerNext(offered) {
      if (offered === offersNext) return;
      offersNext = offered;
      if (active) attempt(() => showControls(offered));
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

function claimAudio(mixWithOthers: boolean): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: mixWithOthers ? ['mixWithOthers'] : [],
  });
  // On Android, to observe is to take the audio focus, which stops other players.
  AudioManager.observeAudioInterruptions(Platform.OS !== 'android' || !mixWithOthers);
}

/** Also starts Android's foreground service, which keeps the app alive behind a locked screen. */
async function showPlaying(title: string, offersNext: boolean): Promise<void> {
  await LockScreen.show({ title, state: 'playing', speed: 1 });
  await showControls(offersNext);
}

/** Android starts with no control, and again after each hide(). */
async function showControls(offersNext: boolean): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_API_WITH_CONTROLS) return;
  await LockScreen.enableControl('play', true);
  await LockScreen.enableControl('pause', true);
  await LockScreen.enableControl('nextTrack', offersNext);
  for (const control of UNUSED_CONTROLS) await LockScreen.enableControl(control, false);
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
    LockScreen.addEventListener('playbackNotificationNextTrack', () => report('remoteNext')),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}

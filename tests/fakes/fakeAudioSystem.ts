const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

/** react-native-audio-api's session and lock screen, as its Kotlin, Objective-C and web code act. */
export function fakeAudioSystem(os) {
  const listeners = new Set();

  function addListener(name, callback) {
    const listener = { name, callback };
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  async function show({ title = system.lockScreen?.title, state, speed }) {
    if (system.refusesLockScreen) throw new Error('Failed to show notification');
    system.controls ??= new Set(os === 'ios' ? IOS_DEFAULT_CONTROLS : []);
    const shown = os === 'ios' ? ['paused', 'playing'][speed] : state;
    system.lockScreen = { title, state: shown ?? system.lockScreen?.state ?? 'paused' };
  }

  const system = {
    options: undefined,
    sessionActive: false,
    /** On Android, this is holding the audio focus. */
    observing: false,
    lockScreen: undefined,
    controls: undefined,
    refusesSession: false,
    refusesLockScreen: false,

    emit(name, event = {}) {
      if (name === 'interruption' && !system.observing) return;
      listeners.forEach((listener) => listener.name === name && listener.callback(event));
    },

    AudioManager: {
      setAudioSessionOptions: (options) => void (system.options = options),
      observeAudioInterruptions: (enabled) => void (system.observing = enabled),
      async setAudioSessionActivity(active) {
        if (system.refusesSession) throw new Error('Failed to set audio session active state');
        system.sessionActive = active && os === 'ios';
      },
      addSystemEventListener: os === 'web' ? () => undefined : addListener,
    },
    PlaybackNotificationManager: {
      show,
      async enableControl(control, enabled) {
        await show({});
        if (enabled) system.controls.add(control);
        else system.controls.delete(control);
      },
      async hide() {
        if (os === 'ios' && !system.controls) throw new Error('Failed to hide notification');
        if (os === 'android') system.controls = undefined;
        system.lockScreen = undefined;
      },
      addEventListener: addListener,
    },
  };
  return system;
}

import { Platform } from 'react-native';

import type { TimedClick } from '@/lib/sound/mixer';
import type { Samples } from '@/lib/sound/waves';
import { seconds } from '@/lib/timing/units';
import type { AudioClock } from '@/services/ports';

import { LINGER_SECONDS, openAudioOutput, type AudioOutput } from './audioOutput';
import { createClickTrack, type ClickTrack } from './clickTrack';
import { createSampleLoader } from './samples';
import { watchForStall, type StallWatch } from './stallWatch';

const START_TIMEOUT_MS = 4000;
const START_TRIES = 2;

/** Keeps one output for as long as it works. Each new one counts time from zero. */
export function createAudioClock(loadSamples = createSampleLoader()): AudioClock {
  // When headphones come or go, Android starts a suspended output, and nothing can suspend it again.
  const closesAtRest = Platform.OS === 'android';
  const stallListeners = new Set<() => void>();
  let output: AudioOutput | undefined;
  let track: ClickTrack | undefined;
  let watch: StallWatch | undefined;
  let waking: Promise<void> | undefined;
  let inUse = false;
  let queued: TimedClick[] = [];
  let volume = 1;
  let stoppedAt = seconds(0);

  // A failure is ignored here: the first start loads them again, and reports its own.
  loadSamples()
    .then(standBy)
    .catch(() => {});

  /** Opens the output ahead of the first Play. At rest it renders nothing and takes no audio focus. */
  function standBy(loaded: Samples): void {
    if (output || inUse || closesAtRest) return;
    output = openAudioOutput();
    output.rest();
    track = createClickTrack(output, loaded);
  }

  /** An output that refuses to start never will, but a new one may. */
  async function wakeOrReplace(triesLeft: number): Promise<AudioOutput> {
    const opened = (output ??= openAudioOutput());
    try {
      await opened.wake();
      return opened;
    } catch (error) {
      if (triesLeft === 1 || output !== opened) throw error;
      closeOutput();
      return wakeOrReplace(triesLeft - 1);
    }
  }

  async function wakeOutput(): Promise<void> {
    watch?.stop();
    try {
      const samples = loadSamples();
      const [loaded, opened] = await inTime(Promise.all([samples, wakeOrReplace(START_TRIES)]));
      track ??= createClickTrack(opened, loaded);
      watch = watchForStall(opened.now, giveUp);
      opened.setVolume(volume);
      if (!inUse) restSoon();
    } catch (error) {
      closeOutput();
      throw error;
    }
  }

  /** The stall watch runs until then, since a stalled output would never ring this alarm. */
  function restSoon(): void {
    if (!output || !track) return;
    output.setAlarm(Math.max(output.now() + LINGER_SECONDS, track.endTime()), () => {
      watch?.stop();
      if (closesAtRest) closeOutput();
      else output?.rest();
    });
  }

  function closeOutput(): void {
    watch?.stop();
    stoppedAt = output?.now() ?? stoppedAt;
    output?.close();
    output = undefined;
    track = undefined;
  }

  function giveUp(): void {
    closeOutput();
    if (inUse) stallListeners.forEach((listener) => listener());
  }

  return {
    async start() {
      const wasInUse = inUse;
      inUse = true;
      // Android stops timers behind a locked screen, so the watch may not have seen a stall yet.
      if (watch?.isBehind()) closeOutput();
      if (!waking && output?.isRunning()) {
        if (!wasInUse) output.clearAlarm();
        output.setVolume(volume);
        return;
      }
      waking ??= wakeOutput().finally(() => (waking = undefined));
      await waking;
    },
    now: () => output?.now() ?? stoppedAt,
    playAt: (voice, time, gain) => void queued.push({ voice, time, gain }),
    flush() {
      track?.add(queued);
      queued = [];
    },
    flushWhole() {
      const clicks = queued.splice(0);
      return !track || track.addWhole(clicks);
    },
    revokeFrom(time) {
      // Check for a stall now: the edits of a drag would overfill a stalled engine's queue and hang it.
      watch?.look();
      queued = queued.filter((click) => click.time < time);
      track?.revokeFrom(time);
    },
    wakeAt(time, wake) {
      if (!inUse || waking) return;
      output?.setAlarm(time, () => {
        try {
          wake();
        } catch (error) {
          // Phones swallow the error, and no further wake-up would come.
          giveUp();
          throw error;
        }
      });
    },
    silence() {
      queued = [];
      track?.silence();
      // Only in play is the alarm the scheduler's. Otherwise it wakes or rests the output, and must stay.
      if (inUse && !waking) output?.clearAlarm();
    },
    release() {
      if (inUse && !waking) restSoon();
      inUse = false;
    },
    setVolume(level) {
      volume = level;
      // An output at rest is given its volume at the next start.
      if (output?.isRunning()) output.glideToVolume(volume);
    },
    onStall(listener) {
      stallListeners.add(listener);
      return () => stallListeners.delete(listener);
    },
  };
}

function inTime<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The audio output did not start'));
    const timer = setTimeout(fail, START_TIMEOUT_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

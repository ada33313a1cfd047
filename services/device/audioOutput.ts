import { AudioContext, type AudioBuffer, type AudioBufferSourceNode } from 'react-native-audio-api';

import { seconds, type Seconds } from '@/lib/timing/units';
import { createQueue } from '@/services/jobs';

/** The engine renders this many frames at a time. */
export const QUANTUM = 128;

/**
 * How long an unused output keeps running. It outlasts the scheduler's reserve, because a phone
 * frees a cancelled source only when the clock reaches its start.
 */
export const LINGER_SECONDS = 3;

/**
 * Added to a frame's time, since phones round a time down to a frame. Chromium rounds up, but
 * ignores so small a part of one.
 */
const ROUNDING_MARGIN = 1e-4;

const VOLUME_GLIDE_SECONDS = 0.01;

export interface Playing {
  /** Exact only a quantum or more after the start: any sooner, a phone plays one frame too many. */
  stopAt(frame: number): void;
  cancel(): void;
}

/** One audio context, addressed in frames. */
export interface AudioOutput {
  readonly sampleRate: number;
  /** The time of `nextFrame`. */
  now(): Seconds;
  /** The first frame that can still be changed. The quantum before it may be in the making. */
  nextFrame(): number;
  isRunning(): boolean;
  /** Resolves once the engine has rendered something. */
  wake(): Promise<void>;
  rest(): void;
  close(): void;
  /** Plays what `fill` writes, from exactly frame `from`. Plays nothing if that is too late. */
  play(from: number, length: number, fill: (frames: Float32Array) => void): Playing | undefined;
  /** Rings from an audio event, as Android stops timers when locked. Replaces the last alarm. */
  setAlarm(time: number, ring: () => void): void;
  clearAlarm(): void;
  setVolume(volume: number): void;
  glideToVolume(volume: number): void;
}

export function openAudioOutput(): AudioOutput {
  const context = new AudioContext();
  const { sampleRate } = context;
  const master = context.createGain();
  master.connect(context.destination);
  const silentFrame = context.createBuffer(1, 1, sampleRate);
  // Phones run suspend() and resume() on a pool of threads, in either order.
  const enqueue = createQueue();

  let awake = false;
  /** Held here, since a phone drops the listener of a node that was collected. */
  let alarm: AudioBufferSourceNode | undefined;

  const timeOf = (frame: number): number => (frame + ROUNDING_MARGIN) / sampleRate;
  const nextFrame = (): number => Math.round(context.currentTime * sampleRate) + QUANTUM;

  function sourceOf(buffer: AudioBuffer): AudioBufferSourceNode {
    const source = context.createBufferSource();
    source.buffer = buffer;
    // Silent alarms are connected too: a phone applies volume changes only while a source feeds the gain.
    source.connect(master);
    return source;
  }

  function play(
    from: number,
    length: number,
    fill: (frames: Float32Array) => void,
  ): Playing | undefined {
    const buffer = context.createBuffer(1, length, sampleRate);
    fill(buffer.getChannelData(0));
    const source = sourceOf(buffer);
    // Never disconnect(): a phone frees a started source only once it has ended.
    const cancel = (): void => source.stop(0);

    // A start that is past plays at once, which would move all of the buffer. The clock can move
    // between any two lines, so it is read on both sides.
    if (from < nextFrame()) return undefined;
    source.start(timeOf(from));
    if (from < nextFrame()) {
      cancel();
      return undefined;
    }
    return { cancel, stopAt: (frame) => source.stop(timeOf(frame)) };
  }

  function setAlarm(time: number, ring: () => void): void {
    clearAlarm();
    alarm = sourceOf(silentFrame);
    alarm.onEnded = () => {
      clearAlarm();
      ring();
    };
    alarm.start(time);
  }

  function clearAlarm(): void {
    if (!alarm) return;
    alarm.onEnded = null;
    alarm.stop(0);
    alarm = undefined;
  }

  /** Cancels the changes that are still queued, since a phone queues 64 and drops any more. */
  function glideToVolume(volume: number): void {
    const { currentTime } = context;
    // While the music waits for Go, nothing else feeds the gain.
    if (!alarm) setAlarm(currentTime + 1, () => {});
    master.gain.cancelScheduledValues(currentTime);
    master.gain.setTargetAtTime(volume, currentTime, VOLUME_GLIDE_SECONDS);
  }

  /** Resolves to the clock's time before it was resumed. */
  async function resume(): Promise<number> {
    const { currentTime } = context;
    await context.resume();
    return currentTime;
  }

  return {
    sampleRate,
    now: () => seconds(nextFrame() / sampleRate),
    nextFrame,
    isRunning: () => awake && context.state === 'running',
    async wake() {
      awake = false;
      clearAlarm();
      const restedAt = await enqueue(resume);
      if (context.currentTime === restedAt)
        await new Promise<void>((ring) => setAlarm(restedAt, ring));
      awake = true;
    },
    rest() {
      awake = false;
      // An output that cannot be suspended or closed has stopped by itself.
      enqueue(() => context.suspend()).catch(() => {});
    },
    close() {
      awake = false;
      clearAlarm();
      context.close().catch(() => {});
    },
    play,
    setAlarm,
    clearAlarm,
    setVolume: (volume) => void master.gain.setValueAtTime(volume, context.currentTime),
    glideToVolume,
  };
}

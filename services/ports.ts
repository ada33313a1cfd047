import type { Mint } from '@/lib/model/record';
import type { Voice } from '@/lib/sound/voices';
import type { Samples } from '@/lib/sound/waves';
import type { Seconds } from '@/lib/timing/units';

export type Unsubscribe = () => void;

/** The audio output and its clock. Every time is on that clock. */
export interface AudioClock {
  /** Resolves once the output runs and its clock moves. Rejects if it cannot start. */
  start(): Promise<void>;
  now(): Seconds;
  /** Queues a click. Times never go backwards, except to a time that was revoked. */
  playAt(voice: Voice, time: Seconds, gain: number): void;
  /** Hands the queued clicks to the output. One that is overdue is skipped, never played late. */
  flush(): void;
  /** Hands over all of the queued clicks or, if the first is overdue, none. Says which it did. */
  flushWhole(): boolean;
  /** Takes back the clicks at `time` or later. Earlier ones sound whole. */
  revokeFrom(time: Seconds): void;
  /** Calls back from an audio event, which outlives JavaScript timers. Replaces the last wake-up. */
  wakeAt(time: Seconds, wake: () => void): void;
  /** Cuts all sound at once and cancels the wake-up. */
  silence(): void;
  /** Lets what was handed over ring out, then rests the output unless `start` comes first. */
  release(): void;
  setVolume(volume: number): void;
  /** Reports a clock that stands still between `start` and `release`. */
  onStall(listener: () => void): Unsubscribe;
}

export type SessionEvent =
  'interrupted' | 'headphonesPulled' | 'remotePlay' | 'remotePause' | 'remoteNext';

interface SessionRequest {
  /** Shown on the lock screen. */
  readonly title: string;
  readonly mixWithOthers: boolean;
}

/** The app's standing with the system: audio focus, background sound and lock-screen controls. */
export interface AudioSession {
  /** Called at each Play, before the clock starts. Rejects if the system refuses. */
  activate(request: SessionRequest): Promise<void>;
  /** Changes `mixWithOthers` for music that is already playing. */
  setMixing(mixWithOthers: boolean): void;
  /** Sets whether the lock screen and a headset have Next, now and at each Play to come. */
  offerNext(offered: boolean): void;
  /** Leaves the lock screen offering Play. */
  pause(): void;
  /** Gives up focus and the lock-screen controls. */
  deactivate(): void;
  subscribe(listener: (event: SessionEvent) => void): Unsubscribe;
}

export interface FrameLoop {
  /**
   * Calls back before each frame is drawn, while the app is on screen. `onFrame` can return a
   * number of seconds, and is then next called once they have passed.
   */
  run(onFrame: () => number | void): Unsubscribe;
}

export type HapticStrength = 'firm' | 'light';

export interface Haptics {
  /** Does nothing on a device without haptics. */
  vibrate(strength: HapticStrength): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  hold(): Unsubscribe;
}

export interface AppLife {
  /** Calls back at the last moment that the app can count on, since it may be ended unseen. */
  onLeavingScreen(listener: () => void): void;
}

export type StoredEntry = readonly [key: string, value: string];

export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** Leaves out keys that hold nothing. */
  multiGet(keys: readonly string[]): Promise<readonly StoredEntry[]>;
  /** Each value is written whole, but only Android makes the entries one transaction. */
  multiSet(entries: readonly StoredEntry[]): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface PickedFile {
  readonly name: string;
  /** In bytes. It is known before any of them is read. */
  readonly size: number;
  bytes(): Promise<Uint8Array>;
}

/** Resolves to whether the file is whole. `append` copies the bytes, or throws for want of room. */
type WriteFile = (append: (bytes: Uint8Array<ArrayBuffer>) => void) => Promise<boolean>;

export interface FileExchange {
  /**
   * Opens the share sheet, or downloads the file in a browser. Nothing is left of a file that was
   * not written whole.
   */
  share(fileName: string, mimeType: string, write: WriteFile): Promise<void>;
  /** Resolves to nothing if the user cancels. */
  pick(): Promise<PickedFile | undefined>;
}

/** All that the app needs from the world outside it. An entry point hands it in. */
export interface Device {
  readonly clock: AudioClock;
  readonly session: AudioSession;
  readonly frames: FrameLoop;
  readonly haptics: Haptics;
  readonly wakeLock: WakeLock;
  readonly appLife: AppLife;
  readonly storage: KeyValueStore;
  readonly files: FileExchange;
  readonly mint: Mint;
  readonly loadSamples: () => Promise<Samples>;
}

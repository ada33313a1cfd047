import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudibleAccent, Sound } from '@/lib/model/beat';
import type { Settings } from '@/lib/model/settings';
import { firstBar, trainingAfterRun, withCountIn } from '@/lib/timing/bar';
import type { BarRef } from '@/lib/timing/barNumbers';
import {
  beatToResume,
  downbeatOf,
  holdsForGo,
  nextBeat,
  type BarBeat,
  type TimedBeat,
} from '@/lib/timing/beat';
import { skipFrom } from '@/lib/timing/cursor';
import { AS_WRITTEN, type Performance } from '@/lib/timing/practice';
import { EMPTY_PROGRAM, type Program } from '@/lib/timing/program';
import { seconds, type Seconds } from '@/lib/timing/units';
import type { AudioClock } from '@/services/ports';

import { playOneClick, type Output } from './output';
import { cueAt, isRunning, restingState, soundingState, type PlaybackState } from './playbackState';
import { startScheduler, type Scheduler } from './scheduler';

/** A second Go this soon is a bounce of the pedal or the thumb. */
const DOUBLE_PRESS = 0.35;

export interface Transport {
  readonly state: StoreApi<PlaybackState>;
  /** `title` is for the lock screen. */
  play(title: string): Promise<void>;
  pause(): void;
  /** Pauses on the system's behalf. */
  interrupt(): void;
  stop(): void;
  /** Changes the music or how it is played, whether or not it is sounding. */
  change(changes: Partial<Performance>): void;
  /** Takes a program that sounds as the present one does, so nothing is planned again. */
  rename(program: Program): void;
  /** Both leave the current step at its next bar line, or at once while paused or counting in. */
  skip(): void;
  jump(to: BarRef): void;
  /** Lets go of the fermata or the section that waits. Does nothing if none does. */
  go(): void;
  /** The time of the sound that is reaching the ear, which Bluetooth holds back. */
  heardNow(): Seconds;
  /** The beat that is heard, or that Play would begin with. */
  currentBeat(): BarBeat | undefined;
  /** The beat at `time`, or the nearest. Undefined unless music is sounding. */
  beatAt(time: Seconds): TimedBeat | undefined;
  /** As `beatAt`, and the state moves on to that beat's grid. */
  follow(time: Seconds): TimedBeat | undefined;
  /** Lets one click be heard, unless music is sounding. */
  audition(sound: Sound, accent: AudibleAccent): Promise<void>;
}

interface Dependencies {
  readonly clock: AudioClock;
  readonly output: Output;
  readonly settings: StoreApi<Settings>;
}

export function createTransport({ clock, output, settings }: Dependencies): Transport {
  const { soundByAccent } = settings.getState();
  let performance: Performance = { program: EMPTY_PROGRAM, practice: AS_WRITTEN, soundByAccent };
  let starting = false;
  let interrupted = false;
  let run: { readonly scheduler: Scheduler; shown: TimedBeat } | undefined;
  let pausedAt: BarBeat | undefined;
  let lastGo = -Infinity;
  const state = createStore(currentState);

  const delay = (): number => settings.getState().lightDelayMs / 1000;
  const heardNow = (): Seconds => seconds(clock.now() - delay());

  function startingBeat(): BarBeat | undefined {
    return pausedAt ? beatToResume(pausedAt, performance) : downbeatOf(firstBar(performance));
  }

  /** No frames are drawn behind a locked screen, so the beat that is shown can lag. */
  function heardBeat(): TimedBeat | undefined {
    return run?.scheduler.beatAt(seconds(Math.max(heardNow(), run.shown.start)));
  }

  function currentState(): PlaybackState {
    if (run) return soundingState(run.shown, run.scheduler, performance, clock.now());
    const status = starting ? 'starting' : pausedAt ? 'paused' : 'idle';
    return restingState(status, startingBeat(), performance, interrupted);
  }

  function publish(): void {
    state.setState(currentState());
  }

  function runFrom(beat: BarBeat | undefined): void {
    if (!beat) return rest(undefined);
    clock.silence();
    const scheduler = startScheduler(clock, beat, performance, endRun);
    run = { scheduler, shown: scheduler.beatAt(clock.now()) };
    publish();
  }

  function countInAndRun(): void {
    const beat = startingBeat();
    const { countInBars } = settings.getState();
    const counted = beat && countInBars > 0 && withCountIn(beat.bar, countInBars, performance);
    runFrom(counted ? downbeatOf(counted) : beat);
  }

  /** A run that ends on a fermata leaves the output open, so that Go can start the next at once. */
  function endRun(last: TimedBeat): void {
    if (!holdsForGo(last)) clock.wakeAt(seconds(clock.now() + delay()), () => finish(last));
  }

  function finish({ bar }: TimedBeat): void {
    performance = { ...performance, speedTraining: trainingAfterRun(bar, performance) };
    rest(undefined);
  }

  /** Pauses at `beat`, or rewinds if there is nothing to go on with. */
  function rest(beat: BarBeat | undefined): void {
    run = undefined;
    starting = false;
    lastGo = -Infinity;
    pausedAt = beat && beatToResume(beat, performance) && beat;
    if (pausedAt) {
      output.pause();
    } else {
      output.close();
      performance = { ...performance, skip: undefined, go: undefined };
    }
    publish();
  }

  function pause(): void {
    if (!isRunning(state.getState())) return;
    const heard = run?.scheduler.beatAt(heardNow());
    clock.silence();
    rest(heard ?? pausedAt);
  }

  function change(changes: Partial<Performance>): void {
    performance = { ...performance, ...changes };
    if (!performance.practice.speedTrainer) {
      performance = { ...performance, speedTraining: undefined };
    }
    if (run) run.scheduler.replan(performance);
    else if (pausedAt && !startingBeat()) return rest(undefined);
    publish();
  }

  /** Skips add up until the bar line. A jump takes the place of those before it. */
  function leave(beat: BarBeat | undefined, to?: BarRef): void {
    if (!run) pausedAt &&= startingBeat();
    const leaving = run ? beat : pausedAt;
    if (!leaving) return;
    const { cursor, countIn } = leaving.bar;
    const earlier = skipFrom(cursor, performance) ?? { visit: cursor.visit, steps: 0 };
    const skip = to
      ? { visit: cursor.visit, to, steps: 0 }
      : { ...earlier, steps: earlier.steps + 1 };
    if (!run || !countIn) return change({ skip });
    performance = { ...performance, skip };
    pausedAt = leaving;
    clock.silence();
    countInAndRun();
  }

  settings.subscribe((now, before) => {
    if (now.soundByAccent !== before.soundByAccent) change({ soundByAccent: now.soundByAccent });
  });

  return {
    state,
    change,
    rename(program) {
      performance = { ...performance, program };
      publish();
    },
    pause,
    heardNow,
    currentBeat: () => heardBeat() ?? startingBeat(),
    beatAt: (time) => run?.scheduler.beatAt(time),
    async play(title) {
      if (isRunning(state.getState()) || !startingBeat()) return;
      starting = true;
      interrupted = false;
      const opening = output.open(title, countInAndRun, () => rest(pausedAt));
      publish();
      await opening;
    },
    interrupt() {
      interrupted ||= isRunning(state.getState());
      pause();
    },
    stop() {
      if (state.getState().status === 'idle' && !interrupted) return;
      interrupted = false;
      clock.silence();
      rest(undefined);
    },
    // A skip means the step that is heard. A jump must also leave one that is about to begin.
    skip: () => leave(heardBeat()),
    jump: (to) => leave(run?.scheduler.lastCommitted(), to),
    go() {
      const heard = heardBeat();
      const cue = heard && cueAt(heard, performance);
      if (!cue || clock.now() - lastGo < DOUBLE_PRESS) return;
      lastGo = clock.now();
      if (cue === 'section') return change({ go: heard.bar.cursor.pass.sinceVisit });
      const next = nextBeat(heard, performance);
      if (next) runFrom(next);
      else finish(heard);
    },
    follow(time) {
      if (!run) return undefined;
      const before = run.shown;
      const beat = (run.shown = run.scheduler.beatAt(time));
      const inNewGrid = beat.bar !== before.bar || beat.part !== before.part;
      if (inNewGrid || (beat !== before && holdsForGo(beat))) publish();
      return beat;
    },
    async audition(sound, accent) {
      if (isRunning(state.getState())) return;
      const done = (): void => rest(pausedAt);
      const click = (): void => {
        playOneClick(clock, sound, accent);
        done();
      };
      await output.open('Aksak', click, done);
    },
  };
}

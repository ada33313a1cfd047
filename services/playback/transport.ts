import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudibleAccent, Sound } from '@/lib/model/beat';
import type { Settings } from '@/lib/model/settings';
import type { BarRef } from '@/lib/timing/barRefs';
import { downbeatOf, resumePlace, type Place } from '@/lib/timing/beats';
import { firstBar, withCountIn } from '@/lib/timing/nextBar';
import { AS_WRITTEN, type Performance } from '@/lib/timing/performance';
import { EMPTY_PROGRAM } from '@/lib/timing/program';
import type { TimedBeat } from '@/lib/timing/timeBeat';
import { seconds, type Seconds } from '@/lib/timing/units';
import type { AudioClock } from '@/services/ports';

import { playOneClick, type Output } from './output';
import { isRunning, restingOutlook, soundingOutlook, type PlaybackState } from './playbackState';
import { startScheduler, type Scheduler } from './scheduler';

export interface Transport {
  readonly state: StoreApi<PlaybackState>;
  /** `title` is for the lock screen. */
  play(title: string): Promise<void>;
  pause(): void;
  stop(): void;
  /** Changes the music or how it is played, whether or not it is sounding. */
  change(changes: Partial<Performance>): void;
  /** Leaves the current step at its next bar line, or at once while paused. */
  cue(to?: BarRef): void;
  /** The time of the sound that is reaching the ear, which Bluetooth holds back. */
  heardNow(): Seconds;
  /** The beat heard at `time`. The state moves on with it, grid by grid. */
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
  let run: { readonly scheduler: Scheduler; heard: TimedBeat } | undefined;
  let pausedAt: Place | undefined;
  const state = createStore(currentState);

  function startingPlace(): Place | undefined {
    return pausedAt ? resumePlace(pausedAt, performance) : downbeatOf(firstBar(performance));
  }

  function currentState(): PlaybackState {
    const { program, practice } = performance;
    if (!run) {
      const status = starting ? 'starting' : pausedAt ? 'paused' : 'idle';
      return { status, program, practice, ...restingOutlook(startingPlace(), performance) };
    }
    const status = run.heard.place.bar.countIn > 0 ? 'countIn' : 'playing';
    const next = run.scheduler.stepAfter(run.heard.place.bar);
    const outlook = soundingOutlook(run.heard, next, performance, clock.now());
    return { status, program, practice, ...outlook };
  }

  function publish(): void {
    state.setState(currentState());
  }

  function beginRun(): void {
    const place = startingPlace();
    const { countInBars } = settings.getState();
    const from = place && countInBars > 0 ? downbeatOf(withCountIn(place.bar, countInBars)) : place;
    if (!from) return rest(undefined);
    clock.silence();
    const scheduler = startScheduler(clock, from, performance, endOnceHeard);
    run = { scheduler, heard: scheduler.beatAt(clock.now()) };
    publish();
  }

  const delay = (): number => settings.getState().lightDelayMs / 1000;
  const heardNow = (): Seconds => seconds(clock.now() - delay());

  function endOnceHeard(): void {
    clock.wakeAt(seconds(clock.now() + delay()), () => rest(undefined));
  }

  /** Pauses at `place`, or rewinds if there is nothing to go on with. */
  function rest(place: Place | undefined): void {
    run = undefined;
    starting = false;
    pausedAt = place && resumePlace(place, performance) && place;
    if (pausedAt) {
      output.pause();
    } else {
      output.close();
      performance = { ...performance, cue: undefined };
    }
    publish();
  }

  function change(changes: Partial<Performance>): void {
    performance = { ...performance, ...changes };
    if (run) run.scheduler.replan(performance);
    else if (pausedAt && !startingPlace()) return rest(undefined);
    publish();
  }

  settings.subscribe((now, before) => {
    if (now.soundByAccent !== before.soundByAccent) change({ soundByAccent: now.soundByAccent });
  });

  return {
    state,
    change,
    heardNow,
    async play(title) {
      if (isRunning(state.getState()) || !startingPlace()) return;
      starting = true;
      const opening = output.open(title, beginRun, () => rest(pausedAt));
      publish();
      await opening;
    },
    pause() {
      if (!isRunning(state.getState())) return;
      const heard = run?.scheduler.beatAt(heardNow());
      clock.silence();
      rest(heard?.place ?? pausedAt);
    },
    stop() {
      if (state.getState().status === 'idle') return;
      clock.silence();
      rest(undefined);
    },
    cue(to) {
      if (!run) pausedAt &&= startingPlace();
      // A skip means the step that is heard. A jump must also leave one that is about to begin.
      const leaving = run ? (to ? run.scheduler.lastCommitted() : run.heard).place : pausedAt;
      if (leaving) change({ cue: { visit: leaving.bar.cursor.visit, to } });
    },
    follow(time) {
      if (!run) return undefined;
      const before = run.heard;
      run.heard = run.scheduler.beatAt(time);
      if (run.heard.place.grid !== before.place.grid) publish();
      return run.heard;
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

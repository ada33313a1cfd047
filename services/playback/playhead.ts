import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isSilent } from '@/lib/timing/bar';
import {
  gridHeard,
  holdsForGo,
  phaseAtTime,
  tempoHeard,
  timeAtPhase,
  type TimedBeat,
} from '@/lib/timing/beat';
import { eventsOf } from '@/lib/timing/events';
import { flightAt, type Flight, type Following } from '@/lib/timing/flight';
import { flurryFrom, lightsOf, type Flurry, type Light } from '@/lib/timing/lights';
import type { Tempo } from '@/lib/timing/tempo';
import { seconds, type Seconds } from '@/lib/timing/units';
import type { FrameLoop, Unsubscribe } from '@/services/ports';

import { isSounding } from './playbackState';
import type { Transport } from './transport';

/** Looking half a frame ahead lights each click in the frame nearest to it. */
export const HALF_FRAME = 1 / 120;

export interface PlayheadState {
  /** The beat that is sounding. */
  readonly beat?: TimedBeat;
  /** Nothing is lit before Play, or in a silent bar. It does not keep up with a flurry. */
  readonly light?: Light;
  readonly flurry?: Flurry;
  readonly flight?: Flight;
  /** The tempo that is heard, or that Play would begin at. It stands still through silent bars. */
  readonly tempo?: Tempo;
}

interface Dependencies {
  readonly frames: FrameLoop;
  readonly transport: Transport;
  /** Called in the first frame of each beat that is seen. */
  readonly onBeat: (beat: TimedBeat, time: Seconds, following: Following) => void;
}

/** Follows the audio clock while music sounds, and sleeps from one light to the next. */
export function createPlayhead(dependencies: Dependencies): StoreApi<PlayheadState> {
  const { frames, transport, onBeat } = dependencies;
  const state = createStore(atRest);
  let stopFrames: Unsubscribe | undefined;
  let movingOn = false;
  let lights: readonly Light[] = [];

  function atRest(): PlayheadState {
    const { status, practice } = transport.state.getState();
    const beat = transport.currentBeat();
    const tempo = beat && tempoHeard(beat, practice);
    if (!beat || status !== 'paused') return { tempo };
    const grid = gridHeard(beat, practice);
    const events = eventsOf(grid, beat.index, beat.bar.cursor.beatsBefore + beat.inBar, 'silent');
    return { light: lightsOf(beat, grid, events)[0], tempo };
  }

  function following(beat: TimedBeat): TimedBeat | undefined {
    const next = transport.beatAt(beat.end);
    return next === beat ? undefined : next;
  }

  /** Returns the seconds until there is something new to draw. */
  function draw(): number {
    const time = seconds(transport.heardNow() + HALF_FRAME);
    movingOn = true;
    const beat = transport.follow(time);
    movingOn = false;
    if (!beat || (time >= beat.end && !holdsForGo(beat))) return Infinity;
    if (time < beat.start) return beat.start - time;

    const shown = state.getState();
    let { flurry } = shown;
    if (beat !== shown.beat) {
      lights = lightsOf(beat, beat.grid, beat.events);
      if (!flurry?.beats.includes(beat)) flurry = flurryFrom(beat, following);
      onBeat(beat, time, following);
    }
    const lit = lights.findLastIndex(({ phase }) => phase <= phaseAtTime(beat, time));
    const flight = flightAt(beat, shown.flight, following);
    const tempo = isSilent(beat.bar) ? shown.tempo : beat.tempo;
    const now = { beat, light: lights[lit], flurry, flight, tempo };
    if (!shallow<PlayheadState>(now, shown)) state.setState(now);
    const next = flurry ? undefined : lights[lit + 1];
    return time < beat.end ? timeAtPhase(beat, next?.phase ?? 1) - time : Infinity;
  }

  // Any change from outside ends the sleep, since it may have changed what comes next.
  transport.state.subscribe((playback) => {
    if (movingOn) return;
    stopFrames?.();
    stopFrames = isSounding(playback) ? frames.run(draw) : undefined;
    if (!stopFrames) state.setState(atRest(), true);
  });

  return state;
}

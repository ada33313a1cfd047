import { createStore, type StoreApi } from 'zustand/vanilla';

import { isSilent } from '@/lib/timing/bar';
import {
  gridHeard,
  phaseAtTime,
  tempoHeard,
  type BarBeat,
  type TimedBeat,
} from '@/lib/timing/beat';
import { eventsOf, type BeatEvent } from '@/lib/timing/events';
import type { Tempo } from '@/lib/timing/tempo';
import { seconds, type Seconds } from '@/lib/timing/units';
import type { FrameLoop, Unsubscribe } from '@/services/ports';

import { isSounding } from './playbackState';
import type { Transport } from './transport';

/** Looking half a frame ahead lights each click in the frame nearest to it. */
const HALF_FRAME = 1 / 120;

export interface Light {
  /** The grid that is lit. A lone pattern's step has the pattern's id. */
  readonly stepId: string;
  readonly part: number;
  readonly cell: number;
  readonly subdivision: number;
  /** The lit hit of each layer. */
  readonly hits: readonly number[];
}

export interface PlayheadState {
  /** The beat that is sounding. */
  readonly beat: TimedBeat | undefined;
  /** Nothing is lit before Play, or in a silent bar. */
  readonly light: Light | undefined;
  /** The tempo that is heard, or that Play would begin at. It stands still through silent bars. */
  readonly tempo: Tempo | undefined;
}

interface Dependencies {
  readonly frames: FrameLoop;
  readonly transport: Transport;
  /** Called in the first frame of each beat that is seen. */
  readonly onBeat: (beat: TimedBeat, time: Seconds) => void;
}

/** Reads the audio clock once a frame, and only while music sounds. */
export function createPlayhead(dependencies: Dependencies): StoreApi<PlayheadState> {
  const { frames, transport, onBeat } = dependencies;
  const state = createStore(atRest);
  let stopFrames: Unsubscribe | undefined;
  let latestEvent: BeatEvent | undefined;

  function atRest(): PlayheadState {
    const { status, practice } = transport.state.getState();
    const beat = transport.currentBeat();
    const tempo = beat && tempoHeard(beat, practice);
    if (!beat || status !== 'paused') return { beat: undefined, light: undefined, tempo };
    const count = beat.bar.cursor.beatsBefore + beat.inBar;
    const events = eventsOf(gridHeard(beat, practice), beat.index, count, 'silent');
    return { beat: undefined, light: lightAt(beat, events, 0), tempo };
  }

  function draw(): void {
    const time = seconds(transport.heardNow() + HALF_FRAME);
    const beat = transport.follow(time);
    if (!beat || time < beat.start || time >= beat.end) return;
    const shown = state.getState();
    const phase = phaseAtTime(beat, time);
    const event = beat.events.findLast((candidate) => candidate.phase <= phase);
    const silent = isSilent(beat.bar);
    if (beat !== shown.beat) onBeat(beat, time);
    else if (event === latestEvent || silent) return;
    latestEvent = event;
    const light = lightAt(beat, beat.events, phase);
    state.setState({ beat, light, tempo: silent ? shown.tempo : beat.tempo }, true);
  }

  transport.state.subscribe((playback) => {
    if (isSounding(playback)) {
      stopFrames ??= frames.run(draw);
    } else {
      stopFrames?.();
      stopFrames = undefined;
      state.setState(atRest());
    }
  });

  return state;
}

function lightAt(
  { bar, part }: BarBeat,
  events: readonly BeatEvent[],
  phase: number,
): Light | undefined {
  if (isSilent(bar)) return undefined;
  const hits: number[] = [];
  let [cell, subdivision] = [0, 0];
  for (const event of events) {
    if (event.phase > phase) break;
    if (event.layer === undefined) ({ cell, subdivision } = event);
    else hits[event.layer] = event.cell;
  }
  return { stepId: bar.cursor.step.id, part, cell, subdivision, hits };
}

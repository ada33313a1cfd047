import { createStore, type StoreApi } from 'zustand/vanilla';

import { tempoOf, type Place } from '@/lib/timing/beats';
import { pulseAt } from '@/lib/timing/layers';
import { phaseAtTime, type TimedBeat } from '@/lib/timing/timeBeat';
import { seconds, type Bpm, type Seconds } from '@/lib/timing/units';
import type { FrameLoop, Unsubscribe } from '@/services/ports';

import { isSounding, type PlaybackState } from './playbackState';
import type { Transport } from './transport';

/** Looking half a frame ahead lights each click in the frame nearest to it. */
const HALF_FRAME = 1 / 120;

export interface Light {
  readonly place: Place;
  readonly subdivision: number;
  /** The lit pulse of each layer. */
  readonly pulses: readonly number[];
}

export interface PlayheadState {
  /** Nothing is lit before Play, or in a silent bar. */
  readonly light: Light | undefined;
  /** The tempo that is heard, or that Play would begin at. */
  readonly tempo: Bpm | undefined;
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
  const state = createStore(() => atRest(transport.state.getState()));
  let stopFrames: Unsubscribe | undefined;
  let seen: TimedBeat | undefined;

  function draw(): void {
    const time = seconds(transport.heardNow() + HALF_FRAME);
    const beat = transport.follow(time);
    if (!beat || time < beat.start || time >= beat.end) return;
    const light = lightAt(beat.place, phaseAtTime(beat, time));
    if (beat !== seen) onBeat(beat, time);
    else if (isSamePulse(light, state.getState().light)) return;
    seen = beat;
    state.setState({ light, tempo: beat.tempo }, true);
  }

  transport.state.subscribe((playback) => {
    if (isSounding(playback)) {
      stopFrames ??= frames.run(draw);
    } else {
      stopFrames?.();
      stopFrames = undefined;
      state.setState(atRest(playback));
    }
  });

  return state;
}

function atRest({ status, place, practice }: PlaybackState): PlayheadState {
  return {
    light: place && status === 'paused' ? lightAt(place, 0) : undefined,
    tempo: place && tempoOf(place, practice),
  };
}

function lightAt(place: Place, phase: number): Light | undefined {
  if (place.bar.silent) return undefined;
  return {
    place,
    subdivision: Math.floor(phase * place.beat.subdivisions),
    pulses: place.grid.pattern.layers?.map((layer) => pulseAt(place, layer, phase)) ?? [],
  };
}

function isSamePulse(one: Light | undefined, other: Light | undefined): boolean {
  if (!one || !other) return one === other;
  return (
    one.subdivision === other.subdivision &&
    one.pulses.every((pulse, layer) => pulse === other.pulses[layer])
  );
}

import {
  endOf,
  mixInto,
  ringingAt,
  runsWithin,
  strike,
  type TimedClick,
  type Stroke,
} from '@/lib/sound/mixer';
import { createInstrument, type Samples } from '@/lib/sound/waves';
import type { Seconds } from '@/lib/timing/units';

import { QUANTUM, type AudioOutput, type Playing } from './audioOutput';

/** Long enough to need few nodes, short enough that a slow phone hands the first over in time. */
const CHUNK_SECONDS = 1;

/** Strokes mixed into one buffer, tails and all, so a chunk may overlap the next. */
interface Chunk {
  readonly from: number;
  readonly to: number;
  readonly strokes: readonly Stroke[];
  readonly playing: Playing;
}

/** The clicks that an output has been handed. */
export interface ClickTrack {
  add(clicks: readonly TimedClick[]): void;
  /** False, with nothing added, if it is too late for the first. */
  addWhole(clicks: readonly TimedClick[]): boolean;
  revokeFrom(time: Seconds): void;
  silence(): void;
  /** When the last click will have rung out. */
  endTime(): number;
}

export function createClickTrack(output: AudioOutput, samples: Samples): ClickTrack {
  const { sampleRate } = output;
  const instrument = createInstrument(samples, sampleRate);
  let chunks: Chunk[] = [];

  /** Plays what the strokes sound between two frames. False if it was too late for that. */
  function play(strokes: readonly Stroke[], from: number, to: number): boolean {
    const playing = output.play(from, to - from, (mix) => mixInto(mix, from, strokes));
    if (playing) chunks.push({ from, to, strokes, playing });
    return playing !== undefined;
  }

  /** If the clock overtakes the mixing, the next try allows it more time. */
  function playDue(strokes: readonly Stroke[], allowance = 0): void {
    const earliest = output.nextFrame() + allowance;
    const due = strokes.filter((stroke) => stroke.start >= earliest);
    if (due[0] && !play(due, due[0].start, endOf(due))) playDue(due, 3 * allowance + QUANTUM);
  }

  /** Stops the chunk at its first revoked click. A new one takes over the tails that ring on. */
  function keepBefore(time: Seconds, chunk: Chunk): void {
    const kept = chunk.strokes.filter((stroke) => stroke.time < time);
    const revoked = chunk.strokes[kept.length];
    if (!revoked) {
      chunks.push(chunk);
      return;
    }

    const cut = revoked.start < chunk.from + QUANTUM ? chunk.from : revoked.start;
    if (cut === chunk.from) {
      chunk.playing.cancel();
    } else {
      chunk.playing.stopAt(cut);
      chunks.push({ ...chunk, to: cut, strokes: kept });
    }
    // Past the end of a chunk that was cut before, another already plays the tails.
    const tailsEnd = Math.min(endOf(kept), chunk.to);
    if (tailsEnd > cut) play(ringingAt(cut, kept), cut, tailsEnd);
  }

  /** A set, because a stroke whose tail was taken over is in two chunks. */
  function strokesRingingAt(frame: number): Set<Stroke> {
    return new Set(chunks.flatMap((chunk) => ringingAt(frame, chunk.strokes)));
  }

  function strokesOf(clicks: readonly TimedClick[]): Stroke[] {
    if (!clicks[0]) return [];
    const earlier = strokesRingingAt(Math.floor(clicks[0].time * sampleRate));
    return strike(clicks, [...earlier], instrument);
  }

  return {
    add(clicks) {
      const now = output.nextFrame();
      chunks = chunks.filter((chunk) => chunk.to > now);
      for (const run of runsWithin(CHUNK_SECONDS, strokesOf(clicks))) playDue(run);
    },
    addWhole(clicks) {
      const strokes = strokesOf(clicks);
      return !strokes[0] || play(strokes, strokes[0].start, endOf(strokes));
    },
    revokeFrom(time) {
      for (const chunk of chunks.splice(0)) keepBefore(time, chunk);
    },
    silence() {
      for (const chunk of chunks.splice(0)) chunk.playing.cancel();
    },
    endTime: () => Math.max(0, ...chunks.map((chunk) => chunk.to)) / sampleRate,
  };
}

import { lastIndexWhere, lastOf, mapEach, type NonEmpty } from '@/lib/lists';
import type { Grid } from '@/lib/model/grid';
import { BPM } from '@/lib/model/limits';
import type { Pattern } from '@/lib/model/pattern';
import { beatPulse, pulsesPerBeat, type Pulse } from '@/lib/model/pulse';
import { LINEAR, type TempoMark } from '@/lib/model/tempo';
import { clamp } from '@/lib/numbers';

import { rampOf, tempoAt, type Ramp } from './curves';
import { seconds, type Bpm, type Seconds } from './units';

/** All the music that one tempo mark governs. */
export interface Stretch {
  /** A steady tempo has two equal ends. */
  readonly ramp: Ramp;
  readonly pulse: Pulse | 'own';
  /** Its written length, which fermatas do not add to. */
  readonly pulses: number;
  /** The step that sets this tempo, by `mark` or else by its pattern. */
  readonly stepId?: string;
  readonly mark?: TempoMark;
  /** What a relative mark came to, if that lay outside the limits. */
  readonly clampedFrom?: number;
  /** The first of the latest unbroken run of ramps. A later `a tempo` returns to its start. */
  readonly firstRamp?: Stretch;
  /** If the mark is `a tempo`, the ramp whose start it returns to. */
  readonly returnsTo?: Stretch;
}

/** The part of a stretch that lies in one step. */
export interface Span {
  readonly stretch: Stretch;
  /** Where it begins, in beats from the start of the step. */
  readonly beat: number;
  /** How much of the stretch has passed by then. */
  readonly pulsesBefore: number;
}

/** A bar with the tempo of all its repeats. */
export interface Bars {
  readonly grids: NonEmpty<Grid | Pattern>;
  /** In one bar. */
  readonly beats: number;
  readonly repeats: number;
  readonly spans: NonEmpty<Span>;
  /** The spans are those of the patterns, and start again in each bar. */
  readonly atPatternTempo: boolean;
}

/** The tempo at one point of the music. */
export interface Tempo {
  readonly bpm: Bpm;
  readonly pulse: Pulse;
  readonly stretch: Stretch;
  /** Through the stretch, from 0 to 1. */
  readonly progress: number;
}

export function isPattern(grid: Grid | Pattern): grid is Pattern {
  return 'baseBpm' in grid;
}

export function isSteady({ ramp }: Stretch): boolean {
  return ramp.from === ramp.to;
}

export function steadyRamp(tempo: number): Ramp {
  return rampOf(tempo, tempo, LINEAR);
}

/** The note that a tempo counts in this grid. */
export function countedNote(grid: Grid | Pattern, pulse: Pulse | 'own' = 'own'): Pulse {
  if (pulse !== 'own') return pulse;
  return (isPattern(grid) && grid.pulse) || beatPulse(grid.beatUnit);
}

/** The written length from the start of a step to one of its beats. */
export function pulsesTo(
  beat: number,
  { grids, beats }: Pick<Bars, 'grids' | 'beats'>,
  pulse: Pulse | 'own',
): number {
  const wholeBars = Math.floor(beat / beats);
  let left = beat - wholeBars * beats;
  let pulses = 0;
  for (const grid of grids) {
    const inLastBar = Math.min(left, grid.beats.length);
    const passed = wholeBars * grid.beats.length + inLastBar;
    pulses += passed * pulsesPerBeat(grid.beatUnit, countedNote(grid, pulse));
    left -= inLastBar;
  }
  return pulses;
}

/** A carried tempo shifts both ends of the pattern's own ramp. */
export function patternRamp(pattern: Pattern, carried?: Bpm): Ramp {
  const start = pattern.rampEnabled ? pattern.rampStartBpm : pattern.baseBpm;
  const end = pattern.rampEnabled ? pattern.rampEndBpm : pattern.baseBpm;
  return carried === undefined
    ? rampOf(start, end, pattern)
    : rampOf(carried, clamp(carried + (end - start), BPM), pattern);
}

/** A bar at its patterns' own tempos. With carry, each sets out from the tempo reached. */
export function patternSpans(
  patterns: NonEmpty<Pattern>,
  carryTempo: boolean,
  reached: Bpm | undefined,
): NonEmpty<Span> {
  let [nextBeat, handedOn] = [0, reached];
  return mapEach(patterns, (pattern) => {
    const beat = nextBeat;
    const pulse = countedNote(pattern);
    const pulses = pattern.beats.length * pulsesPerBeat(pattern.beatUnit, pulse);
    const ramp = patternRamp(pattern, carryTempo ? handedOn : undefined);
    [nextBeat, handedOn] = [beat + pattern.beats.length, ramp.to];
    return { beat, pulsesBefore: 0, stretch: { ramp, pulse, pulses } };
  });
}

/** The tempo in one repeat, at a beat of the bar or between two. */
export function tempoOn(bars: Bars, repeat: number, beatInBar: number): Tempo {
  const beat = beatOfSpans(bars, repeat, beatInBar);
  const span = bars.spans[spanIndexAt(bars, beat)] ?? bars.spans[0];
  return tempoInSpan(bars, span, beat, gridAt(bars, beatInBar));
}

export function openingTempo(bars: Bars): Tempo {
  return tempoOn(bars, 0, 0);
}

/** The tempo reached at the last bar line. */
export function closingTempo(bars: Bars): Tempo {
  const end = beatOfSpans(bars, bars.repeats - 1, bars.beats);
  return tempoInSpan(bars, lastOf(bars.spans), end, lastOf(bars.grids));
}

/** Without its fermata or feel. A beat with marks inside it lasts the sum of its pieces. */
export function writtenLength(bars: Bars, repeat: number, beatInBar: number): Seconds {
  const grid = gridAt(bars, beatInBar);
  const start = beatOfSpans(bars, repeat, beatInBar);
  let length = 0;
  for (let from = start, index = spanIndexAt(bars, start); from < start + 1; index++) {
    const to = Math.min(start + 1, bars.spans[index + 1]?.beat ?? Infinity);
    const { bpm, pulse } = tempoInSpan(bars, bars.spans[index] ?? bars.spans[0], from, grid);
    length += ((to - from) * pulsesPerBeat(grid.beatUnit, pulse) * 60) / bpm;
    from = to;
  }
  return seconds(length);
}

function beatOfSpans({ atPatternTempo, beats }: Bars, repeat: number, beatInBar: number): number {
  return atPatternTempo ? beatInBar : repeat * beats + beatInBar;
}

function spanIndexAt({ spans }: Bars, beat: number): number {
  return lastIndexWhere(spans, (span) => span.beat <= beat);
}

function gridAt({ grids }: Bars, beatInBar: number): Grid | Pattern {
  let end = 0;
  return grids.find(({ beats }) => beatInBar < (end += beats.length)) ?? lastOf(grids);
}

function tempoInSpan(bars: Bars, span: Span, beat: number, grid: Grid | Pattern): Tempo {
  const { stretch } = span;
  const passed = pulsesTo(beat, bars, stretch.pulse) - pulsesTo(span.beat, bars, stretch.pulse);
  // A step under way keeps its repeats, so it can outlast a stretch that was cut meanwhile.
  const progress = Math.min(1, (span.pulsesBefore + passed) / stretch.pulses);
  const pulse = countedNote(grid, stretch.pulse);
  return { bpm: tempoAt(stretch.ramp, progress), pulse, stretch, progress };
}

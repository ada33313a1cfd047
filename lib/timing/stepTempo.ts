import { BPM } from '@/lib/model/limits';
import type { Pattern } from '@/lib/model/pattern';
import type { StepTempo } from '@/lib/model/sequence';
import { lastOf, mapEach, type NonEmpty } from '@/lib/lists';
import { clamp } from '@/lib/numbers';

import { rampOf, tempoAt, type Ramp } from './curves';
import { pulsesIn } from './pulse';
import type { Span } from './spans';
import type { Bpm } from './units';

/** A step with its patterns looked up and all that decides its tempo. */
export interface PlayableStep {
  readonly id: string;
  /** Its place in the list and the number of its first bar, both from 1. */
  readonly number: number;
  readonly firstBar: number;
  /** One pattern, or the parts of a long bar. */
  readonly parts: NonEmpty<Pattern>;
  readonly repeats: number;
  readonly carryTempo: boolean;
  /** The tempo that the step before handed over. */
  readonly carried?: Bpm;
  readonly span?: Span;
  /** Where the span sets out from when it names no start. */
  readonly spanStart?: Bpm;
}

/** A pattern played once, over the stretch of a ramp between two points of progress. */
export interface Grid {
  readonly pattern: Pattern;
  readonly ramp: Ramp;
  readonly from: number;
  readonly to: number;
}

/** A carried tempo shifts both ends of the pattern's own ramp. */
export function patternRamp(pattern: Pattern, carried?: Bpm): Ramp {
  const start = pattern.rampEnabled ? pattern.rampStartBpm : pattern.baseBpm;
  const end = pattern.rampEnabled ? pattern.rampEndBpm : pattern.baseBpm;
  return carried === undefined
    ? rampOf(start, end, pattern)
    : rampOf(carried, clamp(carried + (end - start), BPM), pattern);
}

/** `beat` may be the grid's length, which is its closing bar line. */
export function progressAt({ pattern, from, to }: Grid, beat: number): number {
  return from + ((to - from) * beat) / pattern.beats.length;
}

export function beatTempo(grid: Grid, beat: number): Bpm {
  return tempoAt(grid.ramp, progressAt(grid, beat));
}

/** The grids of one of the step's bars. */
export function gridsOf(step: PlayableStep, repeat: number): NonEmpty<Grid> {
  return step.span ? gridsInSpan(step, step.span, repeat) : gridsAtOwnTempo(step);
}

function gridsAtOwnTempo({ parts, carryTempo, carried }: PlayableStep): NonEmpty<Grid> {
  let handedOver = carried;
  return mapEach(parts, (pattern) => {
    const ramp = patternRamp(pattern, handedOver);
    handedOver = carryTempo ? ramp.to : undefined;
    return { pattern, ramp, from: 0, to: 1 };
  });
}

function gridsInSpan(step: PlayableStep, span: Span, repeat: number): NonEmpty<Grid> {
  const start = span.tempo.startBpm ?? unmarkedStart(step);
  const ramp = rampOf(start, span.tempo.endBpm ?? start, span.tempo);
  const barPulses = pulsesIn(step.parts);
  const total = span.pulsesBefore + barPulses * step.repeats + span.pulsesAfter;
  let elapsed = span.pulsesBefore + barPulses * repeat;
  return mapEach(step.parts, (pattern) => {
    const from = elapsed / total;
    elapsed += pulsesIn([pattern]);
    return { pattern, ramp, from, to: elapsed / total };
  });
}

/** The step that opens a span starts it where that step would otherwise start. */
function unmarkedStart({ span, spanStart, parts, carried }: PlayableStep): Bpm {
  return span?.pulsesBefore && spanStart ? spanStart : patternRamp(parts[0], carried).from;
}

export function openingTempo(step: PlayableStep): Bpm {
  return beatTempo(gridsOf(step, 0)[0], 0);
}

export function closingTempo(step: PlayableStep): Bpm {
  const { ramp, to } = lastOf(gridsOf(step, step.repeats - 1));
  return tempoAt(ramp, to);
}

/** `step` as it plays straight after `previous`. */
export function following(previous: PlayableStep, step: PlayableStep): PlayableStep {
  const sameSpan = step.span && step.span.ownerId === previous.span?.ownerId;
  return {
    ...step,
    carried: step.carryTempo ? closingTempo(previous) : undefined,
    spanStart: sameSpan ? unmarkedStart(previous) : step.spanStart,
  };
}

/**
 * A step under way takes edits to its patterns and to its own tempo at each bar line. The rest,
 * such as its repeats and its place in a span, stays as it was when the step began.
 */
export function withEdits(step: PlayableStep, edited: PlayableStep): PlayableStep {
  const { span, spanStart } = ownTempo(step) === ownTempo(edited) ? step : edited;
  const { parts, number, firstBar } = edited;
  return { ...step, parts, number, firstBar, span, spanStart };
}

function ownTempo({ id, span }: PlayableStep): StepTempo | undefined {
  return span?.ownerId === id ? span.tempo : undefined;
}

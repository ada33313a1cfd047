import { stringify } from 'safe-stable-stringify';

import { cached } from '@/lib/cached';
import { areSame, mapEach } from '@/lib/lists';
import type { Grid } from '@/lib/model/grid';
import type { Pattern } from '@/lib/model/pattern';
import type { Step } from '@/lib/model/step';

import { isSteady, patternSpans, type Bars, type Span } from './tempo';
import { arePatterns, type StepTempo } from './tempoMap';
import type { Bpm } from './units';

/** A step with its patterns looked up and its tempo worked out. */
export interface ProgramStep extends Bars, Readonly<Omit<StepTempo, 'spans'>> {
  readonly id: string;
  readonly written: Step;
  readonly sectionId: string;
  /** Its place in the list, from 1. */
  readonly number: number;
  /** The number of its first bar. For a pickup, that of the bar that it leads into. */
  readonly firstBar: number;
  readonly carryTempo: boolean;
  /** Counts the edits to its own bar or tempo, as against those that only moved music round it. */
  readonly revision: number;
}

/** The step as it sounds on a pass of its section, after music that ended at `reached`. */
export function asPlayed(step: ProgramStep, pass: number, reached: Bpm | undefined): ProgramStep {
  if (step.atPatternTempo && arePatterns(step.grids)) {
    return { ...step, reached, spans: patternSpans(step.grids, step.carryTempo, reached) };
  }
  const pulsesBefore = step.pulsesBeforePass?.(pass);
  if (pulsesBefore === undefined) return { ...step, reached };
  return { ...step, reached, spans: mapEach(step.spans, (span) => ({ ...span, pulsesBefore })) };
}

/**
 * A step under way takes edits to its own bar and tempo at each bar line. Its repeats, its carry
 * and its place in a ramp stay as they were when it began.
 */
export function withEdits(playing: ProgramStep, edited: ProgramStep, pass: number): ProgramStep {
  const { repeats, carryTempo, reached, spans } = playing;
  const step = { ...edited, repeats, carryTempo, reached };
  return edited.revision === playing.revision ? { ...step, spans } : asPlayed(step, pass, reached);
}

const musicOf = cached((grid: Grid | Pattern) =>
  stringify({ ...grid, name: undefined, updatedAt: undefined }),
);

/** A new name or date is no difference. */
export function isSameMusic(one: Grid | undefined, other: Grid | undefined): boolean {
  return one === other || (!!one && !!other && musicOf(one) === musicOf(other));
}

export function haveSameBar(one: Bars, other: Bars): boolean {
  return (
    one.atPatternTempo === other.atPatternTempo && areSame(one.grids, other.grids, isSameMusic)
  );
}

export function haveSameTempo(one: Bars, other: Bars): boolean {
  return areSame(one.spans, other.spans, isSameSpan);
}

function isSameSpan(one: Span, other: Span): boolean {
  const [a, b] = [one.stretch, other.stretch];
  if (one.beat !== other.beat || a.pulse !== b.pulse) return false;
  if (a.ramp.from !== b.ramp.from || a.ramp.to !== b.ramp.to) return false;
  return (
    isSteady(a) ||
    (one.pulsesBefore === other.pulsesBefore &&
      a.pulses === b.pulses &&
      a.ramp.curve.curveType === b.ramp.curve.curveType &&
      a.ramp.curve.curveTension === b.ramp.curve.curveTension)
  );
}

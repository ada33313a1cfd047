import type { Beat } from '@/lib/model/beat';
import { patternName } from '@/lib/model/pattern';
import type { Pulse } from '@/lib/model/pulse';
import type { Section } from '@/lib/model/sequence';
import { isLink, type Step } from '@/lib/model/step';
import { roundTo, sum } from '@/lib/numbers';
import { itemOf } from '@/lib/timing/order';
import type { Position } from '@/lib/timing/position';
import { stepById, type Program, type ProgramSection } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import {
  closingTempo,
  isPattern,
  isSteady,
  openingTempo,
  tempoOn,
  type Span,
  type Tempo,
} from '@/lib/timing/tempo';

import { metreLabel } from './gridLabels';
import { bpmText, counted, joinedByDots, markText, tempoLabel } from './labels';

/** Where the music is, from Play until it stops. */
export interface UnderWay {
  /** "Playing", "Paused" */
  readonly status: string;
  readonly position: Position;
  readonly nextStep: Position | undefined;
}

/** What a section's heading says. */
export interface SectionLabels {
  readonly title: string;
  /** "Next · passes 1–3" */
  readonly remarks: string;
  /** The music is here. */
  readonly current: boolean;
}

/** What a step's row says. */
export interface StepLabels extends SectionLabels {
  readonly barNumber: number | undefined;
  /** For the thumbnail. Undefined if the step's pattern cannot be read. */
  readonly beats: readonly Beat[] | undefined;
  readonly label: string | undefined;
  readonly linked: boolean;
  readonly fermata: boolean;
  readonly repeats: number;
  readonly tempo: string;
  /** A tempo mark stands in the step. */
  readonly marked: boolean;
}

export function stepLabels(written: Step, program: Program, underWay?: UnderWay): StepLabels {
  const { id, label, repeats, pickup, onPasses } = written;
  const step = stepById(program, id);
  const section = step && itemOf(program.sections, step.sectionId);
  const here = underWay?.position.stepId === id ? underWay.position : undefined;
  const next = underWay?.nextStep?.stepId === id ? underWay.nextStep : undefined;
  // Carry, and a ramp through the passes, can make these two differ from a run from the top.
  const heard = (here ?? next)?.step ?? step;
  const marks = heard ? markedSpans(heard) : [];
  const clamped = marks.find(({ stretch }) => stretch.clampedFrom)?.stretch;
  const holds = step?.grids.flatMap(({ beats }) => beats.flatMap(({ hold }) => hold ?? [])) ?? [];

  return {
    title: step ? stepTitle(step) : 'Unreadable pattern',
    remarks: joinedByDots(
      !step && 'Kept, and skipped in play',
      here && underWay?.status,
      next && 'Next',
      pickup && 'pickup',
      onPasses && section && endingLabel(onPasses, section),
      holds.includes('cue') && 'waits for Go',
      clamped && `limited to ${bpmText(clamped.ramp.from)}`,
    ),
    current: here !== undefined,
    barNumber: pickup ? undefined : step?.firstBar,
    beats: step?.grids[0].beats,
    label,
    linked: written.bar.some(isLink),
    fermata: holds.length > 0,
    repeats,
    tempo: heard ? stepTempoLabel(heard) : '',
    marked: marks.length > 0,
  };
}

/** "passes 1–3", "after Go", or "pass 3 · not played" in a section that plays only twice. */
function endingLabel(onPasses: readonly number[], { plays, lastPass }: ProgramSection): string {
  const first = Math.min(...onPasses);
  if (plays !== 'cue') return joinedByDots(passesLabel(onPasses), first > plays && 'not played');
  if (first === lastPass) return 'after Go';
  return lastPass === 2 && !onPasses.includes(lastPass) ? 'before Go' : passesLabel(onPasses);
}

/** The name of a linked pattern, or else the metre. */
function stepTitle({ grids }: ProgramStep): string {
  return isPattern(grids[0]) ? patternName(grids[0]) : metreLabel(grids);
}

export function markedSpans({ id, spans }: ProgramStep): Span[] {
  return spans.filter(({ stretch }) => stretch.mark && stretch.stepId === id);
}

/** The marks that stand in a step, or else the tempo from its first beat to its last bar line. */
function stepTempoLabel(step: ProgramStep): string {
  const marks = markedSpans(step);
  const [first, ...later] = marks;
  if (first && later.length > 1)
    return joinedByDots(markLabel(step, first), counted(later.length, 'more mark'));
  if (first) return joinedByDots(...marks.map((span) => markLabel(step, span)));
  const opening = openingTempo(step);
  const pulse = pulseShown(step, 0, opening.pulse);
  return tempoLabel(figureOf(opening), figureOf(closingTempo(step)), pulse);
}

/** The note to print with a tempo. A pattern that has no pulse shows plain BPM instead. */
export function pulseShown(step: ProgramStep, part: number, counted: Pulse): Pulse | undefined {
  const grid = step.grids[part] ?? step.grids[0];
  return step.atPatternTempo && isPattern(grid) ? grid.pulse : counted;
}

/** Partway through a ramp, decimals would only be noise. */
function figureOf({ bpm, stretch, progress }: Tempo): number {
  return isSteady(stretch) || progress === 0 || progress === 1 ? bpm : Math.round(bpm);
}

/** "♩ = 120 → 60", "♩. = ♩ (♩ = 80)", "♩ = 90 at bar 14, beat 3" */
function markLabel(step: ProgramStep, span: Span): string {
  const { ramp, mark } = span.stretch;
  const [repeat, beat] = [Math.floor(span.beat / step.beats), span.beat % step.beats];
  const result = tempoLabel(ramp.from, ramp.to, tempoOn(step, repeat, beat).pulse);
  const tempo = markText(mark, result);
  const place = [
    repeat > 0 && `bar ${step.firstBar + repeat}`,
    beat > 0 && `beat ${roundTo(beat + 1, 2)}`,
  ];
  return span.beat > 0 ? `${tempo} at ${place.filter(Boolean).join(', ')}` : tempo;
}

/** "pass 2", "passes 1–3, 5" */
export function passesLabel(passes: readonly number[]): string {
  const inOrder = [...new Set(passes)].sort((one, other) => one - other);
  const firsts = inOrder.filter((pass) => !inOrder.includes(pass - 1));
  const lasts = inOrder.filter((pass) => !inOrder.includes(pass + 1));
  const runs = firsts.map((first, run) =>
    first === lasts[run] ? first : `${first}–${lasts[run]}`,
  );
  return `${inOrder.length === 1 ? 'pass' : 'passes'} ${runs.join(', ')}`;
}

interface Heading {
  readonly section: Section;
  /** From 1. */
  readonly number: number;
  readonly folded: boolean;
}

/** A folded section's heading also speaks for its steps. */
export function sectionLabels(
  { section, number, folded }: Heading,
  underWay?: UnderWay,
): SectionLabels {
  const { id, plays, steps } = section;
  const here = underWay?.position.sectionId === id ? underWay.position : undefined;
  const bars = sum(steps.map(({ repeats }) => repeats));
  return {
    title: sectionTitle(section, number),
    remarks: joinedByDots(
      folded && (here ? underWay?.status : underWay?.nextStep?.sectionId === id && 'Next'),
      here ? passLabel(here) : playsLabel(plays),
      bars === 0 ? 'empty' : folded && counted(bars, 'bar'),
    ),
    current: folded && here !== undefined,
  };
}

export function sectionTitle({ name }: Pick<Section, 'name'>, number: number): string {
  return name?.trim() || `Section ${number}`;
}

function playsLabel(plays: Section['plays']): string | false {
  return plays === 'cue' ? 'until Go' : plays > 1 && `${plays} times`;
}

/** "pass 2 of 4". Nothing in a section that plays once. */
export function passLabel({ pass, passes }: Position): string | false {
  return passes === 'cue' ? `pass ${pass}, until Go` : passes > 1 && `pass ${pass} of ${passes}`;
}

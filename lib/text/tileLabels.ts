import type { ProgramStep } from '@/lib/timing/programStep';
import { isSteady, tempoOn, type Span, type Tempo } from '@/lib/timing/tempo';

import { metreLabel } from './gridLabels';
import { bpmText, relativeStartLabel, tempoLabel } from './labels';
import { markedSpans, pulseShown } from './listLabels';

/** One bar of a step. */
export interface StepBar {
  readonly step: ProgramStep;
  readonly repeat: number;
  readonly barNumber: number | undefined;
  /** The rehearsal mark. */
  readonly label: string | undefined;
  /** The practice aids' factor on the written tempo. */
  readonly speed: number;
}

/** What a bar's tile says. */
export interface TileLabels extends Pick<StepBar, 'barNumber' | 'label'> {
  readonly metre: string;
  readonly fermata: boolean;
  /** "♩ = 132", "rit.", "90 accel.", "a tempo". Empty where the tempo simply goes on. */
  readonly tempo: string;
}

export function tileLabels(bar: StepBar, before: StepBar | undefined): TileLabels {
  const { step, barNumber, label } = bar;
  return {
    barNumber,
    label,
    metre: metreLabel(step.grids),
    fermata: step.grids.some(({ beats }) => beats.some(({ hold }) => hold)),
    tempo: tempoChangeLabel(bar, before),
  };
}

/** "Bar 150, rehearsal mark 18, 7/8, a tempo" */
export function tileName({ barNumber, label, metre, fermata, tempo }: TileLabels): string {
  const parts = [barLabel(barNumber), label && `rehearsal mark ${label}`, metre];
  return [...parts, fermata && 'fermata', tempo].filter(Boolean).join(', ');
}

/** "Bar 12", "Pickup" */
export function barLabel(barNumber: number | undefined): string {
  return barNumber === undefined ? 'Pickup' : `Bar ${barNumber}`;
}

function tempoChangeLabel(bar: StepBar, before: StepBar | undefined): string {
  const { step, repeat, speed } = bar;
  const opening = tempoOn(step, repeat, 0);
  const marked = marksIn(bar).map(({ beat }) => tempoOn(step, repeat, beat % step.beats));
  const { ramp } = [opening, ...marked].find(({ stretch }) => !isSteady(stretch))?.stretch ?? {};
  const gradual = ramp && (ramp.to < ramp.from ? 'rit.' : 'accel.');
  const isNew = before
    ? speed !== before.speed || differs(opening, before)
    : step.number === 1 && repeat === 0;
  const set = isNew ? opening : marked.find(({ stretch }) => stretch.mark?.start);
  if (!set) return gradual ?? '';

  const heard = Math.round(set.bpm * speed);
  if (gradual) return `${heard} ${gradual}`;
  const relative = set.progress === 0 && set.stretch.mark && relativeStartLabel(set.stretch.mark);
  return relative || tempoLabel(heard, heard, pulseShown(step, 0, set.pulse));
}

function marksIn({ step, repeat }: StepBar): Span[] {
  return markedSpans(step).filter(({ beat }) => Math.floor(beat / step.beats) === repeat);
}

function differs({ bpm, pulse }: Tempo, { step, repeat }: StepBar): boolean {
  const reached = tempoOn(step, repeat, step.beats);
  return pulse !== reached.pulse || bpmText(bpm) !== bpmText(reached.bpm);
}

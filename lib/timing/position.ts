import type { Grid } from '@/lib/model/grid';
import { patternName } from '@/lib/model/pattern';

import { isSilent, speedOf } from './bar';
import type { BarRef } from './barNumbers';
import { gridHeard, type BarBeat } from './beat';
import { itemOf } from './order';
import type { Plan } from './practice';
import { stepById } from './program';
import type { ProgramStep } from './programStep';
import { isPattern } from './tempo';

/** Where the music is, for views. Numbers are those of the list as it stands. */
export interface Position extends BarRef {
  /** The step with the tempos that it is played at. */
  readonly step: ProgramStep;
  readonly stepNumber: number;
  readonly stepCount: number;
  readonly repeats: number;
  /** A pickup has none. */
  readonly barNumber: number | undefined;
  /** The rehearsal mark, if it stands on this bar. */
  readonly label: string | undefined;
  readonly sectionId: string;
  readonly sectionName: string | undefined;
  /** From 1. */
  readonly pass: number;
  readonly passes: number | 'cue';
  /** Which of the bar's grids is heard, as what, and from which pattern if it is linked. */
  readonly part: number;
  readonly grid: Grid;
  readonly patternName: string | undefined;
  readonly silent: boolean;
  /** The practice aids' factor on the written tempo. */
  readonly speed: number;
}

export function positionOf(beat: BarBeat, { program, practice }: Plan): Position {
  const { bar, part } = beat;
  const { step, repeat, pass } = bar.cursor;
  // A removed step keeps the numbers that it last had.
  const list = stepById(program, step.id) ? program : bar.cursor.program;
  const { number, firstBar, repeats, written, grids } = stepById(list, step.id) ?? step;
  const source = grids[part];
  return {
    step,
    stepId: step.id,
    stepNumber: number,
    stepCount: list.stepCount,
    repeat,
    repeats: step.repeats,
    barNumber: written.pickup ? undefined : firstBar + Math.min(repeat, repeats - 1),
    label: repeat === 0 ? written.label : undefined,
    sectionId: pass.sectionId,
    sectionName: itemOf(list.sections, pass.sectionId)?.name,
    pass: pass.number,
    passes: pass.plays,
    part,
    grid: gridHeard(beat, practice),
    patternName: source && isPattern(source) ? patternName(source) : undefined,
    silent: isSilent(bar),
    speed: speedOf(bar, practice),
  };
}

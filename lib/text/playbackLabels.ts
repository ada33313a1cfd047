import { patternName } from '@/lib/model/pattern';
import { sum } from '@/lib/numbers';
import type { Bar } from '@/lib/timing/bar';
import { numberOfBar, numbersOfRange } from '@/lib/timing/barRefs';
import type { Practice, SpeedTrainer } from '@/lib/timing/performance';
import { isLonePattern, stepById, type Program } from '@/lib/timing/program';
import { countedNote } from '@/lib/timing/pulse';
import { closingTempo, openingTempo, type PlayableStep } from '@/lib/timing/stepTempo';

import { bpmText, dotted, tempoLabel } from './labels';

export function stepName({ parts }: PlayableStep): string {
  return patternName(parts[0]);
}

/** "7/8", or "22/16" for a long bar. */
export function stepSignature({ parts }: PlayableStep): string {
  const unit = Math.max(...parts.map(({ beatUnit }) => beatUnit));
  return `${sum(parts.map(({ beats, beatUnit }) => (beats.length * unit) / beatUnit))}/${unit}`;
}

export function mixesBeatUnits({ steps }: Program): boolean {
  return new Set(steps.map(({ parts }) => parts[0].beatUnit)).size > 1;
}

/** With `nameNote`, a pattern without a pulse shows the note that its BPM counts too. */
export function stepTempoLabel(step: PlayableStep, nameNote: boolean): string {
  const [pattern] = step.parts;
  const note = nameNote ? countedNote(pattern) : pattern.pulse;
  return tempoLabel(openingTempo(step), closingTempo(step), note);
}

/** "Rep 3/4" */
export function repeatLabel({ cursor }: Bar): string {
  return `Rep ${cursor.repeat + 1}/${cursor.step.repeats}`;
}

/** "Step 2/5 · Rep 3/4" */
export function counterLabel(bar: Bar, program: Program): string {
  const { step, list } = listed(bar, program);
  return dotted(`Step ${step.number}/${list.stepCount}`, repeatLabel(bar));
}

/** "Bar 12/19", or "Bar 12" of a lone pattern. */
export function barLabel(bar: Bar, program: Program): string {
  const { step, list } = listed(bar, program);
  const number = step.firstBar + Math.min(bar.cursor.repeat, step.repeats - 1);
  return isLonePattern(list) ? `Bar ${number}` : `Bar ${number}/${list.barCount}`;
}

/** The bar's step in the list as it stands, or as it last stood if the step was removed. */
function listed({ cursor }: Bar, list: Program): { step: PlayableStep; list: Program } {
  const step = stepById(list, cursor.step.id);
  return step ? { step, list } : cursor;
}

/** Names every aid that changes what is heard. Empty when the music plays as written. */
export function aidsLabel(practice: Practice, program: Program): string {
  const { speedPercent, speedTrainer, gapTrainer, start, range } = practice;
  return dotted(
    speedTrainer ? trainerLabel(speedTrainer) : speedPercent !== 100 && `Speed ${speedPercent}%`,
    start && `From bar ${numberOfBar(program, start)}`,
    range && `Looping bars ${numbersOfRange(program, range)?.join('–')}`,
    gapTrainer && `${gapTrainer.heardBars} heard, ${gapTrainer.silentBars} silent`,
  );
}

function trainerLabel({ start, target, unit }: SpeedTrainer): string {
  return `Trainer ${bpmText(start)} → ${bpmText(target)}${unit === 'bpm' ? ' BPM' : '%'}`;
}

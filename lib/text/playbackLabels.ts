import type { Grid } from '@/lib/model/grid';
import { numberOfBar, type BarRef } from '@/lib/timing/barNumbers';
import type { Position } from '@/lib/timing/position';
import type { Practice } from '@/lib/timing/practice';
import type { Program } from '@/lib/timing/program';
import type { SpeedTrainer } from '@/lib/timing/trainers';

import { bpmText, joinedByDots } from './labels';

/** "7/8", "22/16" for a long bar, or "3/8+2/4". */
export function barSignature(grids: readonly Grid[]): string {
  const runs: { beats: number; readonly unit: number }[] = [];
  for (const { beats, beatUnit } of grids) {
    const open = runs.at(-1);
    if (open?.unit === beatUnit) open.beats += beats.length;
    else runs.push({ beats: beats.length, unit: beatUnit });
  }
  return runs.map(({ beats, unit }) => `${beats}/${unit}`).join('+');
}

/** "Rep 3/4" */
export function repeatLabel({ repeat, repeats }: Position): string {
  return `Rep ${repeat + 1}/${repeats}`;
}

/** "Step 2/5 · Rep 3/4" */
export function counterLabel(position: Position): string {
  return joinedByDots(`Step ${position.stepNumber}/${position.stepCount}`, repeatLabel(position));
}

/** "Bar 12", "Pickup" */
export function barLabel({ barNumber }: Position): string {
  return barNumber === undefined ? 'Pickup' : `Bar ${barNumber}`;
}

/** Names every aid that changes what is heard. Empty when the music plays as written. */
export function aidsLabel(practice: Practice, program: Program): string {
  const { speedPercent, speedTrainer, gapTrainer, start, range } = practice;
  const numberOf = (bar: BarRef): string => String(numberOfBar(program, bar) ?? 'pickup');
  return joinedByDots(
    speedTrainer
      ? trainerLabel(speedTrainer)
      : speedPercent !== 100 && `Speed ${bpmText(speedPercent)}%`,
    start && `From bar ${numberOf(start)}`,
    range && `Looping bars ${numberOf(range.from)}–${numberOf(range.to)}`,
    gapTrainer && `${gapTrainer.heardBars} heard, ${gapTrainer.silentBars} silent`,
  );
}

function trainerLabel({ start, target, unit }: SpeedTrainer): string {
  return `Trainer ${bpmText(start)} → ${bpmText(target)}${unit === 'bpm' ? ' BPM' : '%'}`;
}

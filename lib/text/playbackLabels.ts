import type { Layer } from '@/lib/model/layer';
import { roundTo } from '@/lib/numbers';
import { barNumbered, barNumbersOf, numberOfBar, type BarRef } from '@/lib/timing/barNumbers';
import type { ClickOn } from '@/lib/timing/clickOn';
import type { Position } from '@/lib/timing/position';
import type { Practice } from '@/lib/timing/practice';
import type { Program } from '@/lib/timing/program';
import type { SpeedTrainer } from '@/lib/timing/trainers';

import { groupingLabel, isTala, metreLabel } from './gridLabels';
import { bpmText, joinedByDots } from './labels';
import { passLabel } from './listLabels';
import { barLabel } from './tileLabels';

export const CLICK_ON_NAMES: Readonly<Record<Exclude<ClickOn, number>, string>> = {
  bars: 'bars',
  groups: 'groups',
  beats: 'beats',
  backbeat: '2 and 4',
};

/** "Step 2/5 · Rep 3/4" */
export function counterLabel({ stepNumber, stepCount, repeat, repeats }: Position): string {
  return joinedByDots(`Step ${stepNumber}/${stepCount}`, `Rep ${repeat + 1}/${repeats}`);
}

/** "Verse · pass 2 of 4 · Seven": the section, its pass, a linked pattern and a tāla's angas. */
export function placeLabel(position: Position): string {
  const { grids } = position.step;
  return joinedByDots(
    position.sectionName,
    passLabel(position),
    position.patternName,
    isTala(grids) && groupingLabel(grids),
  );
}

/** "Next: 5/8", or "Next: Chorus, 5/8" where a named section begins. */
export function nextLabel({ sectionId }: Position, next: Position | undefined): string {
  if (!next) return 'Last step';
  const section = next.sectionId !== sectionId && next.sectionName;
  return `Next: ${section ? `${section}, ` : ''}${next.patternName ?? metreLabel(next.step.grids)}`;
}

/** Names the nearest bar to a number that the piece lacks. */
export function missingBarLabel(program: Program, number: number): string | undefined {
  const bar = barNumbered(program, Math.round(number));
  const nearest = bar && numberOfBar(program, bar);
  if (nearest === undefined || nearest === number) return undefined;
  return number > barNumbersOf(program).max
    ? `The last bar is ${nearest}`
    : `No bar ${number}. The nearest is ${nearest}`;
}

/** "5 wood" */
export function layerLabel({ accents, sound }: Layer): string {
  return `${accents.length} ${sound}`;
}

/** Names every aid that changes what is heard. Empty when the music plays as written. */
export function aidsLabel(practice: Practice, program: Program): string {
  const { speedPercent, speedTrainer, gapTrainer, start, range, clickOn, layersMuted } = practice;
  const numberOf = (bar: BarRef): string => String(numberOfBar(program, bar) ?? 'pickup');
  const speed = roundTo(speedPercent, 1);
  return joinedByDots(
    speedTrainer ? trainerLabel(speedTrainer) : speed !== 100 && `Speed ${speed}%`,
    start && `From ${barLabel(numberOfBar(program, start)).toLowerCase()}`,
    range && loopLabel(numberOf(range.from), numberOf(range.to)),
    gapTrainer && `${gapTrainer.heardBars} heard, ${gapTrainer.silentBars} silent`,
    clickOn !== undefined && clickOnLabel(clickOn),
    ...Object.entries(layersMuted ?? {}).map(
      ([index, muted]) => `Layer ${Number(index) + 1} ${muted ? 'muted' : 'unmuted'}`,
    ),
  );
}

function loopLabel(from: string, to: string): string {
  return from === to ? `Looping bar ${from}` : `Looping bars ${from}–${to}`;
}

function clickOnLabel(clickOn: ClickOn): string {
  return typeof clickOn === 'number'
    ? `Every beat in ${clickOn}`
    : `Click on ${CLICK_ON_NAMES[clickOn]}`;
}

function trainerLabel({ start, target, unit }: SpeedTrainer): string {
  return `Trainer ${bpmText(start)} → ${bpmText(target)}${unit === 'bpm' ? ' BPM' : '%'}`;
}

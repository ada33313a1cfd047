import { BPM } from '@/lib/model/limits';
import { clamp, roundTo } from '@/lib/numbers';

import { isLonePattern, type Program } from './program';
import { openingTempo } from './tempo';

/** Moves from `start` to `target` by `step`, every so many bars or whole runs, and then holds. */
export interface SpeedTrainer {
  /** In BPM, the figures are the bar's starting tempo. */
  readonly unit: 'percent' | 'bpm';
  readonly start: number;
  readonly target: number;
  readonly step: number;
  readonly every: number;
  readonly counting: 'bars' | 'runs';
}

export interface SpeedTraining {
  readonly trainer: SpeedTrainer;
  readonly level: number;
  /** Bars or runs played at this level. */
  readonly counted: number;
  /** The run under way began at the top, and nothing in it was skipped. */
  readonly whole: boolean;
}

export interface GapTrainer {
  readonly heardBars: number;
  readonly silentBars: number;
}

export interface GapTraining {
  readonly trainer: GapTrainer;
  readonly barsPlayed: number;
}

/** How the music came to a bar: in its course, round the loop, or because it was sent there. */
export type Arrival = 'onward' | 'wrap' | 'skip';

/** The way from one bar to another. */
export interface Move {
  /** The first of the two was played. */
  readonly afterBar: boolean;
  /** Absent if both are the same bar. */
  readonly arrival?: Arrival;
  /** The second begins a run. */
  readonly fromTop: boolean;
}

const FIRST_PERCENT = 70;
const LEVEL_DECIMALS = 6;

export const FIRST_GAP_TRAINER: GapTrainer = { heardBars: 3, silentBars: 1 };

/** A trainer that works up to the written tempo, or a lone pattern's at `speed`. */
export function firstSpeedTrainer(program: Program, speed: number = 1): SpeedTrainer {
  const [step] = program.steps.items;
  if (!step || !isLonePattern(program)) {
    return {
      unit: 'percent',
      start: FIRST_PERCENT,
      target: 100,
      step: 5,
      every: 1,
      counting: 'runs',
    };
  }
  const target = roundTo(openingTempo(step).bpm * speed, LEVEL_DECIMALS);
  const start = clamp(Math.round((target * FIRST_PERCENT) / 100), BPM);
  return { unit: 'bpm', start, target, step: 5, every: 4, counting: 'bars' };
}

/** A trainer with a new start begins again. With other new figures it goes on from where it is. */
export function trainSpeed(
  trainer: SpeedTrainer,
  before: SpeedTraining | undefined,
  { afterBar, arrival, fromTop }: Move,
): SpeedTraining {
  const { unit, start, target, step, every, counting } = trainer;
  if (before?.trainer.unit !== unit || before.trainer.start !== start) {
    return { trainer, level: start, counted: 0, whole: fromTop };
  }
  const completed = counting === 'bars' ? afterBar : arrival === 'wrap' && before.whole;
  const counted = (counting === before.trainer.counting ? before.counted : 0) + Number(completed);
  const moved = counted >= every ? Math.sign(target - start) * step : 0;
  const reach = { min: Math.min(start, target), max: Math.max(start, target) };
  return {
    trainer,
    level: clamp(roundTo(before.level + moved, LEVEL_DECIMALS), reach),
    counted: counted >= every ? 0 : counted,
    whole: fromTop || (before.whole && arrival !== 'skip'),
  };
}

/** A trainer that is new, or was changed, begins with its heard bars. */
export function trainGaps(
  trainer: GapTrainer,
  before: GapTraining | undefined,
  { afterBar }: Move,
): GapTraining {
  return {
    trainer,
    barsPlayed: before?.trainer === trainer ? before.barsPlayed + Number(afterBar) : 0,
  };
}

export function isGap({ trainer: { heardBars, silentBars }, barsPlayed }: GapTraining): boolean {
  return barsPlayed % (heardBars + silentBars) >= heardBars;
}

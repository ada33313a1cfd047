import type { Settings } from '@/lib/model/settings';

import type { BarRange, BarRef } from './barNumbers';
import type { ClickChoice } from './clickOn';
import type { Program } from './program';
import type { GapTrainer, SpeedTrainer, SpeedTraining } from './trainers';

/** Aids that change what is heard and never what is saved. */
export interface Practice extends ClickChoice {
  readonly speedPercent: number;
  readonly start?: BarRef;
  readonly range?: BarRange;
  readonly speedTrainer?: SpeedTrainer;
  readonly gapTrainer?: GapTrainer;
  /** The figures that a trainer comes back with. */
  readonly lastSpeedTrainer?: SpeedTrainer;
  readonly lastGapTrainer?: GapTrainer;
}

export const AS_WRITTEN: Practice = { speedPercent: 100 };

/** Leaves a step at its next bar line: for the bar `to` if there is one, and then `steps` on. */
export interface Skip {
  /** Which playing of a step to leave, so that a skip acts once. */
  readonly visit: number;
  readonly to?: BarRef;
  readonly steps: number;
}

/** All that decides which bars are played, and how fast. */
export interface Plan {
  readonly program: Program;
  readonly practice: Practice;
  readonly skip?: Skip;
  /** The `sinceVisit` of the section that has been given its Go. */
  readonly go?: number;
  /** Where earlier runs have brought the speed trainer. */
  readonly speedTraining?: SpeedTraining;
}

/** All that decides what is heard. Any change in play is a new one of these. */
export interface Performance extends Plan {
  readonly soundByAccent: Settings['soundByAccent'];
}

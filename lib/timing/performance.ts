import type { Settings } from '@/lib/model/settings';

import type { BarRange, BarRef } from './barRefs';
import type { Program } from './program';

/** Moves from `start` to `target` by `step`, every so many bars or passes, and then holds. */
export interface SpeedTrainer {
  /** In BPM, the figures are the bar's starting tempo. */
  readonly unit: 'percent' | 'bpm';
  readonly start: number;
  readonly target: number;
  readonly step: number;
  readonly every: number;
  readonly counting: 'bars' | 'passes';
}

export interface GapTrainer {
  readonly heardBars: number;
  readonly silentBars: number;
}

/** Aids that change what is heard and never what is saved. */
export interface Practice {
  readonly speedPercent: number;
  readonly start?: BarRef;
  readonly range?: BarRange;
  readonly speedTrainer?: SpeedTrainer;
  readonly gapTrainer?: GapTrainer;
}

export const AS_WRITTEN: Practice = { speedPercent: 100 };

/** Leaves a step at its next bar line, for the bar `to` or else for the step that is due. */
export interface Cue {
  /** Which playing of a step to leave, so that a cue acts once. */
  readonly visit: number;
  readonly to?: BarRef;
}

/** All that decides which bars are played, and how fast. */
export interface Plan {
  readonly program: Program;
  readonly practice: Practice;
  readonly cue?: Cue;
}

/** All that decides what is heard. Any change in play is a new one of these. */
export interface Performance extends Plan {
  readonly soundByAccent: Settings['soundByAccent'];
}

import type { NonEmpty } from '@/lib/lists';
import { MAX_STEPS, REPEATS } from '@/lib/model/limits';
import type { Pulse } from '@/lib/model/pulse';
import type { Metre } from '@/lib/notation/metre';
import { sum } from '@/lib/numbers';

/** No sequence holds more. */
export const MAX_BARS = MAX_STEPS * REPEATS.max;
/** Half the shortest beat that a grid can have. Less than this gets no click of its own. */
export const SLIVER = 1 / 128;
const ROUNDING_ERROR = 1e-9;

/** What a file says about time, whatever its format. Lengths and places are in whole notes. */
export interface Score {
  readonly title?: string;
  readonly movements: readonly Movement[];
}

export interface Movement {
  readonly title?: string;
  /** In the order of the page. */
  readonly bars: readonly ScoreBar[];
  /** Holds until the movement's first tempo. Absent: the musician's default. */
  readonly assumedTempo?: ScoreTempo;
}

/** Several metres make a signature such as 3/8+2/4. */
export type Signature = NonEmpty<Metre>;

export interface ScoreBar extends Signs {
  /** Absent for a pickup. */
  readonly number?: number;
  /** Absent in unmeasured music. */
  readonly signature?: Signature;
  readonly length: number;
  /** A short bar that holds the last beats of its signature, not the first. */
  readonly upbeat?: boolean;
  /** In order, each at a place of its own. A tempo holds until the next one on the page. */
  readonly tempos: readonly TempoChange[];
  readonly fermatas?: readonly number[];
  readonly label?: string;
  readonly opensRepeat?: boolean;
  readonly closesRepeat?: ClosingRepeat;
  /** The passes on which the bar plays. The bars under one bracket share one list. */
  readonly ending?: readonly number[];
  readonly omissions?: readonly Omission[];
}

interface ClosingRepeat {
  readonly plays?: number;
  readonly afterJump?: boolean;
  /** If it was never opened, it goes back to the opening sign of the repeat before, not round it. */
  readonly sharesOpening?: boolean;
}

export interface ScoreTempo {
  readonly quartersPerMinute: number;
  /** The note to count it in, where the limits allow. */
  readonly pulse: Pulse;
}

export interface TempoChange extends ScoreTempo {
  readonly at: number;
}

/** A segno or coda stands at the start of its bar, and has a name. The rest act at its end. */
export interface Signs {
  readonly segno?: string;
  readonly coda?: string;
  readonly toCoda?: { readonly coda: string; readonly onTimes?: readonly number[] };
  readonly fine?: boolean;
  readonly jump?: Jump;
}

/** D.C. or, with a segno, D.S. */
export interface Jump {
  readonly segno?: string;
  /** The bar that D.C. returns to, by its place in the movement. Absent: the first. */
  readonly top?: number;
  readonly until?: 'fine' | 'coda';
  readonly withRepeats?: boolean;
  /** The times through its bar on which it is taken. Absent: once, when the repeats are done. */
  readonly onTimes?: readonly number[];
}

/** Something in the file that the click does not follow. */
export interface Omission {
  readonly what: string;
  readonly why:
    'noTempo' | 'leadsNowhere' | 'neverReached' | 'unreadable' | 'somePasses' | 'tooFast';
}

export function signatureLength(signature: Signature): number {
  return sum(signature.map(({ groups, unit }) => sum(groups) / unit));
}

/** Compares places and lengths, which are sums of fractions. */
export function isLess(one: number, other: number): boolean {
  return one < other - ROUNDING_ERROR;
}

export function isSame(one: number, other: number): boolean {
  return Math.abs(one - other) <= ROUNDING_ERROR;
}

import type { WholeStep } from '@/lib/model/sequence';
import type { Program } from '@/lib/timing/program';

import type { StepEdits } from './useStepEdits';

/** A sequence's steps as they are stored and as they play, and the ways to change them. */
export interface Listing {
  readonly steps: readonly WholeStep[];
  readonly program: Program;
  readonly edits: StepEdits;
}

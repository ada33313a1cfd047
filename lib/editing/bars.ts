import { REPEATS } from '@/lib/model/limits';
import type { Sequence } from '@/lib/model/sequence';
import { clamp } from '@/lib/numbers';

import type { Patterns } from './context';
import { keepingTempos } from './keepingTempos';
import { withStep } from './steps';

export function withRepeats(
  sequence: Sequence,
  stepId: string,
  count: number,
  context: Patterns,
): Sequence {
  const repeats = clamp(Math.round(count), REPEATS);
  const edited = withStep(sequence, stepId, (step) => ({ ...step, repeats }));
  return keepingTempos(sequence, edited, context);
}

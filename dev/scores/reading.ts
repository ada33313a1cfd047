import type { Sequence } from '@/lib/model/sequence';
import { firstBar, nextBar } from '@/lib/timing/bar';
import { numberOfBar } from '@/lib/timing/barNumbers';
import { barDuration } from '@/lib/timing/length';
import { AS_WRITTEN } from '@/lib/timing/practice';
import { sequenceProgram } from '@/lib/timing/program';
import type { Work } from '@/lib/work';

/** Does a long job without the pauses that the app makes. */
export function atOnce<Outcome>(work: Work<Outcome>): Outcome {
  for (;;) {
    const slice = work.next();
    if (slice.done) return slice.value;
  }
}

interface BarHeard {
  /** Absent for a pickup. */
  readonly number?: number;
  /** In seconds. */
  readonly start: number;
  readonly length: number;
}

/** The bars of sequences that own their grids, as the engine plays them one after the other. */
export function barsHeard(sequences: readonly Sequence[]): BarHeard[] {
  const heard: BarHeard[] = [];
  let start = 0;
  for (const sequence of sequences) {
    const program = sequenceProgram({ ...sequence, loop: false }, () => undefined);
    const plan = { program, practice: AS_WRITTEN };
    for (let bar = firstBar(plan); bar; bar = nextBar(bar, plan)) {
      const { step, repeat } = bar.cursor;
      const length = barDuration(step, repeat);
      heard.push({ number: numberOfBar(program, { stepId: step.id, repeat }), start, length });
      start += length;
    }
  }
  return heard;
}

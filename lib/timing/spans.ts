import type { StepTempo, WholeStep } from '@/lib/model/sequence';
import { sum } from '@/lib/numbers';

/** A step's share of a tempo that runs over one or more steps. */
export interface Span {
  /** The step that states the tempo. */
  readonly ownerId: string;
  readonly tempo: StepTempo;
  readonly pulsesBefore: number;
  readonly pulsesAfter: number;
}

/** The span of each step that lies in one, by step id. */
export function spansOver(
  steps: readonly WholeStep[],
  pulsesOf: (step: WholeStep) => number,
): Map<string, Span> {
  const spans = new Map<string, Span>();
  steps.forEach(([{ id: ownerId, tempo }], index) => {
    if (!tempo) return;
    const covered = stepsCovered(steps, index, tempo.spanSteps);
    const total = sum(covered.map(pulsesOf));
    let pulsesBefore = 0;
    for (const step of covered) {
      const pulsesThrough = pulsesBefore + pulsesOf(step);
      spans.set(step[0].id, { ownerId, tempo, pulsesBefore, pulsesAfter: total - pulsesThrough });
      pulsesBefore = pulsesThrough;
    }
  });
  return spans;
}

/** A span ends early at the end of the list, or at a step with a tempo of its own. */
export function stepsCovered(
  steps: readonly WholeStep[],
  ownerIndex: number,
  spanSteps: number,
): WholeStep[] {
  const covered: WholeStep[] = [];
  let stored = 0;
  while (stored < spanSteps) {
    const step = steps[ownerIndex + covered.length];
    if (!step || (stored > 0 && step[0].tempo)) break;
    covered.push(step);
    stored += step.length;
  }
  return covered;
}

import type { Pulse } from '@/lib/model/pulse';
import { STEP_START, type TempoMark } from '@/lib/model/tempo';
import type { Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { closingTempo, openingTempo, pulsesTo, steadyRamp, type Stretch } from '@/lib/timing/tempo';

/** What a step had of a stretch before an edit, and is to have after it. */
export interface Portion {
  readonly at: TempoMark['at'];
  readonly stretch: Stretch;
  readonly pulse: Pulse | 'own';
  /** How far through the stretch it began and ended, from 0 to 1. */
  readonly from: number;
  readonly to: number;
  /** Keeps its figures, where a ramp would otherwise stretch or a relative mark follow. */
  readonly keepsFigures?: boolean;
}

/** By the step's id. A link at its pattern's tempo has none. */
export type Portions = Map<string, readonly Portion[]>;

export function portionsOf(program: Program): Portions {
  const portions: Portions = new Map();
  const latest = new Map<Stretch, { to: number }>();
  for (const step of program.steps.items) {
    if (step.atPatternTempo) continue;
    const ofStep = step.spans.map(({ stretch, beat, pulsesBefore }, index) => {
      const { pulse, mark } = stretch;
      const end = step.spans[index + 1]?.beat ?? step.beats * step.repeats;
      const length = pulsesTo(end, step, pulse) - pulsesTo(beat, step, pulse);
      const [from, to] = [
        progressAt(pulsesBefore, stretch),
        progressAt(pulsesBefore + length, stretch),
      ];
      const portion = { at: index > 0 && mark ? mark.at : STEP_START, stretch, pulse, from, to };
      // Where a ramp runs on through a section's passes, its last step takes the later ones.
      const before = latest.get(stretch);
      if (before) before.to = Math.max(before.to, from);
      latest.set(stretch, portion);
      return portion;
    });
    portions.set(step.id, ofStep);
  }
  return portions;
}

/** An ending that is never played adds nothing to the length of its stretch. */
function progressAt(passed: number, { pulses }: Stretch): number {
  return passed < pulses ? passed / pulses : 1;
}

/** The portion of a newcomer that joins `step` at one of its edges. */
export function portionBeside(
  step: ProgramStep,
  edge: 'before' | 'after',
  portions: Portions,
): Portion {
  const nearest = portions.get(step.id)?.at(edge === 'before' ? 0 : -1);
  if (!nearest) {
    const { bpm, pulse } = edge === 'before' ? openingTempo(step) : closingTempo(step);
    return steadyPortion(bpm, pulse);
  }
  const progress = edge === 'before' ? nearest.from : nearest.to;
  return { ...nearest, at: STEP_START, from: progress, to: progress };
}

export function steadyPortion(bpm: number, pulse: Pulse): Portion {
  const stretch = { ramp: steadyRamp(bpm), pulse, pulses: 0 };
  return { at: STEP_START, stretch, pulse, from: 0, to: 0 };
}

export function withFiguresKept(portions: readonly Portion[]): Portion[] {
  return portions.map((portion) => ({ ...portion, keepsFigures: true }));
}

import { numberOfBar, numbersOfRange, type BarRef } from '@/lib/timing/barRefs';
import { refOf } from '@/lib/timing/cursor';
import {
  AS_WRITTEN,
  type GapTrainer,
  type Practice,
  type SpeedTrainer,
} from '@/lib/timing/performance';
import { isLonePattern, type Program } from '@/lib/timing/program';
import { FIRST_GAP_TRAINER, firstSpeedTrainer } from '@/lib/timing/trainers';

import type { Transport } from './transport';

export interface PracticeAids {
  change(changes: Partial<Practice>): void;
  reset(): void;
  /** Each switches its trainer on if need be, and has it count afresh. */
  trainSpeed(changes: Partial<SpeedTrainer>): void;
  trainGaps(changes: Partial<GapTrainer>): void;
  /** Sets where Play begins. Music under way goes there too. */
  startFrom(bar: BarRef | undefined): void;
  nextStep(): void;
  previousStep(): void;
}

export function createPracticeAids(transport: Transport): PracticeAids {
  const { getState } = transport.state;

  function change(changes: Partial<Practice>): void {
    transport.change({ practice: { ...getState().practice, ...changes } });
  }

  function startFrom(bar: BarRef | undefined): void {
    // The top is not pinned to a step: it stays the top when the list is reordered.
    const atTop = !bar || numberOfBar(getState().program, bar) === 1;
    change({ start: atTop ? undefined : bar });
    if (bar) transport.cue(bar);
  }

  return {
    change,
    reset: () => transport.change({ practice: AS_WRITTEN }),
    trainSpeed(changes) {
      const { practice, program } = getState();
      change({
        speedTrainer: { ...(practice.speedTrainer ?? firstSpeedTrainer(program)), ...changes },
      });
    },
    trainGaps(changes) {
      change({
        gapTrainer: { ...FIRST_GAP_TRAINER, ...getState().practice.gapTrainer, ...changes },
      });
    },
    startFrom,
    nextStep() {
      const { status, next, program } = getState();
      if (isLonePattern(program)) return;
      if (status !== 'idle') transport.cue();
      else if (next) startFrom(refOf(next.cursor));
    },
    previousStep() {
      const { status, place, program } = getState();
      const current = (place && program.indexById.get(place.bar.cursor.step.id)) ?? 0;
      const step = program.steps[Math.max(0, current - 1)];
      if (!step || isLonePattern(program)) return;
      const bar = { stepId: step.id, repeat: 0 };
      if (status === 'idle') startFrom(bar);
      else transport.cue(bar);
    },
  };
}

/** Drops a starting bar or a range that `program` no longer has. */
export function fittedTo(program: Program, practice: Practice): Practice {
  const start = practice.start && numberOfBar(program, practice.start) ? practice.start : undefined;
  const range = practice.range && numbersOfRange(program, practice.range) && practice.range;
  const intact = start === practice.start && range === practice.range;
  return intact ? practice : { ...practice, start, range };
}

import { BPM } from '@/lib/model/limits';
import { clamp } from '@/lib/numbers';

import type { Bar, Training } from './bar';
import type { GapTrainer, SpeedTrainer } from './performance';
import { isLonePattern, type Program } from './program';
import { beatTempo, openingTempo } from './stepTempo';

const FIRST_PERCENT = 70;

export const FIRST_GAP_TRAINER: GapTrainer = { heardBars: 3, silentBars: 1 };

/** A trainer that works up to the written tempo. */
export function firstSpeedTrainer(program: Program): SpeedTrainer {
  const [step] = program.steps;
  if (!step || !isLonePattern(program)) {
    return {
      unit: 'percent',
      start: FIRST_PERCENT,
      target: 100,
      step: 5,
      every: 1,
      counting: 'passes',
    };
  }
  const target = openingTempo(step);
  const start = clamp(Math.round((target * FIRST_PERCENT) / 100), BPM);
  return { unit: 'bpm', start, target, step: 5, every: 4, counting: 'bars' };
}

export function withSpeedTrainer(bar: Bar, trainer: SpeedTrainer | undefined): Bar {
  if (!trainer) return bar;
  const speedTraining = trainingOf(trainer, bar.speedTraining, bar);
  const counted =
    trainer.counting === 'bars'
      ? bar.elapsed - speedTraining.sinceBar
      : bar.cursor.pass - speedTraining.sincePass;
  const written = trainer.unit === 'percent' ? 100 : beatTempo(bar.grids[0], 0);
  return { ...bar, speedTraining, speed: levelAfter(trainer, counted) / written };
}

function levelAfter({ start, target, step, every }: SpeedTrainer, counted: number): number {
  const moved = Math.floor(counted / every) * step;
  return target < start ? Math.max(target, start - moved) : Math.min(target, start + moved);
}

export function withGapTrainer(bar: Bar, trainer: GapTrainer | undefined): Bar {
  if (!trainer) return bar;
  const gapTraining = trainingOf(trainer, bar.gapTraining, bar);
  const inCycle = (bar.elapsed - gapTraining.sinceBar) % (trainer.heardBars + trainer.silentBars);
  return { ...bar, gapTraining, silent: inCycle >= trainer.heardBars };
}

/** A trainer that is new, or was changed, begins with this bar. */
function trainingOf<Trainer>(
  trainer: Trainer,
  underWay: Training<Trainer> | undefined,
  { elapsed, cursor }: Bar,
): Training<Trainer> {
  return underWay && underWay.trainer === trainer
    ? underWay
    : { trainer, sinceBar: elapsed, sincePass: cursor.pass };
}

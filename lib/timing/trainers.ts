import type { Bar, Training } from './bar';
import type { GapTrainer, SpeedTrainer } from './performance';
import { beatTempo } from './stepTempo';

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

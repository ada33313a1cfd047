import { barOf, markPointOf, type Point } from '@/lib/editing/points';
import type { TempoMark } from '@/lib/model/tempo';
import { roundTo } from '@/lib/numbers';
import { markText, tempoLabel } from '@/lib/text/labels';
import { numberOfBar } from '@/lib/timing/barNumbers';
import type { Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import type { Stretch } from '@/lib/timing/tempo';

/** "Bar 6", "Bars 3–5", "Pickup" */
export function barsLabel({ written, firstBar, repeats }: ProgramStep): string {
  if (written.pickup) return 'Pickup';
  return repeats > 1 ? `Bars ${firstBar}–${firstBar + repeats - 1}` : `Bar ${firstBar}`;
}

/** "bar 6", "bar 6, beat 3", "the pickup" */
export function pointLabel(program: Program, point: Point): string {
  const number = numberOfBar(program, barOf(point));
  const bar = number === undefined ? 'the pickup' : `bar ${number}`;
  return point.at.beat > 0 ? `${bar}, beat ${roundTo(point.at.beat + 1, 2)}` : bar;
}

/** "♩ = 120 → 60", or with its `mark`, "a tempo (♩ = 120)" */
export function stretchLabel({ ramp, pulse }: Stretch, mark?: TempoMark): string {
  return markText(mark, tempoLabel(ramp.from, ramp.to, pulse === 'own' ? undefined : pulse));
}

/** "♪ = 210, from bar 1": the tempo in force as the step begins, and where it was set. */
export function tempoSummary(program: Program, { id, spans: [{ stretch }] }: ProgramStep): string {
  const point = stretch.stepId !== id && markPointOf(stretch);
  if (!point) return stretchLabel(stretch, stretch.mark);
  return `${stretchLabel(stretch)}, from ${pointLabel(program, point)}`;
}

import type { ReactNode } from 'react';

import { StepperRow } from '@/components/ui/StepperRow';
import { barsOf } from '@/lib/editing/points';
import { compareBars, numberOfBar, type BarRef } from '@/lib/timing/barNumbers';
import { stepById, type Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';

interface Props {
  readonly label: string;
  readonly hint?: string;
  readonly program: Program;
  /** In the order of the piece, and among them `value`. */
  readonly bars: readonly BarRef[];
  readonly value: BarRef;
  readonly onChange: (bar: BarRef) => void;
}

/** Chooses a bar by its number. A pickup counts as one less than the bar that it leads into. */
export function BarStepper({ label, hint, program, bars, value, onChange }: Props): ReactNode {
  const numberOf = (bar: BarRef): number =>
    numberOfBar(program, bar) ?? (stepById(program, bar.stepId)?.firstBar ?? 1) - 1;
  const numbers = bars.map(numberOf);
  const current = numberOf(value);
  const limits = {
    min: numbers.reduce((least, number) => Math.min(least, number), current),
    max: numbers.reduce((most, number) => Math.max(most, number), current),
  };

  // Numbers can jump, so one more or less means the neighbouring bar.
  function choose(wanted: number): void {
    const index = bars.findIndex((bar) => compareBars(program, bar, value) === 0);
    const isStep = Math.abs(wanted - current) <= 1;
    const bar = bars[isStep ? index + wanted - current : numbers.findIndex((one) => one >= wanted)];
    if (bar) onChange(bar);
  }

  return <StepperRow label={label} hint={hint} value={current} limits={limits} onChange={choose} />;
}

interface OneBarProps extends Pick<Props, 'program' | 'value' | 'onChange'> {
  readonly step: ProgramStep;
}

/** Picks one bar out of a step that repeats. */
export function OneBarStepper({ step, ...props }: OneBarProps): ReactNode {
  if (step.repeats === 1) return null;
  return <BarStepper label="Bar" hint="To change one bar alone" bars={barsOf(step)} {...props} />;
}

import { useState, type ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { Rule } from '@/components/ui/Card';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  compareBars,
  firstBarOf,
  lastBarOf,
  rangeOf,
  type BarRange,
  type BarRef,
} from '@/lib/timing/barNumbers';
import { stepById } from '@/lib/timing/program';

import { BarRow } from './BarRow';

/** Where to start, and which bars to loop. */
export function RangeFields(): ReactNode {
  const { practice } = useServices();
  const program = usePlayback((state) => state.program);
  const { start, range } = usePlayback((state) => state.practice);
  const { steps, stepCount } = program;
  const [first, last] = [steps.items[0], steps.items.at(-1)];
  if (!first || !last) return null;
  const from = start ?? range?.from ?? firstBarOf(first);

  function startAtStep(number: number): void {
    const step = steps.items.find((each) => each.number >= number);
    practice.startFrom(step && firstBarOf(step));
  }

  return (
    <>
      <StepperRow
        label="Start at step"
        value={stepById(program, from.stepId)?.number ?? 1}
        limits={{ min: 1, max: stepCount }}
        tooHigh={`The last step is ${stepCount}`}
        onChange={startAtStep}
      />
      <BarRow label="Start at bar" value={from} onChange={practice.startFrom} />
      <SwitchRow
        label="Loop bars"
        value={range !== undefined}
        onChange={(on) => practice.loop(on ? { from, to: lastBarOf(last) } : undefined)}
      />
      {range && <LoopEnds {...range} />}
      <Rule />
    </>
  );
}

/** The two ends can be typed in either order, though the first entry crosses the old other end. */
function LoopEnds({ from, to }: BarRange): ReactNode {
  const { practice } = useServices();
  const program = usePlayback((state) => state.program);
  const [typedTo, setTypedTo] = useState<BarRef>();

  function setFrom(bar: BarRef, typed: boolean): void {
    const ends = typed && typedTo ? [typedTo, to] : [to];
    setTypedTo(undefined);
    practice.loop({
      from: bar,
      to: ends.find((end) => compareBars(program, bar, end) <= 0) ?? bar,
    });
  }

  function setTo(bar: BarRef, typed: boolean): void {
    const range = rangeOf(program, from, bar);
    setTypedTo(typed ? bar : undefined);
    practice.loop(typed ? range : { from: range.from, to: bar });
  }

  return (
    <>
      <BarRow label="From bar" value={from} onChange={setFrom} />
      <BarRow label="To bar" value={to} after={from} onChange={setTo} />
    </>
  );
}

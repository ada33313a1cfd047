import { useState, type ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { barNumbered, numberOfBar, rangeBetween } from '@/lib/timing/barNumbers';
import { stepById } from '@/lib/timing/program';

/** Where to start, and which bars to loop. */
export function PassageFields(): ReactNode {
  const { practice } = useServices();
  const program = usePlayback((state) => state.program);
  const { start, range } = usePlayback((state) => state.practice);
  // A new first bar often passes the old last one. Swapping them then would undo the entry.
  const [fromLeads, setFromLeads] = useState(false);
  const { steps, stepCount, barCount } = program;
  const startBar = (start && numberOfBar(program, start)) ?? 1;
  const [low, high] = range
    ? [numberOfBar(program, range.from) ?? 1, numberOfBar(program, range.to) ?? 1]
    : [startBar, barCount];
  const [from, to] = fromLeads ? [high, low] : [low, high];
  const bars = { limits: { min: 1, max: barCount }, tooHigh: `The last bar is ${barCount}` };

  function startAtStep(number: number): void {
    const step = steps.items.find((each) => each.number >= number);
    practice.startFrom(step && { stepId: step.id, repeat: 0 });
  }

  function loop(first: number, last: number, keepOrder: boolean): void {
    setFromLeads(keepOrder && first > last);
    practice.loop(rangeBetween(program, first, last));
  }

  return (
    <>
      <StepperRow
        label="Start at step"
        value={(start && stepById(program, start.stepId)?.number) ?? 1}
        limits={{ min: 1, max: stepCount }}
        tooHigh={`The last step is ${stepCount}`}
        onChange={startAtStep}
      />
      <StepperRow
        label="Start at bar"
        value={startBar}
        {...bars}
        onChange={(number) => practice.startFrom(barNumbered(program, number))}
      />
      <SwitchRow
        label="Loop bars"
        value={range !== undefined}
        onChange={(on) => (on ? loop(low, high, false) : practice.change({ range: undefined }))}
      />
      {range && (
        <>
          <StepperRow label="From bar" value={from} {...bars} onChange={(n) => loop(n, to, true)} />
          <StepperRow label="To bar" value={to} {...bars} onChange={(n) => loop(from, n, false)} />
        </>
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { missingBarLabel } from '@/lib/text/playbackLabels';
import { barNumbered, barNumbersOf, numberOfBar, type BarRef } from '@/lib/timing/barNumbers';
import { chartOf } from '@/lib/timing/chart';
import { stepById } from '@/lib/timing/program';

interface Props {
  readonly label: string;
  readonly value: BarRef;
  /** A number that occurs twice means the next from this bar, or else from where the music is. */
  readonly after?: BarRef;
  readonly onChange: (bar: BarRef, typed: boolean) => void;
}

/** A bar by the score's number. Its buttons go from bar to bar, whatever the numbers do. */
export function BarRow({ label, value, after, onChange }: Props): ReactNode {
  const { transport } = useServices();
  const program = usePlayback((state) => state.program);
  const [problem, setProblem] = useState<string>();
  const chart = chartOf(program);
  const number = numberOfBar(program, value);
  const explain = (entered: number): void => setProblem(missingBarLabel(program, entered));

  function type(entered: number): void {
    const bar = barNumbered(program, entered, after ?? transport.state.getState().position);
    explain(entered);
    if (bar) onChange(bar, true);
  }

  function step(by: number): void {
    const bar = chart.at(chart.indexOf(value) + by);
    setProblem(undefined);
    if (bar) onChange(bar, false);
  }

  return (
    <Row label={label} problem={problem}>
      <Stepper
        label={label}
        // A pickup lies just before the bar that it leads into.
        value={number ?? (stepById(program, value.stepId)?.firstBar ?? 1) - 1}
        format={(shown) => (number === undefined ? 'Pickup' : String(shown))}
        limits={barNumbersOf(program)}
        onChange={type}
        onStep={step}
        onClamped={explain}
      />
    </Row>
  );
}

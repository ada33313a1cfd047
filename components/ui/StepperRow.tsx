import { useState, type ReactNode } from 'react';

import { clamp } from '@/lib/numbers';

import { Row } from './Row';
import { Stepper, type StepperProps } from './Stepper';

export interface StepperRowProps extends Omit<StepperProps, 'onRefused' | 'onClamped'> {
  readonly hint?: string;
  /** Said of an entry above the limits, in place of the limits themselves. */
  readonly tooHigh?: string;
  /** Refuses an entry below the limits, with this reason. */
  readonly refusal?: string;
  /** Stands before the stepper. */
  readonly children?: ReactNode;
}

export function StepperRow(props: StepperRowProps): ReactNode {
  const { hint, tooHigh, refusal, children, onChange, ...stepper } = props;
  const { value, limits } = stepper;
  /** A problem is shown until the value changes. */
  const [problem, setProblem] = useState<{ readonly text: string; readonly value: number }>();
  if (problem && problem.value !== value) setProblem(undefined);

  function change(changed: number): void {
    setProblem(undefined);
    onChange(changed);
  }

  function explainLimits(entered: number): void {
    const text = (entered > limits.max && tooHigh) || `${limits.min} to ${limits.max}`;
    setProblem({ text, value: clamp(entered, limits) });
  }

  return (
    <Row label={stepper.label} hint={hint} problem={problem?.text}>
      {children}
      <Stepper
        {...stepper}
        onChange={change}
        onClamped={explainLimits}
        onRefused={refusal === undefined ? undefined : () => setProblem({ text: refusal, value })}
      />
    </Row>
  );
}

import { useState, type ReactNode } from 'react';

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
  const { min, max } = stepper.limits;
  const [problem, setProblem] = useState<string>();

  function change(value: number): void {
    setProblem(undefined);
    onChange(value);
  }

  return (
    <Row label={stepper.label} hint={hint} problem={problem}>
      {children}
      <Stepper
        {...stepper}
        onChange={change}
        onClamped={(entered) => setProblem((entered > max && tooHigh) || `${min} to ${max}`)}
        onRefused={refusal === undefined ? undefined : () => setProblem(refusal)}
      />
    </Row>
  );
}

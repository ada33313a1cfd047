import type { ReactNode } from 'react';

import { StepperRow, type StepperRowProps } from '@/components/ui/StepperRow';
import { BPM, BPM_DECIMALS } from '@/lib/model/limits';
import type { Pulse } from '@/lib/model/pulse';
import { bpmText, tempoLabel } from '@/lib/text/labels';

interface Props extends Omit<StepperRowProps, 'limits'> {
  /** The note that the tempo counts. */
  readonly pulse?: Pulse;
}

export function BpmRow({ pulse, hint, ...props }: Props): ReactNode {
  return (
    <StepperRow
      limits={BPM}
      decimals={BPM_DECIMALS}
      format={bpmText}
      hint={hint ?? (pulse && tempoLabel(props.value, props.value, pulse))}
      {...props}
    />
  );
}

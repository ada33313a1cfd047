import type { ReactNode } from 'react';

import { StepperRow, type StepperRowProps } from '@/components/ui/StepperRow';
import { BPM, BPM_DECIMALS } from '@/lib/model/limits';
import { bpmText } from '@/lib/text/labels';

export function BpmRow(props: Omit<StepperRowProps, 'limits'>): ReactNode {
  return <StepperRow limits={BPM} decimals={BPM_DECIMALS} format={bpmText} {...props} />;
}

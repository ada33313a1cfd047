import type { ReactNode } from 'react';

import { StepperRow, type StepperRowProps } from '@/components/ui/StepperRow';
import { SPEED_PERCENT } from '@/lib/model/limits';

export const PERCENT_STEP = 5;

export function PercentRow(props: Omit<StepperRowProps, 'limits'>): ReactNode {
  return <StepperRow limits={SPEED_PERCENT} step={PERCENT_STEP} format={percentText} {...props} />;
}

export function percentText(percent: number): string {
  return `${Math.round(percent)}%`;
}

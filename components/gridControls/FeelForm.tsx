import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { StepperRow, type StepperRowProps } from '@/components/ui/StepperRow';
import { LILT_PERCENT, LONG_BEAT, SWING_PERCENT } from '@/lib/model/limits';
import { FEEL_NAMES, feelAmount } from '@/lib/text/gridLabels';
import { EVEN, feelsOf, TRIPLET_SWING, withFeel, type Feel } from '@/lib/timing/feel';

import type { GridProps } from './gridProps';

type Field = Pick<StepperRowProps, 'hint' | 'limits' | 'step' | 'decimals'>;

const FIELDS: Readonly<Record<Feel, Field>> = {
  swing: { hint: '50% is even', limits: SWING_PERCENT },
  lilt: {
    hint: 'First of three; 33% is even',
    limits: { ...LILT_PERCENT, min: Math.floor(LILT_PERCENT.min) },
  },
  longBeat: {
    hint: 'Long to short; 1.5 is even',
    limits: LONG_BEAT,
    step: 0.05,
    decimals: 2,
  },
};

type Props = Pick<GridProps, 'grid' | 'onEdit'>;

/** A row each for swing, lilt and the long beat, if they suit the grid. */
export function FeelForm(props: Props): ReactNode {
  return feelsOf(props.grid).map((feel) => <FeelRow key={feel} {...props} feel={feel} />);
}

export function FeelRow({ grid, onEdit, feel }: Props & { readonly feel: Feel }): ReactNode {
  const set = (amount: number): void => onEdit((draft) => withFeel(draft, feel, amount));
  return (
    <StepperRow
      label={FEEL_NAMES[feel]}
      value={grid[feel] ?? EVEN[feel]}
      format={(amount) => feelAmount(feel, amount)}
      onChange={set}
      {...FIELDS[feel]}
    >
      {feel === 'swing' && (
        <Chip
          text={grid.swing ? 'Even' : 'Triplet'}
          onPress={() => set(grid.swing ? EVEN.swing : TRIPLET_SWING)}
        />
      )}
    </StepperRow>
  );
}

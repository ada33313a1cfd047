import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/Choice';
import { times } from '@/lib/lists';
import { COUNT_IN_BARS } from '@/lib/model/limits';
import { counted } from '@/lib/text/labels';

interface Props {
  readonly value: number;
  readonly onChange: (bars: number) => void;
}

export function CountInRow(props: Props): ReactNode {
  return (
    <ChoiceRow
      label="Count-in"
      options={times(COUNT_IN_BARS.max + 1, (bars) => bars)}
      textOf={(bars) => (bars === 0 ? 'Off' : counted(bars, 'bar'))}
      {...props}
    />
  );
}

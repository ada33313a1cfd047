import type { ReactNode } from 'react';

import { insertAt } from '@/lib/lists';
import { sectionLabels, stepLabels } from '@/lib/text/listLabels';

import type { RowActions } from './DragHandle';
import { isSameRow, type Hover, type Row, type RowSetting } from './rows';
import { SectionHeading } from './SectionHeading';
import { StepRow } from './StepRow';

interface Props extends RowSetting {
  readonly rows: readonly Row[];
  /** The first and last slots to draw. */
  readonly from: number;
  readonly to: number;
  readonly hover: Hover | undefined;
  /** The row that is being dragged or swiped. */
  readonly held: Row | undefined;
  readonly actions: RowActions;
}

/** The rows in and near the viewport, each in the slot that a drag gives it. */
export function NearRows(props: Props): ReactNode {
  const { rows, from, to, hover, held, actions, program, underWay, height, pictured } = props;
  const shown = hover ? insertAt(hover.others, hover.slot, hover.row) : rows;
  const slots = new Map(shown.slice(from, to + 1).map((row, index) => [row, from + index]));
  // A lifted row stays mounted and in its stored order, or the touch that holds it would be dropped.
  if (hover) slots.set(hover.row, hover.slot);
  const drawn = [...slots].sort(([one], [other]) => one.slot - other.slot);

  return drawn.map(([row, slot]) => {
    const { kind, id, number } = row;
    const common = { id, number, slot, height, vacant: isSameRow(row, held), actions };
    return kind === 'section' ? (
      <SectionHeading
        key={kind + id}
        {...common}
        {...sectionLabels(row, underWay)}
        folded={row.folded}
      />
    ) : (
      <StepRow
        key={kind + id}
        {...common}
        {...stepLabels(row.step, program, underWay)}
        pictured={pictured}
        first={shown[slot - 1]?.kind !== 'step'}
        last={shown[slot + 1]?.kind !== 'step'}
      />
    );
  });
}

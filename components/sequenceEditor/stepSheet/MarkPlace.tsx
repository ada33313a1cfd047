import type { ReactNode } from 'react';

import { StepperRow } from '@/components/ui/StepperRow';
import { roomAround, withMarkMoved } from '@/lib/editing/markMoves';
import { barOf, markAt, type Point } from '@/lib/editing/points';
import { reachOf, withReach } from '@/lib/editing/reach';
import { roundTo } from '@/lib/numbers';
import { counted } from '@/lib/text/labels';
import { compareBars, type BarRef } from '@/lib/timing/barNumbers';

import type { SequenceEdits } from '../useSequenceEdits';
import { BarStepper } from './BarStepper';
import type { MarkProps } from './markChanges';

interface Props extends MarkProps {
  /** In the bar where the mark stands. */
  readonly beats: number;
  readonly edits: SequenceEdits;
  /** Says where the mark now stands, so that the page stays with it. */
  readonly onPoint: (point: Point) => void;
}

/** From which bar and beat a mark holds, and until which bar. */
export function MarkPlace({ program, point, beats, edits, onPoint }: Props): ReactNode {
  const room = roomAround(program, point);
  const reach = markAt(program, point) && reachOf(program, point);
  const beat = roundTo(point.at.beat + 1, 2);

  function move(bar: BarRef, toBeat: number): void {
    const to = room.nearest(bar, toBeat);
    if (to && edits.edit((draft, context) => withMarkMoved(draft, point, to, context))) onPoint(to);
  }

  function holdUntil(last: BarRef): void {
    const setting = `until ${JSON.stringify(point)}`;
    edits.adjust(setting, (draft, context) => withReach(draft, point, last, context));
    onPoint(point);
  }

  return (
    <>
      <BarStepper
        label="From bar"
        program={program}
        bars={room.bars}
        value={barOf(point)}
        onChange={(bar) => move(bar, point.at.beat)}
      />
      <StepperRow
        label="From beat"
        value={beat}
        limits={{ min: 1, max: Math.max(beats, beat) }}
        decimals={2}
        onChange={(wanted) => move(barOf(point), roundTo(wanted - 1, 2))}
      />
      {reach && (
        <BarStepper
          label="Until bar"
          hint={counted(
            reach.bars.filter((bar) => compareBars(program, bar, reach.last) <= 0).length,
            'bar',
          )}
          program={program}
          bars={reach.bars}
          value={reach.last}
          onChange={holdUntil}
        />
      )}
    </>
  );
}

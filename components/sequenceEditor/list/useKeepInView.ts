import { useEffect, useEffectEvent, useRef } from 'react';

import { stepsOf, type Section } from '@/lib/model/sequence';
import type { Position } from '@/lib/timing/position';

import { isSameRow, type Row, type RowRef } from './rows';
import type { RowWindow } from './useRowWindow';

interface Interest {
  readonly sections: readonly Section[];
  readonly handled: RowRef | undefined;
  /** The row whose sheet is open, and may move it. */
  readonly opened: RowRef | undefined;
  /** Nothing while a row is held, or the list would slip from under the finger. */
  readonly playing: Position | undefined;
}

/**
 * Scrolls to the row that is being played or worked on. New rows can be reached only once the list
 * has grown, so it must then call the function that this returns.
 */
export function useKeepInView(
  rows: readonly Row[],
  window: RowWindow,
  { sections, handled, opened, playing }: Interest,
): () => void {
  const lastSeen = useRef(sections);
  const slotOf = (wanted: RowRef | undefined): number | undefined =>
    wanted && rows.find((row) => isSameRow(row, wanted))?.slot;
  const openedSlot = slotOf(opened);

  const reveal = useEffectEvent((row: RowRef | undefined) => {
    const slot = slotOf(row);
    if (slot !== undefined) window.reveal(slot);
  });

  const follow = useEffectEvent(({ stepId, sectionId }: Position) => {
    const heading = rows[slotOf({ kind: 'section', id: sectionId }) ?? -1];
    const isHidden = heading?.kind === 'section' && heading.folded;
    const slot = isHidden ? heading.slot : slotOf({ kind: 'step', id: stepId });
    if (slot !== undefined) window.follow(slot);
  });

  useEffect(() => reveal(handled), [handled]);
  useEffect(() => reveal(opened), [opened, openedSlot]);
  useEffect(() => playing && follow(playing), [playing]);

  return function revealAdded(): void {
    const known = new Set(stepsOf({ sections: lastSeen.current }).map(({ id }) => id));
    const added = rows.find(({ kind, id }) => kind === 'step' && !known.has(id));
    if (added) window.reveal(added.slot);
    lastSeen.current = sections;
  };
}

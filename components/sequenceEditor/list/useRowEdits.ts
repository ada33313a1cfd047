import { useState } from 'react';

import { useServices } from '@/components/hooks/services';
import { destinationBeside } from '@/lib/editing/move';
import { findStep } from '@/lib/editing/steps';
import type { Section } from '@/lib/model/sequence';

import { useSequenceEdits } from '../useSequenceEdits';
import type { RowActions } from './DragHandle';
import { sectionIndexAt, stepPlaceAt, type RowRef } from './rows';
import type { Hover } from './useReorder';

interface RowEdits extends Omit<RowActions, 'open'> {
  /** The row that was moved last. */
  readonly moved: RowRef | undefined;
  drop(hover: Hover): void;
  isFolded(section: Section): boolean;
}

/** Each edit reads the sequence as it is made, so the rows that hold these need not be redrawn. */
export function useRowEdits(sequenceId: string): RowEdits {
  const { drafts } = useServices();
  const edits = useSequenceEdits(sequenceId);
  const [moved, setMoved] = useState<RowRef>();
  const [sizeWhenFolded, setSizeWhenFolded] = useState<ReadonlyMap<string, number | undefined>>();
  const sectionsNow = (): readonly Section[] => drafts.sequence.find(sequenceId)?.sections ?? [];

  function move({ kind, id }: RowRef, by: -1 | 1): void {
    const sections = sectionsNow();
    if (kind === 'section') {
      edits.moveSection(id, sections.findIndex((section) => section.id === id) + by);
    } else {
      const found = findStep({ sections }, id);
      const destination = found && destinationBeside({ sections }, found, by);
      if (destination) edits.moveStep(id, destination);
    }
    setMoved({ kind, id });
  }

  function drop({ row, others, slot }: Hover): void {
    if (row.kind === 'section') edits.moveSection(row.id, sectionIndexAt(others, slot));
    else edits.moveStep(row.id, stepPlaceAt(others, row, slot));
    setMoved(row);
  }

  function remove({ kind, id }: RowRef): void {
    if (kind === 'section') edits.removeSection(id);
    else edits.removeStep(id);
  }

  function fold(id: string, folded: boolean): void {
    const size = folded
      ? sectionsNow().find((section) => section.id === id)?.steps.length
      : undefined;
    setSizeWhenFolded((sizes) => new Map(sizes).set(id, size));
  }

  /** A section unfolds when it gains a step, so that nothing arrives unseen. */
  function isFolded({ id, steps }: Section): boolean {
    return steps.length <= (sizeWhenFolded?.get(id) ?? -1);
  }

  return { moved, move, drop, remove, fold, isFolded };
}

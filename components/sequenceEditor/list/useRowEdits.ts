import { useState } from 'react';

import { useServices } from '@/components/hooks/services';
import { destinationBeside } from '@/lib/editing/move';
import { findStep } from '@/lib/editing/steps';
import type { Section } from '@/lib/model/sequence';

import { useSequenceEdits } from '../useSequenceEdits';
import type { RowActions } from './DragHandle';
import { sectionDestination, stepDestination, type Hover, type RowRef } from './rows';

interface RowEdits extends Omit<RowActions, 'open'> {
  /** The row that was moved or folded last. */
  readonly handled: RowRef | undefined;
  drop(hover: Hover): void;
  isFolded(section: Section): boolean;
}

/** Each edit reads the sequence as it is made, so the rows that hold these need not be redrawn. */
export function useRowEdits(sequenceId: string): RowEdits {
  const { drafts } = useServices();
  const edits = useSequenceEdits(sequenceId);
  const [handled, setHandled] = useState<RowRef>();
  const [foldedAway, setFoldedAway] = useState<ReadonlyMap<string, Set<string> | undefined>>();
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
    setHandled({ kind, id });
  }

  function drop(hover: Hover): void {
    const { row } = hover;
    if (row.kind === 'section') edits.moveSection(row.id, sectionDestination(hover));
    else edits.moveStep(row.id, stepDestination(hover));
    setHandled(row);
  }

  function remove({ kind, id }: RowRef): void {
    if (kind === 'section') edits.removeSection(id);
    else edits.removeStep(id);
  }

  function fold(id: string, folded: boolean): void {
    const steps = sectionsNow().find((section) => section.id === id)?.steps;
    const stepIds = folded ? new Set(steps?.map((step) => step.id)) : undefined;
    setFoldedAway((before) => new Map(before).set(id, stepIds));
    setHandled({ kind: 'section', id });
  }

  /** A section unfolds when it gains a step, so that nothing arrives unseen. */
  function isFolded({ id, steps }: Section): boolean {
    const stepIds = foldedAway?.get(id);
    return stepIds !== undefined && steps.every((step) => stepIds.has(step.id));
  }

  return { handled, move, drop, remove, fold, isFolded };
}

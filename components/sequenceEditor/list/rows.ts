import type { Destination } from '@/lib/editing/move';
import type { Section } from '@/lib/model/sequence';
import type { Step } from '@/lib/model/step';
import { clamp } from '@/lib/numbers';
import type { UnderWay } from '@/lib/text/listLabels';
import type { Program } from '@/lib/timing/program';

/** Names a step or a section, wherever it stands. */
export interface RowRef {
  readonly kind: 'step' | 'section';
  readonly id: string;
}

interface AnyRow extends RowRef {
  /** Its place in the list, from 0. All rows are of one height. */
  readonly slot: number;
  /** From 1, among all the steps of the piece or among its sections. */
  readonly number: number;
  readonly section: Section;
}

export type Row =
  | (AnyRow & { readonly kind: 'section'; readonly folded: boolean })
  | (AnyRow & { readonly kind: 'step'; readonly step: Step });

/** A lifted row, and the slot among the others where it would land. */
export interface Hover {
  readonly row: Row;
  readonly others: readonly Row[];
  readonly slot: number;
}

/** What every row is drawn from. */
export interface RowSetting {
  readonly program: Program;
  readonly underWay: UnderWay | undefined;
  readonly height: number;
  readonly pictured: boolean;
}

/** One section that has no name and plays once is just a list of steps. */
export function hasHeadings(sections: readonly Section[]): boolean {
  return sections.length > 1 || sections.some(({ name, plays }) => name || plays !== 1);
}

export function rowsOf(
  sections: readonly Section[],
  isFolded: (section: Section) => boolean,
): Row[] {
  const rows: Row[] = [];
  const headed = hasHeadings(sections);
  let stepsAbove = 0;
  sections.forEach((section, index) => {
    const { id, steps } = section;
    const folded = headed && isFolded(section);
    if (headed)
      rows.push({ kind: 'section', id, slot: rows.length, number: index + 1, section, folded });
    for (const step of steps) {
      const number = ++stepsAbove;
      if (!folded)
        rows.push({ kind: 'step', id: step.id, slot: rows.length, number, section, step });
    }
  });
  return rows;
}

export function isSameRow(one: RowRef, other: RowRef | undefined): boolean {
  return one.id === other?.id && one.kind === other.kind;
}

/** The rows that stay in the list while one is lifted. A heading takes its steps with it. */
export function rowsWithout(rows: readonly Row[], lifted: Row): Row[] {
  return rows.filter((row) =>
    lifted.kind === 'step' ? row !== lifted : row.section !== lifted.section,
  );
}

/** Where among the `others` a lifted row can go. A step needs a section, and sections do not nest. */
export function nearestSlot(others: readonly Row[], lifted: Row, wanted: number): number {
  if (lifted.kind === 'step') {
    const min = others[0]?.kind === 'section' ? 1 : 0;
    return clamp(Math.round(wanted), { min, max: others.length });
  }
  const isNearer = (slot: number, than: number): boolean =>
    Math.abs(slot - wanted) < Math.abs(than - wanted);
  return others.reduce(
    (nearest, { kind }, slot) => (kind === 'section' && isNearer(slot, nearest) ? slot : nearest),
    others.length,
  );
}

/** Where a dropped step goes. Under a folded heading, that is the end of the section. */
export function stepDestination({ row, others, slot }: Hover): Destination {
  const heading = others.slice(0, slot).findLast((above) => above.kind === 'section');
  if (!heading) return { sectionId: row.section.id, index: slot };
  const stepsBetween = slot - others.indexOf(heading) - 1;
  return {
    sectionId: heading.id,
    index: heading.folded ? heading.section.steps.length : stepsBetween,
  };
}

/** The index that a dropped section takes. */
export function sectionDestination({ others, slot }: Hover): number {
  return others.slice(0, slot).filter(({ kind }) => kind === 'section').length;
}

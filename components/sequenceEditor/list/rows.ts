import type { Section } from '@/lib/model/sequence';
import type { Step } from '@/lib/model/step';
import { clamp } from '@/lib/numbers';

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

/** Where a step goes that is dropped in a slot. Under a folded heading, that is the section's end. */
export function stepPlaceAt(
  others: readonly Row[],
  lifted: Row,
  slot: number,
): { sectionId: string; index: number } {
  const heading = others.slice(0, slot).findLastIndex(({ kind }) => kind === 'section');
  const above = others[heading];
  if (above?.kind !== 'section') return { sectionId: lifted.section.id, index: slot };
  return {
    sectionId: above.id,
    index: above.folded ? above.section.steps.length : slot - heading - 1,
  };
}

export function sectionIndexAt(others: readonly Row[], slot: number): number {
  return others.slice(0, slot).filter(({ kind }) => kind === 'section').length;
}

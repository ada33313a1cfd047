import { lastIndexWhere, times } from '@/lib/lists';
import { groupStarts } from '@/lib/model/groups';
import { sum } from '@/lib/numbers';
import { sectionLabels } from '@/lib/text/listLabels';
import { joinedByDots } from '@/lib/text/labels';
import type { Program } from '@/lib/timing/program';

export const HEADING_HEIGHT = 28;

export interface ChartRow {
  readonly index: number;
  /** Of the section that this row opens. */
  readonly heading: string | undefined;
  /** Indices in the chart. */
  readonly bars: readonly number[];
  readonly offset: number;
  readonly length: number;
}

interface ChartRows {
  readonly count: number;
  readonly height: number;
  at(index: number): ChartRow;
  /** The row that holds a bar of the chart. */
  indexOf(bar: number): number;
}

/** Each section begins a row. A piece can have 198,000 bars, so rows are made only when asked for. */
export function chartRows(program: Program, columns: number, rowHeight: number): ChartRows {
  const barCounts = program.sections.items.map(({ steps }) =>
    sum(steps.items.map(({ repeats }) => repeats)),
  );
  const rowCounts = barCounts.map((bars) => Math.ceil(bars / columns));
  const headings = program.written.sections.map((section, at, { length }) => {
    const { title, remarks } = sectionLabels({ section, number: at + 1, folded: false });
    return length > 1 || section.name || remarks ? joinedByDots(title, remarks) : undefined;
  });
  const heights = rowCounts.map((rows, at) => rows && rows * rowHeight + heightOf(headings[at]));
  const [firstBars, firstRows, tops] = [
    groupStarts(barCounts),
    groupStarts(rowCounts),
    groupStarts(heights),
  ];

  return {
    count: sum(rowCounts),
    height: sum(heights),
    at(index) {
      const section = lastIndexWhere(firstRows, (first) => first <= index);
      const row = index - (firstRows[section] ?? 0);
      const heading = row === 0 ? headings[section] : undefined;
      const count = Math.min(columns, (barCounts[section] ?? 0) - row * columns);
      const above = row && row * rowHeight + heightOf(headings[section]);
      return {
        index,
        heading,
        bars: times(count, (column) => (firstBars[section] ?? 0) + row * columns + column),
        offset: (tops[section] ?? 0) + above,
        length: rowHeight + heightOf(heading),
      };
    },
    indexOf(bar) {
      const section = lastIndexWhere(firstBars, (first) => first <= bar);
      return (firstRows[section] ?? 0) + Math.floor((bar - (firstBars[section] ?? 0)) / columns);
    },
  };
}

function heightOf(heading: string | undefined): number {
  return heading === undefined ? 0 : HEADING_HEIGHT;
}

import type { Palette } from '@/components/theme/tokens';
import { times } from '@/lib/lists';
import { splitsOf, subAccentsOf, type Accent, type Beat } from '@/lib/model/beat';
import { cellIndexAt, cellsOf, type BeatCell } from '@/lib/model/cells';
import type { Grid } from '@/lib/model/grid';
import type { Layer } from '@/lib/model/layer';
import { sum } from '@/lib/numbers';
import { counted } from '@/lib/text/labels';
import { feltLength, swungLength } from '@/lib/timing/feel';
import type { Light } from '@/lib/timing/lights';

/** One subdivision of a cell. */
interface Tick {
  readonly accent: Accent;
  /** Against an even one. */
  readonly length: number;
  /** More than one where it is divided again. */
  readonly notes: number;
}

export interface Cell {
  readonly accent: Accent;
  readonly ticks: readonly Tick[];
  /** The first of the lane's beats that it takes up, and how many. Only a tuplet takes several. */
  readonly first: number;
  readonly span: number;
  /** How long it lasts, against an even beat. */
  readonly length: number;
}

/** A line of cells to draw: a grid's beats, a beat's subdivisions, or a layer's hits. */
export interface Lane {
  readonly cells: readonly Cell[];
  readonly groups: readonly number[];
  /** The beats to caption. A lane of subdivisions or hits has none. */
  readonly beats: readonly Beat[];
  /** The beats of a long bar that come before these, which the captions count on from. */
  readonly beatsBefore?: number;
  /** What a screen reader calls a cell. */
  readonly noun: string;
  readonly address: GridAddress;
  /** For a light that falls on its grid. */
  litCell(light: Light): number | undefined;
}

/** Where a grid stands in the music. A lone pattern is part 0 of a step that has its id. */
export type GridAddress = Pick<Light, 'stepId' | 'part'>;

/** How much of its cell's height each accent fills. */
export const ACCENT_HEIGHT: Readonly<Record<Accent, number>> = {
  strong: 1,
  normal: 0.7,
  none: 0.42,
  muted: 0.42,
};

export function accentColour(accent: Accent, palette: Palette): string {
  if (accent === 'strong') return palette.action;
  return accent === 'normal' ? palette.normalBeat : palette.softBeat;
}

export function beatLane(grid: Grid, address: GridAddress, beatsBefore?: number): Lane {
  const cells = cellsOf(grid).map((cell) => ({
    accent: cell.beat.accent,
    ticks: ticksOf(grid, cell),
    first: cell.first,
    span: cell.span,
    length: sum(times(cell.span, (beat) => feltLength(grid, cell.first + beat))),
  }));
  return {
    cells,
    groups: grid.groups,
    beats: grid.beats,
    beatsBefore,
    noun: 'Beat',
    address,
    litCell: (light) => light.cell,
  };
}

export function subdivisionLane(grid: Grid, cell: BeatCell, address: GridAddress): Lane {
  const index = cellIndexAt(grid, cell.first);
  return {
    ...cellsOfTicks(ticksOf(grid, cell)),
    noun: 'Subdivision',
    address,
    litCell: (light) => (light.cell === index ? light.subdivision : undefined),
  };
}

export function layerLane(layer: Layer, index: number, address: GridAddress): Lane {
  return {
    ...cellsOfTicks(layer.accents.map(evenTick)),
    noun: `Layer ${index + 1} hit`,
    address,
    litCell: (light) => light.hits[index],
  };
}

export function isAt({ address }: Lane, other: GridAddress | undefined): boolean {
  return address.stepId === other?.stepId && address.part === other.part;
}

/** −1 if the light falls on none of the lane's cells. */
export function litCellOf(lane: Lane, light: Light | undefined): number {
  return light && isAt(lane, light) ? (lane.litCell(light) ?? -1) : -1;
}

function ticksOf(grid: Grid, cell: BeatCell): Tick[] {
  const splits = splitsOf(cell.beat);
  return subAccentsOf(cell.beat).map((accent, index) => ({
    accent,
    length: swungLength(grid, cell, index),
    notes: splits[index] ?? 1,
  }));
}

function evenTick(accent: Accent): Tick {
  return { accent, length: 1, notes: 1 };
}

/** Gives each tick a cell, whose own ticks are the notes that it is divided into. */
function cellsOfTicks(ticks: readonly Tick[]): Pick<Lane, 'cells' | 'groups' | 'beats'> {
  const cells = ticks.map(({ accent, length, notes }, first) => ({
    accent,
    ticks: notes > 1 ? times(notes, (note) => evenTick(note === 0 ? accent : 'none')) : [],
    first,
    span: 1,
    length,
  }));
  return { cells, groups: [cells.length], beats: [] };
}

/** "5:3", for five notes in the time of three beats. */
export function tupletRatio({ ticks, span }: Cell): string | undefined {
  return span > 1 ? `${ticks.length}:${span}` : undefined;
}

/** "Beat 3, muted, 2 subdivisions" */
export function cellName({ noun, beats }: Lane, { accent, ticks, first, span }: Cell): string {
  const { kriya, hold } = beats[first] ?? {};
  const parts = [
    `${noun} ${first + 1}`,
    accent,
    ticks.length > 0 && counted(ticks.length, 'subdivision'),
    span > 1 && `over ${span} beats`,
    ticks.some(({ notes }) => notes > 1) && 'divided again',
    kriya,
    hold && (hold === 'cue' ? 'held until Go' : `held ${hold} times`),
  ];
  return parts.filter(Boolean).join(', ');
}

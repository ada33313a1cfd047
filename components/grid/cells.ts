import type { Palette } from '@/components/theme/tokens';
import type { Accent, Beat } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import type { Layer } from '@/lib/model/layer';
import { counted } from '@/lib/text/labels';
import type { Light } from '@/services/playback/playhead';

export type Cell = Pick<Beat, 'accent' | 'subAccents' | 'kriya' | 'hold'>;

/** A line of cells to draw: a grid's beats, a beat's subdivisions, or a layer's hits. */
export interface Lane {
  readonly cells: readonly Cell[];
  readonly groups: readonly number[];
  /** What a screen reader calls a cell. */
  readonly noun: string;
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

export function beatLane(grid: Grid, address: GridAddress): Lane {
  return {
    cells: grid.beats,
    groups: grid.groups,
    noun: 'Beat',
    litCell: (light) => (fallsOn(light, address) ? light.cell : undefined),
  };
}

export function subdivisionLane(beat: Beat, index: number, address: GridAddress): Lane {
  return plainLane(beat.subAccents, 'Subdivision', (light) =>
    fallsOn(light, address) && light.cell === index ? light.subdivision : undefined,
  );
}

export function layerLane(layer: Layer, index: number, address: GridAddress): Lane {
  return plainLane(layer.accents, `Layer ${index + 1} hit`, (light) =>
    fallsOn(light, address) ? light.hits[index] : undefined,
  );
}

function fallsOn(light: Light, { stepId, part }: GridAddress): boolean {
  return light.stepId === stepId && light.part === part;
}

function plainLane(accents: readonly Accent[], noun: string, litCell: Lane['litCell']): Lane {
  const cells = accents.map((accent) => ({ accent, subAccents: [] }));
  return { cells, groups: [cells.length], noun, litCell };
}

/** "Beat 3, muted, 2 subdivisions" */
export function cellName(noun: string, index: number, cell: Cell): string {
  const { accent, subAccents, kriya, hold } = cell;
  const subdivisions = subAccents.length > 0 && counted(subAccents.length, 'subdivision');
  return [`${noun} ${index + 1}`, accent, subdivisions, kriya, hold && `held ${hold} times`]
    .filter(Boolean)
    .join(', ');
}

/** What stands under a cell: its number, then its kriya and hold if the lane has any. */
export function captionLines({ cells }: Lane): number {
  return cells.some(({ kriya, hold }) => kriya ?? hold) ? 2 : 1;
}

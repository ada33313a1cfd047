import type { Palette } from '@/components/theme/tokens';
import type { Accent, Beat } from '@/lib/model/beat';
import type { Layer } from '@/lib/model/layer';
import { groupsOf, type Pattern } from '@/lib/model/pattern';
import { counted } from '@/lib/text/labels';
import type { Light } from '@/services/playback/playhead';

export type Cell = Pick<Beat, 'accent' | 'subAccents' | 'mark' | 'hold'>;

/** A line of cells to draw: a pattern's beats, a beat's subdivisions, or a layer's pulses. */
export interface Lane {
  readonly cells: readonly Cell[];
  readonly groups: readonly number[];
  /** What a screen reader calls a cell. */
  readonly noun: string;
  litCell(light: Light): number | undefined;
}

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

export function beatLane(pattern: Pattern): Lane {
  return {
    cells: pattern.beats,
    groups: groupsOf(pattern),
    noun: 'Beat',
    litCell: ({ place }) => (place.grid.pattern.id === pattern.id ? place.index : undefined),
  };
}

export function subdivisionLane(beat: Beat): Lane {
  return plainLane(beat.subAccents, 'Subdivision', ({ place, subdivision }) =>
    place.beat.id === beat.id ? subdivision : undefined,
  );
}

export function layerLane(layer: Layer, index: number): Lane {
  return plainLane(
    layer.accents,
    `Layer ${index + 1} pulse`,
    ({ place, pulses }) =>
      pulses[place.grid.pattern.layers?.findIndex(({ id }) => id === layer.id) ?? -1],
  );
}

function plainLane(accents: readonly Accent[], noun: string, litCell: Lane['litCell']): Lane {
  const cells = accents.map((accent) => ({ accent, subAccents: [] }));
  return { cells, groups: [cells.length], noun, litCell };
}

/** "Beat 3, muted, 2 subdivisions" */
export function cellName(noun: string, index: number, cell: Cell): string {
  const { accent, subAccents, mark, hold } = cell;
  const subdivisions = subAccents.length > 0 && counted(subAccents.length, 'subdivision');
  return [`${noun} ${index + 1}`, accent, subdivisions, mark, hold && `held ${hold} times`]
    .filter(Boolean)
    .join(', ');
}

/** What stands under a cell: its number, then its mark and hold if the lane has any. */
export function captionLines({ cells }: Lane): number {
  return cells.some(({ mark, hold }) => mark ?? hold) ? 2 : 1;
}

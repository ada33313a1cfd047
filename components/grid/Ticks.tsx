import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';

import type { GridLayout, Rect } from './layout';
import type { CellShape } from './shapes';

interface Props {
  readonly shapes: readonly CellShape[];
  readonly layout: GridLayout;
}

/** Up to 180 ticks, drawn as three paths. */
export function Ticks({ shapes, layout }: Props): ReactNode {
  const palette = usePalette();
  const paths = { sounding: '', resting: '', inMutedCell: '' };
  for (const { cell, ticks } of shapes) {
    ticks.forEach((tick, index) => {
      const rests = cell.subAccents[index] === 'muted';
      paths[cell.accent === 'muted' ? 'inMutedCell' : rests ? 'resting' : 'sounding'] += line(tick);
    });
  }
  const pen = { strokeWidth: shapes[0]?.ticks[0]?.width, strokeLinecap: 'round' } as const;
  if (!pen.strokeWidth) return null;

  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      <Path d={paths.sounding} stroke={palette.background} {...pen} />
      <Path d={paths.resting} stroke={palette.background} strokeOpacity={0.45} {...pen} />
      <Path d={paths.inMutedCell} stroke={palette.softBeat} {...pen} />
    </Svg>
  );
}

/** The round caps add half the width at each end. Some renderers skip a line of no length. */
function line({ x, y, width, height }: Rect): string {
  return `M${x + width / 2} ${y + width / 2}v${Math.max(0.01, height - width)}`;
}

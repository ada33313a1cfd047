import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';
import { ACCENTS, type Accent, type Beat } from '@/lib/model/beat';
import { cellsOf, type BeatCell } from '@/lib/model/cells';

import { ACCENT_HEIGHT, accentColour } from './cells';

const WIDTH = 56;
const HEIGHT = 26;
/** Stroking each cell is what rounds its corners. */
const STROKE = 1.5;

interface Props {
  readonly beats?: readonly Beat[];
  readonly scale?: number;
}

/** A bar's accents in miniature, for a list. */
export function Thumbnail({ beats = [], scale = 1 }: Props): ReactNode {
  const palette = usePalette();
  const cells = cellsOf({ beats });
  const pitch = WIDTH / Math.max(4, beats.length);
  const width = Math.max(0, pitch - STROKE - Math.min(1.5, pitch / 4));

  function outline(accent: Accent): string {
    const height = accent === 'muted' ? 0.5 : HEIGHT * ACCENT_HEIGHT[accent] - STROKE;
    const pathOf = ({ first, span }: BeatCell): string =>
      `M${first * pitch + STROKE / 2} ${HEIGHT - STROKE / 2}` +
      `v${-height}h${width + (span - 1) * pitch}v${height}z`;
    return cells.map((cell) => (cell.beat.accent === accent ? pathOf(cell) : '')).join('');
  }

  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {ACCENTS.filter((accent) => cells.some(({ beat }) => beat.accent === accent)).map(
          (accent) => (
            <Path
              key={accent}
              d={outline(accent)}
              fill={accentColour(accent, palette)}
              stroke={accentColour(accent, palette)}
              strokeWidth={STROKE}
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
}

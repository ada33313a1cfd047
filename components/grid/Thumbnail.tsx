import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';
import { ACCENTS, type Accent } from '@/lib/model/beat';

import { ACCENT_HEIGHT, accentColour } from './cells';

const WIDTH = 56;
const HEIGHT = 26;
/** Stroking each bar is what rounds its corners. */
const STROKE = 1.5;

interface Props {
  readonly beats?: readonly { readonly accent: Accent }[];
  readonly scale?: number;
}

/** A bar's accents in miniature, for a list. */
export function Thumbnail({ beats = [], scale = 1 }: Props): ReactNode {
  const palette = usePalette();
  const pitch = WIDTH / Math.max(4, beats.length);
  const width = Math.max(0, pitch - STROKE - Math.min(1.5, pitch / 4));

  function outline(accent: Accent): string {
    const height = accent === 'muted' ? 0.5 : HEIGHT * ACCENT_HEIGHT[accent] - STROKE;
    const bar = (index: number): string =>
      `M${index * pitch + STROKE / 2} ${HEIGHT - STROKE / 2}v${-height}h${width}v${height}z`;
    return beats.map((beat, index) => (beat.accent === accent ? bar(index) : '')).join('');
  }

  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {ACCENTS.filter((accent) => beats.some((beat) => beat.accent === accent)).map((accent) => (
          <Path
            key={accent}
            d={outline(accent)}
            fill={accentColour(accent, palette)}
            stroke={accentColour(accent, palette)}
            strokeWidth={STROKE}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

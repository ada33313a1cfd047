import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useSize } from '@/components/hooks/useSize';
import { usePalette } from '@/components/theme/theme';
import { Text } from '@/components/ui/Text';
import { bpmText } from '@/lib/text/labels';
import { tempoAt, type Ramp } from '@/lib/timing/curves';

import { curvePath, dotsPath, plotOf, type Plot } from './plot';

const LABEL_HEIGHT = 16;

interface Props {
  readonly ramp: Ramp;
  /** The progress of each beat or bar that gets a dot. */
  readonly dots: readonly number[];
  readonly height: number;
  /** Draws over the curve. */
  readonly children: (plot: Plot) => ReactNode;
}

export function TempoGraph({ ramp, dots, height, children }: Props): ReactNode {
  const palette = usePalette();
  const [size, measured] = useSize();
  const plot = size && plotOf(ramp, { width: size.width, height });
  const ends = ramp.from === ramp.to ? [0] : [0, 1];
  const pen = { fill: 'none', stroke: palette.action, strokeLinecap: 'round' } as const;

  return (
    <View style={{ height }} {...measured}>
      {plot && (
        <View
          accessible
          role="img"
          aria-label={`Tempo curve from ${bpmText(ramp.from)} to ${bpmText(ramp.to)} BPM`}
        >
          <Svg width={size.width} height={height}>
            <Path
              d={ends.map((end) => `M${plot.x(0)} ${plot.y(end)}H${plot.x(1)}`).join('')}
              stroke={palette.line}
            />
            <Path testID="tempo-curve" d={curvePath(plot)} strokeWidth={3} {...pen} />
            <Path d={dotsPath(plot, dots)} strokeWidth={8} {...pen} />
          </Svg>
          {ends.map((end) => (
            <Text
              key={end}
              variant="caption"
              allowFontScaling={false}
              style={[styles.label, { top: plot.y(end) - LABEL_HEIGHT / 2 }]}
            >
              {bpmText(tempoAt(ramp, end))}
            </Text>
          ))}
        </View>
      )}
      {plot && children(plot)}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 12, lineHeight: LABEL_HEIGHT },
});

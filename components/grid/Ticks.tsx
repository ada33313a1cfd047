import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { themed, usePalette } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import { clamp } from '@/lib/numbers';

import { tupletRatio } from './cells';
import type { GridLayout, Rect } from './layout';
import { placed, type CellShape } from './shapes';

interface Props {
  readonly shapes: readonly CellShape[];
  readonly layout: GridLayout;
}

/** Up to 180 ticks, drawn as three paths, and the figures of their tuplets. */
export function Ticks({ shapes, layout }: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const paths = { sounding: '', resting: '', inMutedCell: '' };
  for (const { cell, ticks } of shapes) {
    ticks.forEach((tick, index) => {
      const rests = cell.ticks[index]?.accent === 'muted';
      paths[cell.accent === 'muted' ? 'inMutedCell' : rests ? 'resting' : 'sounding'] += pill(tick);
    });
  }
  if (shapes.every(({ cell, ticks }) => ticks.length === 0 && cell.span === 1)) return null;

  return (
    <>
      <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
        <Path d={paths.sounding} fill={palette.background} />
        <Path d={paths.resting} fill={palette.background} fillOpacity={0.45} />
        <Path d={paths.inMutedCell} fill={palette.softBeat} />
      </Svg>
      {shapes.map((shape, index) => (
        <Fragment key={index}>
          {figuresOf(shape).map(({ text, box }, at) => (
            <View key={at} style={[styles.place, placed(box)]}>
              <Text
                variant="label"
                allowFontScaling={false}
                style={[
                  styles.figure,
                  {
                    fontSize: box.height * 0.85,
                    lineHeight: box.height,
                    paddingHorizontal: box.height / 5,
                  },
                ]}
              >
                {text}
              </Text>
            </View>
          ))}
        </Fragment>
      ))}
    </>
  );
}

function pill({ x, y, width, height }: Rect): string {
  const cap = `a${width / 2} ${width / 2} 0 0 1`;
  return `M${x} ${y + width / 2}${cap} ${width} 0v${height - width}${cap} ${-width} 0z`;
}

/** "5:3" at the top of a wide cell, and "3" over each tick that is divided again. */
function figuresOf({ cell, frame, ticks }: CellShape): { text: string; box: Rect }[] {
  const size = clamp(frame.height / 8, { min: 12, max: 28 });
  const small = size * 0.75;
  const figures = ticks.flatMap(({ x, width }, index) => {
    const notes = cell.ticks[index]?.notes ?? 1;
    if (notes === 1) return [];
    const top = Math.min(...ticks.map(({ y }) => y)) - small - 1;
    const box = { x: x + (width - small) / 2, y: top, width: small, height: small };
    return { text: String(notes), box };
  });
  // Where the figures would run into each other, the first stands for them all.
  const legible = cell.ticks.length * small * 0.6 > frame.width ? figures.slice(0, 1) : figures;
  const ratio = tupletRatio(cell);
  const ratioBox = { ...frame, y: frame.y + size / 3, height: size };
  return ratio ? [{ text: ratio, box: ratioBox }, ...legible] : legible;
}

const useStyles = themed((palette) => ({
  place: { alignItems: 'center' },
  // On a ground of its own, it reads alike on a cell that is lit and on one that is dimmed.
  figure: { borderRadius: RADIUS.round, backgroundColor: palette.background },
}));

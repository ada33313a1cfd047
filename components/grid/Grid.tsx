import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '@/components/hooks/services';
import { themed, usePalette } from '@/components/theme/theme';

import { Captions } from './Captions';
import { accentColour, isAt, type Lane } from './cells';
import { Highlight } from './Highlight';
import type { GridLayout } from './layout';
import { placed, shapesOf, type CellShape } from './shapes';
import { Ticks } from './Ticks';

interface Props {
  readonly lane: Lane;
  readonly layout: GridLayout;
  /** Shows how far each cell reaches, and a tick even in a beat that is not divided. */
  readonly editable?: boolean;
  /** For every cell, in place of its accent's. */
  readonly colour?: string;
}

/** The picture of a lane: accent as height and colour, subdivisions as ticks, and its light. */
export function Grid({ lane, layout, editable, colour }: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const underWay = usePlayback(({ status, position }) => status !== 'idle' && isAt(lane, position));
  const shapes = shapesOf(lane, layout).map((shape) => (editable ? shape : withoutLoneTick(shape)));
  const captioned = layout.captionScale > 0;
  const well = captioned ? styles.well : styles.outline;

  return (
    <View aria-hidden style={[styles.grid, { width: layout.width, height: layout.height }]}>
      {editable &&
        shapes.map(({ frame, radius }, index) => (
          <View key={index} style={[well, placed(frame), { borderRadius: radius }]} />
        ))}
      <View style={[StyleSheet.absoluteFill, underWay && styles.dimmed]}>
        {shapes.map(({ cell, bar, radius }, index) => (
          <View
            key={index}
            style={[
              placed(bar),
              { borderRadius: radius },
              cell.accent === 'muted'
                ? styles.muted
                : { backgroundColor: colour ?? accentColour(cell.accent, palette) },
            ]}
          />
        ))}
      </View>
      {captioned && <Captions lane={lane} shapes={shapes} layout={layout} />}
      <Highlight lane={lane} shapes={shapes} colour={colour}>
        <Ticks shapes={shapes} layout={layout} />
      </Highlight>
    </View>
  );
}

function withoutLoneTick(shape: CellShape): CellShape {
  const { ticks } = shape.cell;
  return ticks.length === 1 && ticks[0]?.notes === 1 ? { ...shape, ticks: [] } : shape;
}

const useStyles = themed((palette) => ({
  grid: { pointerEvents: 'none' },
  well: { backgroundColor: palette.surface },
  outline: { borderWidth: 1, borderColor: palette.line },
  dimmed: { opacity: 0.42 },
  muted: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.secondary },
}));

import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { themed, usePalette } from '@/components/theme/theme';

import { Captions } from './Captions';
import { accentColour, type Lane } from './cells';
import { Highlight } from './Highlight';
import type { GridLayout } from './layout';
import { placed, shapesOf } from './shapes';
import { Ticks } from './Ticks';

interface Props {
  readonly lane: Lane;
  readonly layout: GridLayout;
}

/** The picture of a lane: accent as height and colour, subdivisions as ticks, and its light. */
export function Grid({ lane, layout }: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const shapes = shapesOf(lane, layout);
  const well = layout.captioned ? styles.well : styles.outline;

  return (
    <View aria-hidden style={[styles.grid, { width: layout.width, height: layout.height }]}>
      {shapes.map(({ cell, frame, bar, radius: borderRadius }, index) => (
        <Fragment key={index}>
          <View style={[well, placed(frame), { borderRadius }]} />
          <View
            style={[
              placed(bar),
              { borderRadius },
              cell.accent === 'muted'
                ? styles.muted
                : { backgroundColor: accentColour(cell.accent, palette) },
            ]}
          />
        </Fragment>
      ))}
      {layout.captioned && <Captions lane={lane} shapes={shapes} layout={layout} />}
      <Highlight lane={lane} shapes={shapes}>
        <Ticks shapes={shapes} layout={layout} />
      </Highlight>
    </View>
  );
}

const useStyles = themed((palette) => ({
  grid: { pointerEvents: 'none' },
  well: { backgroundColor: palette.surface },
  outline: { borderWidth: 1, borderColor: palette.line },
  muted: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.softBeat },
}));

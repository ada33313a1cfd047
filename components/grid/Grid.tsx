import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { themed, usePalette } from '@/components/theme/theme';
import { Text } from '@/components/ui/Text';

import { accentColour, type Cell, type Lane } from './cells';
import { Highlight } from './Highlight';
import { CAPTION_LINE, CELL_GAP, type GridLayout, type Rect } from './layout';
import { placed, shapesOf } from './shapes';
import { Ticks } from './Ticks';

const ROOM_FOR_A_WORD = 31;
const CAPTION_OVERHANG = 7;

interface Props {
  readonly lane: Lane;
  readonly layout: GridLayout;
}

/** The picture of a lane: accent as height and colour, subdivisions as ticks, and its light. */
export function Grid({ lane, layout }: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const shapes = shapesOf(lane, layout);
  const well = layout.captionLines > 0 ? styles.well : styles.outline;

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
          {layout.captionLines > 0 && (
            <Text
              variant="caption"
              allowFontScaling={false}
              style={[styles.caption, placed(captionBox(frame, layout.captionLines))]}
            >
              {caption(index, cell, frame.width)}
            </Text>
          )}
        </Fragment>
      ))}
      <Highlight lane={lane} shapes={shapes}>
        <Ticks shapes={shapes} layout={layout} />
      </Highlight>
    </View>
  );
}

function captionBox({ x, y, width, height }: Rect, lines: number): Rect {
  return {
    x: x - CAPTION_OVERHANG,
    y: y + height + CELL_GAP,
    width: width + 2 * CAPTION_OVERHANG,
    height: lines * CAPTION_LINE,
  };
}

function caption(index: number, { kriya, hold }: Cell, width: number): string {
  const gesture =
    width >= ROOM_FOR_A_WORD * (hold ? 2 : 1) ? kriya : kriya?.charAt(0).toUpperCase();
  return `${index + 1}\n${gesture ?? ''}${hold ? `×${hold}` : ''}`.trim();
}

const useStyles = themed((palette) => ({
  grid: { pointerEvents: 'none' },
  well: { backgroundColor: palette.surface },
  outline: { borderWidth: 1, borderColor: palette.line },
  muted: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.softBeat },
  caption: { fontSize: 12, lineHeight: CAPTION_LINE, textAlign: 'center' },
}));

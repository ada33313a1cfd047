import type { ReactNode } from 'react';

import { themed, usePalette } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';

import { accentColour, litCellOf, type Lane } from './cells';
import { Lamp, type LitShape } from './Lamp';
import { grown, type CellShape } from './shapes';

/** Going out altogether would be too large a flash to be safe at a fast tempo. */
const SINKS_BY = 1 / 3;

interface Props {
  readonly lane: Lane;
  readonly shapes: readonly CellShape[];
  /** For every cell, in place of its accent's. */
  readonly colour?: string;
  /** Is drawn over the lit bar and under the lit tick. */
  readonly children: ReactNode;
}

/** The sounding cell in full colour and ringed, and its sounding tick. */
export function Highlight({ lane, shapes, colour, children }: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  // An unaccented beat must outshine a strong one that is dimmed.
  const brightened = { ...palette, softBeat: palette.secondary };
  const bars = shapes.map(({ bar, cell }) => ({
    ...bar,
    colour: colour ?? accentColour(cell.accent, brightened),
  }));
  const sunkBars = bars.map(sunk);
  const ticks = shapes.map((shape) =>
    shape.ticks.map((tick) => ({ ...grown(tick, tick.width / 3 + 1), colour: palette.text })),
  );

  return (
    <>
      <Lamp
        testID="lit-cell"
        style={[styles.ring, { borderRadius: shapes[0]?.radius }]}
        at={(light) => (light.sunk ? sunkBars : bars)[litCellOf(lane, light)]}
      />
      {children}
      {ticks.some(({ length }) => length > 0) && (
        <Lamp
          testID="lit-tick"
          style={styles.tick}
          at={(light) => ticks[litCellOf(lane, light)]?.[light.subdivision]}
        />
      )}
    </>
  );
}

function sunk(bar: LitShape): LitShape {
  return { ...bar, y: bar.y + bar.height * SINKS_BY, height: bar.height * (1 - SINKS_BY) };
}

const useStyles = themed((palette) => ({
  ring: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1, outlineColor: palette.text },
  tick: { borderRadius: RADIUS.round, borderWidth: 1, borderColor: palette.background },
}));

import type { ReactNode } from 'react';

import { themed } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';

import type { Lane } from './cells';
import { grown, type CellShape } from './shapes';
import { Spot } from './Spot';

const RING_MARGIN = 3;

interface Props {
  readonly lane: Lane;
  readonly shapes: readonly CellShape[];
  /** Is drawn over the lit bar and under the lit tick. */
  readonly children: ReactNode;
}

export function Highlight({ lane: { litCell }, shapes, children }: Props): ReactNode {
  const styles = useStyles();
  const radius = shapes[0]?.radius ?? 0;
  const rings = shapes.map(({ frame }) => grown(frame, RING_MARGIN));
  const ticks = shapes.map((shape) => shape.ticks.map((rect) => grown(rect, rect.width / 3)));
  const hasTicks = ticks.some(({ length }) => length > 0);

  return (
    <>
      <Spot
        testID="lit-cell"
        style={[styles.bar, { borderRadius: radius }]}
        at={(light) => shapes[litCell(light) ?? -1]?.bar}
      />
      {hasTicks && (
        <>
          <Spot
            style={[styles.ring, { borderRadius: radius + RING_MARGIN }]}
            at={(light) => rings[litCell(light) ?? -1]}
          />
          {children}
          <Spot
            testID="lit-tick"
            style={styles.tick}
            at={(light) => ticks[litCell(light) ?? -1]?.[light.subdivision]}
          />
        </>
      )}
    </>
  );
}

const useStyles = themed((palette) => ({
  ring: { borderWidth: 2, borderColor: palette.text },
  bar: { backgroundColor: palette.text },
  tick: { borderRadius: RADIUS.round, backgroundColor: palette.litTick },
}));

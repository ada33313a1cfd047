import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Rect } from '@/components/grid/layout';
import { grown } from '@/components/grid/shapes';
import { Spot } from '@/components/grid/Spot';
import { usePlayback } from '@/components/hooks/services';
import type { Plot } from '@/components/tempo/plot';
import { TempoGraph } from '@/components/tempo/TempoGraph';
import { themed } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';
import { rampOf } from '@/lib/timing/curves';
import { hasTempoCurve } from '@/lib/timing/program';
import { tempoOn } from '@/lib/timing/tempo';

const MARKER_RADIUS = 8;

/** The curve that is heard. It keeps its place through the flat steps of music that has one. */
export function LiveCurve(): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const curved = hasTempoCurve(usePlayback(({ program }) => program));
  const position = usePlayback((state) => (curved ? state.position : undefined));
  if (!position) return null;

  const { step, repeat, grid, speed } = position;
  const { from, to, curve } = tempoOn(step, repeat, 0).stretch.ramp;
  const dots = grid.beats.map((_, beat) => tempoOn(step, repeat, beat).progress);
  return (
    <TempoGraph
      ramp={rampOf(from * speed, to * speed, curve)}
      dots={dots}
      height={Math.max(44, (height - 300) / 8)}
    >
      {(plot) => <Spot style={styles.marker} at={({ cell }) => markerAt(plot, dots[cell] ?? 0)} />}
    </TempoGraph>
  );
}

function markerAt(plot: Plot, progress: number): Rect {
  return grown({ x: plot.x(progress), y: plot.y(progress), width: 0, height: 0 }, MARKER_RADIUS);
}

const useStyles = themed((palette) => ({
  marker: { borderRadius: RADIUS.round, backgroundColor: palette.text },
}));

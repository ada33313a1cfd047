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
import { speedOf, type Place } from '@/lib/timing/beats';
import { rampOf } from '@/lib/timing/curves';
import { hasTempoCurve } from '@/lib/timing/program';
import { progressAt } from '@/lib/timing/stepTempo';

const MARKER_RADIUS = 8;

/** The curve that is heard. It keeps its place through the flat steps of music that has one. */
export function LiveCurve(): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const curved = hasTempoCurve(usePlayback(({ program }) => program));
  const grid = usePlayback(({ place }) => (curved ? place?.grid : undefined));
  const speed = usePlayback(({ place, practice }) => (place ? speedOf(place.bar, practice) : 1));
  if (!grid) return null;

  const { from, to, curve } = grid.ramp;
  const dots = grid.pattern.beats.map((_, beat) => progressAt(grid, beat));
  return (
    <TempoGraph
      ramp={rampOf(from * speed, to * speed, curve)}
      dots={dots}
      height={Math.max(44, (height - 300) / 8)}
    >
      {(plot) => <Spot style={styles.marker} at={({ place }) => markerAt(plot, place)} />}
    </TempoGraph>
  );
}

function markerAt(plot: Plot, { grid, index }: Place): Rect {
  const progress = progressAt(grid, index);
  return grown({ x: plot.x(progress), y: plot.y(progress), width: 0, height: 0 }, MARKER_RADIUS);
}

const useStyles = themed((palette) => ({
  marker: { borderRadius: RADIUS.round, backgroundColor: palette.text },
}));

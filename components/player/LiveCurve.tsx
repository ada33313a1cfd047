import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { usePlayback } from '@/components/hooks/services';
import { useLight } from '@/components/hooks/useLight';
import type { Plot } from '@/components/tempo/plot';
import { TempoGraph } from '@/components/tempo/TempoGraph';
import { themed } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';
import { speedOf } from '@/lib/timing/beats';
import { rampOf } from '@/lib/timing/curves';
import { hasTempoCurve } from '@/lib/timing/program';
import { progressAt } from '@/lib/timing/stepTempo';

const MARKER = 16;

/** The curve that is heard. It keeps its place through the flat steps of music that has one. */
export function LiveCurve(): ReactNode {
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
      {(plot) => <Marker plot={plot} dots={dots} />}
    </TempoGraph>
  );
}

function Marker({ plot, dots }: { readonly plot: Plot; readonly dots: number[] }): ReactNode {
  const styles = useStyles();
  const beat = useSharedValue(-1);
  const points = dots.map((progress) => ({ left: plot.x(progress), top: plot.y(progress) }));

  useLight((light) => beat.set(light?.place.index ?? -1));
  const position = useAnimatedStyle(() => {
    const point = points[beat.get()];
    return { opacity: point ? 1 : 0, left: point?.left ?? 0, top: point?.top ?? 0 };
  });

  return <Animated.View style={[styles.marker, position]} />;
}

const useStyles = themed((palette) => ({
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    margin: -MARKER / 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.text,
  },
}));

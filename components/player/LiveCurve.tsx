import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Lamp } from '@/components/grid/Lamp';
import { grown } from '@/components/grid/shapes';
import { usePlayback } from '@/components/hooks/services';
import type { Plot } from '@/components/tempo/plot';
import { TempoGraph } from '@/components/tempo/TempoGraph';
import { usePalette } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';
import { cellsOf } from '@/lib/model/cells';
import { beatsIn } from '@/lib/model/step';
import { rampOf } from '@/lib/timing/curves';
import type { Position } from '@/lib/timing/position';
import { hasTempoCurve } from '@/lib/timing/program';
import { isSteady, tempoOn } from '@/lib/timing/tempo';

const MARKER_RADIUS = 7;

/** The curve that is heard. Its room stays through the steady bars of music that has one. */
export function LiveCurve(): ReactNode {
  const height = Math.max(36, (useWindowDimensions().height - 340) / 8);
  const position = usePlayback((state) => hasTempoCurve(state.program) && state.position);
  return (
    position && (
      <View style={{ height }}>
        <Curve position={position} height={height} />
      </View>
    )
  );
}

interface CurveProps {
  readonly position: Position;
  readonly height: number;
}

function Curve({ position: { step, repeat, part, speed }, height }: CurveProps): ReactNode {
  const beatsBefore = beatsIn(step.grids.slice(0, part));
  const cells = cellsOf(step.grids[part] ?? step.grids[0]);
  const tempos = cells.map(({ first }) => tempoOn(step, repeat, beatsBefore + first));
  const stretch = tempos.find((tempo) => !isSteady(tempo.stretch))?.stretch;
  if (!stretch) return null;

  const { from, to, curve } = stretch.ramp;
  const dots = tempos.map((tempo) => (tempo.stretch === stretch ? tempo.progress : undefined));
  return (
    <TempoGraph
      ramp={rampOf(from * speed, to * speed, curve)}
      dots={dots.filter((dot) => dot !== undefined)}
      height={height}
    >
      {(plot) => <Marker plot={plot} dots={dots} />}
    </TempoGraph>
  );
}

interface MarkerProps {
  readonly plot: Plot;
  /** For each cell that lies on the curve, how far along. */
  readonly dots: readonly (number | undefined)[];
}

function Marker({ plot, dots }: MarkerProps): ReactNode {
  const colour = usePalette().action;
  const markers = dots.map((dot) => {
    if (dot === undefined) return undefined;
    const point = { x: plot.x(dot), y: plot.y(dot), width: 0, height: 0 };
    return { ...grown(point, MARKER_RADIUS), colour };
  });
  return <Lamp style={styles.marker} at={({ cell }) => markers[cell]} />;
}

const styles = StyleSheet.create({ marker: { borderRadius: RADIUS.round } });

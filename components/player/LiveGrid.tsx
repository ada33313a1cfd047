import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { beatLane, layerLane } from '@/components/grid/cells';
import { Grid } from '@/components/grid/Grid';
import { fittedLayout, stripLayout } from '@/components/grid/layout';
import { usePlayback } from '@/components/hooks/services';
import { useSize, type Size } from '@/components/hooks/useSize';
import { SPACE } from '@/components/theme/tokens';
import { Message } from '@/components/ui/Message';
import { signatureOf } from '@/lib/model/grid';
import { clamp } from '@/lib/numbers';
import type { Position } from '@/lib/timing/position';

/** The grid that is heard. Its room never depends on the bar, so nothing round it moves. */
export function LiveGrid(): ReactNode {
  const position = usePlayback((state) => state.position);
  const hasSteps = usePlayback(({ program }) => program.stepCount > 0);
  const [size, measured] = useSize();

  if (!position) return <Message text={hasSteps ? 'No step can be played' : 'Empty sequence'} />;
  return (
    <View style={styles.room} {...measured}>
      {size && <Lanes position={position} size={size} />}
    </View>
  );
}

function Lanes({
  position,
  size,
}: {
  readonly position: Position;
  readonly size: Size;
}): ReactNode {
  const { layers = [] } = position.grid;
  const lane = beatLane(position.grid, position);
  const stripHeight = clamp(size.height / 12, { min: 12, max: 48 });
  const room = { ...size, height: size.height - layers.length * (stripHeight + SPACE.xs) };

  return (
    <View
      accessible
      role="img"
      aria-label={`Beat grid, ${signatureOf(position.grid)}`}
      style={[StyleSheet.absoluteFill, styles.lanes]}
    >
      <Grid lane={lane} layout={fittedLayout(lane, room)} />
      {layers.map((layer, index) => (
        <View key={index} style={layer.muted && styles.muted}>
          <Grid
            lane={layerLane(layer, index, position)}
            layout={stripLayout(layerLane(layer, index, position), size.width, stripHeight)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  lanes: { justifyContent: 'center', gap: SPACE.xs },
  muted: { opacity: 0.35 },
});

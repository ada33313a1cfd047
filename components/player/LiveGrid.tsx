import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { beatLane, captionLines, layerLane } from '@/components/grid/cells';
import { Grid } from '@/components/grid/Grid';
import { fittedLayout, stripLayout } from '@/components/grid/layout';
import { usePlayback } from '@/components/hooks/services';
import { useSize, type Size } from '@/components/hooks/useSize';
import { SPACE } from '@/components/theme/tokens';
import { Message } from '@/components/ui/Message';
import { signatureOf, type Grid as Rhythm } from '@/lib/model/grid';
import { clamp } from '@/lib/numbers';

/** The grid that is heard. Its room never depends on the bar, so nothing round it moves. */
export function LiveGrid(): ReactNode {
  const pattern = usePlayback(({ position }) => position?.grid);
  const hasSteps = usePlayback(({ program }) => program.stepCount > 0);
  const [size, measured] = useSize();

  if (!pattern) return <Message text={hasSteps ? 'No step can be played' : 'Empty sequence'} />;
  return (
    <View style={styles.room} {...measured}>
      {size && <Lanes pattern={pattern} size={size} />}
    </View>
  );
}

function Lanes({ pattern, size }: { readonly pattern: Rhythm; readonly size: Size }): ReactNode {
  const { layers = [] } = pattern;
  const lane = beatLane(pattern);
  const stripHeight = clamp(size.height / 12, { min: 12, max: 48 });
  const room = { ...size, height: size.height - layers.length * (stripHeight + SPACE.xs) };

  return (
    <View
      accessible
      role="img"
      aria-label={`Beat grid, ${signatureOf(pattern)}`}
      style={[StyleSheet.absoluteFill, styles.lanes]}
    >
      <Grid lane={lane} layout={fittedLayout(lane.groups, room, captionLines(lane))} />
      {layers.map((layer, index) => (
        <View key={index} style={layer.muted && styles.muted}>
          <Grid
            lane={layerLane(layer, index)}
            layout={stripLayout([layer.accents.length], size.width, stripHeight)}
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

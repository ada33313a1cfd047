import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layerLane, type GridAddress } from '@/components/grid/cells';
import { Grid } from '@/components/grid/Grid';
import { stripLayout } from '@/components/grid/layout';
import { usePlayback } from '@/components/hooks/services';
import { useSize } from '@/components/hooks/useSize';
import { usePalette } from '@/components/theme/theme';
import { Message } from '@/components/ui/Message';
import { beatsIn } from '@/lib/model/step';
import { metreLabel } from '@/lib/text/gridLabels';
import type { Position } from '@/lib/timing/position';

import { arranged, LANE_GAP, roomOf, type Room } from './arrangement';
import { Ball, useShowsBall } from './Ball';
import { layerColour, LayerKeys } from './LayerKeys';

/** The grid that is heard. Its room never depends on the bar, so nothing round it moves. */
export function LiveGrid(): ReactNode {
  const position = usePlayback((state) => state.position);
  const hasSteps = usePlayback(({ program }) => program.stepCount > 0);
  const withBall = useShowsBall();
  const [size, measured] = useSize();
  const room = size && roomOf(size, withBall);

  if (!position) return <Message text={hasSteps ? 'No step can be played' : 'Empty sequence'} />;
  const { grid, step, stepId, part } = position;
  const beatsBefore = beatsIn(step.grids.slice(0, part));
  return (
    <View style={styles.room} {...measured}>
      {room && (
        <Lanes grid={grid} stepId={stepId} part={part} beatsBefore={beatsBefore} room={room} />
      )}
      {room && withBall && <Ball room={room} />}
    </View>
  );
}

interface LanesProps extends GridAddress, Pick<Position, 'grid'> {
  readonly beatsBefore: number;
  readonly room: Room;
}

function Lanes({ grid, stepId, part, beatsBefore, room }: LanesProps): ReactNode {
  const palette = usePalette();
  const { layers = [] } = grid;
  const address = { stepId, part };
  const { lane, layout, stripHeight } = arranged(grid, address, room);

  return (
    <View style={[StyleSheet.absoluteFill, styles.foot]}>
      <View
        accessible
        role="img"
        aria-label={`Beat grid, ${metreLabel([grid])}`}
        style={styles.lanes}
      >
        <Grid lane={{ ...lane, beatsBefore }} layout={layout} />
        {layers.map((layer, index) => {
          const hits = layerLane(layer, index, address);
          return (
            <Grid
              key={index}
              lane={hits}
              layout={stripLayout(hits, room.width, stripHeight)}
              colour={layerColour(layer, index, palette)}
            />
          );
        })}
      </View>
      {layers.length > 0 && <LayerKeys layers={layers} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  foot: { justifyContent: 'flex-end' },
  lanes: { gap: LANE_GAP },
});

import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Point } from '@/components/grid/layout';
import { Motion } from '@/components/grid/Motion';
import { shapesOf } from '@/components/grid/shapes';
import { useSettings } from '@/components/hooks/services';
import { usePlayhead } from '@/components/hooks/usePlayhead';
import { themed } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';
import { cellIndexAt } from '@/lib/model/cells';
import { clamp } from '@/lib/numbers';
import type { TimedBeat } from '@/lib/timing/beat';

import { posesOf } from './arc';
import { arranged, type Room } from './arrangement';

/** How many times its own size the ball rises in a flight of one second. */
const RISE = 6;

/** Until it is chosen, the ball shows unless the system asks for less motion. */
export function useShowsBall(): boolean {
  const calm = useReducedMotion();
  return useSettings(({ ball }) => ball ?? !calm);
}

export function Ball({ room }: { readonly room: Room }): ReactNode {
  const styles = useStyles();
  const flight = usePlayhead((playhead) => playhead.flight);
  if (!flight) return null;

  const { start } = flight.from;
  const { end, hang } = flight;
  const from = landingOn(flight.from, room);
  const to = flight.to && landingOn(flight.to, room);
  const higher = Math.min(from.y, (to ?? from).y);
  const rise = RISE * room.ballSize * (end - start);
  const apex = higher - clamp(higher, { min: 1, max: rise });

  return (
    <Motion
      testID="ball"
      start={start}
      end={end}
      poses={posesOf({ from, to, apex, hang })}
      easing="linear"
      style={[styles.ball, { width: room.ballSize, height: room.ballSize }]}
    />
  );
}

/** Where the ball's corner is as it touches a beat's cell, in whatever bar that lies. */
function landingOn({ grid, bar, part, index }: TimedBeat, room: Room): Point {
  const { lane, layout, top } = arranged(grid, { stepId: bar.cursor.step.id, part }, room);
  const { x = 0, y = 0, width = 0 } = shapesOf(lane, layout)[cellIndexAt(grid, index)]?.bar ?? {};
  return { x: x + (width - room.ballSize) / 2, y: top + y - room.ballSize };
}

const useStyles = themed((palette) => ({
  ball: { borderRadius: RADIUS.round, backgroundColor: palette.text },
}));

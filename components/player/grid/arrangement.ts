import { beatLane, type GridAddress, type Lane } from '@/components/grid/cells';
import { fittedLayout, type GridLayout } from '@/components/grid/layout';
import type { Size } from '@/components/hooks/useSize';
import { SPACE, TOUCH } from '@/components/theme/tokens';
import type { Grid } from '@/lib/model/grid';
import { clamp } from '@/lib/numbers';

export const LANE_GAP = SPACE.xs;

/** The Player's room for a grid. */
export interface Room extends Size {
  /** 0 without the ball. */
  readonly ballSize: number;
}

/** A grid stands at the foot of the room, above its layers. The ball has the air over it. */
interface Arrangement {
  readonly lane: Lane;
  readonly layout: GridLayout;
  readonly top: number;
  readonly stripHeight: number;
}

export function roomOf({ width, height }: Size, withBall: boolean): Room {
  const ballSize = clamp(Math.min(width, height) / 10, { min: 14, max: 48 });
  return { width, height, ballSize: withBall ? ballSize : 0 };
}

export function arranged(grid: Grid, address: GridAddress, room: Room): Arrangement {
  const { width, height, ballSize } = room;
  const layers = grid.layers?.length ?? 0;
  const stripHeight = clamp((height - 120) / (layers + 6), { min: 6, max: 64 });
  const above = height - (layers && TOUCH + layers * (stripHeight + LANE_GAP));
  const air = ballSize > 0 ? Math.max(ballSize, (above - 60) / 3) : SPACE.xs;
  const lane = beatLane(grid, address);
  const layout = fittedLayout(lane, { width, height: above - air });
  return { lane, layout, top: above - layout.height, stripHeight };
}

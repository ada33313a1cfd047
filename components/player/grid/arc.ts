import type { Point } from '@/components/grid/layout';
import type { Pose } from '@/components/grid/Motion';
import { times } from '@/lib/lists';

interface Arc {
  readonly from: Point;
  /** Absent: the ball goes straight up, and stays there. */
  readonly to: Point | undefined;
  /** The `y` of its highest point. */
  readonly apex: number;
  /** The share of the time that it spends there. */
  readonly hang: number;
}

const SEGMENTS_A_SIDE = 7;

/** The path of a thrown ball. */
export function posesOf({ from, to, apex, hang }: Arc): Pose[] {
  const landing = to ?? from;
  // A fall takes as long as the root of its height.
  const [up, down] = [Math.sqrt(from.y - apex), Math.sqrt(landing.y - apex)];
  const rising = up / (up + down);
  const top = from.x + (landing.x - from.x) * rising;
  const away = times(SEGMENTS_A_SIDE + 1, (segment) => segment / SEGMENTS_A_SIDE);
  const towards = ({ x, y }: Point, share: number): Point => ({
    x: top + (x - top) * share,
    y: apex + (y - apex) * share ** 2,
  });

  const rise = away.map((share) => ({
    point: towards(from, 1 - share),
    at: share * rising * (1 - hang),
  }));
  const fall = away.map((share) => ({
    point: towards(landing, to ? share : 0),
    at: 1 - (1 - share) * (1 - rising) * (1 - hang),
  }));
  return [...rise, ...fall];
}

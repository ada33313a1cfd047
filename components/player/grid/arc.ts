import { times } from '@/lib/lists';

export interface Point {
  readonly x: number;
  readonly y: number;
}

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

/** Points along the path of a thrown ball, each with its time from 0 to 1. */
export function pointsOf({ from, to, apex, hang }: Arc): (Point & { readonly at: number })[] {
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
    ...towards(from, 1 - share),
    at: share * rising * (1 - hang),
  }));
  const fall = away.map((share) => ({
    ...towards(landing, to ? share : 0),
    at: 1 - (1 - share) * (1 - rising) * (1 - hang),
  }));
  return [...rise, ...fall];
}

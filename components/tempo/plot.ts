import type { Size } from '@/components/hooks/useSize';
import { times } from '@/lib/lists';
import { ease, type Ramp } from '@/lib/timing/curves';

const AXIS_WIDTH = 48;
const MARGIN = 10;
const SEGMENTS = 48;

/** Where a ramp's curve lies in a graph. Faster is higher. */
export interface Plot {
  x(progress: number): number;
  y(progress: number): number;
}

export function plotOf({ from, to, curve }: Ramp, { width, height }: Size): Plot {
  const rise = Math.sign(to - from) * (height - 2 * MARGIN);
  return {
    x: (progress) => AXIS_WIDTH + progress * (width - AXIS_WIDTH - MARGIN),
    y: (progress) => height / 2 - rise * (ease(curve, progress) - 0.5),
  };
}

export function curvePath({ x, y }: Plot): string {
  // Points crowd towards the start, where a custom curve can rise almost straight up.
  const progresses = times(SEGMENTS + 1, (point) => (point / SEGMENTS) ** 2);
  return `M${progresses.map((progress) => `${x(progress)} ${y(progress)}`).join('L')}`;
}

export function dotsPath({ x, y }: Plot, progresses: readonly number[]): string {
  return progresses.map((progress) => `M${x(progress)} ${y(progress)}h0.01`).join('');
}

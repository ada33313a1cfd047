import type { GridAddress } from '@/components/grid/cells';
import { accentAfter, type Accent } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import { withoutDownbeat } from '@/lib/model/gridEdits';

/** What each control is given, whether the grid is a pattern or a step's own. */
export interface GridProps extends GridAddress {
  readonly grid: Grid;
  readonly onEdit: (change: <G extends Grid>(grid: G) => G) => void;
  /** The grid opens a pickup, so its first beat cannot be strong. */
  readonly pickup?: boolean;
}

/** For the controls of one beat. */
export interface BeatProps extends GridProps {
  readonly index: number;
}

export function gridShown({ grid, pickup }: GridProps): Grid {
  return pickup ? withoutDownbeat(grid) : grid;
}

export function offersAccent({ pickup, index }: BeatProps, accent: Accent): boolean {
  return !(pickup && index === 0 && accent === 'strong');
}

/** The accent that a tap gives. */
export function nextAccent(beat: BeatProps, accent: Accent): Accent {
  const next = accentAfter(accent);
  return offersAccent(beat, next) ? next : accentAfter(next);
}

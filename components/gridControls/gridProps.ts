import type { GridAddress } from '@/components/grid/cells';
import type { Grid } from '@/lib/model/grid';

/** What each control is given, whether the grid is a pattern or a step's own. */
export interface GridProps extends GridAddress {
  readonly grid: Grid;
  readonly onEdit: (change: <G extends Grid>(grid: G) => G) => void;
  /** The grid opens a pickup, so its first beat cannot be strong. */
  readonly pickup?: boolean;
}

import type { Pattern } from './pattern';
import type { Sequence } from './sequence';

/** Everything a musician has saved, by id. */
export interface Library {
  readonly patterns: ReadonlyMap<string, Pattern>;
  readonly sequences: ReadonlyMap<string, Sequence>;
}

/** Records that travel together: into one write, or in one file. */
export interface Bundle {
  readonly patterns: readonly Pattern[];
  readonly sequences: readonly Sequence[];
}

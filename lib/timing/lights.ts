import type { Grid } from '@/lib/model/grid';

import { isSilent } from './bar';
import type { BarBeat } from './beat';
import type { BeatEvent } from './events';

/** What is lit, from one point of a beat until the next light. */
export interface Light {
  readonly phase: number;
  /** The grid that is lit. A lone pattern's step has the pattern's id. */
  readonly stepId: string;
  readonly part: number;
  readonly cell: number;
  readonly subdivision: number;
  /** The lit hit of each layer. */
  readonly hits: readonly number[];
  /** A grid's only beat sinks halfway through, or the next could not be seen to begin. */
  readonly sunk: boolean;
}

const HALFWAY = 0.5;

/** A beat's lights in order, from its start. A silent bar has none. */
export function lightsOf(
  { bar, part }: BarBeat,
  grid: Grid,
  events: readonly BeatEvent[],
): Light[] {
  if (isSilent(bar)) return [];
  const stepId = bar.cursor.step.id;
  const lights: Light[] = [];
  let light: Light = { phase: 0, stepId, part, cell: 0, subdivision: 0, hits: [], sunk: false };

  function change(phase: number, changes: Partial<Light>): void {
    if (phase > light.phase) lights.push(light);
    light = { ...light, ...changes, phase };
  }

  function sinkBefore(phase: number): void {
    if (grid.beats.length === 1 && phase > HALFWAY && !light.sunk) change(HALFWAY, { sunk: true });
  }

  for (const { phase, layer, cell, subdivision } of events) {
    sinkBefore(phase);
    if (layer !== undefined) {
      change(phase, { hits: Object.assign([...light.hits], { [layer]: cell }) });
    } else if (cell !== light.cell || subdivision !== light.subdivision) {
      change(phase, { cell, subdivision });
    }
  }
  sinkBefore(1);
  return [...lights, light];
}

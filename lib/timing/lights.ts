import type { Grid } from '@/lib/model/grid';

import { isSilent } from './bar';
import { timeAtPhase, type BarBeat, type TimedBeat } from './beat';
import type { BeatEvent } from './events';
import type { Following } from './flight';
import type { Seconds } from './units';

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

/** Beats of one grid whose lights come too fast to wake for. The system is to run them. */
export interface Flurry {
  readonly beats: readonly TimedBeat[];
  /** Their phases are those of the whole flurry. */
  readonly lights: readonly Light[];
  readonly start: Seconds;
  readonly end: Seconds;
}

const HALFWAY = 0.5;
/** Waking more often than this in a second costs more than an animation. */
const MOST_WAKINGS = 16;
/** An animation runs on a clock of its own, so it is set afresh after this many seconds. */
const LONGEST_FLURRY = 1.4;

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

/** Undefined if the lights of `first` are slow enough to follow one by one. */
export function flurryFrom(first: TimedBeat, following: Following): Flurry | undefined {
  const { bar, part, start } = first;
  const lit = new Map<TimedBeat, Light[]>();
  let end = start;
  for (let beat: TimedBeat | undefined = first; beat; beat = following(beat)) {
    if (beat.bar !== bar || beat.part !== part || end - start > LONGEST_FLURRY) break;
    const lights = lightsOf(beat, beat.grid, beat.events);
    if (lights.length <= Math.max(1, MOST_WAKINGS * (beat.end - beat.start))) break;
    lit.set(beat, lights);
    ({ end } = beat);
  }
  if (lit.size === 0) return undefined;

  const lights = [...lit].flatMap(([beat, own]) =>
    own.map((light) => ({
      ...light,
      phase: (timeAtPhase(beat, light.phase) - start) / (end - start),
    })),
  );
  return { beats: [...lit.keys()], lights, start, end };
}

import type { Program } from './program';

/**
 * The steps that have played in this pass: those of `list` down to `through`, and `others` that
 * played under an earlier order. So an unchanged list costs nothing to follow, however long.
 */
export interface Played {
  readonly list: Program;
  readonly through: number;
  readonly others: ReadonlySet<string>;
}

/** Steps above the point where a pass begins count as played. */
export function passFrom(list: Program, index: number): Played {
  return { list, through: index, others: new Set() };
}

export function playedThrough(played: Played, list: Program, index: number): Played {
  if (list === played.list) return { ...played, through: index };
  const earlier = played.list.steps.slice(0, played.through + 1).map(({ id }) => id);
  return { list, through: index, others: new Set([...played.others, ...earlier]) };
}

/**
 * The index of the step to play next. Playback walks down to `below`, unless a step that has not
 * played now stands higher, from `top` on: then the topmost such step comes first.
 */
export function indexToPlay(list: Program, played: Played, top: number, below: number): number {
  if (list === played.list) return below;
  const overtaking = list.steps.slice(top, below).findIndex(({ id }) => !hasPlayed(played, id));
  return overtaking < 0 ? below : top + overtaking;
}

function hasPlayed({ list, through, others }: Played, id: string): boolean {
  return others.has(id) || (list.indexById.get(id) ?? Infinity) <= through;
}

/** The index just below a step. A removed step's place is marked by what stood below it `before`. */
export function indexBelow(list: Program, stepId: string, before: Program): number {
  const index = list.indexById.get(stepId);
  if (index !== undefined) return index + 1;
  const survivors = before.steps
    .slice(before.indexById.get(stepId))
    .flatMap(({ id }) => list.indexById.get(id) ?? []);
  return survivors[0] ?? list.steps.length;
}

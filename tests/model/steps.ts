export const total = (values) => values.reduce((sum, value) => sum + value, 0);

/** Each section with the steps that can be played, and each step with its grids. */
export function sectionsOf({ sequence, patterns }) {
  const gridOf = (part) =>
    part.patternId ? patterns.find(({ id }) => id === part.patternId) : part;
  return sequence.sections.map(({ id, plays, steps }) => ({
    id,
    plays,
    lastPass:
      plays === 'cue' ? Math.max(2, ...steps.flatMap((step) => step.onPasses ?? [])) : plays,
    steps: steps
      .map((step) => ({ ...step, sectionId: id, grids: step.bar.map(gridOf) }))
      .filter(({ grids }) => grids.every(Boolean)),
  }));
}

export const stepsOf = (music) => sectionsOf(music).flatMap(({ steps }) => steps);

export const withId = (items, id) => items.find((item) => item.id === id);

/** Every written bar, from the top. */
export const barsOf = (steps) =>
  steps.flatMap(({ id, repeats }) =>
    Array.from({ length: repeats }, (_, repeat) => ({ stepId: id, repeat })),
  );

export function isLooped(music, { stepId, repeat }) {
  if (!music.range) return true;
  const ids = stepsOf(music).map(({ id }) => id);
  const rank = (bar) => 100 * ids.indexOf(bar.stepId) + bar.repeat;
  const here = rank({ stepId, repeat });
  return rank(music.range.from) <= here && here <= rank(music.range.to);
}

import { isPlayable, placeInSpan, stepsOf, total } from './steps';
import { temposOf, unmarkedStart } from './tempo';

const idsOf = (steps) => steps.map(({ id }) => id);

export function topBar(music) {
  const top = stepsOf(music).find(isPlayable);
  return top && enter(music, top.id);
}

/** The next repeat, or else the first bar of the next step. */
export function barAfter(music, bar) {
  const beatsBefore = bar.beatsBefore + total(bar.grids.map(({ beats }) => beats.length));
  const again = { ...bar, repeat: bar.repeat + 1, beatsBefore };
  return (again.repeat < bar.repeats && reread(music, again)) || stepAfter(music, bar);
}

export function stepAfter(music, bar) {
  const ids = idsOf(stepsOf(music).filter(isPlayable));
  // A removed step keeps a place just above the first survivor of those that stood below it.
  const below = ids.includes(bar.stepId)
    ? ids[ids.indexOf(bar.stepId) + 1]
    : bar.below.find((id) => ids.includes(id));
  const next = ids.find((id) => id === below || !bar.played.includes(id));
  if (next) return enter(music, next, bar);
  return music.sequence.loop ? topBar(music) : undefined;
}

/** What is read when a step starts. `heard` is the bar before it in the same pass. */
function enter(music, stepId, heard) {
  const steps = stepsOf(music);
  const step = steps.find(({ id }) => id === stepId);
  const carries = music.sequence.carryTempo;
  return reread(music, {
    visit: Symbol(stepId),
    stepId,
    played: [...(heard?.played ?? []), stepId],
    repeat: 0,
    repeats: step.repeats,
    beatsBefore: 0,
    carries,
    carried: carries && heard ? temposOf(heard).end : undefined,
    ownTempo: step.tempo,
    span: spanOf(music, steps, step, heard),
  });
}

/** What is read at each bar line. Gives nothing if the step is gone or cannot be played. */
export function reread(music, bar) {
  const steps = stepsOf(music);
  const step = steps.find(({ id }) => id === bar.stepId);
  if (!isPlayable(step)) return undefined;
  return {
    ...bar,
    grids: step.grids,
    ownTempo: step.tempo,
    span: step.tempo === bar.ownTempo ? bar.span : spanOf(music, steps, step),
    below: idsOf(steps.slice(steps.indexOf(step) + 1)),
  };
}

/** A later step of a span takes its start from the bar just heard, or from a run from the top. */
function spanOf(music, steps, step, heard) {
  const span = placeInSpan(steps, step);
  if (!span?.before) return span;
  const isInSpan = (bar) => bar?.span?.ownerId === span.ownerId;
  let earlier = isInSpan(heard) ? heard : topBar(music);
  while (!isInSpan(earlier)) earlier = stepAfter(music, earlier);
  return { ...span, inherited: unmarkedStart(earlier) };
}

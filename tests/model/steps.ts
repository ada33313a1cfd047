export const total = (values) => values.reduce((sum, value) => sum + value, 0);

/** The list as a musician sees it: a long bar and its later parts are one step. */
export function stepsOf({ sequence, patterns }) {
  const steps = [];
  sequence.steps.forEach((stored, storedAt) => {
    const pattern = patterns.find(({ id }) => id === stored.patternId);
    if (stored.continues && storedAt > 0) steps.at(-1).grids.push(pattern);
    else steps.push({ ...stored, storedAt, grids: [pattern] });
  });
  return steps;
}

export const isPlayable = (step) => Boolean(step?.grids.every(Boolean));

export function pulsesPerBeat({ beatUnit, pulse }) {
  if (!pulse) return 1;
  const [top, bottom] = pulse.split('/');
  return 1 / beatUnit / (top / bottom);
}

export const pulsesPerBar = (grids) =>
  total(grids.map((grid) => grid.beats.length * pulsesPerBeat(grid)));

/** The step whose tempo covers this one: the nearest with a tempo, if its span reaches so far. */
function spanOwnerOf(steps, step) {
  const owner = steps.findLast((other) => other.tempo && other.storedAt <= step.storedAt);
  return owner && step.storedAt < owner.storedAt + owner.tempo.spanSteps ? owner : undefined;
}

/** Where a step lies in its span, in pulses of the other steps. */
export function placeInSpan(steps, step) {
  const owner = spanOwnerOf(steps, step);
  if (!owner) return undefined;
  const members = steps.filter((other) => isPlayable(other) && spanOwnerOf(steps, other) === owner);
  const lengths = members.map(({ grids, repeats }) => pulsesPerBar(grids) * repeats);
  const at = members.indexOf(step);
  return {
    ownerId: owner.id,
    tempo: owner.tempo,
    before: total(lengths.slice(0, at)),
    after: total(lengths.slice(at + 1)),
  };
}

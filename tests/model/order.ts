import { temposOf } from './beats';
import { barsOf, isLooped, sectionsOf, stepsOf, total, withId } from './steps';

const idsOf = (items) => items.map(({ id }) => id);
const downTo = (items, id) => idsOf(items).slice(0, idsOf(items).indexOf(id) + 1);
const below = (items, id) => idsOf(items).slice(idsOf(items).indexOf(id) + 1);
const firstPassOf = (step) => Math.min(...(step.onPasses ?? [1]));
const looped = (music, bar) => (bar && isLooped(music, bar) ? bar : undefined);
const isLast = ({ number, plays, leaving }) => (plays === 'cue' ? leaving : number >= plays);

const isCut = (music, { steps }) =>
  Boolean(music.range) && !(steps.length > 0 && barsOf(steps).every((bar) => isLooped(music, bar)));

export function waitsForGo(music, { pass }) {
  const section = withId(sectionsOf(music), pass.sectionId);
  return pass.plays === 'cue' && music.go !== pass.token && section && !isCut(music, section);
}

/** The ids of the steps that a pass plays. */
function dueOn(music, section, pass) {
  const { steps, lastPass } = section;
  const playing = (numbers) =>
    steps.filter(
      ({ onPasses }) => !onPasses || numbers.some((number) => onPasses.includes(number)),
    );
  if (!isCut(music, section)) {
    return idsOf(
      playing([isLast(pass) ? lastPass : ((pass.number - 1) % (lastPass - 1 || 1)) + 1]),
    );
  }
  const [first, last] = [music.range.from, music.range.to].map(({ stepId }) =>
    withId(steps, stepId),
  );
  const numbers = [first, last].filter((step) => step?.onPasses).map(firstPassOf);
  if (!last) numbers.push(lastPass);
  return idsOf(
    playing(numbers.length > 0 ? numbers : [1]).filter((step) =>
      barsOf([step]).some((bar) => isLooped(music, bar)),
    ),
  );
}

/** The first step that plays, on this pass or a later one. */
function opening(music, section, from) {
  for (let later = 0; ; later++) {
    const leaving = from.leaving || later > section.lastPass;
    const pass = { ...from, number: from.number + later, leaving };
    const [stepId] = dueOn(music, section, pass);
    if (stepId) return { stepId, pass };
    if (isLast(pass) || isCut(music, section)) return undefined;
  }
}

const firstPass = ({ id, plays }, carried) => ({ sectionId: id, number: 1, plays, carried });

/** The topmost that is due and has not played, or else the next due below the current one. */
function walkOn(items, due, { id, played, wereBelow }) {
  const ids = idsOf(items);
  // A removed item keeps a place just above the first survivor of those that stood below it.
  const next = ids.includes(id) ? below(items, id)[0] : wereBelow.find((old) => ids.includes(old));
  const ahead = next ? ids.slice(ids.indexOf(next)) : [];
  return ids.find((each) => due.includes(each) && (ahead.includes(each) || !played.includes(each)));
}

export function topBar(music) {
  if (music.range) return arriveAt(music, music.range.from);
  const first = sectionsOf(music)
    .map((section) => opening(music, section, firstPass(section)))
    .find(Boolean);
  const bar = first && arriveAt(music, { stepId: first.stepId, repeat: 0 });
  return bar && { ...bar, pass: { ...bar.pass, ...first.pass }, carried: undefined };
}

/** The next repeat, or else the first bar of the next step. */
export function barAfter(music, bar) {
  const beatsBefore = bar.beatsBefore + total(bar.grids.map(({ beats }) => beats.length));
  return reread(music, { ...bar, repeat: bar.repeat + 1, beatsBefore }) ?? stepAfter(music, bar);
}

export function stepAfter(music, heard) {
  const bar = afterDrag(music, heard);
  const sections = sectionsOf(music);
  const section = withId(sections, bar.pass.sectionId);
  const go = bar.pass.plays === 'cue' && music.go === bar.pass.token;
  const pass = { ...bar.pass, leaving: bar.pass.leaving || (go && !bar.isEnding) };
  const onward = {
    sectionsPlayed: bar.sectionsPlayed,
    known: bar.known,
    carried: temposOf(bar).end,
  };

  function nextStep() {
    const current = { id: bar.stepId, played: bar.played, wereBelow: bar.below };
    const stepId = section && walkOn(section.steps, dueOn(music, section, pass), current);
    return stepId && enter(music, { ...onward, stepId, pass, played: bar.played });
  }

  function nextPass() {
    if (!section || isLast(pass) || isCut(music, section)) return undefined;
    const again = opening(music, section, { ...pass, number: pass.number + 1, leaving: go });
    return again && enter(music, { ...onward, ...again, carried: pass.carried });
  }

  function nextSection() {
    const openingOf = (each) => opening(music, each, firstPass(each, onward.carried));
    const current = {
      id: pass.sectionId,
      played: bar.sectionsPlayed,
      wereBelow: bar.sectionsBelow,
    };
    const id = walkOn(sections, idsOf(sections.filter(openingOf)), current);
    if (!id) return undefined;
    const sectionsPlayed = [...bar.sectionsPlayed, ...downTo(sections, id)];
    const entry = { ...onward, ...openingOf(withId(sections, id)) };
    return enter(music, { ...entry, sectionsPlayed, known: idsOf(sections) });
  }

  const next = [nextStep, nextPass, nextSection].map((way) => looped(music, way())).find(Boolean);
  return next ?? (music.sequence.loop || music.range ? topBar(music) : undefined);
}

/** A step that now stands in another section goes on as if Play had been pressed there. */
function afterDrag(music, bar) {
  const latest = withId(stepsOf(music), bar.stepId) ? music : bar.music;
  if (withId(stepsOf(latest), bar.stepId).sectionId === bar.pass.sectionId) return bar;
  const { grids, stated, carries, carried, isEnding } = bar;
  const there = arriveAt(latest, bar);
  const { sectionId, plays } = there.pass;
  const splitOrJoined =
    !bar.known.includes(sectionId) || !withId(sectionsOf(latest), bar.pass.sectionId);
  const pass = splitOrJoined
    ? { ...bar.pass, sectionId, plays }
    : { ...there.pass, token: bar.pass.token };
  return { ...there, pass, grids, stated, carries, carried, isEnding };
}

/** A bar's first playing. Carry comes from the steps above it, endings that lead back aside. */
function arriveAt(music, { stepId, repeat }) {
  const sections = sectionsOf(music);
  const step = withId(stepsOf(music), stepId);
  const section = withId(sections, step.sectionId);
  const carried = carriedFromTop(music);
  const number = firstPassOf(step);
  const pass = firstPass(section, carried.get(section.steps[0].id));
  const leaving = section.plays === 'cue' && number >= section.lastPass;
  const bar = enter(music, {
    stepId,
    pass: { ...pass, number, leaving },
    carried: carried.get(stepId),
    sectionsPlayed: downTo(sections, section.id),
    known: idsOf(sections),
  });
  return {
    ...bar,
    repeat,
    beatsBefore: repeat * total(step.grids.map(({ beats }) => beats.length)),
  };
}

function carriedFromTop(music) {
  const carried = new Map();
  let onMainRoad;
  for (const { steps, lastPass } of sectionsOf(music)) {
    let previous;
    for (const { id, grids, tempo, onPasses } of steps) {
      const ending = onPasses && !onPasses.includes(lastPass) ? String(onPasses) : undefined;
      carried.set(id, ending && ending === previous?.ending ? previous.end : onMainRoad);
      const carries = music.sequence.carryTempo;
      const { end } = temposOf({
        grids,
        stated: tempo[0].start,
        carries,
        carried: carried.get(id),
      });
      previous = { ending, end };
      if (!ending) onMainRoad = end;
    }
  }
  return carried;
}

/** What is read when a step starts. */
function enter(music, { stepId, pass, played = [], ...handedOn }) {
  const step = withId(stepsOf(music), stepId);
  const section = withId(sectionsOf(music), step.sectionId);
  const visit = Symbol(stepId);
  const number = isCut(music, section) ? firstPassOf(step) : pass.number;
  return read(music, step, {
    ...handedOn,
    visit,
    stepId,
    pass: { token: visit, ...pass, number },
    played: [...played, ...downTo(section.steps, stepId)],
    repeat: 0,
    repeats: step.repeats,
    beatsBefore: 0,
    carries: music.sequence.carryTempo,
  });
}

/** The bar as it is read at a bar line, if the step still has it. */
export function reread(music, bar) {
  const step = withId(stepsOf(music), bar.stepId);
  return step && bar.repeat < bar.repeats ? looped(music, read(music, step, bar)) : undefined;
}

function read(music, { id, sectionId, grids, tempo, onPasses }, bar) {
  const sections = sectionsOf(music);
  return {
    ...bar,
    music,
    grids,
    stated: tempo[0].start,
    isEnding: Boolean(onPasses),
    below: below(withId(sections, sectionId).steps, id),
    sectionsBelow: below(sections, sectionId),
  };
}

import * as fc from 'fast-check';

import { anyPasses, anyPattern, anyPlays, anyStep, anyTempo, between } from './anyMusic';

const index = between(0, 6);
/** A step or section by its place in the list, or the one that is heard. */
const target = fc.oneof(index, fc.constant('heard'));

const withSteps = (sections, change) =>
  sections.map((section, at) => ({ ...section, steps: change(section.steps, at) }));
const without = (items, item) => items.filter((other) => other !== item);
const changed = (items, item, fields) =>
  items.map((other) => (other === item ? { ...item, ...fields } : other));
const withStep = (sections, step, section, at) =>
  withSteps(sections, (steps, each) =>
    each === section % sections.length ? steps.toSpliced(at, 0, step) : steps,
  );

const onSections =
  (edit) =>
  (both, ...values) =>
    both.editSequence((sequence) => ({
      ...sequence,
      sections: edit(sequence.sections, ...values),
    }));

const onItem =
  (itemsOf, heardId) =>
  (edit) =>
  (both, which, ...values) =>
    onSections((sections) => {
      const items = itemsOf(sections);
      const heard = both.model.shownBeat()?.bar;
      const item =
        which === 'heard'
          ? items.find(({ id }) => heard && id === heardId(heard))
          : items[which % items.length];
      return item ? edit(sections, item, ...values) : sections;
    })(both);

const onStep = onItem(
  (sections) => sections.flatMap(({ steps }) => steps),
  (bar) => bar.stepId,
);
const onSection = onItem(
  (sections) => sections,
  (bar) => bar.pass.sectionId,
);

const ACTIONS = {
  add: onSections(withStep),
  move: onStep((sections, step, ...to) =>
    withStep(
      withSteps(sections, (steps) => without(steps, step)),
      step,
      ...to,
    ),
  ),
  remove: onStep((sections, step) => withSteps(sections, (steps) => without(steps, step))),
  change: onStep((sections, step, fields) =>
    withSteps(sections, (steps) => changed(steps, step, fields)),
  ),
  moveSection: onSection((sections, section, at) =>
    without(sections, section).toSpliced(at, 0, section),
  ),
  removeSection: onSection(without),
  changeSection: onSection(changed),
  toggle: (both, option) => both.editSequence((old) => ({ ...old, [option]: !old[option] })),
};

/** An action is plain data, so that a counterexample reads as a script. */
export const action = (name, ...values) => fc.tuple(fc.constant(name), ...values);

export const perform = (both, [name, ...values]) =>
  name in ACTIONS ? ACTIONS[name](both, ...values) : both[name](...values);

export const weighted = (...entries) =>
  fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));

export const anyEdit = weighted(
  [10, action('move', target, index, index)],
  [4, action('remove', target)],
  [6, action('add', anyStep, index, index)],
  [4, action('change', target, fc.record({ repeats: between(1, 4) }))],
  [4, action('change', target, fc.record({ tempo: anyTempo }))],
  [2, action('change', target, fc.record({ onPasses: anyPasses }))],
  [5, action('moveSection', target, between(0, 3))],
  [1, action('removeSection', target)],
  [3, action('changeSection', target, fc.record({ plays: anyPlays }))],
  [4, action('toggle', fc.constantFrom('loop', 'carryTempo'))],
  [4, action('replacePattern', anyPattern)],
);

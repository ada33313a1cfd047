import * as fc from 'fast-check';

import { wholeSteps } from '@/lib/model/sequence';
import {
  withoutStep,
  withRepeats,
  withStepMoved,
  withStepsAdded,
  withStepTempo,
} from '@/lib/model/sequenceEdits';

import { anyGrid, anyStep, anyStepTempo, between } from './anyMusic';

const index = between(0, 6);
/** A step by its place in the list, or the one that is heard. */
const target = fc.oneof(index, fc.constant('heard'));

const onStep = (edit) => (duet, which, value) =>
  duet.editSequence((sequence) => {
    const ids = wholeSteps(sequence.steps).map(([{ id }]) => id);
    const id = which === 'heard' ? duet.model.place()?.bar.stepId : ids[which % ids.length];
    return edit(sequence, id, value);
  });

const ACTIONS = {
  move: onStep(withStepMoved),
  remove: onStep(withoutStep),
  setRepeats: onStep(withRepeats),
  setTempo: onStep(withStepTempo),
  add: (duet, step, at) => duet.editSequence((old) => withStepsAdded(old, [step], at).value),
  toggle: (duet, option) => duet.editSequence((old) => ({ ...old, [option]: !old[option] })),
};

/** An action is plain data, so that a counterexample reads as a script. */
export const action = (name, ...values) => fc.tuple(fc.constant(name), ...values);

export const perform = (duet, [name, ...values]) =>
  name in ACTIONS ? ACTIONS[name](duet, ...values) : duet[name](...values);

export const weighted = (...entries) =>
  fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));

export const anyEdit = weighted(
  [5, action('move', target, index)],
  [2, action('remove', target)],
  [3, action('add', anyStep, index)],
  [2, action('setRepeats', target, between(1, 4))],
  [3, action('setTempo', target, fc.option(anyStepTempo, { nil: undefined, freq: 3 }))],
  [2, action('toggle', fc.constantFrom('loop', 'carryTempo'))],
  [2, action('replacePattern', anyGrid)],
);

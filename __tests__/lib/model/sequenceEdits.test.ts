import { times } from '@/lib/lists';
import { MAX_STEPS } from '@/lib/model/limits';
import {
  usesPattern,
  withoutPattern,
  withoutStep,
  withRepeats,
  withStepMoved,
  withStepsAdded,
  withStepTempo,
} from '@/lib/model/sequenceEdits';
import { aSequence, aLink, aStepTempo } from '@/tests/builders';

const step = (id, fields) => aLink({ id: `pattern ${id}` }, { id, ...fields });
const orderOf = ({ steps }) => steps.map(({ id }) => id).join(' ');
const tempo = aStepTempo({ startBpm: 90 });

// B1 and B2 are one long bar.
const piece = aSequence([step('A'), step('B1'), step('B2', { continues: true }), step('C')]);

test('steps are added last, or at a place that counts a long bar once', () => {
  expect(orderOf(withStepsAdded(piece, [step('X'), step('Y')]).value)).toBe('A B1 B2 C X Y');
  expect(orderOf(withStepsAdded(piece, [step('X')], 2).value)).toBe('A B1 B2 X C');
});

test('steps are added up to the limit, and refused past it', () => {
  const rest = times(MAX_STEPS - piece.steps.length, (index) => step(`${index}`));
  const full = withStepsAdded(piece, rest).value;
  expect(full.steps).toHaveLength(MAX_STEPS);
  expect(withStepsAdded(full, [step('X')]).problem).toBe('A sequence holds up to 2,000 steps.');
});

test.each([
  ['B1', 0, 'B1 B2 A C'],
  ['A', 1, 'B1 B2 A C'],
  ['A', 9, 'B1 B2 C A'],
  ['C', -1, 'C A B1 B2'],
  ['gone', 0, 'A B1 B2 C'],
])('moving %s to place %i gives %s', (id, index, order) => {
  expect(orderOf(withStepMoved(piece, id, index))).toBe(order);
});

test('a long bar is removed whole', () => {
  expect(orderOf(withoutStep(piece, 'B1'))).toBe('A C');
});

test('repeats go to every part of a bar, from 1 to 99', () => {
  const repeatsAt = (count) => withRepeats(piece, 'B1', count).steps.map(({ repeats }) => repeats);
  expect(repeatsAt(100)).toEqual([1, 99, 99, 1]);
  expect(repeatsAt(0)).toEqual([1, 1, 1, 1]);
});

test('a tempo goes on the head of a bar, and can be taken off', () => {
  const marked = withStepTempo(piece, 'B1', tempo);
  expect(marked.steps.map((one) => one.tempo)).toEqual([undefined, tempo, undefined, undefined]);
  expect(withStepTempo(marked, 'B1', undefined)).toEqual(piece);
});

describe('a deleted pattern', () => {
  test('takes its steps with it', () => {
    const trimmed = withoutPattern(piece, 'pattern A');
    expect(orderOf(trimmed)).toBe('B1 B2 C');
    expect([piece, trimmed].map((one) => usesPattern(one, 'pattern A'))).toEqual([true, false]);
  });

  test('at the head of a long bar leaves the bar and its tempo to the next part', () => {
    const { steps } = withoutPattern(withStepTempo(piece, 'B1', tempo), 'pattern B1');
    expect(steps[1]).toEqual(step('B2', { tempo }));
  });
});

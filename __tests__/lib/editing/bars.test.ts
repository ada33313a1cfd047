import {
  equalSteps,
  retypedAs,
  withBarApart,
  withBarsChanged,
  withPickup,
  withRepeats,
} from '@/lib/editing/bars';
import { signatureOf } from '@/lib/model/grid';
import { withBeat } from '@/lib/model/gridEdits';
import { copyOf } from '@/lib/model/record';
import { stepsOf } from '@/lib/model/sequence';
import { numberOfBar } from '@/lib/timing/barNumbers';
import { aGrid, aMark } from '@/tests/builders';
import { context, PATTERNS, piece, programOf, stepOf, tempos } from '@/tests/letters';
import { playing } from '@/tests/player';

const bar = (metre) => ({ bar: [aGrid(metre)] });
const retyped = (sequence, ids, metre) =>
  withBarsChanged(sequence, ids, retypedAs([aGrid(metre)]), context);
const metres = (sequence) =>
  programOf(sequence).steps.items.map(({ grids }) => signatureOf(grids[0]));
const places = (sequence, id) =>
  stepOf(sequence, id).tempo.map(({ at, start }) => [at.bar, at.beat, start]);
const opening = aMark({ start: 120, pulse: '1/4' });

async function clicksOf(sequence) {
  const player = await playing({ patterns: Object.values(PATTERNS), sequences: [sequence] });
  player.advanceToEnd();
  return player.times();
}

describe('in 7/8 5/8 7/8', () => {
  const before = piece('e=200 A B C', { A: bar('7/8'), B: bar('5/8'), C: bar('7/8') });

  test('retyping the last bar changes it alone, and no copy of the piece', () => {
    expect(metres(retyped(copyOf(before, [], context.mint), ['C'], '6/8'))).toEqual([
      '7/8',
      '5/8',
      '6/8',
    ]);
    expect(metres(before)).toEqual(['7/8', '5/8', '7/8']);
  });

  test('all equal bars can be retyped at once', () => {
    const ids = equalSteps(before, stepOf(before, 'C')).map(({ id }) => id);
    expect(metres(retyped(before, ids, '6/8'))).toEqual(['6/8', '5/8', '6/8']);
  });
});

test('a retyped bar keeps its fermata', () => {
  const held = withBeat(aGrid('4/4'), 1, (beat) => ({ ...beat, hold: 2 }));
  const after = retyped(piece('A', { A: { bar: [held] } }), ['A'], '3/4');
  expect(stepOf(after, 'A').bar[0].beats.map(({ hold }) => hold)).toEqual([
    undefined,
    2,
    undefined,
  ]);
});

test.each([
  ['a pattern that counts dotted quarters', piece('Sx2 A'), 'S'],
  ['a pattern whose ramp starts again in each bar', piece('Rx2 A aTempo B'), 'R'],
  ['a ramp that is all of a repeated section', piece('x3 R | A aTempo B'), 'R'],
  ['a carried ramp', { ...piece('L1 Rx2 L2'), carryTempo: true }, 'R'],
  ['a link that counts its own note', piece('own=120>60 A S B', { S: { tempo: undefined } }), 'S'],
])("%s sounds the same as the step's own", async (_, before, id) => {
  const after = withBarsChanged(before, [id], (grids) => grids, context);
  expect(Object.keys(stepOf(after, id).bar[0])).toContain('beats');
  expect(await clicksOf(after)).toEqual(await clicksOf(before));
});

test.each([
  ['a ramp', piece('q=120>60 Ax4 B'), 'A'],
  ['marks', piece('Ax4 B', { A: { tempo: [opening, aMark({ bar: 2, beat: 1.5, to: 60 })] } }), 'A'],
  ['a carried ramp', { ...piece('L1 Rx4 L2'), carryTempo: true }, 'R'],
])('one bar can be split out of a step with %s, and sounds the same', async (_, before, stepId) => {
  const after = withBarApart(before, { stepId, repeat: 1 }, 'X', context);
  expect(stepsOf(after)).toHaveLength(stepsOf(before).length + 2);
  expect(stepOf(after, 'X').repeats).toBe(1);
  expect(await clicksOf(after)).toEqual(await clicksOf(before));
});

describe('a bar that is retyped alone while its step plays', () => {
  const retypeBar = (repeat) => (sequence) =>
    retyped(withBarApart(sequence, { stepId: 'A', repeat }, 'X', context), ['X'], '3/4');

  test.each([
    ['ahead is heard in its place', 4, 23],
    ['behind is not gone back to', 1, 24],
  ])('%s', async (_, repeat, clicks) => {
    const player = await playing(piece('q=120 Ax6'));
    player.advance(5);
    player.editSequence(retypeBar(repeat));
    player.advanceToEnd();
    expect(player.times()).toHaveLength(clicks);
  });

  test('can be taken back, and the step plays to its end', async () => {
    const player = await playing(piece('q=120 Ax6'));
    player.editSequence(retypeBar(1));
    player.advance(6);
    player.drafts.sequence.undo(player.ref.id);
    player.advanceToEnd();
    expect(player.times()).toHaveLength(23);
  });

  test('leaves the starting bar and the looped bars as they were', async () => {
    const player = await playing(piece('q=120 Ax6'));
    player.loopBars(1, 5);
    player.startFromBar(4);
    player.editSequence(retypeBar(1));
    const { program, practice } = player.state();
    const bars = [practice.range.from, practice.start, practice.range.to];
    expect(bars.map((one) => numberOfBar(program, one))).toEqual([1, 4, 5]);
  });
});

describe('a mark whose beat is cut away', () => {
  const onFourth = { A: { tempo: [opening, aMark({ beat: 3, start: 60 })] } };

  test('moves to the next bar, or the next step', () => {
    expect(places(retyped(piece('Ax2', onFourth), ['A'], '3/4'), 'A')[1]).toEqual([1, 0, 60]);
    expect(places(retyped(piece('A B', onFourth), ['A'], '3/4'), 'B')).toEqual([[0, 0, 60]]);
    const late = piece('Ax4 B', { A: { tempo: [opening, aMark({ bar: 3, start: 60 })] } });
    expect(tempos(withRepeats(late, 'A', 2, context))).toBe('A 120 120, B 60');
  });

  test('gives way to a mark that stands there', () => {
    const after = retyped(piece('A q=90 B', onFourth), ['A'], '3/4');
    expect([places(after, 'A'), places(after, 'B')]).toEqual([[[0, 0, 120]], [[0, 0, 90]]]);
  });
});

test('repeats run from 1 to 99, and a ramp stretches over them', () => {
  const after = (count) => withRepeats(piece('q=120>60 A B'), 'A', count, context);
  expect([0, 100].map((count) => stepOf(after(count), 'A').repeats)).toEqual([1, 99]);
  expect(tempos(after(2))).toBe('A 120 100, B 80');
});

test('only the first bar of a step becomes a pickup', () => {
  const steps = stepsOf(withPickup(piece('Ax3'), 'A', true, context));
  expect(steps.map(({ repeats, pickup }) => [repeats, pickup])).toEqual([
    [1, true],
    [2, undefined],
  ]);
});

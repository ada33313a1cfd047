import { withSectionMoved } from '@/lib/editing/move';
import { withoutSection } from '@/lib/editing/remove';
import {
  withPasses,
  withPlays,
  withSectionDuplicated,
  withSectionJoined,
  withSectionName,
  withSectionSplit,
} from '@/lib/editing/sections';
import { context, form, marked, piece, programOf, stepOf, tempos } from '@/tests/letters';

test.each([
  ['q=60 A | B q=144 C | D', 's3', 0, 'D 144, A 60, B 60, C 144'],
  ['q=60 A | B q=144 C | D', 's2', 2, 'A 60, D 144, B 60, C 144'],
  ['q=120>60 A B | C D', 's2', 0, 'C 90, D 75, A 120, B 105'],
  ['q=120 A | q.=q B | q=60 C', 's2', 2, 'A 120, C 60, B 80'],
  ['q=120 A | >60 Bx2 | q=80 C', 's2', 2, 'A 120, C 80, B 120 90'],
])('in "%s", section %s keeps its tempos at place %i', (text, id, index, expected) => {
  expect(tempos(withSectionMoved(piece(text), id, index, context))).toBe(expected);
});

test('a song with one tempo still has one mark after its sections change places', () => {
  expect(marked(withSectionMoved(piece('q=96 A | B | C'), 's3', 0, context))).toBe('C');
});

test.each([
  ['s2', 0],
  ['s1', 1],
])('an excerpt keeps its numbers when section %s moves to place %i', (id, index) => {
  const moved = withSectionMoved(piece('A B | C', { A: { barNumber: 142 } }), id, index, context);
  expect(programOf(moved).steps.items.map(({ firstBar }) => firstBar)).toEqual([142, 143, 144]);
});

test('a modulation within a moved section stays a modulation', () => {
  const before = piece('q=120 A | B q.=q C | q=60 D');
  expect(stepOf(withSectionMoved(before, 's2', 2, context), 'C')).toBe(stepOf(before, 'C'));
});

test.each([
  ['q=60 A | B q=144 C | D', 'A 60, B 60, C 144, + 60, + 144, D 144'],
  ['q=120 A | q.=q B | C', 'A 120, B 80, + 80, C 80'],
  ['q=120>60 A | B | aTempo C', 'A 120, B 90, + 90, C 120'],
  ['q=120>60 A | B | C', 'A 120, B 100, + 100, C 80'],
])('in "%s", a copy of the middle section keeps its tempos', (text, expected) => {
  expect(tempos(withSectionDuplicated(piece(text), 's2', context))).toBe(expected);
});

test('a removed section hands its last mark on, and the only one leaves an empty piece', () => {
  expect(tempos(withoutSection(piece('q=60 A | q=144 B | C'), 's2', context))).toBe('A 60, C 144');
  expect(withoutSection(piece('x2 A'), 's1', context).sections).toMatchObject([
    { plays: 1, steps: [] },
  ]);
});

test('the bars after a removed chain of modulations keep their tempo', () => {
  const before = piece('q=135 A | q.=q B q.=q C | D');
  expect(tempos(withoutSection(before, 's2', context))).toBe('A 135, D 60');
});

test("both halves of a split keep the count, and a join takes the upper one's", () => {
  const before = piece('x2 q=60 A B:1 C:2');
  const split = withSectionSplit(before, 'B', context);
  expect(form(split)).toBe('x2 A | x2 B:1 C:2');
  expect(withSectionJoined(split, split.sections[1].id, context)).toEqual(before);
  expect(form(withSectionJoined(piece('x3 A | x2 B:1 C:2'), 's2', context))).toBe('x3 A B:1,2 C:3');
});

test('endings that join a section without a repeat all play, each at its tempo', () => {
  const joined = withSectionJoined(piece('q=120 A | x2 q=60 B:1 C:2'), 's2', context);
  expect([form(joined), tempos(joined)]).toEqual(['A B C', 'A 120, B 60, C 120']);
});

test.each([
  ['x2 A B:1 C:2', [4], 'x4 A B:1,2,3 C:4'],
  ['x4 A B:1,2,3 C:4', [2], 'x2 A B:1 C:2'],
  ['x2 A B:1 C:2', [1], 'A B:2 C:1'],
  ['x3 A B:1 C:2 D:3', [2, 1, 2, 3], 'x3 A B:1 C:2 D:3'],
  ['x3 A B:1,2 C:3', ['cue', 2], 'x2 A B:1 C:2'],
  ['x3 A B:1,2', ['cue'], 'xcue A B:1'],
  ['A', [100], 'x99 A'],
])('"%s" set to play %j times is "%s"', (text, counts, expected) => {
  const changed = counts.reduce((one, plays) => withPlays(one, 's1', plays, context), piece(text));
  expect(form(changed)).toBe(expected);
});

test('making a marked step an ending leaves the next bar its tempo', () => {
  const ended = withPasses(piece('x2 q=120 A q=60 B C'), 'B', [1], context);
  expect([form(ended), tempos(ended)]).toEqual(['x2 A B:1 C', 'A 120, B 60, C 60']);
});

test('an ending that was never played gets its ramp back with its pass', () => {
  expect(tempos(withPasses(piece('x2 q=120>60 Ax2:3'), 'A', [2], context))).toBe('A 120 90');
});

test('a ritardando stops with its first ending, also where that opens a section', () => {
  const split = withSectionSplit(piece('x2 q=120 A >60 B:1 C:2'), 'B', context);
  expect(tempos(split)).toBe('A 120, B 120, C 120');
});

test('a name is tidied, and a blank one is none', () => {
  const nameAfter = (text) => withSectionName(piece('A'), 's1', text).sections[0].name;
  expect([nameAfter(' Chorus  2 '), nameAfter('  ')]).toEqual(['Chorus 2', undefined]);
});

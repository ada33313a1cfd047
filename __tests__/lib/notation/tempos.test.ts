import { withMark } from '@/lib/editing/marks';
import { stepsOf } from '@/lib/model/sequence';
import { readPassage } from '@/lib/notation/passage';
import { writtenLength } from '@/lib/timing/tempo';
import { aMark } from '@/tests/builders';
import { context } from '@/tests/letters';
import { barsPlayed, problemWith, typed } from '@/tests/passages';

const temposOf = (piece) => barsPlayed(piece).map(({ bpm }) => bpm);

test.each([
  ['2/6', 1 / 3],
  ['4/12', 1 / 6],
  ['5/32', 0.0625],
])('at q=120, a beat of %s lasts %d s', (metre, length) => {
  const [step] = readPassage(`q=120 ${metre}`).value.program.steps.items;
  expect(writtenLength(step, 0, 0)).toBeCloseTo(length, 12);
});

test.each([
  ['C >60 Cx2', [100, 100, 80]],
  ['q=120 C q.=q C', [120, 80]],
  ['q=120 C e3=e C', [120, 180]],
  ['q=120 C s5=s C', [120, 150]],
  ['q=120 C e=e C', [120, 120]],
  ['q=120 C q=q. C (♪ = ♪3) C', [120, 180, 120]],
  ['q=120 C q.=q (q=180) C', [120, 180]],
  ['4/4 Verse: q=90\nC', [100, 90]],
  ['q=120 C rit. >88 Cx2 a tempo C', [120, 120, 104, 120]],
  ['q=60 C q=120>88 C a tempo accel. >140 Cx2 Tempo I C', [60, 120, 120, 130, 60]],
  ['q=120 |: C |1 >60 Cx2 :|2 C', [120, 120, 90, 120, 120]],
])('%j plays its bars at %j', (text, tempos) => {
  expect(temposOf(typed(text))).toEqual(tempos);
});

test('modulations that are printed with their results stay exact, and follow a corrected tempo', () => {
  const piece = typed('q=140 C q.=q (q=93) C q=q. (q.=93) 6/8 Tempo I (q=140) C');
  expect(temposOf(piece)).toEqual([140, 93.333333, 93.333333, 140]);
  const corrected = withMark(piece, stepsOf(piece)[0].id, aMark({ start: 120 }), context);
  expect(temposOf(corrected)).toEqual([120, 80, 80, 120]);
});

describe('after other music', () => {
  test.each([
    ['q=60 C', '>80 Cx4', [60, 60, 65, 70, 75]],
    ['q=100>60 C', 'C', [100, 60]],
    ['q=100>60 C', 'a tempo C', [100, 100]],
    ['q=120 C', 'q.=q C', [120, 80]],
    ['q=60 C', '((C q=90 C)x2)x1', [60, 60, 90, 60, 90]],
  ])('%j and then %j play at %j', (first, second, tempos) => {
    expect(temposOf(typed(second, { into: typed(first) }))).toEqual(tempos);
  });

  test('a bar, or a tempo that names no note, keeps the pulse in force', () => {
    expect(barsPlayed(typed('5/8 180 bpm 3/8', { into: typed('e=200 7/8') }))).toEqual([
      { metre: '7/8', bpm: 200, pulse: '1/8' },
      { metre: '5/8', bpm: 200, pulse: '1/8' },
      { metre: '3/8', bpm: 180, pulse: '1/8' },
    ]);
  });

  test('a modulation is judged by the tempo at its place in the piece', () => {
    const into = typed('q=60 C q=300 C');
    const [{ id }] = stepsOf(into);
    expect(problemWith('e=q C', { into, place: { after: id } })).toBeUndefined();
    expect(problemWith('e=q C', { into })).toMatch('“e=q” (bar 1) comes to 600, outside 20 to 400');
    expect(problemWith('e=q C', { into, place: { before: id } })).toMatch('no tempo before it');
  });
});

describe('a repeat that is written out', () => {
  test.each([
    ['opens each pass alike', 'q=60 ((C q=90 C)x2)x1', [60, 90, 60, 90]],
    ['opens at the default tempo', '((C q=90 C)x2)x1', [100, 90, 100, 90]],
    ['lets one ramp run through its passes', '(q=120>80 (C C)x2)x1', [120, 110, 100, 90]],
    ['modulates only once', 'q=120 C ((q.=q C C)x2)x1', [120, 80, 80, 80, 80]],
    ['does not pile up modulations', 'q=120 ((C q.=q C)x2)x1', [120, 80, 120, 80]],
    [
      'repeats the rest of a ramp',
      'q=120>60 C ((Cx2 q=50 C)x2)x1',
      [120, 100, 80, 50, 100, 80, 50],
    ],
    ['returns to the same tempo', 'q=120>60 C ((C a tempo C)x2)x1', [120, 90, 120, 90, 120]],
    ['leaves a mark in its ending', 'q=120 (|: C |1 q=60 C :|2 C)x1', [120, 60, 120, 120]],
  ])('%s', (_, text, tempos) => {
    expect(temposOf(typed(text))).toEqual(tempos);
  });
});

test.each([
  ['a tempo 4/4', '“a tempo” (bar 1) has no tempo before it; begin with one, as in q=120 4/4.'],
  ['4/4 Tempo I 4/4', '“Tempo I” (bar 2) has no tempo before it'],
  ['q.=q 4/4', '“q.=q” (bar 1) has no tempo before it'],
  ['q=120 C e=q C e=q C', '“e=q” (bar 3) comes to 480, outside 20 to 400'],
  ['q=300 C >e=300 C', '“>e=300” (bar 2) comes to 600, outside 20 to 400'],
  ['q=60>30 C h=q C', '“h=q” (bar 2) comes to 15, outside 20 to 400'],
])('%j is refused: %s', (text, problem) => {
  expect(problemWith(text)).toMatch(problem);
});

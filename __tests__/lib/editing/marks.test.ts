import { atPatternTempo, atTempoReached, withMark, withoutMark } from '@/lib/editing/marks';
import { roomAround, withMarkMoved } from '@/lib/editing/markMoves';
import { reachOf, withReach } from '@/lib/editing/reach';
import { aMark } from '@/tests/builders';
import { context, marked, piece, programOf, stepOf, tempos } from '@/tests/letters';

const point = (stepId, bar = 0, beat = 0) => ({ stepId, at: { bar, beat } });
const barRef = (stepId, repeat = 0) => ({ stepId, repeat });
const mark = (text, id, fields) => withMark(piece(text), id, aMark(fields), context);

test('relative marks follow a corrected tempo', () => {
  expect(tempos(mark('q=120 A >88 B aTempo C', 'A', { start: 100 }))).toBe('A 100, B 100, C 100');
  expect(tempos(mark('q=120 A q.=q B q.=q C', 'A', { start: 90 }))).toBe('A 90, B 60, C 40');
});

test('an `a tempo` that loses its ritardando does not return to an earlier passage', () => {
  const text = 'q=60>80 A q=120 B >90 C aTempo D';
  const steady = 'A 60, B 120, C 120, D 120';
  expect(tempos(withoutMark(piece(text), point('C'), context))).toBe(steady);
  expect(tempos(mark(text, 'C', {}))).toBe(steady);
  expect(stepOf(mark('q=120 B >90 C aTempo D', 'C', {}), 'D').tempo[0].start).toBe('aTempo');
});

test('a mark holds until the next, which keeps the note that it counted', () => {
  const added = mark('q=60 A B C 100 D', 'B', { start: 200, pulse: '1/8' });
  expect(tempos(added)).toBe('A 60, B e200, C e200, D 100');
  const removed = withoutMark(piece('q=60 A e=200 B 180 C'), point('B'), context);
  expect(tempos(removed)).toBe('A 60, B 60, C e180');
});

test("a link's mark changes no later bar, and without it the link has its pattern's tempo again", () => {
  const after = mark('L A', 'L', { start: 70 });
  expect(tempos(after)).toBe('L 70, A 90');
  expect(stepOf(withoutMark(after, point('L'), context), 'L').tempo).toBe('pattern');
});

test("a link changes between its pattern's tempo and the piece's, alone", () => {
  expect(tempos(atPatternTempo(piece('q=60 L A'), 'L', context))).toBe('L 90, A 60');
  expect(tempos(atTempoReached(piece('q=120>60 A L B'), 'L', context))).toBe('A 120, L 60, B 90');
  expect(marked(atTempoReached(piece('L'), 'L', context))).toBe('L');
});

describe('moving a mark', () => {
  test.each([
    ['q=60 A q=90 B C', point('B'), point('C'), 'A 60, B 60, C 90'],
    ['q=120 Ax2 >60 B', point('B'), point('A', 1), 'A 120 120, B 90'],
    ['q=80 A q=120>60 Bx4', point('B'), point('B', 2), 'A 80, B 120 120 120 90'],
    ['q=60 A B', point('A'), point('B'), 'A 60, B 60'],
  ])('in "%s" from %j to %j gives %s, and can be taken back', (text, from, to, expected) => {
    const before = piece(text);
    const moved = withMarkMoved(before, from, to, context);
    expect(tempos(moved)).toBe(expected);
    expect(withMarkMoved(moved, to, from, context)).toEqual(before);
  });

  test('stops short of its neighbours, and of a link at its own tempo', () => {
    const room = roomAround(programOf(piece('L1 q=60 A q=90 Bx2 L2 C')), point('B'));
    expect(room.bars).toEqual([barRef('A'), barRef('B'), barRef('B', 1)]);
    expect(room.nearest(barRef('A'), 0)).toEqual(point('A', 0, 1));
    expect(room.nearest(barRef('B', 1), 2.5)).toEqual(point('B', 1, 2.5));
    expect(roomAround(programOf(piece('Lx2 A q=90 B')), point('B')).bars).toEqual([
      barRef('A'),
      barRef('B'),
    ]);
  });
});

describe('until which bar', () => {
  test.each([
    ['q=120>60 Ax3 B q=100 C', 'A', barRef('A', 1), 'A 120 90 60, B 60, C 100'],
    ['q=120>60 A hold B C q=100 D', 'A', barRef('C'), 'A 120, B 100, C 80, D 100'],
    ['q=120>60 A hold B C', 'A', barRef('B'), 'A 120, B 90, C 60'],
    ['q=60 A q=90 B C D', 'B', barRef('C'), 'A 60, B 90, C 90, D 60'],
    ['q=60 A q=90 B q=60 C D', 'B', barRef('C'), 'A 60, B 90, C 90, D 60'],
    ['q=120>40 L1 L2 A L3', 'L1', barRef('L2'), 'L1 120, L2 80, A 90, L3 90'],
    ['x2 q=120>60 Ax2 B:1 C:2', 'A', barRef('A', 1), 'A 120 90, B 60, C 60'],
  ])('in "%s", the mark of %s holds until %j', (text, id, last, expected) => {
    const after = withReach(piece(text), point(id), last, context);
    expect(tempos(after)).toBe(expected);
    expect(reachOf(programOf(after), point(id)).last).toEqual(last);
  });

  test('goes no further than the next tempo, or the end of a first ending', () => {
    const barsOf = (text, id) => reachOf(programOf(piece(text)), point(id)).bars;
    expect(barsOf('q=120>60 A hold B q=100 C', 'A')).toEqual([barRef('A'), barRef('B')]);
    expect(barsOf('x2 q=120 A >60 B:1 C:2', 'A')).toEqual([barRef('A'), barRef('C')]);
    expect(barsOf('x2 q=120 A >60 B:1 C:2', 'B')).toEqual([barRef('B')]);
  });
});

import { withInserted, withStepDuplicated } from '@/lib/editing/insert';
import { destinationBeside, withStepMoved } from '@/lib/editing/move';
import { withoutPattern, withoutStep } from '@/lib/editing/remove';
import { findStep } from '@/lib/editing/steps';
import { stepsOf } from '@/lib/model/sequence';
import { aMark, aSection, aStep } from '@/tests/builders';
import {
  context,
  form,
  marked,
  PATTERNS,
  piece,
  programOf,
  sectionsOf,
  stepOf,
  tempos,
} from '@/tests/letters';

const remove = (id) => (sequence) => withoutStep(sequence, id, context);
const insert = (text, place) => (sequence) =>
  withInserted(sequence, sectionsOf(text), place, context);
const type = (text) => insert(text, 'end');
const duplicate = (id) => (sequence) => withStepDuplicated(sequence, id, context);
const move =
  (id, index, sectionId = 's1') =>
  (sequence) =>
    withStepMoved(sequence, id, { sectionId, index }, context);
const numbers = (sequence) => programOf(sequence).steps.items.map(({ firstBar }) => firstBar);
const linkTo = (letter) => ({ patternId: PATTERNS[letter].id });

describe.each(
  Object.entries({
    'q=60 A B q=144 C D E': [
      ['remove C', remove('C'), 'A 60, B 60, D 144, E 144'],
      ['move D above C', move('D', 2), 'A 60, B 60, D 144, C 144, E 144'],
      ['move E above B', move('E', 1), 'A 60, E 60, B 60, C 144, D 144'],
      ['move C above B', move('C', 1), 'A 60, C 144, B 60, D 144, E 144'],
      ['move E to the top', move('E', 0), 'E 60, A 60, B 60, C 144, D 144'],
      ['insert X before C', insert('X', { before: 'C' }), 'A 60, B 60, X 144, C 144, D 144, E 144'],
      ['insert X after B', insert('X', { after: 'B' }), 'A 60, B 60, X 60, C 144, D 144, E 144'],
      [
        'insert q=90 X after C',
        insert('q=90 X', { after: 'C' }),
        'A 60, B 60, C 144, X 90, D 144, E 144',
      ],
    ],
    'q=120>60 A B C q=100 D': [
      ['no edit', (sequence) => sequence, 'A 120, B 100, C 80, D 100'],
      ['remove A', remove('A'), 'B 120, C 90, D 100'],
      ['remove C', remove('C'), 'A 120, B 90, D 100'],
      ['insert X after A', insert('X', { after: 'A' }), 'A 120, X 105, B 90, C 75, D 100'],
      ['duplicate A', duplicate('A'), 'A 120, + 105, B 90, C 75, D 100'],
      ['move C above A', move('C', 0), 'C 120, A 100, B 80, D 100'],
      ['move A below D', move('A', 3), 'B 120, C 90, D 100, A 100'],
      ['move D above B', move('D', 1), 'A 120, D 100, B 100, C 80'],
      ['insert a link after B', insert('L', { after: 'B' }), 'A 120, B 100, L 90, C 80, D 100'],
    ],
    'q=100>60 A': [['type B', type('B'), 'A 100, B 60']],
    'q=60 A': [
      ['type >80 B C', type('>80 B C'), 'A 60, B 60, C 70'],
      ['type >80 Bx4', type('>80 Bx4'), 'A 60, B 60 65 70 75'],
      ['insert >80 Xx2 before A', insert('>80 Xx2', { before: 'A' }), 'X 60 70, A 60'],
    ],
    'e=200 A': [
      ['type B', type('B'), 'A e200, B e200'],
      ['insert 180 X before A', insert('180 X', { before: 'A' }), 'X e180, A e200'],
    ],
    '': [
      ['type A', type('A'), 'A 104'],
      ['type >64 Ax2', type('>64 Ax2'), 'A 104 84'],
    ],
    'q=60 A q=160 B C D': [['remove B', remove('B'), 'A 60, C 160, D 160']],
    'q=144 A q=60 B C D q=100 E F': [
      ['move F above C', move('F', 2), 'A 144, B 60, F 60, C 60, D 60, E 100'],
    ],
    'q=60 A e=200 B 180 C': [['remove B', remove('B'), 'A 60, C e180']],
    'q=120 A q.=q B C': [
      ['remove A', remove('A'), 'B 80, C 80'],
      ['remove B', remove('B'), 'A 120, C 80'],
      ['insert q=90 X after A', insert('q=90 X', { after: 'A' }), 'A 120, X 90, B 60, C 60'],
    ],
    'q=120 A >60 Bx2 hold C': [
      ['remove A', remove('A'), 'B 120 90, C 60'],
      ['remove B', remove('B'), 'A 120, C 60'],
      ['move B to the top', move('B', 0), 'B 120 90, A 120, C 60'],
    ],
    'q=120>60 A q=90 B >70 C aTempo D': [['remove C', remove('C'), 'A 120, B 90, D 90']],
    'q=60>80 A q=120 B >90 C aTempo D': [
      ['move the rit. away', move('C', 3), 'A 60, B 120, D 120, C 120'],
      [
        'insert q=100 X after B',
        insert('q=100 X', { after: 'B' }),
        'A 60, B 120, X 100, C 100, D 100',
      ],
    ],
    'R q=120 B >90 C aTempo D': [['remove C', remove('C'), 'R 60, B 120, D 120']],
    'q=120 A >60 B C aTempo D': [
      ['cut the rit. in two', insert('L', { after: 'B' }), 'A 120, B 120, L 90, C 90, D 120'],
    ],
    'q=60 A S B': [
      ['remove the link', remove('S'), 'A 60, B q.80'],
      ['move the link to the top', move('S', 0), 'S q.80, A 60, B q.80'],
      ['duplicate the link', duplicate('S'), 'A 60, S q.80, + q.80, B q.80'],
    ],
    L: [['insert X before L', insert('X', { before: 'L' }), 'X 90, L 90']],
    'x2 q=120 A >60 B:1 C:2': [['remove A', remove('A'), 'B 120, C 120']],
  }),
)('in "%s"', (text, cases) => {
  test.each(cases)('%s', (_, edit, expected) => {
    expect(tempos(edit(piece(text)))).toBe(expected);
  });
});

test('an edit writes no mark that is not needed, and leaves the other steps as they are', () => {
  const before = piece('q=60 A B C q=144 D E');
  const after = move('B', 0)(before);
  expect(marked(after)).toBe('B D');
  for (const id of ['C', 'D', 'E']) expect(stepOf(after, id)).toBe(stepOf(before, id));
  expect(marked(insert('q=60 X', { after: 'B' })(before))).toBe('A X D');
});

test('the first bar of a new piece states the default tempo', () => {
  expect(stepOf(type('A')(piece('')), 'A').tempo).toEqual([aMark({ start: 104, pulse: '1/4' })]);
});

test("where each bar counts its own note, a new bar counts its neighbour's", () => {
  const added = [aSection([aStep('5/8', { id: 'X' })])];
  const before = piece('own=120 A S B', { S: { tempo: undefined } });
  const after = withInserted(before, added, { after: 'A' }, context);
  expect(tempos(after)).toBe('A 120, X 120, S q.120, B 120');
});

describe('where each bar counts its own note, a typed 5/8', () => {
  const before = piece('own=120 A S', { S: { tempo: undefined } });
  const typedWith = (mark) => {
    const added = [aSection([aStep('5/8', { id: 'X', tempo: [aMark(mark)] })])];
    return withInserted(before, added, 'end', context);
  };

  test.each([
    [{ to: 60 }, 'X q.120'],
    [{ start: 90 }, 'X q.90'],
    [{ start: 'tempoPrimo' }, 'X 120'],
  ])('with the mark %j counts the note of the bar that it goes on from', (mark, expected) => {
    expect(tempos(typedWith(mark))).toBe(`A 120, S q.120, ${expected}`);
  });

  test("that is moved there counts its neighbour's", () => {
    const longer = insert('q=60 B', 'end')(before);
    const added = withInserted(longer, [aSection([aStep('5/8', { id: 'X' })])], 'end', context);
    expect(tempos(move('X', 1)(added))).toBe('A 120, X 120, S q.120, B 60');
  });
});

test('a step whose pattern cannot be read still hands its mark on', () => {
  const lost = { bar: [{ patternId: 'unreadable' }] };
  const before = piece('q=120 A q.=q B L C', { B: lost, L: lost });
  expect(tempos(remove('B')(before))).toBe('A 120, C 80');
  expect(marked(duplicate('A')(before))).toBe('A B');
});

describe('a deleted pattern', () => {
  const deleted = (sequence) => withoutPattern(sequence, PATTERNS.L.id, context);

  test('takes its steps along, and no tempo', () => {
    expect(tempos(deleted(piece('q=60 A q=160 L B C')))).toBe('A 60, B 160, C 160');
    const trimmed = deleted(piece('q=60 A L1 B L2 C'));
    expect([tempos(trimmed), marked(trimmed)]).toEqual(['A 60, B 90, C 90', 'A B']);
  });

  test('leaves a long bar its other parts and its tempo', () => {
    const trimmed = deleted(piece('q=70 A', { A: { bar: [linkTo('L'), linkTo('S')] } }));
    expect([stepOf(trimmed, 'A').bar, tempos(trimmed)]).toEqual([[linkTo('S')], 'A 70']);
  });

  test('leaves a sequence that does not use it as it is', () => {
    const other = piece('q=60 A S');
    expect(deleted(other)).toBe(other);
  });
});

test.each([
  ['A B', 'X | Y', { after: 'A' }, 'A X Y B'],
  ['A B', 'X | x2 Y | Z', { after: 'A' }, 'A X | x2 Y | Z B'],
  ['x3 A B', 'x2 Y', { before: 'B' }, 'x3 A | x2 Y | x3 B'],
  ['x3 A B', 'x2 Y', { before: 'A' }, 'x2 Y | x3 A B'],
  ['x3 A B', 'X', { after: 'B' }, 'x3 A B X'],
  ['x3 A B', 'X', 'end', 'x3 A B | X'],
  ['', 'x2 Y | Z', 'end', 'x2 Y | Z'],
  ['x2 A B:1 C:2', 'X', { after: 'B' }, 'x2 A B:1 X:1 C:2'],
])('"%s" with "%s" at %j is "%s"', (text, added, place, expected) => {
  expect(form(insert(added, place)(piece(text)))).toBe(expected);
});

test('a step that leaves its section is no longer an ending', () => {
  const before = piece('x2 A B:1 C:2 | D');
  expect(form(move('C', 0)(before))).toBe('x2 C:2 A B:1 | D');
  expect(form(move('C', 0, 's2')(before))).toBe('x2 A B:1 | C D');
});

test('the arrows cross into the next section, and stop at the ends of the piece', () => {
  const sequence = piece('A B | C');
  const beside = (id, by) => destinationBeside(sequence, findStep(sequence, id), by);
  expect([
    beside('A', -1),
    beside('A', 1),
    beside('B', 1),
    beside('C', -1),
    beside('C', 1),
  ]).toEqual([
    undefined,
    { sectionId: 's1', index: 1 },
    { sectionId: 's2', index: 0 },
    { sectionId: 's1', index: 2 },
    undefined,
  ]);
});

test('an unnamed section goes with its last step, unless it is the only one', () => {
  expect(form(remove('B')(piece('A | x2 B | C')))).toBe('A | C');
  expect(remove('A')(piece('A')).sections).toHaveLength(1);
});

test('a copy has no label or number', () => {
  const [, copy] = stepsOf(duplicate('A')(piece('Ax3', { A: { label: 'K', barNumber: 9 } })));
  expect(copy).toEqual({ id: copy.id, bar: aStep().bar, repeats: 3 });
});

test.each([
  ['removed', remove('A'), [142, 143]],
  ['moved down', move('A', 2), [142, 143, 144]],
  ['overtaken', move('C', 0), [142, 143, 144]],
  ['given bars before it', insert('Xx2', { before: 'A' }), [140, 142, 143, 144]],
])('an excerpt keeps its numbers when its first bar is %s', (_, edit, expected) => {
  expect(numbers(edit(piece('A B C', { A: { barNumber: 142 } })))).toEqual(expected);
});

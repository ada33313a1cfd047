import { imported, previewOf } from '@/tests/importing';
import {
  close,
  direction,
  ending,
  FINAL,
  musicXml,
  note,
  sound,
  tag,
  tempo,
  time,
  titled,
  words,
} from '@/tests/scoreFiles';

const BAR = time('4/4') + note(4);
const rehearsal = (text) => direction(tag('rehearsal', text));

function movementsOf(measures, options) {
  const file = musicXml(measures, options);
  return previewOf(file).value.movements.map(({ title }, movement) => {
    const { order, sequence } = imported(file, { movement });
    return { title, name: sequence.name, order };
  });
}

test('bars keep the numbers and the rehearsal marks of the score', () => {
  const piece = imported(musicXml([[41, BAR], rehearsal('B') + BAR, BAR, [50, BAR]]));
  expect(piece.order).toBe('41 42 43 50');
  expect(piece.steps.map(({ label }) => label)).toEqual([undefined, 'B', undefined]);
});

test('an ending that the score does not count shares the number of the other', () => {
  const measures = [BAR, ['X1', ending('1', BAR) + close()], ending('2', BAR), BAR];
  expect(imported(musicXml(measures)).order).toBe('1 2 1 2 3');
});

test.each([
  ['the work', titled('Syrinx'), 'Syrinx'],
  ['the song, not its cycle', titled('Winterreise') + tag('movement-title', 'Mut'), 'Mut'],
  [
    'the printed title',
    tag('credit', tag('credit-type', 'title') + tag('credit-words', 'Air')),
    'Air',
  ],
  [
    'as many words as fit',
    titled('String Quartet No. 2, “Intimate Letters to Kamila”'),
    'String Quartet No. 2',
  ],
  ['the file', titled('Untitled score'), 'My file'],
  [
    'text, whatever it holds',
    titled('&lt;b&gt; &amp;\n <![CDATA[&amp;]]> &#x1D11E;'),
    '<b> & &amp; 𝄞',
  ],
])('a piece is named after %s', (_, header, name) => {
  expect(imported(musicXml([BAR], { header })).sequence.name).toBe(name);
});

test('a movement begins where the numbers start again, with its pickup', () => {
  const measures = [
    words('I.') + words('Lento ♩ = 50') + BAR,
    BAR + FINAL,
    ['0', words('II. Scherzo') + note(1)],
    [1, BAR],
    BAR,
    [1, BAR],
  ];
  expect(movementsOf(measures, { header: titled('Quartet') })).toEqual([
    { title: 'I. Lento', name: 'Quartet, I. Lento', order: '1 2' },
    { title: 'II. Scherzo', name: 'Quartet, II. Scherzo', order: '- 1 2' },
    { title: 'Movement 3', name: 'Quartet, 3', order: '1' },
  ]);
});

test('a heading after a final bar line begins one too, and a long name keeps its numeral', () => {
  const header = titled('String Quartet No. 13 in B flat major, Op. 130');
  const [, second] = movementsOf([BAR + FINAL, words('II. Presto') + BAR], { header });
  expect(second).toMatchObject({ name: 'String Quartet No. 13 in B flat, II', order: '2' });
});

test('a shortened name does not end in the word that led to its key', () => {
  const header = titled('Streichquartett Nr. 14 in cis-Moll, Op. 131');
  const [, second] = movementsOf([BAR + FINAL, words('II. Presto') + BAR], { header });
  expect(second.name).toBe('Streichquartett Nr. 14, II');
});

test('a trio that counts from 1 stays with the minuet that it leads back to', () => {
  const measures = [BAR, BAR + sound({ fine: 'yes' }), [1, BAR + sound({ dacapo: 'yes' })]];
  expect(movementsOf(measures).map(({ order }) => order)).toEqual(['1 2 1 1 2']);
});

test('D.C. and a repeat go back to the start of their own movement', () => {
  const measures = [BAR, BAR, [1, BAR + close()], BAR + sound({ dacapo: 'yes' })];
  expect(movementsOf(measures).map(({ order }) => order)).toEqual(['1 2', '1 1 2 1 2']);
});

test('a movement without a tempo goes on at that of the one before, and says so', () => {
  const second = imported(musicXml([tempo(60) + BAR, BAR, [1, BAR]]), { movement: 1 });
  expect(second.marks).toEqual(['1/4=60']);
  expect(second.remarks).toEqual([expect.stringContaining('no tempo')]);
});

test('a movement of over 2,000 steps is named, and the others still import', () => {
  const changing = (count) => Array.from({ length: count }, (_, at) => time(`${2 + (at % 2)}/4`));
  const measures = [words('I. Moto') + BAR, ...changing(2000), [1, BAR], ...changing(1999)];
  const [first, second] = previewOf(musicXml(measures)).value.movements;
  expect(first).toEqual({
    title: 'I. Moto',
    built: { ok: false, problem: 'A sequence holds up to 2,000 steps.' },
  });
  expect(second.built.ok).toBe(true);
  expect(previewOf(musicXml(changing(2001))).problem).toBe(
    "“My file” can't be imported. A sequence holds up to 2,000 steps.",
  );
});

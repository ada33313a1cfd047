import { imported } from '@/tests/importing';
import {
  backup,
  barline,
  close,
  ending,
  fermata,
  FROM_MUSESCORE,
  metronome,
  musicXml,
  note,
  offset,
  OPEN,
  sound,
  tempo,
  time,
  words,
} from '@/tests/scoreFiles';

const BAR = note(4);

const score = ([first, ...rest], options) => musicXml([time('4/4') + first, ...rest], options);
const read = (measures, options) => imported(score(measures, options));

describe('tempos', () => {
  test('come from any part, at their place in the bar', () => {
    const parts = [[time('4/4') + BAR, note(1.5) + tempo(120) + note(2.5), BAR]];
    const piece = read([tempo(60) + BAR, BAR, BAR], { parts });
    expect(piece.marks).toEqual(['1/4=60', '1/4=120@1.5']);
    expect(piece.lengths).toEqual([4, 2.75, 2]);
  });

  test.each([
    ['a mark', metronome('quarter.', 60), '3/8=60'],
    ['a mark whose sound differs', metronome('half', 60, tempo(130)), '1/2=65'],
    ['a range', metronome('eighth', 'c. 92-96'), '1/8=92'],
    ['a decimal comma', metronome('quarter', '60,5'), '1/4=60.5'],
    ['words with a note', words('Allegro (♩. = ca. 88)'), '3/8=88'],
    ['words in a music font', words('h = 72'), '1/2=72'],
    ['words in SMuFL', words('Lento \uECA7 = 50', tempo(25)), '1/8=50'],
  ])('are counted in the printed note: %s', (_, mark, counted) => {
    expect(read([mark + BAR]).marks).toEqual([counted]);
  });

  test.each([
    [tempo(504), '1/2=252'],
    [tempo(8), '1/16=32'],
    [metronome('quarter.', 13), '3/16=26'],
  ])('count another note where the number would leave the limits', (mark, counted) => {
    expect(read([mark + BAR]).marks).toEqual([counted]);
  });

  test('are never clamped', () => {
    const piece = read([tempo(2400) + BAR, tempo(60) + BAR]);
    expect(piece).toMatchObject({ metres: ['4/8', '4/4'], lengths: [0.1, 4] });
    expect(piece.remarks).toEqual([expect.stringContaining('written in shorter notes')]);
    expect(() => read([tempo(0.5) + BAR])).toThrow('No note can count its tempo of ♩ = 0.5');
  });

  test('over the first full bar hold for its pickup too', () => {
    expect(read([note(1), tempo(60) + BAR])).toMatchObject({ lengths: [1, 4], remarks: [] });
  });

  test('move by an offset only if it is meant for the sound', () => {
    const at = (fields) =>
      read([tempo(60) + BAR, words('Vivo', offset(2, fields) + tempo(120)) + BAR]);
    expect(at({ sound: 'yes' }).lengths).toEqual([4, 3]);
    expect(at({}).lengths).toEqual([4, 2]);
  });

  test('at the end of a measure belong to the next, unless they are printed earlier', () => {
    const setBack = words('Vivo', offset(-2) + tempo(120));
    expect(read([tempo(60) + BAR + setBack, BAR]).lengths).toEqual([3, 2]);
    expect(read([tempo(60) + BAR + tempo(120), BAR]).lengths).toEqual([4, 2]);
  });

  test('that are stated again make no new step', () => {
    expect(read([tempo(60) + BAR, tempo(60) + BAR]).metres).toEqual(['4/4 x2']);
  });

  test('follow a modulation, "Tempo I" and "a tempo" that have no number', () => {
    const piece = read([
      tempo(60) + BAR,
      metronome('quarter', 'quarter.') + BAR,
      words('rit.', tempo(40)) + BAR,
      words('a tempo') + BAR,
      words('Tempo I') + BAR,
    ]);
    expect(piece.marks).toEqual(['1/4=60', '3/8=60', '3/8=26.67', '3/8=60', '1/4=60']);
    expect(piece.remarks).toEqual([]);
  });

  test('hold at each pass, and after a jump, as they do on the page', () => {
    const piece = read([
      tempo(60) + BAR,
      OPEN + BAR,
      tempo(120) + BAR + close(),
      BAR + sound({ dacapo: 'yes' }),
    ]);
    expect(piece.lengths).toEqual([4, 4, 2, 4, 2, 2, 4, 4, 2, 2]);
  });

  const slowFirstEnding = [
    tempo(120) + BAR,
    ending('1', tempo(60) + BAR) + close(),
    ending('2', BAR),
  ];

  test.each([{}, FROM_MUSESCORE])('in a first ending stop with it', (options) => {
    expect(read([...slowFirstEnding, BAR], options).lengths).toEqual([2, 4, 2, 2, 2]);
  });

  test('from MuseScore are just those that it played', () => {
    const piece = read([tempo(120) + BAR, tempo(60) + BAR, words('Tempo I') + BAR], FROM_MUSESCORE);
    expect(piece.lengths).toEqual([2, 4, 4]);
    expect(piece.remarks).toEqual([expect.stringContaining('“Tempo I” at bar 3 has no tempo')]);
  });
});

describe('what has no tempo', () => {
  test('a "rit." is listed by bar, and not invented', () => {
    const piece = read([
      tempo(60) + BAR,
      words('poco rit.') + BAR,
      words('a tempo', tempo(60)) + BAR,
      words('Rit.') + BAR,
    ]);
    expect(piece.lengths).toEqual([4, 4, 4, 4]);
    expect(piece.remarks).toEqual([
      '“rit.” at bars 2 and 4 has no tempo in the file, so those bars play steadily.',
    ]);
  });

  test('so are other words of tempo, but not those with one behind them, nor look-alikes', () => {
    const piece = read([
      tempo(60) + words('con spirito, non rit.') + BAR,
      words('rall.') + note(2) + tempo(50) + note(2),
      words('accel.') + BAR,
      words('Più mosso') + words('on the G string') + BAR,
    ]);
    expect(piece.remarks).toEqual([
      expect.stringMatching(/^“accel.” at bar 3, and “Più mosso” at bar 4 have no tempo/),
    ]);
  });

  test('a file without any takes the default, and says so', () => {
    const piece = imported(score([BAR]), { defaultBpm: 96 });
    expect(piece.marks).toEqual(['1/4=96']);
    expect(piece.remarks).toEqual([
      'The file gives no tempo, so the click takes the default of ♩ = 96.',
    ]);
  });
});

describe('a fermata', () => {
  const holds = (piece) => piece.beats(0).map(({ hold = 1 }) => hold);
  const melody = [tempo(60) + note(2) + fermata(1) + note(1), BAR];

  test('doubles its beat, unless fermatas are not held', () => {
    expect(holds(read(melody))).toEqual([1, 1, 2, 1]);
    expect(read(melody).lengths).toEqual([5, 4]);
    expect(imported(score(melody), { holdFermatas: false }).metres).toEqual(['4/4 x2']);
  });

  test('counts once for all parts, even where their notes begin apart', () => {
    const piece = read(melody, { parts: [melody, [fermata(4), BAR]] });
    expect(holds(piece)).toEqual([1, 1, 2, 1]);
    expect(piece.fermatas).toBe(1);
  });

  test('counts again on a later note', () => {
    const piece = read([fermata(1) + note(1.5) + fermata(1.5) + backup(4) + fermata(1)]);
    expect(holds(piece)).toEqual([2, 1, 2, 1]);
  });

  test('over a bar line holds the beat before it', () => {
    expect(holds(read([BAR + barline('<fermata/>'), BAR]))).toEqual([1, 1, 1, 2]);
  });
});

import fc from 'fast-check';

import { atOnce } from '@/dev/scores/reading';
import { playingOrder } from '@/lib/score/building/playingOrder';
import { readScore } from '@/lib/score/readScore';
import { imported } from '@/tests/importing';
import {
  barline,
  bytesOf,
  close,
  direction,
  ending,
  FINAL,
  FROM_MUSESCORE,
  musicXml,
  note,
  OPEN,
  sound,
  tag,
  tempo,
  time,
  words,
} from '@/tests/scoreFiles';

const BAR = note(4);
const [SEGNO, CODA] = [sound({ segno: 's' }), sound({ coda: 'c' })];
const [DC, DS] = [sound({ dacapo: 'yes' }), sound({ dalsegno: 's' })];
const [FINE, TO_CODA] = [sound({ fine: 'yes' }), sound({ tocoda: 'c' })];

const read = ([first, ...rest], options) =>
  imported(musicXml([time('4/4') + tempo(120) + first, ...rest], options));
const bracket = (number, type) => barline(tag('ending', '', { number, type }));
const plays = ({ sequence }) => sequence.sections.map((section) => section.plays);

describe('repeats', () => {
  test('a repeat with endings is one section', () => {
    const piece = read([BAR, OPEN + BAR, ending('1, 2', BAR) + close(), ending('3', BAR), BAR]);
    expect(piece.order).toBe('1 2 3 2 3 2 4 5');
    expect(plays(piece)).toEqual([1, 3, 1]);
    expect(piece.sequence.sections[1].steps.map(({ onPasses }) => onPasses)).toEqual([
      undefined,
      [1, 2],
      [3],
    ]);
  });

  test('a repeat within a repeat is written out round its section', () => {
    const piece = read([OPEN + BAR, OPEN + BAR + close({ times: 3 }), BAR + close(), BAR]);
    expect(piece.order).toBe('1 2 2 2 3 1 2 2 2 3 4');
    expect(plays(piece)).toEqual([1, 3, 1, 3, 1]);
  });

  test('from MuseScore, one that was never opened shares the opening sign before it', () => {
    const measures = [BAR, OPEN + BAR + close(), BAR + close()];
    expect(read(measures, FROM_MUSESCORE).order).toBe('1 2 2 3 2 3');
  });

  test('a repeat can lie within one measure', () => {
    const sign = (direction) => barline(tag('repeat', '', { direction }), 'middle');
    const measure = note(1) + sign('forward') + note(2) + sign('backward') + note(1);
    expect(read([BAR, measure]).lengths).toEqual([2, 0.5, 1, 1, 0.5]);
  });

  test('more passes than a section holds go on in the next', () => {
    expect(plays(read([BAR + close({ times: 120 })]))).toEqual([99, 21]);
  });

  test.each([
    ['never opened, round another', [BAR, OPEN + BAR + close(), BAR + close()], '1 2 2 3 1 2 2 3'],
    [
      'never opened, after two others',
      [BAR, OPEN + BAR + close(), OPEN + BAR + close(), BAR + close()],
      '1 2 2 3 3 4 4',
    ],
    ['never opened', [BAR, BAR + close(), BAR, BAR + close()], '1 2 1 2 3 4 3 4'],
    [
      'never opened, after endings',
      [BAR, ending('1', BAR) + close(), ending('2', BAR), BAR + close()],
      '1 2 1 3 4 4',
    ],
    [
      'three endings',
      [BAR, ending('1', BAR) + close(), ending('2', BAR) + close(), ending('3', BAR)],
      '1 2 1 3 1 4',
    ],
    [
      'endings in turn',
      [BAR, ending('1,3', BAR) + close(), ending('2', BAR) + close(), ending('4', BAR)],
      '1 2 1 3 1 2 1 4',
    ],
    ['no bracket for the last ending', [BAR, ending('1-2', BAR) + close(), BAR], '1 2 1 2 1 3'],
    [
      'a short bracket on a long ending',
      [BAR, ending('1', BAR), BAR + close(), ending('2', BAR)],
      '1 2 3 1 4',
    ],
    [
      'an open bracket on a long ending, and none after it',
      [BAR, bracket(1, 'start') + BAR + bracket(1, 'discontinue'), BAR + close(), BAR],
      '1 2 3 1 4',
    ],
    [
      'a last bracket that never ends',
      [BAR, ending('1', BAR) + close(), bracket(2, 'start') + BAR, BAR + close()],
      '1 2 1 3 4 4',
    ],
    ['an ending that closes the piece', [BAR, ending('1, 2', BAR) + close()], '1 2 1 2'],
    [
      'a last ending that opens a repeat',
      [BAR, ending('1', BAR) + close(), OPEN + ending('2', BAR), BAR + close()],
      '1 2 1 3 4 3 4',
    ],
    [
      'opened on the bar line before',
      [BAR + barline('<repeat direction="forward"/>'), BAR + close()],
      '1 2 2',
    ],
    [
      'opened only for the sound',
      [BAR, sound({ 'forward-repeat': 'yes' }) + BAR + close()],
      '1 2 2',
    ],
  ])('%s', (_, measures, order) => {
    expect(read(measures)).toMatchObject({ order, remarks: [] });
  });
});

describe('jumps are written out', () => {
  test.each([
    ['D.C.', [BAR, BAR + DC], '1 2 1 2'],
    ['D.C. al Fine', [BAR + FINE, BAR + DC], '1 2 1'],
    ['D.S. al Coda', [BAR, SEGNO + BAR + TO_CODA, BAR + DS, CODA + BAR], '1 2 3 2 4'],
    [
      'a minuet, without its repeats the second time',
      [BAR + close(), OPEN + BAR + FINE + close(), OPEN + BAR + DC + close()],
      '1 1 2 2 3 3 1 2',
    ],
    [
      'the last ending after a jump',
      [BAR, ending('1', BAR) + close(), ending('2', BAR + FINE), BAR + DC],
      '1 2 1 3 4 1 3',
    ],
    [
      'a repeat that is taken after a jump',
      [BAR + FINE + close({ 'after-jump': 'yes' }), BAR + DC],
      '1 1 2 1 1',
    ],
    ['a repeat in the coda', [BAR + TO_CODA, BAR + DC, CODA + OPEN + BAR + close()], '1 2 1 3 3'],
    ['a coda that follows the Fine', [BAR + FINE, BAR + DC, BAR], '1 2 1 3'],
    ['an ending that jumps', [BAR, ending('1', BAR + DC), ending('2', BAR)], '1 2 1 3'],
    [
      'verses that a jump leads back to',
      [SEGNO + BAR, ending('1, 2', BAR + DS), ending('3', BAR)],
      '1 2 1 2 1 3',
    ],
    [
      'a jump among the endings of a repeat',
      [SEGNO + BAR, ending('1, 3', BAR) + close(), ending('2', BAR + DS), ending('4', BAR)],
      '1 2 1 3 1 2 1 4',
    ],
    [
      'a Fine in the first ending',
      [BAR, ending('1', BAR + FINE) + close(), ending('2', BAR), BAR + DC],
      '1 2 1 3 4 1 2',
    ],
    [
      'a first ending that leads to the coda',
      [BAR, ending('1', BAR + TO_CODA) + close(), ending('2', BAR + DC), CODA + BAR],
      '1 2 1 3 1 2 4',
    ],
    [
      'a coda that waits for the last jump',
      [SEGNO + BAR + TO_CODA, BAR + DS, BAR + DS, CODA + BAR],
      '1 2 1 2 3 1 4',
    ],
    [
      'a Fine in the coda',
      [SEGNO + BAR + TO_CODA, BAR + DS, CODA + BAR + FINE, BAR + words('D.C. al Fine', DC)],
      '1 2 1 3 4 1 3',
    ],
    [
      'a Fine before the coda',
      [
        BAR + TO_CODA,
        BAR + FINE,
        BAR + words('D.C. al Coda', DC),
        CODA + BAR + words('D.C. al Fine', DC),
      ],
      '1 2 3 1 4 1 2',
    ],
    [
      'a jump that is taken twice',
      [BAR, BAR + sound({ dacapo: 'yes', 'time-only': '1,2' })],
      '1 2 1 2 1 2',
    ],
    [
      'two segnos, by name',
      [SEGNO + BAR, sound({ segno: 't' }) + BAR, BAR + sound({ dalsegno: 't' }), BAR + DS],
      '1 2 3 2 3 4 1 2 3 4',
    ],
  ])('%s', (_, measures, order) => {
    expect(read(measures)).toMatchObject({ order, remarks: [] });
  });

  test('in sections that say where they came from', () => {
    const { sequence } = read([SEGNO + BAR + TO_CODA, BAR + DS, CODA + BAR]);
    expect(sequence.sections.map(({ name }) => name)).toEqual([undefined, 'D.S.', 'Coda']);
  });
});

describe('jumps that are only printed', () => {
  const [segno, coda] = [direction(tag('segno')), direction(tag('coda'))];

  test.each([
    ['D.C. al Fine', [BAR + words('Fine'), BAR + words('D.C. al Fine')], '1 2 1'],
    [
      'two coda signs',
      [BAR, segno + BAR + coda, BAR + words('D.S. al Coda'), coda + BAR],
      '1 2 3 2 4',
    ],
    [
      'a minuet without a Fine',
      [BAR, words('Trio') + BAR, BAR + words('Menuetto da capo')],
      '1 2 3 1',
    ],
    ['with repeats', [BAR + close(), BAR + words('D.C. con ripetizione')], '1 1 2 1 1 2'],
    ['words that begin a bar early', [BAR + words('Da capo'), BAR + FINAL], '1 2 1 2'],
    ['words about a jump', [BAR + words('Tacet on D.C.'), BAR], '1 2'],
  ])('%s', (_, measures, order) => {
    expect(read(measures)).toMatchObject({ order, remarks: [] });
  });
});

test('in movements that run together, a minuet goes back to its own start', () => {
  const minuet = [
    time('3/4') + words('Allegretto'),
    words('Trio'),
    words('Men. D.C.'),
    time('2/4'),
  ];
  expect(read([...Array(100).fill(BAR), ...minuet]).order).toMatch(/ 100 101 102 103 101 104$/);
});

test('signs that lead nowhere are passed over, and listed', () => {
  const piece = read([BAR, BAR + DS, OPEN + BAR]);
  expect(piece.order).toBe('1 2 3');
  expect(piece.remarks).toEqual([
    expect.stringMatching(/^“D.S.” at bar 2, and a repeat sign at bar 3 have no matching sign/),
  ]);
});

test('bars that nothing leads to are listed', () => {
  const piece = read([BAR + TO_CODA, BAR + DC, BAR, CODA + BAR]);
  expect(piece.remarks).toEqual([
    expect.stringMatching(/^The music at bar 3 has no repeat or jump that leads to it/),
  ]);
});

test('jumps that never end are refused', () => {
  expect(() => read([CODA + BAR, BAR + TO_CODA, BAR + DC])).toThrow('jumps never reach an end');
  expect(() => read([BAR + close({ times: 1e9 })])).toThrow('more than 198,000 bars');
});

test('the sections play any form bar for bar, each bar at its tempo on the page', () => {
  const sign = fc.constantFrom(
    '',
    OPEN,
    close(),
    close({ times: 3 }),
    SEGNO,
    DS,
    DC,
    FINE,
    TO_CODA,
  );
  const bar = fc.record({
    signs: fc.array(sign, { maxLength: 2 }),
    passes: fc.constantFrom('', '', '', '1', '2', '1,2', '3'),
    bpm: fc.constantFrom(undefined, undefined, 60, 80, 120),
  });
  fc.assert(
    fc.property(
      fc.array(bar, { minLength: 1 }),
      fc.constantFrom({}, FROM_MUSESCORE),
      (bars, options) => {
        const measures = bars.map(({ signs, passes, bpm }) => {
          const music = time('4/4') + tempo(bpm) + BAR + signs.join('');
          return passes ? ending(passes, music) : music;
        });
        const file = musicXml(measures, options);
        const written = atOnce(readScore(bytesOf(file))).movements[0].bars;
        const played = playingOrder(written).runs.flatMap((run) => run.bars);
        fc.pre(played.length > 0);
        const tempoAt = (index) =>
          written
            .slice(0, index + 1)
            .flatMap(({ tempos }) => tempos)
            .at(-1)?.quartersPerMinute ?? 120;
        expect(imported(file)).toMatchObject({
          order: played.map((index) => index + 1).join(' '),
          lengths: played.map((index) => 240 / tempoAt(index)),
        });
      },
    ),
  );
});

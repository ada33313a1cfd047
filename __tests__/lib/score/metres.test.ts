import { imported } from '@/tests/importing';
import {
  backup,
  barline,
  close,
  forward,
  musicXml,
  note,
  OPEN,
  tag,
  tempo,
  time,
} from '@/tests/scoreFiles';

const read = (measures, options) => imported(musicXml(measures, options));
const accents = (piece, step) => piece.beats(step).map(({ accent }) => accent);

test('equal bars in a row are one step of a sequence that owns them and does not loop', () => {
  const piece = read([time('3/4') + note(3), note(3), note(3), time('5/8') + note(2.5)]);
  expect(piece.metres).toEqual(['3/4 x3', '5/8']);
  expect(piece.sequence).toMatchObject({ loop: false, sections: [{ plays: 1 }] });
  expect(piece.summary).toBe('4 bars · 2 metres · 1 tempo · 0:06');
});

test('more equal bars than a step can repeat go on in the next', () => {
  expect(read(Array(120).fill(time('2/4') + note(2))).metres).toEqual(['2/4 x99', '2/4 x21']);
});

test.each([
  [['6/8'], 3, '3+3/8'],
  [['3+2+2/8'], 3.5, '3+2+2/8'],
  [['3/8', '2/4'], 3.5, '3/8 2/4'],
  [['2/6'], 4 / 3, '2/6'],
  [['3/1'], 12, '3/1'],
  [['25/16'], 6.25, '13/16 12/16'],
  [['(9)3/(8)8'], 1.5, '3/8'],
  [['(3)/(8)'], 1.5, '3/8'],
  [[], 1.5, '3/8'],
])('the signature %j over %d quarters is %s', (fractions, quarters, metre) => {
  const piece = read([tempo(60) + time(...fractions) + note(quarters)]);
  expect(piece.metres).toEqual([metre]);
  expect(piece.lengths[0]).toBeCloseTo(quarters, 5);
  expect(accents(piece, 0).lastIndexOf('strong')).toBe(0);
});

test('a signature that no grid holds is counted by its notes, with a remark', () => {
  const piece = read([tempo(60) + time('2.5/4') + note(2.5)]);
  expect(piece.metres).toEqual(['5/8']);
  expect(piece.remarks).toEqual([expect.stringContaining('The time signature at bar 1')]);
});

test('a pickup has the last beats of its bar, and no number', () => {
  const piece = read([['0', time('6/8') + note(2)], note(3)]);
  expect(piece.order).toBe('- 1');
  expect(accents(piece, 0)).toEqual(['none', 'normal', 'none', 'none']);
});

test('a pickup that enters between two beats has one click there, and the rest on the beats', () => {
  const piece = read([time('4/4') + tempo(60) + note(1.75), note(4)]);
  expect(piece.metres).toEqual(['3/16 1/4', '4/4']);
  expect(accents(piece, 0)).toEqual(['none', 'muted', 'muted', 'normal']);
  expect(piece.lengths).toEqual([1.75, 4]);
  expect(piece.order).toBe('- 2');
});

test('a bar that is split at a repeat has one number and one downbeat', () => {
  const piece = read([
    ['0', time('3/4') + note(1)],
    note(2) + close(),
    ['X1', OPEN + note(1)],
    note(2) + close(),
  ]);
  expect(piece.order).toBe('- 1 - 1 - 2 - 2');
  expect([1, 2, 3].map((step) => accents(piece, step))).toEqual([
    ['strong', 'normal'],
    ['normal'],
    ['strong', 'normal'],
  ]);
});

test('a repeat sign within a measure splits it', () => {
  const middle = barline('<repeat direction="backward"/>', 'middle');
  const piece = read([time('4/4') + tempo(60) + note(4), note(3) + middle + note(1), note(4)]);
  expect(piece.order).toBe('1 2 1 2 - 3');
  expect(piece.lengths).toEqual([4, 3, 4, 3, 1, 4]);
});

test('a cadenza goes on in the beats of its signature', () => {
  const piece = read([time('2/4') + tempo(60) + note(2), note(23.5), note(2)]);
  expect(piece.metres).toEqual(['2/4', '12/4 11/4 1/8', '2/4']);
  expect(accents(piece, 1).lastIndexOf('strong')).toBe(0);
});

test('a length that no grid has is kept by the tempo of its last beat', () => {
  const piece = read([time('2/4') + tempo(60) + note(2), note(2 + 5 / 24), note(2)]);
  expect(piece.lengths).toEqual([2, 2.208333, 2]);
});

test('chords, grace notes and further voices add nothing to a bar, and the longest part sets it', () => {
  const grace = tag('note', '<grace/>');
  const voices = grace + note(1) + note(1, '<chord/>') + backup(1) + forward(1) + note(1);
  const opening = time('4/4') + tempo(60) + note(4);
  expect(read([opening, voices]).lengths).toEqual([4, 2]);
  expect(read([opening, voices], { parts: [[opening, note(3)]] }).lengths).toEqual([4, 3]);
});

test('an empty measure, and one of rounded tuplets, last as their signature says', () => {
  const septuplet = note(68 / 480).repeat(7);
  expect(read([time('1/4'), septuplet, '']).metres).toEqual(['1/4 x3']);
});

test('the divisions can change within a measure', () => {
  const halved = tag('attributes', tag('divisions', 960));
  expect(read([time('4/4') + note(2) + halved + note(4), note(8)]).metres).toEqual(['4/4 x2']);
});

test('where parts differ in signature, the first that its notes fill is counted', () => {
  const piece = read([time('12/8') + note(4)], { parts: [[time('4/4') + note(4)]] });
  expect(piece.metres).toEqual(['4/4']);
});

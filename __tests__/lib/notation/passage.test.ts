import { MAX_STEPS } from '@/lib/model/limits';
import { PULSES } from '@/lib/model/pattern';
import { TOO_MANY_STEPS } from '@/lib/model/sequenceEdits';
import { readPassage } from '@/lib/notation/passage';
import { tempoLabel } from '@/lib/text/labels';

const barsOf = (text) => readPassage(text, MAX_STEPS).value.bars;
const problemWith = (text, room = MAX_STEPS) => readPassage(text, room).problem;

describe('a passage', () => {
  test('is its bars, each with the mark that stands before it', () => {
    const pulse = '1/4';
    expect(readPassage('q=126 3/16 2/16 2/8x2 2+2+3/8 q=120>88 4/4x8', 5).value).toEqual({
      bars: [
        { metre: { groups: [3], unit: 16 }, repeats: 1, pulse, mark: { startBpm: 126 } },
        { metre: { groups: [2], unit: 16 }, repeats: 1, pulse },
        { metre: { groups: [2], unit: 8 }, repeats: 2, pulse },
        { metre: { groups: [2, 2, 3], unit: 8 }, repeats: 1, pulse },
        { metre: { groups: [4], unit: 4 }, repeats: 8, pulse, mark: { startBpm: 120, endBpm: 88 } },
      ],
      barCount: 13,
      stepCount: 5,
    });
  });

  test('has no bars while it is blank', () => {
    expect(barsOf('')).toEqual([]);
    expect(barsOf(' |\n, ')).toEqual([]);
  });

  test('counts quarters until a note is named, and then that note', () => {
    const pulses = barsOf('7/8 q.=60 6/8 9/8 80 bpm 6/8 e=200 5/8').map((bar) => bar.pulse);
    expect(pulses).toEqual(['1/4', '3/8', '3/8', '3/8', '1/8']);
  });

  test('can ramp from the tempo reached', () => {
    expect(barsOf('q=120 4/4 >88 4/4x4')[1].mark).toEqual({ endBpm: 88 });
  });
});

describe('spelling', () => {
  test.each([
    ['1/16', 's S 1/16 16 ♬ \u{1d161}'],
    ['1/8', 'e E 1/8 8 ♪ \u{1d160}'],
    ['3/16', 'e. 3/16 1/8. 8. ♪. \u{1d160}.'],
    ['1/4', 'q Q 1/4 ¼ 4 ♩ ♩\ufe0f \u{1d15f} \u{1d158}\u{1d165}'],
    ['3/8', 'q. 3/8 1/4. 4. ♩. \u{1d15f}\u{1d16d}'],
    ['1/2', 'h H 1/2 ½ 2 \u{1d15e}'],
    ['3/4', 'h. 3/4 1/2. 2. \u{1d15e}.'],
  ])('the pulse %s can be written %s', (pulse, notes) => {
    for (const note of notes.split(' ')) {
      expect(barsOf(`3/4 ${note} = 60 4/4`)[1]).toMatchObject({ pulse, mark: { startBpm: 60 } });
    }
  });

  test.each([...PULSES, undefined])('the tempo label for pulse %s can be typed back', (pulse) => {
    const text = `${tempoLabel(92.5, 92.5, pulse)} 3/4 ${tempoLabel(60, 120, pulse)} 4/4`;
    expect(barsOf(text)).toMatchObject([
      { pulse: pulse ?? '1/4', mark: { startBpm: 92.5 } },
      { pulse: pulse ?? '1/4', mark: { startBpm: 60, endBpm: 120 } },
    ]);
  });

  test.each([
    ['Ｑ＝１２０　７／８×２，５／８', 'q=120 7/8x2 5/8'],
    ['(♩ = c. 120) ¾ ⅞', 'q=120 3/4 7/8'],
    ['q=120: 7/8. 5/8.', 'q=120 7/8 5/8'],
    ['q=120 bpm > q=88 bpm 4/4', 'q=120>88 4/4'],
    ['BPM=120 4/4', 'q=120 4/4'],
    ['7/8 (x2) 5/8 (3x) (3/4) x 4', '7/8x2 5/8x3 3/4x4'],
    ['7/8 (2+2+3) x2 5/8 (2+3)/8', '2+2+3/8x2 5/8 2+3/8'],
    ['\ufeff| 7/8 | 5/8 ||\r\n', '7/8 5/8'],
  ])('%j reads as %j', (typed, plain) => {
    expect(barsOf(typed)).toEqual(barsOf(plain));
  });

  test.each([
    ['q=92,5 7/8', 'q=92.5 7/8'],
    ['q=92,5/8', 'q=92 5/8'],
    ['q=92,12 / 8', 'q=92 12/8'],
    ['q=92,2 + 3/8', 'q=92 2+3/8'],
    ['q=92,5,7/8', 'q=92.5 7/8'],
    ['q=92,5>60,5/8', 'q=92.5>60 5/8'],
    ['7/8x2,5/8,92,5 bpm,3/4', '7/8x2 5/8 q=92.5 3/4'],
  ])('the commas of %j read as %j', (typed, plain) => {
    expect(barsOf(typed)).toEqual(barsOf(plain));
  });
});

describe('a problem', () => {
  test('quotes the text, gives its place and says what is accepted', () => {
    expect(problemWith('4/4 7/12')).toBe(
      '“7/12” (bar 2) needs a beat unit of 2, 4, 8 or 16, as in 7/8.',
    );
  });

  test('counts lines as typed and bars as played', () => {
    expect(problemWith('4/4x8\r\n\r\n3/4 7 / 12 × 2')).toMatch('“7 / 12 × 2” (line 3, bar 10)');
  });

  test.each([
    ['0/4', /at least 1/],
    ['2+/8', /each side of \+/],
    ['2+2+3', /beat unit/],
    ['7/8x0', /1 to 99/],
    ['7/8x100', /1 to 99/],
    ['7/8x1.5', /whole repeat count/],
    ['7/8x', /repeat count/],
    ['q=19.99', /20 to 400/],
    ['q=120>401', /20 to 400/],
    ['q=120,132', /2 decimals/],
    ['w=60', /s, e, e\., q, q\., h or h\./],
    ['4/4=120', /one of the notes/],
    ['q=', /not a tempo/],
    ['q=120>', /not a tempo/],
    ['q=60>90>120', /not a tempo/],
    ['q=q.', /not a tempo/],
    ['q=120>e=88', /one note/],
    ['q=120 – 132', /range or a gradual change/],
    ['3/8+2/8', /one bar or several/],
    ['2x 7/8', /what repeats/],
    ['120', /neither a bar nor a tempo/],
    ['rit.', /neither a bar nor a tempo/],
    ['(6/8)', /not a metre/],
    ['7/8:', /not a metre/],
  ])('names what is wrong with %j', (entry, cause) => {
    const problem = problemWith(`4/4 ${entry} | 3/4`);
    expect(problem).toMatch(`“${entry}” (bar 2)`);
    expect(problem).toMatch(cause);
  });

  test('names a tempo that has no bar after it', () => {
    expect(problemWith('4/4 q=120')).toMatch('“q=120” (bar 2) has no bar after it');
    expect(problemWith('q=120 q=90 4/4')).toMatch('“q=120” (bar 1) has no bar after it');
  });

  test('quotes only the start of a long entry', () => {
    expect(problemWith('a'.repeat(5000))).toMatch(/^“a{32}…” /);
  });
});

describe('limits', () => {
  test('the ends of each range are accepted', () => {
    expect(barsOf('q=20>400 1/16x99')).toMatchObject([
      { repeats: 99, mark: { startBpm: 20, endBpm: 400 } },
    ]);
  });

  test('a passage can fill the sequence, and reading stops at the first bar too many', () => {
    const full = '4/4 '.repeat(MAX_STEPS);
    expect(barsOf(full)).toHaveLength(MAX_STEPS);
    expect(problemWith(`${full}3/4 7/12`)).toBe(`“3/4” (bar 2001) does not fit. ${TOO_MANY_STEPS}`);
  });

  test('each part of a long bar takes a step, and repeats take none', () => {
    expect(readPassage('11+11+11/8x99', 3).value).toMatchObject({ stepCount: 3, barCount: 99 });
    expect(problemWith('11+11+11/8', 2)).toMatch(TOO_MANY_STEPS);
  });

  test.each([12, 400])('a count of %i digits is refused without being laid out', (digits) => {
    expect(problemWith(`${'9'.repeat(digits)}/4`)).toMatch(TOO_MANY_STEPS);
  });

  test('text far beyond any real passage is refused unread', () => {
    expect(problemWith(' '.repeat(200_001))).toBe('A passage holds up to 200,000 characters.');
  });
});

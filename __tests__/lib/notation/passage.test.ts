import { MAX_STEPS } from '@/lib/model/limits';
import { PULSES } from '@/lib/model/pulse';
import { stepsOf } from '@/lib/model/sequence';
import { buildPassage, readPassage } from '@/lib/notation/passage';
import { relativeStartLabel, tempoLabel } from '@/lib/text/labels';
import { aGrid, aMark, fakeMint } from '@/tests/builders';
import { metreOf, problemWith, sectionsOf, typed } from '@/tests/passages';

const steps = (text) => stepsOf({ sections: sectionsOf(text) });

describe('a passage', () => {
  test('is steps that own their grids, with a mark only where one was typed', () => {
    const { value } = readPassage('3/16 q=126 2/8x2 2+2+3/8 >88 4/4x8');
    expect(value.barCount).toBe(12);
    expect(buildPassage(value, fakeMint())).toEqual([
      {
        id: 'id-1',
        plays: 1,
        steps: [
          { id: 'id-2', bar: [aGrid('3/16')], repeats: 1 },
          {
            id: 'id-3',
            bar: [aGrid('2/8')],
            repeats: 2,
            tempo: [aMark({ start: 126, pulse: '1/4' })],
          },
          { id: 'id-4', bar: [aGrid('2+2+3/8')], repeats: 1 },
          { id: 'id-5', bar: [aGrid('4/4')], repeats: 8, tempo: [aMark({ to: 88 })] },
        ],
      },
    ]);
  });

  test.each(['', ' |\n, '])('has no bars while it is %j', (text) => {
    expect(readPassage(text).value).toMatchObject({ sections: [], barCount: 0 });
  });

  test.each([
    ['[A] 4/4', { label: 'A' }],
    ['[17] 4/4', { label: '17' }],
    ['7/8 [C] 4/4', { label: 'C' }],
    ['[ Verse X ]\n4/4', { label: 'Verse X' }],
    ['bar 142 4/4', { barNumber: 142 }],
    ['m.142 4/4', { barNumber: 142 }],
    ['Measure 142: 4/4', { barNumber: 142 }],
    ['pickup 1/8', { pickup: true }],
    ['bar 9 [B] Pick-up q=100 1/8', { barNumber: 9, label: 'B', pickup: true }],
  ])('%j marks its last step with %j', (text, fields) => {
    expect(steps(text).at(-1)).toMatchObject(fields);
  });

  test.each([
    ['C ¢ c', '4/4 2/2 4/4'],
    ['3/8+2/4 3/8 + 2/8', '3/8&2/4 3+2/8'],
    ['7/8 2+2+3 7/8 (2-2-3) 7/8 [3+2+2]', '2+2+3/8 2+2+3/8 3+2+2/8'],
    ['7/8 2+2+3/8 5/8 (2+3)/8', '7/8 2+2+3/8 5/8 2+3/8'],
    ['6/8 9/8 12/16 6/4 6/8 (2+2+2)', '3+3/8 3+3+3/8 3+3+3+3/16 6/4 2+2+2/8'],
    ['2/6 4/12 5/32 1/1 3/64', '2/6 4/12 5/32 1/1 3/64'],
    ['|2+2+3/8|1/4|1 / 4|2 + 3/8|', '2+2+3/8 1/4 1/4 2+3/8'],
    ['11+11+11/8', '11/8&11/8&11/8'],
  ])('%j has the bars %s', (text, bars) => {
    expect(steps(text).map(metreOf).join(' ')).toBe(bars);
  });
});

describe('spelling', () => {
  test.each([
    ['1/32', 't 32nd 1/32 32 thirty-second demisemiquaver \u{1d162}'],
    ['1/16', 's S 1/16 16 16th sixteenth semiquaver ♬ \u{1d161}'],
    ['3/32', 's. 3/32 dotted-sixteenth'],
    ['1/8', 'e E 1/8 8 quaver ♪ \u{1d160}'],
    ['3/16', 'e. 3/16 1/8. 8. ♪. \u{1d160}.'],
    ['1/4', 'q Q 1/4 ¼ 4 crotchet quarter-note ♩ ♩\ufe0f \u{1d15f} \u{1d158}\u{1d165}'],
    ['3/8', 'q. 3/8 1/4. 4. ♩. \u{1d15f}\u{1d16d}'],
    ['1/2', 'h H 1/2 ½ 2 half minim \u{1d15e}'],
    ['3/4', 'h. 3/4 1/2. 2. \u{1d15e}.'],
    ['1/1', 'w 1/1 whole semibreve \u{1d15d}'],
    ['1/6', '1/6'],
  ])('the pulse %s can be written %s', (pulse, notes) => {
    for (const note of notes.split(' ')) {
      expect(steps(`3/4 ${note} = 60 4/4`)[1].tempo).toEqual([aMark({ start: 60, pulse })]);
    }
  });

  test.each([...PULSES, undefined])('the tempo label for pulse %s can be typed back', (pulse) => {
    const text = `${tempoLabel(92.5, 92.5, pulse)} 3/4 ${tempoLabel(60, 120, pulse)} 4/4`;
    expect(steps(text).map(({ tempo }) => tempo)).toEqual([
      [aMark({ start: 92.5, pulse })],
      [aMark({ start: 60, to: 120, pulse })],
    ]);
  });

  test.each(PULSES)('the label of a modulation to %s can be typed back', (value) => {
    const start = { old: { value, tuplet: 3 }, new: { value } };
    const text = `q=120 4/4 ${relativeStartLabel({ start })} 4/4`;
    expect(steps(text)[1].tempo).toEqual([aMark({ start })]);
  });

  test.each([
    'Allegro ♩=120',
    'Allegro, ma non troppo (♩ = ca. 120)',
    'Lento e ritmico q=120',
    'Très modéré - q=120',
    'M.M. ♩=120',
    '(M.M. ♩ = 120)',
    'crotchet=120',
    'quarter note = 120',
    'Tempo: q=120',
    '[q=120]',
    'q=120:',
  ])('%j is q=120', (tempo) => {
    expect(sectionsOf(`3/4 ${tempo} 4/4`)).toEqual(sectionsOf('3/4 q=120 4/4'));
  });

  test.each([
    ['Ｑ＝１２０　７／８×２，５／８', 'q=120 7/8x2 5/8'],
    ['q=१२० (७/८ ٥/٨)x۲ bar ๑๗ 𝟑/𝟒', 'q=120 (7/8 5/8)x2 bar 17 3/4'],
    ['(♩ = c. 120) ¾ ⅞', 'q=120 3/4 7/8'],
    ['q=120: 7/8. 5/8.', 'q=120 7/8 5/8'],
    ['q=120 bpm > q=88 bpm 4/4', 'q=120>88 4/4'],
    ['BPM 120 4/4 BPM=90 3/4 Tempo: 60 2/4', '120 bpm 4/4 90 bpm 3/4 60 bpm 2/4'],
    ['4/4 rit. >88 4/4 accel. >140 4/4', '4/4 >88 4/4 >140 4/4'],
    ['4/4 molto rall. to 60 4/4 accel. poco a poco → 90 4/4', '4/4 >60 4/4 >90 4/4'],
    ['q=120 poco rit. >88 4/4', 'q=120>88 4/4'],
    ['q=90 4/4 Tempo I (q=120) 4/4', 'q=90 4/4 q=120 4/4'],
    ['7/8 (x2) 5/8 (3x) (3/4) x 4, 2/4 5 times', '7/8x2 5/8x3 3/4x4 2/4x5'],
    ['7/8 (2+2+3) x2 Cx3', '2+2+3/8x2 4/4x3'],
    ['\ufeff| 7/8 | 5/8 ||\r\n', '7/8 5/8'],
    ['- 7/8 x2\n• 5/8 – 3/4', '7/8x2 5/8 3/4'],
    [
      '||: 7/8 | 5/8 :||: 3/4 :|: 2/4 :| \u{1d106} C \u{1d107}',
      '|: 7/8 5/8 :| |: 3/4 :| |: 2/4 :| |:C:|',
    ],
    [
      'Verse 90 bpm: 4/4 Coda (q=60): 3/4 Tag:|: 2/4 :|',
      'Verse: 90 bpm 4/4 Coda: q=60 3/4 Tag: |: 2/4 :|',
    ],
    ['A quarter=90: 4/4 B 2 90>60: 3/4', 'A: q=90 4/4 B 2: 90>60 3/4'],
    ['q=92,5 7/8', 'q=92.5 7/8'],
    ['q=92,5/8', 'q=92 5/8'],
    ['q=92,12 / 8', 'q=92 12/8'],
    ['q=92,2 + 3/8', 'q=92 2+3/8'],
    ['q=92,5,7/8', 'q=92.5 7/8'],
    ['q=92,5>60,5/8', 'q=92.5>60 5/8'],
    ['7/8x2,5/8,92,5 bpm,3/4', '7/8x2 5/8 92.5 bpm 3/4'],
  ])('%j reads as %j', (text, plain) => {
    expect(sectionsOf(text)).toEqual(sectionsOf(plain));
  });
});

describe('a tempo that ends its row', () => {
  test.each([
    ['4/4 x8 q=120\n3/4 x4 q=90\n5/8', 'q=120 4/4x8 q=90 3/4x4 5/8'],
    ['4/4x8 (q=60), 3/4x4 (q=90), 5/8', 'q=60 4/4x8 q=90 3/4x4 5/8'],
    ['4/4 q=120>60; 3/4\t90 bpm', 'q=120>60 4/4 90 bpm 3/4'],
    ['4/4 @ 120', '120 bpm 4/4'],
    ['4/4@120 x8 6/8 at q.=60 3/4', '120 bpm 4/4x8 q.=60 6/8 3/4'],
    ['|: 4/4 @ 120:| 3/4', '|: 120 bpm 4/4 :| 3/4'],
    ['Intro: C 120 bpm\nVamp: (7/8x2)cue e=200', 'Intro: 120 bpm C Vamp: e=200 (7/8x2)cue'],
    ['4/4\nq=120\n3/4', '4/4 q=120 3/4'],
    ['1/4 = 120\n3/4', 'q=120 3/4'],
  ])('in %j reads as %j', (text, plain) => {
    expect(sectionsOf(text)).toEqual(sectionsOf(plain));
  });

  test.each([
    ['4/4 3/4 q=120\n5/8', 'q=120'],
    ['4/4 3/4 @ 120 5/8', '@ 120'],
    ['q=60 4/4 q=120, 5/8', 'q=120'],
    ['q=60\n4/4 q=120\n5/8', 'q=120'],
    ['q=60 2/4, 4/4 >80, 5/8', '>80'],
    ['q=60 2/4, 4/4 a tempo, 5/8', 'a tempo'],
    ['q=60 2/4, 4/4 q=q., 6/8', 'q=q.'],
    ['3/4 = 120\n4/4', '3/4 = 120'],
  ])('in %j is ambiguous', (text, tempo) => {
    expect(problemWith(text)).toMatch(`“${tempo}” (`);
    expect(problemWith(text)).toMatch('is ambiguous');
  });
});

describe('a problem', () => {
  test('quotes the text, gives its place and says what is accepted', () => {
    expect(problemWith('4/4 3/65')).toBe(
      '“3/65” (bar 2) needs a beat unit from 1 to 64, as in 7/8.',
    );
  });

  test('counts lines as typed and bars as a score does', () => {
    expect(problemWith('4/4x8\r\n\r\n3/4 ７ / 0 × 2')).toMatch('“７ / 0” (line 3, bar 10)');
    expect(problemWith('bar 142 pickup 1/8 (3/4)x2 (4/4 5/4)x9 3/0')).toMatch('“3/0” (bar 146)');
  });

  test.each([
    ['3/0', /1 to 64/],
    ['0/4', /at least 1/],
    ['2+/8', /each side of \+/],
    ['2+2+3', /beat unit/],
    ['7/8 2+2+2', /add up/],
    ['223/8', /more than 128 beats.* 2\+2\+3\/8/],
    ['3.5/4', /not a metre/],
    ['7/8x0', /1 to 99/],
    ['7/8 x 100', /1 to 99/],
    ['7/8x1.5', /whole repeat count/],
    ['7/8x', /repeat count/],
    ['q=19.99', /20 to 400/],
    ['q=120>401', /20 to 400/],
    ['q=120,132', /2 decimals/],
    ['z=60', /needs a note/],
    ['4/4=120', /4\/4 @ 120/],
    ['double dotted quarter = 60', /needs a note/],
    ['q=', /not a tempo/],
    ['q=120>', /not a tempo/],
    ['q=60>90>120', /not a tempo/],
    ['q=z', /not a tempo/],
    ['e1=e', /not a tempo/],
    ['q=120>e=88', /one note/],
    ['q=120 – 132', /range or a gradual change/],
    ['8 x 4/4', /what repeats.*4\/4x8/],
    ['2x 7/8', /what repeats/],
    ['8 bars of 4/4', /what repeats/],
    ['x2', /what repeats/],
    ['cue', /\(7\/8x2\)cue/],
    ['rit.', /tempo that it leads to.*rit\. >88/],
    ['D.C.', /cannot be typed/],
    ['fermata', /on its beat/],
    ['120', /a count or a tempo/],
    ['Cut time', /2\/2/],
    ['Allegro', /neither a bar nor a tempo/],
    ['(6/8)', /same bar or the next/],
    ['bar 1000000', /up to 999,999/],
  ])('names what is wrong with %j', (entry, cause) => {
    const problem = problemWith(`4/4 | ${entry} | 3/4`);
    expect(problem).toMatch(`“${entry}” (bar 2)`);
    expect(problem).toMatch(cause);
  });

  test.each([
    ['4/4, q=120', '“q=120” (bar 2) has no bar after it'],
    ['q=120 q=90 4/4', '“q=120” (bar 1) has no bar after it'],
    ['(4/4 q=90)x2 3/4', '“q=90” (bar 2) has no bar after it'],
    ['Intro: Verse: 4/4', '“Intro:” (bar 1) has no bar after it'],
    ['4/4 [B]', '“[B]” (bar 2) has no bar after it'],
    ['pickup', '“pickup” (bar 1) has no bar after it'],
    ['pickup 1/8x3', '“1/8x3” (bar 1) repeats a pickup'],
    ['4/4 rit. q=80 4/4', '“rit.” (bar 2) needs the tempo that it leads to'],
    ['eighth note 200 bpm 7/8', '“note” (bar 1) needs = between the note and its tempo'],
    ['4/4²', '“²” (bar 2) could be a count'],
    ['4/4 120 Verse: 3/4', '“120” (bar 2) could be a count or a tempo'],
    ['4/4 8 bars Verse: 3/4', '“8 bars” (bar 2) leaves open what repeats'],
    ['4/4 rit. Coda: 3/4', '“rit.” (bar 2) needs the tempo that it leads to'],
    ['4/4 [rit.] 3/4', '“rit.” (bar 2) needs the tempo that it leads to'],
    ['bars 1–8: 4/4', '“bars 1–8” (bar 1) needs a first bar and a count'],
    [`${'a'.repeat(41)}: 4/4`, 'a name holds up to 40 characters'],
  ])('with %j is: %s', (text, problem) => {
    expect(problemWith(text)).toMatch(problem);
  });

  test('quotes only the start of a long entry', () => {
    expect(problemWith('a'.repeat(5000))).toMatch(/^“a{32}…” /);
  });
});

describe('limits', () => {
  test('the ends of each range are accepted', () => {
    expect(steps('q=20>400 128/64x99')).toMatchObject([
      { repeats: 99, tempo: [aMark({ start: 20, to: 400 })] },
    ]);
  });

  test('a passage can fill the sequence, and the first bar too many is named', () => {
    const into = typed('4/4 '.repeat(MAX_STEPS - 1));
    expect(problemWith('11+11+11/8x99', { into })).toBeUndefined();
    expect(problemWith('2/4 3/4', { into })).toBe(
      '“3/4” (bar 2) does not fit; a sequence holds up to 2,000 steps.',
    );
  });

  test('brackets are measured as they would be written out', () => {
    const nested = (count) => `(((2/4 3/4)x${count})x50)x99`;
    expect(steps(nested(20))).toHaveLength(MAX_STEPS);
    expect(problemWith(nested(21))).toMatch(`“${nested(21)}” (bar 1) does not fit`);
  });

  test.each([
    [`${'9'.repeat(12)}/4`, /more than 128 beats/],
    [`${'9'.repeat(400)}/4`, /too long for a metre/],
    ['(((128+128/4 1/4)x30)x30)x2', /up to 100,000 beats/],
  ])('millions of beats are refused without being laid out', (text, cause) => {
    expect(problemWith(text)).toMatch(cause);
  });

  test('text far beyond any real passage is refused unread', () => {
    expect(problemWith(' '.repeat(200_001))).toBe('A passage holds up to 200,000 characters.');
  });
});

import { MAX_STEPS } from '@/lib/model/limits';
import { buildPassage } from '@/lib/notation/buildPassage';
import { readPassage } from '@/lib/notation/passage';
import { aStepTempo, fakeMint } from '@/tests/builders';

const build = (text) =>
  buildPassage(readPassage(text, MAX_STEPS).value, { mint: fakeMint(), defaultBpm: 100 });
const picture = ({ beats }) =>
  beats.map(({ accent }) => ({ strong: 'X', normal: 'x', none: '.' })[accent]).join('');

describe('patterns', () => {
  test('are named, grouped and accented as written, and always have a pulse', () => {
    const { patterns } = build('2+2+3/8 3/16');
    expect(patterns).toMatchObject([
      { name: '2+2+3/8', beatUnit: 8, groups: [2, 2, 3], pulse: '1/4' },
      { name: '3/16', beatUnit: 16, groups: undefined, pulse: '1/4' },
    ]);
    expect(patterns.map(picture)).toEqual(['X.x.x..', 'Xxx']);
  });

  test('take the start of their mark as base tempo, or the default before any mark', () => {
    expect(build('2/4 q=126 3/4 4/4 q=120>88 5/4').patterns).toMatchObject(
      [100, 126, 126, 120].map((baseBpm) => ({ baseBpm, rampEnabled: false })),
    );
  });

  test('are shared by equal bars at any tempo', () => {
    const { patterns, steps } = build('q=120 4/4 3/4 q=60 4/4x2');
    const [four, three] = patterns;
    expect(patterns).toHaveLength(2);
    expect(steps.map((step) => step.patternId)).toEqual([four.id, three.id, four.id]);
  });

  test('are not shared across groupings or pulses', () => {
    expect(build('5/8 2+3/8 3+2/8 e=200 5/8').patterns).toHaveLength(4);
  });
});

describe('step tempos', () => {
  test('span from each mark to the next', () => {
    const { steps } = build('2/4 q=126 3/16 2/8x2 q=120>88 4/4x8');
    expect(steps.map((step) => [step.repeats, step.tempo])).toEqual([
      [1, undefined],
      [1, aStepTempo({ startBpm: 126, spanSteps: 2 })],
      [2, undefined],
      [8, aStepTempo({ startBpm: 120, endBpm: 88 })],
    ]);
  });

  test('set out from the tempo reached where a ramp names no start', () => {
    expect(build('>110 4/4 >60 4/4 q=80 4/4 >90 4/4').steps.map((step) => step.tempo)).toEqual([
      aStepTempo({ endBpm: 110 }),
      aStepTempo({ startBpm: 110, endBpm: 60 }),
      aStepTempo({ startBpm: 80 }),
      aStepTempo({ startBpm: 80, endBpm: 90 }),
    ]);
  });
});

describe('a bar over 20 beats', () => {
  test('is linked steps that repeat whole, under a tempo that counts each part', () => {
    const { steps } = build('q=60>90 9+2+9+9/4x3 4/4');
    expect(steps.map(({ repeats, continues, tempo }) => ({ repeats, continues, tempo }))).toEqual([
      { repeats: 3, tempo: aStepTempo({ startBpm: 60, endBpm: 90, spanSteps: 3 }) },
      { repeats: 3, continues: true },
      { repeats: 1 },
    ]);
  });

  test.each([
    ['7+7+11/16', ['X......x......', 'x..........']],
    ['21/8', ['Xxxxxxxxxxx', 'xxxxxxxxxx']],
    ['22+3/8', ['X..........', '...........x..']],
  ])('%s has one downbeat, and no stress where a group was cut', (text, pictures) => {
    expect(build(text).patterns.map(picture)).toEqual(pictures);
  });

  test('shares its parts with an equal bar, but not with a short bar of their length', () => {
    const names = build('22/8 11/8 22/8').patterns.map((pattern) => pattern.name);
    expect(names).toEqual(['22/8 (1 of 2)', '22/8 (2 of 2)', '11/8']);
  });

  test('goes by its time signature where its groups would not fit in a name', () => {
    expect(build(`${'2+'.repeat(17)}3/16`).patterns[0].name).toBe('37/16 (1 of 2)');
  });
});

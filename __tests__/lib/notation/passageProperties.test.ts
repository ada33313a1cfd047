import * as fc from 'fast-check';

import { MAX_STEPS } from '@/lib/model/limits';
import { BEAT_UNITS, groupsOf, patternSchema } from '@/lib/model/pattern';
import { barCount, sequenceSchema, wholeSteps } from '@/lib/model/sequence';
import { buildPassage } from '@/lib/notation/buildPassage';
import { readPassage } from '@/lib/notation/passage';
import { sum } from '@/lib/numbers';
import { aSequence, fakeMint } from '@/tests/builders';

const NOTES = {
  '1/16': ['s', 'S', '1/16'],
  '1/8': ['e', '♪', '1/8'],
  '3/16': ['e.', '♪.', '3/16'],
  '1/4': ['q', 'Q', '♩'],
  '3/8': ['q.', '♩.', '3/8'],
  '1/2': ['h', 'H', '1/2'],
  '3/4': ['h.', '1/2.', '3/4'],
};

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const tempo = fc.oneof(
  fc.integer({ min: 20, max: 400 }),
  fc.integer({ min: 2000, max: 40_000 }).map((hundredths) => hundredths / 100),
);
const bar = fc.record({
  metre: fc.record({
    groups: fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1, maxLength: 4 }),
    unit: fc.constantFrom(...BEAT_UNITS),
  }),
  repeats: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 99 })),
  pulse: fc.constantFrom(...Object.keys(NOTES)),
  mark: maybe(fc.record({ startBpm: tempo, endBpm: maybe(tempo) })),
});
const habits = fc.record({
  gap: fc.constantFrom('', '', ' ', '  ', '\u00a0'),
  times: fc.constantFrom('x', 'X', '×', '*'),
  arrow: fc.constantFrom('>', '->', '→', '–>', '—>', '-->', '=>', '- >'),
  point: fc.constantFrom('.', ','),
  separator: fc.constantFrom(' ', ',', ', ', ';', '|', ' | ', '\n', '\r\n', '\t'),
  note: fc.nat(2),
  brackets: fc.boolean(),
  fullWidth: fc.boolean(),
});
const writtenBars = fc.array(fc.tuple(bar, habits), { minLength: 1, maxLength: 6 });

function spell([{ metre, repeats, pulse, mark }, { gap, separator, ...habit }]) {
  const figure = (bpm) => String(bpm).replace('.', habit.point);
  const ramp = mark?.endBpm ? [habit.arrow, figure(mark.endBpm)] : [];
  const markText = mark ? [NOTES[pulse][habit.note], '=', figure(mark.startBpm), ...ramp] : [];
  const groups = metre.groups.join(`${gap}+${gap}`);
  const count = repeats > 1 ? [habit.times, repeats] : [];
  const barText = [...(habit.brackets ? ['(', groups, ')'] : [groups]), '/', metre.unit, ...count];
  const text = [markText, barText]
    .filter((signs) => signs.length > 0)
    .map((signs) => signs.join(gap) + separator)
    .join('');
  return habit.fullWidth
    ? text.replace(/[!-~]/g, (narrow) => String.fromCharCode(narrow.charCodeAt(0) + 0xfee0))
    : text;
}

function expectSoundRecords(passage) {
  const { patterns, steps } = buildPassage(passage, { mint: fakeMint(), defaultBpm: 120 });
  sequenceSchema.parse(aSequence(steps));
  const byId = new Map(patterns.map((pattern) => [pattern.id, patternSchema.parse(pattern)]));
  const beatsIn = (whole) => sum(whole.flatMap((step) => groupsOf(byId.get(step.patternId))));

  expect(steps).toHaveLength(passage.stepCount);
  expect(barCount(steps)).toBe(passage.barCount);
  expect(wholeSteps(steps).map(beatsIn)).toEqual(passage.bars.map((one) => sum(one.metre.groups)));
}

test('every spelling of a passage reads as the same bars', () => {
  fc.assert(
    fc.property(writtenBars, (written) => {
      const bars = written.map(([one]) => one);
      const meant = bars.map((one, index) => ({
        ...one,
        pulse: bars.slice(0, index + 1).findLast(({ mark }) => mark)?.pulse ?? '1/4',
      }));
      const passage = readPassage(written.map(spell).join(''), MAX_STEPS);
      expect(passage.problem).toBeUndefined();
      expect(passage.value.bars).toEqual(meant);
      expectSoundRecords(passage.value);
    }),
  );
});

const fragment = fc.constantFrom(...'0123489+/x=>-(),.;|: \nqe♩', '7/8', 'q=92', '/16', 'bpm');
const mistyped = fc
  .tuple(writtenBars, fc.nat(), fc.nat(2), fc.string({ unit: fragment, maxLength: 2 }))
  .map(([written, place, lost, slip]) => {
    const text = written.map(spell).join('');
    const at = place % text.length;
    return text.slice(0, at) + slip + text.slice(at + lost);
  });

test.each([
  ['a passage with a slip in it', mistyped],
  ['a jumble of signs', fc.string({ unit: fragment })],
  ['any text', fc.string({ unit: 'binary' })],
])('%s gives sound records, or a message with its place', (_, texts) => {
  fc.assert(
    fc.property(texts, (text) => {
      const passage = readPassage(text, 100);
      if (passage.ok) expectSoundRecords(passage.value);
      else expect(passage.problem).toMatch(/^“.+” \((line \d+, )?bar \d+\) .+\.$/);
    }),
  );
});

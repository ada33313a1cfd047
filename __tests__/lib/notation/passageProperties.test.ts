import * as fc from 'fast-check';
import * as v from 'valibot';

import { BEAT_UNIT } from '@/lib/model/limits';
import { sequenceSchema, stepsOf } from '@/lib/model/sequence';
import { sum } from '@/lib/numbers';
import { aMark } from '@/tests/builders';
import { barsPlayed, problemWith, sectionsOf, typed } from '@/tests/passages';

const NOTES = {
  '1/16': ['s', 'S', '1/16'],
  '1/8': ['e', '♪', '1/8'],
  '3/16': ['e.', '♪.', '1/8.'],
  '1/4': ['q', 'Q', '♩'],
  '3/8': ['q.', '♩.', 'dotted crotchet'],
  '1/2': ['h', 'H', '1/2'],
  '3/4': ['h.', '1/2.', 'dotted half'],
};

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const tempo = fc.oneof(
  fc.integer({ min: 20, max: 400 }),
  fc.integer({ min: 2000, max: 40_000 }).map((hundredths) => hundredths / 100),
);
const bar = fc.record({
  metre: fc.record({
    groups: fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1, maxLength: 4 }),
    unit: fc.integer(BEAT_UNIT),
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
  const text = `${markText.join(gap)}${mark ? ' ' : ''}${barText.join(gap)}${separator}`;
  return habit.fullWidth
    ? text.replace(/[!-~]/g, (narrow) => String.fromCharCode(narrow.charCodeAt(0) + 0xfee0))
    : text;
}

test('every spelling of a passage reads as the same bars', () => {
  fc.assert(
    fc.property(writtenBars, (written) => {
      const steps = stepsOf({ sections: sectionsOf(written.map(spell).join('')) });
      const read = steps.map(({ bar: grids, repeats, tempo }) => ({
        beats: sum(grids.flatMap(({ groups }) => groups)),
        unit: grids[0].beatUnit,
        repeats,
        tempo,
      }));
      const meant = written.map(([{ metre, repeats, pulse, mark }]) => ({
        beats: sum(metre.groups),
        unit: metre.unit,
        repeats,
        tempo: mark && [aMark({ start: mark.startBpm, to: mark.endBpm, pulse })],
      }));
      expect(read).toEqual(meant);
    }),
  );
});

const markedBar = fc
  .tuple(
    fc.constantFrom('', '', '', 'q=60', 'e=150', '90 bpm', '>80', 'q=70>110', 'a tempo', 's5=s'),
    fc.constantFrom('2/4', '3/4x2', '5/8'),
  )
  .map((parts) => parts.join(' '));
const someBars = fc.array(markedBar, { minLength: 1, maxLength: 2 }).map((bars) => bars.join(' '));

test('a repeat plays the same as a section and written out within another', () => {
  fc.assert(
    fc.property(someBars, someBars, fc.integer({ min: 2, max: 3 }), (before, body, count) => {
      const piece = (repeat) => typed(`q=100 1/4 ${before} ${repeat} q=50 1/4`);
      const repeat = `|: ${body} :|x${count}`;
      expect(barsPlayed(piece(`(${repeat})x1`))).toEqual(barsPlayed(piece(repeat)));
    }),
  );
});

const fragment = fc.constantFrom(
  ...'0123489+/x=>-()[],.;|:@ \nqeC♩',
  ...['7/8', 'q=92', '/16', 'bpm', 'cue', 'rit.', 'bar '],
);
const mistyped = fc
  .tuple(writtenBars, fc.nat(), fc.nat(2), fc.string({ unit: fragment, maxLength: 2 }))
  .map(([written, place, lost, slip]) => {
    const text = written.map(spell).join('');
    const at = place % text.length;
    return text.slice(0, at) + slip + text.slice(at + lost);
  });

const formSign = fc.constantFrom(...'C C C C ( )x2 )cue |: :| |1 :|2 A: [B] q=60 >80'.split(' '));

test.each([
  ['a passage with a slip in it', mistyped],
  ['a jumble of signs', fc.string({ unit: fragment })],
  ['a jumble of repeats', fc.array(formSign).map((signs) => signs.join(' '))],
  ['any text', fc.string({ unit: 'binary' })],
])('%s gives a sound sequence, or a message with its place', (_, texts) => {
  fc.assert(
    fc.property(texts, (text) => {
      const problem = problemWith(text);
      if (problem) expect(problem).toMatch(/^“.+” \((line \d+, )?bar \d+\) .+\.$/);
      else expect(v.safeParse(sequenceSchema, typed(text)).issues).toBeUndefined();
    }),
  );
});

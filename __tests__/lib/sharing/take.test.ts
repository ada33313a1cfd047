import * as fc from 'fast-check';

import { beatsOf, takeDuration } from '@/lib/sharing/take';
import { aGrid, aLink, aMark, aPattern, aSection, aSequence, aStep } from '@/tests/builders';
import { anyMusic, between } from '@/tests/model/anyMusic';
import { aTake } from '@/tests/sharing';

const lengthsOf = (take) => [...beatsOf(take)].map(({ start, end }) => +(end - start).toFixed(6));
const orderOf = (take) => [...beatsOf(take)].map(({ bar }) => bar.cursor.step.id).join('');
const bar = (id, fields) => aStep('1/4', { id, ...fields });

test('a lone pattern plays as often as asked, after the count-in', () => {
  const take = aTake(aPattern({ beats: 2, ramp: [60, 180] }), { bars: 3, countInBars: 1 });
  expect(lengthsOf(take)).toEqual([1, 1, 1, 0.5, 1, 0.5, 1, 0.5]);
  expect(takeDuration(take)).toBe(6.5);
});

test('a sequence that loops goes out once', () => {
  const sections = [aSection([bar('A')], { plays: 2 }), aSection([bar('B', { repeats: 3 })])];
  expect(orderOf(aTake(aSequence(sections, { loop: true })))).toBe('AABBB');
});

test.each([
  [undefined, 'A1A2A3ZZZ'],
  [1, 'A3ZZZ'],
  [2, 'A1A3ZZZ'],
  [5, 'A1A2A1A2A3ZZZ'],
])('a section that waits for a cue, asked for %s passes, plays %s', (vamp, order) => {
  const endings = [1, 2, 3].map((pass) => bar(String(pass), { onPasses: [pass] }));
  const piece = aSequence([
    aSection([bar('A'), ...endings], { id: 'vamp', plays: 'cue' }),
    aSection([bar('Z')], { id: 'solo', plays: 'cue' }),
  ]);
  expect(orderOf(aTake(piece, { passes: { vamp, solo: 3 } }))).toBe(order);
});

test('one that holds only its last ending plays that once', () => {
  const piece = aSequence([aSection([bar('Z', { onPasses: [2] })], { id: 'vamp', plays: 'cue' })]);
  expect(orderOf(aTake(piece, { passes: { vamp: 3 } }))).toBe('Z');
});

test('a ramp in such a section starts again on each pass, as it does in play', () => {
  const ramp = aStep('2/4', { tempo: [aMark({ start: 60, to: 180 })] });
  const piece = aSequence([aSection([ramp], { plays: 'cue' })]);
  expect(lengthsOf(aTake(piece))).toEqual([1, 0.5, 1, 0.5]);
});

test('a fermata that waits for Go is held as long as asked, and any other as written', () => {
  const linked = aPattern({ beats: [{ hold: 'cue' }, { hold: 2 }] });
  const piece = aSequence([aLink(linked), aStep(aGrid('2/4', { beats: linked.beats }))]);
  expect(lengthsOf(aTake(piece, { patterns: [linked], hold: 5 }))).toEqual([2.5, 1, 2.5, 1]);
});

test('the length that is shown is the length that is written', () => {
  fc.assert(
    fc.property(anyMusic, between(0, 2), between(1, 5), (music, countInBars, count) => {
      const { patterns, sequence } = music;
      const passes = Object.fromEntries(sequence.sections.map(({ id }) => [id, count]));
      const take = aTake(sequence, { patterns, countInBars, passes });
      expect(takeDuration(take)).toBeCloseTo([...beatsOf(take)].at(-1)?.end ?? 0, 6);
    }),
  );
});

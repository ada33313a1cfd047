import * as fc from 'fast-check';
import * as v from 'valibot';

import { plainGrid, shortGridSchema } from '@/lib/model/grid';
import { BEAT_UNIT } from '@/lib/model/limits';
import { metreText, readBar, readMetre } from '@/lib/notation/metre';

test.each([
  '2+2+3/8',
  ' 2 + 2 + 3 / 8 ',
  '(2+2+3)/8',
  '[2+2+3] / 8',
  '7/8 (2+2+3)',
  '7/8 2+2+3',
  '7/8 (2-2-3)',
  '2/8+2/8+3/8',
  '२+२+३/८',
  '２＋２＋３／８',
  '2\u00a0+\u00a02+3\u200b/8\n',
  '2+2+3/8. ',
])('%j is 2+2+3/8', (text) => {
  expect(readMetre(text, 4).value).toEqual({ groups: [2, 2, 3], unit: 8 });
});

test.each(['7/8', '⅞', '⁷⁄₈'])('%j is one group of seven eighths', (text) => {
  expect(readMetre(text, 4).value).toEqual({ groups: [7], unit: 8 });
});

test('a metre without a beat unit keeps the current one', () => {
  expect(readMetre('7', 16).value).toEqual({ groups: [7], unit: 16 });
  expect(readMetre('2+2+3', 2).value).toEqual({ groups: [2, 2, 3], unit: 2 });
});

test.each([
  ['6/8', [3, 3]],
  ['9', [3, 3, 3]],
  ['12/16', [3, 3, 3, 3]],
  ['6/4', [6]],
  ['(6)/8', [6]],
])('in a grid of eighths, %j has the groups %j', (text, groups) => {
  expect(readMetre(text, 8).value.groups).toEqual(groups);
});

test.each([
  ['2+2+3/8', ['X.x.x..']],
  ['3/8+2/4', ['X..', 'x.']],
  ['7+7+11/16', ['X......x......', 'x..........']],
  ['21/8', ['Xxxxxxxxxxx', 'xxxxxxxxxx']],
  ['22+3/8', ['X..........', '...........x..']],
])('the bar %s has one downbeat, and no stress where a group was cut', (text, pictures) => {
  const picture = ({ beats }) =>
    beats.map(({ accent }) => ({ strong: 'X', normal: 'x', none: '.' })[accent]).join('');
  expect(readBar(text, 4).value.map(picture)).toEqual(pictures);
});

test('20 beats fit, and more are pointed to a sequence', () => {
  expect(readMetre('20/8', 4).ok).toBe(true);
  expect(readMetre('21/8', 4).problem).toMatch(/“21\/8”.*20 beats.*sequence/);
  expect(readMetre('9+2+9+9', 4).problem).toMatch(/sequence/);
});

test.each([
  ['3/65', /“3\/65”.*1 to 64/],
  ['3/0', /1 to 64/],
  ['7/', /1 to 64/],
  ['223/8', /write 2\+2\+3\/8/],
  ['3/8+2/4', /one beat unit.*sequence/],
  ['0/4', /“0\/4”.*at least 1/],
  ['2+0+3/8', /at least 1/],
  ['2+/8', /“2\+\/8”.*each side of \+/],
  ['7/8 (2+2+2)', /add up/],
  ['1 2/8', /not a metre/],
  ['1¾', /not a metre/],
  ['3.5/4', /not a metre/],
  ['-3/4', /not a metre/],
  ['  ', /blank/],
])('%j is refused with its cause', (text, cause) => {
  expect(readMetre(text, 4).problem).toMatch(cause);
});

test('a long paste is refused without being quoted', () => {
  expect(readMetre('1+'.repeat(500), 4).problem).toMatch(/^That is too long/);
});

test('a metre reads back from its own text', () => {
  const groups = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(fc.record({ groups, unit: fc.integer(BEAT_UNIT) }), (metre) => {
      expect(readMetre(metreText(metre), 4).value).toEqual(metre);
    }),
  );
});

test('any text gives a metre that a grid can take, or a message', () => {
  const nearMiss = fc.string({ unit: fc.constantFrom(...'012379+/() ', '/8', '+2'), maxLength: 5 });
  fc.assert(
    fc.property(fc.array(fc.oneof(nearMiss, fc.string({ unit: 'binary' }))), (texts) => {
      for (const { ok, value, problem } of texts.map((text) => readMetre(text, 4))) {
        if (ok) {
          expect(v.is(shortGridSchema, plainGrid(value.groups, value.unit))).toBe(true);
        } else {
          expect(problem).toMatch(/^.+ .+\.$/);
        }
      }
    }),
  );
});

import * as fc from 'fast-check';

import { atOnce } from '@/dev/scores/reading';
import { readBackup as readBeside } from '@/lib/backup/backupFile';
import { anyDamageTo } from '@/tests/arbitraries';
import { aBackup } from '@/tests/builders';
import backup from '@/tests/fixtures/version2/backup.json';

const readBackup = (file) => atOnce(readBeside(file, () => undefined));
const { patterns } = backup;
const [plain] = patterns;
const text = JSON.stringify(backup);
const altered = (fields) => JSON.stringify({ ...backup, ...fields });
const savedAs = (encoding, original) => Buffer.from(original, encoding).toString('utf8');

const reverseKeys = (_, value) =>
  typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte-order mark', `\ufeff${text}`],
  ['tabs and CRLF', `${JSON.stringify(backup, null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['another order of keys', JSON.stringify(backup, reverseKeys)],
  ['a field that we do not know', altered({ note: 'for Monday' })],
])('a backup with %s reads the same', (_, variant) => {
  expect(JSON.parse(aBackup(readBackup(variant).value))).toEqual(backup);
});

test('a blank name gets a sensible one', () => {
  const { value } = readBackup(altered({ patterns: [{ ...plain, name: ' ' }] }));
  expect(value.patterns[0].name).toBe('2/4');
});

test.each([
  [/is empty/, ' \n'],
  [/isn't an Aksak backup/, '%PDF-1.7'],
  [/isn't an Aksak backup/, '{"version":7,"patterns":[]}'],
  [/isn't an Aksak backup/, 'null'],
  [/newer version/, '{"format":"aksak","version":3}'],
  [/UTF-8/, savedAs('utf16le', `\ufeff${text}`)],
  [/UTF-8/, savedAs('latin1', altered({ patterns: [{ ...plain, name: 'Soleá' }] }))],
  [/"sequences" is missing/, altered({ sequences: undefined })],
])('a file is refused with the cause %s', (cause, file) => {
  expect(readBackup(file).problem).toMatch(cause);
});

test.each([
  ['the pattern “Plain”', /baseBpm/, { ...plain, id: 'other', baseBpm: 401 }],
  ['the pattern “Plain”', /newer version/, { ...plain, id: 'other', version: 3 }],
  ['the pattern “Plain”', /earlier one has its id/, plain],
  ['a pattern', /damaged/, null],
])('%s is left out with the cause %s, and the rest is read', (name, cause, bad) => {
  const { value } = readBackup(altered({ patterns: [plain, bad] }));
  expect(value.leftOut).toEqual([{ name, cause: expect.stringMatching(cause) }]);
  expect([value.patterns, value.settings]).toEqual([[plain], backup.settings]);
});

test('a backup cut short at any point is called that', () => {
  const problems = new Set();
  for (let end = 1; end < text.length; end++) problems.add(readBackup(text.slice(0, end)).problem);
  expect([...problems]).toEqual([expect.stringContaining('cut short')]);
});

test('a backup damaged in any way gives valid records or names the cause', () => {
  fc.assert(
    fc.property(anyDamageTo(text), (damaged) => {
      const result = readBackup(damaged);
      if (result.ok)
        expect(readBackup(aBackup(result.value)).value).toEqual({
          ...result.value,
          leftOut: [],
        });
      else expect(result.problem).toMatch(/empty|isn't an Aksak|cut short|newer|UTF-8|damaged: \S/);
    }),
  );
});

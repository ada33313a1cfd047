import * as fc from 'fast-check';

import { fileNameOf } from '@/lib/files';
import { anyName } from '@/tests/arbitraries';

test.each([
  ['रूपक ताल', 'Aksak रूपक ताल.json'],
  ['2+2+3/8', 'Aksak 2+2+3-8.json'],
  ['<b>Why?</b>', 'Aksak -b-Why---b-.json'],
  ['Bar [A]', 'Aksak Bar -A-.json'],
  ['../CON', 'Aksak ..-CON.json'],
  ['two\nlines\u202e', 'Aksak two lines.json'],
  ['\0\ud83e', 'Aksak file.json'],
  ['👨‍👩‍👧‍👦'.repeat(40), `Aksak ${'👨‍👩‍👧‍👦'.repeat(8)}.json`],
])('%j is filed as %j', (title, fileName) => {
  expect(fileNameOf(title, 'json')).toBe(fileName);
});

test('any name gives a file name that every file system takes', () => {
  fc.assert(
    fc.property(anyName, (name) => {
      const fileName = fileNameOf(name, 'json');
      expect(fileName).toMatch(/^Aksak [^<>:"/\\|?*\p{Cc}\p{Cs}]+\.json$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});

test("a file name fits in 255 bytes once Apple's systems have decomposed it", () => {
  const stored = fileNameOf('장단'.repeat(20), 'json').normalize('NFD');
  expect(Buffer.byteLength(stored)).toBeLessThanOrEqual(255);
});

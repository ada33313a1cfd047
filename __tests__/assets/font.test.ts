import { loadSync } from 'opentype.js';

import { SPOKEN_SYMBOLS } from '@/lib/text/symbols';

const font = loadSync('assets/fonts/AksakNotes.otf');

test('the music font draws every symbol that a label can hold', () => {
  const characters = [...[...SPOKEN_SYMBOLS.keys()].join('')];
  expect(characters.filter((character) => !font.charToGlyphIndex(character))).toEqual([]);
});

test('the music font carries its licence, and not the name that the licence reserves', () => {
  expect(font.getEnglishName('copyright')).toContain('SIL Open Font License');
  expect(font.getEnglishName('fullName')).toBe('Aksak Notes Regular');
});

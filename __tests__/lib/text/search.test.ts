import { matcherFor } from '@/lib/text/search';

const finds = (query, name) => matcherFor(query)({ name });

test.each([
  ['tala', 'Ādi Tāla'],
  ['TĀLA', 'Adi tala'],
  ['turk aksagi', 'Türk aksağı'],
  ['istanbul', 'İSTANBUL'],
  ['khanda', 'Khaṇḍa chāpu'],
  ['roros', 'Rørospols'],
  ['καλαματιανοσ', 'ΚΑΛΑΜΑΤΙΑΝΌΣ'],
  ['ръченица', 'Ръченица'],
  ['سماعي', 'سَمَاعِي'],
  ['ताल', 'रूपक ताल'],
  [" o'neill  jig ", 'O’Neill jig'],
  ['７/８', '7/8'],
  ['set wedding', 'Wedding set'],
  ['2 quart ii', 'Quartet No. 2, II'],
  ['  ', 'Anything'],
])('%j finds %j', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test('every word must be there', () => {
  expect(finds('wedding waltz', 'Wedding set')).toBe(false);
});

test('the vowel signs of Devanagari count', () => {
  expect(finds('तिल', 'ताल')).toBe(false);
});

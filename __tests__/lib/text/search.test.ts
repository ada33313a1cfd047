import { searchKey } from '@/lib/text/search';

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
])('%j finds %j', (query, name) => {
  expect(searchKey(name)).toContain(searchKey(query));
});

test('the vowel signs of Devanagari are kept', () => {
  expect(searchKey('तीन ताल')).toBe('तीन ताल');
  expect(searchKey('ताल')).not.toContain(searchKey('तिल'));
});

import { fitName, tidyName } from '@/lib/model/name';

test.each(['a', 'a\u0304', '🥁', '👩‍👩‍👧', '🇧🇬', 'ता'])('a name holds 40 whole %s', (character) => {
  expect(fitName(character.repeat(40))).toBe(character.repeat(40));
  expect(fitName(character.repeat(41))).toBe(character.repeat(40));
});

test('a saved name is one line without stray spaces', () => {
  expect(tidyName('  Sedi \n\t Donka\u00a0', 'Untitled')).toBe('Sedi Donka');
});

test('a blank name gives way to its fallback', () => {
  expect(tidyName(' \n', 'Untitled')).toBe('Untitled');
});

test('markup in a name stays text', () => {
  expect(tidyName('<b>"5" & 7</b>', 'Untitled')).toBe('<b>"5" & 7</b>');
});

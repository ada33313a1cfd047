import { loadSync } from 'opentype.js';

import { codePointOf, ICON_NAMES } from '@/components/ui/iconNames';

test('the bundled font draws each icon at its code point, and nothing else', () => {
  const font = loadSync('assets/fonts/AksakIcons.otf');
  const glyphs = ICON_NAMES.map((name) =>
    font.charToGlyph(String.fromCodePoint(codePointOf(name))),
  );
  expect(glyphs.map(({ name }) => name.replaceAll('_', '-'))).toEqual(ICON_NAMES);
  expect(glyphs.filter(({ path }) => path.commands.length === 0)).toEqual([]);
  expect(font.numGlyphs).toBe(ICON_NAMES.length + 1);
});

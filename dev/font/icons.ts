// Cuts the icons that the app uses from Ionicons. From the project's root: npm run generate:font
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

import { Font, Glyph, loadSync, Path } from 'opentype.js';
import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { codePointOf, ICON_NAMES, type IconName } from '@/components/ui/iconNames';

const ionicons = loadSync(
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
);

function glyphOf(name: IconName): Glyph {
  const { advanceWidth, path } = ionicons.charToGlyph(String.fromCodePoint(codePoints[name]));
  return new Glyph({
    name: name.replaceAll('-', '_'),
    unicode: codePointOf(name),
    advanceWidth,
    path,
  });
}

const font = new Font({
  familyName: 'Aksak Icons',
  styleName: 'Regular',
  copyright: 'Ionicons, copyright (c) 2015-present Ionic. MIT License.',
  unitsPerEm: ionicons.unitsPerEm,
  ascender: ionicons.ascender,
  descender: ionicons.descender,
  glyphs: [
    new Glyph({ name: '.notdef', advanceWidth: ionicons.unitsPerEm, path: new Path() }),
    ...ICON_NAMES.map(glyphOf),
  ],
});

writeFileSync('assets/fonts/AksakIcons.otf', Buffer.from(font.toArrayBuffer()));

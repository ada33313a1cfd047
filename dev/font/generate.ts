// Cuts the music font from Bravura. From the project's root: npm run generate:font
import { Buffer } from 'node:buffer';
import { copyFileSync, writeFileSync } from 'node:fs';

import { Font, Glyph, loadSync, Path } from 'opentype.js';

import { TUPLETS } from '@/lib/model/tempo';
import { FERMATA, PULSE_SYMBOLS, TUPLET_SYMBOLS } from '@/lib/text/symbols';

const SOURCE = 'node_modules/@vexflow-fonts/bravura';
const bravura = loadSync(`${SOURCE}/bravura.otf`);

/** Bravura's own line is four times as tall, and would push lines of text apart. */
const METRICS = { unitsPerEm: 1000, ascender: 800, descender: -200 };
const SIDE_BEARING = 50;

interface Cut {
  readonly character: string;
  /** The glyph's code point in the Standard Music Font Layout. */
  readonly smufl: number;
  readonly scale?: number;
  readonly raisedBy?: number;
}

/** The notes are those that Bravura draws for metronome marks. */
const CUTS: readonly Cut[] = [
  { character: PULSE_SYMBOLS['1/1'], smufl: 0xeca2 },
  { character: PULSE_SYMBOLS['1/2'], smufl: 0xeca3 },
  { character: PULSE_SYMBOLS['1/4'], smufl: 0xeca5 },
  { character: PULSE_SYMBOLS['1/8'], smufl: 0xeca7 },
  { character: PULSE_SYMBOLS['1/16'], smufl: 0xeca9 },
  { character: PULSE_SYMBOLS['1/32'], smufl: 0xecab, scale: 1, raisedBy: 0 },
  { character: '.', smufl: 0xecb7, scale: 1.6 },
  { character: FERMATA, smufl: 0xe4c0, scale: 1.6 },
  ...TUPLETS.map((tuplet) => ({
    character: TUPLET_SYMBOLS[tuplet],
    smufl: 0xe880 + tuplet,
    scale: 1.4,
    raisedBy: 350,
  })),
];

function glyphOf({ character, smufl, scale = 1.2, raisedBy = 80 }: Cut): Glyph {
  const source = bravura.charToGlyph(String.fromCodePoint(smufl));
  // A path is drawn with y running down, and a glyph has it running up.
  const path = source.getPath(SIDE_BEARING, raisedBy, 0, { xScale: scale, yScale: -scale });
  const unicode = character.codePointAt(0);
  const advanceWidth = Math.round(path.getBoundingBox().x2) + SIDE_BEARING;
  return new Glyph({ name: `glyph${unicode}`, unicode, advanceWidth, path });
}

const font = new Font({
  // The licence reserves the name Bravura for the whole font.
  familyName: 'Aksak Notes',
  styleName: 'Regular',
  copyright: bravura.getEnglishName('copyright'),
  ...METRICS,
  glyphs: [
    new Glyph({ name: '.notdef', advanceWidth: 500, path: new Path() }),
    ...CUTS.map(glyphOf),
  ],
});

writeFileSync('assets/fonts/AksakNotes.otf', Buffer.from(font.toArrayBuffer()));
copyFileSync(`${SOURCE}/LICENSE.txt`, 'assets/fonts/LICENSE.txt');

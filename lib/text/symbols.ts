import { PULSES, type NoteValue, type Pulse } from '@/lib/model/pulse';
import { TUPLETS, type Note } from '@/lib/model/tempo';

type Tuplet = (typeof TUPLETS)[number];

export const FERMATA = '\u{1D110}';

/** The escaped notes are those that few fonts have. The app bundles one that has them all. */
export const PULSE_SYMBOLS: Readonly<Record<NoteValue, string>> = {
  '1/32': '\u{1D162}',
  '1/16': '\u{1D161}',
  '3/32': '\u{1D161}.',
  '1/8': '♪',
  '3/16': '♪.',
  '1/4': '♩',
  '3/8': '♩.',
  '1/2': '\u{1D15E}',
  '3/4': '\u{1D15E}.',
  '1/1': '\u{1D15D}',
};

export const PULSE_NAMES: Readonly<Record<NoteValue, string>> = {
  '1/32': 'Thirty-second',
  '1/16': 'Sixteenth',
  '3/32': 'Dotted sixteenth',
  '1/8': 'Eighth',
  '3/16': 'Dotted eighth',
  '1/4': 'Quarter',
  '3/8': 'Dotted quarter',
  '1/2': 'Half',
  '3/4': 'Dotted half',
  '1/1': 'Whole',
};

export const TUPLET_SYMBOLS: Readonly<Record<Tuplet, string>> = {
  2: '²',
  3: '³',
  4: '⁴',
  5: '⁵',
  6: '⁶',
  7: '⁷',
  8: '⁸',
  9: '⁹',
};

const TUPLET_NAMES: Readonly<Record<Tuplet, string>> = {
  2: 'duplet',
  3: 'triplet',
  4: 'quadruplet',
  5: 'quintuplet',
  6: 'sextuplet',
  7: 'septuplet',
  8: 'octuplet',
  9: 'nonuplet',
};

const NOTES = PULSES.flatMap((value) =>
  [undefined, ...TUPLETS].map((tuplet): Note => ({ value, tuplet })),
);

/** Every symbol that a label can hold, with the words that a screen reader says for it. */
export const SPOKEN_SYMBOLS: ReadonlyMap<string, string> = new Map([
  ...NOTES.map((note) => [noteSymbol(note), noteName(note)] as const),
  [FERMATA, 'fermata'],
]);

/** "♩.", "♪³" */
export function noteSymbol({ value, tuplet }: Note): string {
  return PULSE_SYMBOLS[value] + (tuplet ? TUPLET_SYMBOLS[tuplet] : '');
}

function noteName({ value, tuplet }: Note): string {
  const name = `${PULSE_NAMES[value].toLowerCase()} note`;
  return tuplet ? `${TUPLET_NAMES[tuplet]} ${name}` : name;
}

/** A beat that no note shows, such as 1/6, stays a fraction. */
export function pulseSymbol(pulse: Pulse): string {
  const symbols: Partial<Record<Pulse, string>> = PULSE_SYMBOLS;
  return symbols[pulse] ?? pulse;
}

import { fitName } from '@/lib/model/name';

/** Soft hyphens, zero-width and direction marks and emoji selectors, which come along in a paste. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0e|\ufe0f/g;
const ONE_CHARACTER_FRACTION = /[¼-¾⅐-⅞]/g;
/**
 * Fractions, raised and lowered digits, full-width forms and one-character notes. Nothing else is
 * normalised, because that takes quadratic time on a long run of combining marks.
 */
const COMPOSED = /[¼-¾⅐-⅞¹²³⁰-₉！-～\u{1d15e}-\u{1d161}]+/gu;

const PLAIN_SIGNS: readonly (readonly [spellings: RegExp, sign: string])[] = [
  [/[X×✕✖*∗]/g, 'x'],
  [/[⁄∕]/g, '/'],
  [/[‐-―−]/g, '-'],
  [/[→⟶⇒➔➜➝➞➡]/g, '>'],
  [/≈/g, '='],
  [/、/g, ','],
  [/[‖│¦]/g, '|'],
  [/\[/g, '('],
  [/]/g, ')'],
];

const LONGEST_QUOTE = 32;

/** One line as its writer sees it, with ordinary digits and single spaces. */
export function tidyLine(line: string): string {
  return line
    .replace(INVISIBLE, '')
    .replace(ONE_CHARACTER_FRACTION, ' $&') // Or "2¾" would become 23/4.
    .replace(COMPOSED, (run) => run.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Gives each sign one spelling. Every character keeps its place, so a match can be quoted. */
export function withPlainSigns(line: string): string {
  return PLAIN_SIGNS.reduce((text, [spellings, sign]) => text.replace(spellings, sign), line);
}

/** "2 + 3 / 8 × 2" becomes "2+3/8x2". A space between digits stays: "1 2/8" is not 12/8. */
export function compact(entry: string): string {
  return withPlainSigns(entry)
    .replace(/ ?([^\d ]) ?/g, '$1')
    .replace(/\.$/, '') // Phone keyboards turn two spaces into a full stop.
    .toLowerCase();
}

export function quoted(text: string): string {
  const start = fitName(text, LONGEST_QUOTE);
  return `“${start}${start === text ? '' : '…'}”`;
}

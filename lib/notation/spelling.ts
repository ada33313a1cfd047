import { fitName } from '@/lib/model/name';
import { plainDigit } from '@/lib/text/readNumber';

/** Text in which each sign has one spelling, with ordinary digits and single spaces. */
interface PlainText {
  readonly text: string;
  /** For each character, where it stood in the text as typed. */
  readonly origins: readonly number[];
}

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** Soft hyphens, zero-width and direction marks and emoji selectors, which come along in a paste. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0e|\ufe0f/;
const FRACTION = /[¼-¾⅐-⅞]/;
const RAISED_DIGIT = /[¹²³⁰-⁹]/;
/** Raised and lowered digits, full-width forms and one-character notes. */
const COMPOSED = /[¹²³⁰-₉！-～\u{1d15e}-\u{1d162}]/u;

const PLAIN_SIGNS: readonly (readonly [spellings: RegExp, sign: string])[] = [
  [INVISIBLE, ''],
  [LINE_BREAK, '\n'],
  [/[\s•·]/, ' '],
  [/[×✕✖*∗]/, 'x'],
  [/[⁄∕]/, '/'],
  [/[‐-―−]/, '-'],
  [/[→⟶⇒➔➜➝➞➡]/, '>'],
  [/≈/, '='],
  [/[、،]/, ','],
  [/؛/, ';'],
  [/[‘’]/, "'"],
  [/[٫…\u{1d16d}]/u, '.'],
  [/[‖│¦\u{1d100}-\u{1d102}]/u, '|'],
  [/\u{1d106}/u, '|:'],
  [/\u{1d107}/u, ':|'],
  [/\u{1d134}/u, 'C'],
  [/[₵\u{1d135}]/u, '¢'],
];

const LONGEST_QUOTE = 32;

export function plainText(typed: string): PlainText {
  const known = new Map<string, string>();
  const characters: string[] = [];
  const origins: number[] = [];
  let [origin, previous] = [0, ''];
  for (const character of typed) {
    const plain = known.get(character) ?? plainCharacter(character);
    known.set(character, plain);
    // Or the footnote in "4/4²" would make it 4/42.
    const gap = RAISED_DIGIT.test(character) && /\d/.test(previous) ? ' ' : '';
    for (const unit of (gap + plain).split('')) {
      if (unit === ' ' && characters.at(-1) === ' ') continue;
      characters.push(unit);
      origins.push(origin);
    }
    [origin, previous] = [origin + character.length, character];
  }
  return { text: characters.join(''), origins };
}

function plainCharacter(character: string): string {
  // The spaces keep "2¾" from becoming 23/4.
  if (FRACTION.test(character)) return ` ${character.normalize('NFKC').replace('⁄', '/')} `;
  const simple = COMPOSED.test(character) ? character.normalize('NFKC') : plainDigit(character);
  return PLAIN_SIGNS.find(([spellings]) => spellings.test(simple))?.[1] ?? simple;
}

/** Plain "[2 + 3] / 8" becomes "(2+3)/8". A space between digits stays: "1 2/8" is not 12/8. */
export function compact(plain: string): string {
  return plain
    .trim()
    .replace(/ ?([^\d ]) ?/g, '$1')
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .toLowerCase();
}

export function quoted(typed: string): string {
  const text = typed.replace(/\s+/g, ' ').trim();
  const start = fitName(text, LONGEST_QUOTE);
  return `“${start}${start === text ? '' : '…'}”`;
}

/** Counts from 1. Undefined where the text is a single line. */
export function lineAt(typed: string, index: number): number | undefined {
  return LINE_BREAK.test(typed.trimEnd())
    ? typed.slice(0, index).split(LINE_BREAK).length
    : undefined;
}

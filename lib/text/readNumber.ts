/** An optional "×" before, and "%", "×", "bpm" or "ms" after, as the fields themselves show. */
const NUMBER = /^[x×*]?\s*([+-]?(?:\d+\.?\d*|\.\d+))\s*(?:%|[x×*]|bpm|ms)?$/i;
const THOUSANDS = /^([1-9]\d?)[.,\s](\d{3})$/;
const LONGEST_ENTRY = 40;
const DIGIT = /\p{Nd}/u;
/** Such as "²" and "½", which would otherwise pass for plain digits. */
const OTHER_NUMERAL = /\p{No}/u;

/** Reads a number as people type it, with a decimal point or comma. Anything else is nothing. */
export function readNumber(text: string): number | undefined {
  const entry = text.trim();
  if (entry.length > LONGEST_ENTRY || OTHER_NUMERAL.test(entry)) return undefined;
  const plain = Array.from(entry.normalize('NFKC'), plainDigit).join('');
  const digits = NUMBER.exec(plain.replace(/[,٫]/, '.').replace(/[−–]/, '-'))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Where no fraction is meant, "1,200" and "1.200" are both twelve hundred. */
export function readCount(text: string): number | undefined {
  return readNumber(text.trim().replace(THOUSANDS, '$1$2'));
}

/** Keypads in Hindi or Arabic give their own digits. Unicode keeps each set together, from zero. */
export function plainDigit(character: string): string {
  if (!DIGIT.test(character)) return character;
  const code = character.codePointAt(0) ?? 0;
  let value = 0;
  while (DIGIT.test(String.fromCodePoint(code - value - 1))) value++;
  return String(value % 10);
}

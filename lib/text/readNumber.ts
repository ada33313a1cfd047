/** An optional "×" before, and "%", "×", "bpm" or "ms" after, as the fields themselves show. */
const NUMBER = /^[x×*]?\s*([+-]?(?:\d+\.?\d*|\.\d+))\s*(?:%|[x×*]|bpm|ms)?$/i;
const LONGEST_ENTRY = 40;

/** Reads a number as people type it, with a decimal point or comma. Anything else is nothing. */
export function readNumber(text: string): number | undefined {
  const entry = text.trim();
  if (entry.length > LONGEST_ENTRY) return undefined;
  const digits = NUMBER.exec(entry.normalize('NFKC').replace(',', '.').replace('−', '-'))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

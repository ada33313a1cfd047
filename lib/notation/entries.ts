import { tidyLine, withPlainSigns } from './spelling';

/** The text of one bar or tempo mark, right or wrong. */
export interface Entry {
  readonly text: string;
  /** Counts from 1. Absent where the passage is a single line. */
  readonly line?: number;
}

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

const NOTE = /(?:dotted )?(?:\d+(?:th| ?\/ ?\d+)?|[^\d ,;|(=>-]{1,8})(?: ?\.)?/.source;
const FIGURE = /(?:(?:~|ca?\.?) ?)?\d+(?:[.,]\d+)?(?: ?bpm)?/.source;
const TEMPO = `(?:${NOTE} ?= ?)?${FIGURE}`;
const ARROW = '(?:(?:--?|=) ?)?>';
/**
 * A tempo mark ends only where no sign carries on. That settles its comma: `q=92,5 7/8` is 92.5,
 * while in `q=92,5/8` the slash claims the 5, and the comma parts two entries.
 */
const MARK_END = '(?=$|[,;|]| (?![+/=]))';
const MARK = `\\(?(?:${ARROW} ?)?${TEMPO}(?: ?(?:${ARROW}|-) ?${TEMPO})?\\)?[.:]?${MARK_END}`;

const WORD = '[^ ,;|]+';
/** "(x2)", "(2x)" or "(2+2+3)". With a beat unit after them, brackets open the next bar. */
const AFTERTHOUGHT = /\([\d +x]+\)(?! ?\/)/.source;
/** A space beside a sign, or before an afterthought, parts nothing. */
const INNER_SPACE = `(?<=[+/x=(]) | (?=[+/x=)]|${AFTERTHOUGHT})`;
const ENTRY = new RegExp(`${MARK}|${WORD}(?:(?:${INNER_SPACE})${WORD})*`, 'gi');

/** Passes over nothing but separators. It is lazy, so reading can stop at the first problem. */
export function* entriesOf(passage: string): Generator<Entry> {
  const lines = passage.trimEnd().split(LINE_BREAK);
  for (const [index, typed] of lines.entries()) {
    const tidy = tidyLine(typed);
    for (const match of withPlainSigns(tidy).matchAll(ENTRY)) {
      yield {
        text: tidy.slice(match.index, match.index + match[0].length),
        line: lines.length > 1 ? index + 1 : undefined,
      };
    }
  }
}

import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NAME_LENGTH } from './limits';

const KEPT_END = 10;

export interface Named {
  readonly name: string;
}

/** Cuts between characters as a reader sees them, so no emoji or accent is split. */
export function fitName(text: string, length: number = MAX_NAME_LENGTH): string {
  if (text.length <= length) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.push(character) === length) break;
  }
  return kept.join('');
}

/** A name as it is saved: on one line, without stray spaces, and never blank. */
export function tidyName(text: string, fallback: string): string {
  return fitName(text.replace(/\s+/g, ' ').trim() || fallback).trimEnd();
}

export function namesOf(records: Iterable<Named>): Set<string> {
  return new Set(Array.from(records, ({ name }) => name));
}

/** A name that is not taken: "Seven copy", or else "Seven copy 2" and so on. */
export function nameApart(name: string, word: string, taken: ReadonlySet<string>): string {
  for (let number = 1; ; number++) {
    const candidate = suffixedName(name, word, number);
    if (candidate !== name && !taken.has(candidate)) return candidate;
  }
}

/** Takes the place of any such suffix that the name already has. */
export function suffixedName(name: string, word: string, number: number): string {
  const stem = name.replace(new RegExp(` ${word}( \\d+)?$`), '');
  const suffix = number === 1 ? ` ${word}` : ` ${word} ${number}`;
  return abridged(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Leaves out the middle, since long names often differ only in a number at the end. */
function abridged(name: string, length: number): string {
  const characters = [...splitGraphemes(name)];
  if (characters.length <= length) return name;
  const [start, end] = [characters.slice(0, length - KEPT_END - 1), characters.slice(-KEPT_END)];
  return `${start.join('').trimEnd()}…${end.join('').trimStart()}`;
}

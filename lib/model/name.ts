import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NAME_LENGTH } from './limits';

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

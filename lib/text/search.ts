import { cached } from '@/lib/cached';
import type { Named } from '@/lib/model/name';

/**
 * Accents, and the optional vowel points of Hebrew and Arabic. Other combining marks stay: in
 * Devanagari or Tamil they are the vowels.
 */
const DIACRITICS = /[\u0300-\u036f\u05b0-\u05bc\u05c1\u05c2\u064b-\u0652]/g;

/** Letters that Unicode does not take apart, and the apostrophe of phone keyboards. */
const PLAIN_FORMS: Readonly<Record<string, string>> = {
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};
const WITH_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

const keyOfName = cached(({ name }: Named) => searchKey(name));

/** Finds the names that hold every word of a query, in any order: "tala adi" finds "Ādi Tāla". */
export function matcherFor(query: string): (item: Named) => boolean {
  const words = searchKey(query).match(/\S+/g) ?? [];
  return (item) => words.every((word) => keyOfName(item).includes(word));
}

function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(WITH_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);
}

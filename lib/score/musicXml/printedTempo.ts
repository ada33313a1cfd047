import { sum } from '@/lib/numbers';

import type { Direction } from './direction';
import { find, findAll, positiveOf, textOf, type XmlElement } from './xml';

/** Each is half as long as the one before. */
const NOTE_TYPES = 'maxima long breve whole half quarter eighth 16th 32nd 64th 128th'.split(' ');

/** Notes as text has them: in Unicode, in SMuFL, and as the letters of older music fonts. */
const NOTE_CHARACTERS: readonly (readonly [characters: string, length: number])[] = [
  ['\\bw|\u{1D15D}|\uECA2|\uE1D2', 1],
  ['\\bh|\u{1D15E}|\u{1D157}\u{1D165}|\uECA3|\uE1D3', 1 / 2],
  ['\\bq|♩|\u{1D15F}|\u{1D158}\u{1D165}|\uECA5|\uE1D5', 1 / 4],
  ['\\be|♪|\u{1D160}|\u{1D158}\u{1D165}\u{1D16E}|\uECA7|\uE1D7', 1 / 8],
  ['\u{1D161}|\uECA9|\uE1D9', 1 / 16],
];
const NOTE = `(${NOTE_CHARACTERS.map(([note]) => note).join('|')}) ?([.\uECB7\uE1E7]|\u{1D16D})?`;
const MARK_IN_WORDS = new RegExp(`${NOTE} ?[=≈] ?(?:${NOTE}(?![a-z])|[a-z.~ ]{0,8}(\\d[\\d.,]*))`);

/** A metronome mark. Lengths are in whole notes. */
export interface PrintedTempo {
  readonly note: number;
  readonly perMinute?: number;
  /** In a modulation, the note that now lasts as long as `note` did. */
  readonly newNote?: number;
}

export function printedTempoOf({ metronome, words }: Direction): PrintedTempo | undefined {
  return (metronome && markOf(metronome)) ?? markInWords(words);
}

function markOf(metronome: XmlElement): PrintedTempo | undefined {
  const { children } = metronome;
  const relation = children.findIndex(({ name }) => name === 'metronome-relation');
  const [note, newNote] =
    relation < 0
      ? beatUnitsIn(metronome)
      : [children.slice(0, relation), children.slice(relation + 1)].map((side) =>
          sum(side.map(metronomeNoteLength)),
        );
  const perMinute = firstNumber(textOf(find(metronome, 'per-minute')));
  return note ? { note, newNote: newNote || undefined, perMinute } : undefined;
}

/** Dots and tied notes follow the unit that they lengthen. */
function beatUnitsIn({ children }: XmlElement): number[] {
  const units: number[] = [];
  let added = 0;
  for (const child of children) {
    if (child.name === 'beat-unit') units.push((added = typeLength(child)));
    if (child.name === 'beat-unit-dot') units.push((units.pop() ?? 0) + (added /= 2));
    if (child.name === 'beat-unit-tied') units.push((units.pop() ?? 0) + sum(beatUnitsIn(child)));
  }
  return units;
}

function metronomeNoteLength(note: XmlElement): number {
  const dotted = 2 - 2 ** -findAll(note, 'metronome-dot').length;
  const [actual = 1, normal = 1] = ['actual-notes', 'normal-notes'].map((name) =>
    positiveOf(find(find(note, 'metronome-tuplet'), name)?.text),
  );
  return (typeLength(find(note, 'metronome-type')) * dotted * normal) / actual;
}

function typeLength(type: XmlElement | undefined): number {
  const index = NOTE_TYPES.indexOf(textOf(type));
  return index < 0 ? 0 : 2 ** (NOTE_TYPES.indexOf('whole') - index);
}

function markInWords(words: string): PrintedTempo | undefined {
  const [, note, dot, newNote, newDot, figures = ''] = MARK_IN_WORDS.exec(words) ?? [];
  if (!note) return undefined;
  return {
    note: characterLength(note, dot),
    newNote: newNote ? characterLength(newNote, newDot) : undefined,
    perMinute: firstNumber(figures),
  };
}

function characterLength(note: string, dot: string | undefined): number {
  const known = NOTE_CHARACTERS.find(([characters]) =>
    new RegExp(`^(?:${characters})$`).test(note),
  );
  return (known?.[1] ?? 0) * (dot ? 1.5 : 1);
}

/** "c. 60" and "60–66" are 60. */
function firstNumber(text: string): number | undefined {
  return positiveOf(/\d+(?:[.,]\d+)?/.exec(text)?.[0].replace(',', '.'));
}

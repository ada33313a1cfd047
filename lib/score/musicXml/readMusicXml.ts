import type { Movement, Score, ScoreTempo } from '@/lib/score/score';
import type { Work } from '@/lib/work';

import { barsOf } from './bars';
import { layOut } from './layout';
import { createMeasureReader } from './measures';
import { movementTitle, splitIntoMovements } from './movements';
import type { Piece } from './pieces';
import { find, findAll, readXml, textOf, type Vocabulary, type XmlElement } from './xml';

const namesIn = (text: string): string[] => text.trim().split(/\s+/);

/** Most of a score: what describes a note, if it holds no fermata and no comment. */
const NOTE_DETAIL =
  /(?:<(pitch|rest|tie|voice|type|dot|accidental|time-modification|stem|staff|beam|notations|lyric)(?: [^<>/]*)?(?:\/>|>[^<]*(?:<(?!fermata|!)[^<]*){0,30}?<\/\1>)\s*)+/g;
const NOTE_TAG = /<note(?: [^<>/]*)?>\s*/g;

const VOCABULARY: Vocabulary = {
  roots: ['score-partwise', 'score-timewise'],
  elements: namesIn(`
    work work-title movement-title identification encoding software credit-type credit-words
    attributes divisions time beats beat-type
    note chord grace duration notations fermata forward backup bar-style
    direction direction-type words rehearsal segno coda
    metronome beat-unit beat-unit-dot beat-unit-tied per-minute metronome-relation
    metronome-note metronome-type metronome-dot metronome-tuplet actual-notes normal-notes
  `),
  elementsWithAttributes: namesIn('credit part measure print sound offset barline repeat ending'),
  thinOut: (text) => text.replace(NOTE_DETAIL, '').replace(NOTE_TAG, '<note>'),
};

/** What programs put where the writer gave no title. */
const NO_TITLE = /^(?:title|untitled(?: score| project.*)?|music21 fragment|)$/i;

export function* readMusicXml(pieces: Iterable<Piece>): Work<Score> {
  const { measures, take } = createMeasureReader();
  const root = yield* readXml(pieces, VOCABULARY, take);
  const programs = findAll(root, 'identification', 'encoding', 'software').map(textOf);
  const fromMuseScore = programs.some((name) => name.startsWith('MuseScore'));
  const credits = creditsByPage(root);

  const movements: Movement[] = [];
  let page = 1;
  let assumedTempo: ScoreTempo | undefined;
  for (const printed of splitIntoMovements(layOut(measures))) {
    yield 1;
    const opensPage = movements.length > 0 && printed[0]?.opensPage;
    if (opensPage) page += 1;
    const headings = opensPage || movements.length === 0 ? (credits.get(page) ?? []) : [];
    const bars = barsOf(printed, fromMuseScore);
    movements.push({ title: movementTitle(printed, headings), bars, assumedTempo });
    page += printed.slice(1).filter((bar) => bar.opensPage).length;
    assumedTempo = bars.flatMap(({ tempos }) => tempos).at(-1) ?? assumedTempo;
  }
  return { title: titleOf(root, movements.length), movements };
}

function creditsByPage(root: XmlElement): Map<number, string[]> {
  const pages = new Map<number, string[]>();
  for (const credit of findAll(root, 'credit')) {
    const page = Number(credit.attributes.page ?? 1);
    const texts = pages.get(page) ?? [];
    texts.push(creditText(credit));
    pages.set(page, texts);
  }
  return pages;
}

function creditText(credit: XmlElement): string {
  return findAll(credit, 'credit-words').map(textOf).join(' ').trim();
}

/** A file with one song of a cycle has the cycle as its work, and the song as its movement. */
function titleOf(root: XmlElement, movementCount: number): string | undefined {
  const work = textOf(find(find(root, 'work'), 'work-title'));
  const movement = textOf(find(root, 'movement-title'));
  const printed = findAll(root, 'credit')
    .filter((credit) => textOf(find(credit, 'credit-type')) === 'title')
    .map(creditText);
  const titles = movementCount > 1 ? [work, movement] : [movement, work];
  return [...titles, ...printed].find((title) => !NO_TITLE.test(title));
}

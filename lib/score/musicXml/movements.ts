import { numberIn } from './bars';
import type { PrintedBar } from './layout';
import { printedTempoOf } from './printedTempo';
import { says, signsOf } from './signs';
import { CODA, MOVEMENT_HEADING, tempoWordIn, TRIO } from './words';

export function splitIntoMovements(bars: readonly PrintedBar[]): PrintedBar[][] {
  const pieces = splitAtNewStarts(bars);
  const movements: PrintedBar[][][] = [];
  pieces.forEach((one, index) => {
    const [before, open] = [pieces[index - 1], movements.at(-1)];
    if (before && open && belongsTo(one, before)) open.push(one);
    else movements.push([one]);
  });
  return movements.map((movement) => movement.flat());
}

/** Splits where the bar numbers start again, and at a heading after a final bar line. */
function splitAtNewStarts(bars: readonly PrintedBar[]): PrintedBar[][] {
  const pieces: PrintedBar[][] = [];
  let piece: PrintedBar[] = [];
  let latest = -1;
  for (const bar of bars) {
    const previous = piece.at(-1);
    const number = bar.implicit ? undefined : numberIn(bar);
    const isOver = !!previous?.final && !previous.closesRepeat;
    const startsAgain =
      number !== undefined && number <= 1 && (number < latest || (number === latest && isOver));
    const isHeaded = previous?.final && bar.directions.some(({ words }) => isHeading(words));
    if (!previous || ((startsAgain || isHeaded) && !bar.opensEnding)) {
      const isItsPickup =
        previous?.implicit && !(previous.final || previous.closesRepeat || previous.closesEnding);
      piece = isItsPickup ? piece.splice(-1) : [];
      pieces.push(piece);
      latest = -1;
    }
    piece.push(bar);
    latest = number ?? latest;
  }
  return pieces;
}

/** A numeral without a full stop can be the string to play on. */
function isHeading(words: string): boolean {
  return MOVEMENT_HEADING.test(words) && words.includes('.');
}

/** A trio or a coda can count its bars from 1, and is still part of its minuet. */
function belongsTo(piece: readonly PrintedBar[], before: readonly PrintedBar[]): boolean {
  const opening = piece.slice(0, 2);
  if (opening.some((bar) => says(bar, MOVEMENT_HEADING))) return false;
  if (opening.some((bar) => says(bar, TRIO) || says(bar, CODA))) return true;
  const [theirs, own] = [signsOf(before), signsOf(piece)];
  const waits =
    theirs.some(({ fine, toCoda }) => fine ?? toCoda) && !theirs.some(({ jump }) => jump);
  return waits && own.some(({ jump }) => jump) && !own.some(({ fine, toCoda }) => fine ?? toCoda);
}

/** "II. Presto": its heading, with its tempo word if that is a bare numeral. */
export function movementTitle(
  bars: readonly PrintedBar[],
  pageHeadings: readonly string[],
): string | undefined {
  const opening = bars.slice(0, bars[0]?.implicit ? 2 : 1).flatMap(({ directions }) => directions);
  const texts = [...opening.map(({ words }) => words), ...pageHeadings];
  const heading = texts.find((text) => MOVEMENT_HEADING.test(text));
  if (heading?.includes(' ')) return heading;
  const marking = opening.find(
    (one) => one.words && (one.sound.tempo ?? printedTempoOf(one) ?? tempoWordIn(one.words)),
  );
  // What follows the words is a metronome mark, in a font that only its program has.
  const [tempoWord = ''] = (marking?.words ?? '').split(/ -|[(=\d♩♪\uE000-\uF8FF]/);
  return [heading?.replace(/\.?$/, '.'), tempoWord.trim()].filter(Boolean).join(' ') || undefined;
}

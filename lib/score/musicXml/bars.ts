import { BAR_NUMBER } from '@/lib/model/limits';
import { clamp } from '@/lib/numbers';
import { isLess, isSame, signatureLength, type Omission, type ScoreBar } from '@/lib/score/score';

import { withWhatIsImplied } from './implied';
import { endingsOf, type PrintedBar } from './layout';
import { signsOf } from './signs';
import { temposOf } from './tempos';

const UNREADABLE_SIGNATURE: Omission = { what: 'the time signature', why: 'unreadable' };

/** Makes sense of the bars of one movement. */
export function barsOf(printed: readonly PrintedBar[], fromMuseScore: boolean): ScoreBar[] {
  const endings = endingsOf(printed);
  const tempos = temposOf(printed, endings, fromMuseScore);
  const signs = signsOf(printed);
  let latest = 0;
  let upbeat = false;

  const bars = printed.map((bar, index): ScoreBar => {
    const { signature, length, opensRepeat, closesRepeat } = bar;
    const [previous, ending] = [printed[index - 1], endings[index]];
    upbeat = previous
      ? isUpbeat(printed.slice(index - 1, index + 2), upbeat)
      : opensWithPickup(printed);
    const stated = bar.implicit || bar.name === previous?.name ? undefined : numberIn(bar);
    const isPickup = upbeat && (stated === undefined || !previous);
    // A bar that the score does not count goes with the bar before, or with the other ending.
    const implied = bar.implicit && !ending ? latest : latest + 1;
    if (!isPickup) latest = clamp(stated ?? implied, BAR_NUMBER);
    const omissions = tempos[index]?.omissions ?? [];
    return {
      number: isPickup ? undefined : latest,
      signature,
      length,
      upbeat,
      tempos: tempos[index]?.tempos ?? [],
      fermatas: fermatasOf(bar),
      label: bar.directions.find(({ rehearsal }) => rehearsal)?.rehearsal,
      opensRepeat,
      closesRepeat: closesRepeat && { ...closesRepeat, sharesOpening: fromMuseScore },
      ending,
      omissions: bar.hasUnreadableSignature ? [...omissions, UNREADABLE_SIGNATURE] : omissions,
      ...signs[index],
    };
  });
  return withWhatIsImplied(bars, printed);
}

/** "12" and "12a" are 12. "X1" is no number. */
export function numberIn({ name }: PrintedBar): number | undefined {
  return /^\d/.test(name) ? Number.parseInt(name, 10) : undefined;
}

function isShort({ signature, length }: PrintedBar): boolean {
  return !!signature && isLess(length, signatureLength(signature));
}

function makeOneBar(first: PrintedBar, { signature, length }: PrintedBar): boolean {
  return !!signature && isSame(first.length + length, signatureLength(signature));
}

/** A pickup can have a hidden signature of its own, or none. */
function opensWithPickup([first, second]: readonly PrintedBar[]): boolean {
  if (!first || !second) return false;
  if (first.implicit) return isShort(first) || isLess(first.length, second.length);
  return isShort(first) && !(second.implicit && makeOneBar(first, second));
}

/** A short bar that completes the one before, or that leads into a new strain. */
function isUpbeat([previous, bar, next]: readonly PrintedBar[], followsUpbeat: boolean): boolean {
  if (!previous || !bar || !isShort(bar)) return false;
  if (previous.closesRepeat && bar.opensEnding) return followsUpbeat && !!previous.opensEnding;
  if (makeOneBar(previous, bar) && !followsUpbeat) return true;
  const ends = bar.closesRepeat || bar.final || bar.opensEnding;
  if (!next || ends || makeOneBar(bar, next)) return false;
  return !!(bar.implicit || bar.opensRepeat || previous.closesRepeat || previous.final);
}

/** Fermatas on notes that sound together are one, held where the last of those notes begins. */
function fermatasOf({ fermatas }: PrintedBar): number[] {
  const places: number[] = [];
  for (const { at, length } of [...fermatas].sort((one, other) => other.at - one.at)) {
    const later = places.at(-1) ?? Infinity;
    if (isLess(at, later) && !isLess(later, at + length)) places.push(Math.max(0, at));
  }
  return places.reverse();
}

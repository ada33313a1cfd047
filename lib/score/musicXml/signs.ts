import type { Signs } from '@/lib/score/score';

import type { Direction } from './direction';
import { passesIn, type PrintedBar } from './layout';
import { CODA, FINE, jumpIn, mannerOfJump, TO_CODA } from './words';

/**
 * The segnos, codas and jumps of each bar. Some programs export only the words and symbols, so
 * those count for each kind of sign that the movement does not give as a sound.
 */
export function signsOf(bars: readonly PrintedBar[]): Signs[] {
  const played = bars.map(({ directions }) => playedSigns(directions));
  const printed = printedSigns(bars);
  const sourceOf = (kind: keyof Signs): readonly Signs[] =>
    played.some((signs) => signs[kind] !== undefined) ? played : printed;
  const [segnos, codas, toCodas, fines, jumps] = [
    sourceOf('segno'),
    sourceOf('coda'),
    sourceOf('toCoda'),
    sourceOf('fine'),
    sourceOf('jump'),
  ];
  return bars.map((_, index) => ({
    segno: segnos[index]?.segno,
    coda: codas[index]?.coda,
    toCoda: toCodas[index]?.toCoda,
    fine: fines[index]?.fine,
    jump: jumps[index]?.jump,
  }));
}

export function says({ directions }: PrintedBar, pattern: RegExp): boolean {
  return directions.some(({ words, rehearsal }) => pattern.test(words) || pattern.test(rehearsal));
}

function playedSigns(directions: readonly Direction[]): Signs {
  const soundWith = (name: string): Direction['sound'] | undefined =>
    directions.find(({ sound }) => sound[name] && sound[name] !== 'no')?.sound;
  const leaving = soundWith('tocoda');
  const jumping = soundWith('dalsegno') ?? soundWith('dacapo');
  return {
    segno: soundWith('segno')?.segno,
    coda: soundWith('coda')?.coda,
    toCoda: leaving && { coda: leaving.tocoda ?? '', onTimes: passesIn(leaving['time-only']) },
    fine: soundWith('fine') && true,
    jump: jumping && {
      ...mannerOfJump(directions.map(({ words }) => words).join(' ')),
      segno: jumping.dalsegno,
      onTimes: passesIn(jumping['time-only']),
    },
  };
}

/** The same symbol sends the player to the coda, before the jump, and opens the coda, after it. */
function printedSigns(bars: readonly PrintedBar[]): Signs[] {
  const jumps = printedJumps(bars);
  const firstJump = bars.findIndex(
    ({ directions }, index) => jumps[index] ?? playedSigns(directions).jump,
  );
  return bars.map((bar, index) => {
    const shows = (wanted: Direction['symbol']): boolean =>
      bar.directions.some(({ symbol }) => symbol === wanted);
    // The words of a jump can quote the symbols.
    const quotes = bar.directions.some(({ words }) => jumpIn(words));
    const leaves = !quotes && (says(bar, TO_CODA) || (shows('coda') && index < firstJump));
    const opensCoda = !quotes && !leaves && index > firstJump && (shows('coda') || says(bar, CODA));
    return {
      segno: shows('segno') && !quotes ? '' : undefined,
      coda: opensCoda ? '' : undefined,
      toCoda: leaves ? { coda: '' } : undefined,
      fine: says(bar, FINE) || undefined,
      jump: jumps[index],
    };
  });
}

/** Long words begin a bar or two before the double bar line that they belong to. */
function printedJumps(bars: readonly PrintedBar[]): Signs['jump'][] {
  const jumps = bars.map((): Signs['jump'] => undefined);
  bars.forEach(({ directions }, index) => {
    const jump = directions.map(({ words }) => jumpIn(words)).find(Boolean);
    if (!jump) return;
    const ahead = bars
      .slice(index, index + 3)
      .findIndex(({ double, closesEnding }) => double || closesEnding);
    jumps[index + Math.max(ahead, 0)] = jump;
  });
  return jumps;
}

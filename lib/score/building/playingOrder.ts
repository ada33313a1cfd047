import { lastIndexWhere } from '@/lib/lists';
import { MAX_STEPS } from '@/lib/model/limits';
import { TOO_MANY_STEPS } from '@/lib/model/sequence';
import { Refusal, TOO_MANY_BARS } from '@/lib/score/refusal';
import { MAX_BARS, type Jump, type Omission, type ScoreBar } from '@/lib/score/score';

import { repeatsOf, type Repeat, type Repeats } from './repeats';

const ENDLESS = 'Its jumps never reach an end. Check the segno and coda signs.';

/** Bars that are played down the page, by their places in the movement, and what led to them. */
export interface Run {
  readonly after?: 'repeat' | 'D.C.' | 'D.S.' | 'Coda';
  readonly bars: number[];
}

export interface PlayingOrder {
  readonly runs: readonly Run[];
  /** For each bar, the signs that were of no effect. */
  readonly omissions: readonly (readonly Omission[])[];
}

interface Leap {
  readonly to: number;
  readonly after?: Run['after'];
}

/** Follows the repeats and jumps as a player would. */
export function playingOrder(bars: readonly ScoreBar[]): PlayingOrder {
  const repeats = repeatsOf(bars);
  const [segnos, codas] = [placesOf(bars, 'segno'), placesOf(bars, 'coda')];
  const [jumps, fines] = [placesOf(bars, 'jump'), placesOf(bars, 'fine')];
  const signs = repeats.openedAt.size + [segnos, codas, jumps, fines].flat().length;
  if (signs > 2 * MAX_STEPS) throw new Refusal(TOO_MANY_STEPS);

  const passes = new Map<Repeat, number>();
  const timesPlayed = bars.map(() => 0);
  const jumpsTaken = new Map<number, number>();
  /** The jump that sent the player back, until its bar has been passed again. */
  let back: (Jump & { readonly from: number; readonly onPass?: number }) | undefined;

  const passOf = (repeat: Repeat): number => passes.get(repeat) ?? 1;

  /** Verses can have endings and no repeat: under "1. 2." a jump leads back twice. */
  function hasVersesLeft(index: number): boolean {
    const verses = repeats.endingAt.has(index) ? 0 : (bars[index]?.ending?.length ?? 0);
    return (jumpsTaken.get(index) ?? 0) < verses;
  }

  function isDue(index: number, { ending }: ScoreBar): boolean {
    if (!ending) return true;
    const repeat = repeats.endingAt.get(index);
    if (repeat) return ending.includes(passOf(repeat));
    return !back || bars[back.from]?.ending !== ending || hasVersesLeft(back.from);
  }

  function repeatFrom(index: number): Leap | undefined {
    const repeat = repeats.closedAt.get(index);
    if (!repeat || passOf(repeat) >= repeat.plays) return undefined;
    passes.set(repeat, passOf(repeat) + 1);
    return { to: repeat.start, after: 'repeat' };
  }

  /** A sign acts when the repeats round it are done, unless the file names other times. */
  function isTimeFor(index: number, onTimes?: readonly number[]): boolean {
    if (onTimes) return onTimes.includes(timesPlayed[index] ?? 0);
    const comesAgain = (repeat: Repeat): boolean =>
      repeat.start <= index && index <= repeat.end && passOf(repeat) < repeat.plays;
    return !!bars[index]?.ending || ![...repeats.openedAt.values()].some(comesAgain);
  }

  /** Music that stands after the jump's bar, such as a coda, follows the Fine. */
  function fineAt(index: number, { fine }: ScoreBar): Leap | undefined {
    if (!fine || !back || back.until === 'coda' || !isTimeFor(index)) return undefined;
    return { to: back.from + 1 };
  }

  function codaFrom(index: number, { toCoda }: ScoreBar): Leap | undefined {
    if (!toCoda || !(toCoda.onTimes ?? back) || !isTimeFor(index, toCoda.onTimes)) return undefined;
    const named = codas.filter((at) => bars[at]?.coda === toCoda.coda);
    const coda = [...named, ...codas].find((at) => at > index) ?? named[0];
    const to = coda ?? (back?.from ?? index) + 1;
    if (!toCoda.onTimes && back?.until !== 'coda' && hasSignToObey(index + 1, to)) return undefined;
    if (!toCoda.onTimes && to <= index) throw new Refusal(ENDLESS);
    return { to, after: 'Coda' };
  }

  /** Whether these bars hold a jump that is still to be taken, or the Fine that was asked for. */
  function hasSignToObey(from: number, until: number): boolean {
    const waiting = jumps.filter((at) => !jumpsTaken.has(at));
    const wanted = back?.until === 'fine' ? [...waiting, ...fines] : waiting;
    return wanted.some((at) => from <= at && at < until);
  }

  function jumpFrom(index: number, { jump }: ScoreBar): Leap | undefined {
    if (!jump || (jumpsTaken.has(index) && !jump.onTimes && !hasVersesLeft(index)))
      return undefined;
    const above = segnos.slice(0, lastIndexWhere(segnos, (at) => at <= index) + 1);
    const segno = above.findLast((at) => bars[at]?.segno === jump.segno) ?? above.at(-1);
    const to = jump.segno === undefined ? (jump.top ?? 0) : segno;
    if (to === undefined || !isTimeFor(index, jump.onTimes)) return undefined;
    jumpsTaken.set(index, (jumpsTaken.get(index) ?? 0) + 1);
    const left = repeats.endingAt.get(index);
    back = { ...jump, from: index, onPass: left && passOf(left) };
    for (const repeat of passes.keys()) begin(repeat);
    return { to, after: jumpName(jump) };
  }

  function begin(repeat: Repeat): void {
    passes.set(repeat, firstPassOf(repeat));
  }

  /** After a jump a repeat is played once, unless the jump stands in one of its own endings. */
  function firstPassOf(repeat: Repeat): number {
    if (!back || back.withRepeats || repeat.afterJump) return 1;
    const left = repeats.endingAt.get(back.from) === repeat ? back.onPass : undefined;
    return left && left < repeat.plays ? left + 1 : (repeat.wayOut ?? repeat.plays);
  }

  let run: Run = { bars: [] };
  const runs = [run];
  let leap: Leap | undefined;
  for (let index = 0, passed = 0, bar = bars[0]; bar; bar = bars[index]) {
    if (++passed > MAX_BARS) throw new Refusal(TOO_MANY_BARS);
    if (back && index > back.from) back = undefined;
    const opened = repeats.openedAt.get(index);
    if (opened && leap?.after !== 'repeat') begin(opened);
    leap = undefined;
    if (isDue(index, bar)) {
      run.bars.push(index);
      timesPlayed[index] = (timesPlayed[index] ?? 0) + 1;
      leap =
        codaFrom(index, bar) ?? fineAt(index, bar) ?? repeatFrom(index) ?? jumpFrom(index, bar);
    }
    if (leap) runs.push((run = { after: leap.after, bars: [] }));
    index = leap?.to ?? index + 1;
  }
  return { runs, omissions: omissionsOf(bars, repeats, runs, jumpsTaken) };
}

function placesOf(bars: readonly ScoreBar[], sign: keyof ScoreBar): number[] {
  return bars.flatMap((bar, index) => (bar[sign] === undefined ? [] : index));
}

function jumpName({ segno }: Jump): 'D.C.' | 'D.S.' {
  return segno === undefined ? 'D.C.' : 'D.S.';
}

function omissionsOf(
  bars: readonly ScoreBar[],
  { openedAt, endingAt }: Repeats,
  runs: readonly Run[],
  jumpsTaken: ReadonlyMap<number, number>,
): Omission[][] {
  const played = new Set(runs.flatMap((run) => run.bars));
  const leaptTo = new Set(runs.map((run) => run.bars[0]));
  return bars.map(({ opensRepeat, ending, segno, jump }, index): Omission[] => {
    if (!played.has(index)) {
      return index === 0 || played.has(index - 1)
        ? [{ what: 'the music', why: 'neverReached' }]
        : [];
    }
    const opensEnding = ending && ending !== bars[index - 1]?.ending;
    const idle = [
      opensRepeat && !openedAt.has(index) && 'a repeat sign',
      opensEnding && !endingAt.has(index) && jumpsTaken.size === 0 && 'an ending',
      segno !== undefined && !leaptTo.has(index) && 'a segno',
      jump && !jumpsTaken.has(index) && `“${jumpName(jump)}”`,
    ];
    return idle.flatMap((what) => (what ? { what, why: 'leadsNowhere' } : []));
  });
}

import type { ScoreBar } from '@/lib/score/score';

/** The bars between two repeat signs, by their places in the movement. */
export interface Repeat {
  readonly start: number;
  /** The last bar that leads back. */
  end: number;
  plays: number;
  /** The pass whose ending holds a Fine, or leads to the coda. */
  wayOut?: number;
  readonly afterJump: boolean;
}

export interface Repeats {
  readonly openedAt: ReadonlyMap<number, Repeat>;
  readonly closedAt: ReadonlyMap<number, Repeat>;
  /** For each bar of an ending, the repeat whose passes it goes by. */
  readonly endingAt: ReadonlyMap<number, Repeat>;
}

/**
 * Pairs the repeat signs as brackets. One that was never opened goes back to the start of the
 * music, round one inner repeat at most, or else to the end of the repeat before.
 */
export function repeatsOf(bars: readonly ScoreBar[]): Repeats {
  const openedAt = new Map<number, Repeat>();
  const closedAt = new Map<number, Repeat>();
  const endingAt = new Map<number, Repeat>();
  const opened: number[] = [];
  const looseEndings: number[] = [];
  const firstFullBar = bars[0]?.upbeat ? 1 : 0;
  let impliedStart = 0;
  /** The repeat that has just closed, while endings follow it. */
  let latest: Repeat | undefined;

  function addEnding(index: number, repeat: Repeat): void {
    const { ending = [], fine, toCoda } = bars[index] ?? {};
    endingAt.set(index, repeat);
    repeat.plays = Math.max(repeat.plays, ...ending);
    if (fine ?? toCoda) repeat.wayOut = ending.at(-1);
  }

  function close(index: number, { closesRepeat, ending }: ScoreBar): Repeat {
    const { plays, afterJump = false, sharesOpening } = closesRepeat ?? {};
    const [firstOpening = 0] = openedAt.keys();
    const unopened = Math.max(impliedStart, sharesOpening ? firstOpening : 0);
    const next = bars[index + 1];
    const closesOuter = opened.length > 0 && !next?.ending;
    const repeat =
      latest && !closesOuter
        ? latest
        : { start: opened.pop() ?? unopened, end: index, plays: plays ?? 2, afterJump };
    repeat.end = index;
    openedAt.set(repeat.start, repeat);
    closedAt.set(index, repeat);
    const within = looseEndings.findLastIndex((at) => at < repeat.start) + 1;
    looseEndings.splice(within).forEach((at) => addEnding(at, repeat));
    // After "1. 2." a third pass is meant, if there is music for it to go on to.
    const leadsOn = ending?.includes(repeat.plays) && next && !next.ending;
    if (leadsOn && plays === undefined) repeat.plays += 1;
    return repeat;
  }

  bars.forEach((bar, index) => {
    if (!bar.ending || bar.ending.includes(1)) latest = undefined;
    if (latest) addEnding(index, latest);
    else if (bar.ending) looseEndings.push(index);
    if (bar.opensRepeat) opened.push(index);
    if (bar.closesRepeat) latest = close(index, bar);

    const endsStrain = latest && (latest.start <= firstFullBar || openedAt.size > 1);
    if (endsStrain) impliedStart = index + 1;
  });
  return { openedAt, closedAt, endingAt };
}

import { cached } from '@/lib/cached';
import { isNonEmpty, type NonEmpty } from '@/lib/lists';
import type { Section } from '@/lib/model/sequence';

import { passesOf, playsOf } from './endings';
import { Mistake, orMistake, type Source } from './mistake';
import type { Entry, Sign, TypedBar } from './rows';

export interface Repeat {
  readonly kind: 'repeat';
  readonly source: Source;
  readonly body: NonEmpty<Item>;
  readonly endings: readonly Ending[];
  readonly plays: Section['plays'];
}

interface Ending {
  readonly passes: readonly number[];
  readonly items: readonly Item[];
}

export type Item = TypedBar | Repeat;

const DEEPEST = 3;
const WITH_ENDINGS = '|: 4/4 |1 3/4 :|2 5/4';

/**
 * Finds the repeats of a passage.
 *
 *     items  = { bar | repeat }
 *     repeat = open items { ending items } close { ending items close } [ ending items ]
 */
export function formOf(entries: readonly Entry[]): Item[] {
  let index = 0;
  const opened: Sign[] = [];

  function take(kind: Sign['kind']): Sign | undefined {
    const entry = entries[index];
    if (entry?.kind !== kind) return undefined;
    index += 1;
    return entry;
  }

  function readItems(isEnough: (items: Item[]) => boolean = () => false): Item[] {
    const items: Item[] = [];
    for (let entry = entries[index]; entry && !isEnough(items); entry = entries[index]) {
      if (entry.kind === 'close' || entry.kind === 'ending') break;
      index += 1;
      for (const item of entry.kind === 'bar' ? [entry] : readRepeat(entry)) items.push(item);
    }
    return items;
  }

  function readBarsAfter(sign: Sign, isEnough?: (items: Item[]) => boolean): NonEmpty<Item> {
    const items = readItems(isEnough);
    if (isNonEmpty(items)) return items;
    throw new Mistake(sign.source, `has no bar after it; write ${exampleOf(sign)}`);
  }

  /** Brackets with no count repeat nothing, and give just their bars. */
  function readRepeat(open: Sign): readonly Item[] {
    if (opened.push(open) > DEEPEST) {
      throw new Mistake(open.source, `is too deep; brackets nest up to ${DEEPEST} deep`);
    }
    const afterBar = entries[index - 2]?.kind === 'bar';
    const body = readBarsAfter(open);
    const endings: Ending[] = [];
    let close: Sign;
    let count: Sign['plays'];
    let latest: Sign | undefined;
    do {
      for (let sign = take('ending'); sign; sign = take('ending')) {
        latest = sign;
        endings.push({ passes: passesOf(sign), items: readBarsAfter(sign) });
      }
      close = readClose(open);
      count ??= close.plays;
    } while (isEndingAfter(latest, entries[index]) && isClosedAgain());

    const last = isEndingAfter(latest, entries[index]) && take('ending');
    if (last) endings.push(readLastEnding(last, endings));
    opened.pop();

    const source = { ...open.source, end: close.source.end };
    if (count || endings.length > 0 || isRepeatSign(open)) {
      const passes = endings.map((ending) => ending.passes);
      const plays = orMistake(playsOf(count, passes), source);
      return [{ kind: 'repeat', source, body, endings, plays }];
    }
    // In a score, "3/4 (6/8)" is one bar that can be felt either way.
    if (afterBar && body.length === 1 && body[0].kind === 'bar' && !body[0].repeats) {
      throw new Mistake(source, 'could be the same bar or the next; take it or its brackets away');
    }
    return body;
  }

  function readClose(open: Sign): Sign {
    const close = take('close');
    if (close && isRepeatSign(close) === isRepeatSign(open)) return close;
    throw new Mistake(open.source, `is never closed; write ${exampleOf(open)}`);
  }

  /** Whether the next :| is this repeat's own, and not that of a repeat round it. */
  function isClosedAgain(): boolean {
    for (let at = index + 1, entry = entries[at]; entry; entry = entries[++at]) {
      if (entry.kind === 'ending' || (entry.kind === 'open' && isRepeatSign(entry))) return false;
      if (entry.kind !== 'close' || !isRepeatSign(entry)) continue;
      const goesOn = isEndingAfter(entries[index], entries[at + 1]);
      return goesOn || !opened.slice(0, -1).some(isRepeatSign);
    }
    return false;
  }

  /** Nothing shows where the last ending stops, so it is taken to be as long as the one before. */
  function readLastEnding(sign: Sign, endings: readonly Ending[]): Ending {
    const items = readBarsAfter(sign, ({ length }) => {
      const next = entries[index];
      const startsAnew = next?.kind !== 'bar' || next.name !== undefined;
      return length === endings.at(-1)?.items.length || (length > 0 && startsAnew);
    });
    return { passes: passesOf(sign), items };
  }

  const items = readItems();
  const stray = take('close') ?? take('ending');
  if (!stray) return items;
  const problem = stray.kind === 'close' ? 'closes nothing' : 'is an ending outside a repeat';
  throw new Mistake(stray.source, `${problem}; write ${exampleOf(stray)}`);
}

/** In the order in which they were typed. */
export const barsIn = cached((item: Item): NonEmpty<TypedBar> => {
  if (item.kind === 'bar') return [item];
  const [first, ...others] = itemsIn(item);
  return [...barsIn(first), ...others.flatMap(barsIn)];
});

export function itemsIn({ body, endings }: Repeat): NonEmpty<Item> {
  return [...body, ...endings.flatMap(({ items }) => items)];
}

export function itemsOnPass({ body, endings }: Repeat, pass: number): Item[] {
  return [...body, ...(endings.find(({ passes }) => passes.includes(pass))?.items ?? [])];
}

/** Whether `next` is a later ending of the same repeat. A number that starts over is an outer one's. */
function isEndingAfter(ending: Entry | undefined, next: Entry | undefined): boolean {
  if (ending?.kind !== 'ending' || next?.kind !== 'ending') return false;
  return Math.min(...passesOf(next)) > Math.min(...passesOf(ending));
}

function isRepeatSign({ text }: Sign): boolean {
  return text.includes(':');
}

function exampleOf(sign: Sign): string {
  if (sign.kind === 'ending') return WITH_ENDINGS;
  return isRepeatSign(sign) ? '|: 7/8 4/4 :|' : '(7/8 11/8)x4';
}

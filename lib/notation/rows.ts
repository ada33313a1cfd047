import type { NonEmpty } from '@/lib/lists';
import { MAX_STEPS, REPEATS } from '@/lib/model/limits';
import type { Section } from '@/lib/model/sequence';
import { clamp } from '@/lib/numbers';
import { counted } from '@/lib/text/labels';

import { adviceOn } from './advice';
import { expectNo, isMarking, withMarking, type Markings } from './markings';
import { parseMetres, type Metre } from './metre';
import { Mistake, orMistake, type Source } from './mistake';
import { hasFigure } from './tempoMark';
import { tokensOf, type Token } from './tokens';

export interface TypedBar extends Markings {
  readonly kind: 'bar';
  readonly source: Source;
  readonly metres: NonEmpty<Metre>;
  repeats?: number;
}

/** A bracket, a repeat sign or the number of an ending. */
export interface Sign {
  readonly kind: 'open' | 'close' | 'ending';
  readonly text: string;
  source: Source;
  /** The count or cue after a sign that closes. */
  plays?: Section['plays'];
}

export type Entry = TypedBar | Sign;

export const STEP_LIMIT = `does not fit; a sequence holds up to ${counted(MAX_STEPS, 'step')}`;
const AMBIGUOUS = 'is ambiguous with no bar after it; put a tempo before its bars, as in q=120 4/4';

/**
 * Reads a passage row by row, and gives each marking and count to the bar or sign that it is for.
 * It stops at the first bar that there is no `room` for.
 */
export function entriesOf(passage: string, room: number): Entry[] {
  const entries: Entry[] = [];
  let waiting: Markings = {};
  let row: TypedBar[] = [];
  let [steps, nextBar] = [0, 1];
  /** The entry that a count would be for, unless something has come between. */
  let countable: Entry | undefined;

  function readBar({ text }: Token, source: Source): void {
    const metres = orMistake(parseMetres(text), source);
    if (++steps > room) throw new Mistake(source, STEP_LIMIT);
    countable = { kind: 'bar', source, metres, ...waiting };
    entries.push(countable);
    row.push(countable);
    if (!waiting.pickup) nextBar += 1;
    waiting = {};
  }

  function readSign(kind: Sign['kind'], { text }: Token, source: Source): void {
    if (kind === 'close') expectNo(waiting, 'tempo');
    const sign = { kind, source, text };
    entries.push(sign);
    countable = kind === 'close' ? sign : undefined;
  }

  function readCount(token: Token, source: Source): void {
    const entry = countable && (loneBarInBrackets(entries) ?? countable);
    if (!entry) throw new Mistake(source, adviceOn(token));
    const whole = { ...entry.source, end: source.end };
    const count = countIn(token.text, whole);
    if (entry.kind === 'bar') {
      if (entry.pickup && count > 1) {
        throw new Mistake(whole, 'repeats a pickup; give its whole length, as in pickup 3/8');
      }
      entry.repeats = count;
      nextBar += count - 1;
    } else {
      entry.plays = count;
      entry.source = whole;
    }
    countable = undefined;
  }

  function readCue(token: Token, source: Source): void {
    if (countable?.kind !== 'close') throw new Mistake(source, adviceOn(token));
    countable.plays = 'cue';
    countable = undefined;
  }

  /** A tempo that ends a row with one bar in it belongs to that bar, unless a name comes between. */
  function endRow(): void {
    const [bar, ...others] = row;
    const { tempo, ...rest } = waiting;
    row = [];
    if (!bar || !tempo || (rest.name && rest.name.source.start < tempo.source.start)) return;
    if (others.length > 0 || bar.tempo || !hasFigure(tempo.value)) {
      throw new Mistake(tempo.source, AMBIGUOUS);
    }
    bar.tempo = tempo;
    waiting = rest;
  }

  function read(token: Token): void {
    const { kind, text, start, end } = token;
    const source = { start, end, bar: nextBar };
    if (isMarking(kind)) {
      waiting = withMarking(waiting, { kind, text, typed: passage.slice(start, end), source });
      nextBar = waiting.barNumber?.value ?? nextBar;
      if (kind !== 'tempo') countable = undefined;
      return;
    }
    switch (kind) {
      case 'bar':
        return readBar(token, source);
      case 'open':
      case 'close':
      case 'ending':
        return readSign(kind, token, source);
      case 'count':
        return readCount(token, source);
      case 'cue':
        return readCue(token, source);
      case 'tempoOfRow':
        read({ ...token, kind: 'tempo', text: text.replace(/^(?:@|at)/, '') });
        return endRow();
      case 'rowEnd':
        countable = undefined;
        return endRow();
      case 'barLine':
        countable = undefined;
        return;
      default:
        throw new Mistake(source, adviceOn(token));
    }
  }

  for (const token of tokensOf(passage)) read(token);
  endRow();
  expectNo(waiting);
  return entries;
}

/** The count in "(3/4)x4" repeats the bar, and makes no section of it. */
function loneBarInBrackets(entries: readonly Entry[]): TypedBar | undefined {
  const [open, bar, close] = entries.slice(-3);
  const bracketed = open?.kind === 'open' && open.text === '(' && close?.kind === 'close';
  return bracketed && bar?.kind === 'bar' && !bar.repeats ? bar : undefined;
}

function countIn(text: string, source: Source): number {
  const count = Number(text.replace(/[()a-z]/g, ''));
  if (count === clamp(Math.round(count), REPEATS)) return count;
  throw new Mistake(source, `needs a whole repeat count from ${REPEATS.min} to ${REPEATS.max}`);
}

import { BAR_NUMBER, MAX_NAME_LENGTH } from '@/lib/model/limits';
import { fitName } from '@/lib/model/name';
import type { TempoMark } from '@/lib/model/tempo';
import { withCommas } from '@/lib/numbers';

import { Mistake, orMistake, type Source } from './mistake';
import { hasFigure, joinedMarks, parseTempoMark } from './tempoMark';

interface Marking<Value> {
  readonly value: Value;
  readonly source: Source;
}

interface TempoMarking extends Marking<TempoMark> {
  /** The modulation, `a tempo` or `Tempo I` that stood before a figure, as in "q.=q (q=80)". */
  relation?: TempoMark['start'];
}

/** All that can stand before a bar. */
export interface Markings {
  /** Of the section that starts here. */
  name?: Marking<string>;
  label?: Marking<string>;
  barNumber?: Marking<number>;
  pickup?: Marking<true>;
  tempo?: TempoMarking;
}

interface WrittenMarking {
  readonly kind: keyof Markings;
  /** In compact spelling. */
  readonly text: string;
  readonly typed: string;
  readonly source: Source;
}

const EXAMPLES: Readonly<Record<keyof Markings, string>> = {
  name: 'put a name before its bars, as in Verse: 4/4',
  label: 'put a rehearsal mark before its bar, as in [A] 4/4',
  barNumber: 'put a number before its bar, as in bar 142 4/4',
  pickup: 'give its length, as in pickup 1/8',
  tempo: 'put a tempo before its bars, as in q=120 4/4',
};

export function isMarking(kind: string): kind is keyof Markings {
  return kind in EXAMPLES;
}

export function withMarking(markings: Markings, written: WrittenMarking): Markings {
  const { kind, text, typed, source } = written;
  if (kind === 'tempo') return withTempo(markings, orMistake(parseTempoMark(text), source), source);
  expectNo(markings, kind);
  switch (kind) {
    case 'name':
      return { ...markings, name: nameIn(typed.replace(/[:：][^:：]*$/, ''), source) };
    case 'label':
      return { ...markings, label: nameIn(typed.slice(1).replace(/[\]］][^\]］]*$/, ''), source) };
    case 'barNumber':
      return { ...markings, barNumber: barNumberIn(text, source) };
    case 'pickup':
      return { ...markings, pickup: { value: true, source } };
  }
}

/** Refuses a marking that is left without a bar. With no `kind`, any is refused. */
export function expectNo(markings: Markings, kind?: keyof Markings): void {
  const left = kind ?? Object.keys(markings).find(isMarking);
  const marking = left && markings[left];
  if (marking) throw new Mistake(marking.source, `has no bar after it; ${EXAMPLES[left]}`);
}

function withTempo(markings: Markings, mark: TempoMark, source: Source): Markings {
  const earlier = markings.tempo;
  const joined = earlier && joinedMarks(earlier.value, mark);
  if (!joined) expectNo(markings, 'tempo');
  const start = earlier?.source.start ?? source.start;
  const relation = hasFigure(mark) ? earlier?.value.start : earlier?.relation;
  return { ...markings, tempo: { value: joined ?? mark, relation, source: { ...source, start } } };
}

function nameIn(typed: string, source: Source): Marking<string> {
  const value = typed.replace(/\s+/g, ' ').trim();
  if (fitName(value) === value) return { value, source };
  throw new Mistake(source, `is too long; a name holds up to ${MAX_NAME_LENGTH} characters`);
}

function barNumberIn(text: string, source: Source): Marking<number> {
  const value = Number(text.replace(/\D/g, ''));
  if (value <= BAR_NUMBER.max) return { value, source };
  throw new Mistake(source, `needs a bar number up to ${withCommas(BAR_NUMBER.max)}`);
}

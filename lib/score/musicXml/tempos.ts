import { pulseLength, PULSES, QUARTER, type Pulse } from '@/lib/model/pulse';
import {
  isLess,
  isSame,
  type Omission,
  type ScoreBar,
  type ScoreTempo,
  type TempoChange,
} from '@/lib/score/score';

import type { Direction } from './direction';
import type { PrintedBar } from './layout';
import { printedTempoOf } from './printedTempo';
import { A_TEMPO, gradualChangeIn, TEMPO_PRIMO, tempoWordIn } from './words';
import { positiveOf } from './xml';

/** What a direction that gives no number can refer to. */
interface History {
  readonly inForce?: ScoreTempo;
  readonly opening?: ScoreTempo;
  /** The tempo that a "rit." or its kind has left, until "a tempo". */
  readonly departedFrom?: ScoreTempo;
}

/**
 * The tempos of each bar. `literal` is for a file that spells out every tempo which its program
 * played. No tempo is worked out from the words of such a file.
 */
export function temposOf(
  bars: readonly PrintedBar[],
  endings: readonly ScoreBar['ending'][],
  literal: boolean,
): Pick<ScoreBar, 'tempos' | 'omissions'>[] {
  const eachBar = directionsByBar(bars);
  let history: History = {};
  let beforeEndings = history;

  const read = eachBar.map((directions, index) => {
    const tempos: TempoChange[] = [];
    const [ending, endingBefore] = [endings[index], endings[index - 1]];
    if (!endingBefore) beforeEndings = history;
    // A player comes to a later ending from the bar before the first.
    const isLaterEnding = endingBefore && ending !== endingBefore && bars[index - 1]?.closesRepeat;
    if (isLaterEnding && beforeEndings.inForce) {
      history = beforeEndings;
      tempos.push({ ...beforeEndings.inForce, at: 0 });
    }
    const before = history;
    for (const { at, together } of byPlace(directions)) {
      const tempo = tempoOf(together, history, literal);
      history = remembered(history, together, tempo);
      if (tempo && at === tempos.at(-1)?.at) tempos.pop();
      if (tempo) tempos.push({ ...tempo, at });
    }
    return { tempos, directions, before };
  });

  return read.map(({ tempos, directions, before }, index) => ({
    tempos,
    omissions: directions.flatMap((direction) => {
      const goesOn = read[index + 1]?.tempos.some(({ at }) => at > 0) ?? false;
      return omissionOf(direction, tempos, goesOn, before) ?? [];
    }),
  }));
}

/** In order. A direction that stands on the closing bar line, or past it, is the next bar's. */
function directionsByBar(bars: readonly PrintedBar[]): Direction[][] {
  let handedOn: Direction[] = [];
  return bars.map(({ directions: written, length }) => {
    // MuseScore writes a mark that stands over no note last, and only its offset tells its place.
    const directions = written.map((one) =>
      isSame(one.at, length) ? { ...one, at: one.at + Math.min(0, one.shift ?? 0) } : one,
    );
    const own = directions.filter(({ at }) => isLess(at, length));
    const all = [...handedOn, ...own].map((direction) =>
      isLess(0, direction.at) && isLess(direction.at, length) ? direction : { ...direction, at: 0 },
    );
    handedOn = directions
      .filter(({ at }) => !isLess(at, length))
      .map((direction) => ({ ...direction, at: direction.at - length }));
    return all.sort((one, other) => (isSame(one.at, other.at) ? 0 : one.at - other.at));
  });
}

function byPlace(directions: readonly Direction[]): { at: number; together: Direction[] }[] {
  const places: { at: number; together: Direction[] }[] = [];
  for (const direction of directions) {
    const last = places.at(-1);
    if (last && isSame(last.at, direction.at)) last.together.push(direction);
    else places.push({ at: direction.at, together: [direction] });
  }
  return places;
}

/** What is to be played wins over what is printed, but is counted in the printed note. */
function tempoOf(
  together: readonly Direction[],
  { inForce, opening, departedFrom }: History,
  literal: boolean,
): ScoreTempo | undefined {
  const played = together.map(({ sound }) => positiveOf(sound.tempo)).findLast(Boolean);
  const printed = together.flatMap((direction) => printedTempoOf(direction) ?? []);
  const { note, newNote, perMinute } =
    printed.findLast((mark) => mark.perMinute) ?? printed[0] ?? {};
  const pulse = pulseOf(newNote ?? note) ?? inForce?.pulse ?? QUARTER;
  const says = (pattern: RegExp): boolean => together.some(({ words }) => pattern.test(words));

  if (played) {
    const isOpening = !note && played === opening?.quartersPerMinute;
    return isOpening ? opening : { quartersPerMinute: played, pulse };
  }
  if (note && perMinute) return { quartersPerMinute: perMinute * note * 4, pulse };
  if (literal || !inForce) return undefined;
  if (note && newNote) {
    return { quartersPerMinute: (inForce.quartersPerMinute * newNote) / note, pulse };
  }
  if (says(TEMPO_PRIMO)) return opening;
  return says(A_TEMPO) ? departedFrom : undefined;
}

function pulseOf(note: number | undefined): Pulse | undefined {
  return PULSES.find((pulse) => pulseLength(pulse) === note);
}

function remembered(
  { inForce, opening, departedFrom }: History,
  together: readonly Direction[],
  tempo: ScoreTempo | undefined,
): History {
  const departs = together.some(({ words }) => gradualChangeIn(words));
  const settles = tempo && together.some(({ words, metronome }) => words || metronome);
  return {
    inForce: tempo ?? inForce,
    opening: opening ?? tempo,
    departedFrom: departs ? (departedFrom ?? inForce) : settles ? undefined : departedFrom,
  };
}

/** `goesOn`: the next bar has tempos between its bar lines, as a written-out "rit." does. */
function omissionOf(
  direction: Direction,
  tempos: readonly TempoChange[],
  goesOn: boolean,
  { inForce, opening }: History,
): Omission | undefined {
  const { at, words, sound } = direction;
  if (sound.tempo && sound['time-only']) return { what: 'the tempo', why: 'somePasses' };
  const gradual = gradualChangeIn(words);
  if (gradual) {
    const last = tempos.at(-1);
    const changes = tempos.length > 1 || last?.quartersPerMinute !== inForce?.quartersPerMinute;
    const isPlayed = goesOn || (last && changes && !isLess(last.at, at));
    return isPlayed ? undefined : { what: `“${gradual}”`, why: 'noTempo' };
  }
  if (tempos.length > 0) return undefined;
  const { note, newNote = note } = printedTempoOf(direction) ?? {};
  if (note !== newNote) return { what: 'a metric modulation', why: 'noTempo' };
  const returns =
    TEMPO_PRIMO.test(words) && inForce?.quartersPerMinute !== opening?.quartersPerMinute;
  const word = returns ? 'Tempo I' : tempoWordIn(words);
  return word ? { what: `“${word}”`, why: 'noTempo' } : undefined;
}

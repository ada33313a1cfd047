import { parseMetres } from './metre';
import { parseTempoMark } from './tempoMark';
import type { Token } from './tokens';

const NEITHER = 'is neither a bar nor a tempo; write 7/8x2 or q=120, or Verse: for a name';

/** What musicians often write, but has no one reading. */
const ADVICE: Partial<Record<Token['kind'], string>> = {
  barOrTempo: 'is ambiguous; write 3/4 @ 120 for a bar, or h.=120 for a tempo',
  looseCount: 'leaves open what repeats; put the count straight after its bar, as in 4/4x8',
  count: 'leaves open what repeats; put it straight after a bar or bracket, as in (7/8 5/8)x2',
  cue: 'needs brackets before it, round the bars that repeat until Go, as in (7/8x2)cue',
  noTarget: 'needs the tempo that it leads to, as in rit. >88 or accel. >140',
  looseNote: 'needs = between the note and its tempo, as in e=200',
  barRange: 'needs a first bar and a count, as in bar 9 4/4x8',
  metreInWords: 'needs its sign or its figures; write C, ¢, 4/4 or 2/2',
  figure: 'could be a count or a tempo; write 4/4x8 or 4/4 @ 120',
  jump: 'cannot be typed; put |: and :| round the bars that repeat, or type them again',
  fermata: 'cannot be typed; add the bar, and then set the fermata on its beat',
};

/** For a token that cannot be read where it stands. It is worded to follow a quotation. */
export function adviceOn({ kind, text }: Token): string {
  return ADVICE[kind] ?? problemWith(text) ?? NEITHER;
}

/** Its signs show whether a tempo or a bar was meant. */
function problemWith(text: string): string | undefined {
  if (!/[=>@+/]|bpm/.test(text)) return undefined;
  const attempt = /[=>@]|bpm/.test(text) ? parseTempoMark(text) : parseMetres(text);
  return attempt.ok ? undefined : attempt.problem;
}

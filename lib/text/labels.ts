import { BPM_DECIMALS } from '@/lib/model/limits';
import type { Pattern } from '@/lib/model/pattern';
import { PULSES, type NoteValue, type Pulse } from '@/lib/model/pulse';
import { TUPLETS, type Note, type TempoMark } from '@/lib/model/tempo';
import { roundTo, withCommas } from '@/lib/numbers';

type Tuplet = (typeof TUPLETS)[number];

export const FERMATA = '\u{1D110}';

/** The escaped notes are those that few fonts have. The app bundles one that has them all. */
export const PULSE_SYMBOLS: Readonly<Record<NoteValue, string>> = {
  '1/32': '\u{1D162}',
  '1/16': '\u{1D161}',
  '3/32': '\u{1D161}.',
  '1/8': '♪',
  '3/16': '♪.',
  '1/4': '♩',
  '3/8': '♩.',
  '1/2': '\u{1D15E}',
  '3/4': '\u{1D15E}.',
  '1/1': '\u{1D15D}',
};

export const PULSE_NAMES: Readonly<Record<NoteValue, string>> = {
  '1/32': 'Thirty-second',
  '1/16': 'Sixteenth',
  '3/32': 'Dotted sixteenth',
  '1/8': 'Eighth',
  '3/16': 'Dotted eighth',
  '1/4': 'Quarter',
  '3/8': 'Dotted quarter',
  '1/2': 'Half',
  '3/4': 'Dotted half',
  '1/1': 'Whole',
};

export const TUPLET_SYMBOLS: Readonly<Record<Tuplet, string>> = {
  2: '²',
  3: '³',
  4: '⁴',
  5: '⁵',
  6: '⁶',
  7: '⁷',
  8: '⁸',
  9: '⁹',
};

const TUPLET_NAMES: Readonly<Record<Tuplet, string>> = {
  2: 'duplet',
  3: 'triplet',
  4: 'quadruplet',
  5: 'quintuplet',
  6: 'sextuplet',
  7: 'septuplet',
  8: 'octuplet',
  9: 'nonuplet',
};

const NOTES = PULSES.flatMap((value) =>
  [undefined, ...TUPLETS].map((tuplet): Note => ({ value, tuplet })),
);

/** Every symbol that a label can hold, with the words that a screen reader says for it. */
export const SPOKEN_SYMBOLS: ReadonlyMap<string, string> = new Map([
  ...NOTES.map((note) => [noteSymbol(note), noteName(note)] as const),
  [FERMATA, 'fermata'],
]);

/** "♩.", "♪³" */
function noteSymbol({ value, tuplet }: Note): string {
  return PULSE_SYMBOLS[value] + (tuplet ? TUPLET_SYMBOLS[tuplet] : '');
}

function noteName({ value, tuplet }: Note): string {
  const name = `${PULSE_NAMES[value].toLowerCase()} note`;
  return tuplet ? `${TUPLET_NAMES[tuplet]} ${name}` : name;
}

/** A beat that no note shows, such as 1/6, stays a fraction. */
export function pulseSymbol(pulse: Pulse): string {
  const symbols: Partial<Record<Pulse, string>> = PULSE_SYMBOLS;
  return symbols[pulse] ?? pulse;
}

/** "1 beat", "7 beats" */
export function counted(count: number, noun: string): string {
  return `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "120", "63.75" */
export function bpmText(tempo: number): string {
  return String(roundTo(tempo, BPM_DECIMALS));
}

/** "120 BPM", "60 → 120 BPM", "♩. = 120" */
export function tempoLabel(from: number, to: number, pulse: Pulse | undefined): string {
  const [start, end] = [bpmText(from), bpmText(to)];
  const figures = start === end ? start : `${start} → ${end}`;
  return pulse ? `${pulseSymbol(pulse)} = ${figures}` : `${figures} BPM`;
}

/** "a tempo", "Tempo I", "♩. = ♩". Nothing for a mark that starts at a figure or at the tempo reached. */
export function relativeStartLabel({ start }: Pick<TempoMark, 'start'>): string | undefined {
  if (typeof start === 'object') return `${noteSymbol(start.old)} = ${noteSymbol(start.new)}`;
  return typeof start === 'string'
    ? { aTempo: 'a tempo', tempoPrimo: 'Tempo I' }[start]
    : undefined;
}

/** A mark's `figures`, after its words or notes if it has any: "a tempo (♩ = 80)". */
export function markText(mark: TempoMark | undefined, figures: string): string {
  const relation = mark && relativeStartLabel(mark);
  return relation ? `${relation} (${figures})` : figures;
}

export function patternTempoLabel(pattern: Pattern): string {
  const { rampEnabled, rampStartBpm, rampEndBpm, baseBpm, pulse } = pattern;
  return rampEnabled
    ? tempoLabel(rampStartBpm, rampEndBpm, pulse)
    : tempoLabel(baseBpm, baseBpm, pulse);
}

/** Joins the parts that are there: "7/8 · 210 BPM". */
export function joinedByDots(...parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "a, b and c", or "a, b and 7 more" if only two may be named. */
export function listed(
  items: readonly string[],
  most: number = Infinity,
  beforeLast: string = ' and ',
): string {
  const more = items.length - most;
  const shown = more > 0 ? [...items.slice(0, most), `${withCommas(more)} more`] : items;
  return [shown.slice(0, -1).join(', '), shown.at(-1)].filter(Boolean).join(beforeLast);
}

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** "2.0 s", "0.05 s" */
export function secondsLabel(length: number): string {
  return `${length < 1 ? roundTo(length, 2) : length.toFixed(1)} s`;
}

/** "0:07", "1:04", "1:02:30" */
export function durationLabel(length: number): string {
  const whole = Math.round(length);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const [first, ...rest] = hours > 0 ? [hours, minutes, whole % 60] : [minutes, whole % 60];
  return [first, ...rest.map((figure) => String(figure).padStart(2, '0'))].join(':');
}

import { BPM_DECIMALS } from '@/lib/model/limits';
import type { Grid } from '@/lib/model/grid';
import type { Pattern } from '@/lib/model/pattern';
import type { NoteValue, Pulse } from '@/lib/model/pulse';
import { roundTo } from '@/lib/numbers';

/** System fonts often have no glyph for the half note or the lone sixteenth, so those are words. */
export const PULSE_SYMBOLS: Readonly<Record<NoteValue, string>> = {
  '1/32': '32nd',
  '1/16': '16th',
  '3/32': 'dotted 16th',
  '1/8': '♪',
  '3/16': '♪.',
  '1/4': '♩',
  '3/8': '♩.',
  '1/2': 'half',
  '3/4': 'dotted half',
  '1/1': 'whole',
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

/** A beat that no note shows, such as 1/6, stays a fraction. */
export function pulseSymbol(pulse: Pulse): string {
  const symbols: Partial<Record<Pulse, string>> = PULSE_SYMBOLS;
  return symbols[pulse] ?? pulse;
}

/** "1 beat", "7 beats" */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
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

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** "2+2+3", or nothing for a bar without groups. */
export function groupsLabel({ groups }: Grid): string | undefined {
  return groups.length > 1 ? groups.join('+') : undefined;
}

/** "2.0 s", "0.05 s" */
export function secondsLabel(length: number): string {
  return `${length < 1 ? roundTo(length, 2) : length.toFixed(1)} s`;
}

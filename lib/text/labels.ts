import { BPM_DECIMALS } from '@/lib/model/limits';
import { groupsOf, type Pattern, type Pulse } from '@/lib/model/pattern';
import { roundTo } from '@/lib/numbers';

/** System fonts often have no glyph for the half note or the lone sixteenth, so those are words. */
export const PULSE_SYMBOLS: Readonly<Record<Pulse, string>> = {
  '1/16': '16th',
  '1/8': '♪',
  '3/16': '♪.',
  '1/4': '♩',
  '3/8': '♩.',
  '1/2': 'half',
  '3/4': 'dotted half',
};

export const PULSE_NAMES: Readonly<Record<Pulse, string>> = {
  '1/16': 'Sixteenth',
  '1/8': 'Eighth',
  '3/16': 'Dotted eighth',
  '1/4': 'Quarter',
  '3/8': 'Dotted quarter',
  '1/2': 'Half',
  '3/4': 'Dotted half',
};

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
  return pulse ? `${PULSE_SYMBOLS[pulse]} = ${figures}` : `${figures} BPM`;
}

export function patternTempoLabel(pattern: Pattern): string {
  const { rampEnabled, rampStartBpm, rampEndBpm, baseBpm, pulse } = pattern;
  return rampEnabled
    ? tempoLabel(rampStartBpm, rampEndBpm, pulse)
    : tempoLabel(baseBpm, baseBpm, pulse);
}

/** Joins the parts that are there: "7/8 · 210 BPM". */
export function dotted(...parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** "2+2+3", or nothing for a bar without groups. */
export function groupsLabel(pattern: Pattern): string | undefined {
  const groups = groupsOf(pattern);
  return groups.length > 1 ? groups.join('+') : undefined;
}

/** "2.0 s", "0.05 s" */
export function secondsLabel(length: number): string {
  return `${length < 1 ? roundTo(length, 2) : length.toFixed(1)} s`;
}

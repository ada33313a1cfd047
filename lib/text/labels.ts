import { BPM_DECIMALS } from '@/lib/model/limits';
import type { Pattern } from '@/lib/model/pattern';
import type { Pulse } from '@/lib/model/pulse';
import type { TempoMark } from '@/lib/model/tempo';
import { roundTo, withCommas } from '@/lib/numbers';

import { noteSymbol, pulseSymbol } from './symbols';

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

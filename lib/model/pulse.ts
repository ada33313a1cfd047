/** The notes that BPM can count, as fractions of a whole note. */
export const PULSES = [
  '1/32',
  '1/16',
  '3/32',
  '1/8',
  '3/16',
  '1/4',
  '3/8',
  '1/2',
  '3/4',
  '1/1',
] as const;

export type NoteValue = (typeof PULSES)[number];

/** The note that BPM counts. It can be the beat of any bar, such as the 1/6 of a bar of 2/6. */
export type Pulse = NoteValue | `1/${number}`;

export const QUARTER: Pulse = '1/4';

export function beatPulse(beatUnit: number): Pulse {
  return `1/${beatUnit}`;
}

/** In whole notes. */
export function pulseLength(pulse: Pulse): number {
  return Number(pulse[0]) / Number(pulse.slice(2));
}

export function pulsesPerBeat(beatUnit: number, pulse: Pulse): number {
  return 1 / beatUnit / pulseLength(pulse);
}

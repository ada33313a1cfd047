import { times } from '@/lib/lists';
import { BEAT_UNIT } from '@/lib/model/limits';
import { beatPulse, PULSES, type NoteValue, type Pulse } from '@/lib/model/pulse';
import { TUPLETS, type Note } from '@/lib/model/tempo';
import { PULSE_SYMBOLS } from '@/lib/text/symbols';

interface NoteNames {
  readonly plain: NoteValue;
  readonly dotted?: NoteValue;
  readonly names: readonly string[];
}

const NOTES: readonly NoteNames[] = [
  { plain: '1/32', names: ['t', '32nd', 'thirtysecond', 'demisemiquaver'] },
  { plain: '1/16', dotted: '3/32', names: ['s', '16th', 'sixteenth', 'semiquaver', '♬'] },
  { plain: '1/8', dotted: '3/16', names: ['e', '8th', 'eighth', 'quaver', '\u{1d160}'] },
  { plain: '1/4', dotted: '3/8', names: ['q', 'quarter', 'crotchet', '\u{1d15f}'] },
  { plain: '1/2', dotted: '3/4', names: ['h', 'half', 'minim'] },
  { plain: '1/1', names: ['w', 'whole', 'semibreve'] },
];

/** Every letter, word and symbol for a note, as plain text has them. */
export const NOTE_NAMES: readonly string[] = NOTES.flatMap(namesOf);

const PULSES_BY_NAME: ReadonlyMap<string, Pulse | undefined> = new Map([
  ...[...PULSES, ...times(BEAT_UNIT.max, (index) => beatPulse(index + 1))].map(
    (pulse) => [pulse, pulse] as const,
  ),
  ...NOTES.flatMap(spellingsOf),
]);

function namesOf({ plain, names }: NoteNames): string[] {
  return [...names, PULSE_SYMBOLS[plain]].map((name) => name.normalize('NFKC'));
}

function spellingsOf(note: NoteNames): (readonly [string, Pulse | undefined])[] {
  const { plain, dotted } = note;
  return [...namesOf(note), plain, plain.replace('1/', '')].flatMap((name) => [
    [name, plain],
    [`${name}.`, dotted],
    [`dotted${name}`, dotted],
  ]);
}

/** Takes compact text, such as "q.", "dottedquarternote" or "3/8". */
export function pulseNamed(text: string): Pulse | undefined {
  return PULSES_BY_NAME.get(text.replace(/-|notes?/g, ''));
}

/** One side of a modulation, where a digit after the note makes it a tuplet: "e3". */
export function noteNamed(text: string): Note | undefined {
  const tuplet = TUPLETS.find((notes) => text.endsWith(String(notes)));
  const pulse = pulseNamed(tuplet ? text.slice(0, -1) : text);
  const value = PULSES.find((known) => known === pulse);
  return value && { value, tuplet };
}

import { find, findAll, numberOf, textOf, type XmlElement } from './xml';

/** Longer text is a footnote, not a direction. */
const LONGEST_WORDS = 120;
const SOUNDS_OF_TIME = [
  'tempo',
  'dacapo',
  'dalsegno',
  'segno',
  'tocoda',
  'coda',
  'fine',
  'forward-repeat',
];

/** Something that stands above the staff: what is printed, and how the file says to play it. */
export interface Direction {
  readonly at: number;
  /** How far from `at` it is printed. */
  readonly shift?: number;
  readonly words: string;
  readonly rehearsal: string;
  readonly symbol?: 'segno' | 'coda';
  readonly metronome?: XmlElement;
  readonly sound: XmlElement['attributes'];
}

/** Takes a `direction` or a lone `sound`. Undefined if it has no bearing on time. */
export function directionOf(
  element: XmlElement,
  at: number,
  division: number,
): Direction | undefined {
  const sound = element.name === 'sound' ? element : find(element, 'sound');
  const printed = findAll(element, 'direction-type').flatMap(({ children }) => children);
  if (printed.length === 0 && !SOUNDS_OF_TIME.some((name) => sound?.attributes[name])) {
    return undefined;
  }
  const named = (name: string): XmlElement[] => printed.filter((one) => one.name === name);
  const words = named('words').map(textOf).join(' ').trim();
  // An offset moves only the print, unless it says that it moves the sound too.
  const offset = find(element, 'offset');
  const heard = find(sound, 'offset') ?? (offset?.attributes.sound === 'yes' ? offset : undefined);
  const lengthOf = (one: XmlElement | undefined): number => (numberOf(one?.text) ?? 0) * division;
  return {
    at: at + lengthOf(heard),
    shift: heard ? 0 : lengthOf(offset),
    words: words.length > LONGEST_WORDS ? '' : words,
    rehearsal: named('rehearsal').map(textOf).join(' ').trim(),
    symbol: symbolAmong(printed),
    metronome: named('metronome')[0],
    sound: sound?.attributes ?? {},
  };
}

export function symbolAmong(elements: readonly XmlElement[]): Direction['symbol'] {
  return (['segno', 'coda'] as const).find((symbol) =>
    elements.some(({ name }) => name === symbol),
  );
}

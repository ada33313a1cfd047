import { isNonEmpty } from '@/lib/lists';
import { BEAT_UNIT } from '@/lib/model/limits';
import { metreOf, type Metre } from '@/lib/notation/metre';
import { Refusal, TOO_MANY_BARS } from '@/lib/score/refusal';
import { MAX_BARS, signatureLength, type Signature } from '@/lib/score/score';

import { directionOf, type Direction } from './direction';
import { find, findAll, positiveOf, textOf, type XmlElement } from './xml';

const BEATS = /^[1-9]\d{0,2}(?:\+[1-9]\d{0,2}){0,31}$/;
const MOST_FRACTIONS = 16;

/** What all the parts say in one measure of the file. */
export interface Measure {
  /** Its number as the file has it, such as "12" or "X1". */
  readonly name: string;
  readonly implicit: boolean;
  opensPage?: boolean;
  /** How far the notes reach, under each length of signature that a part has here. */
  readonly contents: { readonly signature?: Signature; length: number }[];
  hasUnreadableSignature?: boolean;
  readonly directions: Direction[];
  readonly barlines: { readonly at: number; readonly element: XmlElement }[];
  /** The notes and rests that have one. */
  readonly fermatas: { readonly at: number; readonly length: number }[];
}

interface Part {
  measuresRead: number;
  /** The length of one division, in whole notes. */
  division: number;
  signature?: Signature;
}

export interface MeasureReader {
  readonly measures: readonly Measure[];
  /** Takes a part's music for one measure, whichever of the two holds the other. */
  take(element: XmlElement, parent: XmlElement): boolean;
}

export function createMeasureReader(): MeasureReader {
  const measures: Measure[] = [];
  const parts = new Map<string | XmlElement, Part>();

  function read(music: XmlElement, partKey: string | XmlElement, { attributes }: XmlElement): void {
    const part = parts.get(partKey) ?? { measuresRead: 0, division: 1 / 4 };
    parts.set(partKey, part);
    if (part.measuresRead === MAX_BARS) throw new Refusal(TOO_MANY_BARS);
    const measure = (measures[part.measuresRead++] ??= {
      name: (attributes.text ?? attributes.number ?? '').trim(),
      implicit: attributes.implicit === 'yes',
      contents: [],
      directions: [],
      barlines: [],
      fermatas: [],
    });
    addContent(measure, readMusic(music, part, measure));
  }

  return {
    measures,
    take(element, parent) {
      if (element.name === 'measure' && parent.name === 'part') read(element, parent, element);
      if (element.name === 'part' && parent.name === 'measure') {
        read(element, element.attributes.id ?? '', parent);
      }
      return element.name === 'measure' || element.name === 'part';
    },
  };
}

function readMusic(music: XmlElement, part: Part, measure: Measure): Measure['contents'][number] {
  let [at, onset, length] = [0, 0, 0];
  let { signature } = part;

  for (const element of music.children) {
    const duration = (positiveOf(find(element, 'duration')?.text) ?? 0) * part.division;
    switch (element.name) {
      case 'note':
        if (!find(element, 'chord'))
          [onset, at] = [at, find(element, 'grace') ? at : at + duration];
        if (element.children.some((child) => find(child, 'fermata'))) {
          measure.fermatas.push({ at: onset, length: duration });
        }
        break;
      case 'forward':
        at += duration;
        break;
      case 'backup':
        at = Math.max(0, at - duration);
        break;
      case 'attributes':
        readAttributes(element, part, measure);
        // A signature that follows the notes is for the next measure.
        if (at === 0) signature = part.signature;
        break;
      case 'direction':
      case 'sound': {
        const direction = directionOf(element, at, part.division);
        if (direction) measure.directions.push(direction);
        break;
      }
      case 'barline':
        measure.barlines.push({ at, element });
        break;
      case 'print':
        measure.opensPage ||= element.attributes['new-page'] === 'yes';
    }
    length = Math.max(length, at);
  }
  return { signature, length };
}

function readAttributes(attributes: XmlElement, part: Part, measure: Measure): void {
  const divisions = positiveOf(find(attributes, 'divisions')?.text);
  if (divisions) part.division = 1 / 4 / divisions;
  const time = find(attributes, 'time');
  if (!time) return;
  const units = findAll(time, 'beat-type');
  const fractions = findAll(time, 'beats').map((beats, index) => fractionOf(beats, units[index]));
  const metres = fractions.filter((metre) => metre !== undefined).slice(0, MOST_FRACTIONS);
  const isWhole = metres.length === fractions.length;
  part.signature = isWhole && isNonEmpty(metres) ? metres : undefined;
  measure.hasUnreadableSignature ||= !isWhole;
}

function fractionOf(beats: XmlElement, beatType: XmlElement | undefined): Metre | undefined {
  const [terms, unit] = [figuresOf(beats), Number(figuresOf(beatType))];
  const isUnit = Number.isInteger(unit) && unit >= BEAT_UNIT.min && unit <= BEAT_UNIT.max;
  return isUnit && BEATS.test(terms) ? metreOf(terms.split('+').map(Number), unit) : undefined;
}

/** In "(9)3" the brackets hold another way to count. In "(3)" they hold the only one. */
function figuresOf(element: XmlElement | undefined): string {
  const text = textOf(element).replaceAll(' ', '');
  return text.replace(/^\([\d+]*\)(?=\d)|(\d)\([\d+]*\)$/, '$1').replace(/[()[\]]/g, '');
}

function addContent({ contents }: Measure, content: Measure['contents'][number]): void {
  const nominal = content.signature && signatureLength(content.signature);
  const alike = contents.find(
    ({ signature }) => (signature && signatureLength(signature)) === nominal,
  );
  if (alike) alike.length = Math.max(alike.length, content.length);
  else if (contents.length < MOST_FRACTIONS) contents.push(content);
}

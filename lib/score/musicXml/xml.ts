import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';
import { decode, Parser } from 'saxen';

import { adviceOn } from '@/lib/score/otherFormats';
import { CUT_SHORT, DAMAGED, NOT_A_SCORE, orRefuse, Refusal } from '@/lib/score/refusal';
import type { Work } from '@/lib/work';

import type { Piece } from './pieces';

/** The parser reads an unfinished tag or comment again with each piece, so none may go on for long. */
const LONGEST_WITHOUT_TAG = 2_000_000;
const NO_ATTRIBUTES = {};
const DEEPEST = 100;
const MOST_CHILDREN = 100_000;
const DECLARED_ENCODING = /^<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i;
/** The parser cuts these to 16 bits, which spoils the musical symbols. */
const LONG_REFERENCE = /&#(x[\da-fA-F]{5}|\d{5,6});/g;
const UNKNOWN_ENCODING = 'This file is in a text encoding that Aksak lacks. Export it as UTF-8.';

export interface XmlElement {
  readonly name: string;
  readonly attributes: Readonly<Partial<Record<string, string>>>;
  readonly children: XmlElement[];
  text: string;
}

/** The elements to keep. Any other is skipped with all that it holds, which is most of a score. */
export interface Vocabulary {
  readonly roots: readonly string[];
  readonly elements: readonly string[];
  readonly elementsWithAttributes: readonly string[];
  /** Cuts some of what would be skipped out of the text, which is quicker than parsing it. */
  readonly thinOut?: (text: string) => string;
}

/** Is offered each element as it closes. One that it takes is left out of the tree. */
type Take = (element: XmlElement, parent: XmlElement) => boolean;

/** Gives the root. Nothing is fetched, and entities that the file defines stay as they are written. */
export function* readXml(
  pieces: Iterable<Piece>,
  vocabulary: Vocabulary,
  take?: Take,
): Work<XmlElement> {
  const { roots, elements, elementsWithAttributes } = vocabulary;
  // Elements take their names from here, since names that are one string compare at once.
  const kept = new Map(
    [...roots, ...elements, ...elementsWithAttributes].map((name) => [
      name,
      { name, withAttributes: elementsWithAttributes.includes(name) },
    ]),
  );
  const open: XmlElement[] = [];
  let root: XmlElement | undefined;
  let current: XmlElement | undefined;
  let [skipped, sinceTag] = [0, 0];

  function openTag(name: string, attributesOf: () => Record<string, string>): void {
    sinceTag = 0;
    if (open.length + skipped > DEEPEST || (root && !current)) throw new Refusal(DAMAGED);
    if (!root && !roots.includes(name)) throw new Refusal(adviceOn(name) ?? NOT_A_SCORE);
    if (skipped > 0) return void skipped++;
    const known = kept.get(name);
    if (!known) return void skipped++;
    if (current) open.push(current);
    const attributes = known.withAttributes ? attributesOf() : NO_ATTRIBUTES;
    current = { name: known.name, attributes, children: [], text: '' };
    root ??= current;
  }

  function closeTag(): void {
    if (skipped > 0) return void skipped--;
    const closed = current;
    current = open.pop();
    if (!closed || !current || take?.(closed, current)) return;
    if (current.children.push(closed) > MOST_CHILDREN) throw new Refusal(DAMAGED);
  }

  function addText(text: string): void {
    if (skipped === 0 && current?.children.length === 0) current.text += text;
  }

  const parser = new Parser()
    .on('openTag', openTag)
    .on('closeTag', closeTag)
    .on('text', addText)
    .on('cdata', (text) => addText(text.replaceAll('&', '&amp;')))
    .on('warn', () => {
      // Within the root, a warning means that an attribute was dropped.
      if (current) throw new Refusal(DAMAGED);
    })
    .on('error', () => {
      throw new Refusal(root ? DAMAGED : NOT_A_SCORE);
    });

  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for (const { bytes, progress } of pieces) {
    const text = orRefuse(UNKNOWN_ENCODING, () => {
      decoder ??= new TextDecoder(encodingOf(bytes));
      return decoder.decode(bytes, { stream: true });
    });
    sinceTag += text.length;
    parser.write(vocabulary.thinOut?.(text) ?? text);
    if (sinceTag > LONGEST_WITHOUT_TAG) throw new Refusal(root ? DAMAGED : NOT_A_SCORE);
    if (root && !current) return root;
    yield progress;
  }
  throw new Refusal(CUT_SHORT);
}

/** As XML lays down: by the byte-order mark, by the width of the first `<`, or as declared. */
function encodingOf(opening: Uint8Array): string {
  const wide = ['utf-16be', 'utf-16le'][opening.subarray(0, 2).indexOf(0)];
  const [, declared = ''] =
    DECLARED_ENCODING.exec(isomorphicDecode(opening.subarray(0, 100))) ?? [];
  return getBOMEncoding(opening) ?? wide ?? normalizeEncoding(declared) ?? 'utf-8';
}

/** The first child of this name. */
export function find(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** Every element along a path of names. */
export function findAll(from: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (parents, name) =>
      parents.flatMap(({ children }) => children).filter((child) => child.name === name),
    [from],
  );
}

/** On one line, with `&amp;` and its kind resolved. */
export function textOf(element: XmlElement | undefined): string {
  const text = (element?.text ?? '').replace(LONG_REFERENCE, (_, code: string) =>
    String.fromCodePoint(Number(`0${code}`)),
  );
  return decode(text).replace(/\s+/g, ' ').trim();
}

export function numberOf(text: string | undefined): number | undefined {
  const number = Number.parseFloat(text ?? '');
  return Number.isFinite(number) ? number : undefined;
}

export function positiveOf(text: string | undefined): number | undefined {
  const number = numberOf(text) ?? 0;
  return number > 0 ? number : undefined;
}

import { times } from '@/lib/lists';
import { PASSES } from '@/lib/model/limits';
import { isLess, signatureLength, SLIVER, type ScoreBar } from '@/lib/score/score';

import { symbolAmong, type Direction } from './direction';
import type { Measure } from './measures';
import { find, numberOf, textOf, type XmlElement } from './xml';

/** Programs round the lengths of tuplets, so that a measure can miss its length by this much. */
const TUPLET_ERROR = 1 / 500;
const SHORTEST_NOTE = 1 / 64;
const MOST_CUTS = 8;

/** A bar as it stands on the page, before its words and numbers are made sense of. */
export interface PrintedBar
  extends
    Pick<Measure, 'name' | 'implicit' | 'opensPage' | 'hasUnreadableSignature' | 'fermatas'>,
    Pick<ScoreBar, 'signature' | 'length'> {
  readonly directions: Direction[];
  opensRepeat?: boolean;
  closesRepeat?: ScoreBar['closesRepeat'];
  opensEnding?: readonly number[];
  /** An open bracket has no hook at its end. */
  closesEnding?: 'hooked' | 'open';
  /** It ends with a thin line and a thick one. */
  final?: boolean;
  /** It ends with any kind of double line. */
  double?: boolean;
}

export function layOut(measures: readonly Measure[]): PrintedBar[] {
  const pieces = measures.flatMap(splitAtRepeats);
  const bars = pieces.map(({ bar }) => bar);
  pieces.forEach(({ bar, barlines }, index) => {
    const [previous = bar, next = bar] = [bars[index - 1], bars[index + 1]];
    for (const { at, element } of barlines) {
      const { location = 'right' } = element.attributes;
      if (location === 'middle' && at > 0) continue;
      readEnd(element, location === 'right' ? bar : previous);
      readStart(element, location === 'right' && at > 0 ? next : bar);
      readEnding(find(element, 'ending'), bar);
    }
    bar.opensRepeat ||= bar.directions.some(({ sound }) => sound['forward-repeat']);
  });
  return bars;
}

/** Where parts differ in signature, the first whose notes fill its own sets the bar. */
function shapeOf({ contents }: Measure): Pick<ScoreBar, 'signature' | 'length'> {
  const shapes = contents.map(({ signature, length }) => {
    const full = signature ? signatureLength(signature) : 1;
    const fills = length === 0 || Math.abs(length - full) < SLIVER;
    const round = Math.max(1, Math.round(length / SHORTEST_NOTE)) * SHORTEST_NOTE;
    const real = Math.abs(length - round) < TUPLET_ERROR ? round : length;
    const rank = Number(!!signature) + 2 * Number(length > 0) + Number(!!signature && fills);
    return { signature, length: fills ? full : real, rank };
  });
  const { signature, length } = shapes.reduce((best, one) => (one.rank > best.rank ? one : best));
  return { signature, length };
}

/** Each repeat sign within a measure begins another bar. */
function splitAtRepeats(measure: Measure): { bar: PrintedBar; barlines: Measure['barlines'] }[] {
  const { signature, length } = shapeOf(measure);
  const { name, implicit, opensPage, hasUnreadableSignature } = measure;
  const cuts = measure.barlines
    .filter(({ element }) => element.attributes.location === 'middle' && find(element, 'repeat'))
    .map(({ at }) => at)
    .sort((one, other) => one - other)
    .filter((at, index, all) => isLess(all[index - 1] ?? 0, at) && isLess(at, length))
    .slice(0, MOST_CUTS);

  return [0, ...cuts].map((start, index) => {
    const within = <T extends { readonly at: number }>(things: readonly T[]): T[] =>
      things
        .filter(({ at }) => cuts.filter((cut) => !isLess(at, cut)).length === index)
        .map((thing) => ({ ...thing, at: thing.at - start }));
    const bar = {
      name,
      implicit: implicit || start > 0,
      opensPage: opensPage && start === 0,
      hasUnreadableSignature,
      signature,
      length: (cuts[index] ?? length) - start,
      directions: within(measure.directions),
      fermatas: within(measure.fermatas),
    };
    return { bar, barlines: within(measure.barlines) };
  });
}

/** What a bar line says of the bar before it. */
function readEnd(barline: XmlElement, bar: PrintedBar): void {
  const repeat = find(barline, 'repeat')?.attributes;
  if (repeat?.direction === 'backward') {
    const plays = numberOf(repeat.times) ?? bar.closesRepeat?.plays;
    bar.closesRepeat = { plays, afterJump: repeat['after-jump'] === 'yes' };
  }
  const style = textOf(find(barline, 'bar-style'));
  bar.final ||= style === 'light-heavy';
  bar.double ||= /^(?:light|heavy)-/.test(style) || !!repeat;
  if (find(barline, 'fermata')) bar.fermatas.push({ at: bar.length - SLIVER, length: SLIVER });
}

/** What a bar line says of the bar after it. */
function readStart(barline: XmlElement, bar: PrintedBar): void {
  bar.opensRepeat ||= find(barline, 'repeat')?.attributes.direction === 'forward';
  const { segno, coda } = barline.attributes;
  const symbol = symbolAmong(barline.children);
  if (segno || coda || symbol) {
    bar.directions.push({ at: 0, words: '', rehearsal: '', symbol, sound: { segno, coda } });
  }
}

function readEnding(ending: XmlElement | undefined, bar: PrintedBar): void {
  if (!ending) return;
  const { type, number } = ending.attributes;
  if (type === 'start') bar.opensEnding ??= passesIn(number) ?? passesIn(textOf(ending));
  else bar.closesEnding = type === 'stop' ? 'hooked' : 'open';
}

/** Reads "1, 2" and "1.–3.". Undefined if the text names no pass. */
export function passesIn(text: string = ''): number[] | undefined {
  const ranges = [...text.slice(0, 4 * PASSES.max).matchAll(/(\d+)(?:\.? ?[-–] ?(\d+))?/g)];
  const passes = times(PASSES.max, (index) => index + 1).filter((pass) =>
    ranges.some(([, from, to = from]) => Number(from) <= pass && pass <= Number(to)),
  );
  return passes.length > 0 ? passes : undefined;
}

/** For each bar, the passes of the ending that it lies in. */
export function endingsOf(bars: readonly PrintedBar[]): ScoreBar['ending'][] {
  const endings = bars.map((): ScoreBar['ending'] => undefined);
  bars.forEach(({ opensEnding }, first) => {
    if (!opensEnding) return;
    let next = first + 1;
    while (next < bars.length && !bars[next]?.opensEnding && !bars[next]?.opensRepeat) next++;
    const length = endingLength(bars.slice(first, next), !!bars[next]?.opensEnding);
    endings.fill(opensEnding, first, first + length);
  });
  return endings;
}

/** The bracket of a long ending that leads back is often drawn over its opening bars only. */
function endingLength(reach: readonly PrintedBar[], endingFollows: boolean): number {
  const toRepeat = reach.findIndex(({ closesRepeat }) => closesRepeat) + 1;
  const drawn = reach.findIndex(({ closesEnding }) => closesEnding) + 1;
  const meetsNext = endingFollows && toRepeat === reach.length;
  const isOpenFirst =
    reach[0]?.opensEnding?.includes(1) && reach[drawn - 1]?.closesEnding !== 'hooked';
  const leadsBack = toRepeat > 0 && (toRepeat <= drawn || meetsNext || isOpenFirst);
  return leadsBack ? toRepeat : Math.max(drawn, 1);
}

import { isNonEmpty, mapEach, times, type NonEmpty } from '@/lib/lists';
import { plainBeat } from '@/lib/model/beat';
import { accentsOfGroups, type Grid } from '@/lib/model/grid';
import { splitBar } from '@/lib/model/groups';
import { BEAT_UNIT, BEATS } from '@/lib/model/limits';
import { clamp, sum } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';

import { compact, plainText, quoted } from './spelling';

/** A time signature. One without grouping, such as 7/8, is a single group. */
export interface Metre {
  readonly groups: readonly number[];
  readonly unit: number;
}

const SIGNATURE = /^(?:([\d+]+)|\(([\d+]+)\))(?:\/(\d*))?$/;
/** "7/8(2+2+3)" or "7/8 2-2-3", as a score prints the grouping beside the signature. */
const GROUPED_AFTERWARDS = /^(\d+)(\/\d+)?(?:\((\d+(?:[+,. -]\d+)+)\)| (\d+(?:[+-]\d+)+))$/;
/** The + after a beat unit or its grouping, as in 3/8+2/4. */
const BETWEEN_METRES = /\+(?<=(?:\/\d+|\))\+)/;
const COMPOUND = /^(?:6|9|12)\/(?:8|16)$/;

const LONGEST_METRE = 200;
/** The longest tāla has this many beats. More in one group is a slip, such as 223 for 2+2+3. */
const LARGEST_GROUP = 128;
const ADVICE = 'write 7/8 or 2+2+3/8';

/** Reads the metre of one grid. A bare `7` or `2+2+3` keeps `currentUnit`. */
export function readMetre(text: string, currentUnit: number): Result<Metre> {
  const metres = readMetres(text, currentUnit);
  if (!metres.ok) return metres;
  const [metre, ...others] = metres.value;
  if (others.length === 0 && sum(metre.groups) <= BEATS.max) return success(metre);
  const limit = others.length > 0 ? 'one beat unit' : `${BEATS.max} beats`;
  return failure(
    `${quoted(text)} has more than the ${limit} that a grid holds; ` +
      'type it into a sequence, whose bars have no such limit.',
  );
}

/** Reads one bar of any length. A bare `7` or `2+2+3` keeps `currentUnit`. */
export function readBar(text: string, currentUnit: number): Result<NonEmpty<Grid>> {
  const metres = readMetres(text, currentUnit);
  return metres.ok ? success(metreGrids(metres.value)) : metres;
}

function readMetres(text: string, currentUnit: number): Result<NonEmpty<Metre>> {
  if (text.length > LONGEST_METRE) return failure(`That is too long for a metre; ${ADVICE}.`);
  // Phone keyboards turn two spaces into a full stop.
  const written = compact(plainText(text.replace(/\s/g, ' ')).text).replace(/\.$/, '');
  if (written === '') return failure(`The metre is blank; ${ADVICE}.`);
  const metres = parseMetres(written, currentUnit);
  return metres.ok ? metres : failure(`${quoted(text)} ${metres.problem}.`);
}

/**
 * Takes the compact text of one bar, and gives a metre for each change of beat unit in it. A
 * problem is worded to follow a quotation of the text.
 */
export function parseMetres(text: string, impliedUnit?: number): Result<NonEmpty<Metre>> {
  if (text.length > LONGEST_METRE) return failure(`is too long for a metre; ${ADVICE}`);
  const terms = text
    .replace(/(?<![^+])c(?![^(+])/g, '4/4')
    .replace(/(?<![^+])¢(?![^(+])/g, '2/2')
    .split(BETWEEN_METRES);
  const metres: Metre[] = [];
  for (const term of terms) {
    const metre = parseMetre(term, terms.length === 1 ? impliedUnit : undefined);
    if (!metre.ok) return metre;
    const { groups, unit } = metre.value;
    const before = metres.at(-1)?.unit === unit ? metres.pop() : undefined;
    metres.push({ groups: [...(before?.groups ?? []), ...groups], unit });
  }
  return isNonEmpty(metres) ? success(metres) : failure(`is not a metre; ${ADVICE}`);
}

function parseMetre(text: string, impliedUnit?: number): Result<Metre> {
  const [, beats, overUnit = '', bracketed, bare] = GROUPED_AFTERWARDS.exec(text) ?? [];
  const grouping = (bracketed ?? bare)?.replace(/\D/g, '+');
  if (grouping === undefined) return parseSignature(text, impliedUnit);
  const metre = parseSignature(grouping + overUnit, impliedUnit);
  return metre.ok && sum(metre.value.groups) !== Number(beats)
    ? failure('needs groups that add up to its beats, as in 7/8 (2+2+3)')
    : metre;
}

function parseSignature(text: string, impliedUnit?: number): Result<Metre> {
  const [, bare, bracketed, writtenUnit] = SIGNATURE.exec(text) ?? [];
  const terms = (bare ?? bracketed)?.split('+');
  if (!terms) return failure(`is not a metre; ${ADVICE}`);
  if (terms.includes('')) return failure('needs a number on each side of +, as in 2+3/8');

  const groups = terms.map(Number);
  if (groups.includes(0)) {
    return failure('counts 0 beats; a bar or group needs at least 1, as in 1/4 or 2+1/8');
  }
  const unit = Number(writtenUnit ?? impliedUnit);
  if (unit !== clamp(unit, BEAT_UNIT)) {
    return failure(`needs a beat unit from ${BEAT_UNIT.min} to ${BEAT_UNIT.max}, as in 7/8`);
  }
  if (groups.some((size) => size > LARGEST_GROUP)) {
    const digits = terms.join('');
    const meant = /^[1-9]{1,12}$/.test(digits) ? `${[...digits].join('+')}/${unit}` : '2+2+3/8';
    return failure(`has more than ${LARGEST_GROUP} beats in one group; for groups, write ${meant}`);
  }
  return success(bare ? metreOf(groups, unit) : { groups, unit });
}

/** A time signature as musicians feel it: 6, 9 or 12 eighths or sixteenths go in threes. */
export function metreOf(terms: readonly number[], unit: number): Metre {
  const written = { groups: terms, unit };
  return COMPOUND.test(metreText(written))
    ? { groups: times(sum(terms) / 3, () => 3), unit }
    : written;
}

/** A bar of any length, with one downbeat and no stress where a group had to be cut. */
export function metreGrids(metres: NonEmpty<Metre>): NonEmpty<Grid> {
  const beats = accentsOfGroups(metres.flatMap(({ groups }) => groups)).map(plainBeat);
  let end = 0;
  const [first, ...others] = mapEach(metres, (metre) =>
    mapEach(splitBar(metre.groups), (groups): Grid => {
      const start = end;
      end += sum(groups);
      return { beatUnit: metre.unit, groups, beats: beats.slice(start, end) };
    }),
  );
  return [...first, ...others.flat()];
}

/** "7/8", "2+2+3/8" */
export function metreText({ groups, unit }: Metre): string {
  return `${groups.join('+')}/${unit}`;
}

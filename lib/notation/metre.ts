import type { NonEmpty } from '@/lib/lists';
import type { Grid } from '@/lib/model/grid';
import { BEAT_UNIT, BEATS } from '@/lib/model/limits';
import { clamp, sum } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';

import { compact, quoted, tidyLine } from './spelling';
import { barGrids } from './splitBar';

/** A time signature. One without grouping, such as 7/8, is a single group. */
export interface Metre {
  readonly groups: readonly number[];
  readonly unit: number;
}

const METRE = /^(?:([\d+]+)|\(([\d+]+)\))(?:\/(\d*))?$/;
/** "7/8(2+2+3)", as a score prints the grouping beside the signature. */
const GROUPED_AFTERWARDS = /^(\d+)(\/\d+)?\((\d+\+[\d+]*)\)$/;
const LONGEST_METRE = 200;
const ADVICE = 'write 7/8 or 2+2+3/8';

/** Reads the metre of one grid. A bare `7` or `2+2+3` keeps `currentUnit`. */
export function readMetre(text: string, currentUnit: number): Result<Metre> {
  if (text.length > LONGEST_METRE) return failure(`That is too long for a metre; ${ADVICE}.`);
  const entry = tidyLine(text);
  if (entry === '') return failure(`The metre is blank; ${ADVICE}.`);

  const metre = parseMetre(compact(entry), currentUnit);
  if (!metre.ok) return failure(`${quoted(entry)} ${metre.problem}.`);
  if (sum(metre.value.groups) > BEATS.max) {
    return failure(
      `${quoted(entry)} has more than the ${BEATS.max} beats that a grid holds; ` +
        'type it into a sequence, which links grids into one long bar.',
    );
  }
  return metre;
}

/** Reads one bar of any length. A bare `7` or `2+2+3` keeps `currentUnit`. */
export function readBar(text: string, currentUnit: number): Result<NonEmpty<Grid>> {
  const entry = tidyLine(text);
  const metre = parseMetre(compact(entry), currentUnit);
  if (!metre.ok) return failure(`${quoted(entry)} ${metre.problem}.`);
  return success(barGrids(metre.value.groups, metre.value.unit));
}

/** Takes compact text of any number of beats. A problem is worded to follow a quotation of it. */
export function parseMetre(text: string, impliedUnit?: number): Result<Metre> {
  const [, beats, overUnit = '', grouping] = GROUPED_AFTERWARDS.exec(text) ?? [];
  if (grouping === undefined) return parseSignature(text, impliedUnit);
  const metre = parseSignature(grouping + overUnit, impliedUnit);
  return metre.ok && sum(metre.value.groups) !== Number(beats)
    ? failure('needs groups that add up to its beats, as in 7/8 (2+2+3)')
    : metre;
}

function parseSignature(text: string, impliedUnit?: number): Result<Metre> {
  const [, bare, bracketed, writtenUnit] = METRE.exec(text) ?? [];
  const terms = (bare ?? bracketed)?.split('+');
  if (!terms) return failure(`is not a metre; ${ADVICE}`);
  if (terms.includes('')) return failure('needs a number on each side of +, as in 2+3/8');

  const groups = terms.map(Number);
  if (groups.includes(0)) {
    return failure('counts 0 beats; a bar or group needs at least 1, as in 1/4 or 2+1/8');
  }
  const unit = Number(writtenUnit ?? impliedUnit);
  if (unit !== clamp(unit, BEAT_UNIT)) return failure('needs a beat unit from 1 to 64, as in 7/8');
  if (groups.some((size) => size > 128)) return failure('has too many beats; write 2+2+3/8');
  return success({ groups, unit });
}

/** "7/8", "2+2+3/8" */
export function metreText({ groups, unit }: Metre): string {
  return `${groups.join('+')}/${unit}`;
}

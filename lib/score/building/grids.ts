import { isNonEmpty, times, type NonEmpty } from '@/lib/lists';
import { plainBeat, withHold, type Accent } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import { BEAT_UNIT } from '@/lib/model/limits';
import { metreGrids } from '@/lib/notation/metre';
import { splitBar } from '@/lib/model/groups';
import { sum } from '@/lib/numbers';
import { isLess, isSame, SLIVER, type ScoreBar, type Signature } from '@/lib/score/score';

const FERMATA_HOLD = 2;
const MOST_BEATS = 1000;
const UNITS = times(BEAT_UNIT.max, (index) => index + 1);

export type BarShape = Pick<ScoreBar, 'signature' | 'length' | 'upbeat' | 'fermatas'>;

/** A beat before it has a grid. */
interface LooseBeat {
  readonly unit: number;
  readonly accent: Accent;
  readonly opensGroup: boolean;
  readonly held?: boolean;
}

/** The beats of the signature, cut or carried on to the bar's real length. Undefined if too many. */
export function gridsOfBar(shape: BarShape): NonEmpty<Grid> | undefined {
  const { length, signature = unmeasured(length), upbeat = false, fermatas = [] } = shape;
  const beats = filled(metreGrids(signature).flatMap(looseBeats), length, upbeat);
  const grids = inGrids(withFermatas(beats, fermatas));
  return isNonEmpty(grids) && beats.length < MOST_BEATS ? grids : undefined;
}

/** What music without a signature is counted in. */
export function unmeasured(length: number): Signature {
  const unit = [4, 8, 16].find((known) => isWhole(length * known)) ?? 4;
  return [{ groups: [1], unit }];
}

function looseBeats({ beatUnit: unit, groups, beats }: Grid): LooseBeat[] {
  const opening = groups.flatMap((size) => times(size, (index) => index === 0));
  return beats.map(({ accent }, index) => ({ unit, accent, opensGroup: !!opening[index] }));
}

/** An upbeat is filled from its end. A cadenza goes round again, without a second downbeat. */
function filled(full: readonly LooseBeat[], length: number, upbeat: boolean): LooseBeat[] {
  const isGrouped = full.some(({ accent }) => accent === 'none');
  const waiting = upbeat ? [...full].reverse() : [...full];
  const pieces: LooseBeat[][] = [];
  let left = length;
  for (const beat of waiting) {
    const fits = !isLess(left, 1 / beat.unit);
    pieces.push(fits ? [beat] : partOfBeat(left, upbeat ? 'none' : beat.accent));
    left -= 1 / beat.unit;
    if (left < SLIVER || pieces.length === MOST_BEATS) break;
    waiting.push(
      beat.accent === 'strong' ? { ...beat, accent: 'normal', opensGroup: isGrouped } : beat,
    );
  }
  return (upbeat ? pieces.reverse() : pieces).flat();
}

/** One click, and silent beats to make up its length. */
function partOfBeat(length: number, accent: Accent): LooseBeat[] {
  const unit = UNITS.find((known) => isWhole(length * known)) ?? BEAT_UNIT.max;
  return times(Math.max(1, Math.round(length * unit)), (index) => ({
    unit,
    accent: index === 0 ? accent : 'muted',
    opensGroup: index === 0,
  }));
}

function isWhole(count: number): boolean {
  return count > 0.5 && isSame(count, Math.round(count));
}

function withFermatas(beats: readonly LooseBeat[], fermatas: readonly number[]): LooseBeat[] {
  let end = 0;
  return beats.map((beat, index) => {
    const start = end;
    end = index === beats.length - 1 ? Infinity : end + 1 / beat.unit;
    return { ...beat, held: fermatas.some((at) => !isLess(at, start) && isLess(at, end)) };
  });
}

function inGrids(loose: readonly LooseBeat[]): Grid[] {
  const runs: { readonly unit: number; readonly groups: number[] }[] = [];
  for (const { unit, opensGroup } of loose) {
    const run = runs.at(-1);
    if (run?.unit !== unit) runs.push({ unit, groups: [1] });
    else run.groups.push(opensGroup ? 1 : (run.groups.pop() ?? 0) + 1);
  }
  const beats = loose.map(({ accent, held }) =>
    held ? withHold(plainBeat(accent), FERMATA_HOLD) : plainBeat(accent),
  );
  return runs.flatMap(({ unit, groups }) =>
    splitBar(groups).map((part) => ({
      beatUnit: unit,
      groups: part,
      beats: beats.splice(0, sum(part)),
    })),
  );
}

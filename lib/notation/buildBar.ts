import { resize } from '@/lib/lists';
import type { Accent, Beat } from '@/lib/model/beat';
import { newPattern, type Pattern } from '@/lib/model/pattern';
import { accentsOfGroups } from '@/lib/model/gridEdits';
import type { Mint } from '@/lib/model/record';
import { newStep, type Step } from '@/lib/model/sequence';
import { sum } from '@/lib/numbers';

import type { BarParts } from './splitBar';

/** A bar of any length, before it is laid out on grids. */
interface WholeBar extends Pick<Pattern, 'name' | 'beatUnit' | 'baseBpm' | 'pulse' | 'layers'> {
  readonly beats: readonly Beat[];
  readonly parts: BarParts;
}

/** A bar without grouping is accented like a new grid: strong, and then normal. */
export function barAccents(groups: readonly number[]): Accent[] {
  return groups.length > 1
    ? accentsOfGroups(groups)
    : resize<Accent>(['strong'], sum(groups), () => 'normal');
}

/** "Sedi Donka (2 of 3)". A bar in one part keeps its name. */
export function partName(name: string, part: number, partCount: number): string {
  return partCount > 1 ? `${name} (${part} of ${partCount})` : name;
}

/** A pattern for each part. */
export function barPatterns({ name, beats, parts, ...fields }: WholeBar, mint: Mint): Pattern[] {
  let end = 0;
  return parts.map((groups, index) => {
    const start = end;
    end += sum(groups);
    return {
      ...newPattern(mint, fields.baseBpm),
      ...fields,
      name: partName(name, index + 1, parts.length),
      beats: beats.slice(start, end),
      groups: groups.length > 1 ? [...groups] : undefined,
    };
  });
}

/** Steps that play `parts` as one bar. */
export function barSteps(parts: readonly Pattern[], repeats: number, mint: Mint): Step[] {
  return parts.map((part, index) => ({
    ...newStep(mint, part.id),
    repeats,
    continues: index > 0 || undefined,
  }));
}

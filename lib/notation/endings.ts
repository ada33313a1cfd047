import { times } from '@/lib/lists';
import { PASSES } from '@/lib/model/limits';
import type { Section } from '@/lib/model/sequence';
import { failure, success, type Result } from '@/lib/result';

import type { Sign } from './rows';

const FOR_THREE = '|: 4/4 |1,2 3/4 :|3 5/4';

/** "1", "1,3" or "1-3" */
export function passesOf({ text }: Sign): number[] {
  return (text.match(/\d+(?:\.?-\d+)?/g) ?? []).flatMap((range) => {
    const [from = 0, to = from] = range.split('-').map(Number);
    return times(Math.abs(to - from) + 1, (index) => Math.min(from, to) + index);
  });
}

/**
 * How often a repeat plays, by its count and the passes of each of its endings. A problem is worded
 * to follow a quotation of the repeat.
 */
export function playsOf(
  count: Sign['plays'],
  endings: readonly (readonly number[])[],
): Result<Section['plays']> {
  if (endings.length === 0) return success(count ?? 2);
  const passes = endings.flat().sort((one, other) => one - other);
  if (passes.some((pass, index) => pass !== index + 1)) {
    return failure(`needs one ending for each pass, counted from 1, as in ${FOR_THREE}`);
  }
  // A lone first ending leads back for one more pass, which leaves it out.
  const plays = endings.length === 1 ? Math.min(passes.length + 1, PASSES.max) : passes.length;
  if (typeof count !== 'number' || count === plays) return success(count ?? plays);
  return failure(`has endings for ${plays} passes, but a count of ${count}; write ${FOR_THREE}`);
}

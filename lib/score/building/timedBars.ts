import { lastOf, mapEach, type NonEmpty } from '@/lib/lists';
import { BEAT_UNIT, BPM } from '@/lib/model/limits';
import type { ScoreBar, ScoreTempo, TempoChange } from '@/lib/score/score';

import { unmeasured } from './grids';

/** In quarters a minute: the highest tempo, counted in whole notes. */
const FASTEST = 4 * BPM.max;

/** A bar that can be played wherever a jump leads to it, since it opens with its tempo. */
export interface TimedBar extends ScoreBar {
  readonly tempos: NonEmpty<TempoChange>;
}

/** `assumed` is the tempo until the first that the bars give. */
export function timedBars(bars: readonly ScoreBar[], assumed: ScoreTempo): TimedBar[] {
  let inForce = assumed;
  return bars.map((bar) => {
    const { quartersPerMinute, pulse } = bar.tempos[0]?.at === 0 ? bar.tempos[0] : inForce;
    const tempos: TimedBar['tempos'] = [
      { quartersPerMinute, pulse, at: 0 },
      ...bar.tempos.filter(({ at }) => at > 0),
    ];
    inForce = lastOf(tempos);
    return countable({ ...bar, tempos });
  });
}

/** A bar that is too fast for any note to count sounds the same in shorter notes at a lower tempo. */
function countable(bar: TimedBar): TimedBar {
  if (bar.tempos.every(({ quartersPerMinute }) => quartersPerMinute <= FASTEST)) return bar;
  const { length, signature = unmeasured(length), tempos, fermatas, omissions = [] } = bar;
  if (signature.some(({ unit }) => 2 * unit > BEAT_UNIT.max)) return bar;
  return countable({
    ...bar,
    length: length / 2,
    signature: mapEach(signature, ({ groups, unit }) => ({ groups, unit: 2 * unit })),
    tempos: mapEach(tempos, ({ at, quartersPerMinute, pulse }) => ({
      at: at / 2,
      quartersPerMinute: quartersPerMinute / 2,
      pulse,
    })),
    fermatas: fermatas?.map((at) => at / 2),
    omissions: [...omissions, { what: 'the tempo', why: 'tooFast' }],
  });
}

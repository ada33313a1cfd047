import { isEqual } from '@/lib/equality';
import { updateAt } from '@/lib/lists';
import type { ScoreBar } from '@/lib/score/score';

import type { PrintedBar } from './layout';
import { says } from './signs';
import { tempoWordIn, TRIO } from './words';

/** So much music in another metre and tempo is a movement, not an introduction. */
const BARS_OF_A_MOVEMENT = 100;

/** Adds what a player understands, though the file does not say it. */
export function withWhatIsImplied(bars: ScoreBar[], printed: readonly PrintedBar[]): ScoreBar[] {
  return withOwnDaCapo(withFineBeforeTrio(withPickupInTempo(bars), printed), printed);
}

/** The opening tempo can stand over the first full bar. */
function withPickupInTempo(bars: ScoreBar[]): ScoreBar[] {
  const [pickup, first] = bars;
  const opening = pickup?.tempos[0] ?? first?.tempos.find(({ at }) => at === 0);
  if (!pickup?.upbeat || !opening) return bars;
  return updateAt(bars, 0, () => ({
    ...pickup,
    tempos: [{ ...opening, at: 0 }, ...pickup.tempos.slice(1)],
  }));
}

/** After "Menuetto D.C." the music ends where the trio began, whether or not it says Fine. */
function withFineBeforeTrio(bars: ScoreBar[], printed: readonly PrintedBar[]): ScoreBar[] {
  if (bars.some(({ fine, toCoda }) => fine ?? toCoda)) return bars;
  const heading = printed.findIndex((bar) => says(bar, TRIO));
  const trio = bars[heading - 1]?.upbeat ? heading - 1 : heading;
  return updateAt(bars, trio - 1, (bar) => ({ ...bar, fine: true }));
}

/** Some files run their movements together. A minuet's D.C. must not lead back to the first. */
function withOwnDaCapo(bars: ScoreBar[], printed: readonly PrintedBar[]): ScoreBar[] {
  const fine = bars.findIndex((bar) => bar.fine);
  const start = printed
    .slice(0, fine + 1)
    .findLastIndex(
      ({ signature, directions }, index) =>
        directions.some(({ words, sound }) => sound.tempo ?? tempoWordIn(words)) &&
        !isEqual(signature, printed[index - 1]?.signature),
    );
  if (start < BARS_OF_A_MOVEMENT) return bars;
  return bars.map((bar, index) =>
    bar.jump && index > start ? { ...bar, jump: { ...bar.jump, top: start } } : bar,
  );
}

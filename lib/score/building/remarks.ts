import type { Omission, ScoreBar } from '@/lib/score/score';
import { capitalised, listed } from '@/lib/text/labels';

const MOST_BARS_LISTED = 40;

/** How each sentence goes on after "has" or "have". */
const REASONS: Readonly<Record<Omission['why'], string>> = {
  noTempo: 'no tempo in the file, so those bars play steadily.',
  somePasses: 'a limit to some passes, but holds here on all.',
  tooFast: 'no note long enough to count it, so those bars are written in shorter notes.',
  leadsNowhere: 'no matching sign in the file, so the music plays straight on.',
  neverReached: 'no repeat or jump that leads to it, so it is left out.',
  unreadable: 'figures that no grid can hold, so those bars are counted by their notes.',
};

/** A sentence for each reason: "“rit.” at bars 62 and 171 has no tempo in the file, so …" */
export function remarksOn(
  bars: readonly ScoreBar[],
  further: readonly (readonly Omission[])[],
): string[] {
  let number = 1;
  const all = bars.flatMap((bar, index) => {
    number = bar.number ?? number;
    return [...(bar.omissions ?? []), ...(further[index] ?? [])].map((one) => ({ ...one, number }));
  });
  return Object.entries(REASONS).flatMap(([reason, rest]) => {
    const places = new Map<string, Set<number>>();
    for (const { what, why, number: bar } of all) {
      if (why === reason) places.set(what, (places.get(what) ?? new Set<number>()).add(bar));
    }
    const things = [...places].map(([what, numbers]) => `${what} at ${barsLabel([...numbers])}`);
    if (things.length === 0) return [];
    return `${capitalised(listed(things, Infinity, ', and '))} ${things.length > 1 ? 'have' : 'has'} ${rest}`;
  });
}

function barsLabel(numbers: readonly number[]): string {
  return `${numbers.length > 1 ? 'bars' : 'bar'} ${listed(numbers.map(String), MOST_BARS_LISTED)}`;
}

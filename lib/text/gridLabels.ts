import type { BeatCell } from '@/lib/model/cells';
import { signatureOf, type Grid } from '@/lib/model/grid';
import { beatsIn } from '@/lib/model/step';
import { roundTo } from '@/lib/numbers';
import { feelsOf, type Feel } from '@/lib/timing/feel';

import { counted, joinedByDots } from './labels';

export const FEEL_NAMES: Readonly<Record<Feel, string>> = {
  swing: 'Swing',
  lilt: 'Lilt',
  longBeat: 'Long beat',
};

const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';
/** By the initials of its kriyas: a laghu, a drutam or an anudrutam. */
const ANGA = /c(f{2,8}|w)?/g;

/** A tāla is kept by the hand, and has no note value. */
export function isTala(bar: readonly Grid[]): boolean {
  return bar.some(({ beats }) => beats.some(({ kriya }) => kriya));
}

/** "7/8", "3/8+2/4", or "8 beats" for a tāla. */
export function metreLabel(bar: readonly Grid[]): string {
  return isTala(bar) ? counted(beatsIn(bar), 'beat') : bar.map(signatureOf).join('+');
}

/** "2+2+3", or the angas of a sūlādi tāla, "I₄ O O". Nothing for a bar without groups. */
export function groupingLabel(bar: readonly Grid[]): string | undefined {
  const groups = bar.flatMap((grid) => grid.groups);
  return angasLabel(bar) ?? (groups.length > 1 ? groups.join('+') : undefined);
}

/** Read from the kriyas, so that it stays true however they are edited. */
function angasLabel(bar: readonly Grid[]): string | undefined {
  const hands = bar.flatMap(({ beats }) => beats.map(({ kriya }) => kriya?.charAt(0))).join('');
  const angas = hands.match(ANGA) ?? [];
  if (!hands.includes('f') || angas.join('') !== hands) return undefined;
  return angas
    .map(({ length }) => (length > 2 ? `I${SUBSCRIPTS.charAt(length)}` : length > 1 ? 'O' : 'U'))
    .join(' ');
}

/** "5:3 · Divided again". Nothing for a beat that is simply subdivided. */
export function tupletLabel({ beat, span }: BeatCell): string | undefined {
  const ratio = span > 1 && `${beat.subdivisions}:${span}`;
  return joinedByDots(ratio, beat.splits && 'Divided again') || undefined;
}

/** "67%", "1.4" */
export function feelAmount(feel: Feel, amount: number): string {
  return feel === 'longBeat' ? String(roundTo(amount, 2)) : `${Math.round(amount)}%`;
}

/** "Swing 67% · Long beat 1.4". Nothing for a bar that plays evenly. */
export function feelLabel(grid: Grid): string | undefined {
  const heard = feelsOf(grid).map((feel) => {
    const amount = grid[feel];
    return amount !== undefined && `${FEEL_NAMES[feel]} ${feelAmount(feel, amount)}`;
  });
  return joinedByDots(...heard) || undefined;
}

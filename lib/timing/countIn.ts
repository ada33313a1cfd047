import { mapEach } from '@/lib/lists';
import type { Accent, Beat } from '@/lib/model/beat';
import { LINEAR } from '@/lib/model/curve';

import type { Bar } from './bar';
import { rampOf } from './curves';
import { beatTempo } from './stepTempo';

/** One click gives no tempo, so a bar of one beat is counted in twice. */
export function countInLength({ grids }: Bar, barsWanted: number): number {
  const oneClick = barsWanted === 1 && grids.length === 1 && grids[0].pattern.beats.length === 1;
  return oneClick ? 2 : barsWanted;
}

/** The bare metre of `bar`, at its starting tempo. */
export function asCountIn(bar: Bar, barsLeft: number): Bar {
  if (barsLeft === 0) return bar;
  const [opening] = bar.grids;
  const tempo = beatTempo(opening, 0);
  const grids = mapEach(bar.grids, (grid) => {
    const beats = grid.pattern.beats.map(({ id }, index) =>
      plainBeat(id, grid === opening && index === 0 ? 'strong' : 'normal'),
    );
    const pattern = { ...grid.pattern, beats, layers: undefined };
    return { ...grid, pattern, ramp: rampOf(tempo, tempo, LINEAR) };
  });
  return { ...bar, grids, countIn: barsLeft, silent: false };
}

function plainBeat(id: string, accent: Accent): Beat {
  return { id, accent, subdivisions: 1, subAccents: [accent] };
}

import { mapEach, times } from '@/lib/lists';
import { plainBeat, withSubdivisions } from '@/lib/model/beat';
import { plainGrid, type Grid } from '@/lib/model/grid';
import { withoutDownbeat } from '@/lib/model/gridEdits';
import { newLayer } from '@/lib/model/layer';
import type { BarParts } from '@/lib/model/groups';
import { sum } from '@/lib/numbers';
import { counted } from '@/lib/text/labels';
import { TRIPLET_SWING } from '@/lib/timing/feel';

import type { Preset } from './preset';
import { ADI, suladiPreset, talaPreset } from './tala';

type Pace = Pick<Preset, 'bpm' | 'pulse'> & Pick<Grid, 'beatUnit'>;

interface Tradition {
  readonly tradition: string;
  readonly presets: readonly Preset[];
}

/** Counted in eighths, since the sixteenths of a fast dance pass the highest BPM. */
const BALKAN: Pace = { beatUnit: 16, pulse: '1/8', bpm: 140 };
const TURKISH: Pace = { beatUnit: 8, pulse: '1/8', bpm: 200 };

/** docs/presets.md gives the sources, and says which stresses and tempos are our own. */
export const PRESETS_BY_TRADITION: readonly Tradition[] = [
  {
    tradition: 'Hindustani',
    presets: [
      tala('Teental', [4, 4, 4, 4], { clap: [1, 5, 13], wave: [9] }),
      tala('Ektal (vilambit)', [2, 2, 2, 2, 2, 2], { clap: [1, 5, 9, 11], wave: [3, 7] }, 30),
      tala('Jhaptal', [2, 3, 2, 3], { clap: [1, 3, 8], wave: [6] }),
      tala('Rupak', [3, 2, 2], { clap: [4, 6], wave: [1] }),
      tala('Dadra', [3, 3], { clap: [1], wave: [4] }, 120),
      tala('Keherwa', [4, 4], { clap: [1], wave: [5] }, 120),
      tala('Dhamar', [5, 2, 3, 4], { clap: [1, 6, 11], wave: [8] }),
    ],
  },
  {
    tradition: 'Carnatic',
    presets: [
      suladiPreset(ADI, 'Adi tāla'),
      suladiPreset({ ...ADI, kalai: 2 }, 'Adi tāla (2 kalai)'),
      suladiPreset({ jati: 'Chatusra', family: 'Rupaka', kalai: 1 }, 'Rupaka tāla (chatusra)'),
      suladiPreset({ jati: 'Misra', family: 'Jhampa', kalai: 1 }, 'Misra Jhampa tāla'),
      suladiPreset({ jati: 'Khanda', family: 'Ata', kalai: 1 }, 'Khanda Ata tāla'),
      suladiPreset({ jati: 'Sankirna', family: 'Dhruva', kalai: 1 }, 'Sankirna Dhruva tāla'),
      tala('Misra Chapu', [3, 2, 2], { clap: [1, 4, 6] }, 160),
      tala('Khanda Chapu', [2, 3], { clap: [1, 3, 4] }, 160),
    ],
  },
  {
    tradition: 'Bulgarian and Macedonian',
    presets: [
      additive('Paidushko', BALKAN, [2, 3]),
      additive('Rachenitsa', BALKAN, [2, 2, 3]),
      additive('Lesnoto / Chetvorno', BALKAN, [3, 2, 2]),
      additive('Daichovo', BALKAN, [2, 2, 2, 3]),
      additive('Kopanitsa', BALKAN, [2, 2, 3, 2, 2]),
      additive('Buchimish', BALKAN, [2, 2, 2, 2, 3, 2, 2]),
      additive('Sandansko horo', BALKAN, [2, 2, 2, 3], [2, 2, 2, 3, 2, 2]),
      additive('Sedi Donka', BALKAN, [3, 2, 2], [3, 2, 2], [2, 2, 3, 2, 2]),
    ],
  },
  {
    tradition: 'Turkish and Middle Eastern',
    presets: [
      additive('Türk aksağı', TURKISH, [2, 3]),
      additive('Devr-i Hindi', TURKISH, [3, 2, 2]),
      additive('Aksak', TURKISH, [2, 2, 2, 3]),
      additive('Curcuna', TURKISH, [3, 2, 2, 3]),
    ],
  },
  {
    tradition: 'Irish',
    presets: [
      additive('Reel', { beatUnit: 4, pulse: '1/2', bpm: 120 }, [2, 2]),
      additive('Double jig', { beatUnit: 8, pulse: '3/8', bpm: 120 }, [3, 3]),
      {
        name: 'Jig with lilt',
        summary: '6/8 · 3+3 · lilt 40%',
        pulse: '3/8',
        bpm: 112,
        steps: [{ bar: [{ ...plainGrid([3, 3], 8), lilt: 40 }] }],
      },
      additive('Slip jig', { beatUnit: 8, pulse: '3/8', bpm: 144 }, [3, 3, 3]),
    ],
  },
  {
    tradition: 'Flamenco',
    presets: [
      {
        name: 'Soleá',
        summary: '12 beats · accents on 3, 6, 8, 10, 12',
        bpm: 85,
        steps: [{ bar: [stressed([3, 3, 2, 2, 2], [3, 6, 8, 10, 12])] }],
      },
      {
        name: 'Bulería',
        summary: '12 beats · starts on count 12',
        bpm: 180,
        // A dancer counts these beats as 12, 3, 7, 8 and 10.
        steps: [{ bar: [stressed([12], [1, 4, 8, 9, 11])] }],
      },
      {
        name: 'Seguiriya',
        summary: '12 beats · 2+2+3+3+2',
        bpm: 120,
        steps: [{ bar: [stressed([2, 2, 3, 3, 2], [1, 3, 5, 8, 11])] }],
      },
    ],
  },
  {
    tradition: 'Jazz',
    presets: [
      {
        name: 'Swing on 2 and 4',
        summary: '4/4 · swung eighths',
        bpm: 120,
        steps: [{ bar: [{ ...stressed([4], [2, 4], 2), swing: TRIPLET_SWING }] }],
      },
      additive('Take Five', { beatUnit: 4, pulse: '1/4', bpm: 150 }, [3, 2]),
      {
        name: 'Blue Rondo à la Turk',
        summary: '4 bars of 9/8 · 2+2+2+3 ×3, 3+3+3',
        pulse: '1/8',
        bpm: 300,
        steps: [
          { bar: [plainGrid([2, 2, 2, 3], 8)], repeats: 3 },
          { bar: [plainGrid([3, 3, 3], 8)] },
        ],
      },
    ],
  },
  {
    tradition: 'Drum-set polyrhythms',
    presets: [polyrhythm(5, 4), polyrhythm(5, 3), polyrhythm(7, 3)],
  },
];

/** Beats count from 1, here and below. */
function tala(
  name: string,
  groups: readonly number[],
  hands: { readonly clap: readonly number[]; readonly wave?: readonly number[] },
  bpm?: number,
): Preset {
  const kriyas = ['clap', 'wave'] as const;
  return talaPreset({
    name,
    groups,
    kriyaOn: (beat) => kriyas.find((kriya) => hands[kriya]?.includes(beat)),
    bpm,
  });
}

/** One bar whose groups each open on a stress. A long one is given in its customary parts. */
function additive(name: string, { beatUnit, ...tempo }: Pace, ...parts: BarParts): Preset {
  const terms = parts.length > 1 ? parts.map(sum) : parts.flat();
  const summary = `${sum(terms)}/${beatUnit} · ${terms.join('+')}`;
  const bar = mapEach(parts, (groups, part) => {
    const grid = plainGrid(groups, beatUnit);
    return part === 0 ? grid : withoutDownbeat(grid);
  });
  return { name, summary, ...tempo, steps: [{ bar }] };
}

/** A bar of quarters that has no accent but these. */
function stressed(
  groups: readonly number[],
  strong: readonly number[],
  subdivisions: number = 1,
): Grid {
  const beats = times(sum(groups), (index) =>
    withSubdivisions(plainBeat(strong.includes(index + 1) ? 'strong' : 'none'), subdivisions),
  );
  return { beatUnit: 4, groups, beats };
}

function polyrhythm(hits: number, beats: number): Preset {
  return {
    name: `${hits}:${beats}`,
    summary: `${counted(beats, 'beat')} · ${hits} against ${beats}`,
    bpm: 60,
    steps: [{ bar: [{ ...plainGrid([beats], 4), layers: [newLayer(hits, 'wood')] }] }],
  };
}

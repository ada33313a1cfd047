import { times } from '@/lib/lists';
import type { Kriya } from '@/lib/model/beat';
import { splitBar, type BarParts } from '@/lib/notation/splitBar';
import { sum } from '@/lib/numbers';
import { counted } from '@/lib/text/labels';

import type { BeatsBy, Pace, Preset } from './preset';

interface Tradition {
  readonly tradition: string;
  readonly presets: readonly Preset[];
}

/** Counted in eighths, since the sixteenths of a fast dance pass the highest BPM. */
const BALKAN: Pace = { beatUnit: 16, pulse: '1/8', baseBpm: 140 };
const TURKISH: Pace = { beatUnit: 8, pulse: '1/8', baseBpm: 200 };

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
      tala('Adi tāla', [4, 2, 2], { clap: [1, 5, 7], wave: [6, 8], finger: [2, 3, 4] }),
      tala('Adi tāla (2 kalai)', [8, 4, 4], {
        clap: [1, 9, 13],
        wave: [11, 15],
        finger: [3, 5, 7],
      }),
      tala('Rupaka tāla (chatusra)', [2, 4], { clap: [1, 3], wave: [2], finger: [4, 5, 6] }),
      tala('Misra Jhampa tāla', [7, 1, 2], {
        clap: [1, 8, 9],
        wave: [10],
        finger: [2, 3, 4, 5, 6, 7],
      }),
      tala('Khanda Ata tāla', [5, 5, 2, 2], {
        clap: [1, 6, 11, 13],
        wave: [12, 14],
        finger: [2, 3, 4, 5, 7, 8, 9, 10],
      }),
      tala('Sankeerna Dhruva tāla', [9, 2, 9, 9], {
        clap: [1, 10, 12, 21],
        wave: [11],
        finger: [...beatsFrom(2, 9), ...beatsFrom(13, 20), ...beatsFrom(22, 29)],
      }),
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
      additive('Reel', { beatUnit: 4, pulse: '1/2', baseBpm: 120 }, [2, 2]),
      additive('Double jig', { beatUnit: 8, pulse: '3/8', baseBpm: 120 }, [3, 3]),
      additive('Slip jig', { beatUnit: 8, pulse: '3/8', baseBpm: 144 }, [3, 3, 3]),
    ],
  },
  {
    tradition: 'Flamenco',
    presets: [
      {
        name: 'Soleá',
        summary: '12 beats · accents on 3, 6, 8, 10, 12',
        pace: { beatUnit: 4, baseBpm: 85 },
        bars: [{ parts: [[3, 3, 2, 2, 2]], accents: { strong: [3, 6, 8, 10, 12] } }],
      },
      {
        name: 'Bulería',
        summary: '12 beats · starts on count 12',
        pace: { beatUnit: 4, baseBpm: 180 },
        // A dancer counts these beats as 12, 3, 7, 8 and 10.
        bars: [{ parts: [[12]], accents: { strong: [1, 4, 8, 9, 11] } }],
      },
      {
        name: 'Seguiriya',
        summary: '12 beats · 2+2+3+3+2',
        pace: { beatUnit: 4, baseBpm: 120 },
        bars: [{ parts: [[2, 2, 3, 3, 2]], accents: { strong: [1, 3, 5, 8, 11] } }],
      },
    ],
  },
  {
    tradition: 'Jazz',
    presets: [
      additive('Take Five', { beatUnit: 4, pulse: '1/4', baseBpm: 150 }, [3, 2]),
      {
        name: 'Blue Rondo à la Turk',
        summary: '4 bars of 9/8 · 2+2+2+3 ×3, 3+3+3',
        pace: { beatUnit: 8, pulse: '1/8', baseBpm: 300 },
        bars: [{ parts: [[2, 2, 2, 3]], repeats: 3 }, { parts: [[3, 3, 3]] }],
      },
    ],
  },
  {
    tradition: 'Drum-set polyrhythms',
    presets: [polyrhythm(5, 4), polyrhythm(5, 3), polyrhythm(7, 3)],
  },
];

/** The claps are the stresses, so the first beat is strong only where it is clapped. */
function tala(
  name: string,
  groups: readonly number[],
  kriyas: BeatsBy<Kriya>,
  baseBpm: number = 80,
): Preset {
  const accents = {
    strong: kriyas.clap?.filter((beat) => beat === 1),
    normal: kriyas.clap?.filter((beat) => beat > 1),
  };
  return {
    name,
    summary: `${counted(sum(groups), 'beat')} · ${groups.join('+')}`,
    pace: { beatUnit: 4, baseBpm },
    bars: [{ parts: splitBar(groups), accents, kriyas }],
  };
}

function beatsFrom(first: number, last: number): number[] {
  return times(last - first + 1, (index) => first + index);
}

/** One bar whose groups each open on a stress. A long one is given in its customary parts. */
function additive(name: string, pace: Pace, ...parts: BarParts): Preset {
  const terms = parts.length > 1 ? parts.map(sum) : parts.flat();
  const summary = `${sum(terms)}/${pace.beatUnit} · ${terms.join('+')}`;
  return { name, summary, pace, bars: [{ parts }] };
}

function polyrhythm(crossPulses: number, beats: number): Preset {
  return {
    name: `${crossPulses}:${beats}`,
    summary: `${counted(beats, 'beat')} · ${crossPulses} against ${beats}`,
    pace: { beatUnit: 4, baseBpm: 60 },
    bars: [{ parts: [[beats]], crossPulses }],
  };
}

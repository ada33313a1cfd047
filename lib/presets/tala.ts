import { times } from '@/lib/lists';
import { plainBeat, withSubdivisions, type Kriya } from '@/lib/model/beat';
import { metreGrids } from '@/lib/notation/metre';
import { groupingLabel, metreLabel } from '@/lib/text/gridLabels';
import { joinedByDots } from '@/lib/text/labels';

import { withBeats, type Preset } from './preset';

export const FAMILIES = ['Dhruva', 'Matya', 'Rupaka', 'Jhampa', 'Triputa', 'Ata', 'Eka'] as const;
/** A jāti gives the beats of a laghu. The same names give a nadai, the notes of each beat. */
export const JATIS = ['Tisra', 'Chatusra', 'Khanda', 'Misra', 'Sankirna'] as const;
/** The beats that each movement of the hand lasts. */
export const KALAIS = [1, 2, 4] as const;

type Family = (typeof FAMILIES)[number];
export type Jati = (typeof JATIS)[number];

/** A laghu, a drutam or an anudrutam. */
type Anga = 'I' | 'O' | 'U';

export const COUNT_OF: Readonly<Record<Jati, number>> = {
  Tisra: 3,
  Chatusra: 4,
  Khanda: 5,
  Misra: 7,
  Sankirna: 9,
};

const ANGAS: Readonly<Record<Family, readonly Anga[]>> = {
  Dhruva: ['I', 'O', 'I', 'I'],
  Matya: ['I', 'O', 'I'],
  Rupaka: ['O', 'I'],
  Jhampa: ['I', 'U', 'O'],
  Triputa: ['I', 'O', 'O'],
  Ata: ['I', 'I', 'O', 'O'],
  Eka: ['I'],
};

/** One of the 35 sūlādi tālas, and the way that it is kept. */
export interface SuladiTala {
  readonly family: Family;
  readonly jati: Jati;
  /** Absent: only the beats sound. */
  readonly nadai?: Jati;
  readonly kalai: (typeof KALAIS)[number];
}

export const ADI: SuladiTala = { family: 'Triputa', jati: 'Chatusra', kalai: 1 };

interface Tala {
  readonly name: string;
  readonly groups: readonly number[];
  /** Beats count from 1. */
  readonly kriyaOn: (beat: number) => Kriya | undefined;
  readonly subdivisions?: number;
  readonly bpm?: number;
}

/** The claps are the stresses, so the first beat is strong only where it is clapped. */
export function talaPreset({ name, groups, kriyaOn, subdivisions = 1, bpm = 80 }: Tala): Preset {
  const bar = withBeats(metreGrids([{ groups, unit: 4 }]), (number) => {
    const kriya = kriyaOn(number);
    const stress = number === 1 ? 'strong' : 'normal';
    const beat = withSubdivisions(plainBeat(kriya === 'clap' ? stress : 'none'), subdivisions);
    // A wave is unstressed, yet players find their place by it, so it has a sound of its own.
    return { ...beat, kriya, sound: kriya === 'wave' ? 'wood' : undefined };
  });
  const summary = joinedByDots(metreLabel(bar), groupingLabel(bar));
  return { name, summary, bpm, steps: [{ bar }] };
}

export function suladiPreset(tala: SuladiTala, name: string = nameOf(tala)): Preset {
  const { family, jati, nadai, kalai } = tala;
  const kriyasOf: Readonly<Record<Anga, Kriya[]>> = {
    I: ['clap', ...times<Kriya>(COUNT_OF[jati] - 1, () => 'finger')],
    O: ['clap', 'wave'],
    U: ['clap'],
  };
  const angas = ANGAS[family].map((anga) => kriyasOf[anga]);
  const kriyas = angas.flat().flatMap((kriya) => [kriya, ...times(kalai - 1, () => undefined)]);
  return talaPreset({
    name,
    groups: angas.map(({ length }) => length * kalai),
    kriyaOn: (beat) => kriyas[beat - 1],
    subdivisions: nadai && COUNT_OF[nadai],
  });
}

/** "Khanda Ata", "Khanda Ata 2 kalai, tisra nadai". The longest just fits a record's name. */
function nameOf({ family, jati, nadai, kalai }: SuladiTala): string {
  const tala = kalai > 1 ? `${jati} ${family} ${kalai} kalai` : `${jati} ${family}`;
  return nadai ? `${tala}, ${nadai.toLowerCase()} nadai` : tala;
}

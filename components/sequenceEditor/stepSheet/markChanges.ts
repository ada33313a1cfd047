import { BPM_DECIMALS } from '@/lib/model/limits';
import { firstRampEnd } from '@/lib/model/pattern';
import { LINEAR, type Modulation, type TempoMark } from '@/lib/model/tempo';
import { roundTo } from '@/lib/numbers';
import type { Tempo } from '@/lib/timing/tempo';

export const START_NAMES = {
  bpm: 'BPM',
  reached: 'As before',
  aTempo: 'a tempo',
  tempoPrimo: 'Tempo I',
  modulation: 'Modulation',
} as const;

export type StartKind = keyof typeof START_NAMES;

const NO_CHANGE: Modulation = { old: { value: '1/4' }, new: { value: '1/4' } };

interface SwitchedOff {
  readonly ramp?: TempoMark['ramp'];
  readonly starts?: Partial<Record<StartKind, Pick<TempoMark, 'start' | 'pulse'>>>;
}

/** What each mark has had, so that switching something off and on brings it back. */
const switchedOff = new WeakMap<TempoMark, SwitchedOff>();

export function changed(mark: TempoMark, fields: Partial<TempoMark>): TempoMark {
  const { ramp, starts } = switchedOff.get(mark) ?? {};
  const next = { ...mark, ...fields };
  switchedOff.set(next, {
    ramp: mark.ramp ?? ramp,
    starts: { ...starts, [startKindOf(mark)]: { start: mark.start, pulse: mark.pulse } },
  });
  return next;
}

export function startKindOf({ start }: TempoMark): StartKind {
  if (typeof start === 'number') return 'bpm';
  return typeof start === 'object' ? 'modulation' : (start ?? 'reached');
}

export function withStartKind(mark: TempoMark, kind: StartKind, now: Tempo): TempoMark {
  const start = {
    bpm: roundTo(now.bpm, BPM_DECIMALS),
    reached: undefined,
    aTempo: 'aTempo' as const,
    tempoPrimo: 'tempoPrimo' as const,
    modulation: NO_CHANGE,
  }[kind];
  if (kind === startKindOf(mark)) return mark;
  const fresh = { start, pulse: kind === 'bpm' ? now.stretch.pulse : undefined };
  return changed(mark, switchedOff.get(mark)?.starts?.[kind] ?? fresh);
}

export function withRampSwitched(mark: TempoMark, on: boolean, now: Tempo): TempoMark {
  const ramp = switchedOff.get(mark)?.ramp ?? { ...LINEAR, toBpm: firstRampEnd(now.bpm) };
  return changed(mark, { ramp: on ? ramp : undefined });
}

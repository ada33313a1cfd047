import type { Point } from '@/lib/editing/points';
import { BPM, BPM_DECIMALS } from '@/lib/model/limits';
import { firstRampEnd } from '@/lib/model/pattern';
import type { Pulse } from '@/lib/model/pulse';
import type { Sequence } from '@/lib/model/sequence';
import { LINEAR, type Modulation, type TempoMark } from '@/lib/model/tempo';
import { clamp, roundTo } from '@/lib/numbers';
import type { Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { recounted } from '@/lib/timing/stretches';
import { isPattern, type Tempo } from '@/lib/timing/tempo';

/** What each part of the tempo page is given. */
export interface MarkProps {
  readonly sequence: Sequence;
  readonly program: Program;
  readonly point: Point;
  /** Where none is written yet, this is the one that the first change writes. */
  readonly mark: TempoMark;
  /** The tempo at `point`. */
  readonly now: Tempo;
  readonly onMark: (mark: TempoMark) => void;
}

export const START_KINDS = ['bpm', 'reached', 'aTempo', 'tempoPrimo', 'modulation'] as const;

type StartKind = (typeof START_KINDS)[number];

export const START_NAMES: Readonly<Record<StartKind, string>> = {
  bpm: 'BPM',
  reached: 'Same',
  aTempo: 'a tempo',
  tempoPrimo: 'Tempo I',
  modulation: 'Modulation',
};

const NO_CHANGE: Modulation = { old: { value: '1/4' }, new: { value: '1/4' } };

interface SwitchedOff {
  readonly ramp?: TempoMark['ramp'];
  readonly starts?: Partial<Record<StartKind, Pick<TempoMark, 'start' | 'pulse'>>>;
}

/** What each mark has had, so that switching something off and on brings it back. */
const switchedOff = new WeakMap<TempoMark, SwitchedOff>();

/** The mark that would change nothing. On a link it states the tempo, unless that is carried. */
export function impliedMark(step: ProgramStep, { at }: Point, now: Tempo): TempoMark {
  if (!step.atPatternTempo) return { at };
  const isCarried = step.carryTempo && step.reached !== undefined;
  const pulse = step.grids.find(isPattern)?.pulse ?? 'own';
  return isCarried ? { at, pulse: 'own' } : { at, start: now.bpm, pulse };
}

/** The mark with new fields. What it had before is remembered. */
export function changedMark(mark: TempoMark, fields: Partial<TempoMark>): TempoMark {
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
  const fresh = { start, pulse: kind === 'bpm' ? now.stretch.pulse : undefined };
  return changedMark(mark, switchedOff.get(mark)?.starts?.[kind] ?? fresh);
}

export function withStartBpm(mark: TempoMark, start: number, now: Tempo): TempoMark {
  return changedMark(mark, { start, pulse: mark.pulse ?? now.stretch.pulse });
}

/** Counts another note. Unless the mark states a figure, it keeps its speed and its ramp's too. */
export function withPulse(mark: TempoMark, pulse: Pulse | 'own', now: Tempo): TempoMark {
  const { start, ramp, pulse: old = now.stretch.pulse } = mark;
  if (!ramp || typeof start === 'number') return changedMark(mark, { pulse });
  const toBpm = clamp(recounted(ramp.toBpm, old, pulse), BPM);
  return changedMark(mark, { pulse, ramp: { ...ramp, toBpm } });
}

export function withRampSwitched(mark: TempoMark, on: boolean, now: Tempo): TempoMark {
  const ramp = switchedOff.get(mark)?.ramp ?? { ...LINEAR, toBpm: firstRampEnd(now.bpm) };
  return changedMark(mark, { ramp: on ? ramp : undefined });
}

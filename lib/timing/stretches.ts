import { BPM, BPM_DECIMALS } from '@/lib/model/limits';
import { pulseLength, type Pulse } from '@/lib/model/pulse';
import { modulationRatio, type TempoMark } from '@/lib/model/tempo';
import { clamp, roundTo } from '@/lib/numbers';

import { rampOf, tempoAt, type Ramp } from './curves';
import { steadyRamp, type Stretch } from './tempo';
import type { Bpm } from './units';

const ROUNDING_ERROR = 1e-9;

/**
 * A stretch while its piece is being read. It grows with each bar, and gets its figures last,
 * because the tempo reached partway through a ramp depends on the ramp's whole length.
 */
export interface OpenStretch extends Stretch {
  ramp: Ramp;
  pulses: number;
  clampedFrom?: number;
  firstRamp?: Stretch;
}

/** Where the latest bar ended. */
export interface Reached {
  readonly stretch: OpenStretch;
  readonly pulses: number;
  readonly pulse: Pulse;
}

/** The earlier tempos that a relative mark can refer to. */
interface EarlierTempos {
  readonly opening: OpenStretch;
  readonly inForce: OpenStretch;
  readonly reached: Reached;
}

export function tempoReached({ stretch, pulses }: Reached): Bpm {
  return tempoAt(stretch.ramp, pulses < stretch.pulses ? pulses / stretch.pulses : 1);
}

export function openStretch(mark: TempoMark, stepId: string, earlier: EarlierTempos): OpenStretch {
  const { inForce } = earlier;
  const pulse = pulseOf(mark, earlier);
  const returnsTo = mark.start === 'aTempo' ? inForce.firstRamp : undefined;
  const stretch: OpenStretch = { ramp: inForce.ramp, pulse, pulses: 0, stepId, mark, returnsTo };
  const beginsRun = mark.ramp && !continuesRamp(mark, inForce);
  stretch.firstRamp = beginsRun ? stretch : inForce.firstRamp;
  return stretch;
}

/** Gives a stretch its figures. The stretches before it must have theirs. */
export function settle(stretch: OpenStretch, mark: TempoMark, earlier: EarlierTempos): void {
  const wanted = startOf(mark, stretch.pulse, earlier);
  const from = clamp(wanted, BPM);
  stretch.ramp = mark.ramp ? rampOf(from, mark.ramp.toBpm, mark.ramp) : steadyRamp(from);
  stretch.clampedFrom = from === wanted ? undefined : wanted;
}

function continuesRamp({ start }: TempoMark, { mark }: Stretch): boolean {
  return mark?.ramp !== undefined && (start === undefined || start === mark.ramp.toBpm);
}

function pulseOf({ start, pulse }: TempoMark, earlier: EarlierTempos): Pulse | 'own' {
  if (pulse) return pulse;
  if (typeof start === 'object') return earlier.reached.pulse;
  return (typeof start === 'string' ? returnedTo(start, earlier) : earlier.inForce).pulse;
}

function startOf({ start }: TempoMark, pulse: Pulse | 'own', earlier: EarlierTempos): number {
  if (typeof start === 'number') return start;
  if (typeof start === 'string') {
    const old = returnedTo(start, earlier);
    return recounted(old.ramp.from, old.pulse, pulse);
  }
  const { reached } = earlier;
  const ratio = start ? modulationRatio(start) : 1;
  return recounted(tempoReached(reached) * ratio, reached.pulse, pulse);
}

function returnedTo(start: 'aTempo' | 'tempoPrimo', { opening, inForce }: EarlierTempos): Stretch {
  return start === 'tempoPrimo' ? opening : (inForce.firstRamp ?? inForce);
}

/** The same speed, counted in another note. A result such as 119.999… becomes 120. */
export function recounted(tempo: number, from: Pulse | 'own', to: Pulse | 'own'): number {
  const exact =
    from === 'own' || to === 'own' ? tempo : (tempo * pulseLength(from)) / pulseLength(to);
  const round = roundTo(exact, BPM_DECIMALS);
  return Math.abs(exact - round) < ROUNDING_ERROR ? round : exact;
}

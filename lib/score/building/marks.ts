import type { Grid } from '@/lib/model/grid';
import { BEAT_UNIT, BPM } from '@/lib/model/limits';
import { beatPulse, pulseLength, PULSES, QUARTER, type Pulse } from '@/lib/model/pulse';
import type { TempoMark } from '@/lib/model/tempo';
import { clamp, roundTo, sum } from '@/lib/numbers';
import { Refusal } from '@/lib/score/refusal';
import { isLess, isSame, type ScoreTempo, type TempoChange } from '@/lib/score/score';
import { tempoLabel } from '@/lib/text/labels';

import type { TimedBar } from './timedBars';

/** Rounding this far takes off only the noise of the arithmetic. */
const DECIMALS = 9;
const COUNTABLE: readonly Pulse[] = [...PULSES, beatPulse(BEAT_UNIT.max)];

/**
 * The marks that put every beat of a bar where the score has it. The first is at the bar line, and
 * each differs from the one before.
 */
export function marksOfBar({ tempos, length }: TimedBar, grids: readonly Grid[]): TempoMark[] {
  const units = grids.flatMap(({ beats, beatUnit }) => beats.map(() => beatUnit));
  const marks: TempoMark[] = [];
  let [start, taken] = [0, 0];
  let stated: ScoreTempo | undefined;

  function state(beat: number, tempo: ScoreTempo): void {
    if (tempo === stated) return;
    stated = tempo;
    const mark = { at: { bar: 0, beat: roundTo(beat, DECIMALS) }, ...withinLimits(tempo) };
    if (!isSameTempo(mark, marks.at(-1))) marks.push(mark);
  }

  function takeWhile(isDue: (at: number) => boolean): TempoChange[] {
    const first = taken;
    while (isDue(tempos[taken]?.at ?? Infinity)) taken++;
    return tempos.slice(first, taken);
  }

  units.forEach((unit, beat) => {
    const end = beat === units.length - 1 ? length : start + 1 / unit;
    takeWhile((at) => !isLess(start, at));
    const onBeat = tempos[taken - 1] ?? tempos[0];
    const inside = takeWhile((at) => isLess(at, end));
    if (inside.length <= 1 && isSame(end - start, 1 / unit)) {
      state(beat, onBeat);
      for (const change of inside) state(beat + (change.at - start) * unit, change);
    } else {
      // In rubato, or where no grid has the bar's exact length, one tempo gives the beat its time.
      const minutes = minutesUntil(end, [{ ...onBeat, at: start }, ...inside]);
      state(beat, { quartersPerMinute: 4 / unit / minutes, pulse: onBeat.pulse });
    }
    start = end;
  });
  return marks;
}

export function isSameTempo(one: TempoMark, other: TempoMark | undefined): boolean {
  return one.start === other?.start && one.pulse === other?.pulse;
}

function minutesUntil(end: number, changes: readonly TempoChange[]): number {
  return sum(
    changes.map(
      ({ at, quartersPerMinute }, index) =>
        (4 * ((changes[index + 1]?.at ?? end) - at)) / quartersPerMinute,
    ),
  );
}

/** Counts the nearest note that keeps the number within the limits. A dotted one stays dotted. */
export function withinLimits(tempo: ScoreTempo): { start: number; pulse: Pulse } {
  const { quartersPerMinute } = tempo;
  const bpmIn = (pulse: Pulse): number =>
    roundTo(quartersPerMinute / 4 / pulseLength(pulse), DECIMALS);
  const fits = (pulse: Pulse): boolean => bpmIn(pulse) === clamp(bpmIn(pulse), BPM);
  const distance = (pulse: Pulse): number => {
    const doublings = Math.abs(Math.log2(pulseLength(pulse) / pulseLength(tempo.pulse)));
    return isSame(doublings, Math.round(doublings)) ? doublings : COUNTABLE.length + doublings;
  };
  const pulse = fits(tempo.pulse)
    ? tempo.pulse
    : COUNTABLE.filter(fits).sort((one, other) => distance(one) - distance(other))[0];
  if (pulse) return { start: bpmIn(pulse), pulse };
  const label = tempoLabel(quartersPerMinute, quartersPerMinute, QUARTER);
  throw new Refusal(`No note can count its tempo of ${label}.`);
}

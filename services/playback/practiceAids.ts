import { BPM, SPEED_PERCENT } from '@/lib/model/limits';
import { clamp, type Limits } from '@/lib/numbers';
import {
  compareBars,
  firstBarOf,
  isInRange,
  type BarRange,
  type BarRef,
} from '@/lib/timing/barNumbers';
import { firstCursor } from '@/lib/timing/cursor';
import { AS_WRITTEN, type Practice } from '@/lib/timing/practice';
import { isLonePattern } from '@/lib/timing/program';
import { isSteady, tempoOn } from '@/lib/timing/tempo';
import {
  FIRST_GAP_TRAINER,
  firstSpeedTrainer,
  type GapTrainer,
  type SpeedTrainer,
} from '@/lib/timing/trainers';

import { isQuickClick } from './quickClick';
import { isCued } from './playbackState';
import type { Transport } from './transport';

export interface PracticeAids {
  change(changes: Partial<Practice>): void;
  reset(): void;
  /** Each switches its trainer on with the figures that it last had, or off with `undefined`. */
  trainSpeed(changes: Partial<SpeedTrainer> | undefined): void;
  trainGaps(changes: Partial<GapTrainer> | undefined): void;
  /** The written tempo that `setTempo` goes by, and what it can be set to. */
  tempoInHand(): { readonly written: number; readonly limits: Limits } | undefined;
  /** Sets the practice speed at which the music here is heard at this tempo. */
  setTempo(tempo: number): void;
  /** Sets where Play begins, or the top. Music under way goes there too. A loop elsewhere ends. */
  startFrom(bar: BarRef | undefined): void;
  /** Has Play begin at the top of the piece or the loop again. */
  clearStart(): void;
  /** A starting bar outside the loop is dropped. */
  loop(range: BarRange | undefined): void;
  muteLayer(index: number, muted: boolean): void;
  /** What a pedal or a headset's Next does: Go in a piece with a cue, and otherwise a skip. */
  goOrSkip(): void;
  nextStep(): void;
  previousStep(): void;
}

export function createPracticeAids(transport: Transport): PracticeAids {
  const { getState } = transport.state;

  function change(changes: Partial<Practice>): void {
    transport.change({ practice: { ...getState().practice, ...changes } });
  }

  function startFrom(wanted: BarRef | undefined): void {
    const { program, practice } = getState();
    const first = firstCursor({ program, practice: AS_WRITTEN })?.step ?? program.steps.items[0];
    if (!first) return;
    const top = firstBarOf(first);
    const bar = wanted ? { stepId: wanted.stepId, repeat: wanted.repeat } : top;
    // The top is not pinned to a step: it stays the top when the list is reordered.
    const start = compareBars(program, bar, top) === 0 ? undefined : bar;
    const inLoop = practice.range && isInRange(program, practice.range, bar);
    change({ start, range: inLoop ? practice.range : undefined });
    transport.jump(bar);
  }

  /** On a ramp it is the bar's opening tempo, which holds still long enough to be stepped. */
  function tempoInHand(): ReturnType<PracticeAids['tempoInHand']> {
    const beat = transport.currentBeat();
    if (!beat) return undefined;
    const { cursor, countIn } = beat.bar;
    const here = tempoOn(cursor.step, cursor.repeat, countIn ? 0 : beat.inBar);
    const { bpm: written } = isSteady(here.stretch) ? here : tempoOn(cursor.step, cursor.repeat, 0);
    const atSpeed = (percent: number): number => clamp((written * percent) / 100, BPM);
    const limits = { min: atSpeed(SPEED_PERCENT.min), max: atSpeed(SPEED_PERCENT.max) };
    return { written, limits: isLonePattern(getState().program) ? BPM : limits };
  }

  function nextStep(): void {
    const { status, position, program } = getState();
    if (isLonePattern(program)) return;
    if (status === 'idle') stepAtRest(position?.stepId, 1);
    else transport.skip();
  }

  /** At rest there are no passes to count, so skips walk the list, within the loop if there is one. */
  function stepAtRest(stepId: string | undefined, by: 1 | -1): void {
    const { program, practice } = getState();
    const { range } = practice;
    const bar = neighbour(stepId, by);
    if (range && !(bar && isInRange(program, range, bar))) startFrom(range.from);
    else startFrom(bar);
  }

  function neighbour(stepId: string | undefined, by: 1 | -1): BarRef | undefined {
    const { items, indexById } = getState().program.steps;
    const step = items[Math.max(0, (indexById.get(stepId ?? '') ?? 0) + by)];
    return step && firstBarOf(step);
  }

  return {
    change,
    reset: () => transport.change({ practice: AS_WRITTEN }),
    trainSpeed(changes) {
      const { practice, program } = getState();
      const speed = isQuickClick(getState()) ? practice.speedPercent / 100 : 1;
      const last =
        practice.speedTrainer ?? practice.lastSpeedTrainer ?? firstSpeedTrainer(program, speed);
      change({ speedTrainer: changes && { ...last, ...changes }, lastSpeedTrainer: last });
    },
    trainGaps(changes) {
      const { practice } = getState();
      const last = practice.gapTrainer ?? practice.lastGapTrainer ?? FIRST_GAP_TRAINER;
      change({ gapTrainer: changes && { ...last, ...changes }, lastGapTrainer: last });
    },
    tempoInHand,
    setTempo(tempo) {
      const inHand = tempoInHand();
      if (!inHand) return;
      const { speedTrainer, lastSpeedTrainer } = getState().practice;
      change({
        speedPercent: 100 * (clamp(tempo, inHand.limits) / inHand.written),
        speedTrainer: undefined,
        lastSpeedTrainer: speedTrainer ?? lastSpeedTrainer,
      });
    },
    startFrom,
    clearStart: () => change({ start: undefined }),
    loop(range) {
      const { program, practice } = getState();
      const outside = range && practice.start && !isInRange(program, range, practice.start);
      change({ range, start: outside ? undefined : practice.start });
    },
    muteLayer(index, muted) {
      const { position, practice } = getState();
      const { [index]: _before, ...others } = practice.layersMuted ?? {};
      const asWritten = muted === position?.step.grids[position.part]?.layers?.[index]?.muted;
      change({ layersMuted: asWritten ? others : { ...others, [index]: muted } });
    },
    goOrSkip() {
      if (isCued(getState())) transport.go();
      else nextStep();
    },
    nextStep,
    previousStep() {
      const { status, position, nextStep, pending, program } = getState();
      if (isLonePattern(program)) return;
      if (status === 'idle') return stepAtRest(position?.stepId, -1);
      const bar = neighbour((pending === 'skip' && nextStep ? nextStep : position)?.stepId, -1);
      if (bar) transport.jump(bar);
    },
  };
}

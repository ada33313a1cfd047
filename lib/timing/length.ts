import { cached } from '@/lib/cached';
import { times } from '@/lib/lists';
import { playsOn, type Step } from '@/lib/model/step';
import { sum } from '@/lib/numbers';

import { lengthFactor } from './events';
import { firstPass, endingNumber } from './pass';
import type { Program, ProgramSection } from './program';
import { asPlayed, haveSameBar, haveSameTempo, type ProgramStep } from './programStep';
import { isSteady, writtenLength } from './tempo';
import { seconds, type Seconds } from './units';

/** In a piece longer than this, which lasts hours, a ramp is estimated from its middle bar. */
const MOST_BARS_TIMED = 10_000;

const lastTimed = new WeakMap<Step, { step: ProgramStep; repeat: number; duration: Seconds }>();

/** One bar of a step, as written. An edit leaves most bars as they were, and those are not retimed. */
export function barDuration(step: ProgramStep, repeat: number): Seconds {
  const last = lastTimed.get(step.written);
  if (last?.repeat === repeat && haveSameBar(step, last.step) && haveSameTempo(step, last.step)) {
    return last.duration;
  }
  const duration = sumOfBeats(step, repeat);
  lastTimed.set(step.written, { step, repeat, duration });
  return duration;
}

function sumOfBeats(step: ProgramStep, repeat: number): Seconds {
  let [total, inBar] = [0, 0];
  for (const grid of step.grids) {
    for (let index = 0; index < grid.beats.length; index++) {
      total += writtenLength(step, repeat, inBar++) * lengthFactor(grid, index);
    }
  }
  return seconds(total);
}

/** One run of a sequence as written, if nothing had to wait for Go. */
export const pieceDuration = cached(({ sections }: Program): Seconds => {
  const playings = sections.items.flatMap(playingsIn);
  const bars = sum(playings.map(({ step, passes }) => step.repeats * passes.length));

  function total(count: number, alike: boolean, lengthOf: (index: number) => number): number {
    const exact = !alike && bars <= MOST_BARS_TIMED;
    return exact ? sum(times(count, lengthOf)) : count * lengthOf(Math.floor(count / 2));
  }

  const lengths = playings.map(({ step, passes }) =>
    total(passes.length, !step.pulsesBeforePass, (index) => {
      const played = step.pulsesBeforePass
        ? asPlayed(step, passes[index] ?? 1, step.reached)
        : step;
      return total(step.repeats, repeatsAlike(step), (repeat) => barDuration(played, repeat));
    }),
  );
  return seconds(sum(lengths));
});

function playingsIn(section: ProgramSection): { step: ProgramStep; passes: readonly number[] }[] {
  const { steps, plays } = section;
  const pass = { ...firstPass(section, 0), leaving: true };
  const every = times(plays === 'cue' ? 1 : plays, (index) =>
    endingNumber({ ...pass, number: index + 1 }, section),
  );
  return steps.items.map((step) => ({
    step,
    passes: step.written.onPasses ? every.filter((number) => playsOn(step.written, number)) : every,
  }));
}

function repeatsAlike({ atPatternTempo, spans }: ProgramStep): boolean {
  return atPatternTempo || (spans.length === 1 && isSteady(spans[0].stretch));
}

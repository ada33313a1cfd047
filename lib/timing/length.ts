import { cached } from '@/lib/cached';
import { times } from '@/lib/lists';
import { playsOn, type Step } from '@/lib/model/step';
import { sum } from '@/lib/numbers';

import { lengthFactor } from './events';
import { firstPass, endingNumber } from './pass';
import type { Program, ProgramSection } from './program';
import { asPlayed, haveSameBar, haveSameTempo, type ProgramStep } from './programStep';
import { closingTempo, isSteady, writtenLength } from './tempo';
import { seconds, type Bpm, type Seconds } from './units';

/** In a piece longer than this, which lasts hours, ramps and carry are estimated. */
const MOST_BARS_TIMED = 10_000;

interface Playing {
  readonly step: ProgramStep;
  readonly passes: readonly number[];
}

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
export const pieceDuration = cached(({ sections, steps, written }: Program): Seconds => {
  const asWritten = sections.items.flatMap(playingsIn);
  const bars = sum(asWritten.map(({ step, passes }) => step.repeats * passes.length));
  const isExact = bars <= MOST_BARS_TIMED;
  const carryVaries = written.carryTempo && steps.items.some((step) => step.written.onPasses);
  const playings = isExact && carryVaries ? carriedPlayings(sections.items) : asWritten;

  function total(count: number, alike: boolean, lengthOf: (index: number) => number): number {
    return isExact && !alike
      ? sum(times(count, lengthOf))
      : count * lengthOf(Math.floor(count / 2));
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

function passesOf(section: ProgramSection): number[] {
  const pass = { ...firstPass(section, 0), leaving: true };
  return times(section.plays === 'cue' ? 1 : section.plays, (index) =>
    endingNumber({ ...pass, number: index + 1 }, section),
  );
}

function playingsIn(section: ProgramSection): Playing[] {
  const every = passesOf(section);
  return section.steps.items.map((step) => ({
    step,
    passes: step.written.onPasses ? every.filter((number) => playsOn(step.written, number)) : every,
  }));
}

/** Carry goes by what was heard, so with endings a link can differ from pass to pass. */
function carriedPlayings(sections: readonly ProgramSection[]): Playing[] {
  let reached: Bpm | undefined;
  return sections.flatMap((section) => {
    const opening = reached;
    return passesOf(section).flatMap((pass) => {
      const due = section.steps.items.filter((step) => playsOn(step.written, pass));
      return due.map((listed, index) => {
        const step = asPlayed(listed, pass, index === 0 ? opening : reached);
        reached = closingTempo(step).bpm;
        return { step, passes: [pass] };
      });
    });
  });
}

function repeatsAlike({ atPatternTempo, spans }: ProgramStep): boolean {
  return atPatternTempo || (spans.length === 1 && isSteady(spans[0].stretch));
}

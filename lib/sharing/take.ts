import { mapEach } from '@/lib/lists';
import { withHold } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import { isLink, type Step } from '@/lib/model/step';
import { firstBar, withCountIn } from '@/lib/timing/bar';
import { beatAfter, downbeatOf, timeBeat, type TimedBeat } from '@/lib/timing/beat';
import { pieceDuration } from '@/lib/timing/length';
import { indexed } from '@/lib/timing/order';
import { AS_WRITTEN, type Performance } from '@/lib/timing/practice';
import { isLonePattern, sequenceProgram, type Program } from '@/lib/timing/program';
import { seconds, type Seconds } from '@/lib/timing/units';

/** What a file must be told, since nobody is there to press Go or Stop. */
export interface Answers {
  readonly countInBars: number;
  /** The bars of a lone pattern. */
  readonly bars: number;
  /** For each section that waits for a cue, by its id. Absent: enough for each ending to be heard. */
  readonly passes: Readonly<Record<string, number>>;
  /** The factor on a beat that is held until Go. */
  readonly hold: number;
}

/** One run from the top, as written, that ends by itself. */
export interface Take extends Performance {
  readonly countInBars: number;
}

/** Adds bytes to the end of a file. It takes a copy, so they can be used again. */
export type Append = (bytes: Uint8Array<ArrayBuffer>) => void;

export function takeOf(
  program: Program,
  answers: Answers,
  soundByAccent: Performance['soundByAccent'],
): Take {
  const { countInBars } = answers;
  return { program: answered(program, answers), practice: AS_WRITTEN, soundByAccent, countInBars };
}

/** The beats that the scheduler would play, timed from 0. */
export function* beatsOf(take: Take): Generator<TimedBeat, void> {
  const bar = firstBar(take);
  const first = downbeatOf(bar && withCountIn(bar, take.countInBars, take));
  for (let beat = first && timeBeat(first, seconds(0), take); beat; beat = beatAfter(beat, take)) {
    yield beat;
  }
}

export function takeDuration(take: Take): Seconds {
  for (const { bar, start } of beatsOf(take)) {
    if (!bar.countIn) return seconds(start + pieceDuration(take.program));
  }
  return seconds(0);
}

function answered(program: Program, { bars, passes, hold }: Answers): Program {
  const { written, patterns } = program;
  const held = <G extends Grid>(grid: G): G => ({
    ...grid,
    beats: grid.beats.map((beat) => (beat.hold === 'cue' ? withHold(beat, hold) : beat)),
  });
  const finite = (step: Step): Step => ({
    ...step,
    repeats: isLonePattern(program) ? bars : step.repeats,
    bar: mapEach(step.bar, (part) => (isLink(part) ? part : held(part))),
  });
  const sections = written.sections.map((each) => ({ ...each, steps: each.steps.map(finite) }));
  const linked = new Map([...patterns].map(([id, pattern]) => [id, pattern && held(pattern)]));
  const once = sequenceProgram({ ...written, sections, loop: false }, (id) => linked.get(id));

  // The counts go in last. Written into the piece, they would stretch a ramp over all the passes.
  const counted = once.sections.items.map((section) => ({
    ...section,
    plays: section.plays === 'cue' ? (passes[section.id] ?? section.lastPass) : section.plays,
  }));
  return { ...once, sections: indexed(counted) };
}

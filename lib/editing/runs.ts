import { stepsOf, type Section } from '@/lib/model/sequence';
import type { Step } from '@/lib/model/step';
import { compareAt, type TempoMark } from '@/lib/model/tempo';
import { tempoAt } from '@/lib/timing/curves';
import type { Stretch } from '@/lib/timing/tempo';

import { beatsOf, precedingSteps, type PatternLookup } from './context';
import type { Portion, Portions } from './portions';

/** Portions of one stretch that follow each other after an edit, so that one mark serves them. */
export interface Run extends Portion {
  /** The step in which it begins. */
  readonly stepId: string;
  from: number;
  to: number;
  keepsFigures?: boolean;
  /** Absent: it goes on at the tempo in force. */
  mark?: TempoMark;
}

/** In the order of the piece, each with the mark that it inherits from its stretch. */
export function runsOf(
  sections: readonly Section[],
  portions: Portions,
  context: PatternLookup,
): Run[] {
  const preceding = precedingSteps(sections, context);
  const closing = new Map<string | undefined, Run>();
  const runs: Run[] = [];
  for (const step of stepsOf({ sections })) {
    let run = closing.get(preceding.get(step.id));
    for (const portion of fitted(portions.get(step.id) ?? [], step, context)) {
      if (!run || !continues(run, portion)) {
        run = { ...portion, stepId: step.id };
        runs.push(run);
      }
      run.from = Math.min(run.from, portion.from);
      run.to = Math.max(run.to, portion.to);
      run.keepsFigures ||= portion.keepsFigures;
      closing.set(step.id, run);
    }
  }
  return reachingBothEnds(runs).map((run) => ({ ...run, mark: inheritedMark(run) }));
}

/** The tempo at which a run set out before the edit. */
export function startOf({ stretch, from }: Portion): number {
  return figureAt(stretch, from);
}

/** A rounding error at the end of a ramp could leave the limits. */
function figureAt({ ramp }: Stretch, progress: number): number {
  return progress < 1 ? tempoAt(ramp, progress) : ramp.to;
}

function continues(run: Run, { stretch, pulse, keepsFigures }: Portion): boolean {
  const isRamp = stretch.mark?.ramp !== undefined;
  return (
    run.stretch === stretch && run.pulse === pulse && (!isRamp || run.keepsFigures === keepsFigures)
  );
}

/** A mark whose beat is cut away moves to the next beat that exists, unless a mark stands there. */
function fitted(
  portions: readonly Portion[],
  step: Step,
  context: PatternLookup,
): readonly Portion[] {
  if (portions.length < 2) return portions;
  const beats = beatsOf(step, context);
  return portions
    .map((portion) => {
      const { bar, beat } = portion.at;
      return beat < beats ? portion : { ...portion, at: { bar: bar + 1, beat: 0 } };
    })
    .filter(({ at }, index, all) => {
      const next = all[index + 1];
      return at.bar < step.repeats && (!next || compareAt(at, next.at) < 0);
    });
}

/** A ramp that lost its first or last bars still runs from its start to its end. */
function reachingBothEnds(runs: readonly Run[]): Run[] {
  const [earliest, latest] = [new Map<Stretch, number>(), new Map<Stretch, number>()];
  for (const { stretch, from, to } of runs) {
    earliest.set(stretch, Math.min(from, earliest.get(stretch) ?? from));
    latest.set(stretch, Math.max(to, latest.get(stretch) ?? to));
  }
  return runs.map((run) => ({
    ...run,
    from: run.from === earliest.get(run.stretch) ? 0 : run.from,
    to: run.to === latest.get(run.stretch) ? 1 : run.to,
  }));
}

/** The opening run takes the stretch's own mark. A ramp in several runs is cut where they part. */
function inheritedMark(run: Run): TempoMark | undefined {
  const { at, stretch, from, to } = run;
  if (!stretch.mark || (from > 0 && !stretch.mark.ramp)) return undefined;
  const mark = compareAt(at, stretch.mark.at) === 0 ? stretch.mark : { ...stretch.mark, at };
  if (!mark.ramp || (from === 0 && to === 1)) return mark;
  const ramp = from < to ? { ...mark.ramp, toBpm: figureAt(stretch, to) } : undefined;
  return from === 0 ? { ...mark, ramp } : { at, start: startOf(run), pulse: run.pulse, ramp };
}

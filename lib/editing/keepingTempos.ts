import type { Sequence } from '@/lib/model/sequence';
import { compareAt, STEP_START, type TempoMark } from '@/lib/model/tempo';
import { stepById, type Program } from '@/lib/timing/program';
import { tempoOn, type Stretch } from '@/lib/timing/tempo';

import { programToEdit, type PatternLookup } from './context';
import { portionsOf, type Portions } from './portions';
import { runsOf, startOf, type Run } from './runs';
import { mapSteps, withMarks } from './steps';

// How an edit keeps the tempos of the bars that it does not mean:
// 1. Before it, each step's share of each stretch is noted as a portion.
// 2. After it, neighbouring portions of one stretch form a run, which inherits the stretch's mark.
// 3. The result is compiled, and the old tempo is stated on each run that would sound otherwise.

/** Writes the marks of an edited piece anew, so that each step stays in the stretch that it had. */
export function keepingTempos(
  before: Sequence,
  edited: Sequence,
  context: PatternLookup,
): Sequence {
  return withPortions(edited, portionsOf(programToEdit(before, context)), context);
}

/** Writes the marks that give each step its portions. A step without any stays as it is written. */
export function withPortions(
  edited: Sequence,
  portions: Portions,
  context: PatternLookup,
): Sequence {
  const runs = runsOf(edited.sections, portions, context);
  // Each round states a figure or a pulse that was left unsaid, so the rounds come to an end.
  for (;;) {
    const marked = withMarksOfRuns(edited, runs, portions);
    const corrections = firstCorrections(runs, programToEdit(marked, context));
    if (corrections.length === 0) return marked;
    for (const { run, mark } of corrections) run.mark = mark;
  }
}

function withMarksOfRuns(sequence: Sequence, runs: readonly Run[], portions: Portions): Sequence {
  const marks = new Map<string, TempoMark[]>();
  for (const { stepId, mark } of runs) {
    if (mark) marks.set(stepId, [...(marks.get(stepId) ?? []), mark]);
  }
  const sections = mapSteps(sequence.sections, (step) =>
    portions.has(step.id) ? withMarks(step, marks.get(step.id) ?? []) : step,
  );
  return { ...sequence, sections };
}

interface Correction {
  readonly run: Run;
  readonly mark: TempoMark;
}

/** One correction can put later runs right, so those are left for the next round. */
function firstCorrections(runs: readonly Run[], program: Program): Correction[] {
  const newMarks = new Map<Stretch, Correction>();
  const changedMarks: Correction[] = [];
  for (const run of runs) {
    const step = stepById(program, run.stepId);
    if (!step) continue;
    const heard = tempoOn(step, run.at.bar, run.at.beat).stretch;
    const opensPiece = step.reached === undefined && compareAt(run.at, STEP_START) === 0;
    const mark = correctedMark(run, heard, { opensPiece, follows: mayFollow(run, heard, runs) });
    if (mark && run.mark) changedMarks.push({ run, mark });
    else if (mark && !newMarks.has(heard)) newMarks.set(heard, { run, mark });
  }
  return newMarks.size > 0 ? [...newMarks.values()] : changedMarks.slice(0, 1);
}

/** Undefined if the run sounds as it should. */
function correctedMark(
  run: Run,
  heard: Stretch,
  { opensPiece, follows }: { readonly opensPiece: boolean; readonly follows: boolean },
): TempoMark | undefined {
  const { at, pulse, mark } = run;
  const samePulse = (mark?.pulse ?? heard.pulse) === pulse;
  if (typeof mark?.start === 'number') return samePulse ? undefined : { ...mark, pulse };

  const stated = { ...mark, at, start: startOf(run), pulse };
  if (opensPiece) return stated;
  if (mark && follows) {
    // `a tempo` and `Tempo I` bring their pulse along.
    return samePulse || typeof mark.start === 'string' ? undefined : { ...mark, pulse };
  }
  const sameTempo = heard.ramp.from === stated.start && heard.mark?.ramp === mark?.ramp;
  return sameTempo && samePulse ? undefined : stated;
}

/** Whether a run's mark is relative, and is to take whatever tempo it now comes to. */
function mayFollow(run: Run, heard: Stretch, runs: readonly Run[]): boolean {
  const { mark, keepsFigures, stretch, stepId } = run;
  if (!mark || keepsFigures) return false;
  // A modulation that a removed section hands on may have lost the tempo that it set out from.
  if (typeof mark.start === 'object') return stepId === stretch.stepId;
  if (mark.start === 'aTempo') return isRampMeant(heard.returnsTo, stretch.returnsTo, runs);
  return mark.start === undefined ? mark.ramp !== undefined : typeof mark.start !== 'number';
}

/**
 * `a tempo` may return to the ramp that it did, or to one that was just typed. It must not fall back
 * to the ramp of an earlier passage, nor to the second half of one that was cut.
 */
function isRampMeant(
  now: Stretch | undefined,
  old: Stretch | undefined,
  runs: readonly Run[],
): boolean {
  if (!now?.mark) return now?.stepId === old?.stepId;
  const run = runs.find(({ stepId, mark }) => stepId === now.stepId && mark === now.mark);
  return !run || (run.stretch === old && run.from === 0);
}

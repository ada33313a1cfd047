import { stringify } from 'safe-stable-stringify';

import { cached } from '@/lib/cached';
import { mapEach, times, type NonEmpty } from '@/lib/lists';
import { gridOf, type Grid } from '@/lib/model/grid';
import { withMetre } from '@/lib/model/gridEdits';
import { REPEATS } from '@/lib/model/limits';
import { stepsOf, type Sequence } from '@/lib/model/sequence';
import { gridsOf, marksOf, type Step } from '@/lib/model/step';
import { LINEAR, type TempoMark } from '@/lib/model/tempo';
import { clamp } from '@/lib/numbers';
import type { BarRef } from '@/lib/timing/barNumbers';
import { itemOf } from '@/lib/timing/order';
import { stepById, type Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { isPattern, isSteady, tempoOn } from '@/lib/timing/tempo';

import { programToEdit, type EditContext, type PatternLookup } from './context';
import { keepingTempos } from './keepingTempos';
import { withPulseStatedFor } from './ownPulse';
import { findStep, mapSteps, withMarks, withStep } from './steps';

export type BarChange = (bar: NonEmpty<Grid>) => NonEmpty<Grid>;

export function withRepeats(
  sequence: Sequence,
  stepId: string,
  count: number,
  context: PatternLookup,
): Sequence {
  const repeats = clamp(Math.round(count), REPEATS);
  const edited = withStep(sequence, stepId, (step) => ({ ...step, repeats }));
  return keepingTempos(sequence, edited, context);
}

/** Of a step that repeats, only the first bar becomes the pickup. */
export function withPickup(
  sequence: Sequence,
  stepId: string,
  pickup: boolean,
  context: EditContext,
): Sequence {
  const second = { stepId, repeat: 1 };
  const apart = pickup ? withStepSplit(sequence, second, context.mint.id(), context) : sequence;
  return withStep(apart, stepId, (step) => ({ ...step, pickup: pickup || undefined }));
}

/** A link among these steps first becomes the step's own, with its tempo, ramp and counted note. */
export function withBarsChanged(
  sequence: Sequence,
  stepIds: readonly string[],
  change: BarChange,
  context: PatternLookup,
): Sequence {
  const wanted = new Set(stepIds);
  const bars = new Map<string, NonEmpty<Grid>>();
  for (const step of stepsOf(sequence)) {
    const grids = wanted.has(step.id) && gridsOf(step, context.findPattern);
    if (grids)
      bars.set(step.id, change(mapEach(grids, (one) => (isPattern(one) ? gridOf(one) : one))));
  }
  const before = withPulseStatedFor(bars, withOwnTempos(sequence, wanted, context), context);
  const sections = mapSteps(before.sections, (step) => {
    const bar = bars.get(step.id);
    return bar ? { ...step, bar } : step;
  });
  return keepingTempos(before, { ...before, sections }, context);
}

/** A bar of one grid keeps what was set on its beats, as far as the new metre has them. */
export function retypedAs(typed: NonEmpty<Grid>): BarChange {
  const { groups, beatUnit: unit } = typed[0];
  return (bar) =>
    bar.length === 1 && typed.length === 1 ? [withMetre(bar[0], { groups, unit })] : typed;
}

const barText = cached(({ bar }: Step) => stringify(bar));

/** The steps that play the same bar as this one, which is among them. */
export function equalSteps(sequence: Sequence, step: Step): Step[] {
  return stepsOf(sequence).filter((other) => barText(other) === barText(step));
}

/** Makes one bar of a step a step of its own. It takes `newId`, unless it is the first. */
export function withBarApart(
  sequence: Sequence,
  bar: BarRef,
  newId: string,
  context: EditContext,
): Sequence {
  const next = { ...bar, repeat: bar.repeat + 1 };
  const ended = withStepSplit(sequence, next, context.mint.id(), context);
  return withStepSplit(ended, bar, newId, context);
}

/** The step's bars from this one on become the step `newId`. The piece sounds as it did. */
export function withStepSplit(
  sequence: Sequence,
  { stepId, repeat }: BarRef,
  newId: string,
  context: PatternLookup,
): Sequence {
  const whole = findStep(sequence, stepId)?.step;
  if (!whole || repeat <= 0 || repeat >= whole.repeats) return sequence;
  // The second half of a carried ramp would set out from the end of the first.
  const ramps = gridsOf(whole, context.findPattern)?.some(
    (one) => isPattern(one) && one.rampEnabled,
  );
  const settled =
    ramps && sequence.carryTempo ? withOwnTempos(sequence, new Set([stepId]), context) : sequence;

  return withStep(settled, stepId, (step) => {
    const earlier = marksOf(step).filter(({ at }) => at.bar < repeat);
    const later = marksOf(step)
      .slice(earlier.length)
      .map((mark) => ({ ...mark, at: { ...mark.at, bar: mark.at.bar - repeat } }));
    const splitFrom = step.splitFrom ?? step.id;
    const rest = { ...step, id: newId, splitFrom, label: undefined, barNumber: undefined };
    return [
      withMarks({ ...step, repeats: repeat }, earlier),
      withMarks({ ...rest, repeats: step.repeats - repeat }, later),
    ];
  });
}

/** Writes the tempo of links that play at their pattern's as marks. */
function withOwnTempos(
  sequence: Sequence,
  stepIds: ReadonlySet<string>,
  context: PatternLookup,
): Sequence {
  const isMeant = ({ id, tempo }: Step): boolean => tempo === 'pattern' && stepIds.has(id);
  if (!stepsOf(sequence).some(isMeant)) return sequence;
  const program = programToEdit(sequence, context);
  const sections = mapSteps(sequence.sections, (step) => {
    const link = isMeant(step) && stepById(program, step.id);
    if (!link || !link.atPatternTempo) return step;
    return withMarks(
      step,
      rampsThroughSection(link, program) ? markOnEachBeat(link) : marksOfLink(link),
    );
  });
  return keepingTempos(sequence, { ...sequence, sections }, context);
}

/** As one mark, such a ramp would run on through the passes instead of starting again. */
function rampsThroughSection(
  { sectionId, spans, repeats }: ProgramStep,
  { sections }: Program,
): boolean {
  const section = itemOf(sections, sectionId);
  const isOneRamp = repeats === 1 && spans.length === 1 && !isSteady(spans[0].stretch);
  return isOneRamp && section?.steps.items.length === 1 && section.plays !== 1;
}

function markOnEachBeat(link: ProgramStep): TempoMark[] {
  return times(link.beats, (beat) => {
    const { bpm: start, pulse } = tempoOn(link, 0, beat);
    const toBpm = tempoOn(link, 0, beat + 1).bpm;
    return { at: { bar: 0, beat }, start, pulse, ramp: { ...LINEAR, toBpm } };
  });
}

/** A pattern's ramp starts again in each bar. */
function marksOfLink({ spans, repeats }: ProgramStep): TempoMark[] {
  const holds = spans.length === 1 && isSteady(spans[0].stretch);
  return times(holds ? 1 : repeats, (bar) =>
    spans.map(({ beat, stretch }) => {
      const { from: start, to: toBpm, curve } = stretch.ramp;
      const ramp = isSteady(stretch) ? undefined : { ...curve, toBpm };
      return { at: { bar, beat }, start, pulse: stretch.pulse, ramp };
    }),
  ).flat();
}

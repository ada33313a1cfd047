import { QUARTER } from '@/lib/model/pulse';
import type { Mint } from '@/lib/model/record';
import { newSection, stepsOf, type Section, type Sequence } from '@/lib/model/sequence';
import { marksOf, type Step } from '@/lib/model/step';
import { STEP_START } from '@/lib/model/tempo';
import { stepById } from '@/lib/timing/program';

import { precedingSteps, programToEdit, type EditContext } from './context';
import { withPortions } from './keepingTempos';
import { numberedAfterInsert } from './numbering';
import { withPulseStatedFor, withTypedPulsesStated } from './ownPulse';
import { portionBeside, portionsOf, steadyPortion, type Portion } from './portions';
import { startOf } from './runs';
import { findStep, withStep } from './steps';

/** Where new steps go: at the end of the piece, or beside the step with this id. */
export type Place = 'end' | { readonly before: string } | { readonly after: string };

/** Unnamed sections that play once melt into the section at `place`. Others split it. */
export function withInserted(
  sequence: Sequence,
  added: readonly Section[],
  place: Place,
  context: EditContext,
): Sequence {
  const steps = stepsOf({ sections: added });
  const firstMarked = steps.findIndex(({ tempo }) => tempo !== undefined);
  const unmarked = firstMarked < 0 ? steps : steps.slice(0, firstMarked);
  const neighbourId = neighbourAt(place) ?? stepsOf(sequence).at(-1)?.id ?? '';
  const parts = unmarked.flatMap(({ bar }) => bar);
  const before = withPulseStatedFor(new Map([[neighbourId, parts]]), sequence, context);

  const placed = spliced(before, added, place, context.mint);
  const edited = { ...before, sections: numberedAfterInsert(stepsOf(before)[0], placed) };
  const [first] = steps;
  if (!first) return edited;

  const program = programToEdit(before, context);
  const portions = portionsOf(program);
  const preceding = stepById(program, precedingSteps(placed, context).get(first.id) ?? '');
  const following = place !== 'end' && 'before' in place && stepById(program, place.before);
  const neighbour = following || preceding || program.steps.items[0];
  const joined = neighbour
    ? portionBeside(neighbour, neighbour === preceding ? 'after' : 'before', portions)
    : steadyPortion(context.defaultBpm, QUARTER);

  // Bars added at the end hold the tempo that a ramp has reached, and do not lengthen it.
  const endsRamp = place === 'end' && joined.stretch.mark?.ramp !== undefined;
  if (!endsRamp) unmarked.forEach(({ id }) => portions.set(id, [joined]));
  const opened = withStep(edited, first.id, (step) => {
    if (step.tempo) return preceding ? step : asOpening(step, joined);
    return endsRamp ? { ...step, tempo: [{ at: STEP_START }] } : step;
  });
  return withPortions(withTypedPulsesStated(steps, opened, context), portions, context);
}

/** The copy takes no mark, label or number, and joins its original's stretch. */
export function withStepDuplicated(
  sequence: Sequence,
  stepId: string,
  context: EditContext,
): Sequence {
  const step = findStep(sequence, stepId)?.step;
  if (!step) return sequence;
  const copy = newSection(context.mint, [copyOfStep(step, context.mint)]);
  return withInserted(sequence, [copy], { after: stepId }, context);
}

export function copyOfStep({ bar, repeats, tempo, pickup, onPasses }: Step, mint: Mint): Step {
  const copy = { id: mint.id(), bar, repeats, pickup, onPasses };
  return tempo === 'pattern' ? { ...copy, tempo } : copy;
}

function neighbourAt(place: Place): string | undefined {
  if (place === 'end') return undefined;
  return 'before' in place ? place.before : place.after;
}

/** With nothing before it, a mark takes what it leaves unsaid from the old opening tempo. */
function asOpening(step: Step, opening: Portion): Step {
  const [mark, ...later] = marksOf(step);
  if (!mark) return step;
  const start = typeof mark.start === 'number' ? mark.start : startOf(opening);
  return { ...step, tempo: [{ ...mark, start, pulse: mark.pulse ?? opening.pulse }, ...later] };
}

/** The sections with the new ones in place, and no tempo looked after yet. */
function spliced(
  sequence: Sequence,
  added: readonly Section[],
  place: Place,
  mint: Mint,
): Section[] {
  const found = findStep(sequence, neighbourAt(place) ?? '');
  if (place === 'end' || !found) return appended(sequence.sections, added);
  const { section: host, step } = found;
  const index = 'before' in place ? found.index : found.index + 1;
  const [above, below] = [host.steps.slice(0, index), host.steps.slice(index)];
  const replacing = (...sections: Section[]): Section[] =>
    sequence.sections.flatMap((section) => (section === host ? sections : section));

  if (added.every(isPlain)) {
    // Bars that are inserted from an ending belong to it.
    const { onPasses } = step;
    const steps = stepsOf({ sections: added }).map((one) =>
      onPasses ? { ...one, onPasses } : one,
    );
    return replacing({ ...host, steps: [...above, ...steps, ...below] });
  }
  if (above.length === 0) return replacing(...added, host);
  const rest = below.length > 0 ? [{ ...newSection(mint, below), plays: host.plays }] : [];
  const leading = appended([{ ...host, steps: above }], added);
  return replacing(...appended(leading, rest, isPlain));
}

/** Plain bars go on in the last section, unless they would be repeated there. */
function appended(
  sections: readonly Section[],
  added: readonly Section[],
  takesMore: (last: Section) => boolean = ({ plays, steps }) => plays === 1 || steps.length === 0,
): Section[] {
  const [last, first] = [sections.at(-1), added[0]];
  if (!last || !first || !takesMore(last)) return [...sections, ...added];
  const earlier = sections.slice(0, -1);
  if (isPlain(first)) {
    return [...earlier, { ...last, steps: [...last.steps, ...first.steps] }, ...added.slice(1)];
  }
  return [...(isPlain(last) && last.steps.length === 0 ? earlier : sections), ...added];
}

function isPlain({ name, plays }: Section): boolean {
  return name === undefined && plays === 1;
}

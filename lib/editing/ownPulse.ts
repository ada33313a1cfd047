import type { Pulse } from '@/lib/model/pulse';
import { stepsOf, type Sequence } from '@/lib/model/sequence';
import { isLink, marksOf, type BarPart, type Step } from '@/lib/model/step';
import { stepById } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { countedNote } from '@/lib/timing/tempo';

import { precedingIn, programToEdit, type PatternLookup } from './context';
import { withPortions } from './keepingTempos';
import { withMarkAt } from './marks';
import { stretchAt } from './points';
import { portionsOf, withFiguresKept } from './portions';

/**
 * Under a mark whose pulse is `own`, each bar counts its own beat. So at 120, a 5/8 that joins or
 * replaces a 4/4 would have eighths as long as those quarters. To prevent that, this first states the
 * note that each bar of the stretch counts. `newcomers` are the new grids, by the step that they join.
 */
export function withPulseStatedFor(
  newcomers: ReadonlyMap<string, readonly BarPart[]>,
  sequence: Sequence,
  context: PatternLookup,
): Sequence {
  if (!hasOwnPulse(sequence)) return sequence;
  const program = programToEdit(sequence, context);
  const countsOtherwise = (step: ProgramStep): boolean =>
    (newcomers.get(step.id) ?? []).some(
      (part) => !isLink(part) && countedNote(part) !== noteOf(step),
    );
  const affected = program.steps.items.filter(countsOtherwise).flatMap(({ spans }) => spans);
  const stretches = new Set(affected.map(({ stretch }) => stretch));

  const portions = portionsOf(program);
  for (const step of program.steps.items) {
    const stated = portions
      .get(step.id)
      ?.map((one) =>
        one.pulse === 'own' && stretches.has(one.stretch) ? { ...one, pulse: noteOf(step) } : one,
      );
    if (stated) portions.set(step.id, withFiguresKept(stated));
  }
  return withPortions(sequence, portions, context);
}

/** A typed mark that would inherit the pulse `own` gets the note of the bar whose tempo it takes. */
export function withTypedPulsesStated(
  typed: readonly Step[],
  sequence: Sequence,
  context: PatternLookup,
): Sequence {
  if (!hasOwnPulse(sequence)) return sequence;
  let edited = sequence;
  for (const step of typed) {
    const [mark] = marksOf(step);
    if (!mark || mark.pulse) continue;
    const program = programToEdit(edited, context);
    const point = { stepId: step.id, at: mark.at };
    const stretch = stretchAt(program, point);
    const earlierId = stretch?.returnsTo?.stepId ?? precedingIn(program).get(step.id) ?? '';
    const source =
      mark.start === 'tempoPrimo' ? program.steps.items[0] : stepById(program, earlierId);
    if (source && stretch?.pulse === 'own') {
      edited = withMarkAt(edited, point, { ...mark, pulse: noteOf(source) });
    }
  }
  return edited;
}

function hasOwnPulse(sequence: Sequence): boolean {
  return stepsOf(sequence).some((step) => marksOf(step).some(({ pulse }) => pulse === 'own'));
}

/** The note that a step counts as its own, if all its grids agree. */
export function noteOf({ grids }: ProgramStep): Pulse | 'own' {
  const note = countedNote(grids[0]);
  return grids.every((grid) => countedNote(grid) === note) ? note : 'own';
}

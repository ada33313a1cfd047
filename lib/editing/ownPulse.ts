import type { Sequence } from '@/lib/model/sequence';
import { isLink, type BarPart } from '@/lib/model/step';
import { stepById } from '@/lib/timing/program';
import { countedNote } from '@/lib/timing/tempo';

import { programToEdit, type Patterns } from './context';
import { withPortions } from './keepingTempos';
import { fixed, portionsOf, type Portion } from './portions';

/**
 * Under a mark whose pulse is `own`, new grids would count their own beat, whatever the step at
 * their side counts. If that differs, this writes out the notes that its stretch counts.
 */
export function withPulseStatedFor(
  newcomers: readonly BarPart[],
  sequence: Sequence,
  stepId: string,
  context: Patterns,
): Sequence {
  const program = programToEdit(sequence, context);
  const { spans = [], grids = [] } = stepById(program, stepId) ?? {};
  const stretches = spans.map(({ stretch }) => stretch).filter(({ pulse }) => pulse === 'own');
  const countsOtherwise = (part: BarPart): boolean =>
    !isLink(part) && grids.some((grid) => countedNote(grid) !== countedNote(part));
  if (stretches.length === 0 || !newcomers.some(countsOtherwise)) return sequence;

  const portions = portionsOf(program);
  for (const [id, ofStep] of portions) {
    const [note, ...others] = new Set(stepById(program, id)?.grids.map((one) => countedNote(one)));
    const pulse: Portion['pulse'] = note && others.length === 0 ? note : 'own';
    const stated = ofStep.map((one) => (stretches.includes(one.stretch) ? { ...one, pulse } : one));
    portions.set(id, fixed(stated));
  }
  return withPortions(sequence, portions, context);
}

import { equalSteps, withBarApart, withBarsChanged, type BarChange } from '@/lib/editing/bars';
import type { EditContext } from '@/lib/editing/context';
import type { Mint } from '@/lib/model/record';
import type { Sequence } from '@/lib/model/sequence';
import { isLink, type Step } from '@/lib/model/step';
import type { ProgramStep } from '@/lib/timing/programStep';

import { barsLabel } from './labels';

/** What a change to a step's bar is meant for. */
export type Scope = 'bar' | 'step' | 'equals';

/** Narrowest first. There is a question to ask only if there are several. */
export function scopesOf(sequence: Sequence, step: Step): Scope[] {
  return [
    ...(step.repeats > 1 ? (['bar'] as const) : []),
    'step',
    ...(equalSteps(sequence, step).length > 1 ? (['equals'] as const) : []),
  ];
}

export function scopeName(scope: Scope, { bar, repeats }: Step): string {
  if (scope === 'equals') return 'All equal bars';
  if (scope === 'step' && bar.some(isLink)) return 'This step only';
  return scope === 'step' && repeats > 1 ? 'This step' : 'This bar';
}

/** The bars that a change will apply to, once its scope is chosen. */
export interface Target {
  /** "Bar 3", "Bars 3–5 and all equal bars" */
  readonly label: string;
  /** The step that the sheet goes on with after a change. */
  readonly stepId: string;
  /** The first change splits one bar off its step, or gives a link a grid of its own. */
  changing(change: BarChange): (sequence: Sequence, context: EditContext) => Sequence;
}

export function targetOf(
  sequence: Sequence,
  step: ProgramStep,
  { scope, repeat }: { readonly scope: Scope; readonly repeat: number },
  mint: Mint,
): Target {
  const stepId = scope === 'bar' && repeat > 0 ? mint.id() : step.id;
  const stepIds =
    scope === 'equals' ? equalSteps(sequence, step.written).map(({ id }) => id) : [stepId];
  const bar = { stepId: step.id, repeat };
  const bars = scope === 'bar' ? `Bar ${step.firstBar + repeat}` : barsLabel(step);
  return {
    label: scope === 'equals' ? `${bars} and all equal bars` : bars,
    stepId,
    changing: (change) => (draft, context) => {
      const apart = scope === 'bar' ? withBarApart(draft, bar, stepId, context) : draft;
      return withBarsChanged(apart, stepIds, change, context);
    },
  };
}

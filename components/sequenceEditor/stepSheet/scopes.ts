import { equalSteps, withBarApart, withBarsChanged, type BarChange } from '@/lib/editing/bars';
import type { EditContext } from '@/lib/editing/context';
import type { Mint } from '@/lib/model/record';
import type { Sequence } from '@/lib/model/sequence';
import { isLink, type Step } from '@/lib/model/step';
import type { ProgramStep } from '@/lib/timing/programStep';

import type { GridPage, Page } from './pages';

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

/** The steps that a scope comes to. */
export interface Target {
  /** The one that the sheet goes on with. */
  readonly stepId: string;
  readonly stepIds: readonly string[];
  changing(change: BarChange): (sequence: Sequence, context: EditContext) => Sequence;
}

export function targetOf(
  sequence: Sequence,
  step: Step,
  { scope, repeat }: { readonly scope: Scope; readonly repeat: number },
  mint: Mint,
): Target {
  const stepId = scope === 'bar' && repeat > 0 ? mint.id() : step.id;
  const stepIds = scope === 'equals' ? equalSteps(sequence, step).map(({ id }) => id) : [stepId];
  const bar = { stepId: step.id, repeat };
  return {
    stepId,
    stepIds,
    changing: (change) => (draft, context) => {
      const apart = scope === 'bar' ? withBarApart(draft, bar, stepId, context) : draft;
      return withBarsChanged(apart, stepIds, change, context);
    },
  };
}

export function gridPageOf(stepIds: readonly string[]): GridPage {
  return { name: 'beats', stepIds, part: 0, index: 0 };
}

/** The beats themselves, unless it must first be asked which bars are meant. */
export function beatsPageOf(sequence: Sequence, { written }: ProgramStep): Page {
  const isClear = scopesOf(sequence, written).length === 1 && !written.bar.some(isLink);
  return isClear ? gridPageOf([written.id]) : { name: 'scope' };
}

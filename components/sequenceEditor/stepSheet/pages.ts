import type { SetStateAction } from 'react';

import { ROW_HEIGHT } from '@/components/theme/tokens';
import type { Point } from '@/lib/editing/points';
import type { FoundStep } from '@/lib/editing/steps';
import type { Sequence } from '@/lib/model/sequence';
import { linkedIds } from '@/lib/model/step';
import type { Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';

import type { SequenceEdits } from '../useSequenceEdits';
import { barsLabel } from './labels';
import type { Target } from './scopes';

/** The pages for typed bars and for a saved pattern, beside one bar of the step. */
export interface InsertPage {
  readonly name: 'insert' | 'patterns';
  readonly edge: 'before' | 'after';
  readonly repeat: number;
}

/** The grid controls, at one beat of one part of the bar. */
export interface GridPage {
  readonly name: 'beats' | 'beat' | 'tuplet' | 'layers' | 'save';
  readonly target: Target;
  readonly part: number;
  readonly index: number;
}

/** The tempo page. With a new `key`, it opens afresh at `point`. */
export interface MarkPage {
  readonly name: 'tempo';
  readonly point?: Point;
  readonly key: number;
}

export type Page =
  | { readonly name: 'main' | 'scope' | 'form' }
  | MarkPage
  | { readonly name: 'metre'; readonly unreadable?: boolean }
  | InsertPage
  | GridPage;

export const MAIN: Page = { name: 'main' };

export function gridPageOf(target: Target): GridPage {
  return { name: 'beats', target, part: 0, index: 0 };
}

export interface SheetProps {
  readonly sequence: Sequence;
  readonly program: Program;
  readonly found: FoundStep;
  readonly edits: SequenceEdits;
  /** With `stepId`, the sheet goes on with that step, as after one bar was split off. */
  readonly onPage: (page: SetStateAction<Page>, stepId?: string) => void;
  readonly onClose: () => void;
}

/** For the pages that need a step which can be played. */
export interface PageProps extends SheetProps {
  readonly step: ProgramStep;
}

interface Frame {
  readonly title: string;
  readonly height?: number;
  readonly pageKey?: number;
  readonly back?: Page;
  readonly doneLabel?: 'Cancel';
}

export function frameOf(page: Page, step: ProgramStep | undefined): Frame {
  if (!step) return { title: 'Unreadable pattern', height: 220 };
  switch (page.name) {
    case 'main':
      return { title: barsLabel(step), height: 556 + ROW_HEIGHT * linkedIds(step.written).length };
    case 'metre':
      return { title: 'Metre', height: 340, back: MAIN };
    case 'tempo':
      return { title: 'Tempo', pageKey: page.key, height: 760, back: MAIN };
    case 'form':
      return { title: barsLabel(step), back: MAIN };
    case 'insert':
      return { title: `Insert ${page.edge}`, doneLabel: 'Cancel', back: MAIN };
    case 'patterns':
      return { title: 'Saved patterns', doneLabel: 'Cancel', back: { ...page, name: 'insert' } };
    case 'scope':
      return { title: 'Beats and accents', height: 470, back: MAIN };
    case 'beats':
      return { title: 'Beats and accents', back: MAIN };
    case 'beat':
      return { title: `Beat ${page.index + 1}`, back: { ...page, name: 'beats' } };
    case 'tuplet':
      return { title: 'Tuplet', back: { ...page, name: 'beat' } };
    case 'layers':
      return { title: 'Layers', back: { ...page, name: 'beats' } };
    case 'save':
      return {
        title: 'Save as a pattern',
        height: 240,
        doneLabel: 'Cancel',
        back: { ...page, name: 'beats' },
      };
  }
}

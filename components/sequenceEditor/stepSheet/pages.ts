import type { SetStateAction } from 'react';

import type { FoundStep } from '@/lib/editing/steps';
import type { Sequence } from '@/lib/model/sequence';
import type { Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';

import type { SequenceEdits } from '../useSequenceEdits';

/** The pages for typed bars and for a saved pattern, beside one bar of the step. */
export interface InsertPage {
  readonly name: 'insert' | 'patterns';
  readonly edge: 'before' | 'after';
  readonly repeat: number;
}

/** The grid controls, at one beat of one part of the bar. They edit all of `stepIds`. */
export interface GridPage {
  readonly name: 'beats' | 'beat' | 'tuplet' | 'layers' | 'save';
  readonly stepIds: readonly string[];
  readonly part: number;
  readonly index: number;
}

export type Page =
  | { readonly name: 'main' | 'tempo' | 'scope' | 'form' }
  | { readonly name: 'metre'; readonly unreadable?: boolean }
  | InsertPage
  | GridPage;

export const MAIN: Page = { name: 'main' };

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
  readonly back?: Page;
  readonly doneLabel?: 'Cancel';
}

/** `bars` names the step, and `rows` counts those of its main page. */
export function frameOf(page: Page, bars: string, rows: number): Frame {
  switch (page.name) {
    case 'main':
      return { title: bars, height: 272 + 57 * rows };
    case 'metre':
      return { title: 'Metre', height: 340, back: MAIN };
    case 'tempo':
      return { title: 'Tempo', height: 760, back: MAIN };
    case 'form':
      return { title: 'Mark, number and section', back: MAIN };
    case 'insert':
      return { title: `Insert ${page.edge}`, doneLabel: 'Cancel', back: MAIN };
    case 'patterns':
      return { title: 'Saved patterns', doneLabel: 'Cancel', back: { ...page, name: 'insert' } };
    case 'scope':
    case 'beats':
      return { title: 'Beats and accents', back: MAIN };
    case 'beat':
      return { title: `Beat ${page.index + 1}`, back: { ...page, name: 'beats' } };
    case 'tuplet':
      return { title: 'Tuplet', back: { ...page, name: 'beat' } };
    case 'layers':
      return { title: 'Layers', back: { ...page, name: 'beats' } };
    case 'save':
      return { title: 'Save as a pattern', doneLabel: 'Cancel', back: { ...page, name: 'beats' } };
  }
}

/** "Bar 6", "Bars 3–5", "Pickup" */
export function barsLabel({ written, firstBar, repeats }: ProgramStep): string {
  if (written.pickup) return 'Pickup';
  return repeats > 1 ? `Bars ${firstBar}–${firstBar + repeats - 1}` : `Bar ${firstBar}`;
}

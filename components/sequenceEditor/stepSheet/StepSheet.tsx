import { useState, type ReactNode, type SetStateAction } from 'react';

import { useDrafts, useProgram } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { commitEntry } from '@/components/ui/pendingEntry';
import { findStep } from '@/lib/editing/steps';
import { stepById } from '@/lib/timing/program';

import { useSequenceEdits } from '../useSequenceEdits';
import { FormPage } from './FormPage';
import { GridPages } from './GridPages';
import { InsertPages } from './InsertPages';
import { MainPage } from './MainPage';
import { MetrePage } from './MetrePage';
import { frameOf, MAIN, type Page, type PageProps } from './pages';
import { ScopePage } from './ScopePage';
import { TempoPage } from './TempoPage';

interface Props {
  readonly sequenceId: string;
  readonly stepId: string;
  readonly onClose: () => void;
}

/** One sheet serves all the pages: iOS does not present a modal while it dismisses another. */
export function StepSheet({ sequenceId, stepId: openedId, onClose }: Props): ReactNode {
  const sequence = useDrafts((drafts) => drafts.sequence.find(sequenceId));
  const program = useProgram({ kind: 'sequence', id: sequenceId });
  const edits = useSequenceEdits(sequenceId);
  const [page, setPage] = useState(MAIN);
  const [stepId, setStepId] = useState(openedId);
  const found = sequence && findStep(sequence, stepId);
  if (!found) return null;

  function onPage(next: SetStateAction<Page>, nextStepId?: string): void {
    setPage(next);
    if (nextStepId) setStepId(nextStepId);
  }

  function goBack(to: Page): void {
    commitEntry();
    setPage(to);
  }

  const step = stepById(program, stepId);
  const props = { sequence, program, found, edits, onPage, onClose };
  const { back, ...frame } = frameOf(page, step);
  return (
    <Sheet
      {...frame}
      isList={page.name === 'patterns'}
      onBack={back && (() => goBack(back))}
      onDone={page.name === 'metre' && page.unreadable ? commitEntry : undefined}
      onClose={onClose}
    >
      {step ? <PageOf {...props} step={step} page={page} /> : <MainPage {...props} />}
    </Sheet>
  );
}

function PageOf({ page, ...props }: PageProps & { readonly page: Page }): ReactNode {
  switch (page.name) {
    case 'main':
      return <MainPage {...props} />;
    case 'metre':
      return <MetrePage {...props} />;
    case 'tempo':
      return <TempoPage {...props} page={page} />;
    case 'form':
      return <FormPage key={props.step.id} {...props} />;
    case 'scope':
      return <ScopePage {...props} />;
    case 'insert':
    case 'patterns':
      return <InsertPages {...props} page={page} />;
    default:
      return <GridPages {...props} page={page} />;
  }
}

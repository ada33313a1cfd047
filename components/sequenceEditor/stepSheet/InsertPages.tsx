import type { ReactNode } from 'react';

import { useDrafts, useServices } from '@/components/hooks/services';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { withStepSplit } from '@/lib/editing/bars';
import { withInserted, type Place } from '@/lib/editing/insert';
import { barsOf } from '@/lib/editing/points';
import { newSection, type Section } from '@/lib/model/sequence';
import { newLinkStep } from '@/lib/model/step';

import { PassageForm } from '../passage/PassageForm';
import { PatternList } from '../PatternList';
import { BarStepper } from './BarStepper';
import type { InsertPage, PageProps } from './pages';

export function InsertPages(props: PageProps & { readonly page: InsertPage }): ReactNode {
  const { sequence, program, step, edits, page, onPage, onClose } = props;
  const { drafts, mint } = useServices();
  const text = useDrafts((all) => all.passageOf(sequence.id));
  /** The first of the step's bars to follow the new ones. */
  const next = { stepId: step.id, repeat: page.edge === 'before' ? page.repeat : page.repeat + 1 };
  const place: Place = next.repeat === 0 ? { before: step.id } : { after: step.id };

  function insert(sections: readonly Section[]): boolean {
    const inserted = edits.edit((draft, context) =>
      withInserted(withStepSplit(draft, next, mint.id(), context), sections, place, context),
    );
    if (inserted) onClose();
    return inserted;
  }

  if (page.name === 'patterns') {
    return <PatternList onPick={(id) => insert([newSection(mint, [newLinkStep(mint, id)])])} />;
  }
  return (
    <>
      {step.repeats > 1 && (
        <BarStepper
          label={page.edge === 'before' ? 'Before bar' : 'After bar'}
          program={program}
          bars={barsOf(step)}
          value={{ stepId: step.id, repeat: page.repeat }}
          onChange={({ repeat }) => onPage({ ...page, repeat })}
        />
      )}
      <LinkRow label="A saved pattern" onPress={() => onPage({ ...page, name: 'patterns' })} />
      <Text variant="caption">Or type a passage</Text>
      <PassageForm
        text={text}
        program={program}
        place={place}
        onChangeText={(typed) => drafts.setPassage(sequence.id, typed)}
        onAdd={(sections) => insert(sections) && drafts.setPassage(sequence.id, '')}
      />
    </>
  );
}

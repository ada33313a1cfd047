import type { ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { Section } from '@/lib/model/sequence';
import { buildPassage } from '@/lib/notation/buildPassage';
import { readPassage, type Destination } from '@/lib/notation/passage';
import { counted } from '@/lib/text/labels';

export interface PassageProps extends Destination {
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  readonly onAdd: (sections: Section[]) => void;
}

export function PassageForm({
  text,
  program,
  place,
  onChangeText,
  onAdd,
}: PassageProps): ReactNode {
  const { mint } = useServices();
  const reading = readPassage(text, { program, place });
  const passage = reading.ok && reading.value.barCount > 0 ? reading.value : undefined;

  return (
    <>
      <TextField
        label="Passage"
        value={text}
        problem={reading.ok ? undefined : reading.problem}
        multiline
        autoFocus
        onChangeText={onChangeText}
      />
      <Button
        label={passage ? `Add ${counted(passage.barCount, 'bar')}` : 'Add bars'}
        variant="primary"
        disabled={!passage}
        onPress={() => passage && onAdd(buildPassage(passage, mint))}
      />
    </>
  );
}

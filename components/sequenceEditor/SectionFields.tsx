import { useState, type ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { withPlays, withSectionName } from '@/lib/editing/sections';
import { PASSES } from '@/lib/model/limits';
import { fitName } from '@/lib/model/name';
import { lastPassOf, type Section } from '@/lib/model/sequence';

import type { SequenceEdits } from './useSequenceEdits';

interface Props {
  readonly section: Section;
  readonly edits: SequenceEdits;
}

/** A section's name, and how often it plays. */
export function SectionFields({ section, edits }: Props): ReactNode {
  const { id, plays } = section;
  // The section's own name is tidied, and would lose a space as soon as it was typed.
  const [name, setName] = useState(section.name ?? '');
  // Switching the cue off brings back the count from before it.
  const [count, setCount] = useState(lastPassOf(section));

  function rename(text: string): void {
    setName(fitName(text));
    edits.edit((sequence) => withSectionName(sequence, id, text), `name ${id}`);
  }

  function setPlays(wanted: Section['plays']): void {
    if (wanted !== 'cue') setCount(wanted);
    edits.adjust(`plays ${id}`, (sequence, context) => withPlays(sequence, id, wanted, context));
  }

  return (
    <>
      <TextField
        label="Section name"
        value={name}
        autoCapitalize="sentences"
        enterKeyHint="done"
        onChangeText={rename}
      />
      <SwitchRow
        label="Repeat until Go"
        value={plays === 'cue'}
        onChange={(waits) => setPlays(waits ? 'cue' : count)}
      />
      {plays === 'cue' ? (
        <Row label="Times played">
          <Text variant="caption">After Go, it finishes its pass</Text>
        </Row>
      ) : (
        <StepperRow label="Times played" value={plays} limits={PASSES} onChange={setPlays} />
      )}
    </>
  );
}

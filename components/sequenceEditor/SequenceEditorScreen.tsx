import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EditorHeader } from '@/components/editing/EditorHeader';
import { LeaveGuard } from '@/components/editing/LeaveGuard';
import { useDrafts, useIsOpen, usePlayback } from '@/components/hooks/services';
import { useIsLandscape } from '@/components/hooks/useIsLandscape';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { SPACE } from '@/components/theme/tokens';
import { counterText } from '@/components/transport/status';
import { TransportBar } from '@/components/transport/TransportBar';
import { useOpenMusic } from '@/components/transport/useOpenMusic';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Form } from '@/components/ui/Form';
import { Message } from '@/components/ui/Message';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { RecordRef } from '@/lib/model/record';
import { sequenceName, wholeSteps } from '@/lib/model/sequence';
import { counted } from '@/lib/text/labels';
import type { Program } from '@/lib/timing/program';

import { AddSteps } from './AddSteps';
import { StepList } from './StepList';
import { StepSheet } from './StepSheet';
import { useProgram } from './useProgram';
import { useStepEdits } from './useStepEdits';

export function SequenceEditorScreen({ id }: { readonly id: string }): ReactNode {
  const subject: RecordRef = { kind: 'sequence', id };
  const sequence = useDrafts((drafts) => drafts.sequence.find(id));
  const program = useProgram(sequence);
  const edits = useStepEdits(id);
  const landscape = useIsLandscape();
  const [openStepId, setOpenStepId] = useState<string>();
  useOpenMusic(subject, sequence !== undefined);

  if (!sequence) return <NotFoundScreen kind="sequence" />;
  const title = sequenceName(sequence);
  const steps = wholeSteps(sequence.steps);
  const listing = { steps, program, edits };
  const list =
    steps.length > 0 ? (
      <StepList {...listing} onOpen={setOpenStepId} />
    ) : (
      <Message text="Empty sequence" />
    );
  const preview = <Preview subject={subject} program={program} />;

  return (
    <Screen title={title} wide={landscape}>
      <EditorHeader
        subject={subject}
        title={title}
        name={sequence.name}
        onRename={(name) => edits.edit((draft) => ({ ...draft, name }))}
      />
      <Columns main={list} stacked={!landscape}>
        <Form contentContainerStyle={styles.options}>
          <AddSteps sequence={sequence} edits={edits} />
          <Card>
            <SwitchRow
              label="Loop"
              value={sequence.loop}
              onChange={(loop) => edits.edit((draft) => ({ ...draft, loop }))}
            />
            <SwitchRow
              label="Carry tempo"
              value={sequence.carryTempo}
              onChange={(carryTempo) => edits.edit((draft) => ({ ...draft, carryTempo }))}
            />
          </Card>
        </Form>
        {landscape && preview}
      </Columns>
      {!landscape && preview}
      {openStepId && (
        <StepSheet {...listing} stepId={openStepId} onClose={() => setOpenStepId(undefined)} />
      )}
      <LeaveGuard {...subject} />
    </Screen>
  );
}

interface PreviewProps {
  readonly subject: RecordRef;
  readonly program: Program;
}

function Preview({ subject, program }: PreviewProps): ReactNode {
  const isOpen = useIsOpen(subject);
  const counter = usePlayback((state) => isOpen && state.status !== 'idle' && counterText(state));
  return (
    <TransportBar
      subject={subject}
      title={counter || 'Preview'}
      detail={counted(program.barCount, 'bar')}
      disabled={program.steps.length === 0}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.m },
});

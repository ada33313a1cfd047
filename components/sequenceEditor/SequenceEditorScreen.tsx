import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EditorHeader } from '@/components/editing/EditorHeader';
import { LeaveGuard } from '@/components/editing/LeaveGuard';
import { useDrafts, useIsOnStage, usePlayback } from '@/components/hooks/services';
import { useIsLandscape } from '@/components/hooks/useIsLandscape';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { SPACE } from '@/components/theme/tokens';
import { counterText } from '@/components/transport/status';
import { TransportBar } from '@/components/transport/TransportBar';
import { useStage } from '@/components/transport/useStage';
import { Card } from '@/components/ui/Card';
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
  useStage(subject, sequence !== undefined);

  if (!sequence) return <NotFoundScreen kind="sequence" />;
  const title = sequenceName(sequence);
  const steps = wholeSteps(sequence.steps);
  const listing = { steps, program, edits };

  return (
    <Screen title={title} wide={landscape}>
      <EditorHeader
        subject={subject}
        title={title}
        name={sequence.name}
        onRename={(name) => edits.edit((draft) => ({ ...draft, name }))}
      />
      <View style={[styles.body, landscape && styles.sideBySide]}>
        {steps.length > 0 ? (
          <StepList {...listing} onOpen={setOpenStepId} />
        ) : (
          <Message text="Empty sequence" />
        )}
        <View style={landscape ? styles.sidePanel : styles.below}>
          <ScrollView contentContainerStyle={styles.options} keyboardShouldPersistTaps="handled">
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
          </ScrollView>
          {landscape && <Preview subject={subject} program={program} />}
        </View>
      </View>
      {!landscape && <Preview subject={subject} program={program} />}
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
  const onStage = useIsOnStage(subject);
  const counter = usePlayback((state) => onStage && state.status !== 'idle' && counterText(state));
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
  body: { flex: 1, gap: SPACE.m, paddingTop: SPACE.m },
  sideBySide: { flexDirection: 'row', gap: SPACE.l, paddingBottom: SPACE.s },
  sidePanel: { width: '40%', minWidth: 280 },
  below: { flexShrink: 1 },
  options: { gap: SPACE.m },
});

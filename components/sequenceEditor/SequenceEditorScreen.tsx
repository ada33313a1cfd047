import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EditorHeader } from '@/components/editing/EditorHeader';
import { LeaveGuard } from '@/components/editing/LeaveGuard';
import { useIsLandscape } from '@/components/hooks/room';
import { useDrafts, useIsOpen, usePlayback, useProgram } from '@/components/hooks/services';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { counterText } from '@/components/transport/status';
import { TransportBar } from '@/components/transport/TransportBar';
import { useOpenMusic } from '@/components/transport/useOpenMusic';
import { Columns } from '@/components/ui/Columns';
import { Form } from '@/components/ui/Form';
import { Message } from '@/components/ui/Message';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { RecordRef } from '@/lib/model/record';
import { sequenceName, type Sequence } from '@/lib/model/sequence';
import { capitalised, counted, durationLabel, joinedByDots } from '@/lib/text/labels';
import { passLabel } from '@/lib/text/listLabels';
import { pieceDuration } from '@/lib/timing/length';
import type { Program } from '@/lib/timing/program';

import { AddSteps } from './AddSteps';
import { hasHeadings, type RowRef } from './list/rows';
import { StepList } from './list/StepList';
import { SectionSheet } from './SectionSheet';
import { StepSheet } from './stepSheet/StepSheet';
import { useSequenceEdits } from './useSequenceEdits';

export function SequenceEditorScreen({ id }: { readonly id: string }): ReactNode {
  const subject: RecordRef = { kind: 'sequence', id };
  const sequence = useDrafts((drafts) => drafts.sequence.find(id));
  const program = useProgram(subject);
  const { edit } = useSequenceEdits(id);
  const landscape = useIsLandscape();
  const [opened, setOpened] = useState<RowRef>();
  const close = (): void => setOpened(undefined);
  useOpenMusic(subject, sequence !== undefined);

  if (!sequence) return <NotFoundScreen kind="sequence" />;
  const title = sequenceName(sequence);
  const isEmpty = program.stepCount === 0;
  const list = (
    <View style={styles.list}>
      {(!isEmpty || hasHeadings(sequence.sections)) && (
        <StepList sequenceId={id} program={program} opened={opened} onOpen={setOpened} />
      )}
      {isEmpty && (
        <Message text="Empty sequence">
          <Text variant="caption" style={styles.hint}>
            Add saved patterns as steps, or type bars such as 7/8x3 4/4.
          </Text>
        </Message>
      )}
    </View>
  );
  const preview = <Preview subject={subject} program={program} />;

  return (
    <Screen title={title} wide={landscape}>
      <EditorHeader subject={subject} title={title} />
      <Columns main={list} stacked={!landscape}>
        <Form>
          <AddSteps sequenceId={id} program={program} />
          <Switches
            loop={sequence.loop}
            carryTempo={sequence.carryTempo}
            onChange={(change) => edit((draft) => ({ ...draft, ...change }))}
          />
        </Form>
        {landscape && preview}
      </Columns>
      {!landscape && preview}
      {opened?.kind === 'step' && <StepSheet sequenceId={id} stepId={opened.id} onClose={close} />}
      {opened?.kind === 'section' && (
        <SectionSheet sequenceId={id} sectionId={opened.id} onClose={close} />
      )}
      <LeaveGuard {...subject} />
    </Screen>
  );
}

type Options = Pick<Sequence, 'loop' | 'carryTempo'>;

interface SwitchesProps extends Options {
  readonly onChange: (change: Partial<Options>) => void;
}

/** Side by side, which leaves the list one row more. */
function Switches({ loop, carryTempo, onChange }: SwitchesProps): ReactNode {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  return (
    <View style={styles.switches}>
      <View style={[styles.switch, { width: 120 * scale }]}>
        <SwitchRow label="Loop" value={loop} onChange={(on) => onChange({ loop: on })} />
      </View>
      <View style={[styles.switch, { width: 160 * scale }]}>
        <SwitchRow
          label="Carry tempo"
          value={carryTempo}
          onChange={(on) => onChange({ carryTempo: on })}
        />
      </View>
    </View>
  );
}

interface PreviewProps {
  readonly subject: RecordRef;
  readonly program: Program;
}

function Preview({ subject, program }: PreviewProps): ReactNode {
  const isOpen = useIsOpen(subject);
  const counter = usePlayback((state) => isOpen && state.status !== 'idle' && counterText(state));
  // The heading that counts the passes of a long section can be out of view.
  const pass = usePlayback(({ position }) => counter && position && passLabel(position));
  return (
    <TransportBar
      subject={subject}
      title={counter || 'Preview'}
      detail={joinedByDots(
        pass && capitalised(pass),
        counted(program.barCount, 'bar'),
        durationLabel(pieceDuration(program)),
      )}
      disabled={program.steps.items.length === 0}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, minHeight: 80 },
  hint: { textAlign: 'center' },
  switches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  switch: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EditorHeader } from '@/components/editing/EditorHeader';
import { LeaveGuard } from '@/components/editing/LeaveGuard';
import { useDrafts, useIsOnStage, usePlayback, useServices } from '@/components/hooks/services';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { SPACE } from '@/components/theme/tokens';
import { NowPlaying } from '@/components/transport/NowPlaying';
import { TransportBar } from '@/components/transport/TransportBar';
import { useStage } from '@/components/transport/useStage';
import { patternName } from '@/lib/model/pattern';
import type { RecordRef } from '@/lib/model/record';
import { secondsLabel } from '@/lib/text/playbackLabels';
import { patternLength } from '@/lib/timing/beats';

import { Beats } from './Beats';
import type { PatternProps } from './patternProps';
import { PatternOptions } from './PatternOptions';

interface Props {
  readonly id: string;
  /** Opened from a step: the sequence stays open, and is heard if it is playing. */
  readonly withinSequence: boolean;
}

export function GridEditorScreen({ id, withinSequence }: Props): ReactNode {
  const { drafts } = useServices();
  const subject: RecordRef = { kind: 'pattern', id };
  const pattern = useDrafts((all) => all.pattern.find(id));
  const onStage = useIsOnStage(subject);
  const sequenceUnderWay = usePlayback(({ status }) => !onStage && status !== 'idle');
  const edit: PatternProps['edit'] = (change) => drafts.pattern.edit(id, change);
  useStage(subject, !withinSequence);

  if (!pattern) return <NotFoundScreen kind="pattern" />;
  const title = patternName(pattern);
  return (
    <Screen title={title}>
      <EditorHeader
        subject={subject}
        title={title}
        name={pattern.name}
        onRename={(name) => edit((draft) => ({ ...draft, name }))}
      />
      <ScrollView
        style={styles.bleed}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Beats pattern={pattern} edit={edit} />
        <PatternOptions pattern={pattern} edit={edit} />
      </ScrollView>
      {sequenceUnderWay ? (
        <NowPlaying />
      ) : (
        <TransportBar
          subject={subject}
          title="Preview"
          detail={`${secondsLabel(patternLength(pattern))} a bar`}
        />
      )}
      <LeaveGuard {...subject} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The ring round a lit cell reaches past the grid's edge.
  bleed: { marginHorizontal: -SPACE.l },
  content: { paddingHorizontal: SPACE.l },
});

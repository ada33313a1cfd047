import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDrafts, useIsOpen, usePlayback, useServices } from '@/components/hooks/services';
import { useIsCramped } from '@/components/hooks/useIsCramped';
import { useIsLandscape } from '@/components/hooks/useIsLandscape';
import { Header } from '@/components/shell/Header';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { SPACE } from '@/components/theme/tokens';
import { GoButton } from '@/components/transport/GoButton';
import { useOpenMusic } from '@/components/transport/useOpenMusic';
import { Columns } from '@/components/ui/Columns';
import { Form } from '@/components/ui/Form';
import { IconButton } from '@/components/ui/IconButton';
import { patternName } from '@/lib/model/pattern';
import type { RecordRef } from '@/lib/model/record';

import { Controls } from './Controls';
import { Counter } from './Counter';
import { Flash } from './Flash';
import { LiveCurve } from './LiveCurve';
import { LiveGrid } from './LiveGrid';
import { LiveTempo } from './LiveTempo';
import { PracticeSheet } from './PracticeSheet';
import { PracticeSpeed } from './PracticeSpeed';
import { Volume } from './Volume';

export function PlayerScreen(subject: RecordRef): ReactNode {
  const exists = useDrafts((drafts) => drafts[subject.kind].find(subject.id) !== undefined);
  const isOpen = useIsOpen(subject);
  useOpenMusic(subject, exists);

  if (!exists) return <NotFoundScreen kind={subject.kind} />;
  return isOpen && <Player subject={subject} />;
}

function Player({ subject }: { readonly subject: RecordRef }): ReactNode {
  const title = useStore(useServices().openMusic.state, (openMusic) => openMusic.title);
  const patternId = usePlayback(({ position }) => position?.patternId);
  const linked = useDrafts((drafts) => drafts.pattern.find(patternId ?? ''));
  const heard = linked && patternName(linked);
  const cramped = useIsCramped();
  const landscape = useIsLandscape();
  const [practising, setPractising] = useState(false);

  const music = (
    <View style={[styles.music, cramped && !landscape && styles.tall]}>
      <LiveGrid />
      <LiveCurve />
    </View>
  );
  const panel = (
    <>
      <Form contentContainerStyle={styles.readout}>
        <Counter />
        <LiveTempo />
        {!landscape && music}
        <GoButton />
        <PracticeSpeed />
        <Volume />
      </Form>
      <Controls subject={subject} />
    </>
  );

  return (
    <>
      <Flash />
      <Screen title={title} wide>
        <Header title={heard ?? title} tab={subject.kind}>
          <IconButton
            label="Practice options"
            icon="options-outline"
            variant="plain"
            style={styles.options}
            onPress={() => setPractising(true)}
          />
        </Header>
        {landscape ? <Columns main={music}>{panel}</Columns> : panel}
        {practising && <PracticeSheet onClose={() => setPractising(false)} />}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginRight: -SPACE.s },
  music: { flex: 1, minHeight: 150, gap: SPACE.xs, paddingVertical: SPACE.xs },
  // A narrow grid wraps into more rows.
  tall: { minHeight: 320 },
  readout: { flexGrow: 1, justifyContent: 'center' },
});

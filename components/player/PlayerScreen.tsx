import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDrafts, useIsOnStage, usePlayback, useServices } from '@/components/hooks/services';
import { useIsLandscape } from '@/components/hooks/useIsLandscape';
import { Header } from '@/components/shell/Header';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { SPACE } from '@/components/theme/tokens';
import { useStage } from '@/components/transport/useStage';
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
  const onStage = useIsOnStage(subject);
  useStage(subject, exists);

  if (!exists) return <NotFoundScreen kind={subject.kind} />;
  return onStage && <Player subject={subject} />;
}

function Player({ subject }: { readonly subject: RecordRef }): ReactNode {
  const title = useStore(useServices().stage.state, (stage) => stage.title);
  const heard = usePlayback(({ place }) => place && patternName(place.grid.pattern));
  const landscape = useIsLandscape();
  const [practising, setPractising] = useState(false);

  const music = (
    <View style={styles.music}>
      <LiveGrid />
      <LiveCurve />
    </View>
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
        <View style={[styles.body, landscape && styles.sideBySide]}>
          {landscape && music}
          <View style={landscape ? styles.sidePanel : styles.body}>
            <ScrollView
              style={styles.bleed}
              contentContainerStyle={styles.content}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
            >
              <Counter />
              <LiveTempo />
              {!landscape && music}
              <PracticeSpeed />
              <Volume />
            </ScrollView>
            <Controls subject={subject} />
          </View>
        </View>
        {practising && <PracticeSheet onClose={() => setPractising(false)} />}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginRight: -SPACE.s },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: SPACE.xl },
  sidePanel: { width: '36%', minWidth: 290 },
  music: { flex: 1, minHeight: 150, gap: SPACE.xs, paddingVertical: SPACE.xs },
  bleed: { marginHorizontal: -SPACE.l },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.l },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsCramped, useIsLandscape } from '@/components/hooks/room';
import { useDrafts, useIsOpen, usePlayback, useServices } from '@/components/hooks/services';
import { Header } from '@/components/shell/Header';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/shell/Screen';
import { SPACE } from '@/components/theme/tokens';
import { BackToTop } from '@/components/transport/Reminders';
import { useOpenMusic } from '@/components/transport/useOpenMusic';
import { Form } from '@/components/ui/Form';
import { IconButton } from '@/components/ui/IconButton';
import type { RecordRef } from '@/lib/model/record';
import { isQuickClick } from '@/services/playback/quickClick';

import { BarsAhead } from './BarsAhead';
import { Controls } from './Controls';
import { Flash } from './Flash';
import { GoToSheet } from './goTo/GoToSheet';
import { LiveGrid } from './grid/LiveGrid';
import { LiveCurve } from './LiveCurve';
import { PracticeSheet } from './practice/PracticeSheet';
import { PracticeSpeed } from './PracticeSpeed';
import { Readout, Remarks } from './Readout';
import { TempoRow, TempoSheet } from './TempoSheet';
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
  const quick = usePlayback(isQuickClick);
  const cramped = useIsCramped();
  const landscape = useIsLandscape();
  const [sheet, setSheet] = useState<'practice' | 'tempo' | 'goTo'>();
  const closeSheet = (): void => setSheet(undefined);

  const header = (
    <Header title={title} tab={subject.kind}>
      {!cramped && <BackToTop />}
      <IconButton
        label="Practice options"
        icon="options-outline"
        variant="plain"
        style={styles.options}
        onPress={() => setSheet('practice')}
      />
    </Header>
  );
  const music = (
    <>
      <View style={[styles.grid, cramped && !landscape && styles.tall]}>
        <LiveGrid />
      </View>
      <BarsAhead onPress={() => setSheet('goTo')} />
    </>
  );

  return (
    <>
      <Flash />
      <Screen title={title} wide>
        <View style={[styles.fill, landscape && styles.sideBySide]}>
          <View style={landscape && styles.left}>
            {header}
            {landscape && music}
          </View>
          <View style={landscape ? styles.right : styles.fill}>
            <Form contentContainerStyle={styles.panel}>
              <Readout onBar={() => setSheet('goTo')} onTempo={() => setSheet('tempo')} />
              <Remarks />
              <LiveCurve />
              {landscape ? <View style={styles.fill} /> : music}
              {quick ? <TempoRow /> : <PracticeSpeed />}
              <Volume />
            </Form>
            <Controls subject={subject} />
          </View>
        </View>
        {sheet === 'practice' && <PracticeSheet onClose={closeSheet} />}
        {sheet === 'tempo' && <TempoSheet onClose={closeSheet} />}
        {sheet === 'goTo' && <GoToSheet onClose={closeSheet} />}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: SPACE.l },
  left: { flex: 1, paddingBottom: SPACE.m },
  right: { width: '34%', minWidth: 280, paddingTop: SPACE.xs },
  options: { marginRight: -SPACE.s },
  grid: { flex: 1, minHeight: 130 },
  // A narrow grid wraps into more rows.
  tall: { minHeight: 320 },
  panel: { flexGrow: 1 },
});

import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MusicSummary } from '@/components/grid/MusicSummary';
import { useServices } from '@/components/hooks/services';
import { useInset } from '@/components/hooks/useIsCramped';
import { Header } from '@/components/shell/Header';
import { editorRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { SPACE } from '@/components/theme/tokens';
import { NowPlaying } from '@/components/transport/NowPlaying';
import { PlayRowButton } from '@/components/transport/PlayRowButton';
import { usePreview } from '@/components/transport/usePreview';
import { IconButton } from '@/components/ui/IconButton';
import { ListCell } from '@/components/ui/ListCell';
import { LongList } from '@/components/ui/LongList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Bundle } from '@/lib/model/library';
import type { Mint, RecordRef } from '@/lib/model/record';
import { buildPreset, gridsOfPreset } from '@/lib/presets/buildPreset';
import { PRESETS_BY_TRADITION } from '@/lib/presets/catalogue';
import type { Preset } from '@/lib/presets/preset';

interface Offer {
  readonly preset: Preset;
  /** The tradition, on the first of its presets. */
  readonly heading: string | undefined;
  readonly last: boolean;
  readonly bundle: Bundle;
  readonly subject: RecordRef;
}

export function PresetsScreen(): ReactNode {
  const { library, mint } = useServices();
  const [offers] = useState(() => offersOf(mint));
  const [adding, setAdding] = useState(false);
  const preview = usePreview();
  const inset = useInset();

  async function add(preset: Preset): Promise<void> {
    const { bundle, ref } = buildPreset(preset, mint);
    setAdding(true);
    if (await library.save(bundle)) router.replace(editorRoute(ref));
    else setAdding(false);
  }

  return (
    <Screen title="Presets">
      <Header title="Presets" />
      <LongList
        data={offers}
        keyExtractor={({ preset }) => preset.name}
        contentContainerStyle={styles.list}
        renderItem={({ item: { preset, heading, last, bundle, subject } }) => (
          <>
            {heading && <SectionTitle>{heading}</SectionTitle>}
            <ListCell first={heading !== undefined} last={last}>
              <View style={[styles.row, inset]}>
                <View style={styles.summary}>
                  <MusicSummary
                    grid={gridsOfPreset(preset)[0]}
                    title={preset.name}
                    detail={preset.summary}
                  />
                </View>
                <View style={styles.buttons}>
                  <PlayRowButton
                    subject={subject}
                    name={preset.name}
                    onPlay={() => [...bundle.patterns, ...bundle.sequences].forEach(preview)}
                  />
                  <IconButton
                    label={`Add ${preset.name}`}
                    icon="add"
                    disabled={adding}
                    onPress={() => void add(preset)}
                  />
                </View>
              </View>
            </ListCell>
          </>
        )}
      />
      <NowPlaying />
    </Screen>
  );
}

function offersOf(mint: Mint): Offer[] {
  return PRESETS_BY_TRADITION.flatMap(({ tradition, presets }) =>
    presets.map((preset, index) => {
      const { bundle, ref: subject } = buildPreset(preset, mint);
      const heading = index === 0 ? tradition : undefined;
      return { preset, heading, last: index === presets.length - 1, bundle, subject };
    }),
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.l },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  summary: { flex: 1, minWidth: '50%' },
  buttons: { flexDirection: 'row', gap: SPACE.s, paddingVertical: SPACE.s },
});

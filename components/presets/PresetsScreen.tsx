import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MusicSummary } from '@/components/grid/MusicSummary';
import { useInset } from '@/components/hooks/room';
import { useServices } from '@/components/hooks/services';
import { Header } from '@/components/shell/Header';
import { editorRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { SPACE } from '@/components/theme/tokens';
import { NowPlaying } from '@/components/transport/NowPlaying';
import { PlayRowButton } from '@/components/transport/PlayRowButton';
import { usePreview } from '@/components/transport/usePreview';
import { Card, ListCell } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { LongList } from '@/components/ui/LongList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { bundled, refTo, type Music } from '@/lib/model/library';
import type { Mint } from '@/lib/model/record';
import { PRESETS_BY_TRADITION } from '@/lib/presets/catalogue';
import { buildPreset, type Preset } from '@/lib/presets/preset';

import { TalaSheet } from './TalaSheet';

interface Offer {
  readonly preset: Preset;
  /** The tradition, on the first of its presets. */
  readonly heading: string | undefined;
  readonly last: boolean;
  readonly record: Music;
}

export function PresetsScreen(): ReactNode {
  const { library, mint } = useServices();
  const [offers] = useState(() => offersOf(mint));
  const [adding, setAdding] = useState(false);
  const [choosingTala, setChoosingTala] = useState(false);
  const preview = usePreview();
  const inset = useInset();

  async function add(preset: Preset): Promise<void> {
    const record = buildPreset(preset, mint);
    setAdding(true);
    if (await library.save(bundled([record]))) router.replace(editorRoute(refTo(record)));
    else setAdding(false);
  }

  return (
    <Screen title="Presets">
      <Header title="Presets" />
      <LongList
        data={offers}
        keyExtractor={({ preset }) => preset.name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Card>
            <LinkRow
              label="Choose a tāla"
              value="All 35 sūlādi tālas"
              onPress={() => setChoosingTala(true)}
            />
          </Card>
        }
        renderItem={({ item: { preset, heading, last, record } }) => (
          <>
            {heading && <SectionTitle>{heading}</SectionTitle>}
            <ListCell first={heading !== undefined} last={last}>
              <View style={[styles.row, inset]}>
                <View style={styles.summary}>
                  <MusicSummary
                    grid={preset.steps[0].bar[0]}
                    title={preset.name}
                    detail={preset.summary}
                  />
                </View>
                <View style={styles.buttons}>
                  <PlayRowButton
                    subject={refTo(record)}
                    name={preset.name}
                    onPlay={() => preview(record)}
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
      {choosingTala && (
        <TalaSheet
          adding={adding}
          onPreview={preview}
          onAdd={(preset) => void add(preset)}
          onClose={() => setChoosingTala(false)}
        />
      )}
    </Screen>
  );
}

function offersOf(mint: Mint): Offer[] {
  return PRESETS_BY_TRADITION.flatMap(({ tradition, presets }) =>
    presets.map((preset, index) => {
      const record = buildPreset(preset, mint);
      const heading = index === 0 ? tradition : undefined;
      return { preset, heading, last: index === presets.length - 1, record };
    }),
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.l },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  summary: { flex: 1, minWidth: '50%' },
  buttons: { flexDirection: 'row', gap: SPACE.s, paddingVertical: SPACE.s },
});

import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/components/hooks/room';
import { usePlayback, useServices, useSettings } from '@/components/hooks/services';
import { openPlayer } from '@/components/shell/navigation';
import { TapTempo } from '@/components/tempo/TapTempo';
import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/components/theme/tokens';
import { NowPlaying } from '@/components/transport/NowPlaying';
import { PlayRowButton } from '@/components/transport/PlayRowButton';
import { Reminders } from '@/components/transport/Reminders';
import { statusText } from '@/components/transport/status';
import { useTransportKeys } from '@/components/transport/useTransportKeys';
import { Icon } from '@/components/ui/Icon';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { BPM, BPM_DECIMALS } from '@/lib/model/limits';
import { bpmText } from '@/lib/text/labels';
import { isQuickClick, QUICK_CLICK, quickClickTempo } from '@/services/playback/quickClick';

/** The quick click, or the transport of whatever else is under way. */
export function TransportRow(): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  const taken = usePlayback((state) => focused && state.status !== 'idle' && !isQuickClick(state));
  return <View style={styles.card}>{taken ? <NowPlaying /> : <QuickClick />}</View>;
}

function QuickClick(): ReactNode {
  const { openMusic, quickClick } = useServices();
  const styles = useStyles();
  const tempo = useSettings(quickClickTempo);
  const interruption = usePlayback((state) => state.interrupted && statusText(state));
  // Zoomed in, the list needs the room, and the Player can set the tempo.
  const roomy = !useIsNarrow();
  useTransportKeys(QUICK_CLICK);

  return (
    <>
      <Reminders subject={QUICK_CLICK} />
      {interruption && (
        <Text variant="caption" tone="action">
          {interruption}
        </Text>
      )}
      <View style={styles.row}>
        <View style={[styles.half, styles.fill]}>
          <Touch
            aria-label="Quick click, open in the Player"
            style={styles.name}
            onPress={() => openPlayer(QUICK_CLICK)}
          >
            <Text variant="caption" style={styles.label}>
              Quick click
            </Text>
            <Icon name="chevron-forward" size={12} tone="secondary" />
          </Touch>
          <View>{roomy && <TapTempo onTempo={quickClick.setTempo} />}</View>
        </View>
        <View style={styles.half}>
          {roomy && (
            <Stepper
              label="Quick click tempo"
              value={tempo}
              limits={BPM}
              decimals={BPM_DECIMALS}
              format={bpmText}
              onChange={quickClick.setTempo}
            />
          )}
          <PlayRowButton
            subject={QUICK_CLICK}
            name="quick click"
            onPlay={() => void openMusic.play(QUICK_CLICK)}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  card: {
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingVertical: 10 },
  half: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1, minWidth: 2 * TOUCH },
  name: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
}));

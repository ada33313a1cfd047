import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/components/hooks/services';
import { useIsLandscape } from '@/components/hooks/useIsLandscape';
import { SPACE } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import { bpmText, pulseSymbol } from '@/lib/text/labels';

export function LiveTempo(): ReactNode {
  const tempo = useStore(useServices().playhead, (playhead) => playhead.tempo?.bpm);
  const pulse = useStore(useServices().playhead, (playhead) => playhead.tempo?.pulse);
  const { width, height } = useWindowDimensions();
  const landscape = useIsLandscape();
  const fontSize = landscape ? Math.min(width / 14, height / 7) : Math.min(width / 6, height / 11);
  if (tempo === undefined) return null;

  return (
    <View accessible style={styles.tempo}>
      {pulse && <Text tone="secondary">{`${pulseSymbol(pulse)} =`}</Text>}
      <Text
        testID="live-bpm"
        variant="title"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.12 }}
      >
        {bpmText(tempo)}
      </Text>
      {!pulse && <Text variant="caption">BPM</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  tempo: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACE.s,
  },
});

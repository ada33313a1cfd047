import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayback } from '@/components/hooks/services';
import { usePlayhead } from '@/components/hooks/usePlayhead';
import { SPACE, TOUCH } from '@/components/theme/tokens';
import { spoken } from '@/components/ui/musicSymbols';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { bpmText, tempoLabel } from '@/lib/text/labels';
import { pulseShown } from '@/lib/text/listLabels';
import { pulseSymbol } from '@/lib/text/symbols';

interface Props {
  /** Of the figures. */
  readonly size: number;
  readonly onPress: () => void;
}

export function LiveTempo({ size, onPress }: Props): ReactNode {
  const tempo = usePlayhead((playhead) => playhead.tempo?.bpm);
  const counted = usePlayhead((playhead) => playhead.tempo?.pulse);
  const pulse = usePlayback(
    ({ position }) => counted && position && pulseShown(position.step, position.part, counted),
  );
  if (tempo === undefined) return null;
  const [whole, decimals] = bpmText(tempo).split('.');
  // Fixed, or the line would grow whenever a ramp passes through decimals.
  const height = Math.max(TOUCH, size * 1.12);
  const small = { fontSize: size / 2 };

  return (
    <Touch
      aria-label={`Tempo, ${spoken(tempoLabel(tempo, tempo, pulse))}`}
      style={styles.tempo}
      onPress={onPress}
    >
      {pulse && (
        <Text variant="heading" allowFontScaling={false} style={small}>
          {`${pulseSymbol(pulse)} =`}
        </Text>
      )}
      <Text
        testID="live-bpm"
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size, height, lineHeight: height }}
      >
        {whole}
        {decimals && <Text variant="title" style={small}>{`.${decimals}`}</Text>}
      </Text>
      {!pulse && (
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          BPM
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  tempo: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACE.xs },
});

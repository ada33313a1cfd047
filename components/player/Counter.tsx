import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { aidsText, counterText, statusText } from '@/components/transport/status';
import { Text } from '@/components/ui/Text';
import { joinedByDots } from '@/lib/text/labels';
import { barLabel, barSignature } from '@/lib/text/playbackLabels';

export function Counter(): ReactNode {
  const state = usePlayback((playback) => playback);
  const { position, nextStep } = state;
  if (!position) return null;
  const counter = counterText(state);
  const barNumber = barLabel(position);
  const status = statusText(state) ?? (position.silent ? 'Silent bar' : undefined);
  const aids = aidsText(state);

  return (
    <View>
      <View style={styles.line}>
        <Text variant="strong">{counter ?? barNumber}</Text>
        {counter && (
          <Text variant="caption" numberOfLines={1} style={styles.aside}>
            {nextStep ? `Next: ${barSignature(nextStep.step.grids)}` : 'Last step'}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Text variant="caption">
          {joinedByDots(counter && barNumber, barSignature(position.step.grids))}
        </Text>
        <Text variant="caption" tone="action" numberOfLines={1} style={styles.aside}>
          {status}
        </Text>
      </View>
      {aids !== '' && (
        <Text variant="caption" tone="action">
          {aids}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.m },
  aside: { flex: 1, minWidth: 96, textAlign: 'right' },
});

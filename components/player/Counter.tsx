import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { aidsText, counterText, statusText } from '@/components/transport/status';
import { Text } from '@/components/ui/Text';
import { joinedByDots } from '@/lib/text/labels';
import { barLabel, stepName, stepSignature } from '@/lib/text/playbackLabels';

export function Counter(): ReactNode {
  const state = usePlayback((playback) => playback);
  const { place, program, next } = state;
  if (!place) return null;
  const { bar } = place;
  const counter = counterText(state);
  const barNumber = barLabel(bar, program);
  const status = statusText(state) ?? (bar.silent ? 'Silent bar' : undefined);
  const aids = aidsText(state);

  return (
    <View>
      <View style={styles.line}>
        <Text variant="strong">{counter ?? barNumber}</Text>
        {counter && (
          <Text variant="caption" numberOfLines={1} style={styles.aside}>
            {next ? `Next: ${stepName(next.cursor.step)}` : 'Last step'}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Text variant="caption">
          {joinedByDots(counter && barNumber, stepSignature(bar.cursor.step))}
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

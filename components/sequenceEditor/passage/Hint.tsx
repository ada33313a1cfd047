import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';

const EXAMPLES: Readonly<Record<string, readonly string[]>> = {
  Bars: ['7/8', '2+2+3/8', '4/4×8', 'pickup 1/8'],
  Tempo: ['q=120', 'rit. >88', 'a tempo', 'q.=q'],
  Repeats: ['(7/8 11/8)×4', '(7/8×2)cue'],
  Endings: ['|: 4/4 |1 3/4 :|2 5/4'],
  Places: ['Verse:', '[A]', 'bar 142'],
};

export function Hint(): ReactNode {
  return Object.entries(EXAMPLES).map(([topic, examples]) => (
    <View key={topic} style={styles.line}>
      <Text variant="label" tone="secondary" style={styles.topic}>
        {topic}
      </Text>
      {examples.map((example) => (
        <Text key={example} variant="caption">
          {example}
        </Text>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l },
  topic: { minWidth: 56 },
});

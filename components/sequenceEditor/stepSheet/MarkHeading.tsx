import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/components/theme/tokens';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { comparePoints, markAt, markPointOf, type Point } from '@/lib/editing/points';
import type { ProgramStep } from '@/lib/timing/programStep';

import { pointLabel, stretchLabel } from './labels';
import type { MarkProps } from './markChanges';

interface Props extends MarkProps {
  readonly step: ProgramStep;
  readonly onPoint: (point: Point) => void;
}

/** The mark as a score prints it. Arrows lead to the other marks that bear on the step. */
export function MarkHeading({ program, step, point, now, onPoint }: Props): ReactNode {
  const written = markAt(program, point);
  const points = written ? step.spans.flatMap(({ stretch }) => markPointOf(stretch) ?? []) : [];
  const previous = points.findLast((other) => comparePoints(program, other, point) < 0);
  const next = points.find((other) => comparePoints(program, other, point) > 0);
  const place = pointLabel(program, point);
  const effect = step.atPatternTempo ? 'is for this step only' : `holds from ${place} on`;

  return (
    <View style={styles.line}>
      <View style={styles.text}>
        <Text variant="heading" tone={written ? 'action' : 'text'}>
          {stretchLabel(now.stretch, written)}
        </Text>
        <Text variant="caption">{written ? `Marked at ${place}` : `A change ${effect}`}</Text>
      </View>
      {(previous ?? next) && (
        <>
          <IconButton
            label="Previous mark"
            icon="chevron-back"
            rapid
            disabled={!previous}
            onPress={() => previous && onPoint(previous)}
          />
          <IconButton
            label="Next mark"
            icon="chevron-forward"
            rapid
            disabled={!next}
            onPress={() => next && onPoint(next)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingBottom: SPACE.s },
  text: { flex: 1 },
});

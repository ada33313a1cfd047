import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLandscape } from '@/components/hooks/room';
import { usePlayback } from '@/components/hooks/services';
import { SPACE, TOUCH } from '@/components/theme/tokens';
import { aidsText, statusText } from '@/components/transport/status';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { clamp } from '@/lib/numbers';
import { feelLabel, groupingLabel, metreLabel } from '@/lib/text/gridLabels';
import { counterLabel, nextLabel, placeLabel } from '@/lib/text/playbackLabels';
import { barLabel } from '@/lib/text/tileLabels';
import { isLonePattern } from '@/lib/timing/program';

import { LiveTempo } from './LiveTempo';

interface Props {
  readonly onBar: () => void;
  readonly onTempo: () => void;
}

/** Where the music is and how fast it goes, to be read from a music stand. */
export function Readout({ onBar, onTempo }: Props): ReactNode {
  const { position, nextStep, program } = usePlayback((state) => state);
  const { width, height } = useWindowDimensions();
  const across = useIsLandscape() ? width / 20 : width / 7;
  const size = clamp(Math.min(across, height / 12), { min: Math.min(46, width / 7), max: 96 });
  if (!position) return null;

  const { grids } = position.step;
  const bar = barLabel(position.barNumber);
  const [title, detail, aside] = isLonePattern(program)
    ? [metreLabel(grids), bar, feelLabel(grids[0])]
    : [bar, counterLabel(position), nextLabel(position, nextStep)];
  const heading = (
    <Text
      testID="live-bar"
      variant="title"
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: size * 0.6, lineHeight: Math.max(TOUCH, size * 0.85) }}
    >
      {title}
    </Text>
  );

  return (
    <View>
      <View style={styles.line}>
        {isLonePattern(program) ? (
          <View style={styles.title}>{heading}</View>
        ) : (
          <Touch aria-label={`Position, ${bar}`} style={styles.title} onPress={onBar}>
            {heading}
          </Touch>
        )}
        <LiveTempo size={size} onPress={onTempo} />
      </View>
      <View style={[styles.line, styles.wrapping]}>
        <Text variant="caption">{detail}</Text>
        <Text variant="caption" numberOfLines={1} style={styles.aside}>
          {aside}
        </Text>
      </View>
    </View>
  );
}

/** The section and pattern that are heard, what the music is waiting for, and the aids that are on. */
export function Remarks(): ReactNode {
  const place = usePlayback(
    ({ position, program }) =>
      position &&
      (isLonePattern(program) ? groupingLabel(position.step.grids) : placeLabel(position)),
  );
  const status = usePlayback(
    (state) => statusText(state) ?? (state.position?.silent && 'Silent bar'),
  );
  const aids = usePlayback(aidsText);

  return (
    <View style={[styles.line, styles.wrapping, styles.remarks]}>
      {!!place && (
        <Text variant="strong" numberOfLines={1} style={styles.remark}>
          {place}
        </Text>
      )}
      {aids !== '' && (
        <Text variant="caption" tone="action" style={styles.remark}>
          {aids}
        </Text>
      )}
      {status && (
        <Text variant="label" tone="action" style={styles.remark}>
          {status}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACE.s },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flex: 1 },
  aside: { flex: 1, minWidth: 64, textAlign: 'right' },
  remarks: { minHeight: SPACE.xl, paddingTop: SPACE.xs },
  remark: { flexShrink: 1 },
});

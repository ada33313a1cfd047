import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import { sectionLabels, stepLabels } from '@/lib/text/listLabels';

import { Grip } from './DragHandle';
import type { Row, RowSetting } from './rows';
import { SectionSummary } from './SectionHeading';
import { StepSummary } from './StepRow';

/** What moves under a finger is a copy of the row, which takes no touches. */
interface Props extends RowSetting {
  readonly row: Row;
  readonly shift: SharedValue<number>;
}

/** Floats over the list, `shift` from its top. */
export function LiftedRow({ height, shift, ...copy }: Props): ReactNode {
  const styles = useStyles();
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: shift.get() }] }));
  return (
    <Animated.View aria-hidden style={[styles.over, styles.row, styles.lifted, { height }, moved]}>
      <Copy {...copy} />
    </Animated.View>
  );
}

/** Slides aside by `shift`, and shows what letting go will do. */
export function SwipedRow({ height, shift, ...copy }: Props): ReactNode {
  const styles = useStyles();
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  return (
    <View aria-hidden style={[styles.over, styles.remove, { top: copy.row.slot * height, height }]}>
      <Text variant="strong" tone="background">
        Remove
      </Text>
      <Animated.View style={[StyleSheet.absoluteFill, styles.row, moved]}>
        <Copy {...copy} />
      </Animated.View>
    </View>
  );
}

function Copy({ row, program, underWay, pictured }: Omit<Props, 'height' | 'shift'>): ReactNode {
  const styles = useStyles();
  return (
    <>
      {row.kind === 'step' ? (
        <StepSummary {...stepLabels(row.step, program, underWay)} pictured={pictured} />
      ) : (
        <View style={styles.heading}>
          <SectionSummary {...sectionLabels({ ...row, folded: true }, underWay)} />
        </View>
      )}
      <Grip />
    </>
  );
}

const useStyles = themed((palette) => ({
  over: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  row: { flexDirection: 'row', backgroundColor: palette.surface },
  heading: { flex: 1, flexDirection: 'row', paddingLeft: TOUCH },
  lifted: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.action,
    boxShadow: `0 4px 14px -4px ${palette.scrim}`,
  },
  remove: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    backgroundColor: palette.danger,
  },
}));

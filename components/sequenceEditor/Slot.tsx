import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';

const GLIDE = { duration: 160 };

interface Props {
  readonly slot: number;
  readonly height: number;
  /** A lifted row follows `top`. The others glide to their slots. */
  readonly lifted: boolean;
  readonly top: SharedValue<number>;
  readonly children: ReactNode;
}

export function Slot({ slot, height, lifted, top, children }: Props): ReactNode {
  const styles = useStyles();
  const followed = lifted ? top : undefined;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: followed ? followed.get() : withTiming(slot * height, GLIDE) }],
  }));

  return (
    <Animated.View
      role="listitem"
      style={[styles.slot, { height }, lifted && styles.lifted, position]}
    >
      {children}
      {slot > 0 && !lifted && <View style={styles.rule} />}
    </Animated.View>
  );
}

const useStyles = themed((palette) => ({
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    backgroundColor: palette.surface,
  },
  lifted: {
    zIndex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.action,
    boxShadow: `0 4px 14px -4px ${palette.scrim}`,
  },
  rule: {
    position: 'absolute',
    top: 0,
    left: SPACE.l,
    right: SPACE.l,
    height: 1,
    backgroundColor: palette.line,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

const GLIDE = { transitionProperty: 'transform', transitionDuration: 160 } as const;

export interface SlotProps {
  readonly slot: number;
  readonly height: number;
  /** A copy of the row is moving under the finger, and the row itself only keeps its place. */
  readonly vacant: boolean;
}

/**
 * Glides a row to its place in the list. iOS drops a touch whose view is moved or wrapped, as a
 * change of z-index, or clipping with a shadow, would do. So a touched row is only made unseen.
 */
export function Slot({ slot, height, vacant, style, children }: SlotProps & ViewProps): ReactNode {
  const place = { height, opacity: vacant ? 0 : 1, transform: [{ translateY: slot * height }] };
  return (
    <Animated.View role="listitem" collapsable={false} style={[styles.slot, style, GLIDE, place]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
});

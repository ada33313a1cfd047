/**
 * A second tap never lands on something new. For a moment after a tap, an unseen cover lies on that
 * very spot and takes the next one. The rest of the screen, and the keyboard, are not held up.
 */
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type HostInstance } from 'react-native';
import { create } from 'zustand';

import { TOUCH } from '@/components/theme/tokens';

const COVERED_MS = 400;
const REACH = TOUCH / 2;

interface Tap {
  readonly x: number;
  readonly y: number;
  readonly time: number;
}

/** The `last` tap that was covered, and that same tap as `spot` for as long as its cover lies. */
const useCover = create<{ readonly last?: Tap; readonly spot?: Tap }>(() => ({}));

/**
 * Whether a press may act. A control that takes fast taps gives its view as `rapid`, and is left
 * uncovered for as long as it stays under the finger.
 */
export function takeTap(event: GestureResponderEvent, rapid?: HostInstance | null): boolean {
  const tap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, time: event.timeStamp };
  // A key or a screen reader presses at no point of the screen.
  if (!tap.x && !tap.y) return true;

  // While the app is busy, a second tap can come before the cover is drawn.
  const { last } = useCover.getState();
  if (last && follows(tap, last)) return false;

  const cover = (): void => useCover.setState({ last: tap, spot: tap });
  if (rapid) requestAnimationFrame(() => liesUnder(tap, rapid) || cover());
  else cover();
  return true;
}

function follows(tap: Tap, last: Tap): boolean {
  const distance = Math.max(Math.abs(tap.x - last.x), Math.abs(tap.y - last.y));
  return distance < REACH && tap.time - last.time < COVERED_MS;
}

/** A view that is gone has no size. */
function liesUnder({ x, y }: Tap, view: HostInstance): boolean {
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return x >= left - 1 && x <= right + 1 && y >= top - 1 && y <= bottom + 1;
}

/** Stands in front of everything else. A modal needs one of its own. */
export function SecondTapCover(): ReactNode {
  const tapped = useCover(({ spot }) => spot);
  // A browser would give the tap to what lies beneath, if the cover went while a finger is on it.
  const [touched, setTouched] = useState<Tap>();
  const spot = tapped ?? touched;

  useEffect(() => {
    if (!tapped) return undefined;
    const timer = setTimeout(() => useCover.setState({ spot: undefined }), COVERED_MS);
    return () => clearTimeout(timer);
  }, [tapped]);

  function release(event: GestureResponderEvent): void {
    if (event.cancelable) event.preventDefault();
    setTouched(undefined);
  }

  return (
    spot && (
      <View style={[StyleSheet.absoluteFill, styles.window]}>
        <View
          testID="second-tap-cover"
          style={[styles.cover, { left: spot.x - REACH, top: spot.y - REACH }]}
          onStartShouldSetResponder={() => true}
          onTouchStart={() => setTouched(spot)}
          onTouchEnd={release}
          onTouchCancel={release}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  // Android's gestures go through a view without a background, and take 'transparent' for none.
  cover: { position: 'absolute', width: TOUCH, height: TOUCH, backgroundColor: '#ffffff00' },
});

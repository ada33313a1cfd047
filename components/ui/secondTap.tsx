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
/** A finger may lift a little outside the control that it pressed. */
const SLIP = 8;

interface Tap {
  readonly x: number;
  readonly y: number;
  readonly time: number;
  /** The control that was tapped, if it takes fast taps. */
  readonly rapid?: HostInstance | null;
}

/** The `last` tap that acted, and the `spot` that is covered now. */
const useCover = create<{ readonly last?: Tap; readonly spot?: Tap }>(() => ({}));

/** Whether a press may act. A control that takes fast taps gives its view as `rapid`. */
export function takeTap(event: GestureResponderEvent, rapid?: Tap['rapid']): boolean {
  // A screen reader or a key presses at no point, and a browser hands over a key's event unwrapped.
  if (!event.nativeEvent?.pageX) return true;

  const tap = {
    x: event.nativeEvent.pageX,
    y: event.nativeEvent.pageY,
    time: event.timeStamp,
    rapid,
  };
  const { last } = useCover.getState();
  // While the app is busy, a second tap can come before the cover is drawn.
  if (last && follows(tap, last) && !mayRepeat(last)) return false;

  const cover = (): void => useCover.setState({ spot: tap });
  useCover.setState({ last: tap });
  if (rapid) requestAnimationFrame(() => mayRepeat(tap) || cover());
  else cover();
  return true;
}

function follows(tap: Tap, last: Tap): boolean {
  const distance = Math.max(Math.abs(tap.x - last.x), Math.abs(tap.y - last.y));
  return distance < REACH && tap.time - last.time < COVERED_MS;
}

/** Whether the control takes fast taps and is still under the finger. One that is gone has no size. */
function mayRepeat({ x, y, rapid }: Tap): boolean {
  if (!rapid) return false;
  const { left, right, top, bottom } = rapid.getBoundingClientRect();
  return Math.max(left - x, x - right, top - y, y - bottom) < SLIP;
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

import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useOneEdit } from '@/components/hooks/services';

import { IconButton, type IconButtonProps } from './IconButton';
import { commitEntry } from './pendingEntry';

const HOLD_MS = 350;
const REPEAT_MS = 70;

/** Goes on pressing itself while it is held. */
export function RepeatButton(props: IconButtonProps): ReactNode {
  const [held, setHeld] = useState(false);
  const repeat = useEffectEvent(props.onPress);
  // A button that is disabled under the finger never hears of its release.
  if (held && props.disabled) setHeld(false);

  useOneEdit(held);
  useEffect(() => {
    if (!held) return undefined;
    repeat();
    const timer = setInterval(repeat, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  function hold(): void {
    commitEntry();
    setHeld(true);
  }

  return (
    <IconButton
      rapid
      delayLongPress={HOLD_MS}
      onLongPress={hold}
      onPressOut={() => setHeld(false)}
      {...props}
    />
  );
}

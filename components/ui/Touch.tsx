import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type HostInstance,
  type PressableProps,
  type ViewProps,
} from 'react-native';

import { keyProps } from './access';
import { commitEntry, KEEPS_ENTRY_FOCUSED } from './pendingEntry';
import { takeTap } from './secondTap';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly style?: ViewProps['style'];
  /** Takes a second tap at once, as a stepper does. Switches, options and tabs do so by default. */
  readonly rapid?: boolean;
  readonly onPress: () => void;
}

/** Anything that can be pressed. It is a button unless given another role. */
export function Touch(props: TouchProps): ReactNode {
  const { role = 'button', rapid = role !== 'button', style, onPress, ...rest } = props;
  const view = useRef<HostInstance>(null);

  // A press that commits an entry waits for the next render, so that it acts on what was typed.
  const [waited, setWaited] = useState(0);
  const acted = useRef(0);
  const pressNow = useEffectEvent(() => props.disabled || onPress());
  // In a layout effect, the refs of the components round it would not be attached yet.
  useEffect(() => {
    if (waited > acted.current) pressNow();
    acted.current = waited;
  }, [waited]);

  function press(): void {
    if (!commitEntry()) return onPress();
    Keyboard.dismiss();
    setWaited(waited + 1);
  }

  function tap(event: GestureResponderEvent): void {
    if (takeTap(event, rapid ? view.current : undefined)) press();
  }

  return (
    <Pressable
      ref={view}
      role={role}
      onPress={tap}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      // A browser gives the space bar to buttons only.
      {...(role === 'button' ? undefined : keyProps({ ' ': press }))}
      {...KEEPS_ENTRY_FOCUSED}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});

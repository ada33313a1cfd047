import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { keyProps } from './access';
import { commitEntry } from './pendingEntry';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly style?: ViewProps['style'];
  readonly onPress: () => void;
}

/** Anything that can be pressed. It is a button unless given another role. */
export function Touch({ role = 'button', style, onPress, ...props }: TouchProps): ReactNode {
  function press(): void {
    commitEntry();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      // A browser gives the space bar to buttons only.
      {...(role === 'button' ? undefined : keyProps({ ' ': press }))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});

import type { ViewProps } from 'react-native';

export interface NamedAction {
  readonly label: string;
  run(): void;
}

/** Props that give a focused control keys of its own. */
export function keyProps(
  actionsByKey: Readonly<Record<string, () => void>>,
): Pick<ViewProps, 'onKeyDown'> {
  return {
    onKeyDown(event) {
      const action = actionsByKey[event.nativeEvent.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}

/** Props that offer a screen reader what others do by swiping, dragging or holding. */
export function screenReaderProps(
  actions: readonly (NamedAction & { readonly name?: string })[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const named = actions.map(({ name, label, run }) => ({ name: name ?? label, label, run }));
  return {
    accessibilityActions: named.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      named.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}

import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export const FIELD = 'input, textarea';
const PRESSED_BY_SPACE = 'button, [role=switch], [role=radio]';

/** Keys for the screen in front, in a browser. Fields, dialogs and focused controls come first. */
export function useShortcuts(actionsByKey: Readonly<Record<string, () => void>>): void {
  const focused = useIsFocused();

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = actionsByKey[shortcutOf(event)];
    if (!action || isSpokenFor(event)) return;
    event.preventDefault();
    if (!event.repeat || event.key !== ' ') action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return undefined;
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [focused]);
}

/** "ArrowUp", or "Ctrl+Shift+z". A Mac's Command key counts as Ctrl. */
function shortcutOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  return ctrlKey || metaKey ? `Ctrl+${shiftKey ? 'Shift+' : ''}${key.toLowerCase()}` : key;
}

function isSpokenFor(event: KeyboardEvent): boolean {
  const owners = event.key === ' ' ? `${FIELD}, ${PRESSED_BY_SPACE}` : FIELD;
  return (
    event.defaultPrevented ||
    event.altKey ||
    document.querySelector('[aria-modal]') !== null ||
    (event.target instanceof Element && event.target.matches(owners))
  );
}

import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/**
 * On a phone, a field keeps the focus when a button is pressed, so what was typed would miss Save
 * or Play. The one field being typed in leaves its commit here, and every press runs it first.
 */
const usePending = create<{ readonly commit?: () => void }>(() => ({}));

export function holdEntry(commit: () => void): void {
  usePending.setState({ commit });
}

/** Returns whether there was an entry to commit. */
export function commitEntry(): boolean {
  const { commit } = usePending.getState();
  usePending.setState({ commit: undefined });
  commit?.();
  return commit !== undefined;
}

/**
 * Props that make a browser keep the focus in that field too. A commit on blur can move the
 * controls before the click arrives, which would then miss.
 */
export const KEEPS_ENTRY_FOCUSED = {
  onMouseDown(event: { preventDefault(): void }): void {
    if (usePending.getState().commit) event.preventDefault();
  },
};

/** Android's Back hides the keyboard, and the field neither submits nor loses the focus. */
export function useCommitOnKeyboardHide(): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', commitEntry);
    return () => subscription.remove();
  }, []);
}

export function useIsEntryPending(): boolean {
  return usePending(({ commit }) => commit !== undefined);
}

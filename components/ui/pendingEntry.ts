import { create } from 'zustand';

/**
 * On a phone, a field keeps the focus when a button is pressed, so what was typed would miss Save
 * or Play. The one field being typed in leaves its commit here, and every press runs it first.
 */
const usePending = create<{ readonly commit?: () => void }>(() => ({}));

export function holdEntry(commit: () => void): void {
  usePending.setState({ commit });
}

export function commitEntry(): void {
  const { commit } = usePending.getState();
  usePending.setState({ commit: undefined });
  commit?.();
}

export function useIsEntryPending(): boolean {
  return usePending(({ commit }) => commit !== undefined);
}

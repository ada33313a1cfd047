/**
 * On a phone, a field keeps the focus when a button is pressed, so what was typed would miss Save
 * or Play. The one field being typed in leaves its commit here, and every press runs it first.
 */
let pending: (() => void) | undefined;

export function holdEntry(commit: () => void): void {
  pending = commit;
}

export function commitEntry(): void {
  const commit = pending;
  pending = undefined;
  commit?.();
}

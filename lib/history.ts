const UNDO_DEPTH = 200;

/** A value with the versions that Undo and Redo lead to, the nearest first. */
export interface History<T> {
  readonly past: readonly T[];
  readonly present: T;
  readonly future: readonly T[];
}

export function historyOf<T>(present: T): History<T> {
  return { past: [], present, future: [] };
}

export function withEdit<T>({ past, present }: History<T>, edited: T): History<T> {
  return { past: [present, ...past].slice(0, UNDO_DEPTH), present: edited, future: [] };
}

export function undone<T>(history: History<T>): History<T> {
  const [present, ...past] = history.past;
  return present ? { past, present, future: [history.present, ...history.future] } : history;
}

export function redone<T>(history: History<T>): History<T> {
  const [present, ...future] = history.future;
  return present ? { past: [history.present, ...history.past], present, future } : history;
}

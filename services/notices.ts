import type { Unsubscribe } from './ports';

/** A passing message to the musician. */
export interface Notice {
  readonly message: string;
  /** `done` only confirms an action, and is shown briefly. */
  readonly tone: 'done' | 'info' | 'error';
  readonly action?: { readonly label: string; run(): void };
}

export interface Notices {
  post(notice: Notice): void;
  /** Notices posted before the first screen was there to show them are delivered at once. */
  showWith(show: (notice: Notice) => void): Unsubscribe;
}

export function createNotices(): Notices {
  const waiting: Notice[] = [];
  const keep = (notice: Notice): void => void waiting.push(notice);
  let deliver = keep;

  return {
    post: (notice) => deliver(notice),
    showWith(show) {
      deliver = show;
      waiting.splice(0).forEach((notice) => show(notice));
      return () => {
        deliver = keep;
      };
    },
  };
}

import type { Unsubscribe } from './ports';

/** A passing message to the musician. */
export interface Notice {
  readonly message: string;
  /** `done` only confirms an action, and is shown briefly. */
  readonly tone: 'done' | 'info' | 'error';
  readonly action?: { readonly label: string; run(): void };
  /** What it is about. A later notice on the same topic takes its place. */
  readonly topic?: string;
}

export interface Notices {
  post(notice: Notice): void;
  /** Takes back what was said on a topic, once it is no longer true. */
  withdraw(topic: string): void;
  /** Notices posted before the first screen was there to show them are delivered at once. */
  showWith(show: (notice: Notice) => void, hide?: (topic: string) => void): Unsubscribe;
}

export function createNotices(): Notices {
  let waiting: Notice[] = [];
  const queue = {
    show: (notice: Notice): void => void waiting.push(notice),
    hide: (topic: string): void => void (waiting = waiting.filter((each) => each.topic !== topic)),
  };
  let display = queue;

  return {
    post(notice) {
      if (notice.topic !== undefined) display.hide(notice.topic);
      display.show(notice);
    },
    withdraw: (topic) => display.hide(topic),
    showWith(show, hide = queue.hide) {
      display = { show, hide };
      waiting.splice(0).forEach((notice) => show(notice));
      return () => {
        display = queue;
      };
    },
  };
}

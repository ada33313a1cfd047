import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services/ports';

/** When today began. It moves on at midnight, and after days in the background. */
export function useToday(): number {
  return useSyncExternalStore(onNewDay, () => startOfToday().getTime());
}

function onNewDay(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function check(): void {
    clearTimeout(timer);
    timer = setTimeout(check, startOfTomorrow().getTime() - Date.now());
    listener();
  }

  check();
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

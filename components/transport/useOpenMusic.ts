import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/hooks/services';
import type { RecordRef } from '@/lib/model/record';

/** Makes a screen's music the music that is open, whenever that screen comes to the front. */
export function useOpenMusic({ kind, id }: RecordRef, enabled: boolean = true): void {
  const { openMusic } = useServices();
  const focused = useIsFocused();
  // An editor that this screen replaces may close the same music as it goes.
  const empty = useStore(openMusic.state, ({ subject }) => subject === undefined);

  useLayoutEffect(() => {
    if (focused && enabled) openMusic.open({ kind, id });
  }, [openMusic, focused, enabled, empty, kind, id]);
}

import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/hooks/services';
import type { RecordRef } from '@/lib/model/record';

/** Makes a screen's music the music that is open, whenever that screen comes to the front. */
export function useStage({ kind, id }: RecordRef, enabled: boolean = true): void {
  const { stage } = useServices();
  const focused = useIsFocused();
  // An editor that this screen replaces may close the same music as it goes.
  const empty = useStore(stage.state, ({ subject }) => subject === undefined);

  useLayoutEffect(() => {
    if (focused && enabled) stage.open({ kind, id });
  }, [stage, focused, enabled, empty, kind, id]);
}

import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';

import { useServices } from '@/components/hooks/services';
import type { RecordRef } from '@/lib/model/record';

/** Makes a screen's music the music that is open, whenever that screen comes to the front. */
export function useStage({ kind, id }: RecordRef, enabled: boolean = true): void {
  const { stage } = useServices();
  const focused = useIsFocused();

  useLayoutEffect(() => {
    if (focused && enabled) stage.open({ kind, id });
  }, [stage, focused, enabled, kind, id]);
}

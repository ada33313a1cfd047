import { useRef, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { NO_TAPS, tappedBpm, withTap } from '@/lib/timing/tapTempo';

export function TapTempo({ onTempo }: { readonly onTempo: (bpm: number) => void }): ReactNode {
  const taps = useRef(NO_TAPS);
  const landedAt = useRef<number>(undefined);

  function tap(): void {
    // A screen reader presses without a finger landing.
    taps.current = withTap(taps.current, landedAt.current ?? performance.now());
    landedAt.current = undefined;
    const tempo = tappedBpm(taps.current);
    if (tempo !== undefined) onTempo(tempo);
  }

  return (
    <Chip
      rapid
      text="Tap"
      aria-label="Tap tempo"
      // The beat is where the finger lands, and the event's own time is free of any lag in the app.
      onPressIn={({ timeStamp }) => (landedAt.current = timeStamp)}
      onPress={tap}
    />
  );
}

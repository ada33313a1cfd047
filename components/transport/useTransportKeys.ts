import { useServices } from '@/components/hooks/services';
import { useShortcuts } from '@/components/hooks/useShortcuts';
import type { RecordRef } from '@/lib/model/record';
import { isRunning } from '@/services/playback/playbackState';

export function useTransportKeys(subject: RecordRef): void {
  const { openMusic, transport } = useServices();

  function playOrPause(): void {
    if (isRunning(transport.state.getState())) transport.pause();
    else void openMusic.play(subject);
  }

  useShortcuts({ ' ': playOrPause, Escape: transport.stop });
}

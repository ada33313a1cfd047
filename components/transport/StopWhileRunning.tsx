import type { ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { IconButton } from '@/components/ui/IconButton';
import { isRunning } from '@/services/playback/playbackState';

/** For whatever covers the transport: nothing may sound without a way to stop it in view. */
export function StopWhileRunning(): ReactNode {
  const { transport } = useServices();
  const running = usePlayback(isRunning);
  return running && <IconButton label="Stop" icon="square" onPress={transport.stop} />;
}

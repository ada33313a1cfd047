import type { ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { Button } from '@/components/ui/Button';

/** Shows while the music waits for a cue. */
export function GoButton(): ReactNode {
  const { transport } = useServices();
  const waits = usePlayback(({ cue }) => cue !== undefined);
  return waits && <Button label="Go" variant="primary" onPress={transport.go} />;
}

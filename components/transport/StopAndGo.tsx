import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayback, useServices } from '@/components/hooks/services';
import { IconButton } from '@/components/ui/IconButton';
import { isRunning } from '@/services/playback/playbackState';

import { GoButton } from './GoButton';

/** For whatever covers the transport: nothing may sound, or wait, without its button in view. */
export function StopAndGo(): ReactNode {
  const { transport } = useServices();
  const running = usePlayback(isRunning);
  const waits = usePlayback(({ cue }) => cue !== undefined);
  return (
    <>
      {waits && <GoButton style={styles.go} />}
      {running && <IconButton label="Stop" icon="square" onPress={transport.stop} />}
    </>
  );
}

const styles = StyleSheet.create({ go: { width: '28%' } });

import type { ReactNode } from 'react';

import { useIsPlaying, useServices } from '@/components/hooks/services';
import { IconButton } from '@/components/ui/IconButton';
import type { RecordRef } from '@/lib/model/record';

interface Props {
  readonly subject: RecordRef;
  readonly name: string;
  readonly disabled?: boolean;
  readonly onPlay: () => void;
}

export function PlayRowButton({ subject, name, disabled, onPlay }: Props): ReactNode {
  const { transport } = useServices();
  return useIsPlaying(subject) ? (
    <IconButton label={`Stop ${name}`} icon="square" variant="on" rapid onPress={transport.stop} />
  ) : (
    <IconButton label={`Play ${name}`} icon="play" rapid disabled={disabled} onPress={onPlay} />
  );
}

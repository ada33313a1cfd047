import type { ReactNode } from 'react';

import { useIsPlaying, useServices } from '@/components/hooks/services';
import { IconButton } from '@/components/ui/IconButton';
import type { RecordRef } from '@/lib/model/record';

interface Props {
  readonly subject: RecordRef;
  readonly name: string;
  readonly onPlay: () => void;
}

export function PlayRowButton({ subject, name, onPlay }: Props): ReactNode {
  const { transport } = useServices();
  return useIsPlaying(subject) ? (
    <IconButton label={`Stop ${name}`} icon="square" variant="on" onPress={transport.stop} />
  ) : (
    <IconButton label={`Play ${name}`} icon="play" onPress={onPlay} />
  );
}

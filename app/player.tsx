import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlayerScreen } from '@/components/player/PlayerScreen';

export default function PlayerRoute(): ReactNode {
  const { pattern = '', sequence } = useLocalSearchParams<{
    pattern?: string;
    sequence?: string;
  }>();
  return <PlayerScreen kind={sequence ? 'sequence' : 'pattern'} id={sequence || pattern} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GridEditorScreen } from '@/components/gridEditor/GridEditorScreen';

export default function PatternRoute(): ReactNode {
  const { id, within } = useLocalSearchParams<{ id: string; within?: string }>();
  return <GridEditorScreen id={id} withinSequence={within === 'sequence'} />;
}

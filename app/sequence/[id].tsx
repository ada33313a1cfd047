import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SequenceEditorScreen } from '@/components/sequenceEditor/SequenceEditorScreen';

export default function SequenceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SequenceEditorScreen id={id} />;
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useNewRecord } from '@/components/editing/useNewRecord';
import { openEditor } from '@/components/shell/navigation';
import type { RecordKind } from '@/lib/model/record';

/** Opens an editor on a new record, and only one for a double tap. */
export function useCreate(kind: RecordKind): () => void {
  const newRecord = useNewRecord();
  const creating = useRef(false);
  useFocusEffect(useCallback(() => void (creating.current = false), []));

  return () => {
    if (!creating.current) openEditor(newRecord(kind));
    creating.current = true;
  };
}

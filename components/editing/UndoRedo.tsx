import type { ReactNode } from 'react';

import { useDrafts, useServices } from '@/components/hooks/services';
import { useShortcuts } from '@/components/hooks/useShortcuts';
import { IconButton } from '@/components/ui/IconButton';
import type { RecordRef } from '@/lib/model/record';

export function UndoRedo({ kind, id }: RecordRef): ReactNode {
  const { drafts } = useServices();
  const canUndo = useDrafts((all) => all[kind].canUndo(id));
  const canRedo = useDrafts((all) => all[kind].canRedo(id));
  const undo = (): void => drafts[kind].undo(id);
  const redo = (): void => drafts[kind].redo(id);
  useShortcuts({ 'Ctrl+z': undo, 'Ctrl+Shift+z': redo, 'Ctrl+y': redo });

  return (
    <>
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        variant="plain"
        rapid
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        label="Redo"
        icon="arrow-redo-outline"
        variant="plain"
        rapid
        disabled={!canRedo}
        onPress={redo}
      />
    </>
  );
}

import type { ReactNode } from 'react';

import { BackupSummary } from './BackupSummary';
import { ImportSheet } from './ImportSheet';
import type { Importing } from './useImport';

export function ImportOverlay({ stage, close }: Importing): ReactNode {
  if (!stage || stage.is === 'storingBackup') return null;
  if (stage.is === 'backupStored')
    return <BackupSummary imported={stage.imported} onClose={close} />;
  return <ImportSheet stage={stage} onClose={close} />;
}

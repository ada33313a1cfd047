import type { ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { Dialog } from '@/components/shell/Dialog';
import { Button } from '@/components/ui/Button';
import type { ImportedBackup } from '@/services/backups';

interface Props {
  readonly imported: ImportedBackup;
  readonly onClose: () => void;
}

/** Says what a backup brought, and offers its settings. */
export function BackupSummary({ imported, onClose }: Props): ReactNode {
  const { settings } = useServices();
  const { summary, settings: offered } = imported;
  const message = offered ? `${summary}\n\nThis backup's settings differ from yours.` : summary;

  function takeSettings(): void {
    if (offered) settings.replace(offered);
    onClose();
  }

  return (
    <Dialog title="Import finished" message={message} onDismiss={onClose}>
      {offered && <Button label="Use its settings" onPress={takeSettings} />}
      <Button label={offered ? 'Keep my settings' : 'OK'} variant="primary" onPress={onClose} />
    </Dialog>
  );
}

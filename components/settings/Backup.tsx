import { useState, type ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { Dialog } from '@/components/shell/Dialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import type { Result } from '@/lib/result';

export function Backup(): ReactNode {
  const { backups } = useServices();
  const [importing, setImporting] = useState(false);
  const [outcome, setOutcome] = useState<Result<string>>();
  const dismiss = (): void => setOutcome(undefined);

  async function importFile(): Promise<void> {
    setOutcome(await backups.importFile(() => setImporting(true)));
    setImporting(false);
  }

  return (
    <>
      <Card>
        <LinkRow
          label="Export library"
          icon="share-outline"
          onPress={() => void backups.exportLibrary()}
        />
        <LinkRow
          label="Import from a file"
          value={importing ? 'Importing…' : undefined}
          icon="download-outline"
          aria-busy={importing}
          onPress={() => void importFile()}
        />
      </Card>
      {outcome && (
        <Dialog
          title={outcome.ok ? 'Import finished' : 'Nothing was imported'}
          message={outcome.ok ? outcome.value : outcome.problem}
          onDismiss={dismiss}
        >
          <Button label="OK" variant="primary" onPress={dismiss} />
        </Dialog>
      )}
    </>
  );
}

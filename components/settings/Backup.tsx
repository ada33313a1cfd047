import { useState, type ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { ImportSheet } from '@/components/importing/ImportSheet';
import { useImport } from '@/components/importing/useImport';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';

export function Backup(): ReactNode {
  const { backups } = useServices();
  const importing = useImport();
  /** From 0 to 1, while an export is under way. */
  const [exported, setExported] = useState<number>();

  async function exportLibrary(): Promise<void> {
    if (exported !== undefined) return;
    setExported(0);
    await backups.exportLibrary(setExported);
    setExported(undefined);
  }

  return (
    <>
      <Card>
        <LinkRow
          label="Export library"
          value={exported ? `Exporting… ${Math.round(exported * 100)}%` : undefined}
          icon="share-outline"
          aria-busy={exported !== undefined}
          onPress={() => void exportLibrary()}
        />
        <LinkRow label="Import from a file" icon="download-outline" onPress={importing.start} />
      </Card>
      {importing.stage && <ImportSheet stage={importing.stage} onClose={importing.close} />}
    </>
  );
}
